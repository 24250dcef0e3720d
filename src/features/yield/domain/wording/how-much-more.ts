import { format } from '@/calculation/domain/format';
import { basisOf } from '@/calculation/domain/material/notes';
import type {
  Figure,
  FigureGroup,
  Headline,
} from '@/calculation/domain/outcome';
import { dotted, present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { orderOf, shownSign } from '@/roadway/rounding';

import type { Analysis } from '../analysis';
import type { Forecast, Order } from '../analysis/forecast';
import { isCountedDownByTotal } from '../record/on-the-way';
import { lanesLeftOut } from '../road/ahead';
import { isPastEnd } from '../road/plan';
import {
  laneName,
  placeText,
  reachText,
  withAreas,
  withHeading,
} from './places';

const { more } = words;

export function isSurplus({ toOrder }: Order): boolean {
  return shownSign(toOrder ?? 0) < 0;
}

function loadsText(
  { toOrder }: Order,
  { loadSize }: Forecast,
  { unit }: Analysis
): string | null {
  if (toOrder === null || loadSize === null || shownSign(toOrder) <= 0)
    return null;
  // Its quantity already stands beside it.
  return orderOf(toOrder, loadSize).fullLoads === 0
    ? more.partLoad
    : format.order(toOrder, loadSize, unit);
}

/** The target's station, with its lane where the order runs on into another. */
function targetText({ forecast, path, ...known }: Analysis): string {
  const to = forecast?.to;
  if (!to) return '';
  const station = format.station(to.stationFt);
  if (isPastEnd(to)) return more.pastPlan(station, laneName(to.segment, known));
  return to.segment.lane === path.crew?.segment.lane
    ? placeText(to, known)
    : words.road.stationIn(station, laneName(to.segment, known));
}

function orderFigures(
  order: Order,
  forecast: Forecast,
  analysis: Analysis
): Figure[] {
  const { basis, toOrder } = order;
  const { unit } = analysis;
  const loads = loadsText(order, forecast, analysis);
  return present([
    toOrder !== null && {
      key: basis === 'atPlan' ? 'to-order' : `${basis}-order`,
      leadsAs: order === forecast.leading ? 'order' : undefined,
      label: more.toOrder,
      text: format.quantity(Math.max(0, toOrder), unit),
    },
    loads !== null && { key: `${basis}-loads`, label: more.loads, text: loads },
    isSurplus(order) && {
      key: `${basis}-surplus`,
      label: more.surplus,
      text: format.quantity(-(toOrder ?? 0), unit),
    },
    Boolean(forecast.onTheWay) && {
      key: `${basis}-reach`,
      label: more.reaches,
      text: reachText(order.reach, analysis),
    },
  ]);
}

/** Names the planned road that an order to the end does not cover. */
export function leftOutText(analysis: Analysis): string | null {
  const { plan, path, road, forecast } = analysis;
  const to = forecast?.to;
  if (!to || (forecast.targets.includes(to) && !isPastEnd(to))) return null;
  const names = lanesLeftOut(plan, path, road).map(({ segment }) =>
    laneName(segment, analysis)
  );
  return names.length > 0 ? more.leavesOut(names) : null;
}

/** The answers at the plan rate and the rate so far, as the columns of a table. */
export function orderGroups(analysis: Analysis): FigureGroup[] {
  const { forecast, unit } = analysis;
  if (!forecast || forecast.unsettled) return [];
  const { to, sinceCheck, onTheWay, orders } = forecast;
  const footnote = present([
    to && more.reaching(placeText(to, analysis)),
    leftOutText(analysis),
    to &&
      shownSign(sinceCheck) > 0 &&
      more.lessPlaced(format.quantity(sinceCheck, unit)),
    to &&
      Boolean(onTheWay) &&
      more.lessOnTheWay(format.quantity(onTheWay, unit)),
  ]).join(' ');
  return orders.flatMap((order) => {
    const key = order.basis;
    const figures = orderFigures(order, forecast, analysis);
    const column = { table: more.title, heading: more.columns[key] };
    return figures.length > 0
      ? { key, title: more.heading(more[key]), column, figures, footnote }
      : [];
  });
}

/** The answers at the rate that the strip does not give, where they differ. */
export function otherOrderGroups(analysis: Analysis): FigureGroup[] {
  const groups = orderGroups(analysis);
  const texts = groups.map(({ figures }) =>
    figures.map(({ text }) => text).join()
  );
  if (new Set(texts).size < 2) return [];
  return groups
    .filter(({ key }) => key !== analysis.forecast?.leading.basis)
    .map((group) => ({ ...group, footnote: undefined }));
}

/** The foreman's answer, which takes the strip while the question is open. */
export function orderHeadline(analysis: Analysis): Headline | null {
  const { forecast, unit } = analysis;
  if (!forecast) return null;
  const { leading, trucks, onTheWay, loadSize } = forecast;
  // The rate so far already has the density and the moisture in it.
  const assumed = leading.basis === 'atPlan' && basisOf(analysis.params);
  const basis = withHeading(
    present([more[leading.basis], assumed]).join(' '),
    analysis
  );
  const reaches = trucks
    ? more.trucksReach(trucks)
    : more.quantityReaches(format.quantity(onTheWay, unit));
  const reach = reachText(leading.reach, analysis);

  if (forecast.unsettled)
    return { figure: more.settle.needed, rest: more.settle.advice };
  if (trucks && loadSize === null)
    return { figure: more.noLoadSize, rest: more.noLoadSizeAdvice };
  if (leading.toOrder === null) {
    return onTheWay
      ? { lead: reaches, figure: reach, rest: withAreas(basis, analysis) }
      : { figure: more.noEnd, rest: more.noEndAdvice };
  }
  const surplus = isSurplus(leading);
  return {
    key: surplus ? undefined : 'order',
    lead: surplus ? more.surplus : more.order,
    figure: format.quantity(Math.abs(leading.toOrder), unit),
    rest: more.toStation(targetText(analysis), basis),
    caption: loadsText(leading, forecast, analysis) ?? undefined,
    detail:
      dotted([
        Boolean(onTheWay) && withAreas(`${reaches} ${reach}`, analysis),
        isCountedDownByTotal(analysis.inputs.values) && more.countedDown,
      ]) || undefined,
  };
}
