import {
  earlier,
  given,
  quantityTerm,
  spreadSteps,
  squareYardsStep,
  term,
} from '@/calculation/domain/mix-working';
import type { Step, Term } from '@/calculation/domain/outcome';
import { shown } from '@/calculation/domain/shown';
import { present, total } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { LB_PER_TON, type Mix, SF_PER_SY } from '@/roadway/materials';
import { carried } from '@/roadway/rounding';
import { highEnd, lowEnd } from '@/roadway/sections';

import type { Analysis } from '../analysis';
import {
  type Comparison,
  differenceOf,
  spreadOver,
  yieldOf,
} from '../comparison';
import { type Piece, quantityOf, type Theory } from '../section';
import { runningSteps } from './running-working';

const text = words.yield;
const { math } = text;
const { names } = words.working;

function sumOf(formula: string, values: readonly number[]): Term {
  return { formula, numbers: values.map(carried).join(' + ') };
}

function areaStep({ segment, areaSf }: Piece, label: string): Step {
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
    result: shown.squareFeet(areaSf),
  };
}

function areaSteps({ pieces, whole: { areaSf } }: Analysis): Step[] {
  if (areaSf === null) return [];
  const several = pieces.length > 1;
  return present([
    ...pieces.map((piece) =>
      areaStep(piece, several ? math.areaOf(piece.name) : text.area)
    ),
    several && {
      label: text.area,
      ...sumOf(
        math.sumOfAreas,
        pieces.map((piece) => piece.areaSf)
      ),
      result: shown.squareFeet(areaSf),
    },
    squareYardsStep(earlier(names.area, areaSf), areaSf),
  ]);
}

/** Pieces grouped by their depth or rate, which names each group. */
function byLift(pieces: readonly Piece[], mix: Mix): Map<string, Piece[]> {
  const lifts = new Map<string, Piece[]>();
  for (const piece of pieces) {
    const { depthIn, spreadRateLbSy } = piece.segment;
    const lift =
      mix.method === 'spreadRate'
        ? shown.input(spreadRateLbSy ?? mix.rateLbSy, words.units.lbSy)
        : shown.input(depthIn ?? 0, words.units.in);
    lifts.set(lift, [...(lifts.get(lift) ?? []), piece]);
  }
  return lifts;
}

function spreadTerm(tons: Term, areaSf: number): Term {
  return term`${tons} × ${LB_PER_TON} × ${SF_PER_SY} ÷ ${earlier(names.area, areaSf)}`;
}

function theoreticalSteps(
  analysis: Analysis,
  mix: Mix,
  theory: Theory
): Step[] {
  const { pieces, unit, asphalt, whole } = analysis;
  const lifts = [...byLift(pieces, mix)];
  const quantityIn = (group: readonly Piece[]): number =>
    total(group.map((piece) => quantityOf(theory, piece)));

  const steps = lifts.flatMap(([lift, group]) => {
    const segment = group[0]?.segment ?? { depthIn: null };
    const area = earlier(names.area, total(group.map(({ areaSf }) => areaSf)));
    const step = {
      label: text.theoretical,
      ...quantityTerm(mix, segment, area),
      result: shown.quantity(quantityIn(group), unit),
    };
    return [...spreadSteps(mix, segment), step].map((one) =>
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
      result: shown.quantity(theory.total, unit),
    },
    asphalt && {
      label: text.theoreticalSpread,
      ...spreadTerm(
        earlier(names.theoretical, theory.total),
        whole.areaSf ?? 0
      ),
      result: shown.spread(spreadOver(whole, theory.total)),
    },
  ]);
}

function comparisonSteps(analysis: Analysis, whole: Comparison): Step[] {
  const { placed, unit, asphalt, pieces, mix } = analysis;
  const { areaSf, theoretical: planned, net: placedNet } = whole;
  if (placedNet === null || placed.gross === null) return [];

  const net = given(names.net, placedNet);
  const steps: Step[] = [
    {
      label: text.net,
      ...term`${given(names.gross, placed.gross)} − ${given(names.deductions, placed.deducted)}`,
      result: shown.quantity(placedNet, unit),
    },
  ];
  if (planned === null || areaSf === null) return steps;

  const theoretical = earlier(names.theoretical, planned);
  const depthIn =
    total(pieces.map((piece) => piece.areaSf * (piece.segment.depthIn ?? 0))) /
    areaSf;
  return present([
    ...steps,
    {
      label: text.difference,
      ...term`${net} − ${theoretical}`,
      result: shown.difference(differenceOf(whole), unit),
    },
    {
      label: text.percent,
      ...term`${net} ÷ ${theoretical} × 100`,
      result: shown.percent(yieldOf(whole)),
    },
    asphalt && {
      label: math.impliedRate,
      ...spreadTerm(net, areaSf),
      result: shown.spread(spreadOver(whole, placedNet)),
    },
    mix?.method !== 'spreadRate' && {
      label: math.impliedDepth,
      ...term`${earlier(names.planDepth, depthIn)} × ${net} ÷ ${theoretical}`,
      result: shown.inches((depthIn * placedNet) / planned),
    },
  ]);
}

export function workingOf(analysis: Analysis): Step[] {
  const { mix, theory, whole } = analysis;
  return [
    ...areaSteps(analysis),
    ...(mix && theory ? theoreticalSteps(analysis, mix, theory) : []),
    ...comparisonSteps(analysis, whole),
    ...runningSteps(analysis),
  ];
}
