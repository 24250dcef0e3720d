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

import { JOB_FIELDS } from '../job/domain/fields';

const { choices, fields: labels } = words;

export const YIELD_FIELDS = {
  ...COMMON_FIELDS,
  ...JOB_FIELDS,
  section: stored(
    'yieldInput.sectionType',
    field.choice(choices.section, ['constant', 'segments'])
  ),
  start: stored('yieldInput.startStaFt', START),
  end: stored('yieldInput.endStaFt', field.station(labels.end)),
  /** Which way an open run goes, until its first check says. */
  direction: stored('yieldInput.direction', DIRECTION),
  width: stored('yieldInput.widthFt', WIDTH),
  depth: stored('yieldInput.depthIn', DEPTH),
  mode: stored(
    'yieldInput.quantityMode',
    field.choice(choices.mode, ['total', 'tickets'])
  ),
  total: stored('yieldInput.totalQty', quantityField(labels.total)),
  finished: stored('yieldInput.finished', field.flag()),
  'finish-station': stored(
    'yieldInput.finishStaFt',
    field.station(labels['finish-station'])
  ),
  'finish-segment': stored('yieldInput.finishSegmentId', field.hidden()),
  'finish-onTheWay': stored(
    'yieldInput.onTheWayQty',
    field.number(labels['finish-onTheWay'], LIMITS.quantityOrNone, 'quantity')
  ),
  'finish-trucks': stored(
    'yieldInput.onTheWayTrucks',
    field.number(labels['finish-trucks'], { min: 0, max: 500 }, null)
  ),
  /** What was typed as on the way, and the newest row's `order` at the time. */
  'finish-askedFor': stored('yieldInput.onTheWayTyped', field.hidden()),
  'finish-askedAfter': stored('yieldInput.onTheWayAfter', field.hidden()),
  'finish-loadSize': stored(
    'yieldInput.loadSize',
    quantityField(labels.loadSize)
  ),
};

export type YieldValues = ValuesOf<typeof YIELD_FIELDS>;
