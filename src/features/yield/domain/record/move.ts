import * as z from 'zod/mini';

import { DEPTH, OWN_RATE, WIDTH } from '@/calculation/domain/common-fields';
import { field } from '@/calculation/domain/fields';
import { words } from '@/core/words';
import { MOST_CHARACTERS } from '@/roadway/limits';

import { logged, standing, zeroOrMore } from './columns';

const { fields: labels } = words;

/** What a move follows when nothing was paved before it. */
export const THE_START = 'start';

/** The crew left off at this station, and went on in a segment. */
const schema = z.object({
  ...logged,
  stationFt: zeroOrMore,
  standing,
  /**
   * Set where the user chose "at the last check" or "at the planned end": that
   * check or segment, whose station then stands in for this one.
   */
  followsId: z.nullable(z.string()),
  /** A segment that the move made has the move's own id. */
  segmentId: z.string(),
  /** Null is the segment's start. */
  startFt: z.nullable(zeroOrMore),
  /** The row whose question added it. */
  causeId: z.nullable(z.string()),
  /** Which other lanes skip its gap too. Null until one goes over it. */
  skips: z.nullable(z.string()),
});
export type Move = Readonly<z.infer<typeof schema>>;

export const MOVES = { table: 'Move', schema, most: 200 };

/** In the segment picker, in place of an id. */
export const NEW_SEGMENT = 'new';
/** Likewise: the same lane at another width, depth or rate, which is no move. */
export const CHANGED = 'changed';

export const CHANGE_FIELDS = [
  'change-width',
  'change-depth',
  'change-rate',
] as const;

export const MOVE_FIELDS = {
  'move-left': field.station(labels.leftAt),
  'move-oldLabel': field.text(labels.oldLabel, MOST_CHARACTERS.label),
  'move-segment': field.hidden(),
  'move-skips': field.hidden(),
  'move-start': field.station(labels.wentOnFrom),
  'move-end': field.station(labels.end),
  'move-label': field.text(labels.newLabel, MOST_CHARACTERS.label),
  /** A segment that was picked before the change was. */
  'change-in': field.hidden(),
  'change-from': field.station(labels.changedAt),
  'change-to': field.station(labels.changedUpTo),
  'change-width': { ...WIDTH, label: labels.newWidth },
  'change-depth': { ...DEPTH, label: labels.newDepth },
  'change-rate': { ...OWN_RATE, label: labels.newRate },
  'move-width': WIDTH,
  'move-depth': DEPTH,
  'move-rate': OWN_RATE,
};
