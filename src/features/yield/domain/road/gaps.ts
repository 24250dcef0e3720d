import memoizeOne from 'memoize-one';

import type { Move } from '../record/move';
import type { Segment } from '../record/segment';
import type { Path } from './path';
import { outside, type Piece, pieceOf, type Span } from './pieces';
import { lastStationOf, type Place, planOf, segmentOf, widthAt } from './plan';

/** Road that a move skipped, going on in the lane that it left. */
export interface Gap extends Span {
  readonly move: Move;
  readonly left: Place;
}

/** A move with no road behind it only says where the work began. */
export function gapsIn(points: Path['points']): Gap[] {
  return points.flatMap(({ kind, row, at, onward, pieces }) =>
    kind === 'move' &&
    pieces > 0 &&
    at?.sign &&
    at.segment.lane === onward?.segment.lane &&
    (onward.stationFt - at.stationFt) * at.sign > 0
      ? { move: row, left: at, fromFt: at.stationFt, toFt: onward.stationFt }
      : []
  );
}

/** The gaps that hold for every lane. */
export function roadGapsIn({ points }: Path): Gap[] {
  return gapsIn(points).filter(({ move }) => move.skips === 'road');
}

/** A piece without the gaps. A crew that set out from one, or from its edge, went there to pave it. */
export function offGaps(
  piece: Piece,
  setOutFt: number,
  gaps: readonly Gap[]
): Piece[] {
  return outside(
    piece,
    gaps.filter(
      ({ fromFt, toFt }) => (setOutFt - fromFt) * (toFt - setOutFt) < 0
    )
  );
}

/** The path as it was paved, where a gap that one lane skipped holds for them all. */
export const withoutGaps = memoizeOne((path: Path): Path => {
  const gaps = roadGapsIn(path);
  if (gaps.length === 0) return path;
  const pieces: Piece[] = [];
  let setOutFt = path.points[0]?.from?.stationFt ?? 0;
  const points = path.points.map((point, index) => {
    const own = path.pieces.slice(path.points[index - 1]?.pieces, point.pieces);
    pieces.push(...own.flatMap((piece) => offGaps(piece, setOutFt, gaps)));
    if (point.kind === 'move') setOutFt = point.onward?.stationFt ?? 0;
    return { ...point, pieces: pieces.length };
  });
  return { ...path, points, pieces };
});

/** A segment as several, with the gaps between them. */
export function aroundGaps(segment: Segment, gaps: readonly Gap[]): Segment[] {
  return planOf([segment]).flatMap((planned) => {
    const { startStaFt, endStaFt, endWidthFt, sign } = planned;
    const whole = pieceOf(planned, startStaFt, endStaFt ?? lastStationOf(sign));
    return outside(whole, gaps).map(({ fromFt, toFt }) => ({
      ...segmentOf(planned),
      startStaFt: fromFt,
      endStaFt: toFt === whole.toFt ? endStaFt : toFt,
      widthFt: widthAt(planned, fromFt),
      endWidthFt: endWidthFt === null ? null : widthAt(planned, toFt),
    }));
  });
}
