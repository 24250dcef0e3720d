import { format } from '@/calculation/domain/format';
import { readLoad } from '@/calculation/domain/load-size';
import { words } from '@/core/words';

import type { Analysis } from '../../../domain/analysis';
import { rowWithId, upsert, without } from '../../../domain/row-changes';
import type { RowForm } from '../../../domain/row-kind';
import { numberKey, offeredNumber } from './numbers';
import { withImpliedPoint } from './quantity';
import type { Ticket } from './schema';

const text = words.rows.repeat;

/** Another ticket that has the number which this one is being given. */
function namesake(
  ticketNo: string,
  { placed: { totals } }: Analysis,
  rowId: string | null
): Ticket | undefined {
  const key = numberKey(ticketNo);
  if (!totals.timesUsed.has(key)) return undefined;
  const same = totals.tickets.filter((one) => numberKey(one.ticketNo) === key);
  return same.some(({ id }) => id === rowId) ? undefined : same[0];
}

export const TICKET_FORM: RowForm = {
  prefill({ placed: { totals } }, { id }) {
    const row = rowWithId(totals.tickets, id);
    return row
      ? {
          'ticket-number': row.ticketNo,
          'ticket-quantity': row.quantity,
          'ticket-note': row.note,
        }
      : { 'ticket-number': offeredNumber(totals.tickets) };
  },

  firstField: () => 'ticket-quantity',

  interpret: (values, { placed }, prefill) =>
    values['ticket-quantity'] === prefill['ticket-quantity']
      ? {}
      : {
          'ticket-quantity': withImpliedPoint(
            values['ticket-quantity'],
            placed.totals
          ),
        },

  question(values, analysis, rowId) {
    const other = values['ticket-repeat']
      ? undefined
      : namesake(values['ticket-number'], analysis, rowId);
    return (
      other && {
        field: 'ticket-number',
        title: text.title(other.ticketNo),
        message: text.message(format.entered(other.quantity, analysis.unit)),
        answers: [
          { id: 'ticket-replace', label: text.replace },
          { id: 'ticket-another', label: text.another },
        ],
        answeredIn: 'ticket-repeat',
      }
    );
  },

  read(parser, analysis, rowId) {
    const {
      inputs: { rows },
      placed,
      unit,
    } = analysis;
    const ticketNo = parser.value('ticket-number').trim();
    const other = namesake(ticketNo, analysis, rowId);
    if (other) parser.warnOnLeaving('ticket-number', text.title(ticketNo));
    const replaced =
      parser.values['ticket-repeat'] === 'ticket-replace' ? other : undefined;
    const old = replaced ?? rowWithId(rows.ticket, rowId);

    const quantity = readLoad(parser, 'ticket-quantity');
    if (quantity === null) return null;
    const deducted = placed.totals.deductedFrom.get(old?.id ?? '') ?? 0;
    if (quantity < deducted) {
      const message = words.rows.belowDeducted(format.entered(deducted, unit));
      parser.rejectOnLeaving('ticket-quantity', message);
    }

    const note = parser.values['ticket-note'].trim() || (replaced?.note ?? '');
    return ({ id, order }) => {
      // An old ticket that takes another's number and place is no longer two loads.
      const kept =
        replaced && rowId ? without(rows, { kind: 'ticket', id: rowId }) : rows;
      return {
        rows: {
          ...kept,
          ticket: upsert(kept.ticket, {
            id,
            order,
            source: 'typed',
            ...old,
            ticketNo,
            quantity,
            note,
          }),
        },
      };
    };
  },
};
