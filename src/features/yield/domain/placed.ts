import memoizeOne from 'memoize-one';

import type { FieldParser } from '@/calculation/domain/field-parser';
import { format } from '@/calculation/domain/format';
import { heavyWarning } from '@/calculation/domain/load-size';
import { middleOf } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { type QuantityUnit, unitOf } from '@/roadway/materials';
import { exactSum } from '@/roadway/rounding';

import type { Deduction } from '../rows/deduction/domain/schema';
import { numberKey } from '../rows/ticket/domain/numbers';
import type { Ticket } from '../rows/ticket/domain/schema';
import type { YieldValues } from './fields';
import type { YieldRows } from './rows';

/** A slipped point makes a load a tenth of the usual. Part loads are larger. */
const LIGHT_SHARE = 0.125;

/** What follows from the lists of tickets and deductions alone. */
export interface LoadTotals {
  readonly byTicket: boolean;
  /** In Total mode the tickets are hidden, with the deductions tied to them. */
  readonly tickets: readonly Ticket[];
  readonly deductions: readonly Deduction[];
  readonly ticketed: number;
  readonly deducted: number;
  readonly deductedFrom: ReadonlyMap<string, number>;
  readonly timesUsed: ReadonlyMap<string, number>;
  readonly nameOf: ReadonlyMap<string, string>;
  /** The middle ticket's quantity. */
  readonly usual: number | null;
  readonly overdrawn: Ticket | undefined;
}

export interface Placed {
  readonly totals: LoadTotals;
  readonly gross: number | null;
  /** Null when nothing is placed yet, or the deductions cannot stand. */
  readonly net: number | null;
}

export function usesTickets({ material, mode }: YieldValues): boolean {
  return mode === 'tickets' && material !== 'soil';
}

function sumOf(rows: readonly { readonly quantity: number }[]): number {
  return exactSum(rows.map(({ quantity }) => quantity));
}

const loadTotalsOf = memoizeOne(
  (
    allTickets: readonly Ticket[],
    allDeductions: readonly Deduction[],
    byTicket: boolean
  ): LoadTotals => {
    const tickets = byTicket ? allTickets : [];
    const deductions = allDeductions.filter(
      ({ ticketId }) => byTicket || ticketId === null
    );
    const deductedFrom = new Map<string, number>();
    for (const { ticketId, quantity } of deductions) {
      if (ticketId === null) continue;
      const before = deductedFrom.get(ticketId) ?? 0;
      deductedFrom.set(ticketId, exactSum([before, quantity]));
    }
    const timesUsed = new Map<string, number>();
    const nameOf = new Map<string, string>();
    for (const [index, { id, ticketNo }] of tickets.entries()) {
      const key = numberKey(ticketNo);
      if (key) timesUsed.set(key, (timesUsed.get(key) ?? 0) + 1);
      nameOf.set(
        id,
        key
          ? words.rows.numbered(words.rows.name.ticket, ticketNo)
          : words.rows.unnumbered(index + 1)
      );
    }
    return {
      ...{ byTicket, tickets, deductions, deductedFrom, timesUsed, nameOf },
      ticketed: sumOf(tickets),
      deducted: sumOf(deductions),
      usual: middleOf(tickets.map(({ quantity }) => quantity)),
      overdrawn: tickets.find(
        ({ id, quantity }) => (deductedFrom.get(id) ?? 0) > quantity
      ),
    };
  }
);

export function ticketWarning(
  { ticketNo, quantity }: Ticket,
  { timesUsed, usual }: LoadTotals,
  unit: QuantityUnit
): string | null {
  if ((timesUsed.get(numberKey(ticketNo)) ?? 0) > 1)
    return words.suspect.repeated(ticketNo);
  const light = usual !== null && quantity < usual * LIGHT_SHARE;
  return light ? words.suspect.light : heavyWarning(quantity, unit);
}

function readGross(
  parser: FieldParser<YieldValues>,
  totals: LoadTotals
): number | null {
  if (!usesTickets(parser.values)) return parser.number('total');
  if (totals.tickets.length > 0 || totals.deductions.length > 0) {
    return totals.ticketed;
  }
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
  const gross = readGross(parser, totals);
  const net = gross === null ? null : exactSum([gross, -totals.deducted]);
  const { overdrawn, deductions, deducted } = totals;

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
      label: totals.nameOf.get(overdrawn.id) ?? '',
      message: words.yield.overTicket(format.entered(overdrawn.quantity, unit)),
      row: { kind: 'ticket', id: overdrawn.id },
    });
  } else {
    return { totals, gross, net };
  }
  return { totals, gross, net: null };
}
