import { sharedLength } from '@/core/helpers/lists';
import { resumable } from '@/core/helpers/resumable';
import { exactDifference } from '@/roadway/rounding';

import type { Check } from '../record/check';
import { countBefore, firstChange } from '../record/log';
import type { Road } from '../road/ahead';
import type { Misfit, Path, Point } from '../road/path';
import type { LaidArea } from './areas';
import type { Comparison } from './comparison';
import type { LoadTotals } from './placed';
import { sumBetween, sumsOver, type Theory } from './theory';

/** All the work up to some point. */
export interface Tally {
  /** How many pieces of road, extra areas and tickets it has. */
  readonly pieces: number;
  readonly areas: number;
  readonly loads: number;
  readonly lengthFt: number;
  readonly areaSf: number;
  /** Null before any load. */
  readonly net: number | null;
  /** At the check before it. */
  readonly previous: Tally | null;
  /** Where its stretch begins, which is further back where stretches have joined. */
  readonly from: Tally | null;
}

export type Flaw =
  | Misfit
  | 'noTotal'
  | 'noTickets'
  | 'totalDown'
  | 'overTotal'
  | 'negative'
  | 'overUnlaid'
  | 'noRoad';

/** A point of the path, with its tally or the reason why it has none. */
export interface Mark {
  readonly point: Point;
  readonly flaw: Flaw | null;
  readonly tally: Tally | null;
}

/** The least net that shows as more than nothing. */
const LEAST_NET = 0.005;

function stands(
  from: Tally | null,
  lengthFt: number,
  net: number | null
): boolean {
  return (
    lengthFt > (from?.lengthFt ?? 0) &&
    (net ?? 0) - (from?.net ?? 0) >= LEAST_NET
  );
}

/** A stretch with no load of its own, or no road, joins the one before. The first joins the next. */
function stretchStart(
  previous: Tally | null,
  lengthFt: number,
  net: number | null
): Tally | null {
  let from = previous;
  while (
    from &&
    !(stands(from, lengthFt, net) && stands(from.from, from.lengthFt, from.net))
  )
    from = from.from;
  return from;
}

function isSoundCheck({ point, tally }: Mark): boolean {
  return point.kind === 'check' && tally !== null;
}

function totalAt(mark: Mark | undefined): number {
  return (mark?.point.kind === 'check' && mark.point.row.runningTotal) || 0;
}

function totalFlaw(
  { runningTotal }: Check,
  before: Mark | undefined,
  total: number | null
): Flaw | null {
  if (runningTotal === null) return 'noTotal';
  if (runningTotal > (total ?? Infinity)) return 'overTotal';
  return runningTotal < totalAt(before) ? 'totalDown' : null;
}

/** Tickets hide a running total, so its road needs tickets in its place. */
function ticketFlaw(
  { runningTotal }: Check,
  before: Mark | undefined,
  loads: number
): Flaw | null {
  const rose = (runningTotal ?? 0) > totalAt(before);
  return rose && loads === (before?.tally?.loads ?? 0) ? 'noTickets' : null;
}

type Logged = {
  readonly path: Path;
  readonly road: Road;
  readonly areas: readonly LaidArea[];
  readonly totals: LoadTotals;
  /** The total quantity, which no running total may pass. */
  readonly total: number | null;
  readonly net: number | null;
};

interface Tallies {
  readonly marks: readonly Mark[];
  /** The work to its finish or, before that, to the end of the road ahead. */
  readonly whole: Tally;
}

/** How many points have the same road and loads behind them in both logs. */
function pointsAlike(
  old: Logged,
  { path, areas, totals, total }: Logged
): number {
  const alike =
    old.areas === areas &&
    old.total === total &&
    old.totals.byTicket === totals.byTicket &&
    old.totals.deductions === totals.deductions;
  return Math.min(
    alike ? sharedLength(old.path.points, path.points) : 0,
    countBefore(path.points, firstChange(old.totals.tickets, totals.tickets))
  );
}

/** Everything about the log that does not depend on the material. */
export const tallyUp = resumable<Logged, Tallies>((logged, last) => {
  const { path, road, areas, totals, total, net } = logged;
  const { byTicket, tickets, running, inOrder, runningLess } = totals;
  const lengths = sumsOver(road.pieces, ({ lengthFt }) => lengthFt);
  const onRoad = sumsOver(road.pieces, ({ areaSf }) => areaSf);
  const onAreas = sumsOver(areas, ({ areaSf }) => areaSf);
  const marks = last?.result.marks.slice(0, pointsAlike(last, logged)) ?? [];
  let checked = marks.findLast(isSoundCheck);

  function tallyAt(pieces: number, order: number, laid: number | null): Tally {
    const count = countBefore(areas, order);
    const lengthFt = lengths[pieces] ?? 0;
    const previous = checked?.tally ?? null;
    return {
      pieces,
      areas: count,
      loads: countBefore(tickets, order),
      lengthFt,
      areaSf: (onRoad[pieces] ?? 0) + (onAreas[count] ?? 0),
      net: laid,
      previous,
      from: stretchStart(previous, lengthFt, laid),
    };
  }

  function tallyOf(point: Point): Tally | Flaw {
    const { kind, row, misfit, pieces, order } = point;
    if (misfit) return misfit;
    if (kind === 'finish')
      return tallyAt(
        row.stationFt === null ? road.pieces.length : pieces,
        order,
        net
      );

    const check = kind === 'check' ? row : undefined;
    const flaw =
      check &&
      (byTicket
        ? ticketFlaw(check, checked, countBefore(tickets, order))
        : totalFlaw(check, checked, total));
    if (flaw) return flaw;
    const gross = byTicket
      ? running[countBefore(tickets, order) - 1]
      : check?.runningTotal;
    const less = runningLess[countBefore(inOrder, order) - 1] ?? 0;
    const delivered = gross ? exactDifference(gross, less) : null;
    const unlaid = check?.unlaid ?? 0;
    if (check && unlaid > (delivered ?? 0))
      return (delivered ?? 0) < 0 ? 'negative' : 'overUnlaid';
    return tallyAt(
      pieces,
      order,
      delivered && exactDifference(delivered, unlaid)
    );
  }

  for (const point of path.points.slice(marks.length)) {
    const tally = tallyOf(point);
    const mark =
      typeof tally === 'string'
        ? { point, flaw: tally, tally: null }
        : { point, flaw: null, tally };
    marks.push(mark);
    if (isSoundCheck(mark)) checked = mark;
  }
  const end = marks.at(-1);
  const finished = end?.point.kind === 'finish' ? end.tally : null;
  return {
    marks,
    whole: finished ?? tallyAt(road.pieces.length, Infinity, net),
  };
});

/** No load stands on no road. Only the last check or the finish is held to that, since an earlier stretch joins the next. */
export function needingRoad(marks: readonly Mark[]): readonly Mark[] {
  const last = marks.findLast(({ point }) => point.kind !== 'move');
  if (!last?.tally) return marks;
  const { areaSf, lengthFt, net } = last.tally;
  // Mid-shift, a night may well begin with an extra area.
  const surface = last.point.kind === 'check' ? areaSf : lengthFt;
  return surface === 0 && (net ?? 0) > 0
    ? marks.map((one) =>
        one === last ? { ...one, flaw: 'noRoad', tally: null } : one
      )
    : marks;
}

/** The work after one tally, or from the start, up to another. */
export function between(
  from: Tally | null,
  to: Tally,
  theory: Theory | null
): Comparison {
  return {
    areaSf: to.areaSf - (from?.areaSf ?? 0),
    theoretical:
      theory &&
      sumBetween(theory.onRoad, from?.pieces ?? 0, to.pieces) +
        sumBetween(theory.onAreas, from?.areas ?? 0, to.areas),
    net:
      to.net === null || !from?.net
        ? to.net
        : exactDifference(to.net, from.net),
  };
}

export function soFarAt(tally: Tally, theory: Theory | null): Comparison {
  return between(null, tally, theory);
}

/** The stretch that ends at a tally. */
export function stretchTo(tally: Tally, theory: Theory | null): Comparison {
  return between(tally.from, tally, theory);
}
