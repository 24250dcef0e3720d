import { format } from '@/calculation/domain/format';
import { readLoad } from '@/calculation/domain/load-size';
import { words } from '@/core/words';

import { rowWithId, upsert } from '../../../domain/row-changes';
import type { RowForm } from '../../../domain/row-kind';
import { nextTicketNumber, numberKey } from './numbers';

export const TICKET_FORM: RowForm = {
  prefill(
    {
      placed: {
        totals: { tickets },
      },
    },
    { id }
  ) {
    const row = rowWithId(tickets, id);
    return row
      ? {
          'ticket-number': row.ticketNo,
          'ticket-quantity': row.quantity,
          'ticket-note': row.note,
        }
      : { 'ticket-number': nextTicketNumber(tickets.at(-1)?.ticketNo ?? '') };
  },

  firstField: () => 'ticket-quantity',

  read(parser, { inputs: { rows }, placed, unit }, rowId) {
    const old = rowWithId(rows.ticket, rowId);
    const ticketNo = parser.value('ticket-number').trim();
    const key = numberKey(ticketNo);
    const own = old && numberKey(old.ticketNo) === key ? 1 : 0;
    if ((placed.totals.timesUsed.get(key) ?? 0) > own) {
      parser.warn('ticket-number', words.suspect.repeated(ticketNo));
    }

    const quantity = readLoad(parser, 'ticket-quantity');
    if (quantity === null) return null;
    const deducted = placed.totals.deductedFrom.get(old?.id ?? '') ?? 0;
    if (quantity < deducted) {
      const message = words.rows.belowDeducted(format.entered(deducted, unit));
      parser.rejectOnLeaving('ticket-quantity', message);
    }

    const note = parser.values['ticket-note'].trim();
    return ({ id, order }) => ({
      rows: {
        ticket: upsert(rows.ticket, {
          id,
          order,
          ...old,
          ticketNo,
          quantity,
          note,
        }),
      },
    });
  },
};
