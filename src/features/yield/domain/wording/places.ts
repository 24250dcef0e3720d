import { format } from '@/calculation/domain/format';
import { words } from '@/core/words';
import { directionOf } from '@/roadway/sections';

import type { Analysis } from '../analysis';
import { headingOf } from '../road/path';
import { holds, laneLabel, type Place, type Planned } from '../road/plan';

type Known = Pick<Analysis, 'plan' | 'inputs'>;

/** Its own label, or its lane's. Blank where the plan has nothing to tell it from. */
export function laneName(segment: Planned, { plan }: Known): string {
  return (
    segment.label || laneLabel(segment) || (plan.length > 1 ? segment.name : '')
  );
}

/** A station, with its lane's name where another lane has that station too. */
export function placeText(
  { segment, stationFt }: Place,
  known: Known,
  write: (feet: number) => string = format.station
): string {
  const elsewhere = known.plan.some(
    (other) => other.lane !== segment.lane && holds(other, stationFt)
  );
  return elsewhere
    ? words.road.stationIn(write(stationFt), laneName(segment, known))
    : write(stationFt);
}

/** A station ahead, which also names a labelled lane that the crew is not in. */
export function placeAhead(place: Place, analysis: Analysis): string {
  const label = laneLabel(place.segment);
  const crew = analysis.path.crew?.segment ?? place.segment;
  return label && label !== laneLabel(crew)
    ? words.road.stationIn(format.station(place.stationFt), label)
    : placeText(place, analysis);
}

/** Where a quantity ends, which with no place is beyond the road ahead. */
export function reachText(place: Place | null, analysis: Analysis): string {
  return place
    ? placeAhead(place, analysis)
    : words.more.past(format.station(analysis.road.pieces.at(-1)?.toFt ?? 0));
}

/** Where the loads since the latest check should end. */
export function loadsReachText(analysis: Analysis): string {
  const { shouldReach = null, overrun } = analysis.forecast ?? {};
  const reach = reachText(shouldReach, analysis);
  return !shouldReach && overrun
    ? words.more.beyond(reach, format.station(overrun.stationFt))
    : reach;
}

/** A reach takes every extra area as laid, which is said where no check has counted them all. */
export function withAreas(text: string, { areas, latest }: Analysis): string {
  const unchecked = areas.length > (latest?.areas ?? 0);
  return words.checks.withAreas(text, unchecked ? areas.length : 0);
}

/** Says which way a forecast goes, while the log has not shown it. */
export function withHeading(
  text: string,
  { path: { crew } }: Analysis
): string {
  return crew?.sign === null
    ? words.checks.going(text, directionOf(headingOf(crew)))
    : text;
}
