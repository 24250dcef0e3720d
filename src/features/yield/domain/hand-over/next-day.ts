import { materialValuesOf } from '@/calculation/domain/common-fields';
import { storedValuesOf } from '@/calculation/domain/form-values';
import type { Template } from '@/calculation/domain/tool';
import { signOf } from '@/roadway/sections';
import { parseStation } from '@/roadway/stations';

import type { Analysis } from '../analysis';
import type { RecordTypes } from '../record/rows';
import { CONSTANT_SEGMENT, type Segment } from '../record/segment';
import { lanesAhead, lanesLeftOut } from '../road/ahead';
import { aroundGaps, cutsOf } from '../road/gaps';
import type { Piece } from '../road/pieces';
import { laneLabel, segmentOf, widthAt } from '../road/plan';
import {
  hundredths,
  isAllPaved,
  lastPlaceOf,
  pavingPointOf,
  roadLeft,
} from './paving-point';
import { KEPT_FIELDS, segmentsOver } from './templates';

/** What is left to pave of each other lane. One with no label that was left part-way could not be told from the rest. */
function lanesLeft(analysis: Analysis, taken: readonly Segment[]): Segment[] {
  const { plan, path, road } = analysis;
  const ahead = isAllPaved(analysis) ? [] : lanesAhead(path, road);
  return [...ahead, ...lanesLeftOut(plan, path, road)].flatMap(
    ({ segment, stationFt }) => {
      const { lane, indexInLane } = segment;
      const label = laneLabel(segment);
      const first = {
        ...segmentOf(segment),
        label,
        startStaFt: stationFt,
        widthFt: hundredths(widthAt(segment, stationFt)),
      };
      const all = [first, ...lane.slice(indexInLane + 1).map(segmentOf)];
      const own = taken.some((one) =>
        label ? one.label === label : one.id === segment.id
      );
      const untouched = ahead.some((one) => one.segment === segment);
      const gaps = cutsOf(path.points)(segment);
      return !own && (label || untouched)
        ? all.flatMap((one) => aroundGaps(one, gaps))
        : [];
    }
  );
}

/**
 * The same job, course and material from where the work ended, on what is left of
 * the plan. A lone lane's end may have been only that day's, so unless it tapers it
 * is opened, and its station is kept only for "How much more".
 */
export function carriedOn(analysis: Analysis): Template<RecordTypes> {
  const { inputs, path, road } = analysis;
  const carried = {
    ...materialValuesOf(inputs.values),
    ...storedValuesOf(KEPT_FIELDS, inputs),
    job: inputs.values.job,
    course: inputs.values.course,
  };
  const place = lastPlaceOf(analysis);
  if (place === null) return { values: carried };

  const { stationFt, widthFt, label, direction } = pavingPointOf(
    place,
    analysis
  );
  const onward = {
    ...segmentOf(place.segment),
    label,
    startStaFt: stationFt,
    endStaFt: null,
    direction,
    widthFt,
    endWidthFt: null,
  };
  const ahead = roadLeft(place, analysis);
  const others = lanesLeft(analysis, [
    onward,
    ...ahead.map(({ segment }) => segment),
  ]);
  const last = ahead.at(-1);
  const isOwn = (piece?: Piece) => piece?.segment.lane === place.segment.lane;
  const opens =
    isOwn(last) && !others[0]
      ? last?.segment.endWidthFt === null
      : road.endless && last?.segment === road.pieces.at(-1)?.segment;
  const [first, ...rest] = segmentsOver(ahead, opens ? last : undefined);
  const nextLane =
    others[0] &&
    lanesAhead(path, road).some(({ segment }) => segment.id === others[0]?.id);
  const own = first
    ? [{ ...first, label: isOwn(ahead[0]) ? label : first.label }, ...rest]
    : nextLane
      ? []
      : [onward];
  const segment = [...own, ...others].map((one, index) => ({
    ...one,
    id: index === 0 ? CONSTANT_SEGMENT : `carried ${index}`,
  }));
  const [only = onward] = segment;
  // Only a segment can keep its own rate, or a plan.
  const plain =
    segment.length === 1 &&
    (!only.label || inputs.values.section === 'constant') &&
    (only.endStaFt ?? only.spreadRateLbSy) === null;
  const { values: typed, stationStyle } = inputs;
  const upToFt =
    last?.segment.endStaFt ??
    parseStation(typed['more-station'], stationStyle).unwrapOr(stationFt);
  const toGo = opens && (upToFt - stationFt) * signOf(direction) > 0;
  const values = {
    ...carried,
    direction: only.direction,
    'more-station': toGo ? upToFt : null,
  };
  return plain
    ? {
        values: {
          ...values,
          start: only.startStaFt,
          lane: only.label,
          width: only.widthFt,
          depth: only.depthIn,
        },
      }
    : { values: { ...values, section: 'segments' }, rows: { segment } };
}
