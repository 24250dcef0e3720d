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

export function spreadOver(
  { areaSf }: Comparison,
  tons: number | null
): number | null {
  return tons === null || tons < 0 || !areaSf ? null : spreadOf(tons, areaSf);
}
