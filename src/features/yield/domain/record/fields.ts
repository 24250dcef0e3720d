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
import { LIMITS, MOST_CHARACTERS } from '@/roadway/limits';

const { choices, fields: labels } = words;

/** The fields of "How much more". */
const MORE_FIELDS = {
  'more-station': stored('yieldInput.finishStaFt', field.station(labels.upTo)),
  'more-segment': stored('yieldInput.finishSegmentId', field.hidden()),
  'more-onTheWay': stored(
    'yieldInput.onTheWayQty',
    field.number(labels.onTheWay, LIMITS.quantityOrNone, 'quantity')
  ),
  'more-trucks': stored(
    'yieldInput.onTheWayTrucks',
    field.number(labels.trucks, { min: 0, max: 500 }, null)
  ),
  /** What was typed as on the way, and the log's newest `order` at the time. */
  'more-askedFor': stored('yieldInput.onTheWayTyped', field.hidden()),
  'more-askedAfter': stored('yieldInput.onTheWayAfter', field.hidden()),
  /** The total at the time. */
  'more-askedAt': stored('yieldInput.onTheWayAtTotal', field.hidden()),
  'more-loadSize': stored(
    'yieldInput.loadSize',
    quantityField(labels.loadSize)
  ),
};

export const MORE_NAMES = Object.keys(MORE_FIELDS);

export const YIELD_FIELDS = {
  ...COMMON_FIELDS,
  job: stored('job', field.text(words.job.label, MOST_CHARACTERS.title)),
  course: stored('course', field.text(words.job.course, MOST_CHARACTERS.title)),
  /** The user has said that it is in its course, though its target is far from that one's. */
  sameCourse: stored('yieldInput.sameCourse', field.flag()),
  /** The length that it shares with another day, once the user has said that both count. */
  overlapKept: stored('yieldInput.overlapKept', field.hidden()),
  /** The record that Next day went on from, with the station and width that it ended at. */
  followsId: stored('yieldInput.followsId', field.hidden()),
  followsAt: stored('yieldInput.followsAtFt', field.hidden()),
  followsWidth: stored('yieldInput.followsWidthFt', field.hidden()),
  pavingDate: stored('pavingDate', field.hidden()),
  section: stored(
    'yieldInput.sectionType',
    field.choice(choices.section, ['constant', 'segments'])
  ),
  start: stored('yieldInput.startStaFt', START),
  end: stored('yieldInput.endStaFt', field.station(labels.end)),
  /** Which way it goes with no end station, until the log shows. */
  direction: stored('yieldInput.direction', DIRECTION),
  width: stored('yieldInput.widthFt', WIDTH),
  depth: stored('yieldInput.depthIn', DEPTH),
  /** The Constant section's label. */
  lane: stored('lane', field.text(labels.lane, MOST_CHARACTERS.label)),
  mode: stored(
    'yieldInput.quantityMode',
    field.choice(choices.mode, ['total', 'tickets'])
  ),
  total: stored('yieldInput.totalQty', quantityField(labels.total)),
  /** The user has said that the work goes on, which holds until a finish is logged. */
  stillPaving: stored('yieldInput.stillPaving', field.flag()),
  /** For each removed ticket that may be typed again: the check after it, or `end`. */
  vacancies: stored('yieldInput.vacancies', field.hidden()),
  /** The ticket numbers and kinds of row that were removed, or left out of a pasted list, one to a line. */
  leftOut: stored('yieldInput.leftOut', field.hidden()),
  ...MORE_FIELDS,
};

export type YieldValues = ValuesOf<typeof YIELD_FIELDS>;

export function usesTickets({ material, mode }: YieldValues): boolean {
  return mode === 'tickets' && material !== 'soil';
}
