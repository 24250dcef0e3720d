import { format } from '@/calculation/domain/format';
import { words } from '@/core/words';

import type { Analysis } from '../analysis';
import type { Stamp } from '../record/log';
import { TO_THE_END } from '../record/on-the-way';
import { rowWithId, upsert } from '../record/rows';
import type { Segment } from '../record/segment';
import { changesIn, joinedByChanges } from '../road/changes';
import { withSegments } from '../road/moves';
import { type Planned, segmentOf } from '../road/plan';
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
  { path, inputs }: Analysis,
  old: Segment,
  segment: Segment,
  proposalFor: (segments: readonly Segment[]) => Proposal
): Proposal {
  const segments = upsert(inputs.rows.segment, segment);
  const size = SIZES.find(({ key }) => old[key] !== segment[key]);
  const value = size && segment[size.key];
  if (!value) return proposalFor(segments);
  const copies = joinedByChanges(old.id, path).filter(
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

/** A change of width or rate carries on to the same end, so those segments have one end between them. */
function sharingEnd(
  { path }: Analysis,
  old: Segment,
  endStaFt: number | null
): Planned[] {
  const sharing = joinedByChanges(old.id, path).filter(
    (one) => one.endStaFt === old.endStaFt
  );
  const ahead = sharing.every(
    ({ startStaFt, sign }) =>
      endStaFt === null || (endStaFt - startStaFt) * sign > 0
  );
  return ahead ? sharing : [];
}

/** A segment as retyped. New stations are a correction, which the log is then read against. */
export function correcting(
  analysis: Analysis,
  old: Segment,
  segment: Segment,
  stamp: Stamp
): Proposal {
  const { rows } = analysis.inputs;
  const { id, startStaFt, endStaFt } = segment;
  const made = changesIn(analysis.path).find(({ to }) => to.id === id)?.move;
  const proposal = withCopies(analysis, old, segment, (segments) => {
    if (old.endStaFt !== endStaFt) {
      const sharing = sharingEnd(analysis, old, endStaFt);
      const ended = segments.map((one) =>
        rowWithId(sharing, one.id) ? { ...one, endStaFt } : one
      );
      return mapChanges(
        withNewEnd(analysis, ended, sharing.at(-1)?.id ?? id),
        (change) => ({ ...change, values: TO_THE_END })
      );
    }
    if (old.startStaFt === startStaFt)
      return { rows: withSegments(rows, segments, stamp) };
    // The segment before it was left where this one starts.
    const left = {
      stationFt: startStaFt,
      standing: 'inPlan',
      followsId: null,
    } as const;
    const move = made ? upsert(rows.move, { ...made, ...left }) : rows.move;
    return { rows: { segment: segments, move } };
  });
  return sinceWhen(analysis, segment, analysis, proposal) ?? proposal;
}
