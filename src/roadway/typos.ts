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

/** What a load far too heavy for a truck was probably meant to be. */
export function correctionsFor(
  typed: number,
  unit: QuantityUnit
): Correction[] {
  const pointed = exactProduct(typed, 0.01);
  const corrections: Correction[] = [];
  if (Number.isInteger(typed) && typed >= 1000 && pointed <= FULL_TRUCK[unit]) {
    corrections.push({ typo: 'point', quantity: pointed });
  }
  if (unit === 'tons' && looksLikePounds(typed)) {
    corrections.push({ typo: 'pounds', quantity: poundsAsTons(typed) });
  }
  return corrections;
}
