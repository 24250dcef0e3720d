import memoizeOne from 'memoize-one';

import type { FieldParser } from '@/calculation/domain/field-parser';
import { format } from '@/calculation/domain/format';
import { middleOf, total } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { unitOf } from '@/roadway/materials';
import {
  exactDifference,
  exactSum,
  fixed,
  runningTotals,
} from '@/roadway/rounding';

import type { Deduction } from '../record/deduction';
import { usesTickets, type YieldValues } from '../record/fields';
import { byOrder } from '../record/log';
import type { YieldRows } from '../record/rows';
import type { Ticket } from '../record/ticket';
import { numberKey } from '../record/ticket-numbers';

/** What follows from the lists of tickets and deductions alone. */
export interface LoadTotals {
  readonly byTicket: boolean;
  /** In Total mode the tickets are hidden, with the deductions tied to them. */
  readonly tickets: readonly Ticket[];
  readonly deductions: readonly Deduction[];
  /** The deductions where they count: one that is tied to a ticket, just after it. */
  readonly inOrder: readonly Deduction[];
  /** The gross after each ticket, as the plant prints it. */
  readonly running: readonly number[];
  /** What is deducted after each of `inOrder`. */
  readonly runningLess: readonly number[];
  readonly ticketed: number;
  readonly deducted: number;
  readonly deductedFrom: ReadonlyMap<string, number>;
  readonly timesUsed: ReadonlyMap<string, number>;
  /** The middle ticket's quantity. */
  readonly usual: number | null;
  /** The size that most tickets have, or else their average, part loads aside. */
  readonly fullLoad: number | null;
  readonly overdrawn: Ticket | undefined;
}

export interface Placed {
  readonly totals: LoadTotals;
  readonly gross: number | null;
  /** Null when nothing is placed yet, or the deductions cannot stand. */
  readonly net: number | null;
}

/** "Ticket 5008" or, with no number, "Load 8". Blank for an unknown id. */
export function ticketName(
  { tickets }: LoadTotals,
  id: string | null | undefined
): string {
  const index = id ? tickets.findIndex((one) => one.id === id) : -1;
  const ticketNo = tickets[index]?.ticketNo;
  if (ticketNo === undefined) return '';
  return ticketNo
    ? words.rows.numbered(words.rows.name.ticket, ticketNo)
    : words.rows.unnumbered(index + 1);
}

/** How many of the tickets from one index up to another were laid. A wholly rejected truck was not. */
export function loadsLaid(
  { tickets, deductedFrom }: LoadTotals,
  from = 0,
  to = tickets.length
): number {
  return tickets
    .slice(from, to)
    .filter(({ id, quantity }) => deductedFrom.get(id) !== quantity).length;
}

/** A ticket under this share of the middle one is a part load. */
const FULL_FROM = 0.75;

function fullLoadOf(quantities: readonly number[]): number | null {
  // Of two middle tickets, the heavier.
  const middle = middleOf([...quantities, Infinity]) ?? 0;
  const alike = quantities.filter((quantity) => quantity === middle);
  const full =
    alike.length > quantities.length / 2
      ? alike
      : quantities.filter((quantity) => quantity >= middle * FULL_FROM);
  return (full[0] && Number(fixed(total(full) / full.length, 2))) || null;
}

const loadTotalsOf = memoizeOne(
  (
    allTickets: readonly Ticket[],
    allDeductions: readonly Deduction[],
    byTicket: boolean
  ): LoadTotals => {
    const tickets = byTicket ? allTickets : [];
    const deductions = byTicket
      ? allDeductions
      : allDeductions.filter(({ ticketId }) => ticketId === null);
    const deductedFrom = new Map<string, number>();
    for (const { ticketId, quantity } of deductions) {
      if (ticketId === null) continue;
      const before = deductedFrom.get(ticketId);
      deductedFrom.set(
        ticketId,
        before ? exactSum([before, quantity]) : quantity
      );
    }
    const timesUsed = new Map<string, number>();
    for (const { ticketNo } of tickets) {
      const key = numberKey(ticketNo);
      if (key) timesUsed.set(key, (timesUsed.get(key) ?? 0) + 1);
    }
    const reduced = tickets.filter(({ id }) => deductedFrom.has(id));
    const orders = new Map(reduced.map(({ id, order }) => [id, order + 0.5]));
    const inOrder = deductions
      .map((one) => {
        const order = orders.get(one.ticketId ?? '');
        return order === undefined ? one : { ...one, order };
      })
      .sort(byOrder);
    const quantities = tickets.map(({ quantity }) => quantity);
    const running = runningTotals(quantities);
    const runningLess = runningTotals(inOrder.map(({ quantity }) => quantity));
    return {
      byTicket,
      tickets,
      deductions,
      inOrder,
      running,
      runningLess,
      deductedFrom,
      timesUsed,
      ticketed: running.at(-1) ?? 0,
      deducted: runningLess.at(-1) ?? 0,
      usual: middleOf(quantities),
      fullLoad: fullLoadOf(quantities),
      overdrawn: reduced.find(
        ({ id, quantity }) => (deductedFrom.get(id) ?? 0) > quantity
      ),
    };
  }
);

function readGross(
  parser: FieldParser<YieldValues>,
  totals: LoadTotals
): number | null {
  if (!totals.byTicket) return parser.number('total');
  if (totals.tickets.length + totals.deductions.length > 0)
    return totals.ticketed;
  parser.report({
    kind: 'needed',
    label: words.yield.aTicket,
    message: words.rows.noneYet,
    row: { kind: 'ticket', id: null },
  });
  return null;
}

export function readPlaced(
  parser: FieldParser<YieldValues>,
  rows: YieldRows
): Placed {
  const { values } = parser;
  if (values.material !== 'soil') parser.value('mode');
  const unit = unitOf(values.material);
  const totals = loadTotalsOf(rows.ticket, rows.deduction, usesTickets(values));
  const { overdrawn, deductions, deducted } = totals;
  const gross = readGross(parser, totals);
  const net = gross === null ? null : exactDifference(gross, deducted);

  if (gross !== null && net !== null && net < 0) {
    parser.report({
      kind: 'invalid',
      label: words.yield.deductions,
      message: words.yield.negativeNet(
        format.entered(deducted, unit),
        format.entered(gross, unit)
      ),
      row: { kind: 'deduction', id: deductions.at(-1)?.id ?? null },
    });
  } else if (overdrawn) {
    parser.report({
      kind: 'invalid',
      label: ticketName(totals, overdrawn.id),
      message: words.yield.overTicket(format.entered(overdrawn.quantity, unit)),
      row: { kind: 'ticket', id: overdrawn.id },
    });
  } else {
    return { totals, gross, net };
  }
  return { totals, gross, net: null };
}
