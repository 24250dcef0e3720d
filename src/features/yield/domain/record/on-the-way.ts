import { parseNumber } from '@/roadway/numbers';
import { exactSum, inFull } from '@/roadway/rounding';

import type { YieldValues } from './fields';
import { newestOrder } from './log';
import type { YieldInputs, YieldRows } from './rows';

export type OnTheWayField = 'more-trucks' | 'more-onTheWay';

/** A total does not say which trucks came, so when it changes the question is asked again. */
export const NONE_ON_THE_WAY = {
  'more-trucks': '',
  'more-onTheWay': '',
  'more-askedFor': '',
} as const;

/** A new planned end takes the place of an older station to order up to. */
export const TO_THE_END = { 'more-station': '', 'more-segment': '' } as const;

/** What is on the way is trucks or a quantity, counted from the newest row. */
export function typedOnTheWay(
  name: OnTheWayField,
  keys: string,
  rows: YieldRows
): Partial<YieldValues> {
  const stamps = [...rows.ticket, ...rows.check].map(({ entered }) => entered);
  return {
    ...NONE_ON_THE_WAY,
    [name]: keys,
    'more-askedFor': keys,
    'more-askedAfter': String(Math.max(newestOrder(rows), ...stamps)),
  };
}

/**
 * What is left of what was on the way. A truck that has arrived is a ticket
 * entered since, unless an older check shows that it was already on the road.
 */
export function stillOnTheWay({
  values,
  rows,
}: YieldInputs): Partial<YieldValues> {
  const asked = parseNumber(values['more-askedFor']).unwrapOr(0);
  if (asked === 0) return {};
  const after = Number(values['more-askedAfter']);
  const checked = rows.check.findLast(({ entered }) => entered <= after);
  const arrived = rows.ticket.filter(
    ({ entered, order }) => entered > after && order > (checked?.order ?? 0)
  );
  if (values['more-trucks'] !== '') {
    return {
      'more-trucks': inFull(Math.max(0, exactSum([asked, -arrived.length]))),
    };
  }
  const left = exactSum([asked, ...arrived.map(({ quantity }) => -quantity)]);
  // Trucks never weigh just what was said. Less than half of one is none.
  const none = arrived.length > 0 && left < (asked - left) / arrived.length / 2;
  return { 'more-onTheWay': inFull(none ? 0 : left) };
}
