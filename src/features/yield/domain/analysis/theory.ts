import {
  type Lift,
  type MaterialParams,
  quantityPerSquareFoot,
} from '@/roadway/materials';

import type { Road } from '../road/ahead';
import type { Plan } from '../road/plan';
import type { LaidArea } from './areas';

/** Theoretical quantities. */
export interface Theory {
  /** By each segment's index. */
  readonly perSquareFoot: readonly number[];
  /** On the first so many pieces of road, from none to all. */
  readonly onRoad: readonly number[];
  /** Likewise, on the extra areas. */
  readonly onAreas: readonly number[];
}

export interface Surfaces {
  readonly plan: Plan;
  readonly road: Road;
  readonly areas: readonly LaidArea[];
}

/** The sum before each item, and then the sum of all. */
export function sumsOver<Item>(
  items: readonly Item[],
  valueOf: (item: Item) => number
): number[] {
  const sums = [0];
  let sum = 0;
  for (const value of items.map(valueOf)) sums.push((sum += value));
  return sums;
}

/** What the items from one index up to another add to their sums. */
export function sumBetween(
  sums: readonly number[],
  from: number,
  to = sums.length - 1
): number {
  return (sums[to] ?? 0) - (sums[from] ?? 0);
}

/** Null unless every part can be worked out: none is ever left out. */
export function theoryOf(
  { plan, road, areas }: Surfaces,
  params: MaterialParams | null,
  extraDepthIn = 0
): Theory | null {
  if (params === null) return null;
  const deeper = ({ depthIn, spreadRateLbSy }: Lift): Lift => ({
    depthIn: depthIn && depthIn + extraDepthIn,
    spreadRateLbSy,
  });
  const each = (lift: Lift): number =>
    quantityPerSquareFoot(params, extraDepthIn ? deeper(lift) : lift) ?? NaN;

  const perSquareFoot = plan.map(each);
  const onRoad = sumsOver(
    road.pieces,
    ({ segment, areaSf }) => areaSf * (perSquareFoot[segment.index] ?? NaN)
  );
  const onAreas = sumsOver(areas, ({ lift, areaSf }) => areaSf * each(lift));
  return perSquareFoot.includes(NaN) || onAreas.includes(NaN)
    ? null
    : { perSquareFoot, onRoad, onAreas };
}
