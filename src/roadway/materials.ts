export const MATERIALS = ['asphalt', 'concrete', 'limerock', 'soil'] as const;
export type Material = (typeof MATERIALS)[number];

export const ASPHALT_METHODS = ['spreadRate', 'thicknessGmm'] as const;
type AsphaltMethod = (typeof ASPHALT_METHODS)[number];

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

/** Florida's thickness × Gmm × 43.3, as a percent of Gmm: 43.3 ÷ 46.8. */
export const COMPACTED_MAT_PCT = 92.5;

/** A material, its method, and the figures that the method needs. */
export type MaterialParams =
  | { readonly method: 'spreadRate'; readonly rateLbSy: number }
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

/** How thick a layer goes down: a depth, or a rate in place of the mix's. */
export interface Lift {
  readonly depthIn: number | null;
  readonly spreadRateLbSy?: number | null;
}

export function methodOf(choice: {
  readonly material: Material;
  readonly method: AsphaltMethod;
}): Method {
  return choice.material === 'asphalt' ? choice.method : choice.material;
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
  if (params.method === 'spreadRate') {
    return (lift.spreadRateLbSy ?? params.rateLbSy) / SF_PER_SY / LB_PER_TON;
  }
  if (lift.depthIn === null) return null;

  const cubicFeet = lift.depthIn / IN_PER_FT;
  switch (params.method) {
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
