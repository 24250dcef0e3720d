import type { FieldParser } from '@/calculation/domain/field-parser';
import { readLoad } from '@/calculation/domain/load-size';
import { words } from '@/core/words';
import { exactProduct, fixed } from '@/roadway/rounding';

import { yieldOf } from '../../domain/comparison';
import type { YieldValues } from '../../domain/fields';
import type { Placed } from '../../domain/placed';
import {
  isEndless,
  type PlanQuantities,
  positionAfter,
  quantityOnAreas,
  quantityTo,
} from '../../domain/plan';
import { holds } from '../../domain/run-extent';
import {
  type PlacedCheck,
  soFarAt,
  type SoundCheck,
} from '../../domain/running-checks';
import { type Position, positionIn, type Run } from '../../domain/runs';

/** The answers at one rate: the plan's, or the rate so far. */
export interface Forecast {
  /** From the latest check to the target. Null while there is no target. */
  readonly needed: number | null;
  /** Negative when more is coming than is needed. */
  readonly toOrder: number | null;
  /** Where what is placed and on the way ends. Null is beyond the section. */
  readonly reach: Position | null;
}

export interface ToFinish {
  /** The latest check or, with none, the section's start. */
  readonly from: Position;
  readonly to: Position | null;
  /** Entered after the check, so it already covers road ahead of it. */
  readonly sinceCheck: number;
  /** What the extra areas after the check take. */
  readonly onAreas: number;
  /** Where the loads so far should reach at the plan rate. */
  readonly shouldReach: Position | null;
  readonly trucks: number | null;
  /** Null while it cannot be read. */
  readonly onTheWay: number | null;
  readonly loadSize: number | null;
  readonly atPlan: Forecast;
  readonly atActual: Forecast | null;
}

interface Standing {
  readonly runs: readonly Run[];
  readonly plan: PlanQuantities | null;
  readonly placed: Placed;
  readonly checks: readonly PlacedCheck[];
  readonly latest: SoundCheck | null;
}

type Parser = FieldParser<YieldValues>;

export function averageLoad({ totals }: Placed): number | null {
  const { tickets, ticketed } = totals;
  return tickets.length > 0
    ? Number(fixed(ticketed / tickets.length, 2)) || null
    : null;
}

/** The runs that the crew has yet to reach, up to the first that has no end. */
function runsAhead(runs: readonly Run[], from: Position): Run[] {
  const ahead = runs
    .slice(from.run.index)
    .filter(({ extent }) => extent !== 'unreached');
  const endless = ahead.findIndex((run) => isEndless(run, runs));
  return endless < 0 ? ahead : ahead.slice(0, endless + 1);
}

/** Each place ahead that has a station: one for each lane. */
export function positionsAhead(
  runs: readonly Run[],
  from: Position,
  stationFt: number
): Position[] {
  return runsAhead(runs, from)
    .filter(
      (run) =>
        holds(run, stationFt) &&
        (isEndless(run, runs) || (run.endStaFt - stationFt) * run.sign >= 0)
    )
    .map((run) => positionIn(run, stationFt))
    .filter(({ progressFt }) => progressFt > from.progressFt);
}

function targetOf(
  parser: Parser,
  runs: readonly Run[],
  from: Position,
  stationFt: number | null
): Position | null {
  const last = runsAhead(runs, from).at(-1);
  const end =
    last && !isEndless(last, runs) ? positionIn(last, last.endStaFt) : null;
  if (stationFt === null) return parser.isBlank('finish-station') ? end : null;
  const ahead = positionsAhead(runs, from, stationFt);
  const chosen = ahead.find(
    ({ run }) => run.segment.id === parser.values['finish-segment']
  );
  // The paver passes it in the normal run of a shift, so that is no error.
  if (ahead.length === 0)
    parser.warnOnLeaving('finish-station', words.finish.notAhead);
  return chosen ?? ahead[0] ?? end;
}

function readOnTheWay(
  parser: Parser,
  placed: Placed
): Pick<ToFinish, 'trucks' | 'onTheWay' | 'loadSize'> {
  const trucks = parser.number('finish-trucks', { optional: true });
  const quantity = parser.number('finish-onTheWay', { optional: true });
  const average = averageLoad(placed);
  const typedSize = readLoad(parser, 'finish-loadSize', { optional: true });
  const loadSize = parser.isBlank('finish-loadSize') ? average : typedSize;
  const blank =
    parser.isBlank('finish-trucks') && parser.isBlank('finish-onTheWay');
  const inTrucks = trucks && loadSize && exactProduct(trucks, loadSize);
  return { trucks, loadSize, onTheWay: blank ? 0 : (inTrucks ?? quantity) };
}

/** How far what is coming goes, and how much more it takes. */
export function readToFinish(
  parser: Parser,
  standing: Standing
): ToFinish | null {
  const { runs, plan, placed, checks, latest } = standing;
  const coming = readOnTheWay(parser, placed);
  const stationFt = parser.number('finish-station', { optional: true });
  const first = checks.length === 0 ? runs[0] : undefined;
  const from =
    latest?.position ?? (first && positionIn(first, first.segment.startStaFt));
  const unreadable =
    placed.net === null &&
    (placed.gross !== null ||
      latest?.net != null ||
      (!placed.totals.byTicket && !parser.isBlank('total')));
  if (!from || !plan || unreadable) return null;

  const to = targetOf(parser, runs, from, stationFt);
  const sinceCheck = Math.max(0, (placed.net ?? 0) - (latest?.net ?? 0));
  const onAreas = quantityOnAreas(plan, latest?.areas);
  const atPlanRate =
    to && quantityTo(plan, to) - quantityTo(plan, from) + onAreas;
  const reachOf = (quantity: number): Position | null =>
    positionAfter(runs, plan, from, quantity - onAreas);

  const forecast = (ratio: number): Forecast => {
    const supply = sinceCheck + (coming.onTheWay ?? 0);
    const needed = atPlanRate === null ? null : atPlanRate * ratio;
    return {
      needed,
      toOrder:
        needed === null || coming.onTheWay === null ? null : needed - supply,
      reach: reachOf(supply / ratio),
    };
  };
  const percent = latest && yieldOf(soFarAt(latest, plan));
  return {
    ...{ from, to, sinceCheck, onAreas, ...coming },
    shouldReach: reachOf(sinceCheck),
    atPlan: forecast(1),
    atActual: percent ? forecast(percent / 100) : null,
  };
}
