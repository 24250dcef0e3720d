import { FULL_TRUCK } from '@/roadway/limits';
import { LB_PER_TON, type QuantityUnit } from '@/roadway/materials';
import { exactProduct } from '@/roadway/rounding';

export function looksLikePounds(quantity: number): boolean {
  return quantity >= LB_PER_TON;
}

export function poundsAsTons(pounds: number): number {
  return exactProduct(pounds, 1 / LB_PER_TON);
}

interface Mend {
  readonly slip: 'point' | 'pounds';
  readonly quantity: number;
}

/** What a load far too heavy for a truck was probably meant to be. */
export function mendsFor(typed: number, unit: QuantityUnit): Mend[] {
  const pointed = exactProduct(typed, 0.01);
  const mends: Mend[] = [];
  if (Number.isInteger(typed) && typed >= 1000 && pointed <= FULL_TRUCK[unit]) {
    mends.push({ slip: 'point', quantity: pointed });
  }
  if (unit === 'tons' && looksLikePounds(typed)) {
    mends.push({ slip: 'pounds', quantity: poundsAsTons(typed) });
  }
  return mends;
}
