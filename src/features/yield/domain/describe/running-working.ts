import { format } from '@/calculation/domain/format';
import {
  earlier,
  given,
  quantityTerm,
  term,
} from '@/calculation/domain/material/working';
import type { Step } from '@/calculation/domain/outcome';
import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import type { MaterialParams, QuantityUnit } from '@/roadway/materials';

import { BASES, isSurplus } from '../../to-finish/domain/figures';
import type { Analysis } from '../analysis';
import { yieldOf } from '../comparison';
import { type PlanQuantities, quantityOnAreas, quantityTo } from '../plan';
import { sinceLastAt, soFarAt, type SoundCheck } from '../running-checks';

const { finish } = words;
const names = words.checks.math;

interface Known {
  readonly params: MaterialParams;
  readonly plan: PlanQuantities;
  readonly unit: QuantityUnit;
}

function checkSteps(check: SoundCheck, { params, plan, unit }: Known): Step[] {
  const { position, previous, areas } = check;
  const { run } = position;
  const soFar = soFarAt(check, plan);
  const theoretical = earlier(names.theoretical, soFar.theoretical ?? 0);
  const net = given(names.net, check.net ?? 0);
  const sinceLast = yieldOf(sinceLastAt(check, plan));

  let sum = quantityTerm(
    params,
    run.segment,
    earlier(names.areaToStation, position.areaSf - run.beforeSf)
  );
  if (run.index > 0)
    sum = term`${earlier(names.earlierSegments, plan.before[run.index] ?? 0)} + ${sum}`;
  if (areas > 0)
    sum = term`${sum} + ${earlier(names.extraAreas, quantityOnAreas(plan, 0, areas))}`;

  return present([
    {
      label: names.theoreticalLabel,
      ...sum,
      result: format.quantity(soFar.theoretical, unit),
    },
    yieldOf(soFar) !== null && {
      label: names.yieldLabel,
      ...term`${net} ÷ ${theoretical} × 100`,
      result: format.percent(yieldOf(soFar)),
    },
    previous !== null &&
      sinceLast !== null && {
        label: names.sinceLastLabel,
        ...term`(${net} − ${given(names.netBefore, previous.net ?? 0)}) ÷ (${theoretical} − ${earlier(names.theoreticalBefore, soFarAt(previous, plan).theoretical ?? 0)}) × 100`,
        result: format.percent(sinceLast),
      },
  ]);
}

function finishSteps(
  { toFinish, latest }: Analysis,
  { plan, unit }: Known
): Step[] {
  if (!toFinish?.to) return [];
  const { from, to, atPlan, sinceCheck, onAreas, onTheWay } = toFinish;
  const road = term`${earlier(names.theoreticalThere, quantityTo(plan, to))} − ${earlier(names.theoreticalHere, quantityTo(plan, from))}`;
  const done = earlier(
    names.theoretical,
    (latest && soFarAt(latest, plan).theoretical) ?? 0
  );
  const formulas = {
    atPlan:
      onAreas > 0
        ? term`${road} + ${earlier(names.extraAreas, onAreas)}`
        : road,
    atActual: term`${earlier(names.neededAtPlan, atPlan.needed ?? 0)} × ${given(names.net, latest?.net ?? 0)} ÷ ${done}`,
  };
  const coming = term`(${earlier(names.sinceCheck, sinceCheck)} + ${given(names.onTheWay, onTheWay ?? 0)})`;

  return BASES.flatMap((key) => {
    const forecast = toFinish[key];
    if (forecast === null) return [];
    const needed = earlier(names.needed, forecast.needed ?? 0);
    const surplus = isSurplus(forecast);
    return present([
      {
        label: `${finish.needed} ${finish[key]}`,
        ...formulas[key],
        result: format.quantity(forecast.needed, unit),
      },
      forecast.toOrder !== null && {
        label: `${surplus ? finish.surplus : finish.toOrder} ${finish[key]}`,
        ...(surplus
          ? term`${coming} − ${needed}`
          : term`${needed} − ${coming}`),
        result: format.quantity(Math.abs(forecast.toOrder), unit),
      },
    ]);
  });
}

/** The math of the latest check, and of how much more it takes. */
export function runningSteps(analysis: Analysis): Step[] {
  const { latest, params, plan, unit, unfinished } = analysis;
  if (!params || !plan) return [];
  const known = { params, plan, unit };
  return [
    ...(latest ? checkSteps(latest, known) : []),
    ...(unfinished ? finishSteps(analysis, known) : []),
  ];
}
