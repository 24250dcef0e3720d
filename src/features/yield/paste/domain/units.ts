import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import type { QuantityUnit } from '@/roadway/materials';
import { exactProduct } from '@/roadway/rounding';
import { looksLikePounds, poundsAsTons } from '@/roadway/typos';
import { fromMetric, isMetric } from '@/roadway/weights';

import type { Figure } from './figures';
import type { Choice, Context } from './list';
import type { ListUnit } from './vocabulary';

const { paste } = words;

/** The units that a figure of this size could be in. In `comma`, 21,620 is 21.620. */
function unitsFor({ value, text, unit: said }: Figure, unit: QuantityUnit) {
  const metric = unit === 'cy' ? 'm3' : 'tonnes';
  const small = unit === 'tons' && (said === 'lb' || said === 'kg') && said;
  if (!looksLikePounds(value)) return present<ListUnit>([small, unit, metric]);
  const comma = text.includes(',') ? (['comma'] as const) : [];
  return [...(unit === 'cy' ? [unit] : (['lb', 'kg'] as const)), ...comma];
}

/** Figures of one size that name one unit are asked about together. */
function sizeOf({ value, unit }: Figure): string {
  return [looksLikePounds(value), unit].join();
}

/** A figure's unit, or none while only the user can say. */
function unitOf(figure: Figure, { unit, answers }: Context) {
  const large = looksLikePounds(figure.value);
  const usual = large ? unit === 'tons' && 'lb' : unit;
  const clear = figure.unit ? figure.unit === usual : !large || figure.weighed;
  return (clear && usual) || answers.units?.[sizeOf(figure)];
}

/** In tons or cubic yards. */
export function converted(value: number, unit?: ListUnit | 'comma'): number {
  if (isMetric(unit)) return fromMetric(value, unit);
  if (unit === 'comma') return exactProduct(value, 0.001);
  return unit === 'lb' ? poundsAsTons(value) : value;
}

/** In the calculation's unit. Zero until its own is known. */
export function quantityOf(figure: Figure, context: Context): number {
  const unit = unitOf(figure, context);
  return unit ? converted(figure.value, unit) : 0;
}

export function unitChoice(
  all: readonly Figure[],
  context: Context
): Choice | undefined {
  const one = all.find((figure) => !unitOf(figure, context));
  if (!one) return undefined;
  const options = unitsFor(one, context.unit).map((id) => ({
    id,
    label: paste.unit(id, one.text),
    sets: { units: { ...context.answers.units, [sizeOf(one)]: id } },
  }));
  return { id: 'unit', text: paste.whichUnit(one.text, one.unit), options };
}
