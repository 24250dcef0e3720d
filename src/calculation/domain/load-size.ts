import { words } from '@/core/words';
import { FULL_TRUCK } from '@/roadway/limits';
import { type QuantityUnit, unitOf } from '@/roadway/materials';

import type { CommonValues } from './common-fields';
import type { FieldParser, NameIn, ParseOptions } from './field-parser';
import { format } from './format';

function fullTruck(unit: QuantityUnit): string {
  return format.input(FULL_TRUCK[unit], words.units[unit]);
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
export function readLoad<Values extends CommonValues>(
  parser: FieldParser<Values>,
  name: NameIn<Values>,
  options?: ParseOptions
): number | null {
  const quantity = parser.number(name, options);
  const warning = heavyWarning(quantity ?? 0, unitOf(parser.values.material));
  if (warning) parser.warn(name, warning);
  return quantity;
}
