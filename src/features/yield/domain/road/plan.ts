import memoizeOne from 'memoize-one';

import { words } from '@/core/words';
import { distanceBetween, type Sign, signOf } from '@/roadway/sections';
import { LAST_STATION_FT } from '@/roadway/stations';

import type { Segment } from '../record/segment';

/** A segment in its place in the plan. */
export interface Planned extends Segment {
  readonly index: number;
  readonly name: string;
  readonly sign: Sign;
  /** Its lane: it, and the segments that carry straight on to it or from it. */
  readonly lane: readonly Planned[];
  readonly indexInLane: number;
}

export type Plan = readonly Planned[];

/** A station in a segment. */
export interface Place {
  readonly segment: Planned;
  readonly stationFt: number;
}

function signOfSegment({ startStaFt, endStaFt, direction }: Segment): Sign {
  if (endStaFt === null) return signOf(direction);
  return endStaFt < startStaFt ? -1 : 1;
}

/** A segment joins the nearest lane before it that it carries on, under that lane's label or none. */
export const planOf = memoizeOne((segments: readonly Segment[]): Plan => {
  const endingAt = new Map<number, Planned[][]>();
  return segments.map((segment, index) => {
    const { label, startStaFt, endStaFt } = segment;
    const sign = signOfSegment(segment);
    const lanes = endingAt.get(startStaFt) ?? [];
    const at = lanes.findLastIndex(
      ([first]) =>
        first?.sign === sign &&
        (label === '' || label.toLowerCase() === first.label.toLowerCase())
    );
    const [lane = []] = at < 0 ? [] : lanes.splice(at, 1);
    const name =
      label || words.rows.numbered(words.rows.name.segment, index + 1);
    const planned = {
      ...segment,
      index,
      name,
      sign,
      lane,
      indexInLane: lane.length,
    };
    lane.push(planned);
    if (endStaFt !== null)
      endingAt.set(endStaFt, [...(endingAt.get(endStaFt) ?? []), lane]);
    return planned;
  });
});

export const plannedWithId = memoizeOne(
  (plan: Plan): ReadonlyMap<string, Planned> =>
    new Map(plan.map((segment) => [segment.id, segment]))
);

/** The segment as it is stored. */
export function segmentOf(planned: Planned): Segment {
  const {
    index: _i,
    name: _n,
    sign: _s,
    lane: _l,
    indexInLane: _at,
    ...segment
  } = planned;
  return segment;
}

/** The segment that carries straight on from it. */
export function nextOf({ lane, indexInLane }: Planned): Planned | undefined {
  return lane[indexInLane + 1];
}

/** The same station in the segment that goes on from it. */
export function goingOn(place: Place): Place {
  const next = nextOf(place.segment);
  return next?.startStaFt === place.stationFt ? startOf(next) : place;
}

/** Whether two segments share a lane, in one plan or in two readings of it. */
export function isOneLane(one?: Planned, other?: Planned): boolean {
  return one?.lane[0]?.id === other?.lane[0]?.id;
}

export function laneLabel({ lane }: Planned): string {
  return lane[0]?.label ?? '';
}

/** Whether a label is that lane's own, or none. */
export function suitsLane(label: string, segment: Planned): boolean {
  return label === '' || label === laneLabel(segment);
}

export function startOf(segment: Planned): Place {
  return { segment, stationFt: segment.startStaFt };
}

/** Where a segment's lane is planned to end. Null for an open lane. */
export function laneEndOf({ lane }: Planned): Place | null {
  const segment = lane.at(-1);
  return segment?.endStaFt == null
    ? null
    : { segment, stationFt: segment.endStaFt };
}

/** As far as an open segment can go. */
export function lastStationOf(sign: Sign): number {
  return sign > 0 ? LAST_STATION_FT : 0;
}

export function isPastEnd({ segment, stationFt }: Place): boolean {
  const { endStaFt, sign } = segment;
  return endStaFt !== null && (stationFt - endStaFt) * sign > 0;
}

/** Whether a station is within a segment's plan. An open one has no far limit. */
export function holds(segment: Planned, stationFt: number): boolean {
  return (
    (stationFt - segment.startStaFt) * segment.sign >= 0 &&
    !isPastEnd({ segment, stationFt })
  );
}

/** Past its planned end, a taper keeps its end width. */
export function widthAt(segment: Segment, stationFt: number): number {
  const { startStaFt, endStaFt, widthFt, endWidthFt } = segment;
  if (endWidthFt === null || endStaFt === null) return widthFt;
  const share =
    distanceBetween(startStaFt, stationFt) /
    distanceBetween(startStaFt, endStaFt);
  return share >= 1 ? endWidthFt : widthFt + (endWidthFt - widthFt) * share;
}
