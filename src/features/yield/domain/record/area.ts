import * as z from 'zod/mini';

import { DEPTH, OWN_RATE } from '@/calculation/domain/common-fields';
import { field } from '@/calculation/domain/fields';
import { words } from '@/core/words';
import { LIMITS, MOST_CHARACTERS } from '@/roadway/limits';

import { aboveZero, logged } from './columns';

const { fields: labels } = words;

/** Square yards, or else a length and a width. */
const schema = z.object({
  ...logged,
  label: z.string(),
  areaSy: z.nullable(aboveZero),
  lengthFt: z.nullable(aboveZero),
  widthFt: z.nullable(aboveZero),
  depthIn: z.nullable(aboveZero),
  spreadRateLbSy: z.nullable(aboveZero),
  /** The segment whose depth it has, unless it has its own. */
  segmentId: z.nullable(z.string()),
});
export type Area = Readonly<z.infer<typeof schema>>;

export const AREAS = { table: 'ExtraArea', schema, most: 200 };

export const AREA_FIELDS = {
  'area-label': field.text(labels.label, MOST_CHARACTERS.label),
  'area-size': field.number(labels.area, LIMITS.quantity, 'sy'),
  'area-length': field.number(labels.areaLength, LIMITS.turnout, 'ft'),
  'area-width': field.number(labels.width, LIMITS.turnout, 'ft'),
  'area-depth': { ...DEPTH, label: labels.ownDepth },
  'area-rate': OWN_RATE,
};
