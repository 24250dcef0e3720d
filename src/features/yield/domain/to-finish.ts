import { readLoad } from '@/calculation/domain/load-size';
import type { Reader } from '@/calculation/domain/reader';
import { words } from '@/core/words';
import { exactSum, loadsToOrder } from '@/roadway/rounding';
import { stationAtArea } from '@/roadway/sections';

import { yieldOf } from './comparison';
import { soFarAt, type SoundCheck } from './running-checks';
import {
  chooseSpot,
  type Piece,
  quantityOf,
  quantityTo,
  type Spot,
  spotIn,
  spotsAt,
  type Theory,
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
    readonly spot: Spot | null;
  } | null;
}

export interface ToFinish {
  readonly from: SoundCheck;
  readonly to: Spot;
  readonly theory: Theory;
  /** Entered after the check, so it already covers road ahead of it. */
  readonly sinceCheck: number | null;
  readonly onTheWay: number | null;
  /** How much of what was typed as on the way has been entered since. */
  readonly arrived: number;
  readonly atPlan: Forecast;
  readonly atActual: Forecast | null;
}

interface Standing {
  readonly pieces: readonly Piece[];
  readonly theory: Theory | null;
  readonly latest: SoundCheck | null;
  readonly gross: number | null;
  readonly net: number | null;
}

/** Where the section has taken a theoretical quantity. Null beyond its end. */
function spotAfter(
  pieces: readonly Piece[],
  theory: Theory,
  quantity: number
): Spot | null {
  for (const piece of pieces) {
    const share =
      (quantity - (theory.before[piece.index] ?? 0)) /
      quantityOf(theory, piece);
    if (share <= 1) {
      return spotIn(piece, stationAtArea(piece.segment, share * piece.areaSf));
    }
  }
  return null;
}

function readTarget(reader: Reader, { pieces, latest }: Standing): Spot | null {
  const station = reader.station('finish-station', { optional: true });
  const last = pieces.at(-1);
  if (!last || !latest) return null;
  if (station === null) {
    return reader.isBlank('finish-station')
      ? spotIn(last, last.segment.endStaFt)
      : null;
  }
  const chosen = reader.work.typed['finish-segment'];
  const spot = chooseSpot(spotsAt(pieces, station), chosen, latest.spot);
  if (spot === null) {
    reader.rejectOnLeaving('finish-station', words.checks.nowhere);
  } else if (spot.progressFt <= latest.spot.progressFt) {
    // The paver gets there in the normal run of a shift, so it is no error.
    reader.warnOnLeaving('finish-station', words.finish.alreadyThere);
  } else {
    return spot;
  }
  return null;
}

/** Trucks that were on the way are not counted again once they are ticketed. */
function readOnTheWay(
  reader: Reader,
  gross: number | null
): Pick<ToFinish, 'onTheWay' | 'arrived'> {
  const typed = reader.number('finish-onTheWay', { optional: true });
  if (typed === null)
    return {
      onTheWay: reader.isBlank('finish-onTheWay') ? 0 : null,
      arrived: 0,
    };
  const then = reader.work.typed.grossWhenAsked;
  const grown = gross === null || then === null ? 0 : exactSum([gross, -then]);
  const arrived = Math.min(typed, Math.max(0, grown));
  return { onTheWay: exactSum([typed, -arrived]), arrived };
}

/** How much more it takes from the latest check, less what is coming. */
export function readToFinish(
  reader: Reader,
  standing: Standing
): ToFinish | null {
  const { pieces, theory, latest: from, net } = standing;
  const to = readTarget(reader, standing);
  const { onTheWay, arrived } = readOnTheWay(reader, standing.gross);
  const loadSize = readLoad(reader, 'finish-loadSize', { optional: true });
  if (!from || !to || !theory) return null;

  const done = quantityTo(theory, from.spot);
  const sinceCheck =
    net === null && from.net !== null
      ? null
      : Math.max(0, (net ?? 0) - (from.net ?? 0));
  const coming =
    onTheWay === null || sinceCheck === null ? null : onTheWay + sinceCheck;
  const last = pieces.at(-1);
  const sectionFt = last ? last.beforeFt + last.lengthFt : 0;

  const forecast = (ratio: number): Forecast => {
    const needed = (quantityTo(theory, to) - done) * ratio;
    const toOrder = coming === null ? null : needed - coming;
    const spot = coming
      ? spotAfter(pieces, theory, done + coming / ratio)
      : null;
    const lengthFt = (spot?.progressFt ?? sectionFt) - from.spot.progressFt;
    return {
      needed,
      toOrder,
      loads:
        toOrder === null || !loadSize ? null : loadsToOrder(toOrder, loadSize),
      reach: coming ? { lengthFt, spot } : null,
    };
  };

  const percent = yieldOf(soFarAt(from, theory));
  return {
    ...{ from, to, theory, sinceCheck, onTheWay, arrived },
    atPlan: forecast(1),
    atActual: percent ? forecast(percent / 100) : null,
  };
}
