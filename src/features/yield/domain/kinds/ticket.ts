import type { Bar } from '@/calculation/domain/draft';
import { format } from '@/calculation/domain/format';
import { readLoad } from '@/calculation/domain/load-size';
import { dotted, present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { FULL_TRUCK } from '@/roadway/limits';
import { inFull } from '@/roadway/rounding';
import { withImpliedPoint } from '@/roadway/typos';

import type { Analysis } from '../analysis';
import { ticketName } from '../analysis/placed';
import { keepingRejections } from '../record/rejections';
import { except, rowWithId, upsert, type YieldRows } from '../record/rows';
import type { Ticket } from '../record/ticket';
import { leftOutKey, numberKey, offeredNumber } from '../record/ticket-numbers';
import { isLight, ticketWarning } from '../wording/ticket-warning';
import { afterFinish } from './gate/finished';
import { orLate, orRetyped, vacatedBy } from './gate/late-ticket';
import { type Kind, mapChanges, numberedTable, type Proposal } from './kind';
import { ASKED_FROM, tooHeavy } from './too-heavy';

const { columns, repeat } = words.rows;

/** A ticket this many times both a full truck and the usual load is asked about: `85` for 8.5 cy. */
const TIMES_USUAL = 3;
/** A ticket within this factor of one that was kept is like it. */
const ALIKE_WITHIN = 2;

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

/** A linked deduction goes with its ticket. */
function without(
  rows: YieldRows,
  id: string | null
): Pick<YieldRows, 'ticket' | 'deduction'> {
  return {
    ticket: except(rows.ticket, id),
    deduction: rows.deduction.filter(({ ticketId }) => !id || ticketId !== id),
  };
}

/** Asks about a quantity that no truck carries, unless there is one like it already. */
function weighed(
  typed: number,
  { placed, unit }: Analysis,
  proposalFor: (quantity: number) => Proposal
): Proposal {
  const askedFrom = Math.min(
    ASKED_FROM,
    Math.max(FULL_TRUCK[unit], placed.totals.usual ?? Infinity) * TIMES_USUAL
  );
  const known = ({ quantity }: Ticket): boolean =>
    quantity >= askedFrom &&
    Math.max(quantity / typed, typed / quantity) <= ALIKE_WITHIN;
  return typed < askedFrom || placed.totals.tickets.some(known)
    ? proposalFor(typed)
    : tooHeavy('ticket', typed, unit, proposalFor);
}

function notPlacedText({ id }: Ticket, { placed, unit }: Analysis): string {
  const deducted = placed.totals.deductedFrom.get(id);
  return deducted
    ? words.rows.notPlacedAmount(format.entered(deducted, unit))
    : '';
}

/** Four digits with no point may be a truckload. What the row already held stays as it is. */
export function quantityAsMeant(
  keys: string,
  { unit }: Analysis,
  prefill?: Bar['prefill']
): string {
  return keys === prefill?.['ticket-quantity']
    ? keys
    : withImpliedPoint(keys, unit);
}

export const TICKET: Kind = {
  quiet: true,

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

  leadsToTicket: () => true,

  barTitle: ({ placed: { totals, net }, unit }, id) =>
    ticketName(totals, id) ||
    (totals.tickets[0] && words.rows.net(format.quantity(net, unit))),

  barDetail({ placed: { totals } }, id) {
    const last = id ? undefined : totals.tickets.at(-1);
    const count = words.rows.count(
      totals.tickets.length,
      words.rows.noun.ticket
    );
    return last && dotted([count, words.rows.last(inFull(last.quantity, 2))]);
  },

  again({ placed }) {
    const last = placed.totals.tickets.at(-1);
    return { 'ticket-quantity': last && inFull(last.quantity, 2) };
  },

  interpret: ({ 'ticket-quantity': keys }, analysis, prefill) => ({
    'ticket-quantity': quantityAsMeant(keys, analysis, prefill),
  }),

  read(parser, analysis, rowId) {
    const { inputs, placed, unit } = analysis;
    const { rows } = inputs;
    const ticketNo = parser.value('ticket-number').trim();
    const other = namesake(ticketNo, analysis, rowId);
    if (other) parser.warnOnLeaving('ticket-number', repeat.title(ticketNo));

    const typed = readLoad(parser, 'ticket-quantity');
    if (typed === null) return null;
    const deducted = placed.totals.deductedFrom.get(rowId ?? '') ?? 0;
    const whole = rowWithId(rows.ticket, rowId)?.quantity;
    const rejected = rows.deduction.some(
      (one) => one.ticketId === rowId && one.quantity === whole
    );
    if (typed < deducted && !rejected) {
      const message = words.rows.belowDeducted(format.entered(deducted, unit));
      parser.rejectOnLeaving('ticket-quantity', message);
    }

    return (stamp) => {
      const { id, order } = stamp();
      const note = parser.values['ticket-note'].trim();
      return weighed(typed, analysis, (quantity) => {
        const typedRow = { ticketNo, quantity, note };
        const ticket = upsert<Ticket>(rows.ticket, {
          id,
          order,
          entered: order,
          source: 'typed',
          ...rowWithId(rows.ticket, rowId),
          ...typedRow,
        });
        const loads = { ticket, deduction: rows.deduction };
        const added = { rows: rowId ? keepingRejections(rows, loads) : loads };
        // The bar may hide the row that would show this.
        const remark = isLight(quantity, placed.totals)
          ? words.suspect.light
          : '';
        if (!other)
          return rowId
            ? { ...added, remark }
            : orLate(
                inputs,
                added,
                mapChanges(
                  afterFinish(analysis, { ...added, remark }),
                  (change) => orRetyped(inputs, change)
                )
              );
        // An old ticket that takes another's number and place is no longer two loads.
        const kept = without(rows, rowId);
        const replaced = { ...other, ...typedRow, note: note || other.note };
        return {
          title: repeat.title(other.ticketNo),
          message: repeat.message(format.entered(other.quantity, unit)),
          answers: [
            {
              id: 'ticket-replace',
              label: repeat.replace,
              change: {
                rows: keepingRejections(rows, {
                  ...kept,
                  ticket: upsert(kept.ticket, replaced),
                }),
              },
            },
            {
              id: 'ticket-another',
              label: repeat.another,
              change: added,
            },
          ],
          cancel: words.common.cancel,
          field: 'ticket-number',
        };
      });
    };
  },

  remove({ inputs }, rowId) {
    const { rows } = inputs;
    const gone = rowWithId(rows.ticket, rowId);
    const kept = without(rows, rowId);
    const linked = rows.deduction.length - kept.deduction.length;
    return {
      rows: kept,
      values: gone && {
        ...vacatedBy(gone, inputs),
        leftOut: present([inputs.values.leftOut, leftOutKey(gone)].flat()).join(
          '\n'
        ),
      },
      remark: linked > 0 ? words.rows.withDeductions(linked) : undefined,
    };
  },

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
    const rows = placed.totals.tickets.map((row) => [
      row.ticketNo,
      format.entered(row.quantity, unit),
      row.note,
      dotted([
        notPlacedText(row, analysis),
        ticketWarning(row, placed.totals, unit),
      ]),
    ]);
    return numberedTable(
      'ticket',
      [columns.ticket, columns.quantity, columns.note, columns.remark],
      rows,
      rows.map(([ticketNo = '', ...rest]) => [
        ticketNo && words.rows.numbered(words.rows.name.ticket, ticketNo),
        ...rest,
      ])
    );
  },
};
