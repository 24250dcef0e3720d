import { words } from '@/core/words';
import { shortStation } from '@/roadway/stations';

import { type Analysis, isBegun } from '../../analysis';
import type { Stamp } from '../../record/log';
import type { Segment } from '../../record/segment';
import { holds, planOf, segmentOf } from '../../road/plan';
import type { Proposal } from '../kind';

const text = words.gate.along;

/**
 * A new segment that starts along an open one, or along the one being paved, may
 * take its place from there on, or lie beside it.
 */
export function alongALane(
  analysis: Analysis,
  added: Segment,
  stamp: Stamp,
  proposalFor: (segments: readonly Segment[]) => Proposal
): Proposal {
  const { plan, path } = analysis;
  const { startStaFt, endStaFt } = added;
  const beside = proposalFor([...plan.map(segmentOf), added]);
  const paving = isBegun(analysis) ? path.crew?.segment : undefined;
  const along = plan.findLast(
    (one) =>
      (one.endStaFt === null || (one === paving && one.endWidthFt === null)) &&
      ![one.startStaFt, one.endStaFt].includes(startStaFt) &&
      holds(one, startStaFt)
  );
  if (!along) return beside;

  const old = segmentOf(along);
  const resumes =
    endStaFt !== null &&
    old.endStaFt !== null &&
    (old.endStaFt - endStaFt) * along.sign > 0;
  const inPlace = [
    { ...old, endStaFt: startStaFt },
    added,
    ...(resumes ? [{ ...old, id: stamp().id, startStaFt: endStaFt }] : []),
  ];
  if (planOf(inPlace)[1]?.indexInLane !== 1) return beside;
  const segments = plan.flatMap((one) =>
    one === along ? inPlace : segmentOf(one)
  );
  return {
    title: text.title(along.name, shortStation(startStaFt)),
    message: text.message,
    answers: [
      { id: 'open-ends', label: text.ends, change: proposalFor(segments) },
      { id: 'open-stays', label: text.stays, change: beside },
    ],
    cancel: words.common.cancel,
  };
}
