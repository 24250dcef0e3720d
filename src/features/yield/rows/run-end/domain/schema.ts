import * as z from 'zod/mini';

import { field } from '@/calculation/domain/fields';
import { words } from '@/core/words';

import { zeroOrMore } from '../../../domain/columns';
import { SEGMENTS } from '../../segment/domain/schema';

/** The user's answer to where a run stopped. Its id is that run's. */
const schema = z.object({
  id: z.string(),
  at: z.enum(['check', 'planned', 'station', 'none']),
  stationFt: z.nullable(zeroOrMore),
});
export type RunEnd = Readonly<z.infer<typeof schema>>;

// One more than the segments, for the Constant run.
export const RUN_ENDS = { table: 'RunEnd', schema, most: SEGMENTS.most + 1 };

export const RUN_END_FIELDS = {
  'run-end-station': field.station(words.fields.stoppedAt),
};
