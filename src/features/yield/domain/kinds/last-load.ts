import type { Analysis } from '../analysis';
import { countBefore, placedBefore } from '../record/log';
import type { YieldRows } from '../record/rows';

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

/** Moves loads across a check, and nothing else, until it counts so many. */
export function countingLoads(
  rows: YieldRows,
  checkId: string,
  loads: number
): YieldRows {
  const order = rows.check.find(({ id }) => id === checkId)?.order ?? Infinity;
  const now = countBefore(rows.ticket, order);
  if (loads === now) return rows;
  const crossing = rows.ticket.slice(
    Math.min(now, loads),
    Math.max(now, loads)
  );
  return placedBefore(
    rows,
    crossing.map(({ id }) => id),
    loads > now ? order : order + 1
  );
}
