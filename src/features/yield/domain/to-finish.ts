import type { FieldParser } from '@/calculation/domain/field-parser';
import { readLoad } from '@/calculation/domain/load-size';
import { words } from '@/core/words';
import { parseNumber } from '@/roadway/numbers';
import { exactSum, loadsToOrder } from '@/roadway/rounding';
import { stationAtArea } from '@/roadway/sections';

import { yieldOf } from './comparison';
import type { YieldValues } from './fields';
import { soFarAt, type SoundCheck } from './running-checks';
import {
  choosePosition,
  type PlanQuantities,
  type Position,
  positionIn,
  positionsAt,
  quantityOf,
  quantityTo,
  type Run,
} from './section';

/** The answer at one rate: the plan's, or the rate so far. */
export interface Forecast {
  readonly needed: number;
  /** Negative when more is coming than is needed. */
  readonly toOrder: number | null;
  readonly loads: number | null;
  /** How far what is coming goes, and where it ends within the section. */
  readonly reach: {
    readonly lengthFt: number;
    readonly position: Position | null;
  } | null;
}

export interface ToFinish {
  readonly from: SoundCheck;
  readonly to: Position;
  readonly plan: PlanQuantities;
  /** Entered after the check, so it already covers road ahead of it. */
  readonly sinceCheck: number | null;
  readonly onTheWay: number | null;
  /** How much of what was typed as on the way has been entered since. */
  readonly arrived: number;
  readonly atPlan: Forecast;
  readonly atActual: Forecast | null;
}

interface Standing {
  readonly runs: readonly Run[];
  readonly plan: PlanQuantities | null;
  readonly latest: SoundCheck | null;
  readonly gross: number | null;
  readonly net: number | null;
}

/** Where the section has taken a theoretical quantity. Null beyond its end. */
function positionAfter(
  runs: readonly Run[],
  plan: PlanQuantities,
  quantity: number
): Position | null {
  for (const run of runs) {
    const share =
      (quantity - (plan.before[run.index] ?? 0)) / quantityOf(plan, run);
    if (share <= 1) {
      return positionIn(run, stationAtArea(run.segment, share * run.areaSf));
    }
  }
  return null;
}

function readTarget(
  parser: FieldParser<YieldValues>,
  { runs, latest }: Standing
): Position | null {
  const station = parser.number('finish-station', { optional: true });
  const last = runs.at(-1);
  if (!last || !latest) return null;
  if (station === null) {
    return parser.isBlank('finish-station')
      ? positionIn(last, last.segment.endStaFt)
      : null;
  }
  const chosen = parser.values['finish-segment'];
  const position = choosePosition(
    positionsAt(runs, station),
    chosen,
    latest.position
  );
  if (position === null) {
    parser.rejectOnLeaving('finish-station', words.checks.nowhere);
  } else if (position.progressFt <= latest.position.progressFt) {
    // The paver gets there in the normal run of a shift, so it is no error.
    parser.warnOnLeaving('finish-station', words.finish.alreadyThere);
  } else {
    return position;
  }
  return null;
}

/** Trucks that were on the way are not counted again once they are ticketed. */
function readOnTheWay(
  parser: FieldParser<YieldValues>,
  gross: number | null
): Pick<ToFinish, 'onTheWay' | 'arrived'> {
  const typed = parser.number('finish-onTheWay', { optional: true });
  if (typed === null)
    return {
      onTheWay: parser.isBlank('finish-onTheWay') ? 0 : null,
      arrived: 0,
    };
  const then = parseNumber(parser.values.grossWhenAsked).unwrapOr(null);
  const grown = gross === null || then === null ? 0 : exactSum([gross, -then]);
  const arrived = Math.min(typed, Math.max(0, grown));
  return { onTheWay: exactSum([typed, -arrived]), arrived };
}

/** How much more it takes from the latest check, less what is coming. */
export function readToFinish(
  parser: FieldParser<YieldValues>,
  standing: Standing
): ToFinish | null {
  const { runs, plan, latest: from, net } = standing;
  const to = readTarget(parser, standing);
  const { onTheWay, arrived } = readOnTheWay(parser, standing.gross);
  const loadSize = readLoad(parser, 'finish-loadSize', { optional: true });
  if (!from || !to || !plan) return null;

  const done = quantityTo(plan, from.position);
  const sinceCheck =
    net === null && from.net !== null
      ? null
      : Math.max(0, (net ?? 0) - (from.net ?? 0));
  const coming =
    onTheWay === null || sinceCheck === null ? null : onTheWay + sinceCheck;
  const last = runs.at(-1);
  const sectionFt = last ? last.beforeFt + last.lengthFt : 0;

  const forecast = (ratio: number): Forecast => {
    const needed = (quantityTo(plan, to) - done) * ratio;
    const toOrder = coming === null ? null : needed - coming;
    const position = coming
      ? positionAfter(runs, plan, done + coming / ratio)
      : null;
    const lengthFt =
      (position?.progressFt ?? sectionFt) - from.position.progressFt;
    return {
      needed,
      toOrder,
      loads:
        toOrder === null || !loadSize ? null : loadsToOrder(toOrder, loadSize),
      reach: coming ? { lengthFt, position } : null,
    };
  };

  const percent = yieldOf(soFarAt(from, plan));
  return {
    ...{ from, to, plan, sinceCheck, onTheWay, arrived },
    atPlan: forecast(1),
    atActual: percent ? forecast(percent / 100) : null,
  };
}
