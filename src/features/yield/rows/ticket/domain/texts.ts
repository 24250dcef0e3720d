import { format } from '@/calculation/domain/format';
import { dotted } from '@/core/helpers/lists';
import { words } from '@/core/words';

import type { Analysis } from '../../../domain/analysis';
import { ticketWarning } from '../../../domain/placed';
import { numberedTable, type RowTexts } from '../../../domain/row-kind';
import type { Ticket } from './schema';

const { columns } = words.rows;

function notPlacedText({ id }: Ticket, { placed, unit }: Analysis): string {
  const deducted = placed.totals.deductedFrom.get(id);
  return deducted
    ? words.rows.notPlacedAmount(format.entered(deducted, unit))
    : '';
}

export const TICKET_TEXTS: RowTexts = {
  count: ({ placed }) => placed.totals.tickets.length,

  listText(analysis, index) {
    const { placed, unit } = analysis;
    const row = placed.totals.tickets[index];
    return (
      row && {
        id: row.id,
        mark: index + 1,
        title: format.entered(row.quantity, unit),
        detail: dotted([
          placed.totals.nameOf.get(row.id),
          notPlacedText(row, analysis),
          row.note,
        ]),
        warning: ticketWarning(row, placed.totals, unit),
      }
    );
  },

  table(analysis) {
    const { placed, unit } = analysis;
    return numberedTable(
      'ticket',
      [columns.ticket, columns.quantity, columns.note, columns.remark],
      placed.totals.tickets.map((row) => [
        row.ticketNo,
        format.entered(row.quantity, unit),
        row.note,
        dotted([
          notPlacedText(row, analysis),
          ticketWarning(row, placed.totals, unit),
        ]),
      ])
    );
  },
};
