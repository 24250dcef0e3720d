import * as z from 'zod/mini';

import { timestamp } from '@/calculation/domain/calculation';
import { quantityField } from '@/calculation/domain/common-fields';
import { field } from '@/calculation/domain/fields';
import { words } from '@/core/words';

import { aboveZero, entered, logged, standing, zeroOrMore } from './columns';

const { fields: labels } = words;

/** The crew is at this station, and the loads before this row are on the road. */
const schema = z.object({
  ...logged,
  entered,
  stationFt: zeroOrMore,
  standing,
  /** Delivered, but still in the hopper or a truck. */
  unlaid: z.nullable(aboveZero),
  runningTotal: z.nullable(aboveZero),
  /** The total quantity that its running total raised. */
  totalBefore: z.nullable(aboveZero),
  loggedAt: timestamp,
});
export type Check = Readonly<z.infer<typeof schema>>;

export const CHECKS = {
  table: 'RunningCheck',
  schema,
  most: 200,
  quantityAt: 'runningTotal',
};

export const CHECK_FIELDS = {
  'check-station': field.station(labels.checkStation),
  'check-total': quantityField(labels.runningTotal),
  'check-unlaid': quantityField(labels.unlaid),
  /** How many loads it counts, once the user has said. */
  'check-through': field.hidden(),
};
