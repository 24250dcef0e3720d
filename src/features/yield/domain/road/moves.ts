import { placedBefore, type Stamp } from '../record/log';
import { type Move, THE_START } from '../record/move';
import { rowWithId, type YieldRows } from '../record/rows';
import type { Segment } from '../record/segment';
import { type Path, type Point, trace } from './path';
import { endOf } from './pieces';
import {
  holds,
  isOneLane,
  laneEndOf,
  nextOf,
  type Place,
  type Planned,
  planOf,
  startOf,
} from './plan';

/** Where a move or the finish says that the crew stopped. */
export type LeftOff = Pick<Move, 'stationFt' | 'standing' | 'followsId'>;

/** A move that is not in the log yet. */
export interface Hop {
  readonly left: Place;
  readonly stop: LeftOff;
  readonly to: Place;
}

/** The stop at a segment's planned end. */
export function stopAtEnd({ segment, stationFt }: Place): LeftOff {
  return { stationFt, standing: 'atEnd', followsId: segment.id };
}

/** The stop with no road since the last point, or since the start. */
export function stopAt({ stationFt }: Place, last: Point | undefined): LeftOff {
  return {
    stationFt,
    standing: 'inPlan',
    followsId: last?.row.id ?? THE_START,
  };
}

/**
 * Where the crew may go on in a lane: where it was left, or else its start. If
 * the road since then carried straight on, as a widening does, also where that is left.
 */
export function resumptionsOf(
  lane: Planned['lane'],
  pieces: Path['pieces'],
  leftFt: number | null
): Place[] {
  const index = pieces.findLastIndex(({ segment }) => segment.lane === lane);
  const [last, next] = [pieces[index], pieces[index + 1]];
  if (!last) return lane.slice(0, 1).map(startOf);
  const sign = Math.sign(last.toFt - last.fromFt);
  const stationFt = leftFt ?? last.toFt;
  const beside =
    (next?.fromFt ?? last.toFt) === last.toFt &&
    (stationFt - last.toFt) * sign > 0;
  const segment =
    beside &&
    lane.find((one) => one.endStaFt === null || holds(one, stationFt));
  return segment ? [endOf(last), { segment, stationFt }] : [endOf(last)];
}

/** The moves that finish the crew's lane as planned, and each lane but the last of these. */
export function hopsThrough(crew: Place, entries: readonly Place[]): Hop[] {
  return entries.flatMap((to, index) => {
    const left = laneEndOf((entries[index - 1] ?? crew).segment);
    return left ? { left, stop: stopAtEnd(left), to } : [];
  });
}

/** The rows with these moves just before a place in the log. */
export function withHops(
  rows: YieldRows,
  hops: readonly Hop[],
  order: number,
  causeId: string | null,
  stamp: Stamp
): YieldRows {
  if (hops.length === 0) return rows;
  const moves = hops.map(({ stop, to: { segment, stationFt } }) => ({
    ...stamp(),
    ...stop,
    segmentId: segment.id,
    startFt: stationFt === segment.startStaFt ? null : stationFt,
    causeId,
    skips: null,
  }));
  return placedBefore(
    { ...rows, move: [...rows.move, ...moves] },
    moves.map(({ id }) => id),
    order
  );
}

/** Without the moves that a row's question added, unless later rows stand on them. */
export function withoutItsMoves(
  rows: YieldRows,
  { points }: Path,
  id: string
): YieldRows {
  const last = points.at(-1)?.row.id === id;
  return last && rows.move.some(({ causeId }) => causeId === id)
    ? { ...rows, move: rows.move.filter(({ causeId }) => causeId !== id) }
    : rows;
}

/** The moves, with each return to where a lane was left following that station's correction. */
export function withReturnsFollowing(
  moves: readonly Move[],
  before: Path,
  after: Path
): readonly Move[] {
  const now = new Map(after.points.map(({ row, at }) => [row.id, at]));
  const mended = before.points.filter(({ kind, row, at }) => {
    const to = now.get(row.id);
    return kind === 'move' && to && at && to.stationFt !== at.stationFt;
  });
  if (mended.length === 0) return moves;
  const followed = moves.map((move) => {
    const { order, onward } =
      before.points.find(({ row }) => row === move) ?? {};
    const left = mended.findLast(
      ({ order: leftAt, at }) =>
        leftAt < (order ?? 0) &&
        at?.stationFt === move.startFt &&
        isOneLane(at.segment, onward?.segment)
    );
    const to = left && now.get(left.row.id);
    return to
      ? { ...move, segmentId: to.segment.id, startFt: to.stationFt }
      : move;
  });
  return followed.some((move, index) => move !== moves[index])
    ? followed
    : moves;
}

/**
 * The rows with another list of segments. The list says where the crew starts
 * and which segments carry on from each other, so where it would now read
 * differently, a move keeps the path as it was.
 */
export function withSegments(
  rows: YieldRows,
  segments: readonly Segment[],
  stamp: Stamp
): YieldRows {
  const path = trace(planOf(rows.segment), rows);
  const plan = planOf(segments);
  // A move may have gone on further along the lane than the segment that it names.
  const move = path.points.flatMap(({ kind, row, onward }) =>
    kind === 'move'
      ? { ...row, segmentId: onward?.segment.id ?? row.segmentId }
      : []
  );
  let changed: YieldRows = { ...rows, segment: segments, move };
  const keep = (hop: Hop, { row }: Point): void => {
    const before = rowWithId<{ id: string; order: number }>(
      [...changed.check, ...changed.move],
      row.id
    );
    changed = withHops(changed, [hop], before?.order ?? Infinity, null, stamp);
  };

  const [first] = path.points;
  const start = first?.from;
  const opened = first?.kind === 'move' && first.row.followsId === THE_START;
  const traced = first && first.row.stationFt !== null;
  if (traced && start && !opened && plan[0]?.id !== start.segment.id)
    keep({ left: start, stop: stopAt(start, undefined), to: start }, first);

  for (const point of path.points) {
    if (!point.from || !point.at) continue;
    const { lane } = point.at.segment;
    const crossed = lane.slice(
      point.from.segment.indexInLane,
      point.at.segment.indexInLane + 1
    );
    for (const [index, segment] of crossed.entries()) {
      const next = crossed[index + 1];
      const now = rowWithId(plan, segment.id);
      if (!next || (now && nextOf(now)?.id === next.id)) continue;
      const left = { segment, stationFt: next.startStaFt };
      keep({ left, stop: stopAtEnd(left), to: startOf(next) }, point);
    }
  }
  return changed;
}
