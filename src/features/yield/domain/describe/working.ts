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
import { present, total } from '@/core/helpers/lists';
import { words } from '@/core/words';
import {
  givenRateOf,
  LB_PER_TON,
  type Lift,
  type MaterialParams,
  quantityPerSquareFoot,
  SF_PER_SY,
} from '@/roadway/materials';
import { carried } from '@/roadway/rounding';
import { highEnd, lowEnd, widthAlong } from '@/roadway/sections';

import type { PlacedArea } from '../../rows/area/domain/layout';
import type { Analysis } from '../analysis';
import { differenceOf, spreadOver, yieldOf } from '../comparison';
import type { Run } from '../runs';
import { runningSteps } from './running-working';

const text = words.yield;
const { math } = text;
const { names } = words.working;

function sumOf(formula: string, values: readonly number[]): Term {
  return { formula, numbers: values.map(carried).join(' + ') };
}

/** A run that counts, or an extra area. */
interface Part {
  readonly name: string;
  readonly areaSf: number;
  readonly lift: Lift;
  readonly area: Term;
}

function runPart({
  name,
  segment,
  geometry,
  endStaFt,
  lengthFt,
  areaSf,
}: Run): Part {
  const stations = { startStaFt: segment.startStaFt, endStaFt };
  const high = given(names.highStation, highEnd(stations));
  const low = given(names.lowStation, lowEnd(stations));
  const start = given(names.width, segment.widthFt);
  const width =
    segment.endWidthFt === null
      ? start
      : term`(${start} + ${earlier(names.endWidth, widthAlong(geometry, lengthFt))}) ÷ 2`;
  return {
    name,
    areaSf,
    lift: segment,
    area: term`(${high} − ${low}) × ${width}`,
  };
}

function areaPart({ name, areaSf, lift, area }: PlacedArea): Part {
  const size =
    area.areaSy === null
      ? term`${given(names.length, area.lengthFt ?? 0)} × ${given(names.width, area.widthFt ?? 0)}`
      : term`${given(math.squareYards, area.areaSy)} × ${SF_PER_SY}`;
  return { name, areaSf, lift, area: size };
}

function partsOf({ runs, areas }: Analysis): Part[] {
  return [
    ...runs.filter(({ lengthFt }) => lengthFt > 0).map(runPart),
    ...areas.map(areaPart),
  ];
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

/** The parts grouped by their depth or rate, which names each group. */
function byLift(
  parts: readonly Part[],
  params: MaterialParams
): Map<string, Part[]> {
  const lifts = new Map<string, Part[]>();
  for (const part of parts) {
    const lift = liftName(params, part.lift);
    lifts.set(lift, [...(lifts.get(lift) ?? []), part]);
  }
  return lifts;
}

function spreadTerm(tons: Term, areaSf: number): Term {
  return term`${tons} × ${LB_PER_TON} × ${SF_PER_SY} ÷ ${earlier(names.area, areaSf)}`;
}

function theoreticalSteps(
  analysis: Analysis,
  params: MaterialParams,
  parts: readonly Part[]
): Step[] {
  const { unit, asphalt, whole } = analysis;
  const lifts = [...byLift(parts, params)];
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

function comparisonSteps(analysis: Analysis, parts: readonly Part[]): Step[] {
  const { placed, unit, asphalt, whole, params } = analysis;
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
  if (!planned || !areaSf || analysis.unfinished) return steps;

  const theoretical = earlier(names.theoretical, planned);
  const byDepth =
    params && parts.every(({ lift }) => givenRateOf(params, lift) === null);
  const depthIn =
    total(parts.map((part) => part.areaSf * (part.lift.depthIn ?? 0))) / areaSf;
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
    byDepth && {
      label: math.impliedDepth,
      ...term`${earlier(names.planDepth, depthIn)} × ${net} ÷ ${theoretical}`,
      result: format.inches((depthIn * placedNet) / planned),
    },
  ]);
}

export function workingOf(analysis: Analysis): Step[] {
  const { params, whole } = analysis;
  const parts = partsOf(analysis);
  return [
    ...(whole.areaSf === null ? [] : areaSteps(parts, whole.areaSf)),
    ...(params && whole.theoretical !== null
      ? theoreticalSteps(analysis, params, parts)
      : []),
    ...comparisonSteps(analysis, parts),
    ...runningSteps(analysis),
  ];
}
