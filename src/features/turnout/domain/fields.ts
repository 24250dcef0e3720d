import {
  COMMON_FIELDS,
  DEPTH,
  WIDTH,
} from '@/calculation/domain/common-fields';
import { field, stored, type ValuesOf } from '@/calculation/domain/fields';
import { words } from '@/core/words';
import { LIMITS } from '@/roadway/limits';

const { choices, fields: labels } = words;
const feet = (label: string): typeof WIDTH =>
  field.number(label, LIMITS.turnout, 'ft');

export const TURNOUT_FIELDS = {
  ...COMMON_FIELDS,
  geometry: stored(
    'turnoutInput.geometry',
    field.choice(choices.geometry, ['radius', 'flare', 'rect'])
  ),
  width: stored('turnoutInput.throatWidthFt', {
    ...WIDTH,
    label: labels.throatWidth,
  }),
  length: stored('turnoutInput.lengthFt', feet(labels.length)),
  radius: stored('turnoutInput.radiusFt', feet(labels.radius)),
  flareOffset: stored('turnoutInput.flareOffsetFt', feet(labels.flareOffset)),
  flareLength: stored('turnoutInput.flareLengthFt', feet(labels.flareLength)),
  depth: stored('turnoutInput.depthIn', DEPTH),
};

export type TurnoutValues = ValuesOf<typeof TURNOUT_FIELDS>;
