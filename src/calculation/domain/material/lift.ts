import { words } from '@/core/words';
import { isSuspect, LIMITS, THICK_MAT } from '@/roadway/limits';
import { isByRate, type Lift, methodOf } from '@/roadway/materials';
import { parseNumber } from '@/roadway/numbers';

import type { CommonValues } from '../common-fields';
import { format } from '../format';

const { units, suspect } = words;

/** An own rate this near the rate per inch was likely meant as one too. */
const LIKE_SHARE = 0.15;

export function needsDepth(values: CommonValues): boolean {
  return methodOf(values) !== 'spreadRate';
}

/** Whether a part of the work may have a rate of its own. */
export function takesRate(values: CommonValues): boolean {
  return isByRate(methodOf(values));
}

/** A lift's own lb/sy, where the method counts one. */
export function ownRateOf(lift: Lift, values: CommonValues): number | null {
  return (takesRate(values) && lift.spreadRateLbSy) || null;
}

/** A lift with a rate of its own can do without a depth. */
export function lacksDepth(lift: Lift, values: CommonValues): boolean {
  return (
    lift.depthIn === null &&
    needsDepth(values) &&
    ownRateOf(lift, values) === null
  );
}

/** A thin lift is normal for asphalt, and a typo for anything else. */
export function depthWarning(
  depthIn: number,
  { material }: CommonValues
): string | null {
  if (material === 'asphalt')
    return depthIn >= THICK_MAT.depthIn ? suspect.thick : null;
  return isSuspect(depthIn, LIMITS.depth) ? suspect.depth : null;
}

export function rateWarning(rateLbSy: number): string | null {
  if (rateLbSy >= THICK_MAT.rateLbSy) return suspect.thick;
  return isSuspect(rateLbSy, LIMITS.rate) ? suspect.rate : null;
}

/** A lift's own rate or its depth, whichever the method goes by. */
export function liftText(lift: Lift, values: CommonValues): string {
  const own = ownRateOf(lift, values);
  if (own !== null) return format.input(own, units.lbSy);
  return needsDepth(values) && lift.depthIn !== null
    ? format.input(lift.depthIn, units.in)
    : '';
}

export function liftWarning(lift: Lift, values: CommonValues): string | null {
  const own = ownRateOf(lift, values);
  if (own === null)
    return needsDepth(values) ? depthWarning(lift.depthIn ?? 0, values) : null;
  const common = parseNumber(values.rate).unwrapOr(0);
  return needsDepth(values) && Math.abs(own - common) < common * LIKE_SHARE
    ? suspect.ownRate
    : rateWarning(own);
}
