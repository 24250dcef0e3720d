import { present } from '@/core/helpers/lists';

import type { Analysis } from '../../analysis';
import { differenceOf, missOf } from '../../analysis/comparison';
import { lanesAhead, lanesLeftOut } from '../../road/ahead';
import {
  type Hop,
  hopsThrough,
  resumptionsOf,
  stopAt,
  stopAtEnd,
  withHops,
} from '../../road/moves';
import { isOpenEnded } from '../../road/path';
import {
  holds,
  isOneLane,
  laneEndOf,
  type Place,
  type Planned,
} from '../../road/plan';
import { type Entry, retried, rowsOf, type Trial, usualLoad } from './trial';

/** Trying more lanes than this would only slow the question down. */
const MOST_LANES = 6;

/** The ways on through the lanes that are left: each run of them, in the plan's order. */
export function routesOn({ plan, path, road }: Analysis): Place[][] {
  const left = [
    ...lanesAhead(path, road),
    ...lanesLeftOut(plan, path, road),
  ].slice(0, MOST_LANES);
  return left.flatMap((_first, from) =>
    left.slice(from).map((_last, more) => left.slice(from, from + more + 1))
  );
}

/** The other lanes that have a station, those later in the plan first. */
function lanesWith(
  stationFt: number,
  crew: Place,
  { plan }: Analysis
): Planned['lane'][] {
  const has = (segment: Planned): boolean =>
    segment.endStaFt === null || holds(segment, stationFt);
  const { index, lane } = crew.segment;
  const lanes = [...plan.slice(index), ...plan.slice(0, index)]
    .filter((one) => one.lane !== lane && has(one))
    .map((one) => one.lane);
  return [...new Set(lanes)].slice(0, MOST_LANES);
}

export interface Moved {
  readonly hops: readonly Hop[];
  readonly trial: Trial;
}

/** The moves that would put a station in a lane where it fits, the best first. */
export function movesThatFit(entry: Entry, typed: Trial): Moved[] {
  const { analysis, mark } = typed;
  const { point } = mark;
  const crew = point.from;
  if (!crew) return [];
  const last = analysis.path.points[analysis.path.points.indexOf(point) - 1];
  const ahead = lanesAhead(entry.analysis.path, entry.analysis.road);

  const pieces = analysis.path.pieces.slice(0, last?.pieces ?? 0);
  const end = isOpenEnded(crew) ? null : laneEndOf(crew.segment);
  const stops = present([
    end && { left: end, stop: stopAtEnd(end) },
    // The crew did not move to a lane only to leave it at once.
    end?.stationFt !== crew.stationFt &&
      last?.kind !== 'move' && {
        left: crew,
        stop: stopAt(crew, last),
      },
  ]);

  const routes = end ? routesOn(entry.analysis) : [];
  const ways = lanesWith(entry.stationFt, crew, analysis).flatMap((lane) => {
    const skipped = ahead.findIndex(
      ({ segment }) => segment.id === lane[0]?.id
    );
    const direct = stops.flatMap(({ left, stop }) =>
      resumptionsOf(lane, pieces, left.stationFt).map((to) => [
        { left, stop, to },
      ])
    );
    const far = skipped >= MOST_LANES ? [ahead.slice(0, skipped + 1)] : [];
    const through = [...routes, ...far].filter(
      (route) => route.length > 1 && isOneLane(route.at(-1)?.segment, lane[0])
    );
    return [...direct, ...through.map((route) => hopsThrough(crew, route))];
  });
  return ways
    .map((hops) => {
      const { id, stamp } = entry;
      const rows = withHops(rowsOf(typed), hops, point.order, id, stamp);
      return { hops, trial: retried(entry, typed, rows) };
    })
    .filter(({ trial }) => trial.fits && isSoundAfter(trial))
    .sort(
      (one, other) => missOf(one.trial.stretch) - missOf(other.trial.stretch)
    );
}

/** Whether the loads run on past the lane's end, to where the next lane has the same station. */
export function fitsNextLane(entry: Entry, typed: Trial): boolean {
  const { forecast, path } = entry.analysis;
  const half = usualLoad(typed.analysis) / 2;
  const runsOn =
    forecast && forecast.shouldReach?.segment.lane !== path.crew?.segment.lane;
  const over = (typed.stretch && differenceOf(typed.stretch)) ?? 0;
  if (entry.kind === 'move' || !runsOn || over <= half) return false;
  return movesThatFit(entry, typed).some(
    ({ hops: [first], trial }) =>
      first?.stop.standing === 'atEnd' && missOf(trial.stretch) < over - half
  );
}

/** Whether the rows after it still stand. The finish is asked about by itself. */
export function isSoundAfter({ analysis, mark }: Trial): boolean {
  return analysis.marks.every(
    ({ flaw, point }) =>
      !flaw || point.order <= mark.point.order || point.kind === 'finish'
  );
}
