import Big from 'big.js';
import memoizeOne from 'memoize-one';

import type { Check } from './check';
import { rowWithId, type YieldRows } from './rows';
import type { Ticket } from './ticket';

const LAST_DIGITS = /\d+(?=\D*$)/;
/** A number this far above the last one is taken for another book of tickets. */
const SAME_SERIES_WITHIN = 100;

/** A ticket number as it is compared with others: 99 is 0099. */
export function numberKey(ticketNo: string): string {
  return ticketNo
    .trim()
    .toUpperCase()
    .replace(/(^|\D)0+(?=\d)/g, '$1');
}

/** Adds one to the last digits, keeping letters and leading zeros. */
export function nextTicketNumber(ticketNo: string): string {
  return /\d/.test(ticketNo)
    ? ticketNo.replace(LAST_DIGITS, (digits) =>
        new Big(digits).plus(1).toFixed().padStart(digits.length, '0')
      )
    : '';
}

function stemOf(ticketNo: string): string {
  return numberKey(ticketNo).replace(LAST_DIGITS, '#');
}

function serialOf(ticketNo: string): number {
  return Number(LAST_DIGITS.exec(ticketNo)?.[0]);
}

/** How far one number is above another. Zero unless it is, and they differ only in digits. */
function above(one: string, other: string): number {
  const gap = serialOf(one) - serialOf(other);
  return gap > 0 && stemOf(one) === stemOf(other) ? gap : 0;
}

/** The number to offer next. A late ticket does not set the series back. */
export function offeredNumber(tickets: readonly Ticket[]): string {
  const last = tickets.at(-1)?.ticketNo ?? '';
  let highest = { ticketNo: last, gap: 0 };
  for (const { ticketNo } of tickets.slice(-SAME_SERIES_WITHIN)) {
    const gap = above(ticketNo, last);
    if (gap > highest.gap && gap <= SAME_SERIES_WITHIN)
      highest = { ticketNo, gap };
  }
  return nextTicketNumber(highest.ticketNo);
}

/**
 * Where a late ticket belongs: before a higher number, in an earlier check whose
 * own tickets are numbered on both sides of it.
 */
export function placeByNumber(
  ticket: Ticket,
  tickets: readonly Ticket[],
  checks: readonly Check[]
): { readonly check: Check; readonly higher: Ticket } | undefined {
  const near = tickets
    .slice(0, tickets.indexOf(ticket))
    .slice(-SAME_SERIES_WITHIN);
  const higher = near.find(
    ({ ticketNo }) => above(ticketNo, ticket.ticketNo) > 0
  );
  if (!higher) return undefined;
  const index = checks.findIndex(({ order }) => order > higher.order);
  const check = checks[index];
  if (!check || check.order > ticket.order) return undefined;
  const from = checks[index - 1]?.order ?? 0;
  const lower = near.some(
    ({ order, ticketNo }) =>
      order > from &&
      order < check.order &&
      above(ticket.ticketNo, ticketNo) > 0
  );
  return lower ? { check, higher } : undefined;
}

/** A ticket, or else the newest, with its place if it is a late one. */
export const lateTicket = memoizeOne((rows: YieldRows, id: string | null) => {
  const ticket = rowWithId(rows.ticket, id) ?? rows.ticket.at(-1);
  const place = ticket && placeByNumber(ticket, rows.ticket, rows.check);
  return place && { ...place, ticket };
});

/** Shorter numbers count loads, and start again each day. */
const SERIAL_DIGITS = 4;

/** What makes a plant's ticket the same on any day. Blank where nothing does. */
export function ticketKey({ ticketNo }: Pick<Ticket, 'ticketNo'>): string {
  return ticketNo.length < SERIAL_DIGITS ? '' : numberKey(ticketNo);
}
