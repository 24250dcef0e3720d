import { format } from '@/calculation/domain/format';
import {
  earlier,
  given,
  liftName,
  quantityTerm,
  spreadSteps,
  squareYardsStep,
  term,
} from '@/calculation/domain/material/working';
import type { Step, Term } from '@/calculation/domain/outcome';
import { grouped, present, total } from '@/core/helpers/lists';
import { words } from '@/core/words';
import {
  givenRateOf,
  LB_PER_TON,
  type Lift,
  type MaterialParams,
  quantityPerSquareFoot,
  SF_PER_SY,
} from '@/roadway/materials';
import { carried, exactDifference } from '@/roadway/rounding';

import type { Analysis } from '../analysis';
import type { LaidArea } from '../analysis/areas';
import {
  type Comparison,
  differenceOf,
  spreadOver,
  yieldOf,
} from '../analysis/comparison';
import { stretchBetween } from '../analysis/stretches';
import type { Piece } from '../road/pieces';
import { widthAt } from '../road/plan';
import { runningSteps } from './running-working';

const text = words.yield;
const { math } = text;
const { names } = words.working;

function sumOf(formula: string, values: readonly number[]): Term {
  return { formula, numbers: values.map(carried).join(' + ') };
}

/** A piece of road that counts, or an extra area. */
interface Part {
  readonly name: string;
  readonly areaSf: number;
  readonly lift: Lift;
  readonly area: Term;
}

function roadPart({ segment, fromFt, toFt, areaSf }: Piece): Part {
  const high = given(names.highStation, Math.max(fromFt, toFt));
  const low = given(names.lowStation, Math.min(fromFt, toFt));
  const start = earlier(names.width, widthAt(segment, fromFt));
  const width =
    segment.endWidthFt === null
      ? given(names.width, segment.widthFt)
      : term`(${start} + ${earlier(names.endWidth, widthAt(segment, toFt))}) ÷ 2`;
  return {
    name: segment.name,
    areaSf,
    lift: segment,
    area: term`(${high} − ${low}) × ${width}`,
  };
}

function areaPart({ name, areaSf, lift, area }: LaidArea): Part {
  const size =
    area.areaSy === null
      ? term`${given(names.length, area.lengthFt ?? 0)} × ${given(names.width, area.widthFt ?? 0)}`
      : term`${given(math.squareYards, area.areaSy)} × ${SF_PER_SY}`;
  return { name, areaSf, lift, area: size };
}

function areaSteps(parts: readonly Part[], areaSf: number): Step[] {
  const several = parts.length > 1;
  return present([
    ...parts.map((part) => ({
      label: several ? math.areaOf(part.name) : text.area,
      ...part.area,
      result: format.squareFeet(part.areaSf),
    })),
    several && {
      label: text.area,
      ...sumOf(
        math.sumOfAreas,
        parts.map((part) => part.areaSf)
      ),
      result: format.squareFeet(areaSf),
    },
    squareYardsStep(earlier(names.area, areaSf), areaSf),
  ]);
}

function spreadTerm(tons: Term, areaSf: number): Term {
  return term`${tons} × ${LB_PER_TON} × ${SF_PER_SY} ÷ ${earlier(names.area, areaSf)}`;
}

function theoreticalSteps(
  { unit, asphalt }: Analysis,
  params: MaterialParams,
  parts: readonly Part[],
  whole: Comparison
): Step[] {
  const lifts = [...grouped(parts, ({ lift }) => liftName(params, lift))];
  const quantityIn = (group: readonly Part[]): number =>
    total(
      group.map(
        ({ lift, areaSf }) =>
          areaSf * (quantityPerSquareFoot(params, lift) ?? 0)
      )
    );

  const steps = lifts.flatMap(([name, group]) => {
    const lift = group[0]?.lift ?? { depthIn: null };
    const area = earlier(names.area, total(group.map(({ areaSf }) => areaSf)));
    const step = {
      label: text.theoretical,
      ...quantityTerm(params, lift, area),
      result: format.quantity(quantityIn(group), unit),
    };
    return [...spreadSteps(params, lift), step].map((one) =>
      lifts.length > 1 ? { ...one, label: math.at(one.label, name) } : one
    );
  });
  if (lifts.length <= 1) return steps;

  return present([
    ...steps,
    {
      label: text.theoretical,
      ...sumOf(
        math.sumOfParts,
        lifts.map(([, group]) => quantityIn(group))
      ),
      result: format.quantity(whole.theoretical ?? 0, unit),
    },
    asphalt && {
      label: text.theoreticalSpread,
      ...spreadTerm(
        earlier(names.theoretical, whole.theoretical ?? 0),
        whole.areaSf ?? 0
      ),
      result: format.spread(spreadOver(whole, whole.theoretical ?? 0)),
    },
  ]);
}

function netSteps({ placed, unit }: Analysis): Step[] {
  const { gross, net, totals } = placed;
  if (net === null || gross === null) return [];
  return [
    {
      label: text.net,
      ...term`${given(names.gross, gross)} − ${given(names.deductions, totals.deducted)}`,
      result: format.quantity(net, unit),
    },
  ];
}

/** Mid-shift, the part of the net that the latest check counts. */
function countedSteps({ placed, stage, latest, unit }: Analysis): Step[] {
  const { net } = placed;
  if (stage !== 'paving' || !latest?.net || !net || latest.net === net)
    return [];
  const { netLabel, sinceCheck } = words.checks.math;
  return [
    {
      label: netLabel,
      ...term`${given(names.net, net)} − ${given(sinceCheck, exactDifference(net, latest.net))}`,
      result: format.quantity(latest.net, unit),
    },
  ];
}

function comparisonSteps(
  { unit, asphalt, params, stage }: Analysis,
  parts: readonly Part[],
  whole: Comparison
): Step[] {
  const { areaSf, theoretical: planned, net: placedNet } = whole;
  if (placedNet === null || !planned || !areaSf) return [];

  const soFar = stage === 'paving';
  const net = given(soFar ? words.checks.math.net : names.net, placedNet);
  const theoretical = earlier(names.theoretical, planned);
  const byDepth =
    params && parts.every(({ lift }) => givenRateOf(params, lift) === null);
  const depthIn =
    total(parts.map((part) => part.areaSf * (part.lift.depthIn ?? 0))) / areaSf;
  return present([
    {
      label: text.difference,
      ...term`${net} − ${theoretical}`,
      result: format.difference(differenceOf(whole), unit),
    },
    {
      label: soFar ? words.checks.math.yieldLabel : text.percent,
      ...term`${net} ÷ ${theoretical} × 100`,
      result: format.percent(yieldOf(whole)),
    },
    asphalt && {
      label: math.impliedRate,
      ...spreadTerm(net, areaSf),
      result: format.spread(spreadOver(whole, placedNet)),
    },
    byDepth && {
      label: math.impliedDepth,
      ...term`${earlier(names.planDepth, depthIn)} × ${net} ÷ ${theoretical}`,
      result: format.inches((depthIn * placedNet) / planned),
    },
  ]);
}

/** The math of the whole or, mid-shift, of the work up to the latest check. */
export function workingOf(analysis: Analysis): Step[] {
  const { params, stage, latest } = analysis;
  const tally = analysis.whole ?? latest;
  if (!tally) return netSteps(analysis);
  const work = stretchBetween(null, tally, analysis);
  const parts = [...work.pieces.map(roadPart), ...work.areas.map(areaPart)];
  return [
    ...areaSteps(parts, tally.areaSf),
    ...(params && work.theoretical !== null
      ? theoreticalSteps(analysis, params, parts, work)
      : []),
    ...netSteps(analysis),
    ...countedSteps(analysis),
    ...(stage === 'paving' && !latest
      ? []
      : comparisonSteps(analysis, parts, work)),
    ...(stage === 'whole' ? [] : runningSteps(analysis)),
  ];
}
