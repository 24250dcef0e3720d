import { fixed } from './rounding';
import { looksLikePounds } from './typos';

const HEAVIEST_LOAD_LB = 100_000;

/** U.S. tons or cubic yards in one of each, from the international pound and yard. */
const FACTORS = {
  tonnes: 1000 / 907.18474,
  kg: 1 / 907.18474,
  m3: 1 / 0.9144 ** 3,
};

type MetricUnit = keyof typeof FACTORS;

export function isMetric(unit: string | undefined): unit is MetricUnit {
  return unit !== undefined && unit in FACTORS;
}

/** Tons or cubic yards, to three decimals: finer than a truck scale weighs. */
export function fromMetric(value: number, unit: MetricUnit): number {
  return Number(fixed(value * FACTORS[unit], 3));
}

export function isLoadInPounds(value: number): boolean {
  return looksLikePounds(value) && value < HEAVIEST_LOAD_LB;
}

/** Whether each could be a truck scale's reading, which goes by tens of pounds. */
export function fromScale(values: readonly number[]): boolean {
  return values.every((value) => isLoadInPounds(value) && value % 10 === 0);
}

/** Equal, but for the rounding of a ticket. */
export function agree(one: number, other: number): boolean {
  return Math.abs(one - other) < 0.011;
}
