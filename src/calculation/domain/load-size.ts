import { words } from '@/core/words';
import { FULL_TRUCK } from '@/roadway/limits';
import { type QuantityUnit, unitOf } from '@/roadway/materials';

import type { Reader } from './reader';
import { shown } from './shown';

export function fullTruck(unit: QuantityUnit): string {
  return shown.input(FULL_TRUCK[unit], words.units[unit]);
}

export function heavyWarning(
  quantity: number,
  unit: QuantityUnit
): string | null {
  return quantity > FULL_TRUCK[unit]
    ? words.suspect.heavy[unit](fullTruck(unit))
    : null;
}

/** What one truck carries, with a warning where no truck could. */
export function readLoad(
  reader: Reader,
  name: 'loadSize' | 'finish-loadSize' | 'ticket-quantity',
  options?: { readonly optional: boolean }
): number | null {
  const quantity = reader.number(name, options);
  const warning = heavyWarning(
    quantity ?? 0,
    unitOf(reader.work.typed.material)
  );
  if (warning) reader.warn(name, warning);
  return quantity;
}
