import memoizeOne from 'memoize-one';

import type { Move } from '../record/move';
import type { Segment } from '../record/segment';
import { skipsIn } from '../record/skips';
import type { Path } from './path';
import { outside, overlaps, type Piece, pieceOf, type Span } from './pieces';
import {
  lastStationOf,
  type Planned,
  planOf,
  segmentOf,
  suitsLane,
  widthAt,
} from './plan';

/** Road that a move skipped, going on in the lane that it left. */
export interface SkippedRoad extends Span {
  readonly move: Move;
  /** The segments before it and after it. */
  readonly sides: readonly [Planned, Planned];
}

/** Whether a move made a segment that goes the same way as the one it left, under that label or none. */
function widens(move: Move, from: Planned, to: Planned): boolean {
  return (
    to.id === move.id && from.sign === to.sign && suitsLane(to.label, from)
  );
}

/** A move with no road behind it only says where the work began. */
export const gapsIn = memoizeOne((points: Path['points']): SkippedRoad[] =>
  points.flatMap(({ kind, row, at, onward, pieces }) =>
    kind === 'move' &&
    pieces > 0 &&
    at?.sign &&
    onward &&
    (onward.stationFt - at.stationFt) * at.sign > 0 &&
    (at.segment.lane === onward.segment.lane ||
      widens(row, at.segment, onward.segment))
      ? {
          move: row,
          sides: [at.segment, onward.segment] as const,
          fromFt: at.stationFt,
          toFt: onward.stationFt,
        }
      : []
  )
);

export function isOwn({ sides }: SkippedRoad, lane: Planned['lane']): boolean {
  return sides.some((side) => side.lane === lane);
}

/** Whether another lane skips a gap too. Undefined until the user has said. */
export function isSkippedIn(
  { move }: SkippedRoad,
  lane: Planned['lane']
): boolean | undefined {
  const said = skipsIn(move.skips);
  return said.get(lane.find(({ id }) => said.has(id))?.id ?? '');
}

/** The other lanes' gaps that a segment skips too. A skip of its own there, as at a skewed bridge, comes first. */
export const cutsOf = memoizeOne(
  (points: Path['points']): ((segment: Planned) => readonly SkippedRoad[]) => {
    const gaps = gapsIn(points);
    const shared = gaps.filter(({ move }) => move.skips !== null);
    return ({ lane }) =>
      shared.filter(
        (gap) =>
          isSkippedIn(gap, lane) &&
          !gaps.some((own) => isOwn(own, lane) && overlaps(own, gap))
      );
  }
);

/** A piece without those gaps. A crew that set out from one, or from its edge, went there to pave it. */
export function offGaps(
  piece: Piece,
  setOutFt: number,
  { points }: Path
): Piece[] {
  return outside(
    piece,
    cutsOf(points)(piece.segment).filter(
      ({ fromFt, toFt }) => (setOutFt - fromFt) * (toFt - setOutFt) < 0
    )
  );
}

/** The path as it was paved, where one lane's gap holds for others. */
export const withoutGaps = memoizeOne((path: Path): Path => {
  if (gapsIn(path.points).every(({ move }) => move.skips === null)) return path;
  const pieces: Piece[] = [];
  let setOutFt = path.points[0]?.from?.stationFt ?? 0;
  const points = path.points.map((point, index) => {
    const own = path.pieces.slice(path.points[index - 1]?.pieces, point.pieces);
    pieces.push(...own.flatMap((piece) => offGaps(piece, setOutFt, path)));
    if (point.kind === 'move') setOutFt = point.onward?.stationFt ?? 0;
    return { ...point, pieces: pieces.length };
  });
  return { ...path, points, pieces };
});

/** A segment as several, with the gaps between them. */
export function aroundGaps(
  segment: Segment,
  gaps: readonly SkippedRoad[]
): Segment[] {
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
