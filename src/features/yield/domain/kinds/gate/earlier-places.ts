import { total } from '@/core/helpers/lists';

import type { Analysis } from '../../analysis';
import { between, type Mark } from '../../analysis/tallies';
import { placedBefore } from '../../record/log';
import { stopAtEnd, withHops } from '../../road/moves';
import { reaches } from '../../road/pieces';
import { isOneLane, laneEndOf } from '../../road/plan';
import { countingLoads } from '../last-load';
import { isSoundAfter } from './other-lanes';
import {
  checkAfter,
  type Entry,
  isOff,
  retried,
  rowsOf,
  type Trial,
} from './trial';

/** More than this many earlier passes over one station are not tried. */
const MOST_PLACES = 3;

export interface Earlier {
  /** The row that it would go before. */
  readonly before: Mark;
  readonly trial: Trial;
}

/** The rows whose own road has the station, the latest first. */
function rowsOver({ stationFt, id }: Entry, { marks, path }: Analysis): Mark[] {
  return marks
    .filter(
      ({ point }, index) =>
        point.row.id !== id &&
        point.kind !== 'finish' &&
        path.pieces
          .slice(marks[index - 1]?.point.pieces ?? 0, point.pieces)
          .some(
            (piece) => reaches(piece, stationFt) || piece.fromFt === stationFt
          )
    )
    .slice(-MOST_PLACES)
    .reverse();
}

/**
 * The count of loads that comes nearest to a check's share of its stretch. With
 * no check after it, that is every load, unless they would go on past the move.
 */
function likelyLoads(trial: Trial, before: Mark): number | null {
  const { theory, placed, marks } = trial.analysis;
  const { tickets, deductedFrom, byTicket } = placed.totals;
  const [own, next] = [trial.mark.tally, checkAfter(trial)?.tally];
  const end =
    next ??
    marks.find(({ point }) => point.row.id === before.point.row.id)?.tally;
  if (!own || !end || !theory || !byTicket) return null;
  const part = between(own.previous, own, theory).theoretical ?? 0;
  const all = between(own.previous, end, theory).theoretical ?? 0;
  const least = own.previous?.loads ?? 0;
  const nets = tickets
    .slice(least, next?.loads)
    .map(({ id, quantity }) => quantity - (deductedFrom.get(id) ?? 0));
  if (!next && total(nets) <= all) return tickets.length;
  let left = next && all > 0 ? (total(nets) * part) / all : part;
  const count = nets.findIndex((net) => (left -= net) < -net / 2);
  return least + (count < 0 ? nets.length : count);
}

/** A forgotten check's place between two earlier ones, with the load that it ends on. */
export function earlierChecks(entry: Entry, typed: Trial): Earlier[] {
  const { id } = entry;
  return rowsOver(entry, typed.analysis)
    .filter(
      (before) =>
        before.point.row.stationFt !== entry.stationFt &&
        // A bridge may be entered before the crew gets there.
        (before.point.kind === 'move' || !isOff(before, typed.analysis))
    )
    .map((before) => {
      const { order } = before.point;
      const rows = placedBefore(rowsOf(typed), [id], order);
      const last = retried(entry, typed, rows);
      const loads = likelyLoads(last, before);
      if (loads === null) return { before, trial: last };
      // It goes with its last load, so that later areas and waste stay after it.
      const { points } = last.analysis.path;
      const after = points[points.indexOf(last.mark.point) - 1]?.order ?? -1;
      const next = rows.ticket[loads]?.order ?? Infinity;
      const at = Math.min(Math.max(next, after + 1), last.mark.point.order);
      const placed = countingLoads(placedBefore(rows, [id], at), id, loads);
      return { before, trial: retried(entry, typed, placed) };
    })
    .filter(({ trial }) => trial.fits && isSoundAfter(trial));
}

/** Whether a move goes on in the lane that it leaves. */
export function isSkip({ mark: { point } }: Trial): boolean {
  return point.from?.segment.lane === point.onward?.segment.lane;
}

/** A move just before an earlier row. A skip stays a skip, in whichever lane the crew then was. */
function movedBefore(entry: Entry, typed: Trial, { point }: Mark): Trial {
  const rows = placedBefore(rowsOf(typed), [entry.id], point.order);
  const { onward } = typed.mark.point;
  const there = point.from?.segment;
  const skip = there &&
    onward &&
    isSkip(typed) &&
    !isOneLane(there, onward.segment) && {
      segmentId: there.id,
      startFt: onward.stationFt,
    };
  // Its station may be the last check's too, which it no longer follows.
  const move = rows.move.map((row) =>
    row.id === entry.id ? { ...row, followsId: null, ...skip } : row
  );
  return withReturn(entry, retried(entry, typed, { ...rows, move }));
}

/** Where the log goes on past the end of a late move's lane, as after a turn lane, the crew came back there. */
function withReturn(entry: Entry, trial: Trial): Trial {
  const { from, onward, order } = trial.mark.point;
  const left = onward && !isSkip(trial) && laneEndOf(onward.segment);
  const past = trial.analysis.marks.find(
    ({ point, flaw }) => point.order > order && flaw === 'pastEnd'
  );
  if (!from || !left || !past) return trial;
  const to = { segment: from.segment, stationFt: left.stationFt };
  const hop = { left, stop: stopAtEnd(left), to };
  return retried(
    entry,
    trial,
    withHops(rowsOf(trial), [hop], past.point.order, entry.id, entry.stamp)
  );
}

/** Whether a move goes no further along the lane that it leaves. */
function skipsBack(trial: Trial): boolean {
  const { at, onward } = trial.mark.point;
  if (!at || !onward || !isSkip(trial)) return false;
  return (onward.stationFt - at.stationFt) * (at.sign ?? NaN) <= 0;
}

/** A late move's places before earlier rows, where every row after it still fits. Skips come first. */
export function earlierMoves(entry: Entry, typed: Trial): Earlier[] {
  const { analysis } = entry;
  const places = typed.mark.flaw ? rowsOver(entry, analysis) : [];
  const doubted = analysis.marks.filter(
    (mark) =>
      mark.point.kind === 'check' && (mark.flaw || isOff(mark, analysis))
  );
  return [...new Set([...places, ...doubted.slice(-MOST_PLACES)])]
    .map((before) => ({ before, trial: movedBefore(entry, typed, before) }))
    .filter(({ before, trial }) => {
      const next = checkAfter(trial);
      const fits = !next || !isOff(next, trial.analysis);
      // Going back over road is believed only where it mends a check.
      const likely = !skipsBack(trial) || doubted.includes(before);
      return fits && likely && !trial.mark.flaw && isSoundAfter(trial);
    })
    .sort(
      (one, other) => Number(isSkip(other.trial)) - Number(isSkip(one.trial))
    );
}
