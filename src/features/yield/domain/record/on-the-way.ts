import { parseNumber } from '@/roadway/numbers';
import { exactSum, inFull } from '@/roadway/rounding';

import { usesTickets, type YieldValues } from './fields';
import { newestOrder } from './log';
import type { YieldInputs } from './rows';

export type OnTheWayField = 'more-trucks' | 'more-onTheWay';

/** A new planned end takes the place of an older station to order up to. */
export const TO_THE_END = { 'more-station': '', 'more-segment': '' } as const;

const numberIn = (keys: string): number => parseNumber(keys).unwrapOr(0);

/** What is on the way is trucks or a quantity, counted from the newest row or from the total. */
export function typedOnTheWay(
  name: OnTheWayField,
  keys: string,
  { values, rows }: YieldInputs
): Partial<YieldValues> {
  const stamps = [...rows.ticket, ...rows.check].map(({ entered }) => entered);
  return {
    'more-trucks': '',
    'more-onTheWay': '',
    [name]: keys,
    'more-askedFor': keys,
    'more-askedAfter': String(Math.max(newestOrder(rows), ...stamps)),
    'more-askedAt': inFull(numberIn(values.total)),
  };
}

function fieldOf(values: YieldValues): OnTheWayField {
  return values['more-trucks'] === '' ? 'more-onTheWay' : 'more-trucks';
}

export function isComing(values: YieldValues): boolean {
  return Number(values[fieldOf(values)]) > 0;
}

/** A total that was only corrected takes trucks off too, so the user is told. */
export function isCountedDownByTotal(values: YieldValues): boolean {
  return (
    !usesTickets(values) &&
    numberIn(values[fieldOf(values)]) < numberIn(values['more-askedFor'])
  );
}

/** In Total, whatever the total has risen by has arrived. With nothing to measure that by, it is asked again. */
function lessTheRise(asked: number, values: YieldValues): Partial<YieldValues> {
  const name = fieldOf(values);
  const byTrucks = name === 'more-trucks';
  const rise = numberIn(values.total) - numberIn(values['more-askedAt']);
  if (rise <= 0) return { [name]: values['more-askedFor'] };
  const loadSize = numberIn(values['more-loadSize']);
  if (values['more-askedAt'] === '' || (byTrucks && loadSize === 0))
    return { [name]: '', 'more-askedFor': '' };
  const left = byTrucks
    ? asked - Math.round(rise / loadSize)
    : exactSum([
        asked,
        numberIn(values['more-askedAt']),
        -numberIn(values.total),
      ]);
  return { [name]: inFull(Math.max(0, left)) };
}

/**
 * What is left of what was on the way. A truck that has arrived is a ticket
 * entered since, unless an older check shows that it was already on the road.
 */
export function stillOnTheWay({
  values,
  rows,
}: YieldInputs): Partial<YieldValues> {
  const asked = numberIn(values['more-askedFor']);
  if (asked === 0) return {};
  if (!usesTickets(values)) return lessTheRise(asked, values);
  const after = Number(values['more-askedAfter']);
  const checked = rows.check.findLast(({ entered }) => entered <= after);
  const arrived = rows.ticket.filter(
    ({ entered, order }) => entered > after && order > (checked?.order ?? 0)
  );
  // As it was typed, since a key such as the point may be its last so far.
  if (arrived.length === 0)
    return { [fieldOf(values)]: values['more-askedFor'] };
  if (values['more-trucks'] !== '') {
    return {
      'more-trucks': inFull(Math.max(0, exactSum([asked, -arrived.length]))),
    };
  }
  const left = exactSum([asked, ...arrived.map(({ quantity }) => -quantity)]);
  // Trucks never weigh just what was said. Less than half of one is none.
  const none = left < (asked - left) / arrived.length / 2;
  return { 'more-onTheWay': inFull(none ? 0 : left) };
}
