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

import type { Analysis } from '../analysis';
import { yieldOf } from '../comparison';
import { sinceLastAt, soFarAt, type SoundCheck } from '../running-checks';
import { type PlanQuantities, quantityTo } from '../section';
import type { ToFinish } from '../to-finish';
import { balanceLabel, BASES } from './finish-figures';

const { finish } = words;
const names = words.checks.math;

interface Known {
  readonly params: MaterialParams;
  readonly plan: PlanQuantities;
  readonly unit: QuantityUnit;
}

function checkSteps(check: SoundCheck, { params, plan, unit }: Known): Step[] {
  const { position, previous } = check;
  const { run } = position;
  const before = earlier(names.earlierSegments, plan.before[run.index] ?? 0);
  const area = earlier(names.areaToStation, position.areaSf - run.beforeSf);
  const here = quantityTerm(params, run.segment, area);
  const theoretical = earlier(names.theoretical, quantityTo(plan, position));
  const net = given(names.net, check.net ?? 0);
  const soFar = yieldOf(soFarAt(check, plan));
  const sinceLast = yieldOf(sinceLastAt(check, plan));

  return present([
    {
      label: names.theoreticalLabel,
      ...(run.index === 0 ? here : term`${before} + ${here}`),
      result: format.quantity(quantityTo(plan, position), unit),
    },
    soFar !== null && {
      label: names.yieldLabel,
      ...term`${net} ÷ ${theoretical} × 100`,
      result: format.percent(soFar),
    },
    previous !== null &&
      sinceLast !== null && {
        label: names.sinceLastLabel,
        ...term`(${net} − ${given(names.netBefore, previous.net ?? 0)}) ÷ (${theoretical} − ${earlier(names.theoreticalBefore, quantityTo(plan, previous.position))}) × 100`,
        result: format.percent(sinceLast),
      },
  ]);
}

function finishSteps(toFinish: ToFinish, unit: QuantityUnit): Step[] {
  const { from, to, plan, atPlan, sinceCheck, onTheWay } = toFinish;
  const done = earlier(names.theoretical, quantityTo(plan, from.position));
  const formulas = {
    atPlan: term`${earlier(names.theoreticalThere, quantityTo(plan, to))} − ${done}`,
    atActual: term`${earlier(names.neededAtPlan, atPlan.needed)} × ${given(names.net, from.net ?? 0)} ÷ ${done}`,
  };
  const coming = term`(${earlier(names.sinceCheck, sinceCheck ?? 0)} + ${given(names.onTheWay, onTheWay ?? 0)})`;

  return BASES.flatMap((key) => {
    const forecast = toFinish[key];
    if (forecast === null) return [];
    const needed = earlier(names.needed, forecast.needed);
    const balance = balanceLabel(forecast);
    return present([
      {
        label: `${finish.needed} ${finish[key]}`,
        ...formulas[key],
        result: format.quantity(forecast.needed, unit),
      },
      forecast.reach !== null && {
        label: `${finish[balance]} ${finish[key]}`,
        ...(balance === 'surplus'
          ? term`${coming} − ${needed}`
          : term`${needed} − ${coming}`),
        result: format.quantity(Math.abs(forecast.toOrder ?? 0), unit),
      },
    ]);
  });
}

/** The math of the latest check, and of how much more it takes. */
export function runningSteps(analysis: Analysis): Step[] {
  const { latest, params, plan, toFinish, unit } = analysis;
  if (!latest || !params || !plan) return [];
  return [
    ...checkSteps(latest, { params, plan, unit }),
    ...(toFinish ? finishSteps(toFinish, unit) : []),
  ];
}
