import { words } from '@/core/words';
import { shortStation } from '@/roadway/stations';

import { placedBefore } from '../../record/log';
import { upsert, type YieldInputs, type YieldRows } from '../../record/rows';
import { placesByNumber } from '../../record/ticket-numbers';
import type { Proposal, RowChange } from '../kind';

const text = words.gate.lateTicket;

/** A new ticket that is numbered among an earlier check's may have been forgotten, or may have just come. */
export function orLate(
  before: YieldRows,
  added: RowChange,
  onTime: Proposal
): Proposal {
  const rows = { ...before, ...added.rows };
  const newest = rows.ticket.at(-1);
  const places = newest ? placesByNumber(newest.ticketNo, before) : [];
  if (!newest || places.length === 0) return onTime;
  // It is then no truck that has just arrived.
  const ticket = upsert(rows.ticket, { ...newest, entered: 0 });
  return {
    title: text.title(newest.ticketNo),
    message: text.message,
    answers: [
      ...places.map(({ check, before: { order } }, index) => {
        const label = words.rows.before(shortStation(check.stationFt));
        return {
          id: index === places.length - 1 ? 'ticket-late' : 'ticket-earlier',
          label,
          change: {
            rows: placedBefore({ ...rows, ticket }, [newest.id], order),
            remark: `${label}.`,
          },
        };
      }),
      { id: 'ticket-on-time', label: text.onTime, change: onTime },
    ],
    cancel: words.common.retype,
    field: 'ticket-number',
  };
}

/** After a ticket is removed, the next may be that one typed again, and so none of the trucks on the way. */
export function orRetyped(
  { values, rows }: YieldInputs,
  added: RowChange
): Proposal {
  const coming = Number(values['more-trucks'] || values['more-onTheWay']) > 0;
  const { ticket = [] } = added.rows;
  const newest = ticket.at(-1);
  if (!newest || !coming) return added;
  const after = Number(values['more-askedAfter']);
  const older = rows.ticket.filter(({ entered }) => entered <= after).length;
  if (older >= Number(values['more-askedTickets'])) return added;
  const { title, message, arrived, retyped } = words.gate.retyped;
  const again = upsert(ticket, { ...newest, entered: 0 });
  return {
    title,
    message,
    answers: [
      {
        id: 'ticket-arrived',
        label: arrived,
        change: {
          ...added,
          values: { ...added.values, 'more-askedTickets': String(older) },
        },
      },
      {
        id: 'ticket-retyped',
        label: retyped,
        change: { ...added, rows: { ...added.rows, ticket: again } },
      },
    ],
    cancel: words.common.cancel,
  };
}
