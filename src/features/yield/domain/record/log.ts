import { sharedLength } from '@/core/helpers/lists';

import type { YieldInputs, YieldRows } from './rows';

/** The kinds of row that share the log's one sequence. */
const LOGGED_KINDS = ['ticket', 'deduction', 'area', 'check', 'move'] as const;

export interface Logged {
  readonly id: string;
  readonly order: number;
}

/** Gives each new row its id, and the next place in the log. */
export type Stamp = () => Logged;

export function byOrder(
  one: Pick<Logged, 'order'>,
  other: Pick<Logged, 'order'>
): number {
  return one.order - other.order;
}

/** How many rows of a list in log order stand before a place in the log. */
export function countBefore(
  rows: readonly Pick<Logged, 'order'>[],
  order: number
): number {
  let low = 0;
  let high = rows.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((rows[middle]?.order ?? Infinity) < order) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The place in the log from which two lists in log order differ. */
export function firstChange(
  old: readonly Logged[],
  now: readonly Logged[]
): number {
  const at = sharedLength(old, now);
  return Math.min(old[at]?.order ?? Infinity, now[at]?.order ?? Infinity);
}

export function newestOrder(rows: YieldRows): number {
  return Math.max(...LOGGED_KINDS.map((kind) => rows[kind].at(-1)?.order ?? 0));
}

export function stampFor(
  { rows, values }: YieldInputs,
  newId: () => string
): Stamp {
  // The row that was newest when trucks were counted may be gone by now.
  let order = Math.max(
    newestOrder(rows),
    Number(values['more-askedAfter']) || 0
  );
  return () => ({ id: newId(), order: ++order });
}

/**
 * Puts some rows, in their own order, just before a place in the log. All the
 * others keep their sequence, and a list that comes out the same is kept.
 */
export function placedBefore(
  rows: YieldRows,
  ids: readonly string[],
  order: number
): YieldRows {
  const moving = new Set(ids);
  const all = LOGGED_KINDS.flatMap(
    (kind): readonly Logged[] => rows[kind]
  ).sort(byOrder);
  const others = all.filter(({ id }) => !moving.has(id));
  const at = countBefore(others, order);
  const orders = new Map(
    [
      ...others.slice(0, at),
      ...all.filter(({ id }) => moving.has(id)),
      ...others.slice(at),
    ].map((row, index) => [row, all[index]?.order ?? row.order])
  );
  const lists = LOGGED_KINDS.map((kind) => {
    const list: readonly Logged[] = rows[kind];
    const placed = list.map((row) => {
      const to = orders.get(row) ?? row.order;
      return to === row.order ? row : { ...row, order: to };
    });
    const same = placed.every((row, index) => row === list[index]);
    return [kind, same ? list : placed.sort(byOrder)];
  });
  return { ...rows, ...Object.fromEntries(lists) };
}
