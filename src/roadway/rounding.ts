import Big from 'big.js';

// Whole numbers of millionths add exactly as floats, and many times quicker than
// as decimals. The limit keeps each to the 15 digits that a float holds.
const MILLION = 1e6;
const MOST_MILLIONTHS = 1e15;
// Further than this from a tie, float noise cannot change the way a figure rounds.
const CLEAR_OF_TIE = 0.001;
const CLEAR_UP_TO = { scaled: 1e9, places: 4 };

/** The decimal a float stands for, without the noise in its last bits. */
function denoise(value: number): Big {
  return new Big(value).prec(14).round(9);
}

/** Rounds half away from zero, in decimal: 1.005 gives `1.01`. */
export function fixed(value: number, places: number): string {
  const scale = 10 ** places;
  const scaled = value * scale;
  const nearest = Math.round(scaled);
  const clear =
    places <= CLEAR_UP_TO.places &&
    Math.abs(scaled) < CLEAR_UP_TO.scaled &&
    Math.abs(scaled - nearest) < 0.5 - CLEAR_OF_TIE;
  if (clear) return (nearest / scale).toFixed(places);
  const rounded = denoise(value).round(places, Big.roundHalfUp);
  return (rounded.eq(0) ? rounded.abs() : rounded).toFixed(places);
}

/** {@link fixed} with a plus before what rounds above zero. */
export function signed(value: number, places: number): string {
  const text = fixed(value, places);
  return Number(text) > 0 ? `+${text}` : text;
}

/** The sign of a quantity as shown: 0 for whatever displays as `0.00`. */
export function shownSign(quantity: number): number {
  return Math.sign(Number(fixed(quantity, 2)));
}

/** Every digit of an input, never an exponent, and at least `places`. */
export function inFull(value: number, places = 0): string {
  const plain = String(value);
  const text = plain.includes('e') ? new Big(value).toFixed() : plain;
  const decimals = text.split('.')[1]?.length ?? 0;
  return decimals < places ? fixed(value, places) : text;
}

/** An intermediate figure, with enough digits to carry on by hand. */
export function carried(value: number): string {
  const decimal = new Big(value);
  return (
    decimal.abs().lt(10_000) ? decimal.prec(8) : decimal.round(4)
  ).toFixed();
}

/** Adds in decimal, so that 20.00 + 20.02 − 40.02 is zero. */
export function exactSum(values: readonly number[]): number {
  return runningTotals(values).at(-1) ?? 0;
}

/** NaN where a value has more decimals, or is too large. */
function millionthsOf(value: number): number {
  const millionths = Math.round(value * MILLION);
  const exact = millionths / MILLION === value;
  return exact && Math.abs(millionths) < MOST_MILLIONTHS ? millionths : NaN;
}

/** Subtracts in decimal. A long log does so for every row, so it makes no list. */
export function exactDifference(from: number, less: number): number {
  const millionths = millionthsOf(from) - millionthsOf(less);
  return Number.isNaN(millionths)
    ? exactSum([from, -less])
    : millionths / MILLION;
}

/** Null where a value or a total is no count of millionths. */
function totalsByMillionths(values: readonly number[]): number[] | null {
  const totals: number[] = [];
  let sum = 0;
  for (const value of values) {
    sum += millionthsOf(value);
    if (!(Math.abs(sum) < MOST_MILLIONTHS)) return null;
    totals.push(sum / MILLION);
  }
  return totals;
}

function totalsByDecimals(values: readonly number[]): number[] {
  let sum = new Big(0);
  return values.map((value) => (sum = sum.plus(value)).toNumber());
}

/** The exact sum after each value. */
export function runningTotals(values: readonly number[]): number[] {
  return totalsByMillionths(values) ?? totalsByDecimals(values);
}

/** Multiplies in decimal. */
export function exactProduct(left: number, right: number): number {
  return new Big(left).times(right).toNumber();
}

/** A quantity as it is ordered: full loads, then a part load. */
export function orderOf(
  quantity: number,
  loadSize: number
): { readonly fullLoads: number; readonly remainder: number } {
  const shown = new Big(fixed(Math.max(0, quantity), 2));
  const remainder = shown.mod(loadSize);
  return {
    fullLoads: shown.minus(remainder).div(loadSize).toNumber(),
    remainder: remainder.toNumber(),
  };
}

/** The trucks that an order takes: exactly five loads stays five. */
export function loadsToOrder(quantity: number, loadSize: number): number {
  const { fullLoads, remainder } = orderOf(quantity, loadSize);
  return fullLoads + Math.sign(remainder);
}
