import {
  type Figure,
  type FigureGroup,
  groupOf,
} from '@/calculation/domain/outcome';
import { shown } from '@/calculation/domain/shown';
import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import type { QuantityUnit } from '@/roadway/materials';
import { shownSign } from '@/roadway/rounding';

import type { Analysis } from '../analysis';
import type { Forecast, ToFinish } from '../to-finish';

const { finish } = words;

export const BASES = ['atPlan', 'atActual'] as const;

export function balanceLabel({ toOrder }: Forecast): 'surplus' | 'toOrder' {
  return shownSign(toOrder ?? 0) < 0 ? 'surplus' : 'toOrder';
}

function forecastFigures(
  forecast: Forecast,
  { from, to, sinceCheck, onTheWay, arrived }: ToFinish,
  unit: QuantityUnit
): Figure[] {
  const { needed, toOrder, loads, reach } = forecast;
  return present([
    {
      key: 'needed',
      label: finish.needed,
      text: shown.quantity(needed, unit),
      remark: finish.between(
        shown.station(from.spot.stationFt),
        shown.station(to.stationFt)
      ),
    },
    sinceCheck !== 0 && {
      key: 'since-check',
      label: finish.sinceCheck,
      text: shown.quantity(sinceCheck, unit),
    },
    arrived > 0 && {
      key: 'on-the-way',
      label: finish.stillOnTheWay,
      text: shown.quantity(onTheWay, unit),
      remark: finish.arrived(shown.quantity(arrived, unit)),
    },
    reach !== null && {
      key: 'order',
      label: finish[balanceLabel(forecast)],
      text: shown.quantity(toOrder && Math.abs(toOrder), unit),
    },
    loads !== null && {
      key: 'loads',
      label: finish.loads,
      text: shown.loads(loads),
    },
    reach !== null && {
      key: 'reach',
      label: sinceCheck ? finish.bothReach : finish.reaches,
      text: shown.feet(reach.lengthFt),
      remark: reach.spot
        ? finish.reachesTo(shown.station(reach.spot.stationFt))
        : finish.reachesEnd,
    },
  ]);
}

export function finishGroups({ toFinish, unit }: Analysis): FigureGroup[] {
  return BASES.flatMap((key) => {
    const forecast = toFinish?.[key];
    return toFinish && forecast
      ? groupOf(
          key,
          finish.heading(finish[key]),
          forecastFigures(forecast, toFinish, unit)
        )
      : [];
  });
}
