import { words } from '@/core/words';
import { directionOf } from '@/roadway/sections';
import { shortStation } from '@/roadway/stations';

import { readStations } from '../analysis/section';
import type { Segment } from '../record/segment';
import { type Crew, headingOf } from '../road/path';
import {
  nextOf,
  type Plan,
  type Planned,
  segmentOf,
  suitsLane,
} from '../road/plan';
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

/** The plan with a new segment after the crew's lane, and a name for the one that was left. */
export function planWith(
  added: Segment,
  oldLabel: string,
  { lane }: Planned,
  plan: Plan
): Segment[] {
  return plan.flatMap((one) => {
    const named = one === lane[0] && one.label === '';
    const segment = { ...segmentOf(one), ...(named && { label: oldLabel }) };
    return one === lane.at(-1) ? [segment, added] : segment;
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

/** An open segment from a lane's planned end would carry that lane on, though the crew may well turn back. */
export function withDirection(
  added: Segment | null,
  plan: Plan,
  proposalFor: (added: Segment | null) => Proposal
): Proposal {
  const joins =
    added?.endStaFt === null &&
    plan.some(
      (one) =>
        one.endStaFt === added.startStaFt &&
        !nextOf(one) &&
        directionOf(one.sign) === added.direction &&
        suitsLane(added.label, one)
    );
  if (!joins) return proposalFor(added);
  const { title, message, back, on } = words.gate.whichWay;
  const { direction: named } = words.choices;
  const direction = added.direction === 'up' ? 'down' : 'up';
  return {
    title: title(shortStation(added.startStaFt)),
    message,
    answers: [
      {
        id: 'way-back',
        label: back(named[direction]),
        change: proposalFor({ ...added, direction }),
      },
      {
        id: 'way-on',
        label: on(named[added.direction]),
        change: proposalFor(added),
      },
    ],
    cancel: words.common.cancel,
  };
}
