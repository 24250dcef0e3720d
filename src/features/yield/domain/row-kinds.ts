import { AREA_FORM } from '../rows/area/domain/form';
import { AREA_TEXTS } from '../rows/area/domain/texts';
import { CHECK_FORM } from '../rows/check/domain/form';
import { CHECK_TEXTS } from '../rows/check/domain/texts';
import { DEDUCTION_FORM } from '../rows/deduction/domain/form';
import { DEDUCTION_TEXTS } from '../rows/deduction/domain/texts';
import { RUN_END_FORM } from '../rows/run-end/domain/form';
import { RUN_END_TEXTS } from '../rows/run-end/domain/texts';
import { SEGMENT_FORM } from '../rows/segment/domain/form';
import { SEGMENT_TEXTS } from '../rows/segment/domain/texts';
import { TICKET_FORM } from '../rows/ticket/domain/form';
import { TICKET_TEXTS } from '../rows/ticket/domain/texts';
import type { RowForm, RowTexts } from './row-kind';
import type { RowKind } from './rows';

export const ROW_FORMS: Record<RowKind, RowForm> = {
  segment: SEGMENT_FORM,
  ticket: TICKET_FORM,
  deduction: DEDUCTION_FORM,
  area: AREA_FORM,
  check: CHECK_FORM,
  runEnd: RUN_END_FORM,
};

export const ROW_TEXTS: Record<RowKind, RowTexts> = {
  segment: SEGMENT_TEXTS,
  ticket: TICKET_TEXTS,
  deduction: DEDUCTION_TEXTS,
  area: AREA_TEXTS,
  check: CHECK_TEXTS,
  runEnd: RUN_END_TEXTS,
};
