import { format } from '@/calculation/domain/format';
import {
  type Figure,
  type FigureGroup,
  groupOf,
} from '@/calculation/domain/outcome';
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
      text: format.quantity(needed, unit),
      remark: finish.between(
        format.station(from.position.stationFt),
        format.station(to.stationFt)
      ),
    },
    sinceCheck !== 0 && {
      key: 'since-check',
      label: finish.sinceCheck,
      text: format.quantity(sinceCheck, unit),
    },
    arrived > 0 && {
      key: 'on-the-way',
      label: finish.stillOnTheWay,
      text: format.quantity(onTheWay, unit),
      remark: finish.arrived(format.quantity(arrived, unit)),
    },
    reach !== null && {
      key: 'order',
      label: finish[balanceLabel(forecast)],
      text: format.quantity(toOrder && Math.abs(toOrder), unit),
    },
    loads !== null && {
      key: 'loads',
      label: finish.loads,
      text: format.loads(loads),
    },
    reach !== null && {
      key: 'reach',
      label: sinceCheck ? finish.bothReach : finish.reaches,
      text: format.feet(reach.lengthFt),
      remark: reach.position
        ? finish.reachesTo(format.station(reach.position.stationFt))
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
