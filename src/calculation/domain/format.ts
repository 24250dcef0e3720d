import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { type QuantityUnit, SF_PER_SY } from '@/roadway/materials';
import { fixed, inFull, orderOf, signed } from '@/roadway/rounding';
import { formatStation } from '@/roadway/stations';

const { units } = words;
const { dash } = words.common;

type Maybe = number | null;

function rounded(value: Maybe, places: number, unit: string): string {
  return value === null ? dash : `${fixed(value, places)} ${unit}`;
}

function order(quantity: number, loadSize: number, unit: QuantityUnit): string {
  const { fullLoads, remainder } = orderOf(quantity, loadSize);
  const part = `${inFull(remainder, 2)} ${units[unit]}`;
  if (fullLoads === 0) return part;
  const loads = words.distance.fullLoads(fullLoads);
  return remainder === 0 ? loads : words.distance.loadsAnd(loads, part);
}

/** Figures as the user reads them: rounded, with their unit, or a dash. */
export const format = {
  quantity: (value: Maybe, unit: QuantityUnit): string =>
    rounded(value, 2, units[unit]),
  /** A quantity whose unit stands nearby. */
  amount: (value: Maybe): string => (value === null ? dash : fixed(value, 2)),
  difference: (value: Maybe, unit: QuantityUnit): string =>
    value === null ? dash : `${signed(value, 2)} ${units[unit]}`,
  feet: (value: Maybe): string => rounded(value, 2, units.ft),
  feetPer: (value: Maybe, unit: QuantityUnit): string =>
    rounded(value, 2, units.feetPer[unit]),
  inches: (value: Maybe): string => rounded(value, 2, units.in),
  squareFeet: (value: Maybe): string => rounded(value, 2, units.sf),
  squareYards: (areaSf: Maybe): string =>
    rounded(areaSf === null ? null : areaSf / SF_PER_SY, 2, units.sy),
  spread: (value: Maybe): string => rounded(value, 1, units.lbSy),
  /** A spread whose unit stands nearby. */
  tenths: (value: Maybe): string => (value === null ? dash : fixed(value, 1)),
  percent: (value: Maybe): string => rounded(value, 1, units.percent),
  station: (feet: Maybe): string =>
    feet === null ? dash : formatStation(feet),
  loads: (count: Maybe): string =>
    count === null ? dash : words.distance.loads(count),
  /** As it is said to the plant: "1 full load and 0.26 cy". */
  order,
  /** An input, never rounded. */
  input: (value: number, unit: string): string =>
    present([inFull(value), unit]).join(' '),
  /** An entered quantity, never rounded, with at least two decimals. */
  entered: (value: number, unit: QuantityUnit): string =>
    `${inFull(value, 2)} ${units[unit]}`,
};
