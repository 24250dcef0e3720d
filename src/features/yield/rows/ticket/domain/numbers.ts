import Big from 'big.js';

import type { Check } from '../../check/domain/schema';
import type { Ticket } from './schema';

const LAST_DIGITS = /\d+(?=\D*$)/;
/** A number this far above the last one is taken for another book of tickets. */
const SAME_SERIES_WITHIN = 100;

/** A ticket number as it is compared with others. */
export function numberKey(ticketNo: string): string {
  return ticketNo.trim().toUpperCase();
}

/** Adds one to the last digits, keeping letters and leading zeros. */
export function nextTicketNumber(ticketNo: string): string {
  return /\d/.test(ticketNo)
    ? ticketNo.replace(LAST_DIGITS, (digits) =>
        new Big(digits).plus(1).toFixed().padStart(digits.length, '0')
      )
    : '';
}

/** How far one number is above another. NaN unless they differ only in digits. */
function above(one: string, other: string): number {
  const stem = (ticketNo: string): string =>
    numberKey(ticketNo).replace(LAST_DIGITS, '#');
  const serial = (ticketNo: string): number =>
    Number(LAST_DIGITS.exec(ticketNo)?.[0]);
  return stem(one) === stem(other) ? serial(one) - serial(other) : NaN;
}

/** The number to offer next. A late ticket does not set the series back. */
export function offeredNumber(tickets: readonly Ticket[]): string {
  const last = tickets.at(-1)?.ticketNo ?? '';
  let highest = last;
  for (const { ticketNo } of tickets.slice(-SAME_SERIES_WITHIN)) {
    if (
      above(ticketNo, highest) > 0 &&
      above(ticketNo, last) <= SAME_SERIES_WITHIN
    )
      highest = ticketNo;
  }
  return nextTicketNumber(highest);
}

/** The earlier check whose own tickets are numbered on both sides of this one. */
export function checkAround(
  ticket: Ticket,
  tickets: readonly Ticket[],
  checks: readonly Check[]
): Check | undefined {
  const near = tickets
    .slice(0, tickets.indexOf(ticket))
    .slice(-SAME_SERIES_WITHIN);
  const higher = near.find(
    ({ ticketNo }) => above(ticketNo, ticket.ticketNo) > 0
  );
  const index = checks.findIndex(
    ({ order }) => order > (higher?.order ?? Infinity)
  );
  const check = checks[index];
  if (!check || check.order > ticket.order) return undefined;
  const from = checks[index - 1]?.order ?? 0;
  const lower = near.some(
    ({ order, ticketNo }) =>
      order > from &&
      order < check.order &&
      above(ticketNo, ticket.ticketNo) < 0
  );
  return lower ? check : undefined;
}
