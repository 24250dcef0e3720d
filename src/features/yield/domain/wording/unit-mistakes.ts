import type { UnitMistake } from '@/calculation/domain/outcome';
import {
  basisMistake,
  missingPoint,
  perInchMistake,
  pointMistake,
  poundsMistake,
  stationMistake,
} from '@/calculation/domain/unit-mistakes';
import { words } from '@/core/words';
import { isWithin } from '@/roadway/limits';
import { parseNumber } from '@/roadway/numbers';
import { exactProduct, inFull } from '@/roadway/rounding';
import { LAST_STATION_FT, shortStation } from '@/roadway/stations';
import { looksLikePounds, poundsAsTons, stationsAsFeet } from '@/roadway/typos';

import { type Analysis, countedOf, wholeOf } from '../analysis';
import { yieldOf } from '../analysis/comparison';
import { sumBetween } from '../analysis/theory';
import { typedOnTheWay } from '../record/on-the-way';
import { upsert } from '../record/rows';
import { reaches } from '../road/pieces';

const { unitMistakes } = words;

/** Yields, in percent. */
const ORDINARY_UP_TO = 135;
const ON_TARGET = { min: 90, max: 110 };
const POUNDS_MENDED = { min: 25, max: 200 };
/** What a usual rate reads on a lift of 1.25 to 9 in, when it is taken for the whole lift's. */
const THICKER_LIFT = {
  perInch: { min: 120, max: 900 },
  pcf: { min: ORDINARY_UP_TO, max: 900 },
};
const FAR_OVER = 500;
const MOST_TIMES_CHECKED = 5;
const NEAR_TARGET = { min: 75, max: 125 };

/** An end this many times lower than its start was hardly meant. */
const BACK_TO_ZERO = 20;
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

function explains(
  lengthFt: number,
  percent: number,
  analysis: Analysis
): boolean {
  const mended = yieldOver(lengthFt, analysis);
  if (percent >= FAR_OVER) return mended <= ORDINARY_UP_TO;
  // A low yield may be a part total, so the mend must land on target.
  return !isWithin(percent, NEAR_TARGET) && isWithin(mended, ON_TARGET);
}

/** One segment whose end is `30` for 30+00: by the yield, or as it goes back almost to 0+00. */
function bareSegment(
  percent: number | null,
  analysis: Analysis
): UnitMistake | null {
  const { segment: segments } = analysis.inputs.rows;
  if (isWithin(percent ?? 0, ON_TARGET)) return null;
  const paved = new Set(analysis.path.pieces.map(({ segment }) => segment.id));
  const slipped = segments.find(({ id, startStaFt, endStaFt }) => {
    if (!endStaFt || !Number.isInteger(endStaFt) || paved.has(id)) return false;
    const meantFt = stationsAsFeet(endStaFt) - startStaFt;
    if (meantFt <= 0 || meantFt > LONGEST_SHIFT_FT) return false;
    const others =
      (analysis.whole?.lengthFt ?? 0) - Math.abs(endStaFt - startStaFt);
    return (
      endStaFt * BACK_TO_ZERO < startStaFt ||
      (percent !== null && explains(others + meantFt, percent, analysis))
    );
  });
  if (!slipped?.endStaFt) return null;
  const endStaFt = stationsAsFeet(slipped.endStaFt);
  const meant = shortStation(endStaFt);
  return {
    text: unitMistakes.station(
      inFull(slipped.endStaFt),
      shortStation(slipped.endStaFt),
      meant
    ),
    label: unitMistakes.use(meant),
    done: unitMistakes.changedTo(meant),
    values: {},
    rows: { segment: upsert(segments, { ...slipped, endStaFt }) },
  };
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
    (fromFt, toFt) => explains(Math.abs(toFt - fromFt), percent, analysis)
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
  // The log holds stations too, which any mend but one end's would leave behind.
  const traced = path.points.some(({ row }) => row.stationFt !== null);
  if (inputs.values.section === 'constant')
    return percent === null || traced ? null : bareEnds(percent, analysis);
  if (traced) return bareSegment(null, analysis);
  return (
    (percent === null ? null : bareSegments(percent, analysis)) ??
    bareSegment(percent, analysis)
  );
}

function totalInPounds(analysis: Analysis): UnitMistake | null {
  const { unit, placed, inputs } = analysis;
  // As typed, since pounds may well be over the field's limit.
  const typed = parseNumber(inputs.values.total).unwrapOr(0);
  if (unit !== 'tons' || placed.totals.byTicket || !looksLikePounds(typed))
    return null;
  const mended = yieldOf({ ...wholeOf(analysis), net: poundsAsTons(typed) });
  return placed.gross === null || isWithin(mended ?? 0, POUNDS_MENDED)
    ? poundsMistake('total', typed)
    : null;
}

/** A total typed as tickets are, with no point. */
function totalWithoutPoint(analysis: Analysis): UnitMistake | null {
  const { unit, placed, inputs } = analysis;
  const whole = wholeOf(analysis);
  const { gross } = placed;
  const typed = !placed.totals.byTicket && inputs.typing !== 'total';
  if (!typed || !gross || !/^\d{4,}$/.test(inputs.values.total)) return null;
  if ((yieldOf(whole) ?? 0) < FAR_OVER) return null;
  const meant = [0.1, 0.01]
    .map((by) => exactProduct(gross, by))
    .find((net) => isWithin(yieldOf({ ...whole, net }) ?? 0, NEAR_TARGET));
  return meant ? missingPoint('total', gross, meant, unit) : null;
}

/** After a check there is no whole yield to go by, but a total carries on from that check's. */
function totalSinceCheck(analysis: Analysis): UnitMistake | null {
  const { unit, placed, inputs, forecast, road } = analysis;
  const checked = inputs.rows.check.at(-1)?.runningTotal;
  const keys = inputs.values.total;
  const typed = !placed.totals.byTicket && inputs.typing !== 'total';
  if (!typed || !checked || !/^\d{3,}$/.test(keys)) return null;
  const total = Number(keys);
  const carriesOn = (meant: number): boolean =>
    meant >= checked && meant < checked * MOST_TIMES_CHECKED;
  if (
    unit === 'tons' &&
    looksLikePounds(total) &&
    carriesOn(poundsAsTons(total))
  )
    return poundsMistake('total', total);
  const meant = [0.1, 0.01]
    .map((by) => exactProduct(total, by))
    .find(carriesOn);
  return meant && (road.endless ? meant > checked : !forecast?.shouldReach)
    ? missingPoint('total', total, meant, unit)
    : null;
}

/** Thousands are never on the way, so `4400` was typed as tickets are. */
function onTheWayWithoutPoint({ inputs, unit }: Analysis): UnitMistake | null {
  const keys = inputs.values['more-onTheWay'];
  if (!/^\d{4,5}$/.test(keys)) return null;
  const meant = exactProduct(Number(keys), 0.01);
  return {
    ...missingPoint('more-onTheWay', Number(keys), meant, unit),
    values: typedOnTheWay('more-onTheWay', inFull(meant, 2), inputs),
  };
}

function bareTarget({
  parser,
  forecast,
  road,
  path,
}: Analysis): UnitMistake | null {
  if (!forecast || !path.crew) return null;
  const { stationFt } = path.crew;
  const typedFt = Math.abs(
    (forecast.targets[0]?.stationFt ?? Infinity) - stationFt
  );
  return stationMistake(
    parser,
    [null, 'more-station'],
    [stationFt, null],
    (_fromFt, toFt) =>
      Math.abs(toFt - stationFt) < Math.min(typedFt, LONGEST_SHIFT_FT) &&
      road.pieces.slice(path.pieces.length).some((one) => reaches(one, toFt))
  );
}

function rateForOneInch(analysis: Analysis): UnitMistake | null {
  const { stage, latest, placed, inputs } = analysis;
  const counted = countedOf(analysis);
  const early =
    stage !== 'whole' &&
    placed.totals.byTicket &&
    (latest?.loads ?? 0) < LEAST_LOADS;
  const mistake = counted && !early && basisMistake(inputs.values);
  if (!mistake || inputs.values.rateBasis !== 'perSy') return null;
  const range =
    THICKER_LIFT[mistake.values.rateBasis === 'pcf' ? 'pcf' : 'perInch'];
  return isWithin(yieldOf(counted) ?? 0, range) ? mistake : null;
}

/** The unit slip that best explains a result that is far off. */
export function unitMistakeOf(analysis: Analysis): UnitMistake | null {
  return (
    perInchMistake(analysis.parser) ??
    totalSinceCheck(analysis) ??
    totalInPounds(analysis) ??
    pointMistake(analysis.parser, 'more-loadSize') ??
    onTheWayWithoutPoint(analysis) ??
    bareTarget(analysis) ??
    bareStations(analysis) ??
    totalWithoutPoint(analysis) ??
    rateForOneInch(analysis)
  );
}
