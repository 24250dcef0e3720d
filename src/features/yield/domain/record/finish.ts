import * as z from 'zod/mini';

import { field } from '@/calculation/domain/fields';
import { words } from '@/core/words';

import { standing, zeroOrMore } from './columns';

/** Where the work ended. It comes after every other row, so it has every load. */
const schema = z.object({
  id: z.string(),
  /** Null is the whole plan, which only a log with no check or move can say. */
  stationFt: z.nullable(zeroOrMore),
  standing,
  /** As for a move. */
  followsId: z.nullable(z.string()),
});
export type Finish = Readonly<z.infer<typeof schema>>;

export const FINISHES = { table: 'Finish', schema, most: 1 };

export const FINISH_FIELDS = {
  'run-end-station': field.station(words.fields.endedAt),
};
