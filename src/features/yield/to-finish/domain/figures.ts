import { format } from '@/calculation/domain/format';
import type {
  Figure,
  FigureGroup,
  Headline,
} from '@/calculation/domain/outcome';
import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { orderOf, shownSign } from '@/roadway/rounding';

import type { Analysis } from '../../domain/analysis';
import { positionText, reachText } from '../../domain/describe/position-text';
import type { Forecast, ToFinish } from './forecast';

const { finish } = words;

export const BASES = ['atPlan', 'atActual'] as const;

export function isSurplus({ toOrder }: Forecast): boolean {
  return shownSign(toOrder ?? 0) < 0;
}

function orderText(
  { toOrder }: Forecast,
  { loadSize }: ToFinish,
  { unit }: Analysis
): string | null {
  if (toOrder === null || loadSize === null) return null;
  // Its quantity already stands beside it.
  return shownSign(toOrder) > 0 && orderOf(toOrder, loadSize).fullLoads === 0
    ? finish.partLoad
    : format.order(toOrder, loadSize, unit);
}

function forecastFigures(
  basis: (typeof BASES)[number],
  forecast: Forecast,
  toFinish: ToFinish,
  analysis: Analysis
): Figure[] {
  const { needed, toOrder } = forecast;
  const { unit } = analysis;
  const loads = orderText(forecast, toFinish, analysis);
  const key = (name: string): string => `${basis}-${name}`;
  return present([
    Boolean(toFinish.onTheWay) && {
      key: key('reach'),
      label: finish.reaches,
      text: reachText(forecast.reach, analysis),
    },
    needed !== null && {
      key: key('needed'),
      label: finish.needed,
      text: format.quantity(needed, unit),
    },
    toOrder !== null && {
      key: basis === 'atPlan' ? 'to-order' : key('order'),
      label: finish.toOrder,
      text: format.quantity(Math.max(0, toOrder), unit),
    },
    isSurplus(forecast)
      ? {
          key: key('surplus'),
          label: finish.surplus,
          text: format.quantity(-(toOrder ?? 0), unit),
        }
      : loads !== null && {
          key: key('loads'),
          label: finish.loads,
          text: loads,
        },
  ]);
}

/** The answers at the plan rate and the rate so far, as the columns of a table. */
export function finishGroups(analysis: Analysis): FigureGroup[] {
  const { toFinish, unit } = analysis;
  if (!toFinish) return [];
  const { from, to, sinceCheck, onTheWay } = toFinish;
  const footnote = present([
    to &&
      finish.between(
        format.station(from.stationFt),
        positionText(to, analysis)
      ),
    to &&
      shownSign(sinceCheck) > 0 &&
      finish.lessPlaced(format.quantity(sinceCheck, unit)),
    to &&
      Boolean(onTheWay) &&
      finish.lessOnTheWay(format.quantity(onTheWay, unit)),
  ]).join(' ');
  return BASES.flatMap((key) => {
    const forecast = toFinish[key];
    const figures = forecast
      ? forecastFigures(key, forecast, toFinish, analysis)
      : [];
    const column = { table: finish.title, heading: finish.columns[key] };
    return figures.length > 0
      ? { key, title: finish.heading(finish[key]), column, figures, footnote }
      : [];
  });
}

/** The foreman's answer, which takes the strip while the question is open. */
export function finishHeadline(analysis: Analysis): Headline | null {
  const { toFinish, unit } = analysis;
  if (!toFinish) return null;
  const { atPlan, to, trucks, onTheWay } = toFinish;
  const reaches = trucks
    ? finish.trucksReach(trucks)
    : finish.quantityReaches(format.quantity(onTheWay, unit));
  const reach = reachText(atPlan.reach, analysis);

  if (trucks && toFinish.loadSize === null)
    return { figure: finish.noLoadSize, rest: finish.noLoadSizeAdvice };
  if (to === null || atPlan.toOrder === null) {
    return onTheWay
      ? { lead: reaches, figure: reach, rest: finish.atPlan }
      : { figure: finish.noEnd, rest: finish.noEndAdvice };
  }
  const surplus = isSurplus(atPlan);
  return {
    lead: surplus ? finish.surplus : finish.order,
    figure: format.quantity(Math.abs(atPlan.toOrder), unit),
    // An order that runs on into another lane must not read as this lane's.
    rest: finish.toStation(
      to.run === toFinish.from.run
        ? format.station(to.stationFt)
        : positionText(to, analysis)
    ),
    caption: (!surplus && orderText(atPlan, toFinish, analysis)) || undefined,
    detail: onTheWay ? `${reaches} ${reach}` : undefined,
  };
}
