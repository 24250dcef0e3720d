import type { UnitMistake } from '@/calculation/domain/outcome';
import {
  basisMistake,
  poundsMistake,
  stationMistake,
} from '@/calculation/domain/unit-mistakes';
import { total } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { isWithin } from '@/roadway/limits';
import { inFull } from '@/roadway/rounding';
import { LAST_STATION_FT, shortStation } from '@/roadway/stations';
import { looksLikePounds, poundsAsTons, stationsAsFeet } from '@/roadway/typos';

import type { Analysis } from '../analysis';
import { yieldOf } from '../comparison';
import { quantityOnAreas } from '../plan';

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

/** The yield if the runs were so long. NaN where that is too long to believe. */
function yieldOver(lengthFt: number, { runs, plan, whole }: Analysis): number {
  if (!plan || !whole.theoretical || lengthFt > LONGEST_SHIFT_FT) return NaN;
  const onAreas = quantityOnAreas(plan);
  const longer = lengthFt / total(runs.map((run) => run.lengthFt));
  const theoretical = onAreas + (whole.theoretical - onAreas) * longer;
  return yieldOf({ ...whole, theoretical }) ?? NaN;
}

function bareEnds(percent: number, analysis: Analysis): UnitMistake | null {
  const [run] = analysis.runs;
  if (!run) return null;
  const { startStaFt, endStaFt } = run.segment;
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
  const { runs, inputs } = analysis;
  const lengthFt = stationsAsFeet(total(runs.map((run) => run.lengthFt)));
  const lastFt = Math.max(
    ...runs.flatMap((run) => [run.segment.startStaFt, run.endStaFt])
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
  const { values, rows } = analysis.inputs;
  const percent = analysis.counted && yieldOf(analysis.counted);
  // A check or a stop holds a station too, which the mend would leave behind.
  if (percent === null || rows.check.length + rows.runEnd.length > 0)
    return null;
  return values.section === 'constant'
    ? bareEnds(percent, analysis)
    : bareSegments(percent, analysis);
}

function totalInPounds({ placed, whole, unit }: Analysis): UnitMistake | null {
  const { gross, totals } = placed;
  if (unit !== 'tons' || totals.byTicket || gross === null) return null;
  const mended = yieldOf({ ...whole, net: poundsAsTons(gross) });
  return looksLikePounds(gross) && isWithin(mended ?? 0, POUNDS_MENDED)
    ? poundsMistake('total', gross)
    : null;
}

function rateForOneInch(analysis: Analysis): UnitMistake | null {
  const { counted, unfinished, latest, placed, inputs } = analysis;
  const early =
    unfinished && placed.totals.byTicket && (latest?.loads ?? 0) < LEAST_LOADS;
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
