import memoizeOne from 'memoize-one';

import { cutsOf, offGaps } from './gaps';
import { headingOf, type Path } from './path';
import {
  endOf,
  goesOnFrom,
  overlaps,
  type Piece,
  pieceOf,
  uncovered,
} from './pieces';
import {
  isPastEnd,
  laneEndOf,
  lastStationOf,
  type Place,
  type Plan,
  startOf,
} from './plan';

/** The path, and then the road that the plan has ahead of the crew. */
export interface Road {
  readonly pieces: readonly Piece[];
  /** The last piece has no planned end, and only the last station stops it. */
  readonly endless: boolean;
}

/** The road that is done with. A move back onto it begins another pass, with only its own behind it. */
export function thisPass({ points, pieces }: Path): readonly Piece[] {
  const move = points.findLast(({ kind }) => kind === 'move');
  if (!move?.onward) return pieces;
  const { segment, stationFt } = move.onward;
  const again = pieces.some(
    (piece, index) =>
      piece.segment === segment &&
      index < move.pieces &&
      goesOnFrom(piece, stationFt)
  );
  return again ? pieces.slice(move.pieces) : pieces;
}

/** The rest of the crew's lane, then the later segments that are untouched. It never leaves an open lane. */
export const roadOf = memoizeOne((plan: Plan, path: Path): Road => {
  const { crew } = path;
  const pieces = path.pieces.slice();
  if (!crew) return { pieces, endless: false };

  const { lane, index } = crew.segment;
  const done = thisPass(path);
  const moved = path.points.findLast(({ kind }) => kind === 'move')?.onward;
  const touched = new Set(path.pieces.map(({ segment }) => segment.lane));
  const later = plan
    .slice(index + 1)
    .filter((one) => one.lane !== lane && !touched.has(one.lane))
    .flatMap((one) => (one.lane[0] === one ? one.lane : []));

  for (const segment of [...lane.slice(crew.segment.indexInLane), ...later]) {
    const here = segment === crew.segment;
    const fromFt = here ? crew.stationFt : segment.startStaFt;
    const endFt = here && isPastEnd(crew) ? null : segment.endStaFt;
    const sign = here ? headingOf(crew) : segment.sign;
    const toFt = endFt ?? lastStationOf(sign);
    const [first = segment] = segment.lane;
    const setOut = (segment.lane === lane && moved) || startOf(first);
    const rest =
      fromFt === toFt
        ? []
        : offGaps(pieceOf(segment, fromFt, toFt), setOut.stationFt, path);
    pieces.push(
      ...(touched.has(segment.lane)
        ? rest.flatMap((piece) => uncovered(piece, done))
        : rest)
    );
    if (endFt === null) return { pieces, endless: true };
  }
  return { pieces, endless: false };
});

/** Where each later lane starts that the road ahead runs on into. */
export function lanesAhead(path: Path, road: Road): Place[] {
  const ahead = road.pieces.slice(path.pieces.length);
  return [...new Set(ahead.map(({ segment }) => segment))]
    .filter(
      (segment) =>
        segment.lane[0] === segment && segment.lane !== path.crew?.segment.lane
    )
    .map(startOf);
}

/** Where each planned lane goes on that has road left, but none of it in the road ahead. */
export function lanesLeftOut(plan: Plan, path: Path, road: Road): Place[] {
  const ahead = new Set(
    road.pieces.slice(path.pieces.length).map(({ segment }) => segment.lane)
  );
  const last = new Map(
    path.pieces.map((piece) => [piece.segment.lane, endOf(piece)])
  );
  return plan.flatMap((segment) => {
    const { lane, indexInLane, sign } = segment;
    const end = laneEndOf(segment);
    if (
      indexInLane > 0 ||
      !end ||
      ahead.has(lane) ||
      lane === path.crew?.segment.lane
    )
      return [];
    const from = last.get(lane) ?? startOf(segment);
    const rest = (end.stationFt - from.stationFt) * sign > 0;
    return rest ? from : [];
  });
}

/** The road ahead from a place on, for as far as it carries straight on, over any gap that it skips too. */
export function straightOn(place: Place, path: Path, road: Road): Piece[] {
  const { segment, stationFt } = place;
  const run: Piece[] = [];
  for (const piece of road.pieces.slice(path.pieces.length)) {
    const last = run.at(-1);
    const { fromFt, toFt } = piece;
    const follows = (end: Place): boolean =>
      fromFt === end.stationFt ||
      (end.segment.lane === piece.segment.lane &&
        cutsOf(path.points)(piece.segment).some((gap) =>
          overlaps(gap, { fromFt: end.stationFt, toFt: fromFt })
        ));
    if (last) {
      const turns = (toFt - fromFt) * (last.toFt - last.fromFt) < 0;
      if (!follows(endOf(last)) || turns) break;
      run.push(piece);
    } else if (
      piece.segment === segment &&
      (toFt - stationFt) * (stationFt - fromFt) > 0
    )
      run.push(pieceOf(segment, stationFt, toFt));
    else if (follows(place)) run.push(piece);
  }
  return run;
}
