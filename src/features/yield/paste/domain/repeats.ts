import { grouped } from '@/core/helpers/lists';
import { FULL_TRUCK } from '@/roadway/limits';

import { numberKey, ticketKey } from '../../domain/record/ticket-numbers';
import type { Cell, Line } from './list';

/** A ticket of the calculation or, with a negative quantity, a deduction. */
export interface Known {
  readonly id: string;
  readonly ticketNo: string;
  readonly quantity: number;
  /** What removing it would take off the net. */
  readonly net: number;
  /** Its number is the plant's own, where a typed one may only have followed the last. */
  readonly pasted?: boolean;
}

/** A load or, with a negative quantity, a deduction that the list holds. */
export interface Entry {
  readonly line: Line;
  readonly cell: Cell;
  readonly quantity: number;
}

/** Why an entry is not added unless the user says so. */
export interface Repeat {
  readonly why: 'already' | 'changed' | 'alike' | 'twice';
  readonly row?: Known;
}

/** One weight comes again by chance, but not this many in a row. */
const RUN = 3;

/** A batched load under a short number, which may be its truck's or start again with each order. */
function mayRecur({ cell, line, quantity }: Entry): boolean {
  const batched = quantity <= FULL_TRUCK.cy && !areWeighed([{ quantity }]);
  return batched && !line.ticketed && cell.ticketNo.length < 5;
}

/** In a message, `#41` may be a truck, which comes round again. */
function ticketNoOf(entry: Entry): string {
  const { cell, line } = entry;
  const named = line.form === 'row' || /\bload \d/i.test(line.text);
  return named || cell.ticketNo.length > (mayRecur(entry) ? 3 : 2)
    ? cell.ticketNo
    : '';
}

/** What tells a load from any other: its number, or an exact weight's minute. */
function identityOf(entry: Entry): string {
  const { line, quantity } = entry;
  const timed = Number.isFinite(line.hour) && isExact(quantity);
  return (
    numberKey(ticketNoOf(entry)) || (timed ? `${line.hour} ${quantity}` : '')
  );
}

/** Batched loads come in round quantities, so the same figure need not be the same load. */
export function areWeighed(loads: readonly Pick<Known, 'quantity'>[]): boolean {
  return loads.some(({ quantity }) => quantity % 0.25 !== 0);
}

function isExact(quantity: number): boolean {
  return !Number.isInteger(quantity * 20);
}

/** Entries that came before, or that repeat a run of exact weights. */
function listedTwice(all: readonly Entry[]): Entry[] {
  const length = Math.max(2, Math.min(RUN, all.length >> 1));
  const seen = new Set<string>();
  return all.flatMap((one, at) => {
    const number = identityOf(one);
    const run = number ? [one] : all.slice(at, at + length);
    const weights = run.map(({ quantity }) => quantity);
    const exact = new Set(weights.filter(isExact));
    if (!number && (run.length < length || exact.size < 2)) return [];
    const key = number
      ? `${number} ${Math.min(0, one.quantity)}`
      : weights.join();
    const again = seen.has(key);
    seen.add(key);
    return again ? run : [];
  });
}

/** What the calculation already has, each row matched once, and what the list repeats. */
export function repeatsIn(
  all: readonly Entry[],
  known: readonly Known[]
): Map<Entry, Repeat> {
  const found = new Map<Entry, Repeat>();
  const free = new Set(known);
  type Row = Pick<Known, 'ticketNo' | 'quantity'>;
  const pair = (
    why: Repeat['why'],
    keyOf: (row: Row) => unknown,
    fits = (_entry: Row, _row: Known) => true
  ) => {
    const rows = grouped([...free], keyOf);
    for (const entry of all.filter((one) => !found.has(one))) {
      const own = { ticketNo: ticketNoOf(entry), quantity: entry.quantity };
      const key = keyOf(own);
      const row = (key ? rows.get(key) : [])?.find(
        (one) => free.has(one) && fits(own, one)
      );
      if (row && free.delete(row)) found.set(entry, { why, row });
    }
  };
  pair(
    'already',
    (one) => one.ticketNo && [numberKey(one.ticketNo), one.quantity].join()
  );
  const reversed = new Set<string>();
  for (const entry of all) {
    const [{ ticketNo }, row] = [entry.cell, found.get(entry)?.row];
    if (entry.quantity < 0) reversed.add(ticketNo);
    else if (row && (mayRecur(entry) || reversed.has(ticketNo)))
      found.set(entry, { why: 'alike', row });
  }
  // A list that goes over the same loads may number them otherwise.
  const weights = new Set(all.map(({ quantity }) => quantity));
  const loads = known.filter(({ quantity }) => quantity > 0);
  const shared = loads.filter(({ quantity }) => weights.has(quantity));
  const weighed = areWeighed(loads);
  const again = found.size > 0 || (weighed && shared.length > loads.length / 2);
  const mayBeOne = (entry: Row, row: Known) =>
    !row.pasted ||
    !ticketKey(row) ||
    ticketKey(row).length !== ticketKey(entry).length;
  if (again && weighed)
    pair('alike', ({ quantity }) => quantity > 0 && quantity, mayBeOne);
  pair(
    'changed',
    (one) => one.ticketNo && [numberKey(one.ticketNo), one.quantity < 0].join()
  );
  pair(
    'alike',
    ({ quantity }) => quantity,
    (entry, row) =>
      (again && mayBeOne(entry, row)) ||
      !entry.ticketNo ||
      !row.ticketNo ||
      !ticketKey(entry) !== !ticketKey(row)
  );
  // Weights that were typed to tenths, with no number.
  if (!loads.some(({ quantity }) => isExact(quantity)))
    pair(
      'changed',
      ({ quantity }) => Math.sign(quantity),
      (entry, row) =>
        !row.ticketNo && Math.abs(entry.quantity - row.quantity) < 0.1
    );
  // A deduction with no ticket may be an estimate of one that the list has.
  pair(
    'alike',
    ({ quantity }) => quantity < 0,
    (_entry, row) => !row.ticketNo
  );
  for (const entry of listedTwice(all.filter(({ quantity }) => quantity !== 0)))
    if (!found.has(entry)) found.set(entry, { why: 'twice' });
  return found;
}
