import { parseNumber } from '@/roadway/numbers';
import { exactSum, inFull } from '@/roadway/rounding';

import type { YieldValues } from '../../domain/fields';
import { newestOrder } from '../../domain/log';
import type { YieldRows } from '../../domain/rows';

export type OnTheWayField = 'finish-trucks' | 'finish-onTheWay';

/** A total does not say which trucks came, so when it changes the question is asked again. */
export const NONE_ON_THE_WAY = {
  'finish-trucks': '',
  'finish-onTheWay': '',
  'finish-askedFor': '',
} as const;

/** What is on the way is trucks or a quantity, counted from the newest row. */
export function typedOnTheWay(
  name: OnTheWayField,
  keys: string,
  rows: YieldRows
): Partial<YieldValues> {
  return {
    ...NONE_ON_THE_WAY,
    [name]: keys,
    'finish-askedFor': keys,
    'finish-askedAfter': String(newestOrder(rows)),
  };
}

/**
 * What is left of what was on the way. Only a ticket entered since is a truck
 * arriving, so correcting or removing an earlier one changes nothing.
 */
export function stillOnTheWay(
  values: YieldValues,
  { ticket }: YieldRows
): Partial<YieldValues> {
  const asked = parseNumber(values['finish-askedFor']).unwrapOr(0);
  if (asked === 0) return {};
  const arrived = ticket.filter(
    ({ order }) => order > Number(values['finish-askedAfter'])
  );
  if (values['finish-trucks'] !== '') {
    return {
      'finish-trucks': inFull(Math.max(0, exactSum([asked, -arrived.length]))),
    };
  }
  const left = exactSum([asked, ...arrived.map(({ quantity }) => -quantity)]);
  // Trucks never weigh just what was said. Less than half of one is none.
  const none = arrived.length > 0 && left < (asked - left) / arrived.length / 2;
  return { 'finish-onTheWay': inFull(none ? 0 : left) };
}
