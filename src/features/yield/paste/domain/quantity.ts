import { dotted, mostly, present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { FULL_TRUCK } from '@/roadway/limits';
import { type QuantityUnit } from '@/roadway/materials';
import { looksLikePounds } from '@/roadway/typos';
import { agree, fromScale, isLoadInPounds } from '@/roadway/weights';

import type { Column } from './columns';
import type { Choice, Context } from './list';
import { converted, unitChoice } from './units';
import { QUANTITY, says } from './vocabulary';

const { paste } = words;
/** How much heavier than the other loads one may be. */
const USUAL_WITHIN = 1.03;

export function valuesOf({ figures }: Column): number[] {
  return figures.map((one) => {
    const pounds = one && looksLikePounds(one.value) && one.unit !== 'kg';
    return one ? converted(one.value, pounds ? 'lb' : one.unit) : NaN;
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
  const steps = values.slice(1).map((value, at) => value - (values[at] ?? 0));
  const known = steps.filter(Number.isFinite);
  const counts =
    known.length > (values[0] === 1 ? 0 : 1) &&
    known.every(
      (step) => step === 1 || (values[0] === 1 && step > 1 && step % 1 === 0)
    );
  const numbers = counts && !figures[0]?.weighed;
  const adds = ([, ...loads]: number[]) =>
    steps.every((step, at) => step >= 1 && agree(step, loads[at] ?? NaN));
  const others = all.filter((one) => one !== column);
  const sums = steps[0] && others.map(valuesOf).some(adds);
  return sized && !numbers && !sums;
}

/** A column with gaps that otherwise repeats the loads is no waste, but what was accepted of them. */
function isTwin(column: Column, all: Column[]): boolean {
  const pairsWith = (other: Column) => {
    const loads = valuesOf(other);
    return valuesOf(column).map((value, at) => agree(value, loads[at] ?? NaN));
  };
  return (
    column.holds === 'doubt' &&
    all.some((one) => one.holds === 'load' && mostly(pairsWith(one), Boolean))
  );
}

/** The column of loads, where no other could be it. */
function onlyLoad(could: Column[], unit: QuantityUnit): Column | undefined {
  const headed = could.filter(
    ({ name, holds }) =>
      holds === 'load' || !name || (!could[1] && says(name, 'placed'))
  );
  const best = headed.find((one) => one.figures[0]?.unit === unit) ?? headed[0];
  if (!best) return undefined;
  const loads = valuesOf(best);
  const rivalled = could.some((one) => {
    const pairs = valuesOf(one).map((value, at) => [value, loads[at] ?? NaN]);
    const differs = pairs.some(
      ([a = 0, b = 0]) => Math.abs((a || 0) - b) > 0.011
    );
    const near = mostly(pairs, ([a = 0, b = 0]) => Math.abs(a / b - 1) < 0.25);
    const weighed =
      one.figures[0]?.weighed &&
      (!/net/i.test(best.name) || pairs.some(([a = 0, b = 0]) => agree(a, b)));
    const vague = headed.includes(one) || !best.figures[0]?.weighed;
    return differs && (near || weighed || vague || says(one.name, 'placed'));
  });
  // Whole numbers that no heading calls weights may be trucks' or loads' numbers.
  const sure = best.figures.some((one) => one && (one.weighed || !one.whole));
  return !rivalled && (sure || unit === 'cy') ? best : undefined;
}

/**
 * Whether a row's load may be net of its waste already: the user had to pick
 * its column, that is headed as placed, or the two together make no more than a usual load.
 */
export function mayBeNetOf(
  waste: Column,
  loads: Column,
  { answers }: Context
): (at: number) => boolean {
  const [net, off] = [valuesOf(loads), valuesOf(waste)];
  const usual = Math.max(...net.filter((value, at) => value && !off[at]), 0);
  return (at) =>
    answers.quantity !== undefined ||
    says(loads.name, 'placed') ||
    (net[at] ?? 0) + (off[at] ?? 0) <= usual * USUAL_WITHIN;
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
    .filter(
      (one) =>
        one.holds === 'load' || one.holds === 'figure' || isTwin(one, numeric)
    )
    .filter((one) => couldBeLoad(one, numeric, context.unit));
  const loads =
    all[context.answers.quantity ?? -1] ?? onlyLoad(could, context.unit);
  if (loads) return { loads };
  const offered = numeric.filter(
    (one) =>
      !could[0] ||
      could.includes(one) ||
      one.holds === 'load' ||
      (says(one.name, ...QUANTITY) &&
        (one.holds === 'figure' || couldBeLoad(one, numeric, context.unit)) &&
        !says(one.name, 'gross', 'tare', 'minus', 'void'))
  );
  // The samples are from a row that tells the columns apart.
  const telling = offered[0]?.fields.findIndex(
    (_, at) =>
      new Set(present(offered.map(({ fields }) => fields[at]))).size ===
      offered.length
  );
  const options = offered.flatMap((one) => {
    const quantity = all.indexOf(one);
    const sample = one.fields[telling ?? 0] ?? present(one.fields)[0];
    const name = paste.column(one.name, quantity, sample);
    const units = unitChoice(present(one.figures), context)?.options;
    return (units ?? [undefined]).map((unit) => ({
      id: present([`${quantity}`, unit?.id]).join('-'),
      label: dotted([name, unit?.label]),
      sets: { ...unit?.sets, quantity },
    }));
  });
  // A column that needs no unit is the likelier, and its answer the shorter.
  options.sort((a, b) => Number('units' in a.sets) - Number('units' in b.sets));
  return { choice: { id: 'quantity', text: paste.whichColumn, options } };
}
