import type * as z from 'zod/mini';

import { field, type ValuesOf } from '@/calculation/domain/fields';
import type { Inputs, Row, ToolTypes } from '@/calculation/domain/tool';
import { keysOf } from '@/core/helpers/records';

import { AREA_FIELDS, AREAS } from './area';
import { CHECK_FIELDS, CHECKS } from './check';
import { DEDUCTION_FIELDS, DEDUCTIONS } from './deduction';
import { YIELD_FIELDS, type YieldValues } from './fields';
import { FINISH_FIELDS, FINISHES } from './finish';
import { MOVE_FIELDS, MOVES } from './move';
import { SEGMENT_FIELDS, SEGMENTS } from './segment';
import { TICKET_FIELDS, TICKETS } from './ticket';

/** Each kind of row, with its table, schema and limit. */
export const ROW_TABLES = {
  segment: SEGMENTS,
  ticket: TICKETS,
  deduction: DEDUCTIONS,
  area: AREAS,
  check: CHECKS,
  move: MOVES,
  finish: FINISHES,
};

export const BAR_FIELDS = {
  ...SEGMENT_FIELDS,
  ...TICKET_FIELDS,
  ...DEDUCTION_FIELDS,
  ...AREA_FIELDS,
  ...CHECK_FIELDS,
  ...MOVE_FIELDS,
  ...FINISH_FIELDS,
  /** `before` puts a new row ahead of the last check. */
  'row-side': field.hidden(),
};

export const ROW_KINDS = keysOf(ROW_TABLES);
export type RowKind = keyof typeof ROW_TABLES;
export type BarValues = ValuesOf<typeof BAR_FIELDS>;

export type YieldRows = {
  readonly [Kind in RowKind]: readonly z.infer<
    (typeof ROW_TABLES)[Kind]['schema']
  >[];
};

export interface RecordTypes extends ToolTypes {
  readonly values: YieldValues;
  readonly barValues: BarValues;
  readonly rows: YieldRows;
}

export type YieldInputs = Inputs<RecordTypes>;

/** What is stored of a Yield check. */
export const YIELD_RECORD = {
  id: 'yield',
  fields: YIELD_FIELDS,
  rowTables: ROW_TABLES,
} as const;

export function isRowKind(kind: string): kind is RowKind {
  return kind in ROW_TABLES;
}

export function overfullKind(rows: YieldRows): RowKind | undefined {
  return ROW_KINDS.find((kind) => rows[kind].length > ROW_TABLES[kind].most);
}

export function rowWithId<One extends Row>(
  rows: readonly One[],
  id: string | null | undefined
): One | undefined {
  return id ? rows.find((row) => row.id === id) : undefined;
}

export function upsert<One extends Row>(rows: readonly One[], row: One): One[] {
  return rows.some(({ id }) => id === row.id)
    ? rows.map((one) => (one.id === row.id ? row : one))
    : [...rows, row];
}

export function except<One extends Row>(
  rows: readonly One[],
  id: string | null
): One[] {
  return rows.filter((row) => row.id !== id);
}
