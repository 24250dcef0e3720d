import { format } from '@/calculation/domain/format';
import { dotted } from '@/core/helpers/lists';
import { words } from '@/core/words';

import type { Analysis } from '../../../domain/analysis';
import { orderedDeductions } from '../../../domain/log';
import { ticketName } from '../../../domain/placed';
import { numberedTable, type RowTexts } from '../../../domain/row-kind';
import type { Deduction } from './schema';

const { columns } = words.rows;

function cellsOf(
  row: Deduction,
  { placed, unit }: Analysis
): [reason: string, quantity: string, ticket: string, note: string] {
  return [
    words.choices.reason[row.reason],
    format.entered(row.quantity, unit),
    ticketName(placed.totals, row.ticketId),
    row.note,
  ];
}

export const DEDUCTION_TEXTS: RowTexts = {
  places({ placed: { totals } }) {
    const orders = new Map(
      orderedDeductions(totals).map(({ id, order }) => [id, order])
    );
    return totals.deductions.map(({ id }) => orders.get(id) ?? 0);
  },

  listText(analysis, index) {
    const row = analysis.placed.totals.deductions[index];
    if (!row) return undefined;
    const [reason, title, ticket, note] = cellsOf(row, analysis);
    const detail = dotted([reason, ticket, note]);
    return { id: row.id, mark: 'minus', tint: 'grey', title, detail };
  },

  table: (analysis) =>
    numberedTable(
      'deduction',
      [columns.reason, columns.quantity, columns.from, columns.note],
      analysis.placed.totals.deductions.map((row) => cellsOf(row, analysis))
    ),
};
