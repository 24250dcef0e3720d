import type { UnitMistake } from '@/calculation/domain/outcome';
import {
  basisMistake,
  poundsMistake,
  stationMistake,
} from '@/calculation/domain/unit-mistakes';
import { words } from '@/core/words';
import { isWithin } from '@/roadway/limits';
import { inFull } from '@/roadway/rounding';
import { LAST_STATION_FT, shortStation } from '@/roadway/stations';
import { looksLikePounds, poundsAsTons, stationsAsFeet } from '@/roadway/typos';

import { type Analysis, countedOf, wholeOf } from '../analysis';
import { yieldOf } from '../analysis/comparison';
import { sumBetween } from '../analysis/theory';

const { unitMistakes } = words;

/** Yields, in percent. */
const ORDINARY_UP_TO = 135;
const ON_TARGET = { min: 90, max: 110 };
const POUNDS_MENDED = { min: 25, max: 200 };
/** What a rate for one inch reads on a lift of up to nine. */
const THICKER_LIFT = { min: ORDINARY_UP_TO, max: 900 };
const FAR_OVER = 500;
const NEAR_TARGET = { min: 75, max: 125 };

const LONGEST_SHIFT_FT = 5 * 5280;
/** With fewer, a truck that is still unloading explains a high check. */
const LEAST_LOADS = 3;

/** The yield if the road were so long. NaN where that is too long to believe. */
function yieldOver(lengthFt: number, analysis: Analysis): number {
  const { theory, whole } = analysis;
  if (!theory || !whole || lengthFt > LONGEST_SHIFT_FT) return NaN;
  const theoretical =
    sumBetween(theory.onAreas, 0) +
    (sumBetween(theory.onRoad, 0) * lengthFt) / whole.lengthFt;
  return yieldOf({ ...wholeOf(analysis), theoretical }) ?? NaN;
}

function bareEnds(percent: number, analysis: Analysis): UnitMistake | null {
  const [segment] = analysis.plan;
  if (!segment) return null;
  const { startStaFt, endStaFt } = segment;
  const names = ['start', 'end'] as const;
  return stationMistake(
    analysis.parser,
    names,
    [startStaFt, endStaFt],
    (fromFt, toFt) => {
      const mended = yieldOver(Math.abs(toFt - fromFt), analysis);
      if (percent >= FAR_OVER) return mended <= ORDINARY_UP_TO;
      // A low yield may be a part total, so the mend must land on target.
      return !isWithin(percent, NEAR_TARGET) && isWithin(mended, ON_TARGET);
    }
  );
}

function bareSegments(percent: number, analysis: Analysis): UnitMistake | null {
  const { plan, whole, inputs } = analysis;
  const lengthFt = stationsAsFeet(whole?.lengthFt ?? 0);
  const lastFt = Math.max(
    ...plan.flatMap(({ startStaFt, endStaFt }) => [startStaFt, endStaFt ?? 0])
  );
  const explained =
    percent >= FAR_OVER &&
    yieldOver(lengthFt, analysis) <= ORDINARY_UP_TO &&
    stationsAsFeet(lastFt) <= LAST_STATION_FT;
  if (!explained) return null;
  const segment = inputs.rows.segment.map((one) => ({
    ...one,
    startStaFt: stationsAsFeet(one.startStaFt),
    endStaFt: one.endStaFt && stationsAsFeet(one.endStaFt),
  }));
  const meant = shortStation(stationsAsFeet(lastFt));
  return {
    text: unitMistakes.station(inFull(lastFt), shortStation(lastFt), meant),
    label: unitMistakes.mendAll,
    done: unitMistakes.allMended,
    values: {},
    rows: { segment },
  };
}

function bareStations(analysis: Analysis): UnitMistake | null {
  const { inputs, path, stage, placed } = analysis;
  const entering = stage !== 'whole' && placed.totals.byTicket;
  const percent = entering ? null : yieldOf(wholeOf(analysis));
  // The log holds stations too, which the mend would leave behind.
  if (percent === null || path.points.some(({ row }) => row.stationFt !== null))
    return null;
  return inputs.values.section === 'constant'
    ? bareEnds(percent, analysis)
    : bareSegments(percent, analysis);
}

function totalInPounds(analysis: Analysis): UnitMistake | null {
  const { gross, totals } = analysis.placed;
  if (analysis.unit !== 'tons' || totals.byTicket || gross === null)
    return null;
  const mended = yieldOf({ ...wholeOf(analysis), net: poundsAsTons(gross) });
  return looksLikePounds(gross) && isWithin(mended ?? 0, POUNDS_MENDED)
    ? poundsMistake('total', gross)
    : null;
}

function rateForOneInch(analysis: Analysis): UnitMistake | null {
  const { stage, latest, placed, inputs } = analysis;
  const counted = countedOf(analysis);
  const early =
    stage !== 'whole' &&
    placed.totals.byTicket &&
    (latest?.loads ?? 0) < LEAST_LOADS;
  return counted && !early && isWithin(yieldOf(counted) ?? 0, THICKER_LIFT)
    ? basisMistake(inputs.values)
    : null;
}

/** The unit slip that best explains a result that is far off. */
export function unitMistakeOf(analysis: Analysis): UnitMistake | null {
  return (
    totalInPounds(analysis) ??
    rateForOneInch(analysis) ??
    bareStations(analysis)
  );
}
