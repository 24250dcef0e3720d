import memoizeOne from 'memoize-one';

import { exactDifference, runningTotals } from '@/roadway/rounding';

import type { Check } from '../record/check';
import { countBefore } from '../record/log';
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
  /** A move's tally has every load. For one that ends the path, this is the net of those before it. */
  readonly netBefore?: number | null;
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

function totalFlaw(
  { runningTotal }: Check,
  before: number,
  total: number | null
): Flaw | null {
  if (runningTotal === null) return 'noTotal';
  if (runningTotal > (total ?? Infinity)) return 'overTotal';
  return runningTotal < before ? 'totalDown' : null;
}

/**
 * Everything about the log that does not depend on the material. `whole` is the
 * work to its finish or, before that, to the end of the road ahead.
 */
export const tallyUp = memoizeOne(
  (
    path: Path,
    road: Road,
    areas: readonly LaidArea[],
    totals: LoadTotals,
    total: number | null,
    net: number | null
  ): { readonly marks: readonly Mark[]; readonly whole: Tally } => {
    const { byTicket, tickets, running, inOrder } = totals;
    const deducted = runningTotals(inOrder.map(({ quantity }) => quantity));
    const lengths = sumsOver(road.pieces, ({ lengthFt }) => lengthFt);
    const onRoad = sumsOver(road.pieces, ({ areaSf }) => areaSf);
    const onAreas = sumsOver(areas, ({ areaSf }) => areaSf);
    let previous: Tally | null = null;
    let lastTotal = 0;

    function tallyAt(
      pieces: number,
      order: number,
      laid: number | null
    ): Tally {
      const count = countBefore(areas, order);
      const lengthFt = lengths[pieces] ?? 0;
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

    function netBefore(order: number): number | null {
      const gross = byTicket
        ? running[countBefore(tickets, order) - 1]
        : lastTotal;
      const less = deducted[countBefore(inOrder, order) - 1];
      if (gross === undefined) return null;
      return less ? exactDifference(gross, less) : gross;
    }

    function tallyOf(point: Point): Tally | Flaw {
      const { misfit, pieces, order } = point;
      if (misfit) return misfit;
      if (point.kind !== 'check') {
        const planned = point.row.stationFt === null;
        return tallyAt(planned ? road.pieces.length : pieces, order, net);
      }
      const { runningTotal, unlaid } = point.row;
      if (!byTicket) {
        const flaw = totalFlaw(point.row, lastTotal, total);
        if (flaw) return flaw;
        lastTotal = runningTotal ?? 0;
      }
      const delivered = netBefore(order);
      if ((delivered ?? 0) < 0) return 'negative';
      if ((unlaid ?? 0) > (delivered ?? 0)) return 'overUnlaid';
      const laid = unlaid ? exactDifference(delivered ?? 0, unlaid) : delivered;
      return (previous = tallyAt(pieces, order, laid));
    }

    const last = path.points.findLast(({ kind }) => kind !== 'move');
    const end = path.points.at(-1);
    const lastMove = end?.kind === 'move' && end;
    const marks = path.points.map((point): Mark => {
      const tally = tallyOf(point);
      if (typeof tally === 'string') return { point, flaw: tally, tally: null };
      // Mid-shift, a night may well begin with an extra area.
      const surface = point.kind === 'check' ? tally.areaSf : tally.lengthFt;
      return point === last && surface === 0 && (tally.net ?? 0) > 0
        ? { point, flaw: 'noRoad', tally: null }
        : {
            point,
            flaw: null,
            tally,
            netBefore:
              byTicket && point === lastMove ? netBefore(point.order) : null,
          };
    });
    const finish = marks.at(-1);
    return {
      marks,
      whole:
        (finish?.point.kind === 'finish' ? finish.tally : null) ??
        tallyAt(road.pieces.length, Infinity, net),
    };
  }
);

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
