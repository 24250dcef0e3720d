import memoizeOne from 'memoize-one';

import { heavyWarning } from '@/calculation/domain/load-size';
import type { Reader } from '@/calculation/domain/reader';
import type { Deduction, Ticket } from '@/calculation/domain/rows';
import { shown } from '@/calculation/domain/shown';
import type { Typed } from '@/calculation/domain/typed';
import { middleOf } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { type QuantityUnit, unitOf } from '@/roadway/materials';
import { exactSum } from '@/roadway/rounding';

/** A slipped point makes a load a tenth of the usual. Part loads are larger. */
const LIGHT_SHARE = 0.125;

/** What follows from the lists of tickets and deductions alone. */
export interface Tally {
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

export interface Placed extends Tally {
  readonly gross: number | null;
  /** Null when nothing is placed yet, or the deductions cannot stand. */
  readonly net: number | null;
}

export function usesTickets({ material, mode }: Typed): boolean {
  return mode === 'tickets' && material !== 'soil';
}

/** A ticket number as it is compared with others. */
export function numberKey(ticketNo: string): string {
  return ticketNo.trim().toUpperCase();
}

function sumOf(rows: readonly { readonly quantity: number }[]): number {
  return exactSum(rows.map(({ quantity }) => quantity));
}

export const tallyOf = memoizeOne(
  (
    allTickets: readonly Ticket[],
    allDeductions: readonly Deduction[],
    byTicket: boolean
  ): Tally => {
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
  { timesUsed, usual }: Tally,
  unit: QuantityUnit
): string | null {
  if ((timesUsed.get(numberKey(ticketNo)) ?? 0) > 1)
    return words.suspect.repeated(ticketNo);
  const light = usual !== null && quantity < usual * LIGHT_SHARE;
  return light ? words.suspect.light : heavyWarning(quantity, unit);
}

function readGross(reader: Reader, tally: Tally): number | null {
  if (!usesTickets(reader.work.typed)) return reader.number('total');
  if (tally.tickets.length > 0 || tally.deductions.length > 0) {
    return tally.ticketed;
  }
  reader.report({
    kind: 'needed',
    label: words.yield.aTicket,
    message: words.rows.noneYet,
    row: { kind: 'ticket', id: null },
  });
  return null;
}

export function readPlaced(reader: Reader): Placed {
  const { rows, typed } = reader.work;
  const unit = unitOf(typed.material);
  const tally = tallyOf(rows.ticket, rows.deduction, usesTickets(typed));
  const gross = readGross(reader, tally);
  const net = gross === null ? null : exactSum([gross, -tally.deducted]);
  const { overdrawn, deductions, deducted } = tally;

  if (gross !== null && net !== null && net < 0) {
    reader.report({
      kind: 'invalid',
      label: words.yield.deductions,
      message: words.yield.negativeNet(
        shown.entered(deducted, unit),
        shown.entered(gross, unit)
      ),
      row: { kind: 'deduction', id: deductions.at(-1)?.id ?? null },
    });
  } else if (overdrawn) {
    reader.report({
      kind: 'invalid',
      label: tally.nameOf.get(overdrawn.id) ?? '',
      message: words.yield.overTicket(shown.entered(overdrawn.quantity, unit)),
      row: { kind: 'ticket', id: overdrawn.id },
    });
  } else {
    return { ...tally, gross, net };
  }
  return { ...tally, gross, net: null };
}
