import { materialValuesOf } from '@/calculation/domain/common-fields';
import { storedValuesOf } from '@/calculation/domain/form-values';
import type { Template } from '@/calculation/domain/tool';
import { directionOf } from '@/roadway/sections';

import { type Analysis, isFinished } from '../analysis';
import { YIELD_FIELDS } from '../record/fields';
import type { RecordTypes } from '../record/rows';
import { CONSTANT_SEGMENT, type Segment } from '../record/segment';
import { distinct, type Piece } from '../road/pieces';
import { segmentOf, widthAt } from '../road/plan';

const { section, start, end, direction, width, depth, lane, mode } =
  YIELD_FIELDS;
export const KEPT_FIELDS = {
  direction,
  width,
  depth,
  mode,
  'more-loadSize': YIELD_FIELDS['more-loadSize'],
};

/** Each piece of road as a segment. The endless piece stays open. */
export function segmentsOver(
  pieces: readonly Piece[],
  open?: Piece
): Segment[] {
  return distinct(pieces)
    .sort((one, other) => one.segment.index - other.segment.index)
    .map(({ segment, fromFt, toFt }, index) => ({
      ...segmentOf(segment),
      id: index === 0 ? CONSTANT_SEGMENT : `${segment.id} ${index}`,
      startStaFt: fromFt,
      endStaFt: segment === open?.segment && toFt === open.toFt ? null : toFt,
      direction: directionOf(toFt < fromFt ? -1 : 1),
      widthFt: widthAt(segment, fromFt),
      endWidthFt: segment.endWidthFt === null ? null : widthAt(segment, toFt),
    }));
}

/**
 * Another lift: the same material on the same road, with nothing placed yet.
 * That road is what was paved and, mid-shift, what lies ahead. Extra areas count
 * from their place in the log, so they come only where they are the whole section.
 */
function sameRoad(analysis: Analysis): Template<RecordTypes> {
  const { inputs, plan, path, road, flawed } = analysis;
  const { values, rows } = inputs;
  const kept = {
    ...materialValuesOf(values),
    ...storedValuesOf({ ...KEPT_FIELDS, section, start, end, lane }, inputs),
  };
  if (path.pieces.length === 0 || flawed) {
    const area = plan.length === 0 ? rows.area : [];
    return { values: kept, rows: { segment: rows.segment, area } };
  }

  const touched = new Set(road.pieces.map(({ segment }) => segment));
  const segments = isFinished(analysis)
    ? segmentsOver(path.pieces)
    : [
        ...segmentsOver(
          road.pieces,
          road.endless ? road.pieces.at(-1) : undefined
        ),
        ...plan.filter((one) => !touched.has(one)).map(segmentOf),
      ];
  const [only, ...others] = segments;
  if (values.section === 'segments' || !only || others.length > 0)
    return {
      values: { ...kept, section: 'segments' },
      rows: { segment: segments },
    };
  const { startStaFt, endStaFt } = only;
  return {
    values: {
      ...kept,
      start: startStaFt,
      end: endStaFt,
      direction: only.direction,
    },
  };
}

/** In the same job, it is another course, and starts by asking which. */
export function sameSection(analysis: Analysis): Template<RecordTypes> {
  const { values, rows } = sameRoad(analysis);
  const { job } = analysis.inputs.values;
  return {
    values: { ...values, job },
    rows,
    focus: job.trim() ? 'course' : undefined,
  };
}
