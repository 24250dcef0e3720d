import { FULL_TRUCK } from '@/roadway/limits';
import type { QuantityUnit } from '@/roadway/materials';
import { looksLikePounds } from '@/roadway/typos';

import { hasDecimals } from './cells';
import type { Column, ListShape } from './list-shape';
import { mostly } from './split-lines';

const HEAVIEST_LOAD_LB = 100_000;

function only<Item>(items: readonly Item[]): Item | null {
  return items.length === 1 ? (items[0] ?? null) : null;
}

/** Whole numbers that only rise are ticket or load numbers. */
function countsUp({ cells }: Column): boolean {
  const whole = cells.filter((cell) => /^\d+$/.test(cell)).map(Number);
  return (
    whole.length > cells.length / 2 &&
    whole.every((value, index) => value > (whole[index - 1] ?? -1))
  );
}

function couldBeLoads(column: Column): boolean {
  const median = column.median ?? 0;
  const pounds = looksLikePounds(median) && median <= HEAVIEST_LOAD_LB;
  return (median <= FULL_TRUCK.tons || pounds) && !countsUp(column);
}

function isRunningTotalOf({ values }: Column, other: Column): boolean {
  return (
    values.length > 1 &&
    values.every(
      (value, index) =>
        Math.abs(
          value - (values[index - 1] ?? 0) - (other.values[index] ?? 0)
        ) < 0.011
    )
  );
}

/** The column of net quantities, or null where there is doubt. */
export function guessColumn(
  { columns }: ListShape,
  unit: QuantityUnit
): Column | null {
  const all = columns.filter(({ median }) => median !== null);
  const numeric = all.filter(
    (one) => !all.some((other) => isRunningTotalOf(one, other))
  );
  const named = numeric.filter(
    ({ role }) => role === 'net' || role === 'quantity'
  );
  if (named.length > 0) {
    const net = named.filter(({ role }) => role === 'net');
    const best = net.length > 0 ? net : named;
    return only(best) ?? only(best.filter((column) => column.unit === unit));
  }

  const unnamed = numeric.filter(({ role }) => role === null);
  const loads = unnamed.filter(couldBeLoads);
  const decimal = unnamed.filter(({ cells }) => mostly(cells, hasDecimals));
  return only(unnamed) ?? only(loads.length > 0 ? loads : decimal);
}

/** Ticket numbers: the column so named, or the first that could hold them. */
export function ticketColumn(
  { columns }: ListShape,
  quantity: Column
): Column | undefined {
  const others = columns.filter((column) => column !== quantity);
  const unnamed = others.filter(
    ({ name, cells }) =>
      name === '' &&
      mostly(cells, (cell) => /^[a-z]*-?\d+(-\d+)?[a-z]?$/i.test(cell))
  );
  // In "1, 481001" the first is a count of loads.
  const long = unnamed.find(({ cells }) =>
    mostly(cells, (cell) => /\d{4}/.test(cell))
  );
  return (
    others.find(({ role }) => role === 'ticket') ??
    others.find(({ role }) => role === 'numbering') ??
    long ??
    unnamed[0]
  );
}
