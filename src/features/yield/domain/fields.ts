import {
  COMMON_FIELDS,
  DEPTH,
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
  width: stored('yieldInput.widthFt', WIDTH),
  depth: stored('yieldInput.depthIn', DEPTH),
  mode: stored(
    'yieldInput.quantityMode',
    field.choice(choices.mode, ['total', 'tickets'])
  ),
  total: stored('yieldInput.totalQty', quantityField(labels.total)),
  finished: stored('yieldInput.finished', field.flag()),
  finishOpen: stored('yieldInput.finishOpen', field.flag()),
  'finish-station': stored(
    'yieldInput.finishStaFt',
    field.station(labels['finish-station'])
  ),
  'finish-segment': stored('yieldInput.finishSegmentId', field.hidden()),
  'finish-onTheWay': stored(
    'yieldInput.onTheWayQty',
    field.number(labels['finish-onTheWay'], LIMITS.quantityOrNone, 'quantity')
  ),
  grossWhenAsked: stored('yieldInput.grossWhenAsked', field.hidden()),
  'finish-loadSize': stored(
    'yieldInput.loadSize',
    quantityField(labels.loadSize)
  ),
};

export type YieldValues = ValuesOf<typeof YIELD_FIELDS>;
