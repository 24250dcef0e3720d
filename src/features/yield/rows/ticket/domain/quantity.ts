import { heavyWarning } from '@/calculation/domain/load-size';
import { words } from '@/core/words';
import type { QuantityUnit } from '@/roadway/materials';

import type { LoadTotals } from '../../../domain/placed';
import { numberKey } from './numbers';
import type { Ticket } from './schema';

/** A slipped point makes a load a tenth of the usual. Part loads are larger. */
const LIGHT_SHARE = 0.125;
/** A load this near the usual one, as a share of it, is like the others. */
const ALIKE_WITHIN = 0.25;

export function ticketWarning(
  { ticketNo, quantity }: Ticket,
  { timesUsed, usual }: LoadTotals,
  unit: QuantityUnit
): string | null {
  if ((timesUsed.get(numberKey(ticketNo)) ?? 0) > 1)
    return words.suspect.repeated(ticketNo);
  const light = usual !== null && quantity < usual * LIGHT_SHARE;
  return light ? words.suspect.light : heavyWarning(quantity, unit);
}

/** Once two tickets have decimals, `2162` is 21.62 if that is like the others. */
export function withImpliedPoint(
  keys: string,
  { tickets, usual }: LoadTotals
): string {
  if (!/^\d{4}$/.test(keys) || usual === null) return keys;
  const alike = Math.abs(Number(keys) / 100 - usual) <= usual * ALIKE_WITHIN;
  const implied =
    alike &&
    tickets.filter(({ quantity }) => !Number.isInteger(quantity)).length >= 2;
  return implied ? `${keys.slice(0, 2)}.${keys.slice(2)}` : keys;
}
