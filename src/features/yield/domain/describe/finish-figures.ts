import type { Figure, FigureGroup } from '@/calculation/domain/outcome';
import { shown } from '@/calculation/domain/shown';
import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import type { QuantityUnit } from '@/roadway/materials';
import { shownSign } from '@/roadway/rounding';

import type { Analysis } from '../analysis';
import type { Forecast } from '../to-finish';

const { finish } = words;

export const BASES = ['atPlan', 'atActual'] as const;

export function isSurplus({ toOrder }: Forecast): boolean {
  return shownSign(toOrder ?? 0) < 0;
}

function forecastFigures(
  key: (typeof BASES)[number],
  forecast: Forecast | null,
  unit: QuantityUnit
): Figure[] {
  if (forecast === null) return [];
  const { needed, toOrder, loads, reach } = forecast;
  const basis = finish[key];
  return present([
    { key, label: finish.needed(basis), text: shown.quantity(needed, unit) },
    reach !== null && {
      key: `order-${key}`,
      label: finish[isSurplus(forecast) ? 'surplus' : 'toOrder'](basis),
      text: shown.quantity(toOrder && Math.abs(toOrder), unit),
    },
    loads !== null && {
      key: `loads-${key}`,
      label: finish.loads(basis),
      text: shown.loads(loads),
    },
    reach !== null && {
      key: `reach-${key}`,
      label: finish.reaches(basis),
      text: shown.feet(reach.lengthFt),
      remark: reach.spot
        ? finish.reachesTo(shown.station(reach.spot.stationFt))
        : finish.reachesEnd,
    },
  ]);
}

export function finishGroup({ toFinish, unit }: Analysis): FigureGroup | null {
  if (toFinish === null) return null;
  const { from, to, sinceCheck } = toFinish;
  return {
    key: 'finish',
    title: finish.heading(
      shown.station(from.spot.stationFt),
      shown.station(to.stationFt)
    ),
    figures: present([
      sinceCheck !== 0 && {
        key: 'since-check',
        label: finish.sinceCheck,
        text: shown.quantity(sinceCheck, unit),
        remark: finish.sinceCheckCounts,
      },
      ...BASES.flatMap((key) => forecastFigures(key, toFinish[key], unit)),
    ]),
  };
}
