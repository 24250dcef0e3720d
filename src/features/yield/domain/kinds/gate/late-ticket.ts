import { words } from '@/core/words';
import { shortStation } from '@/roadway/stations';

import { placedBefore } from '../../record/log';
import { upsert, type YieldRows } from '../../record/rows';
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
