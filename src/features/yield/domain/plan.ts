import { total } from '@/core/helpers/lists';
import {
  type Lift,
  type MaterialParams,
  quantityPerSquareFoot,
} from '@/roadway/materials';
import { stationAtArea } from '@/roadway/sections';

import type { PlacedArea } from '../rows/area/domain/layout';
import { type Position, positionIn, type Run } from './runs';

/** Theoretical quantities, by the index of each run and extra area. */
export interface PlanQuantities {
  readonly perSquareFoot: readonly number[];
  /** On the runs before each. The last entry is on all of them. */
  readonly before: readonly number[];
  readonly areas: readonly number[];
  /** On the extra areas before each. The last entry is on all of them. */
  readonly beforeArea: readonly number[];
}

/** Null unless every part can be worked out: none is ever left out. */
export function planOf(
  {
    runs,
    areas,
  }: { readonly runs: readonly Run[]; readonly areas: readonly PlacedArea[] },
  params: MaterialParams | null,
  extraDepthIn = 0
): PlanQuantities | null {
  if (params === null) return null;
  const deeper = ({ depthIn, spreadRateLbSy }: Lift): Lift => ({
    depthIn: depthIn && depthIn + extraDepthIn,
    spreadRateLbSy,
  });
  const each = (lift: Lift): number =>
    quantityPerSquareFoot(params, extraDepthIn ? deeper(lift) : lift) ?? NaN;

  const before = [0];
  const perSquareFoot = runs.map(({ segment, areaSf }, index) => {
    const quantity = each(segment);
    before.push((before[index] ?? 0) + quantity * areaSf);
    return quantity;
  });
  const beforeArea = [0];
  const onAreas = areas.map(({ lift, areaSf }, index) => {
    const quantity = each(lift) * areaSf;
    beforeArea.push((beforeArea[index] ?? 0) + quantity);
    return quantity;
  });
  const plan = { perSquareFoot, before, areas: onAreas, beforeArea };
  return Number.isNaN(wholeQuantity(plan)) ? null : plan;
}

/** On the extra areas from one index up to, but not including, another. */
export function quantityOnAreas(
  { areas, beforeArea }: PlanQuantities,
  from = 0,
  to = areas.length
): number {
  // A difference of two totals would bring in float noise.
  return from === 0 ? (beforeArea[to] ?? 0) : total(areas.slice(from, to));
}

export function wholeQuantity(plan: PlanQuantities): number {
  return (plan.before.at(-1) ?? 0) + quantityOnAreas(plan);
}

export function quantityOf(plan: PlanQuantities, run: Run): number {
  return run.areaSf * (plan.perSquareFoot[run.index] ?? 0);
}

/** On the runs, from the section's start to a position. */
export function quantityTo(
  plan: PlanQuantities,
  { run, areaSf }: Position
): number {
  const each = plan.perSquareFoot[run.index] ?? 0;
  return (plan.before[run.index] ?? 0) + (areaSf - run.beforeSf) * each;
}

/** An open run goes on, unless it has checks and the crew has another after it. */
export function isEndless(run: Run, runs: readonly Run[]): boolean {
  return (
    run.extent === 'open' && (run.checkedFt === null || run === runs.at(-1))
  );
}

/** Where a quantity ends when laid as planned from a position. Null is beyond the section. */
export function positionAfter(
  runs: readonly Run[],
  plan: PlanQuantities,
  from: Position,
  quantity: number
): Position | null {
  const goal = quantityTo(plan, from) + Math.max(0, quantity);
  for (const run of runs.slice(from.run.index)) {
    const areaSf =
      (goal - (plan.before[run.index] ?? 0)) /
      (plan.perSquareFoot[run.index] ?? 0);
    // A float's last bit must not carry an exact fit past the end.
    if (!isEndless(run, runs) && areaSf > run.areaSf * (1 + 1e-12)) continue;
    const stationFt = stationAtArea(run.geometry, areaSf);
    return stationFt < 0 ? null : positionIn(run, stationFt);
  }
  return null;
}
