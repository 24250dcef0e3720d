import { format } from '@/calculation/domain/format';
import { words } from '@/core/words';
import { directionOf } from '@/roadway/sections';

import type { Analysis } from '../analysis';
import { readStations } from '../analysis/section';
import type { Segment } from '../record/segment';
import { type Crew, headingOf } from '../road/path';
import { laneLabel, type Place, segmentOf } from '../road/plan';
import type { BarParser, Proposal } from './kind';
import { readLift } from './own-lift';

const text = words.road;

/** The fields of the segment that a move makes. It starts where the crew went on from. */
export function readSegment(
  parser: BarParser,
  crew: Crew
): Omit<Segment, 'id'> | null {
  const stations = readStations(parser, 'move-start', 'move-end', {
    end: true,
  });
  const widthFt = parser.number('move-width');
  const lift = readLift(parser, 'move', undefined);
  if (stations === null || widthFt === null) return null;
  return {
    ...stations,
    direction: directionOf(headingOf(crew)),
    widthFt,
    endWidthFt: null,
    ...lift,
    label: parser.values['move-label'].trim(),
  };
}

/**
 * The plan with a new segment after the crew's lane, and a name for the one that was
 * left. One that takes over the rest of a segment goes before the lane's later ones, which then carry on from it.
 */
export function planWith(
  added: Segment,
  oldLabel: string,
  { segment: left, stationFt }: Place,
  { plan, path }: Analysis
): Segment[] {
  const later = left.lane.slice(left.indexInLane + 1);
  const takesOver =
    later.length > 0 &&
    added.startStaFt === stationFt &&
    added.endStaFt === left.endStaFt &&
    ['', laneLabel(left)].includes(added.label) &&
    !path.pieces.some(({ segment }) => later.includes(segment));
  const own = takesOver ? { ...added, label: laneLabel(left) } : added;
  const last = takesOver ? left : left.lane.at(-1);
  return plan.flatMap((one) => {
    const named = one === left.lane[0] && one.label === '';
    const segment = { ...segmentOf(one), ...(named && { label: oldLabel }) };
    return one === last ? [segment, own] : segment;
  });
}

/** Constant hides any segments, and a new one must not bring them back unasked. */
export function withHidden(
  hidden: readonly Segment[],
  proposalFor: (kept: readonly Segment[]) => Proposal
): Proposal {
  if (hidden.length === 0) return proposalFor([]);
  return {
    title: text.hidden.title(hidden.length),
    message: text.hidden.message,
    answers: [
      {
        id: 'hidden-remove',
        label: text.hidden.remove,
        change: proposalFor([]),
      },
      {
        id: 'hidden-keep',
        label: text.hidden.keep,
        change: proposalFor(hidden),
      },
    ],
    cancel: words.common.cancel,
  };
}

/** A rate that changes under the crew may hold for the segments that are still to come. */
export function withRateOnward(
  made: Omit<Segment, 'id'> | null,
  leftFt: number,
  { plan, path }: Analysis,
  proposalFor: (rated: readonly Segment[]) => Proposal
): Proposal {
  const spreadRateLbSy = made?.spreadRateLbSy;
  const left = path.crew?.segment;
  const ahead = plan.filter(
    (one) =>
      one.index > (left?.index ?? Infinity) &&
      one.spreadRateLbSy === left?.spreadRateLbSy &&
      one.spreadRateLbSy !== spreadRateLbSy &&
      !path.pieces.some(({ segment }) => segment === one)
  );
  if (!spreadRateLbSy || made.startStaFt !== leftFt || !ahead[0])
    return proposalFor([]);
  const rated = ahead.map((one) => ({ ...segmentOf(one), spreadRateLbSy }));
  return {
    title: text.onward.title(format.input(spreadRateLbSy, words.units.lbSy)),
    message: text.onward.message(ahead.length),
    answers: [
      { id: 'rate-onward', label: text.onward.yes, change: proposalFor(rated) },
      { id: 'rate-here', label: text.onward.no, change: proposalFor([]) },
    ],
    cancel: words.common.cancel,
  };
}
