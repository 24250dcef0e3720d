import { format } from '@/calculation/domain/format';
import { words } from '@/core/words';
import {
  exactProduct,
  exactSum,
  loadsToOrder,
  shownSign,
} from '@/roadway/rounding';
import { stationAlong } from '@/roadway/sections';

import type { Estimate } from './estimate';
import { endText } from './run-end';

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

export function loadPlanOf(estimate: Estimate): LoadPlan | null {
  const { loadSize, perFoot, startFt, sign, unit } = estimate;
  const whole = estimate.available ?? estimate.needed;
  if (!whole || !loadSize || !perFoot || startFt === null) return null;
  const count = loadsToOrder(whole, loadSize);
  if (count === 0) return null;

  const listed = Math.min(count, MOST_LOADS_LISTED);
  return {
    count,
    listed,
    fullLoadFt: loadSize / perFoot,
    cut: listed < count ? words.distance.cut(listed, count) : null,
    load(index) {
      const before = exactProduct(index, loadSize);
      // The last load takes all that is left, so it ends where the run does.
      const quantity =
        index < count - 1 ? loadSize : exactSum([whole, -before]);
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
