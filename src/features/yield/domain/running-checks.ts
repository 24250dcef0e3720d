import memoizeOne from 'memoize-one';

import { total as sum } from '@/core/helpers/lists';
import type { words } from '@/core/words';
import { exactSum, runningTotals } from '@/roadway/rounding';

import type { PlacedArea } from '../rows/area/domain/layout';
import type { Check } from '../rows/check/domain/schema';
import type { Comparison } from './comparison';
import { countBefore, orderedDeductions } from './log';
import type { LoadTotals } from './placed';
import { type PlanQuantities, quantityOnAreas, quantityTo } from './plan';
import type { Layout, Position } from './runs';

type Flaw = keyof typeof words.checks.flaws;

/** Where the work stood at a check, and what it counts. */
export interface Progress {
  readonly position: Position;
  readonly net: number | null;
  /** How many tickets and extra areas stand before it in the log. */
  readonly loads: number;
  readonly areas: number;
  readonly extraSf: number;
}

/** A check that is sound, with the sound one before it, or why it is not. */
export type PlacedCheck = { readonly check: Check } & (
  | { readonly flaw: Flaw }
  | (Progress & { readonly flaw: null; readonly previous: Progress | null })
);

export type SoundCheck = Extract<PlacedCheck, { flaw: null }>;

function totalFlaw(
  runningTotal: number | null,
  before: number,
  total: number | null
): Flaw | null {
  if (runningTotal === null) return 'noTotal';
  if (runningTotal > (total ?? Infinity)) return 'overTotal';
  return runningTotal < before ? 'totalDown' : null;
}

/** Everything about the checks that does not depend on the material. */
export const placeChecks = memoizeOne(
  (
    checks: readonly Check[],
    { positions }: Layout,
    placedAreas: readonly PlacedArea[],
    totals: LoadTotals,
    total: number | null
  ): readonly PlacedCheck[] => {
    const deductions = orderedDeductions(totals);
    const deducted = runningTotals(deductions.map(({ quantity }) => quantity));
    let previous: Progress | null = null;
    let lastTotal = 0;

    return checks.map((check, index): PlacedCheck => {
      const { order, runningTotal } = check;
      const position = positions[index] ?? 'noSegment';
      if (typeof position === 'string') return { check, flaw: position };
      if (!totals.byTicket) {
        const flaw = totalFlaw(runningTotal, lastTotal, total);
        if (flaw) return { check, flaw };
        lastTotal = runningTotal ?? 0;
      }

      const loads = countBefore(totals.tickets, order);
      const gross = totals.byTicket ? totals.running[loads - 1] : lastTotal;
      const less = deducted[countBefore(deductions, order) - 1];
      const net =
        gross === undefined ? null : less ? exactSum([gross, -less]) : gross;
      if (net !== null && net < 0) return { check, flaw: 'negative' };

      const areas = countBefore(placedAreas, order);
      const added = placedAreas.slice(previous?.areas ?? 0, areas);
      const extraSf =
        (previous?.extraSf ?? 0) + sum(added.map(({ areaSf }) => areaSf));
      const progress = { position, net, loads, areas, extraSf };
      const sound = { ...progress, check, flaw: null, previous };
      previous = progress;
      return sound;
    });
  }
);

export function isSound(placed: PlacedCheck): placed is SoundCheck {
  return placed.flaw === null;
}

export function soFarAt(
  { position, net, areas, extraSf }: Progress,
  plan: PlanQuantities | null
): Comparison {
  return {
    areaSf: position.areaSf + extraSf,
    theoretical:
      plan && quantityTo(plan, position) + quantityOnAreas(plan, 0, areas),
    net,
  };
}

/** What lies between two states of the work. */
export function between(
  before: Comparison | null,
  after: Comparison
): Comparison {
  const less = (key: keyof Comparison): number | null => {
    const value = after[key];
    const change = value === null ? null : value - (before?.[key] ?? 0);
    // Two runs meet at one place, whose sums can differ in the last bit.
    return change !== null && Math.abs(change) < 1e-7 ? 0 : change;
  };
  return {
    areaSf: less('areaSf'),
    theoretical: less('theoretical'),
    net: less('net'),
  };
}

export function sinceLastAt(
  check: SoundCheck,
  plan: PlanQuantities | null
): Comparison {
  return between(
    check.previous && soFarAt(check.previous, plan),
    soFarAt(check, plan)
  );
}
