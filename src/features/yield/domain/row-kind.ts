import type { Bar } from '@/calculation/domain/draft';
import type { FieldParser } from '@/calculation/domain/field-parser';
import type { Table } from '@/calculation/domain/outcome';
import { words } from '@/core/words';

import type { Analysis } from './analysis';
import type { YieldValues } from './fields';
import type { BarValues, RowKind, YieldRows } from './rows';

/** Which row the bar opens on: a new one, unless it has an id. */
export interface RowTarget {
  readonly kind: RowKind;
  readonly id?: string | null;
  /** Values that the user has already given, by the tap that opens the bar. */
  readonly given?: Partial<BarValues>;
  /** Values to start with that, like a prefill, do not count as typed. */
  readonly preset?: Partial<BarValues>;
}

export type BarParser = FieldParser<YieldValues & BarValues>;

/** What only the moment of adding can give a row. */
export interface NewRow {
  readonly id: string;
  readonly order: number;
  readonly now: string;
}

export interface RowChange {
  readonly rows: Partial<YieldRows>;
  readonly values?: Partial<YieldValues>;
}

export interface RowQuestion {
  /** Where Cancel leads back to. */
  readonly field: keyof BarValues;
  readonly title: string;
  readonly message: string;
  readonly answers: readonly { readonly id: string; readonly label: string }[];
  /** The hidden field that takes the chosen answer's id. */
  readonly answeredIn: keyof BarValues;
}

/** How one kind of row is typed in the entry bar. */
export interface RowForm {
  /** Numbers are written as their keys. */
  prefill(
    analysis: Analysis,
    target: RowTarget
  ): Partial<Record<keyof BarValues, string | number | null>>;
  firstField(analysis: Analysis, target: RowTarget): keyof BarValues;
  /** Optional fields: Next finishes the row without visiting them. */
  skipped?(
    values: BarValues,
    prefill: Bar['prefill']
  ): readonly (keyof BarValues)[];
  /** What the keys pressed stand for, where that is not just their text. */
  interpret?(
    values: BarValues,
    analysis: Analysis,
    prefill: Bar['prefill']
  ): Partial<BarValues>;
  /** What must be answered before a valid row is added. */
  question?(
    values: BarValues,
    analysis: Analysis,
    rowId: string | null
  ): RowQuestion | undefined;
  /** The form's values that go with a row when it is removed. */
  onRemove?(analysis: Analysis, rowId: string): Partial<YieldValues>;
  /** Reads the bar. Null where it makes no row. */
  read(
    parser: BarParser,
    analysis: Analysis,
    rowId: string | null
  ): ((fresh: NewRow) => RowChange) | null;
}

/** A row in a list on screen. */
export interface RowText {
  readonly id: string;
  readonly mark: number | 'minus' | 'area' | 'check' | 'finish' | 'error';
  readonly tint?: 'blue' | 'grey';
  readonly title: string;
  readonly detail?: string;
  readonly warning?: string | null;
  readonly error?: string | null;
  /** Stands at the title's right. */
  readonly aside?: string;
}

/** How one kind of row is written, on screen and in a report. */
export interface RowTexts {
  /** Where each row stands in the log, or in its own list. */
  places(analysis: Analysis): readonly number[];
  listText(analysis: Analysis, index: number): RowText | undefined;
  table(analysis: Analysis): Table;
}

export function numberedTable(
  kind: RowKind,
  columns: readonly string[],
  rows: readonly (readonly string[])[]
): Table {
  return {
    title: words.rows.heading[kind],
    columns: [words.report.number, ...columns],
    rows: rows.map((cells, index) => [String(index + 1), ...cells]),
  };
}
