import { format } from '@/calculation/domain/format';
import { dotted } from '@/core/helpers/lists';
import { words } from '@/core/words';

import type { Analysis } from '../../../domain/analysis';
import { numberedTable, type RowTexts } from '../../../domain/row-kind';
import { ticketWarning } from './quantity';
import type { Ticket } from './schema';

const { columns } = words.rows;

function notPlacedText({ id }: Ticket, { placed, unit }: Analysis): string {
  const deducted = placed.totals.deductedFrom.get(id);
  return deducted
    ? words.rows.notPlacedAmount(format.entered(deducted, unit))
    : '';
}

export const TICKET_TEXTS: RowTexts = {
  places: ({ placed }) => placed.totals.tickets.map(({ order }) => order),

  listText(analysis, index) {
    const { placed, unit } = analysis;
    const row = placed.totals.tickets[index];
    return (
      row && {
        id: row.id,
        mark: index + 1,
        title: format.entered(row.quantity, unit),
        aside: words.rows.runningTotal(
          format.amount(placed.totals.running[index] ?? null)
        ),
        detail: dotted([
          row.ticketNo &&
            words.rows.numbered(words.rows.name.ticket, row.ticketNo),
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
