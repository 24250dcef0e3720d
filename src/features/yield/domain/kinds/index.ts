import type { Analysis } from '../analysis';
import { ROW_KINDS, type RowKind } from '../record/rows';
import { AREA } from './area';
import { CHECK } from './check';
import { DEDUCTION } from './deduction';
import { FINISH } from './finish';
import type { Kind } from './kind';
import { MOVE } from './move';
import { SEGMENT } from './segment';
import { TICKET } from './ticket';

export const KINDS: Record<RowKind, Kind> = {
  segment: SEGMENT,
  ticket: TICKET,
  deduction: DEDUCTION,
  area: AREA,
  check: CHECK,
  move: MOVE,
  finish: FINISH,
};

export interface LogEntry {
  readonly kind: RowKind;
  /** Its place in its own kind's list. */
  readonly index: number;
  readonly place: number;
}

/** Everything that happened, newest first. */
export function logEntriesOf(analysis: Analysis): LogEntry[] {
  return ROW_KINDS.flatMap((kind) =>
    (KINDS[kind].places?.(analysis) ?? []).map((place, index) => ({
      kind,
      index,
      place,
    }))
  ).sort((one, other) => other.place - one.place || other.index - one.index);
}
