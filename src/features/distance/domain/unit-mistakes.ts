import type { UnitMistake } from '@/calculation/domain/outcome';
import {
  perInchMistake,
  pointMistake,
  poundsMistake,
  stationMistake,
} from '@/calculation/domain/unit-mistakes';
import { parseNumber } from '@/roadway/numbers';

import type { Estimate } from './estimate';

/** Ten tons in pounds. As tons, it is a thousand trucks. */
const POUNDS_FROM = 20_000;
/** A day's order is a multiple of this, and a ticket's digits seldom are. */
const ROUND_ORDER = 500;
/** Material that goes this many times as far as its target is far off. */
const FAR_OFF = 20;
/** A target within this many times the reach, or half a mile, is believable. */
const BELIEVABLE = { times: 5, feet: 2640 };

function poundsIn(estimate: Estimate): UnitMistake | null {
  const { unit, loadSize, needed, parser } = estimate;
  // As typed, since pounds may well be over the field's limit.
  const available = parseNumber(parser.values.available).unwrapOr(0);
  if (unit !== 'tons') return null;
  if (loadSize !== null && loadSize >= POUNDS_FROM) {
    return poundsMistake('loadSize', loadSize);
  }
  const least = Math.max(POUNDS_FROM, FAR_OFF * (needed ?? 0));
  return parser.values.availableAs === 'quantity' && available >= least
    ? poundsMistake('available', available)
    : null;
}

function pointIn({ parser, needed }: Estimate): UnitMistake | null {
  const available = parseNumber(parser.values.available).unwrapOr(0);
  const meant =
    parser.values.availableAs !== 'quantity' ||
    available % ROUND_ORDER === 0 ||
    available < FAR_OFF * (needed ?? 0);
  return (
    pointMistake(parser, 'loadSize') ??
    (meant ? null : pointMistake(parser, 'available'))
  );
}

function bareTarget(estimate: Estimate): UnitMistake | null {
  const { parser, startFt, lengthFt, targetLengthFt, sign } = estimate;
  const reachFt = lengthFt ?? 0;
  const mostFt = Math.max(BELIEVABLE.feet, BELIEVABLE.times * reachFt);
  // With a target typed, there is no length only where it was refused.
  const farOff =
    targetLengthFt === null ||
    reachFt > FAR_OFF * targetLengthFt ||
    targetLengthFt > mostFt;
  // Within that half mile, a mend must come nearer.
  const beyondFt = targetLengthFt ?? 0;
  if (startFt === null || !(farOff || beyondFt > BELIEVABLE.times * reachFt))
    return null;
  return stationMistake(
    parser,
    ['start', 'target'],
    [startFt, estimate.targetFt],
    (fromFt, toFt) => {
      const aheadFt = (toFt - fromFt) * sign;
      return (
        aheadFt > 0 && aheadFt <= (farOff ? mostFt : BELIEVABLE.times * reachFt)
      );
    }
  );
}

/** A start retyped as `108`, where the Yield check had filled in 106+00. */
function bareStart({ parser, startFt }: Estimate): UnitMistake | null {
  const filledFt = Number(parser.values.filledAt || NaN);
  const typedOffFt = Math.abs((startFt ?? NaN) - filledFt);
  return stationMistake(
    parser,
    [null, 'start'],
    [filledFt, null],
    (_fromFt, toFt) => Math.abs(toFt - filledFt) * BELIEVABLE.times < typedOffFt
  );
}

export function unitMistakeOf(estimate: Estimate): UnitMistake | null {
  return (
    perInchMistake(estimate.parser) ??
    poundsIn(estimate) ??
    pointIn(estimate) ??
    bareTarget(estimate) ??
    bareStart(estimate)
  );
}
