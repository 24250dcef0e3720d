import { grouped, mostly } from '@/core/helpers/lists';
import { FULL_TRUCK } from '@/roadway/limits';

import { numberKey, ticketKey } from '../../domain/record/ticket-numbers';
import type { Cell, Entry, Known, Repeat } from './list';
import { TIME } from './times';

type Load = Pick<Known, 'ticketNo' | 'quantity'>;

/** One weight comes again by chance, but not this many in a row. */
const RUN = 3;

const isExact = (quantity: number): boolean => !Number.isInteger(quantity * 20);

/** Batched loads come in round quantities, so the same figure need not be the same load. */
export function isWeighed({ quantity }: Pick<Load, 'quantity'>): boolean {
  return quantity % 0.25 !== 0;
}

/** A short number may be a truck's, or start again with each order. */
function isShort({ cell, line }: Entry): boolean {
  return cell.ticketNo.length < (line.ticketed ? 4 : 5);
}

function mayRecur(entry: Entry): boolean {
  const batched = entry.quantity <= FULL_TRUCK.cy && !isWeighed(entry);
  return batched && isShort(entry);
}

/** In a message, `#41` may be a truck, which comes round again. */
function ticketNoOf(entry: Entry): string {
  const { cell, line } = entry;
  const named = line.form === 'row' || /\bload \d/i.test(line.text);
  const long = cell.ticketNo.length > (mayRecur(entry) ? 3 : 2);
  return named || long ? cell.ticketNo : '';
}

/** A row apart from its ticket and time: the truck, its weights and the like. */
function particularsOf({ line, cell, quantity }: Entry): string {
  return [
    quantity,
    line.text.replace(cell.ticketNo, '').replace(TIME, ''),
  ].join();
}

/** A ticket printed again under the next number has the truck and weight of the one before. */
function reissued(all: Entry[]): Entry[] {
  const rows = all.filter((one) => one.line.form === 'row' && isWeighed(one));
  const trucks = rows.map((one) => particularsOf({ ...one, quantity: 0 }));
  if (new Set(trucks).size < 2) return [];
  const keys = rows.map(particularsOf);
  return rows.filter((_, at) => keys[at] === keys[at - 1]);
}

/** Entries that repeat a number, a line or an exact weight in one minute, or a run of exact weights. */
function listedTwice(all: Entry[]): Entry[] {
  const length = Math.max(2, Math.min(RUN, all.length >> 1));
  const seen = new Set<string>();
  const again = (...key: unknown[]) => seen.size === seen.add(key.join()).size;
  const loads = all.filter(({ quantity }) => quantity > 0);
  const byNumber = grouped(loads, (one) => numberKey(ticketNoOf(one)));
  return all.flatMap((one, at) => {
    const [number, { hour = NaN }] = [numberKey(ticketNoOf(one)), one.line];
    // Of two weights under one number, either may be the right one.
    const reweighed = (other: Entry) =>
      isWeighed(one) && one.quantity > 0 && other.quantity !== one.quantity;
    if (number)
      return again(number, Math.min(0, one.quantity)) ||
        byNumber.get(number)?.some(reweighed)
        ? one
        : [];
    if (hour >= 0 && isExact(one.quantity))
      return again('at', hour, one.quantity) ? one : [];
    if (hour >= 0 && again(one.line.text, one.cell.at, one.quantity))
      return one;
    const run = all.slice(at, at + length);
    const weights = run.map(({ quantity }) => quantity);
    const telling = new Set(weights.filter(isExact)).size > 1;
    return telling && again(weights) ? run : [];
  });
}

/** What the calculation already has, each row matched once, and what the list repeats. */
export function repeatsIn(all: Entry[], known: Known[]): Map<Cell, Repeat> {
  const found = new Map<Cell, Repeat>();
  const free = new Set(known);
  // The calculation has the earlier loads, however the list is sorted.
  const issued = [...all].sort(
    (one, other) =>
      (one.line.hour ?? NaN) - (other.line.hour ?? NaN) ||
      Number(one.cell.ticketNo) - Number(other.cell.ticketNo) ||
      0
  );
  function pair(
    why: Repeat['why'],
    keyOf: (load: Load) => unknown,
    fits = (_row: Known, _listed: Load) => true
  ): void {
    const rows = grouped([...free].filter(keyOf), keyOf);
    for (const entry of issued.filter(({ cell }) => !found.has(cell))) {
      const own = { ticketNo: ticketNoOf(entry), quantity: entry.quantity };
      const group = rows.get(keyOf(own));
      const row = group?.find((one) => free.has(one) && fits(one, own));
      if (row && free.delete(row)) found.set(entry.cell, { why, row });
    }
  }
  const byNumber = ({ ticketNo, quantity }: Load) =>
    ticketNo && `${numberKey(ticketNo)} ${quantity < 0}`;
  // Pounds give tons to the thousandth.
  const equal = (row: Known, own: Load) =>
    Math.abs(row.quantity - own.quantity) < 0.0051;
  // A plant may correct a ticket by what was deducted from it here.
  pair(
    'already',
    byNumber,
    (row, own) => equal(row, own) || row.net === own.quantity
  );
  const reversed = new Set<string>();
  // One round quantity under a short number may be a truck's next trip.
  const lone = found.size === 1 && free.size > 0 && all.length > 1;
  for (const entry of all) {
    const [{ cell }, row] = [entry, found.get(entry.cell)?.row];
    const chance =
      lone &&
      !entry.line.ticketed &&
      isShort(entry) &&
      !isExact(entry.quantity);
    if (entry.quantity < 0) reversed.add(cell.ticketNo);
    else if (row && (chance || mayRecur(entry) || reversed.has(cell.ticketNo)))
      found.set(cell, { why: 'alike', row });
  }
  // Another source may give the same ticket a prefix, or only its last digits.
  const byEnding = ({ ticketNo, quantity }: Load) =>
    /\d{3}$/.test(ticketNo) && `${ticketNo.slice(-3)} ${quantity < 0}`;
  pair('alike', byEnding, equal);

  const weights = new Set(all.map(({ quantity }) => quantity));
  const loads = known.filter(({ quantity }) => quantity > 0);
  const weighed = loads.some(isWeighed);
  const listed = weighed && mostly(loads, (one) => weights.has(one.quantity));
  // Two numbers of one form are two loads, unless one was typed for a load that the list goes over.
  const overlaps = listed || found.size > 0;
  const mayBeOne = (row: Known, own: Load) =>
    !(row.ticketNo && own.ticketNo) ||
    (overlaps
      ? !row.pasted || ticketKey(row).length !== ticketKey(own).length
      : !ticketKey(row) !== !ticketKey(own));
  if (weighed && overlaps)
    pair('alike', (one) => Math.max(0, one.quantity), mayBeOne);
  pair('changed', byNumber);
  pair('changed', byEnding, (row, own) => own.ticketNo.endsWith(row.ticketNo));
  pair('alike', ({ quantity }) => quantity, mayBeOne);
  // With no number, a weight may have been typed to tenths or whole, and a deduction guessed.
  const rounded = (row: Known, { quantity }: Load) =>
    !row.ticketNo &&
    Math.abs(quantity - row.quantity) <
      (row.quantity % 1 === 0 && isWeighed({ quantity }) ? 1 : 0.1);
  if (!loads.some(({ quantity }) => isExact(quantity)))
    pair('changed', ({ quantity }) => Math.sign(quantity), rounded);
  // A message may round the weights of an export that is already here.
  else if (weighed && !all.some(({ quantity }) => isExact(quantity)))
    pair(
      'alike',
      ({ quantity }) => Math.sign(quantity),
      (row, own) => !own.ticketNo && Math.abs(row.quantity - own.quantity) < 0.1
    );
  const loose = ({ ticketNo }: Known) => !ticketNo;
  pair('alike', ({ quantity }) => quantity < 0, loose);
  const counting = all.filter(({ quantity }) => quantity);
  for (const { cell } of [...listedTwice(counting), ...reissued(counting)])
    if (!found.has(cell)) found.set(cell, { why: 'twice' });
  return found;
}
