import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { shortStation } from '@/roadway/stations';

import type { YieldValues } from '../../record/fields';
import { countBefore, placedBefore } from '../../record/log';
import { isComing } from '../../record/on-the-way';
import {
  rowWithId,
  upsert,
  type YieldInputs,
  type YieldRows,
} from '../../record/rows';
import type { Ticket } from '../../record/ticket';
import { placesByNumber } from '../../record/ticket-numbers';
import type { Proposal, RowChange } from '../kind';

const text = words.gate.lateTicket;

/** Puts a new ticket at an earlier place. It is then no truck that has just arrived. */
function backFilled(rows: YieldRows, row: Ticket, order: number): YieldRows {
  const ticket = upsert(rows.ticket, { ...row, entered: 0 });
  return placedBefore({ ...rows, ticket }, [row.id], order);
}

/** A new ticket that is numbered among an earlier check's may have been forgotten, or may have just come. */
export function orLate(
  { rows: before, values }: YieldInputs,
  added: RowChange,
  onTime: Proposal
): Proposal {
  const rows = { ...before, ...added.rows };
  const newest = rows.ticket.at(-1);
  const places = placesByNumber(newest?.ticketNo ?? '', before).filter(
    ({ check }, _index, all) =>
      all.at(-1)?.check ?? (isComing(values) && !check)
  );
  if (!newest || places.length === 0) return onTime;
  return {
    title: text.title(newest.ticketNo),
    message: text.message,
    answers: [
      ...places.map(({ check, before: { order } }, index) => {
        const label = check
          ? words.rows.before(shortStation(check.stationFt))
          : text.earlier;
        return {
          id: index === places.length - 1 ? 'ticket-late' : 'ticket-earlier',
          label,
          change: {
            rows: backFilled(rows, newest, order),
            values: { vacancies: '' },
            remark: `${label}.`,
          },
        };
      }),
      {
        id: 'ticket-on-time',
        label: places[0]?.check ? text.onTime : text.justCome,
        change: onTime,
      },
    ],
    cancel: words.common.retype,
    field: 'ticket-number',
  };
}

/** The vacancies once a ticket is removed. It leaves one if a check, or the count of trucks on the way, came after it. */
export function vacatedBy(
  { order, entered }: Ticket,
  { values, rows }: YieldInputs
): Pick<YieldValues, 'vacancies'> {
  const counted =
    isComing(values) && entered <= Number(values['more-askedAfter']);
  const place =
    rows.check[countBefore(rows.check, order)]?.id ?? (counted && 'end');
  return { vacancies: present([place, values.vacancies]).join(' ') };
}

/** After a ticket is removed, the next may be that one typed again. A number tells that by itself, except of a truck on the way. */
export function orRetyped(inputs: YieldInputs, added: RowChange): Proposal {
  const { values } = inputs;
  const rows = { ...inputs.rows, ...added.rows };
  const newest = rows.ticket.at(-1);
  const [place, ...rest] = present(values.vacancies.split(' '));
  if (!newest || !place) return added;
  const check = rowWithId(rows.check, place);
  const arrived = { ...added, values: { ...added.values, vacancies: '' } };
  if (!isComing(values) && (newest.ticketNo || !check)) return arrived;

  const said = words.gate.retyped;
  return {
    title: said.title,
    message: check ? said.before(shortStation(check.stationFt)) : said.coming,
    answers: [
      {
        id: 'ticket-retyped',
        label: said.retyped,
        change: {
          rows: backFilled(rows, newest, check?.order ?? Infinity),
          values: { vacancies: rest.join(' ') },
        },
      },
      { id: 'ticket-arrived', label: said.arrived, change: arrived },
    ],
    cancel: words.common.cancel,
  };
}
