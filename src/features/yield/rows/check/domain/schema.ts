import * as z from 'zod/mini';

import { timestamp } from '@/calculation/domain/calculation';
import { quantityField } from '@/calculation/domain/common-fields';
import { field } from '@/calculation/domain/fields';
import { words } from '@/core/words';

import { aboveZero, logged, zeroOrMore } from '../../../domain/columns';

const { fields: labels } = words;

const schema = z.object({
  ...logged,
  segmentId: z.string(),
  stationFt: zeroOrMore,
  runningTotal: z.nullable(aboveZero),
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
  'check-segment': field.hidden(),
  /** How many loads it counts, once the user has said. */
  'check-through': field.hidden(),
  /** The station that the user has agreed to extend the run to. */
  'check-extend': field.hidden(),
  /** The answer to a station that looks a hundred times too small. */
  'check-meant': field.hidden(),
};
