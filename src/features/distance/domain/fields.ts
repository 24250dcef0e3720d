import {
  COMMON_FIELDS,
  DEPTH,
  DIRECTION,
  quantityField,
  START,
  WIDTH,
} from '@/calculation/domain/common-fields';
import { field, stored, type ValuesOf } from '@/calculation/domain/fields';
import { words } from '@/core/words';
import { LIMITS } from '@/roadway/limits';

const { choices, fields: labels } = words;

export const DISTANCE_FIELDS = {
  ...COMMON_FIELDS,
  availableAs: stored(
    'distanceInput.availableAs',
    field.choice(choices.availableAs, ['quantity', 'loads'])
  ),
  available: stored(
    'distanceInput.availableQty',
    quantityField(labels.available)
  ),
  loadCount: stored(
    'distanceInput.loadCount',
    field.number(labels.loadCount, LIMITS.quantity, null)
  ),
  loadSize: stored('distanceInput.loadSize', quantityField(labels.loadSize)),
  start: stored('distanceInput.startStaFt', START),
  width: stored('distanceInput.widthFt', WIDTH),
  depth: stored('distanceInput.depthIn', DEPTH),
  direction: stored('distanceInput.direction', DIRECTION),
  target: stored('distanceInput.targetStaFt', field.station(labels.target)),
  /** In feet: the start that a Yield check filled in. */
  filledAt: stored('distanceInput.filledAtFt', field.hidden()),
  /** In feet: where the plan that it was filled in from has another width, depth or rate. */
  planChange: stored('distanceInput.planChangeFt', field.hidden()),
  /** In percent: how far over theory that check was. */
  checkOver: stored('distanceInput.checkOverPct', field.hidden()),
};

export type DistanceValues = ValuesOf<typeof DISTANCE_FIELDS>;
