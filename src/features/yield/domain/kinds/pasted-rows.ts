import { grouped } from '@/core/helpers/lists';
import { MOST_CHARACTERS } from '@/roadway/limits';
import { exactSum } from '@/roadway/rounding';

import type { Entry, Known } from '../../paste/domain/list';
import type { Preview } from '../../paste/domain/preview';
import { isWeighed } from '../../paste/domain/repeats';
import type { Deduction } from '../record/deduction';
import { placedBefore, type Stamp } from '../record/log';
import { keepingRejections } from '../record/rejections';
import { rowWithId, type YieldRows } from '../record/rows';
import type { Ticket } from '../record/ticket';
import { numberKey, placesByNumber, ticketKey } from '../record/ticket-numbers';

/** The rows that a pasted list is compared with. */
export function knownIn({ ticket, deduction }: YieldRows): Known[] {
  const numbers = new Map(ticket.map(({ id, ticketNo }) => [id, ticketNo]));
  const taken = grouped(deduction, ({ ticketId }) => ticketId);
  return [
    ...ticket.map(({ id, ticketNo, quantity, source }) => {
      const off = (taken.get(id) ?? []).map((one) => -one.quantity);
      const net = exactSum([quantity, ...off]);
      return { id, ticketNo, quantity, net, pasted: source === 'pasted' };
    }),
    ...deduction.map(({ id, ticketId, quantity }) => ({
      id,
      ticketNo: numbers.get(ticketId ?? '') ?? '',
      quantity: -quantity,
      net: -quantity,
    })),
  ];
}

function reasonOf({ line, cell }: Entry): Deduction['reason'] {
  const text = cell.name ?? line.text;
  if (/divert/i.test(text)) return 'diverted';
  return /unused|left|waste/i.test(text) ? 'unused' : 'returned';
}

/** A spreadsheet puts an apostrophe before text that it would take for a formula. */
function asText(field: string, most: number): string {
  return field.replace(/^'(?=[=+@-])/, '').slice(0, most);
}

function numberOf({ ticketNo }: Entry['cell']): string {
  return asText(ticketNo, MOST_CHARACTERS.ticketNumber);
}

/** A ticket whose weight is now zero goes, and its deductions with it. */
function reweighed(rows: YieldRows, { changed }: Preview): YieldRows {
  const weights = new Map(
    changed.map(({ row, quantity }) => [row.id, Math.abs(quantity)])
  );
  const weighed = <Row extends Ticket | Deduction>(row: Row): Row[] => {
    const quantity = weights.get(row.id);
    if (quantity === undefined) return [row];
    return quantity === 0 ? [] : [{ ...row, quantity }];
  };
  const deduction = rows.deduction
    .filter(({ ticketId }) => weights.get(ticketId ?? '') !== 0)
    .flatMap(weighed);
  const ticket = rows.ticket.flatMap(weighed);
  return { ...rows, ...keepingRejections(rows, { ticket, deduction }) };
}

/** A weighed load that the user took for one already here gives that its plant's number. */
function renumbered(rows: YieldRows, { repeats }: Preview): YieldRows {
  const listed = new Map(
    repeats.filter(isWeighed).map(({ cell }) => [cell.repeat?.row?.id, cell])
  );
  const ticket = rows.ticket.map((one) => {
    const cell = listed.get(one.id);
    const better = cell && ticketKey(cell) && !ticketKey(one);
    return better ? { ...one, ticketNo: numberOf(cell) } : one;
  });
  return { ...rows, ticket };
}

/** A deduction belongs to the ticket of its number, or else of its table row. */
function ownerKey({ cell, line }: Entry): unknown {
  return numberKey(cell.ticketNo) || (line.form === 'row' ? line : cell);
}

/** Ticket numbers further apart than this are from two plants, and give no order. */
const ONE_SERIES = 5000;

/**
 * The new entries by time, or else by ticket number. With either to go by, each
 * has the id of the calculation's ticket that follows it in the list.
 */
function oldestFirst(preview: Preview): { entry: Entry; before?: string }[] {
  const { added, repeats } = preview;
  const weighed = repeats.some(isWeighed);
  const olds = repeats.flatMap((entry) => {
    const { why, row } = entry.cell.repeat ?? {};
    // A correction is sent long after its load, so it gives no order.
    const inTurn = entry.line.form !== 'odd' && (weighed || why === 'changed');
    const same = row && row.quantity > 0 && (inTurn || why === 'already');
    return same ? { entry, id: row.id } : [];
  });
  const all = [...added.map((entry) => ({ entry, id: '' })), ...olds].map(
    (one) => ({
      ...one,
      hour: one.entry.line.hour ?? NaN,
      serial: Number(/\d+(?=\D*$)/.exec(one.entry.cell.ticketNo) ?? NaN),
    })
  );
  const serials = all.map(({ serial }) => serial);
  const timed = all.every(({ hour }) => Number.isFinite(hour));
  const range = Math.max(...serials) - Math.min(...serials);
  // In a message, short numbers that are no series may be times or trucks.
  const short = all.some(
    ({ entry }) => entry.line.form !== 'row' && entry.cell.ticketNo.length < 5
  );
  if (!timed && short && range > all.length * 2)
    return added.map((entry) => ({ entry, before: '' }));
  if (!timed && !(range < ONE_SERIES)) return added.map((entry) => ({ entry }));
  all.sort((a, b) => (timed && a.hour - b.hour) || a.serial - b.serial || 0);
  return all.flatMap(({ entry, id }, at) =>
    id ? [] : { entry, before: all.slice(at).find((one) => one.id)?.id }
  );
}

/**
 * Moves each new row in front of the old ticket that follows it in the list, or
 * else in its series. In an earlier stretch it is no truck that has just arrived.
 */
function backFilled(
  rows: YieldRows,
  old: readonly Ticket[],
  added: ReadonlyMap<Ticket | Deduction, string | undefined>
): YieldRows {
  const higherOf = (one: Ticket | Deduction) =>
    'ticketNo' in one
      ? placesByNumber(one.ticketNo, { ...rows, ticket: old }).at(-1)?.before.id
      : undefined;
  const late = grouped([...added], ([one, before]) => before ?? higherOf(one));
  let placed = rows;
  for (const [id, group] of late) {
    const order = rowWithId(placed.ticket, id)?.order;
    if (order === undefined) continue;
    const checked = placed.check.some((check) => check.order > order);
    const ids = group.map(([one]) => one.id);
    const ticket = placed.ticket.map((one) =>
      checked && ids.includes(one.id) ? { ...one, entered: 0 } : one
    );
    placed = placedBefore({ ...placed, ticket }, ids, order);
  }
  return placed;
}

/** The rows with a pasted list's changes. `next` gives a new row its place. */
export function withPasted(
  old: YieldRows,
  changes: Preview,
  next: Stamp
): YieldRows {
  const rows = renumbered(reweighed(old, changes), changes);
  const [ticket, deduction] = [[...rows.ticket], [...rows.deduction]];
  const owners = new Map<unknown, Ticket>(
    ticket.map((one) => [numberKey(one.ticketNo), one])
  );
  const added = new Map<Ticket | Deduction, string | undefined>();
  const placed = oldestFirst(changes).map((one) => ({ ...one, at: next() }));
  // A deduction can be listed above its ticket.
  placed.sort((a, b) => +(a.entry.quantity < 0) - +(b.entry.quantity < 0));
  for (const { entry, before, at } of placed) {
    const note = asText(entry.line.note ?? '', MOST_CHARACTERS.rowNote);
    const row = { ...at, note, quantity: Math.abs(entry.quantity) };
    if (entry.quantity > 0) {
      const [entered, ticketNo] = [at.order, numberOf(entry.cell)];
      const one: Ticket = { ...row, entered, ticketNo, source: 'pasted' };
      ticket.push(one);
      // A number that comes round again says nothing of its place.
      added.set(one, entry.cell.another ? '' : before);
      owners.set(ownerKey(entry), one);
    } else {
      const { id, quantity = 0 } = owners.get(ownerKey(entry)) ?? {};
      const taken = [row, ...deduction.filter((one) => one.ticketId === id)];
      const fits = id && exactSum(taken.map((one) => one.quantity)) <= quantity;
      const one = {
        ...row,
        reason: reasonOf(entry),
        ticketId: fits ? id : null,
      };
      deduction.push(one);
      added.set(one, before);
    }
  }
  return backFilled({ ...rows, ticket, deduction }, rows.ticket, added);
}
