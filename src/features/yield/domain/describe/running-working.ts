import {
  earlier,
  given,
  quantityTerm,
  term,
} from '@/calculation/domain/mix-working';
import type { Step } from '@/calculation/domain/outcome';
import { shown } from '@/calculation/domain/shown';
import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import type { Mix, QuantityUnit } from '@/roadway/materials';

import type { Analysis } from '../analysis';
import { yieldOf } from '../comparison';
import { sinceLastAt, soFarAt, type SoundCheck } from '../running-checks';
import { quantityTo, type Theory } from '../section';
import type { ToFinish } from '../to-finish';
import { balanceLabel, BASES } from './finish-figures';

const { finish } = words;
const names = words.checks.math;

interface Known {
  readonly mix: Mix;
  readonly theory: Theory;
  readonly unit: QuantityUnit;
}

function checkSteps(check: SoundCheck, { mix, theory, unit }: Known): Step[] {
  const { spot, previous } = check;
  const { piece } = spot;
  const before = earlier(
    names.earlierSegments,
    theory.before[piece.index] ?? 0
  );
  const area = earlier(names.areaToStation, spot.areaSf - piece.beforeSf);
  const here = quantityTerm(mix, piece.segment, area);
  const theoretical = earlier(names.theoretical, quantityTo(theory, spot));
  const net = given(names.net, check.net ?? 0);
  const soFar = yieldOf(soFarAt(check, theory));
  const sinceLast = yieldOf(sinceLastAt(check, theory));

  return present([
    {
      label: names.theoreticalLabel,
      ...(piece.index === 0 ? here : term`${before} + ${here}`),
      result: shown.quantity(quantityTo(theory, spot), unit),
    },
    soFar !== null && {
      label: names.yieldLabel,
      ...term`${net} ÷ ${theoretical} × 100`,
      result: shown.percent(soFar),
    },
    previous !== null &&
      sinceLast !== null && {
        label: names.sinceLastLabel,
        ...term`(${net} − ${given(names.netBefore, previous.net ?? 0)}) ÷ (${theoretical} − ${earlier(names.theoreticalBefore, quantityTo(theory, previous.spot))}) × 100`,
        result: shown.percent(sinceLast),
      },
  ]);
}

function finishSteps(toFinish: ToFinish, unit: QuantityUnit): Step[] {
  const { from, to, theory, atPlan, sinceCheck, onTheWay } = toFinish;
  const done = earlier(names.theoretical, quantityTo(theory, from.spot));
  const formulas = {
    atPlan: term`${earlier(names.theoreticalThere, quantityTo(theory, to))} − ${done}`,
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
        result: shown.quantity(forecast.needed, unit),
      },
      forecast.reach !== null && {
        label: `${finish[balance]} ${finish[key]}`,
        ...(balance === 'surplus'
          ? term`${coming} − ${needed}`
          : term`${needed} − ${coming}`),
        result: shown.quantity(Math.abs(forecast.toOrder ?? 0), unit),
      },
    ]);
  });
}

/** The math of the latest check, and of how much more it takes. */
export function runningSteps(analysis: Analysis): Step[] {
  const { latest, mix, theory, toFinish, unit } = analysis;
  if (!latest || !mix || !theory) return [];
  return [
    ...checkSteps(latest, { mix, theory, unit }),
    ...(toFinish ? finishSteps(toFinish, unit) : []),
  ];
}
