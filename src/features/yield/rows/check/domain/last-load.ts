import type { Analysis } from '../../../domain/analysis';
import { countBefore, movedInLog } from '../../../domain/log';
import type { YieldRows } from '../../../domain/rows';

/** How many loads a check counts, and how far that can step between its neighbours. */
export interface LoadRange {
  readonly counted: number;
  readonly least: number;
  readonly most: number;
  /** Pasted loads may have come after the check, so only the user can say. */
  readonly inDoubt: boolean;
}

export function loadRangeOf(
  { inputs: { rows }, placed }: Analysis,
  rowId: string | null
): LoadRange {
  const { tickets } = placed.totals;
  const found = rows.check.findIndex(({ id }) => id === rowId);
  const index = found < 0 ? rows.check.length : found;
  const loadsAt = (at: number): number =>
    at < 0 ? 0 : countBefore(tickets, rows.check[at]?.order ?? Infinity);
  const least = loadsAt(index - 1);
  return {
    counted: loadsAt(index),
    least,
    most: loadsAt(index + 1),
    inDoubt:
      found < 0 &&
      tickets.slice(least).some(({ source }) => source === 'pasted'),
  };
}

/** Moves a check in the log, by as little as makes it count so many loads. */
export function countingLoads(
  rows: YieldRows,
  order: number,
  loads: number
): YieldRows {
  const now = countBefore(rows.ticket, order);
  const past = rows.ticket[loads < now ? loads : loads - 1];
  return loads === now || !past ? rows : movedInLog(rows, order, past.order);
}
