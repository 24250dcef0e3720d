import memoizeOne from 'memoize-one';

import type { Check } from '@/calculation/domain/rows';
import type { words } from '@/core/words';
import { exactSum } from '@/roadway/rounding';
import { holds } from '@/roadway/sections';

import type { Comparison } from './comparison';
import type { Tally } from './placed';
import {
  isBehind,
  type Piece,
  quantityTo,
  type Spot,
  spotIn,
  type Theory,
} from './section';

type Flaw = keyof typeof words.checks.flaws;

interface Mark {
  readonly spot: Spot;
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
  { tickets, deductions, byTicket }: Tally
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
    pieces: readonly Piece[],
    tally: Tally,
    total: number | null
  ): readonly PlacedCheck[] => {
    const byId = new Map(pieces.map((piece) => [piece.segment.id, piece]));
    const nets = netsAt(checks, tally);
    let previous: Mark | null = null;
    let lastTotal = 0;

    return checks.map((check, index): PlacedCheck => {
      const piece = byId.get(check.segmentId);
      const net = nets[index] ?? null;
      if (!piece) return { check, flaw: 'noSegment' };
      if (!holds(piece.segment, check.stationFt)) {
        return { check, flaw: 'outside' };
      }
      const spot = spotIn(piece, check.stationFt);
      if (isBehind(spot, previous?.spot ?? null)) {
        return { check, flaw: 'outOfOrder' };
      }
      if (!tally.byTicket) {
        const { runningTotal } = check;
        if (runningTotal === null) return { check, flaw: 'noTotal' };
        if (runningTotal > (total ?? Infinity))
          return { check, flaw: 'overTotal' };
        if (runningTotal < lastTotal) return { check, flaw: 'totalDown' };
        lastTotal = runningTotal;
      }
      if (net !== null && net < 0) return { check, flaw: 'negative' };

      const sound = { check, flaw: null, spot, net, previous };
      previous = { spot, net };
      return sound;
    });
  }
);

export function isSound(placed: PlacedCheck): placed is SoundCheck {
  return placed.flaw === null;
}

export function soFarAt(
  { spot, net }: Mark,
  theory: Theory | null
): Comparison {
  const theoretical = theory && quantityTo(theory, spot);
  return { areaSf: spot.areaSf, theoretical, net };
}

export function sinceLastAt(
  check: SoundCheck,
  theory: Theory | null
): Comparison {
  const { spot, net, previous } = check;
  if (previous === null) return soFarAt(check, theory);
  // Two pieces meet at one place, whose sums can differ in the last bit.
  const moved = spot.progressFt > previous.spot.progressFt ? 1 : 0;
  return {
    areaSf: moved * (spot.areaSf - previous.spot.areaSf),
    theoretical:
      theory &&
      moved * (quantityTo(theory, spot) - quantityTo(theory, previous.spot)),
    net: net === null ? null : net - (previous.net ?? 0),
  };
}
