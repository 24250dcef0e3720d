export const MATERIALS = ['asphalt', 'concrete', 'limerock', 'soil'] as const;
export type Material = (typeof MATERIALS)[number];

export const ASPHALT_METHODS = ['spreadRate', 'thicknessGmm'] as const;
type AsphaltMethod = (typeof ASPHALT_METHODS)[number];

/** How the plans give a spread rate: whole, for each inch, or by the cubic foot. */
export const RATE_BASES = ['perSy', 'perInch', 'pcf'] as const;
export type RateBasis = (typeof RATE_BASES)[number];

const RATE_METHODS = {
  perSy: 'spreadRate',
  perInch: 'ratePerInch',
  pcf: 'unitWeight',
} as const;

export type QuantityUnit = 'tons' | 'cy';

/** Unit weight of water, lb/ft³, as roadway specifications round it. */
export const WATER_PCF = 62.4;
/** Cubic feet in a square yard one inch deep: 9 ÷ 12. */
export const CF_PER_SY_INCH = 0.75;
/** The U.S. short ton. */
export const LB_PER_TON = 2000;
export const SF_PER_SY = 9;
export const CF_PER_CY = 27;
export const IN_PER_FT = 12;

/** A mat with no air voids, as a percent of Gmm: where the density starts. */
export const SOLID_MAT_PCT = 100;
/** Florida's thickness × Gmm × 43.3, as a percent of Gmm: 43.3 ÷ 46.8. */
export const COMPACTED_MAT_PCT = 92.5;

/** A material, its method, and the figures that the method needs. */
export type MaterialParams =
  | { readonly method: 'spreadRate'; readonly rateLbSy: number }
  | { readonly method: 'ratePerInch'; readonly lbSyPerInch: number }
  | { readonly method: 'unitWeight'; readonly pcf: number }
  | {
      readonly method: 'thicknessGmm';
      readonly gmm: number;
      readonly densityPct: number;
    }
  | { readonly method: 'concrete' | 'soil' }
  | {
      readonly method: 'limerock';
      readonly mddPcf: number;
      readonly compactionPct: number;
      readonly moisturePct: number | null;
    };

export type Method = MaterialParams['method'];

/** How thick a layer goes down: a depth, or a rate of its own. */
export interface Lift {
  readonly depthIn: number | null;
  /** Always for the whole lift, however the plans give the common rate. */
  readonly spreadRateLbSy?: number | null;
}

export function methodOf(choice: {
  readonly material: Material;
  readonly method: AsphaltMethod;
  readonly rateBasis: RateBasis;
}): Method {
  if (choice.material !== 'asphalt') return choice.material;
  return choice.method === 'spreadRate'
    ? RATE_METHODS[choice.rateBasis]
    : choice.method;
}

const BY_RATE = Object.values<Method>(RATE_METHODS);

/** Whether a method is the spread-rate method, in any of its forms. */
export function isByRate(method: Method): boolean {
  return BY_RATE.includes(method);
}

/** The lb/sy that a lift is given outright. Null where its depth decides. */
export function givenRateOf(params: MaterialParams, lift: Lift): number | null {
  const own = isByRate(params.method) ? lift.spreadRateLbSy : null;
  return own ?? (params.method === 'spreadRate' ? params.rateLbSy : null);
}

export function unitOf(material: Material): QuantityUnit {
  return material === 'asphalt' || material === 'limerock' ? 'tons' : 'cy';
}

/**
 * Tons or cubic yards on one square foot. Yield and Turnout multiply by it,
 * Distance divides. Null when the method needs a depth and has none.
 */
export function quantityPerSquareFoot(
  params: MaterialParams,
  lift: Lift
): number | null {
  const rateLbSy = givenRateOf(params, lift);
  if (rateLbSy !== null) return rateLbSy / SF_PER_SY / LB_PER_TON;
  if (lift.depthIn === null) return null;

  const cubicFeet = lift.depthIn / IN_PER_FT;
  switch (params.method) {
    case 'ratePerInch':
      return (lift.depthIn * params.lbSyPerInch) / SF_PER_SY / LB_PER_TON;
    case 'unitWeight':
      return (cubicFeet * params.pcf) / LB_PER_TON;
    case 'thicknessGmm':
      return (
        (cubicFeet * params.gmm * WATER_PCF * params.densityPct) /
        100 /
        LB_PER_TON
      );
    case 'limerock': {
      const dryPcf = (params.mddPcf * params.compactionPct) / 100;
      const wetPcf = dryPcf * (1 + (params.moisturePct ?? 0) / 100);
      return (cubicFeet * wetPcf) / LB_PER_TON;
    }
    default:
      return cubicFeet / CF_PER_CY;
  }
}

/** Pounds per square yard, for tons on an area. */
export function spreadOf(tons: number, areaSf: number): number {
  return (tons * LB_PER_TON * SF_PER_SY) / areaSf;
}
