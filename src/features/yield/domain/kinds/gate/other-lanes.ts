import { present } from '@/core/helpers/lists';

import type { Analysis } from '../../analysis';
import {
  type Hop,
  hopsThrough,
  resumptionOf,
  stopAt,
  withHops,
} from '../../road/moves';
import { isOpenEnded, type Point } from '../../road/path';
import { holds, type Place, type Planned, startOf } from '../../road/plan';
import { type Entry, missOf, retried, rowsOf, type Trial } from './trial';

/** Trying more lanes than this would only slow the question down. */
const MOST_LANES = 6;

/** Where each later lane starts that the road ahead runs on into. */
export function lanesAhead({ road, path }: Analysis): Place[] {
  return road.pieces
    .slice(path.pieces.length)
    .filter(
      ({ segment }) =>
        segment.lane[0] === segment && segment.lane !== path.crew?.segment.lane
    )
    .map(({ segment }) => startOf(segment));
}

/** The other lanes that have a station, each from where the crew would go on in it. */
function lanesWith(
  stationFt: number,
  { from, pieces }: Point,
  { plan, path }: Analysis
): Place[] {
  const has = (segment: Planned): boolean =>
    segment.endStaFt === null || holds(segment, stationFt);
  const index = from?.segment.index ?? 0;
  const lanes = new Set(
    [...plan.slice(index), ...plan.slice(0, index)]
      .filter((one) => one.lane !== from?.segment.lane && has(one))
      .map(({ lane }) => lane)
  );
  const before = path.pieces.slice(0, pieces);
  return present(
    [...lanes]
      .slice(0, MOST_LANES)
      .map((lane) => resumptionOf({ lane }, before))
  );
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
  const ahead = lanesAhead(entry.analysis);

  const ways = lanesWith(entry.stationFt, point, analysis).flatMap((to) => {
    const skipped = ahead.findIndex(
      ({ segment }) => segment.id === to.segment.id
    );
    const toItsEnd = isOpenEnded(crew) ? [] : hopsThrough(crew, [to]);
    const here = { left: crew, stop: stopAt(crew, last), to };
    return [
      toItsEnd,
      toItsEnd[0]?.left.stationFt === crew.stationFt ? [] : [here],
      skipped > 0 ? hopsThrough(crew, ahead.slice(0, skipped + 1)) : [],
    ].filter((hops) => hops.length > 0);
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

/** Whether the rows after it still stand. The finish is asked about by itself. */
export function isSoundAfter({ analysis, mark }: Trial): boolean {
  return analysis.marks.every(
    ({ flaw, point }) =>
      !flaw || point.order <= mark.point.order || point.kind === 'finish'
  );
}
