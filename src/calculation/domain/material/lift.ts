import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { isSuspect, LIMITS } from '@/roadway/limits';
import { type Lift, methodOf } from '@/roadway/materials';

import type { CommonValues } from '../common-fields';
import { format } from '../format';

const { units, suspect } = words;

export function needsDepth(values: CommonValues): boolean {
  return methodOf(values) !== 'spreadRate';
}

/** Whether a part of the work may have a rate of its own. */
export function takesRate(values: CommonValues): boolean {
  return methodOf(values) === 'spreadRate';
}

/** A thin lift is normal for asphalt, and a typo for anything else. */
export function isSuspectDepth(
  depthIn: number,
  { material }: CommonValues
): boolean {
  return material !== 'asphalt' && isSuspect(depthIn, LIMITS.depth);
}

/** A lift's own depth and rate, as far as the method uses them. */
export function liftText(
  { depthIn, spreadRateLbSy }: Lift,
  values: CommonValues
): string {
  return present([
    needsDepth(values) && depthIn !== null && format.input(depthIn, units.in),
    takesRate(values) &&
      !!spreadRateLbSy &&
      format.input(spreadRateLbSy, units.lbSy),
  ]).join(', ');
}

export function liftWarning(
  { depthIn, spreadRateLbSy }: Lift,
  values: CommonValues
): string | null {
  if (takesRate(values) && isSuspect(spreadRateLbSy ?? 0, LIMITS.rate))
    return suspect.rate;
  return needsDepth(values) && isSuspectDepth(depthIn ?? 0, values)
    ? suspect.depth
    : null;
}
