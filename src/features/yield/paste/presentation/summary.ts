import { dotted } from '@/core/helpers/lists';
import { words } from '@/core/words';

import type { Known, Line } from '../domain/list';
import { type Changes, ticketKey } from '../domain/repeats';

const { paste } = words;

/** `3 tickets · 1 deduction`. Empty where the list changes nothing. */
export function summaryOf({ added, changed }: Changes): string {
  const tickets = added.filter(({ quantity }) => quantity > 0).length;
  const deductions = added.length - tickets;
  return dotted([
    tickets > 0 && paste.tickets(tickets),
    deductions > 0 && paste.deductions(deductions),
    changed.length > 0 && paste.weights(changed.length),
  ]);
}

/** Tickets that the calculation counts, though their rows here are unticked. */
export function droppedFrom(
  known: readonly Known[],
  lines: readonly Line[]
): string[] {
  const rows = lines.flatMap(({ row, cells }) =>
    row ? { ...row, on: cells[0]?.role !== 'other' && cells.length > 0 } : []
  );
  const on = new Set(rows.filter((row) => row.on).map(ticketKey));
  const off = new Set(rows.map(ticketKey).filter((key) => key && !on.has(key)));
  return known
    .filter((one) => one.quantity > 0 && off.has(ticketKey(one)))
    .map(({ ticketNo }) => ticketNo);
}
