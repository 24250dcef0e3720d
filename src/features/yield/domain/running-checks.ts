import memoizeOne from 'memoize-one';

import type { words } from '@/core/words';
import { exactSum } from '@/roadway/rounding';
import { holds } from '@/roadway/sections';

import type { Check } from '../rows/check/domain/schema';
import type { Comparison } from './comparison';
import type { LoadTotals } from './placed';
import {
  isBehind,
  type PlanQuantities,
  type Position,
  positionIn,
  quantityTo,
  type Run,
} from './section';

type Flaw = keyof typeof words.checks.flaws;

interface Mark {
  readonly position: Position;
  readonly net: number | null;
}

/** A check that is sound, with the sound one before it, or why it is not. */
export type PlacedCheck = { readonly check: Check } & (
  | { readonly flaw: Flaw }
  | (Mark & { readonly flaw: null; readonly previous: Mark | null })
);

export type SoundCheck = Extract<PlacedCheck, { flaw: null }>;

/** The net placed at each check. A linked deduction counts with its ticket. */
function netsAt(
  checks: readonly Check[],
  { tickets, deductions, byTicket }: LoadTotals
): (number | null)[] {
  const ticketOrder = new Map(tickets.map(({ id, order }) => [id, order]));
  const changes = [
    ...tickets,
    ...deductions.map(({ ticketId, order, quantity }) => ({
      order: ticketOrder.get(ticketId ?? '') ?? order,
      quantity: -quantity,
    })),
  ].sort((a, b) => b.order - a.order);

  let running = 0;
  return checks.map(({ order, runningTotal }) => {
    const since = [running];
    while ((changes.at(-1)?.order ?? Infinity) < order) {
      since.push(changes.pop()?.quantity ?? 0);
    }
    running = exactSum(since);
    if (byTicket)
      return (tickets[0]?.order ?? Infinity) < order ? running : null;
    return runningTotal === null ? null : exactSum([runningTotal, running]);
  });
}

/** Everything about the checks that does not depend on the mix. */
export const placeChecks = memoizeOne(
  (
    checks: readonly Check[],
    runs: readonly Run[],
    totals: LoadTotals,
    total: number | null
  ): readonly PlacedCheck[] => {
    const byId = new Map(runs.map((run) => [run.segment.id, run]));
    const nets = netsAt(checks, totals);
    let previous: Mark | null = null;
    let lastTotal = 0;

    return checks.map((check, index): PlacedCheck => {
      const run = byId.get(check.segmentId);
      const net = nets[index] ?? null;
      if (!run) return { check, flaw: 'noSegment' };
      if (!holds(run.segment, check.stationFt)) {
        return { check, flaw: 'outside' };
      }
      const position = positionIn(run, check.stationFt);
      if (isBehind(position, previous?.position ?? null)) {
        return { check, flaw: 'outOfOrder' };
      }
      if (!totals.byTicket) {
        const { runningTotal } = check;
        if (runningTotal === null) return { check, flaw: 'noTotal' };
        if (runningTotal > (total ?? Infinity))
          return { check, flaw: 'overTotal' };
        if (runningTotal < lastTotal) return { check, flaw: 'totalDown' };
        lastTotal = runningTotal;
      }
      if (net !== null && net < 0) return { check, flaw: 'negative' };

      const sound = { check, flaw: null, position, net, previous };
      previous = { position, net };
      return sound;
    });
  }
);

export function isSound(placed: PlacedCheck): placed is SoundCheck {
  return placed.flaw === null;
}

export function soFarAt(
  { position, net }: Mark,
  plan: PlanQuantities | null
): Comparison {
  const theoretical = plan && quantityTo(plan, position);
  return { areaSf: position.areaSf, theoretical, net };
}

export function sinceLastAt(
  check: SoundCheck,
  plan: PlanQuantities | null
): Comparison {
  const { position, net, previous } = check;
  if (previous === null) return soFarAt(check, plan);
  // Two runs meet at one place, whose sums can differ in the last bit.
  const moved = position.progressFt > previous.position.progressFt ? 1 : 0;
  return {
    areaSf: moved * (position.areaSf - previous.position.areaSf),
    theoretical:
      plan &&
      moved *
        (quantityTo(plan, position) - quantityTo(plan, previous.position)),
    net: net === null ? null : net - (previous.net ?? 0),
  };
}
