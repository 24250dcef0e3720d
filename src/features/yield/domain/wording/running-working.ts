import { format } from '@/calculation/domain/format';
import { earlier, given, term } from '@/calculation/domain/material/working';
import type { Step } from '@/calculation/domain/outcome';
import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';

import type { Analysis } from '../analysis';
import { yieldOf } from '../analysis/comparison';
import { soFarAt, stretchTo } from '../analysis/tallies';
import { isSurplus } from './how-much-more';

const { more } = words;
const names = words.checks.math;

/** The math of the last stretch, and of how much more it takes. */
export function runningSteps(analysis: Analysis): Step[] {
  const { latest, theory, unit, forecast } = analysis;
  const net = given(names.net, latest?.net ?? 0);
  const theoretical = earlier(
    names.theoretical,
    (latest && soFarAt(latest, theory).theoretical) ?? 0
  );
  const percent = latest && yieldOf(stretchTo(latest, theory));
  const stretch = latest?.from &&
    percent !== null && {
      label: names.stretchLabel,
      ...term`(${net} − ${given(names.netBefore, latest.from.net ?? 0)}) ÷ (${theoretical} − ${earlier(names.theoreticalBefore, soFarAt(latest.from, theory).theoretical ?? 0)}) × 100`,
      result: format.percent(percent),
    };
  if (!forecast?.to) return present([stretch]);

  const { to, onAreas, sinceCheck, onTheWay, orders } = forecast;
  const road = earlier(names.roadAhead, to.theoretical);
  const atPlan =
    onAreas > 0
      ? term`(${road} + ${earlier(names.extraAreas, onAreas)})`
      : road;
  const coming = term`(${earlier(names.sinceCheck, sinceCheck)} + ${given(names.onTheWay, onTheWay ?? 0)})`;
  return present([
    stretch,
    ...orders.map((order) => {
      const { basis, toOrder } = order;
      const needed =
        basis === 'atPlan' ? atPlan : term`${atPlan} × ${net} ÷ ${theoretical}`;
      const surplus = isSurplus(order);
      return (
        toOrder !== null && {
          label: `${surplus ? more.surplus : more.toOrder} ${more[basis]}`,
          ...(surplus
            ? term`${coming} − ${needed}`
            : term`${needed} − ${coming}`),
          result: format.quantity(Math.abs(toOrder), unit),
        }
      );
    }),
  ]);
}
