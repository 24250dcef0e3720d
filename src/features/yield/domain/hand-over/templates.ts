import { materialValuesOf } from '@/calculation/domain/common-fields';
import { storedValuesOf } from '@/calculation/domain/form-values';
import type { PavingPoint } from '@/calculation/domain/outcome';
import type { Template } from '@/calculation/domain/tool';
import { shownSign } from '@/roadway/rounding';
import { directionOf } from '@/roadway/sections';

import { type Analysis, isFinished } from '../analysis';
import { YIELD_FIELDS } from '../record/fields';
import type { RecordTypes } from '../record/rows';
import { CONSTANT_SEGMENT, type Segment } from '../record/segment';
import { lanesAhead, lanesLeftOut, straightOn } from '../road/ahead';
import { headingOf } from '../road/path';
import { distinct, endOf, type Piece } from '../road/pieces';
import { type Place, segmentOf, widthAt } from '../road/plan';

const { section, start, end, direction, width, depth, mode } = YIELD_FIELDS;
const KEPT_FIELDS = {
  direction,
  width,
  depth,
  mode,
  'more-loadSize': YIELD_FIELDS['more-loadSize'],
};

const MAT = ['widthFt', 'depthIn', 'spreadRateLbSy'] as const;

function hundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Where the work ended or, mid-shift, where the log last has the crew. */
function lastPlaceOf({ stage, whole, road, path }: Analysis): Place | null {
  const ended = stage === 'whole' && whole?.net != null;
  const last = ended ? road.pieces[whole.pieces - 1] : undefined;
  return last ? endOf(last) : path.crew;
}

function isAllPaved({ stage, whole, road }: Analysis): boolean {
  return (
    stage === 'whole' &&
    whole?.net != null &&
    whole.pieces === road.pieces.length
  );
}

function roadLeft(place: Place, analysis: Analysis): Piece[] {
  const { path, road } = analysis;
  return isAllPaved(analysis) ? [] : straightOn(place, path, road);
}

/** What is left to pave of each lane with a label that these segments do not have. */
function lanesLeft(analysis: Analysis, taken: readonly Segment[]): Segment[] {
  const { plan, path, road } = analysis;
  const ahead = isAllPaved(analysis) ? [] : lanesAhead(path, road);
  return [...ahead, ...lanesLeftOut(plan, path, road)].flatMap(
    ({ segment, stationFt }) => {
      const { lane, indexInLane } = segment;
      const label = lane[0]?.label ?? '';
      const first = {
        ...segmentOf(segment),
        label,
        startStaFt: stationFt,
        widthFt: hundredths(widthAt(segment, stationFt)),
      };
      const all = [first, ...lane.slice(indexInLane + 1).map(segmentOf)];
      return label && taken.every((one) => one.label !== label) ? all : [];
    }
  );
}

function pavingPointOf(
  { segment, stationFt }: Place,
  { path: { crew } }: Analysis
): PavingPoint {
  const { depthIn, spreadRateLbSy, label, sign } = segment;
  return {
    stationFt: hundredths(stationFt),
    direction: directionOf(crew?.segment === segment ? headingOf(crew) : sign),
    // Where a taper has run out, the next piece of work is as wide as its start.
    widthFt: hundredths(widthAt(segment, stationFt)) || segment.widthFt,
    depthIn,
    spreadRateLbSy,
    label: label || (segment.lane[0]?.label ?? ''),
  };
}

/** Where the loads so far end, for an estimate to carry on from. */
export function stoppedAt(analysis: Analysis): PavingPoint | null {
  const { forecast, stage, road } = analysis;
  const last = road.pieces.at(-1);
  const laying =
    stage !== 'whole' && forecast && shownSign(forecast.sinceCheck) > 0;
  const place = laying
    ? (forecast.shouldReach ?? (last && endOf(last)))
    : lastPlaceOf(analysis);
  if (!place) return null;
  const point = pavingPointOf(place, analysis);
  const change = roadLeft(place, analysis).find(
    ({ segment }) =>
      segment.endWidthFt !== null ||
      MAT.some((name) => segment[name] !== point[name])
  );
  return { ...point, changeFt: change && hundredths(change.fromFt) };
}

/** Each piece of road as a segment. The endless piece stays open. */
function segmentsOver(pieces: readonly Piece[], open?: Piece): Segment[] {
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
    ...storedValuesOf({ ...KEPT_FIELDS, section, start, end }, inputs),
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

/** The plan that carries straight on from a place, where it changes on the way. It ends open, unless in a taper. */
function planFrom(place: Place, analysis: Analysis): Segment[] {
  const ahead = roadLeft(place, analysis);
  const last = ahead.at(-1);
  const even = last?.segment.endWidthFt === null;
  return even && ahead.length === 1
    ? []
    : segmentsOver(ahead, even ? last : undefined);
}

/** The same job, course and material from where the work ended: on the rest of the plan, or an open segment. */
export function carriedOn(analysis: Analysis): Template<RecordTypes> {
  const { inputs } = analysis;
  const { values } = inputs;
  const carried = {
    ...materialValuesOf(values),
    ...storedValuesOf(KEPT_FIELDS, inputs),
    job: values.job,
    course: values.course,
  };
  const place = lastPlaceOf(analysis);
  if (place === null) return { values: carried };

  const point = pavingPointOf(place, analysis);
  const { stationFt, widthFt, depthIn, label, spreadRateLbSy = null } = point;
  const next = { ...carried, direction: point.direction };
  const [planned, ...rest] = planFrom(place, analysis);
  const first = planned ?? {
    ...segmentOf(place.segment),
    startStaFt: stationFt,
    endStaFt: null,
    direction: point.direction,
    widthFt,
    endWidthFt: null,
  };
  const own = [{ ...first, label: first.label || label }, ...rest];
  const others = lanesLeft(analysis, own);
  // Only a segment can keep a lane's label or its own rate.
  if (!planned && !others[0] && label === '' && spreadRateLbSy === null)
    return {
      values: { ...next, start: stationFt, width: widthFt, depth: depthIn },
    };
  const segment = [...own, ...others].map((one, index) => ({
    ...one,
    id: index === 0 ? CONSTANT_SEGMENT : `carried ${index}`,
  }));
  return { values: { ...next, section: 'segments' }, rows: { segment } };
}
