import { format } from '@/calculation/domain/format';
import { dotted } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { exactSum } from '@/roadway/rounding';

import type { Analysis } from '../analysis';
import { ticketName } from '../analysis/placed';
import type { Deduction } from '../record/deduction';
import { rowWithId, upsert, type YieldRows } from '../record/rows';
import { orTakenOff } from './gate/taken-off';
import { type Kind, numberedTable, type Proposal } from './kind';
import { likelySide, onChosenSide } from './side-of-check';
import { ASKED_FROM, tooHeavy } from './too-heavy';

const { columns } = words.rows;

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

export const DEDUCTION: Kind = {
  prefill(analysis, { id, given }) {
    const { rows } = analysis.inputs;
    const row = rowWithId(rows.deduction, id);
    const ticketId = given?.['deduction-ticket'];
    const left = ticketId ? leftOnTicket(rows, ticketId, null) : 0;
    return {
      reason: row?.reason,
      'deduction-quantity': row?.quantity ?? (left || null),
      'deduction-note': row?.note,
      'deduction-ticket': row?.ticketId,
      'row-side': likelySide(analysis),
    };
  },

  firstField: () => 'deduction-quantity',

  barTitle({ placed }, _id, values) {
    const ticket = ticketName(placed.totals, values['deduction-ticket']);
    return ticket && words.rows.notPlacedFrom(ticket);
  },

  barDetail: () => words.rows.reasons,

  leadsToTicket: (values) => values['deduction-ticket'] !== '',

  read(parser, analysis, rowId) {
    const {
      inputs: { rows },
      unit,
    } = analysis;
    const reason = parser.value('reason');
    const ticketId = parser.values['deduction-ticket'] || null;
    const typed = parser.number('deduction-quantity');
    if (typed === null) return null;
    const left = ticketId ? leftOnTicket(rows, ticketId, rowId) : Infinity;
    if (typed > left) {
      const message = words.rows.leftOnTicket(format.entered(left, unit));
      parser.reject('deduction-quantity', message);
    }
    return (stamp) => {
      const row = { ...stamp(), ...rowWithId(rows.deduction, rowId) };
      const note = parser.values['deduction-note'].trim();
      const taking = (quantity: number): Proposal => {
        const taken = { ...row, reason, quantity, ticketId, note };
        return rowId
          ? { rows: { deduction: upsert(rows.deduction, taken) } }
          : onChosenSide(
              orTakenOff(taken, analysis),
              row.id,
              analysis,
              parser.values
            );
      };
      // A night of tickets typed with no point makes `250` of 2.50.
      const slipped =
        typed >= ASKED_FROM &&
        !ticketId &&
        Number.isInteger(typed) &&
        typed !== row.quantity;
      return slipped
        ? tooHeavy('deduction', typed, unit, taking)
        : taking(typed);
    };
  },

  places: ({ placed }) => placed.totals.inOrder.map(({ order }) => order),

  listText(analysis, index) {
    const row = analysis.placed.totals.inOrder[index];
    if (!row) return undefined;
    const [reason, title, ticket, note] = cellsOf(row, analysis);
    const detail = dotted([reason, ticket, note]);
    return { id: row.id, mark: 'minus', tint: 'grey', title, detail };
  },

  table: (analysis) =>
    numberedTable(
      'deduction',
      [columns.reason, columns.quantity, columns.from, columns.note],
      analysis.placed.totals.inOrder.map((row) => cellsOf(row, analysis))
    ),
};
