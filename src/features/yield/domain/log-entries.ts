import type { Analysis } from './analysis';
import { ROW_TEXTS } from './row-kinds';
import { ROW_KINDS, type RowKind } from './rows';

export interface LogEntry {
  readonly kind: RowKind;
  /** Its place in its own kind's list. */
  readonly index: number;
  readonly place: number;
}

/** Everything that happened, newest first. Segments are the plan, and stand apart. */
export function logEntriesOf(analysis: Analysis): LogEntry[] {
  return ROW_KINDS.filter((kind) => kind !== 'segment')
    .flatMap((kind) =>
      ROW_TEXTS[kind]
        .places(analysis)
        .map((place, index) => ({ kind, index, place }))
    )
    .sort((one, other) => other.place - one.place || other.index - one.index);
}
