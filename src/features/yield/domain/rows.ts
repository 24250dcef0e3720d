import type * as z from 'zod/mini';

import type { ValuesOf } from '@/calculation/domain/fields';
import { keysOf } from '@/core/helpers/records';

import { AREA_FIELDS, AREAS } from '../rows/area/domain/schema';
import { CHECK_FIELDS, CHECKS } from '../rows/check/domain/schema';
import { DEDUCTION_FIELDS, DEDUCTIONS } from '../rows/deduction/domain/schema';
import { RUN_END_FIELDS, RUN_ENDS } from '../rows/run-end/domain/schema';
import { SEGMENT_FIELDS, SEGMENTS } from '../rows/segment/domain/schema';
import { TICKET_FIELDS, TICKETS } from '../rows/ticket/domain/schema';

/** Each kind of row, with its table, schema and limit. */
export const ROW_TABLES = {
  segment: SEGMENTS,
  ticket: TICKETS,
  deduction: DEDUCTIONS,
  area: AREAS,
  check: CHECKS,
  runEnd: RUN_ENDS,
};

export const BAR_FIELDS = {
  ...SEGMENT_FIELDS,
  ...TICKET_FIELDS,
  ...DEDUCTION_FIELDS,
  ...AREA_FIELDS,
  ...CHECK_FIELDS,
  ...RUN_END_FIELDS,
};

export const ROW_KINDS = keysOf(ROW_TABLES);
export type RowKind = keyof typeof ROW_TABLES;
export type BarValues = ValuesOf<typeof BAR_FIELDS>;

export type YieldRows = {
  readonly [Kind in RowKind]: readonly z.infer<
    (typeof ROW_TABLES)[Kind]['schema']
  >[];
};

export interface RowAddress {
  readonly kind: RowKind;
  readonly id: string;
}

export function isRowKind(kind: string): kind is RowKind {
  return kind in ROW_TABLES;
}
