import { format } from '@/calculation/domain/format';
import {
  earlier,
  given,
  quantityTerm,
  spreadSteps,
  squareYardsStep,
  term,
} from '@/calculation/domain/material/working';
import type { Step, Term } from '@/calculation/domain/outcome';
import { present, total } from '@/core/helpers/lists';
import { words } from '@/core/words';
import {
  LB_PER_TON,
  type MaterialParams,
  SF_PER_SY,
} from '@/roadway/materials';
import { carried } from '@/roadway/rounding';
import { highEnd, lowEnd } from '@/roadway/sections';

import type { Analysis } from '../analysis';
import {
  type Comparison,
  differenceOf,
  spreadOver,
  yieldOf,
} from '../comparison';
import { type PlanQuantities, quantityOf, type Run } from '../section';
import { runningSteps } from './running-working';

const text = words.yield;
const { math } = text;
const { names } = words.working;

function sumOf(formula: string, values: readonly number[]): Term {
  return { formula, numbers: values.map(carried).join(' + ') };
}

function areaStep({ segment, areaSf }: Run, label: string): Step {
  const high = given(names.highStation, highEnd(segment));
  const low = given(names.lowStation, lowEnd(segment));
  const start = given(names.width, segment.widthFt);
  const width =
    segment.endWidthFt === null
      ? start
      : term`(${start} + ${given(names.endWidth, segment.endWidthFt)}) ÷ 2`;
  return {
    label,
    ...term`(${high} − ${low}) × ${width}`,
    result: format.squareFeet(areaSf),
  };
}

function areaSteps({ runs, whole: { areaSf } }: Analysis): Step[] {
  if (areaSf === null) return [];
  const several = runs.length > 1;
  return present([
    ...runs.map((run) =>
      areaStep(run, several ? math.areaOf(run.name) : text.area)
    ),
    several && {
      label: text.area,
      ...sumOf(
        math.sumOfAreas,
        runs.map((run) => run.areaSf)
      ),
      result: format.squareFeet(areaSf),
    },
    squareYardsStep(earlier(names.area, areaSf), areaSf),
  ]);
}

/** Runs grouped by their depth or rate, which names each group. */
function byLift(
  runs: readonly Run[],
  params: MaterialParams
): Map<string, Run[]> {
  const lifts = new Map<string, Run[]>();
  for (const run of runs) {
    const { depthIn, spreadRateLbSy } = run.segment;
    const lift =
      params.method === 'spreadRate'
        ? format.input(spreadRateLbSy ?? params.rateLbSy, words.units.lbSy)
        : format.input(depthIn ?? 0, words.units.in);
    lifts.set(lift, [...(lifts.get(lift) ?? []), run]);
  }
  return lifts;
}

function spreadTerm(tons: Term, areaSf: number): Term {
  return term`${tons} × ${LB_PER_TON} × ${SF_PER_SY} ÷ ${earlier(names.area, areaSf)}`;
}

function theoreticalSteps(
  analysis: Analysis,
  params: MaterialParams,
  plan: PlanQuantities
): Step[] {
  const { runs, unit, asphalt, whole } = analysis;
  const lifts = [...byLift(runs, params)];
  const quantityIn = (group: readonly Run[]): number =>
    total(group.map((run) => quantityOf(plan, run)));

  const steps = lifts.flatMap(([lift, group]) => {
    const segment = group[0]?.segment ?? { depthIn: null };
    const area = earlier(names.area, total(group.map(({ areaSf }) => areaSf)));
    const step = {
      label: text.theoretical,
      ...quantityTerm(params, segment, area),
      result: format.quantity(quantityIn(group), unit),
    };
    return [...spreadSteps(params, segment), step].map((one) =>
      lifts.length > 1 ? { ...one, label: math.at(one.label, lift) } : one
    );
  });
  if (lifts.length === 1) return steps;

  return present([
    ...steps,
    {
      label: text.theoretical,
      ...sumOf(
        math.sumOfParts,
        lifts.map(([, group]) => quantityIn(group))
      ),
      result: format.quantity(plan.total, unit),
    },
    asphalt && {
      label: text.theoreticalSpread,
      ...spreadTerm(earlier(names.theoretical, plan.total), whole.areaSf ?? 0),
      result: format.spread(spreadOver(whole, plan.total)),
    },
  ]);
}

function comparisonSteps(analysis: Analysis, whole: Comparison): Step[] {
  const { placed, unit, asphalt, runs, params } = analysis;
  const { areaSf, theoretical: planned, net: placedNet } = whole;
  if (placedNet === null || placed.gross === null) return [];

  const net = given(names.net, placedNet);
  const steps: Step[] = [
    {
      label: text.net,
      ...term`${given(names.gross, placed.gross)} − ${given(names.deductions, placed.totals.deducted)}`,
      result: format.quantity(placedNet, unit),
    },
  ];
  if (planned === null || areaSf === null) return steps;

  const theoretical = earlier(names.theoretical, planned);
  const depthIn =
    total(runs.map((run) => run.areaSf * (run.segment.depthIn ?? 0))) / areaSf;
  return present([
    ...steps,
    {
      label: text.difference,
      ...term`${net} − ${theoretical}`,
      result: format.difference(differenceOf(whole), unit),
    },
    {
      label: text.percent,
      ...term`${net} ÷ ${theoretical} × 100`,
      result: format.percent(yieldOf(whole)),
    },
    asphalt && {
      label: math.impliedRate,
      ...spreadTerm(net, areaSf),
      result: format.spread(spreadOver(whole, placedNet)),
    },
    params?.method !== 'spreadRate' && {
      label: math.impliedDepth,
      ...term`${earlier(names.planDepth, depthIn)} × ${net} ÷ ${theoretical}`,
      result: format.inches((depthIn * placedNet) / planned),
    },
  ]);
}

export function workingOf(analysis: Analysis): Step[] {
  const { params, plan, whole } = analysis;
  return [
    ...areaSteps(analysis),
    ...(params && plan ? theoreticalSteps(analysis, params, plan) : []),
    ...comparisonSteps(analysis, whole),
    ...runningSteps(analysis),
  ];
}
