import { MOST_CHARACTERS } from '@/roadway/limits';
import { exactSum } from '@/roadway/rounding';

import type { Entry } from '../../paste/domain/entries';
import type { Known } from '../../paste/domain/list';
import { type Changes, ticketKey } from '../../paste/domain/repeats';
import type { Deduction } from '../record/deduction';
import type { Stamp } from '../record/log';
import type { YieldRows } from '../record/rows';
import type { Ticket } from '../record/ticket';

/** The rows that a pasted list is compared with. */
export function knownIn({ ticket, deduction }: YieldRows): Known[] {
  const numberOf = new Map(ticket.map(({ id, ticketNo }) => [id, ticketNo]));
  return [
    ...ticket,
    ...deduction.map(({ id, ticketId, quantity }) => ({
      id,
      ticketNo: numberOf.get(ticketId ?? '') ?? '',
      quantity: -quantity,
    })),
  ];
}

function reasonOf({ line, cell }: Entry): Deduction['reason'] {
  // In a table, the group of a deducted figure is its column's heading.
  const text = `${line.text} ${cell.group}`;
  if (/divert/i.test(text)) return 'diverted';
  return /unused|left ?over|waste/i.test(text) ? 'unused' : 'returned';
}

/** A spreadsheet puts an apostrophe before text that it would take for a formula. */
function asText(field: string, most: number): string {
  return field.replace(/^'(?=[=+@-])/, '').slice(0, most);
}

/** The rows with a pasted list's changes. `next` gives a new row its place. */
export function withPasted(
  rows: YieldRows,
  { added, changed }: Changes,
  next: Stamp
): YieldRows {
  const weights = new Map(
    changed.map(({ row, quantity }) => [row.id, Math.abs(quantity)])
  );
  const reweighed = <Row extends Ticket | Deduction>(row: Row): Row => {
    const quantity = weights.get(row.id);
    return quantity === undefined ? row : { ...row, quantity };
  };
  const ticket = rows.ticket.map(reweighed);
  const deduction = rows.deduction.map(reweighed);
  const placed = added.map((entry) => ({
    entry,
    row: {
      ...next(),
      note: asText(entry.line.row?.note ?? '', MOST_CHARACTERS.rowNote),
    },
  }));

  // A deduction belongs to the ticket of its number, or else of its table row.
  const keyOf = (entry: Entry) => ticketKey(entry) || (entry.line.row ?? entry);
  const owners = new Map<unknown, Ticket>(
    ticket.map((one) => [ticketKey(one), one])
  );
  for (const { entry, row } of placed.filter((one) => one.entry.quantity > 0)) {
    const ticketNo = asText(entry.ticketNo, MOST_CHARACTERS.ticketNumber);
    const one: Ticket = {
      ...row,
      entered: row.order,
      ticketNo,
      quantity: entry.quantity,
      source: 'pasted',
    };
    ticket.push(one);
    owners.set(keyOf(entry), one);
  }
  for (const { entry, row } of placed.filter((one) => one.entry.quantity < 0)) {
    const [owner, quantity] = [owners.get(keyOf(entry)), -entry.quantity];
    const taken = owner
      ? deduction.filter(({ ticketId }) => ticketId === owner.id)
      : [];
    const fits =
      owner &&
      exactSum([quantity, ...taken.map((one) => one.quantity)]) <=
        owner.quantity;
    deduction.push({
      ...row,
      quantity,
      reason: reasonOf(entry),
      ticketId: fits ? owner.id : null,
    });
  }
  return { ...rows, ticket, deduction };
}
