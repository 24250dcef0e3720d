import { format } from '@/calculation/domain/format';
import { words } from '@/core/words';
import { exactProduct, exactSum, shownSign } from '@/roadway/rounding';
import { stationAlong } from '@/roadway/sections';

import type { Estimate } from './estimate';

const MOST_LOADS_LISTED = 500;

interface Load {
  readonly number: number;
  readonly quantity: string;
  readonly fromStart: string;
  readonly end: string;
}

/** The loads that make up the available quantity or, with none, the need. */
export interface LoadPlan {
  readonly count: number;
  readonly listed: number;
  readonly fullLoadFt: number;
  /** Says that the list is cut, where it is. */
  readonly cut: string | null;
  /** Written only when asked for, since most are never looked at. */
  load(index: number): Load;
}

export function isPastZero(stationFt: number): boolean {
  return shownSign(stationFt) < 0;
}

/** A station, or how far past 0+00 it would be. Never a negative station. */
export function endText(stationFt: number): string {
  return isPastZero(stationFt)
    ? words.distance.pastZero(format.feet(-stationFt))
    : format.station(stationFt);
}

export function loadPlanOf(estimate: Estimate): LoadPlan | null {
  const { loadSize, perFoot, startFt, sign, unit, available } = estimate;
  const whole = available ?? estimate.needed;
  const count =
    available === null ? estimate.loadsNeeded : estimate.loadsAvailable;
  if (!whole || !count || !loadSize || !perFoot || startFt === null)
    return null;

  const listed = Math.min(count, MOST_LOADS_LISTED);
  return {
    count,
    listed,
    fullLoadFt: loadSize / perFoot,
    cut: listed < count ? words.distance.cut(listed, count) : null,
    load(index) {
      const before = exactProduct(index, loadSize);
      const quantity = Math.min(loadSize, exactSum([whole, -before]));
      const lengthFt = (before + quantity) / perFoot;
      const amount = format.quantity(quantity, unit);
      const part = shownSign(loadSize - quantity) > 0;
      return {
        number: index + 1,
        quantity: part ? words.distance.partLoad(amount) : amount,
        fromStart: format.feet(lengthFt),
        end: endText(stationAlong(startFt, sign, lengthFt)),
      };
    },
  };
}
