import { format } from '@/calculation/domain/format';
import { words } from '@/core/words';
import { exactSum } from '@/roadway/rounding';

import { rowWithId, upsert } from '../../../domain/row-changes';
import type { RowForm } from '../../../domain/row-kind';
import type { YieldRows } from '../../../domain/rows';

/** What a ticket has left, apart from one deduction's own share. */
function leftOnTicket(
  rows: YieldRows,
  ticketId: string,
  exceptId: string | null
): number {
  return exactSum([
    rowWithId(rows.ticket, ticketId)?.quantity ?? 0,
    ...rows.deduction
      .filter((one) => one.ticketId === ticketId && one.id !== exceptId)
      .map(({ quantity }) => -quantity),
  ]);
}

export const DEDUCTION_FORM: RowForm = {
  prefill({ inputs: { rows } }, { id, given }) {
    const row = rowWithId(rows.deduction, id);
    const ticketId = given?.['deduction-ticket'];
    const left = ticketId ? leftOnTicket(rows, ticketId, null) : 0;
    return {
      reason: row?.reason,
      'deduction-quantity': row?.quantity ?? (left || null),
      'deduction-note': row?.note,
      'deduction-ticket': row?.ticketId,
    };
  },

  firstField: () => 'deduction-quantity',

  read(parser, { inputs: { rows }, unit }, rowId) {
    const reason = parser.value('reason');
    const ticketId = parser.values['deduction-ticket'] || null;
    const quantity = parser.number('deduction-quantity');
    if (quantity === null) return null;
    const left = ticketId ? leftOnTicket(rows, ticketId, rowId) : Infinity;
    if (quantity > left) {
      const message = words.rows.leftOnTicket(format.entered(left, unit));
      parser.reject('deduction-quantity', message);
    }
    const old = rowWithId(rows.deduction, rowId);
    const note = parser.values['deduction-note'].trim();
    return ({ id, order }) => ({
      rows: {
        deduction: upsert(rows.deduction, {
          id,
          order,
          ...old,
          reason,
          quantity,
          ticketId,
          note,
        }),
      },
    });
  },
};
