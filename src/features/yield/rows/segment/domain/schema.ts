import * as z from 'zod/mini';

import {
  DEPTH,
  OWN_RATE,
  START,
  WIDTH,
} from '@/calculation/domain/common-fields';
import { field } from '@/calculation/domain/fields';
import { words } from '@/core/words';
import { LIMITS, MOST_CHARACTERS } from '@/roadway/limits';

import { aboveZero, zeroOrMore } from '../../../domain/columns';

const { fields: labels } = words;

const schema = z.object({
  id: z.string(),
  startStaFt: zeroOrMore,

  /** Null is an open run, which ends at its latest check. */
  endStaFt: z.nullable(zeroOrMore),
  widthFt: zeroOrMore,
  endWidthFt: z.nullable(zeroOrMore),
  depthIn: z.nullable(aboveZero),
  spreadRateLbSy: z.nullable(aboveZero),
  label: z.string(),
});
export type Segment = Readonly<z.infer<typeof schema>>;

export const SEGMENTS = { table: 'Segment', schema, most: 200 };

export const SEGMENT_FIELDS = {
  'segment-start': START,
  'segment-end': field.station(labels.end),
  'segment-width': WIDTH,
  'segment-depth': DEPTH,
  'segment-endWidth': field.number(labels.endWidth, LIMITS.taperWidth, 'ft'),
  'segment-rate': OWN_RATE,
  'segment-label': field.text(labels.label, MOST_CHARACTERS.label),
  /** Set for a lane begun mid-shift: the run that it follows in the list. */
  'segment-after': field.hidden(),
};
