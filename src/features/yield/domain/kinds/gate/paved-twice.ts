import { thisPass } from '../../road/ahead';
import { type Hop, withHops } from '../../road/moves';
import { headingOf } from '../../road/path';
import { endOf, overlaps, type Span } from '../../road/pieces';
import type { Place } from '../../road/plan';
import { markOf } from '../waypoint-text';
import type { Moved } from './other-lanes';
import { type Entry, retried, rowsOf, type Trial } from './trial';

function isDone({ analysis: { path } }: Entry, span: Span): boolean {
  const move = path.points.findLast(({ kind }) => kind === 'move');
  // On another pass, only that pass's road is done, and it lies behind the crew.
  if (!move || thisPass(path) !== path.pieces) return false;
  return path.pieces
    .slice(0, move.pieces)
    .some(
      (piece) =>
        piece.segment.lane === path.crew?.segment.lane && overlaps(piece, span)
    );
}

/** Whether a new row takes the crew out of a gap that it went back to fill, and over road that is done. */
export function pavesTwice(entry: Entry, { mark: { point } }: Trial): boolean {
  const { from, at } = point;
  if (!from || !at || markOf(entry.analysis, entry.id)) return false;
  return isDone(entry, { fromFt: from.stationFt, toFt: at.stationFt });
}

/** The same row, with the moves that take the crew past that road. */
export function pastPaved(entry: Entry, typed: Trial): Moved[] {
  const { analysis, stationFt, id, stamp } = entry;
  const { path, road } = analysis;
  const { crew } = path;
  if (!crew || !pavesTwice(entry, typed)) return [];
  const hops: Hop[] = [];
  let left: Place = crew;
  for (const piece of road.pieces.slice(path.pieces.length)) {
    const { segment, fromFt } = piece;
    const reached = (stationFt - fromFt) * headingOf(crew) >= 0;
    if (segment.lane !== crew.segment.lane || !reached) break;
    if (isDone(entry, { fromFt: left.stationFt, toFt: fromFt }))
      hops.push({
        left,
        stop: {
          stationFt: left.stationFt,
          standing: 'inPlan',
          followsId: null,
        },
        to: { segment, stationFt: fromFt },
      });
    left = endOf(piece);
  }
  const { order } = typed.mark.point;
  const rows = withHops(rowsOf(typed), hops, order, id, stamp);
  return hops[0] ? [{ hops, trial: retried(entry, typed, rows) }] : [];
}
