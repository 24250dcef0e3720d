import { words } from '@/core/words';
import {
  CF_PER_CY,
  CF_PER_SY_INCH,
  givenRateOf,
  IN_PER_FT,
  LB_PER_TON,
  type Lift,
  type MaterialParams,
  type Method,
  quantityPerSquareFoot,
  SF_PER_SY,
  spreadOf,
  WATER_PCF,
} from '@/roadway/materials';
import { carried, inFull } from '@/roadway/rounding';

import { format } from '../format';
import type { Step, Term } from '../outcome';

const { working } = words;
const { names } = working;

/** A named input, with every digit that was typed. */
export function given(name: string, value: number): Term {
  return { formula: name, numbers: inFull(value) };
}

/** A named figure from an earlier step. */
export function earlier(name: string, value: number): Term {
  return { formula: name, numbers: carried(value) };
}

/** Writes a formula and its numbers at once, so that they cannot differ. */
export function term(
  text: TemplateStringsArray,
  ...parts: readonly (Term | number)[]
): Term {
  const write = (side: keyof Term): string =>
    String.raw(
      { raw: text },
      ...parts.map((part) => (typeof part === 'number' ? part : part[side]))
    );
  return { formula: write('formula'), numbers: write('numbers') };
}

function spreadOfLift(params: MaterialParams, lift: Lift): number {
  return spreadOf(quantityPerSquareFoot(params, lift) ?? 0, 1);
}

function spreadTerm(params: MaterialParams, depth: Term): Term | null {
  switch (params.method) {
    case 'ratePerInch':
      return term`${depth} × ${given(names.ratePerInch, params.lbSyPerInch)}`;
    case 'unitWeight':
      return term`${depth} × ${given(names.unitWeight, params.pcf)} × ${CF_PER_SY_INCH}`;
    case 'thicknessGmm': {
      const gmm = given(names.gmm, params.gmm);
      const density = given(names.density, params.densityPct);
      return term`${depth} × ${gmm} × ${WATER_PCF} × ${CF_PER_SY_INCH} × ${density} ÷ 100`;
    }
    default:
      return null;
  }
}

/** The spread that a depth gives, where the method works one out. */
export function spreadSteps(params: MaterialParams, lift: Lift): Step[] {
  if (lift.depthIn === null || givenRateOf(params, lift) !== null) return [];
  const spread = spreadTerm(params, given(names.depth, lift.depthIn));
  if (spread === null) return [];
  const result = format.spread(spreadOfLift(params, lift));
  return [{ label: working.spread, ...spread, result }];
}

/** The rate or depth that sets a lift apart from others in the working. */
export function liftName(params: MaterialParams, lift: Lift): string {
  const rateLbSy = givenRateOf(params, lift);
  return rateLbSy === null
    ? format.input(lift.depthIn ?? 0, words.units.in)
    : format.input(rateLbSy, words.units.lbSy);
}

/** The quantity on an area in square feet, written out for checking by hand. */
export function quantityTerm(
  params: MaterialParams,
  lift: Lift,
  area: Term
): Term {
  const depth = given(names.depth, lift.depthIn ?? 0);
  const volume = term`${area} × ${depth} ÷ ${IN_PER_FT}`;
  switch (params.method) {
    case 'concrete':
    case 'soil':
      return term`${volume} ÷ ${CF_PER_CY}`;
    case 'limerock': {
      const mdd = given(names.mdd, params.mddPcf);
      const compaction = given(names.compaction, params.compactionPct);
      const moisture = given(names.moisture, params.moisturePct ?? 0);
      return term`${volume} × ${mdd} × ${compaction} ÷ 100 × (1 + ${moisture} ÷ 100) ÷ ${LB_PER_TON}`;
    }
    default: {
      const rateLbSy = givenRateOf(params, lift);
      const spread =
        rateLbSy === null
          ? earlier(names.spread, spreadOfLift(params, lift))
          : given(names.rate, rateLbSy);
      return term`${area} ÷ ${SF_PER_SY} × ${spread} ÷ ${LB_PER_TON}`;
    }
  }
}

export function squareYardsStep(areaSf: Term, valueSf: number): Step {
  return {
    label: working.areaInYards,
    ...term`${areaSf} ÷ ${SF_PER_SY}`,
    result: format.squareYards(valueSf),
  };
}

/** What the constants in a method's formulas stand for. */
export function constantsOf(method: Method): string {
  const { water, inchDeep, tons, volume, limerock } = working.constants;
  return {
    spreadRate: [tons],
    ratePerInch: [tons],
    unitWeight: [inchDeep, tons],
    thicknessGmm: [water, inchDeep, tons],
    concrete: [volume],
    soil: [volume],
    limerock: [limerock],
  }[method].join(' ');
}
