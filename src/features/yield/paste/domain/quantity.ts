import { dotted, mostly, present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { FULL_TRUCK } from '@/roadway/limits';
import { LB_PER_TON, type QuantityUnit } from '@/roadway/materials';
import { looksLikePounds } from '@/roadway/typos';
import {
  agree,
  fromMetric,
  fromScale,
  isLoadInPounds,
  isMetric,
} from '@/roadway/weights';

import type { Column } from './columns';
import type { Choice, Context } from './list';
import { unitChoice } from './units';

const { paste } = words;

function valuesOf({ figures }: Column): number[] {
  return figures.map((one) => {
    const value = one?.value ?? NaN;
    if (one?.unit && isMetric(one.unit)) return fromMetric(value, one.unit);
    return looksLikePounds(value) ? value / LB_PER_TON : value;
  });
}

/** The size of a load, and neither a load's number nor a running total. */
function couldBeLoad(column: Column, all: Column[], unit: QuantityUnit) {
  const [figures, values] = [present(column.figures), valuesOf(column)];
  const sized = mostly(figures, ({ value, weighed, negative }) =>
    isLoadInPounds(value)
      ? weighed || fromScale([value])
      : (negative || value !== 1) && value <= FULL_TRUCK[unit] * 1.5
  );
  const runs = (by: (at: number) => number) =>
    values.length > 1 &&
    values
      .slice(1)
      .every(
        (sum, at) => by(at) >= 1 && agree(sum - (values[at] ?? 0), by(at))
      );
  const numbers = !figures[0]?.weighed && values.length > 2 && runs(() => 1);
  const sums = all
    .filter((one) => one !== column)
    .map(valuesOf)
    .some((of) => runs((at) => of[at + 1] ?? NaN));
  return sized && !numbers && !sums;
}

/** The column of loads, where no other could be it. */
function onlyLoad(could: Column[], unit: QuantityUnit): Column | undefined {
  const headed = could.filter(({ name, holds }) => holds === 'load' || !name);
  const best = headed.find((one) => one.figures[0]?.unit === unit) ?? headed[0];
  if (!best) return undefined;
  const loads = valuesOf(best);
  const rivalled = could.some((one) => {
    const pairs = valuesOf(one).map((value, at) => [value, loads[at] ?? NaN]);
    const differs = pairs.some(([a = 0, b = 0]) => Math.abs(a - b) > 0.011);
    const near = mostly(pairs, ([a = 0, b = 0]) => Math.abs(a / b - 1) < 0.25);
    const weighed = one.figures[0]?.weighed && !/net/i.test(best.name);
    const vague = headed.includes(one) || !best.figures[0]?.weighed;
    return differs && (near || weighed || vague);
  });
  // Whole numbers that no heading calls weights may be trucks' or loads' numbers.
  const sure = best.figures.some((one) => one && (one.weighed || !one.whole));
  return !rivalled && (sure || unit === 'cy') ? best : undefined;
}

/** The column of loads, or else a choice whose answers also settle its unit. */
export function quantityIn(
  all: Column[],
  context: Context
): { loads?: Column; choice?: Choice } {
  const numeric = all.filter(({ figures }) =>
    figures.some((one) => one?.value)
  );
  const could = numeric
    .filter(({ holds }) => holds === 'load' || holds === 'figure')
    .filter((one) => couldBeLoad(one, numeric, context.unit));
  const loads =
    all[context.answers.quantity ?? -1] ?? onlyLoad(could, context.unit);
  if (loads) return { loads };
  const options = (could.length > 0 ? could : numeric).flatMap((one) => {
    const quantity = all.indexOf(one);
    const name = paste.column(one.name, quantity, present(one.fields)[0]);
    const units = unitChoice(present(one.figures), context)?.options;
    return (units ?? [undefined]).map((unit) => ({
      id: present([`${quantity}`, unit?.id]).join('-'),
      label: dotted([name, unit?.label]),
      sets: { ...unit?.sets, quantity },
    }));
  });
  return { choice: { id: 'quantity', text: paste.whichColumn, options } };
}
