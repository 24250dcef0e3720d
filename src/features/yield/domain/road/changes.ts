import { directionOf, type Sign } from '@/roadway/sections';

import type { Finish } from '../record/finish';
import type { Stamp } from '../record/log';
import { rowWithId, type YieldRows } from '../record/rows';
import type { Segment } from '../record/segment';
import type { Path } from './path';
import {
  isPastEnd,
  laneLabel,
  type Plan,
  type Planned,
  segmentOf,
  widthAt,
} from './plan';

/** Part of a lane: from a station to another, or to the lane's end. */
export interface Reach {
  readonly lane: Planned['lane'];
  readonly sign: Sign;
  readonly fromFt: number;
  readonly toFt: number | null;
}

/** The way that a lane was last paved, or else is planned. */
export function signIn(lane: Planned['lane'], { pieces }: Path): Sign {
  const last = pieces.findLast(({ segment }) => segment.lane === lane);
  if (!last) return lane[0]?.sign ?? 1;
  return last.toFt < last.fromFt ? -1 : 1;
}

/** A lane, and those of its label that go on beyond a gap after it. One that was paved past its end has no gap. */
export function acrossGaps(
  lane: Planned['lane'],
  plan: Plan,
  path: Path
): Planned['lane'] {
  const last = lane.at(-1);
  const ranOn = path.points.some(
    ({ at }) => at?.segment.lane === lane && isPastEnd(at)
  );
  if (!last || last.endStaFt === null || ranOn) return lane;
  const { endStaFt, sign } = last;
  const gapTo = ({ startStaFt }: Planned): number =>
    (startStaFt - endStaFt) * sign;
  const [next] = plan
    .filter(
      (one) =>
        one.indexInLane === 0 &&
        one.label === laneLabel(last) &&
        one.sign === sign &&
        gapTo(one) > 0
    )
    .sort((one, other) => gapTo(one) - gapTo(other));
  return next ? [...lane, ...acrossGaps(next.lane, plan, path)] : lane;
}

function cutAt(
  one: Segment,
  stationFt: number | null,
  sign: Sign,
  stamp: Stamp
): Segment[] {
  const { startStaFt, endStaFt, endWidthFt } = one;
  if (stationFt === null || (stationFt - startStaFt) * sign <= 0) return [one];
  if (endStaFt !== null && (endStaFt - stationFt) * sign <= 0) return [one];
  const widthFt = widthAt(one, stationFt);
  return [
    {
      ...one,
      endStaFt: stationFt,
      endWidthFt: endWidthFt === null ? null : widthFt,
    },
    { ...one, id: stamp().id, startStaFt: stationFt, widthFt },
  ];
}

/** The road past a lane's planned end, where a reach goes there. */
function pastEnd(
  last: Segment,
  { sign, fromFt, toFt }: Reach,
  stamp: Stamp
): Segment[] {
  const { endStaFt } = last;
  if (endStaFt === null) return [];
  const beyond =
    (fromFt - endStaFt) * sign >= 0 || ((toFt ?? fromFt) - endStaFt) * sign > 0;
  const widthFt = widthAt(last, endStaFt);
  const more = { startStaFt: endStaFt, endStaFt: toFt, endWidthFt: null };
  return beyond ? [{ ...last, ...more, widthFt, id: stamp().id }] : [];
}

/**
 * The rows with a lane's segments cut at both ends of a reach, and each one
 * within it changed. They stay one lane, so the log reads on through them.
 */
export function withReach(
  rows: YieldRows,
  reach: Reach,
  stamp: Stamp,
  change: (within: Segment) => Segment
): YieldRows {
  const { lane, sign, fromFt, toFt } = reach;
  const isWithin = ({ startStaFt }: Segment): boolean =>
    (startStaFt - fromFt) * sign >= 0 &&
    (toFt === null || (toFt - startStaFt) * sign > 0);
  const parts = new Map(
    lane.map((planned) => {
      const old = { ...segmentOf(planned), direction: directionOf(sign) };
      const more = planned === lane.at(-1) ? pastEnd(old, reach, stamp) : [];
      const cut = [old, ...more]
        .flatMap((one) => cutAt(one, fromFt, sign, stamp))
        .flatMap((one) => cutAt(one, toFt, sign, stamp));
      return [old.id, cut.map((one) => (isWithin(one) ? change(one) : one))];
    })
  );
  // A stop at a segment's planned end is now at its last part's.
  const followed = <Row extends Finish>(row: Row): Row => {
    const old = row.standing === 'atEnd' && rowWithId(lane, row.followsId);
    const part =
      old && parts.get(old.id)?.find((one) => one.endStaFt === old.endStaFt);
    return part ? { ...row, followsId: part.id } : row;
  };
  return {
    ...rows,
    segment: rows.segment.flatMap((one) => parts.get(one.id) ?? one),
    move: rows.move.map(followed),
    finish: rows.finish.map(followed),
  };
}
