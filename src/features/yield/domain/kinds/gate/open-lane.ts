import { words } from '@/core/words';
import { shortStation } from '@/roadway/stations';

import { upsert } from '../../record/rows';
import type { Segment } from '../../record/segment';
import { holds, type Plan, planOf, segmentOf } from '../../road/plan';
import type { Proposal } from '../kind';

const text = words.gate.openLane;

/** A new segment that starts along an open one may carry it on, or lie beside it. */
export function afterOpenLane(
  plan: Plan,
  added: Segment,
  proposalFor: (segments: readonly Segment[]) => Proposal
): Proposal {
  const { startStaFt } = added;
  const segments = [...plan.map(segmentOf), added];
  const open = plan.findLast(
    (one) =>
      one.endStaFt === null &&
      one.startStaFt !== startStaFt &&
      holds(one, startStaFt)
  );
  const ended =
    open && upsert(segments, { ...segmentOf(open), endStaFt: startStaFt });
  const joins = ended && planOf(ended).at(-1)?.lane.at(-2)?.id === open.id;
  if (!joins) return proposalFor(segments);
  return {
    title: text.title(open.name, shortStation(startStaFt)),
    message: text.message,
    answers: [
      { id: 'open-ends', label: text.ends, change: proposalFor(ended) },
      { id: 'open-stays', label: text.stays, change: proposalFor(segments) },
    ],
    cancel: words.common.cancel,
  };
}
