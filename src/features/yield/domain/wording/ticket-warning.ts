import { heavyWarning } from '@/calculation/domain/load-size';
import { words } from '@/core/words';
import type { QuantityUnit } from '@/roadway/materials';

import type { LoadTotals } from '../analysis/placed';
import type { Ticket } from '../record/ticket';
import { numberKey } from '../record/ticket-numbers';

/** A slipped point makes a load a tenth of the usual. Part loads are larger. */
const LIGHT_SHARE = 0.125;

export function isLight(quantity: number, { usual }: LoadTotals): boolean {
  return usual !== null && quantity < usual * LIGHT_SHARE;
}

export function ticketWarning(
  { ticketNo, quantity }: Ticket,
  totals: LoadTotals,
  unit: QuantityUnit
): string | null {
  if ((totals.timesUsed.get(numberKey(ticketNo)) ?? 0) > 1)
    return words.suspect.repeated(ticketNo);
  const light = isLight(quantity, totals);
  return light ? words.suspect.light : heavyWarning(quantity, unit);
}
