import { format } from '@/calculation/domain/format';
import { words } from '@/core/words';

import type { Analysis } from '../analysis';
import type { Stamp } from '../record/log';
import { TO_THE_END } from '../record/on-the-way';
import { rowWithId, upsert, type YieldRows } from '../record/rows';
import type { Segment } from '../record/segment';
import { withSegments } from '../road/moves';
import { nextOf, type Planned, segmentOf } from '../road/plan';
import { withNewEnd } from './gate/lengthened';
import { mapChanges, type Proposal } from './kind';
import { sinceWhen } from './since-when';

const text = words.road.copied;
const SIZES = [
  { key: 'widthFt', unit: words.units.ft },
  { key: 'depthIn', unit: words.units.in },
] as const;

/** A change of rate copies the width, so a slip in one segment may be in the others. */
function withCopies(
  rows: YieldRows,
  lane: Planned['lane'],
  old: Segment,
  segment: Segment,
  proposalFor: (segments: readonly Segment[]) => Proposal
): Proposal {
  const segments = upsert(rows.segment, segment);
  const size = SIZES.find(({ key }) => old[key] !== segment[key]);
  const value = size && segment[size.key];
  if (!value) return proposalFor(segments);
  const copies = lane.filter(
    (one) => one.id !== old.id && one[size.key] === old[size.key]
  );
  if (!copies[0]) return proposalFor(segments);
  const mended = copies.map((one) => ({
    ...segmentOf(one),
    [size.key]: value,
  }));
  return {
    title: text.title(format.input(value, size.unit)),
    message: text.message(copies.length),
    answers: [
      {
        id: 'copies-too',
        label: text.yes,
        change: proposalFor(mended.reduce(upsert, segments)),
      },
      {
        id: 'copies-stay',
        label: words.road.onward.no,
        change: proposalFor(segments),
      },
    ],
    cancel: words.common.cancel,
  };
}

/** The station where one segment of a lane meets the next is corrected in both. */
function withJoints(old: Planned, segments: readonly Segment[]): Segment[] {
  const now = rowWithId(segments, old.id) ?? old;
  const [before, next] = [old.lane[old.indexInLane - 1], nextOf(old)];
  const goesOn = (from: number, to: number | null): boolean =>
    to === null || (to - from) * old.sign > 0;
  return segments.map((one) => {
    if (one.id === before?.id && goesOn(one.startStaFt, now.startStaFt))
      return { ...one, endStaFt: now.startStaFt };
    return one.id === next?.id &&
      now.endStaFt !== null &&
      goesOn(now.endStaFt, one.endStaFt)
      ? { ...one, startStaFt: now.endStaFt }
      : one;
  });
}

/** A segment as retyped. New stations are a correction, which the log is then read against. */
export function correcting(
  analysis: Analysis,
  old: Planned,
  segment: Segment,
  stamp: Stamp
): Proposal {
  const { rows } = analysis.inputs;
  const { id, startStaFt, endStaFt } = segment;
  // Before any work, the plan is only being typed in.
  const { path, placed } = analysis;
  const begun = path.points.length + placed.totals.tickets.length > 0;
  const lane = begun ? old.lane : [];
  const proposal = withCopies(rows, lane, old, segment, (retyped) => {
    const segments = begun ? withJoints(old, retyped) : retyped;
    const followed = segments.find((one, index) => one !== retyped[index]);
    const neighbour = rowWithId(old.lane, followed?.id);
    const remark = neighbour && words.road.jointFollowed(neighbour.name);
    if (old.endStaFt !== endStaFt)
      return mapChanges(withNewEnd(analysis, segments, id), (change) => ({
        remark,
        ...change,
        values: TO_THE_END,
      }));
    return old.startStaFt === startStaFt
      ? { rows: withSegments(rows, segments, stamp) }
      : { rows: { segment: segments }, remark };
  });
  return sinceWhen(analysis, segment, analysis, proposal) ?? proposal;
}
