/** The values a number may take, and those that deserve a second look. */
export interface Limit {
  readonly min: number;
  readonly max: number;
  /** The minimum itself is refused. */
  readonly aboveMin?: true;
  readonly suspectBelow?: number;
}

function positive(max: number): Limit {
  return { min: 0, max, aboveMin: true };
}

export const LIMITS = {
  width: positive(200),
  taperWidth: { min: 0, max: 200 },
  depth: { ...positive(36), suspectBelow: 1 },
  gmm: { min: 2, max: 3.2 },
  density: { min: 80, max: 100 },
  mdd: { min: 80, max: 160 },
  compaction: { min: 80, max: 110 },
  moisture: { min: 0, max: 30, suspectBelow: 1 },
  rate: { ...positive(5500), suspectBelow: 30 },
  ratePerInch: { min: 80, max: 150 },
  unitWeight: { min: 105, max: 200 },
  quantity: positive(1_000_000),
  quantityOrNone: { min: 0, max: 1_000_000 },
  turnout: positive(1000),
} as const satisfies Record<string, Limit>;

/** No lift of asphalt is this thick, so its point may be missing. */
export const THICK_MAT = { depthIn: 10, rateLbSy: 1100 } as const;

/** A spread rate's limit, by what it is given in. */
export const RATE_LIMITS = {
  perSy: LIMITS.rate,
  perInch: LIMITS.ratePerInch,
  pcf: LIMITS.unitWeight,
};

export const MOST_CHARACTERS = {
  number: 24,
  ticketNumber: 40,
  label: 120,
  title: 120,
  rowNote: 200,
  notes: 2000,
} as const;

/** More than this on one ticket is more than a truck carries. */
export const FULL_TRUCK = { tons: 40, cy: 14 } as const;

export function isWithin(value: number, limit: Limit): boolean {
  const clearsMin = limit.aboveMin ? value > limit.min : value >= limit.min;
  return clearsMin && value <= limit.max;
}

/** Whether a valid value is so small that its unit is in doubt. */
export function isSuspect(value: number, limit: Limit): boolean {
  return value > 0 && value < (limit.suspectBelow ?? 0);
}
