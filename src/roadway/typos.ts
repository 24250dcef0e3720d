import { FULL_TRUCK } from './limits';
import { LB_PER_TON, type QuantityUnit } from './materials';
import { exactProduct } from './rounding';

export function looksLikePounds(quantity: number): boolean {
  return quantity >= LB_PER_TON;
}

export function poundsAsTons(pounds: number): number {
  return exactProduct(pounds, 1 / LB_PER_TON);
}

/** What `12` means to someone who meant station 12+00. */
export function stationsAsFeet(stations: number): number {
  return exactProduct(stations, 100);
}

/** What plans give for each inch, and for a cubic foot, of ordinary mix. */
export const USUAL_RATES = [
  { rateBasis: 'perInch', min: 100, max: 120 },
  { rateBasis: 'pcf', min: 140, max: 160 },
] as const;

interface Correction {
  readonly typo: 'point' | 'pounds';
  readonly quantity: number;
}

/** Four digits with no point that would be a truckload are that load: `2162` is 21.62. */
export function withImpliedPoint(keys: string, unit: QuantityUnit): string {
  return /^\d{4}$/.test(keys) && Number(keys) <= FULL_TRUCK[unit] * 100
    ? `${Number(keys.slice(0, 2))}.${keys.slice(2)}`
    : keys;
}

/** What a load far too heavy for a truck was probably meant to be. */
export function correctionsFor(
  typed: number,
  unit: QuantityUnit
): Correction[] {
  // With a point, it is one place out.
  const shifts = Number.isInteger(typed) ? [0.1, 0.01] : [0.1];
  const corrections: Correction[] = shifts
    .map((by) => ({
      typo: 'point' as const,
      quantity: exactProduct(typed, by),
    }))
    .filter(({ quantity }) => quantity <= FULL_TRUCK[unit]);
  // A scale goes by fives at the least, so `22188` is a key pressed twice.
  if (unit === 'tons' && looksLikePounds(typed) && typed % 5 === 0) {
    corrections.push({ typo: 'pounds', quantity: poundsAsTons(typed) });
  }
  return corrections;
}
