import { isWithin } from '@/roadway/limits';
import { spreadOf } from '@/roadway/materials';

/** Net placed beside theoretical, over some area. Null is not known yet. */
export interface Comparison {
  readonly areaSf: number | null;
  readonly theoretical: number | null;
  readonly net: number | null;
}

export const UNKNOWN: Comparison = {
  areaSf: null,
  theoretical: null,
  net: null,
};

export function differenceOf({ net, theoretical }: Comparison): number | null {
  return net === null || theoretical === null ? null : net - theoretical;
}

/** Null where there is nothing to divide by, or the net is negative. */
export function yieldOf({ net, theoretical }: Comparison): number | null {
  return net === null || net < 0 || !theoretical
    ? null
    : (net / theoretical) * 100;
}

/** A stretch is in doubt when it is outside these percents, and so many loads off. */
const PLAUSIBLE = { min: 67, max: 150 };
export const LOADS_OFF = 1.5;

/** What to judge by in Total mode, where no ticket gives a load's size. */
export const USUAL_LOAD = { tons: 22, cy: 10 } as const;

/** How far a stretch's net is from theory. */
export function missOf(stretch: Comparison | null): number {
  return Math.abs((stretch?.net ?? 0) - (stretch?.theoretical ?? 0));
}

export function isPlausible(stretch: Comparison, load: number): boolean {
  return (
    isWithin(yieldOf(stretch) ?? Infinity, PLAUSIBLE) ||
    missOf(stretch) <= LOADS_OFF * load
  );
}

export function spreadOver(
  { areaSf }: Comparison,
  tons: number | null
): number | null {
  return tons === null || tons < 0 || !areaSf ? null : spreadOf(tons, areaSf);
}
