import memoizeOne from 'memoize-one';

import type { Deduction } from '../rows/deduction/domain/schema';
import type { LoadTotals } from './placed';
import type { YieldRows } from './rows';

/** The kinds of row that share the log's one sequence. */
export const LOGGED_KINDS = ['ticket', 'deduction', 'area', 'check'] as const;
export type LoggedKind = (typeof LOGGED_KINDS)[number];

interface Logged {
  readonly order: number;
}

function byOrder(one: Logged, other: Logged): number {
  return one.order - other.order;
}

/** How many rows of a list in log order stand before a place in the log. */
export function countBefore(rows: readonly Logged[], order: number): number {
  let low = 0;
  let high = rows.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((rows[middle]?.order ?? Infinity) < order) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The deductions where they count: one that is tied to a ticket, just after it. */
export const orderedDeductions = memoizeOne(
  ({ tickets, deductions, deductedFrom }: LoadTotals): readonly Deduction[] => {
    const orders = new Map(
      tickets
        .filter(({ id }) => deductedFrom.has(id))
        .map(({ id, order }) => [id, order + 0.5])
    );
    return deductions
      .map((one) => {
        const order = orders.get(one.ticketId ?? '');
        return order === undefined ? one : { ...one, order };
      })
      .sort(byOrder);
  }
);

export function newestOrder(rows: YieldRows): number {
  return Math.max(...LOGGED_KINDS.map((kind) => rows[kind].at(-1)?.order ?? 0));
}

/**
 * Moves the row at one place in the log just past the row at another. The rows
 * between each shift by one, and all others stay as they are.
 */
export function movedInLog(
  rows: YieldRows,
  from: number,
  past: number
): YieldRows {
  const [low, high] = [Math.min(from, past), Math.max(from, past)];
  const places = LOGGED_KINDS.flatMap((kind) =>
    rows[kind].map(({ order }) => order)
  )
    .filter((order) => order >= low && order <= high)
    .sort((a, b) => (from < past ? a - b : b - a));
  const next = new Map(
    places.map((order, index) => [order, places.at(index - 1) ?? order])
  );

  return inLogOrder(rows, (row) => {
    const order = next.get(row.order);
    return order === undefined ? row : { ...row, order };
  });
}

/** Sorts each of the log's lists, after a change to its rows. One that comes out the same is kept. */
export function inLogOrder(
  rows: YieldRows,
  change: <One extends Logged>(row: One) => One = (row) => row
): YieldRows {
  const lists = LOGGED_KINDS.map((kind) => {
    const list: readonly Logged[] = rows[kind];
    const sorted = list.map(change).sort(byOrder);
    return [
      kind,
      sorted.every((row, index) => row === list[index]) ? list : sorted,
    ];
  });
  return { ...rows, ...Object.fromEntries(lists) };
}
