import type * as z from 'zod/mini';

import { total } from '@/core/helpers/lists';
import type { words } from '@/core/words';
import type { StationStyle } from '@/roadway/stations';

import type { Cached, Filing, StoredValues } from './calculation';
import type { CommonValues } from './common-fields';
import type { Fields, StoredField } from './fields';
import type { Outcome } from './outcome';

export type ToolId = keyof typeof words.common.tools;

export type FormValues = CommonValues &
  Readonly<Record<string, string | boolean>>;

export interface Row {
  readonly id: string;
}

export type Rows = Readonly<Record<string, readonly Row[]>>;

/** The types that differ from tool to tool. Shared code sees only these. */
export interface ToolTypes {
  readonly values: FormValues;
  readonly barValues: Readonly<Record<string, string>>;
  readonly rows: Rows;
  readonly numbers: unknown;
}

/** Everything that a tool calculates from. */
export interface Inputs<Types extends ToolTypes = ToolTypes> {
  readonly values: Types['values'];
  readonly rows: Types['rows'];
  readonly stationStyle: StationStyle;
  /** The field being typed in, whose unfinished text is not yet an error. */
  readonly typing: string | null;
}

/** The same text in each field, and the very same lists of rows. */
export function sameInputs(one: Inputs, other: Inputs): boolean {
  return (['rows', 'values'] as const).every((part) =>
    Object.keys(one[part]).every((key) => one[part][key] === other[part][key])
  );
}

/** What a new calculation starts with, where it is not blank. */
export interface Template<Types extends ToolTypes = ToolTypes> {
  /** As they are stored, so a station is feet. */
  readonly values: StoredValues;
  readonly rows?: Partial<Types['rows']>;
  /** The field to ask for first. */
  readonly focus?: string;
}

/** Where a kind of row is stored. The table has a column for each key. */
export interface RowTable<One extends Row = Row> {
  readonly table: string;
  readonly schema: z.ZodMiniType<One>;
  /** The key that holds tons or yards, which a change of unit asks about. */
  readonly quantityAt?: string;
}

/** A tool's fields, its rows, how both are stored, and its calculation. */
export interface Tool<Types extends ToolTypes = ToolTypes> {
  readonly id: ToolId;
  readonly fields: Readonly<Record<string, StoredField>>;
  readonly rowTables: Readonly<Record<string, RowTable>>;
  /** The entry bar's fields, which become a row when it is finished. */
  readonly barFields: Fields;
  /** What a calculation made at this time starts with, where it is not blank. */
  defaults?(createdAt: string): StoredValues;
  filingOf?(values: Partial<StoredValues>, createdAt: string): Filing;
  /** What must differ in a copy of a record, and how to tell the user. */
  asCopy?(
    values: FormValues
  ): { readonly values: Partial<FormValues>; readonly notice: string } | null;
  /** The headline figures of a saved record, from its cached result. */
  summarize(summary: Cached): string;
  evaluate(inputs: Inputs<Types>): Outcome<Types['numbers']>;
}

export function toolWithId(tools: readonly Tool[], id: unknown): Tool {
  const tool = tools.find((one) => one.id === id);
  if (tool === undefined) throw new Error(`No tool is named ${String(id)}`);
  return tool;
}

/** More rows than an ordinary shift has. */
const MANY_ROWS = 100;

export function isLarge(rows: Rows, most = MANY_ROWS): boolean {
  return total(Object.values(rows).map(({ length }) => length)) > most;
}
