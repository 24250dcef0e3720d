import memoizeOne from 'memoize-one';

import { LAST_STATION_FT } from '@/roadway/stations';

import { headingOf, type Path } from './path';
import { type Piece, pieceOf, uncovered } from './pieces';
import { isPastEnd, type Plan } from './plan';

/** The path, and then the road that the plan has ahead of the crew. */
export interface Road {
  readonly pieces: readonly Piece[];
  /** The last piece has no planned end, and only the last station stops it. */
  readonly endless: boolean;
}

/** The rest of the crew's lane, then the later segments that are untouched. It never leaves an open lane. */
export const roadOf = memoizeOne((plan: Plan, path: Path): Road => {
  const { crew } = path;
  const pieces = path.pieces.slice();
  if (!crew) return { pieces, endless: false };

  const { lane, index } = crew.segment;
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
    const toFt = endFt ?? (sign > 0 ? LAST_STATION_FT : 0);
    const rest = fromFt === toFt ? [] : [pieceOf(segment, fromFt, toFt)];
    pieces.push(
      ...(touched.has(segment.lane)
        ? rest.flatMap((piece) => uncovered(piece, path.pieces))
        : rest)
    );
    if (endFt === null) return { pieces, endless: true };
  }
  return { pieces, endless: false };
});
