import Big from 'big.js';

import { inFull } from '@/roadway/rounding';

import type { Check } from './check';
import { countBefore, type Logged } from './log';
import type { YieldRows } from './rows';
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

/** A number this little below all the rest is of their series. */
const JUST_BEFORE = 5;

/**
 * The checks that a new ticket may have come before, by its number: the one after
 * the next higher ticket and, where no lower one stands between, the one before that. The last may have no check yet.
 */
export function placesByNumber(
  ticketNo: string,
  { ticket: tickets, check: checks }: Pick<YieldRows, 'ticket' | 'check'>
): { readonly check?: Check; readonly before: Logged }[] {
  const near = tickets.slice(-SAME_SERIES_WITHIN);
  const higher = near.find((one) => above(one.ticketNo, ticketNo) > 0);
  const lower = near.findLast(
    (one) =>
      one.order < (higher?.order ?? 0) && above(ticketNo, one.ticketNo) > 0
  );
  if (!higher || (!lower && above(higher.ticketNo, ticketNo) > JUST_BEFORE))
    return [];
  const index = countBefore(checks, higher.order);
  const [before, check] = [checks[index - 1], checks[index]];
  const own = { check, before: higher };
  return before && before.order > (lower?.order ?? Infinity)
    ? [{ check: before, before }, own]
    : [own];
}

/** Shorter numbers count loads, and start again each day. */
const SERIAL_DIGITS = 4;

/** What makes a plant's ticket the same on any day. Blank where nothing does. */
export function ticketKey({ ticketNo }: Pick<Ticket, 'ticketNo'>): string {
  return ticketNo.length < SERIAL_DIGITS ? '' : numberKey(ticketNo);
}

/** What a ticket is known by in the record's `leftOut`. A number of two digits may be a truck's, which comes round again. */
export function leftOutKey({
  ticketNo,
}: Pick<Ticket, 'ticketNo'>): string | [] {
  return ticketNo[2] ? numberKey(ticketNo) : [];
}

/** A number of three digits may be a load's or a truck's, so it goes with its weight. */
export function keyBetweenDays(
  ticket: Pick<Ticket, 'ticketNo' | 'quantity'>
): string {
  const { ticketNo, quantity } = ticket;
  return (
    ticketKey(ticket) ||
    (ticketNo[2] ? `${ticketNo} (${inFull(quantity, 2)})` : '')
  );
}
