import type { Reader } from '@/calculation/domain/reader';
import { words } from '@/core/words';
import { loadsToOrder } from '@/roadway/rounding';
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
  readonly atPlan: Forecast;
  readonly atActual: Forecast | null;
}

interface Standing {
  readonly pieces: readonly Piece[];
  readonly theory: Theory | null;
  readonly latest: SoundCheck | null;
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

/** How much more it takes from the latest check, less what is coming. */
export function readToFinish(
  reader: Reader,
  standing: Standing
): ToFinish | null {
  const { pieces, theory, latest: from, net } = standing;
  const to = readTarget(reader, standing);
  const onTheWay =
    reader.number('finish-onTheWay', { optional: true }) ??
    (reader.isBlank('finish-onTheWay') ? 0 : null);
  const loadSize = reader.number('finish-loadSize', { optional: true });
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
    ...{ from, to, theory, sinceCheck, onTheWay },
    atPlan: forecast(1),
    atActual: percent ? forecast(percent / 100) : null,
  };
}
