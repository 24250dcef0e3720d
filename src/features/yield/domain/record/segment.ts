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

import { aboveZero, zeroOrMore } from './columns';

const { fields: labels } = words;

const schema = z.object({
  id: z.string(),
  startStaFt: zeroOrMore,
  /** Null is an open segment, which goes as far as the log takes it. */
  endStaFt: z.nullable(zeroOrMore),
  /** Which way an open segment goes, until the log shows. */
  direction: z.enum(['up', 'down']),
  widthFt: zeroOrMore,
  endWidthFt: z.nullable(zeroOrMore),
  depthIn: z.nullable(aboveZero),
  spreadRateLbSy: z.nullable(aboveZero),
  label: z.string(),
});
export type Segment = Readonly<z.infer<typeof schema>>;

/** The id of the segment that the Constant fields make. It keeps it in Segments. */
export const CONSTANT_SEGMENT = '00000000-0000-0000-0000-000000000000';

export const SEGMENTS = { table: 'Segment', schema, most: 200 };

export const SEGMENT_FIELDS = {
  'segment-start': START,
  'segment-end': field.station(labels.end),
  'segment-width': WIDTH,
  'segment-depth': DEPTH,
  'segment-endWidth': field.number(labels.endWidth, LIMITS.taperWidth, 'ft'),
  'segment-rate': OWN_RATE,
  'segment-label': field.text(labels.label, MOST_CHARACTERS.label),
};
