import memoizeOne from 'memoize-one';

import {
  createParser,
  type FieldParser,
} from '@/calculation/domain/field-parser';
import { format } from '@/calculation/domain/format';
import { readMaterial } from '@/calculation/domain/material/read';
import { sameInputs } from '@/calculation/domain/tool';
import { words } from '@/core/words';
import {
  type MaterialParams,
  type QuantityUnit,
  unitOf,
} from '@/roadway/materials';
import { shortStation } from '@/roadway/stations';

import { MORE_NAMES, YIELD_FIELDS, type YieldValues } from '../record/fields';
import type { YieldInputs } from '../record/rows';
import { roadOf } from '../road/ahead';
import { withoutGaps } from '../road/gaps';
import { type Path, trace } from '../road/path';
import { goingOn, type Place, type Planned } from '../road/plan';
import { readAreas } from './areas';
import {
  type Comparison,
  differenceOf,
  LOADS_OFF,
  missOf,
  UNKNOWN,
  USUAL_LOAD,
  yieldOf,
} from './comparison';
import { type Forecast, readForecast } from './forecast';
import { type Placed, readPlaced } from './placed';
import { readSection } from './section';
import {
  type Mark,
  needingRoad,
  soFarAt,
  type Tally,
  tallyUp,
} from './tallies';
import { type Surfaces, type Theory, theoryOf } from './theory';

/** With no check, a result under this may be a thin mat or a shift in progress. */
const SHORT_BELOW_PCT = 90;
/** One over this may be a thick mat, or work that went on past its plan. */
const FAR_ABOVE_PCT = 115;

/** Every number in a Yield check, before rounding and wording. */
export interface Analysis extends Surfaces {
  readonly inputs: YieldInputs;
  readonly parser: FieldParser<YieldValues>;
  readonly unit: QuantityUnit;
  readonly asphalt: boolean;
  readonly params: MaterialParams | null;
  readonly path: Path;
  /** Null while the material or the section is unknown. */
  readonly theory: Theory | null;
  readonly placed: Placed;
  readonly marks: readonly Mark[];
  /** The first row that does not fit. Nothing is counted until it is mended. */
  readonly flawed: Mark | undefined;
  /** The last check, while nothing is flawed. */
  readonly latest: Tally | null;
  /**
   * - `whole`: the work is finished or, with no check, comes near its plan.
   * - `paving`: it is going on, as the log shows or the user has said.
   * - `unsaid`: it is short with no check, and only the user can say which.
   */
  readonly stage: 'whole' | 'paving' | 'unsaid';
  /** To the finish or, with no check, to the plan's end. Otherwise null. */
  readonly whole: Tally | null;
  /** What stands so far: the whole or, mid-shift, up to the latest check. */
  readonly counted: Tally | null;
  readonly forecast: Forecast | null;
}

/** What a row that does not fit says of itself. */
export function flawText({ point, flaw }: Mark): string | null {
  if (flaw === null || flaw === 'lost') return null;
  const text = words.road.flaws[flaw];
  if (typeof text === 'string') return text;
  return text(shortStation(point.from?.stationFt ?? 0));
}

function reportFlaw(parser: FieldParser<YieldValues>, mark: Mark): void {
  const { kind, row } = mark.point;
  const message = flawText(mark);
  if (message === null) return;
  const name = words.rows.name[kind];
  parser.report({
    kind: 'invalid',
    label:
      row.stationFt === null
        ? name
        : words.road.rowAt(name, format.station(row.stationFt)),
    message,
    row: { kind, id: row.id },
  });
}

/** Whether the plan has room for half a load more, or far more than was placed. */
function isShort(whole: Comparison, { totals }: Placed): boolean {
  const room = -(differenceOf(whole) ?? 0);
  return (
    room >= (totals.usual ?? Infinity) / 2 ||
    (Boolean(whole.net) && (yieldOf(whole) ?? Infinity) < SHORT_BELOW_PCT)
  );
}

function workOut(inputs: YieldInputs): Analysis {
  const { values, rows } = inputs;
  const parser = { ...createParser(YIELD_FIELDS, inputs), aside: MORE_NAMES };
  const params = readMaterial(parser);
  const section = readSection(parser, rows);
  const { plan, areasOnly } = section;
  const path = withoutGaps(trace(plan, rows));
  const road = roadOf(plan, path);
  const areas = readAreas(parser, rows.area, section);
  const placed = readPlaced(parser, rows);
  const { totals, gross, net } = placed;
  const total = totals.byTicket || inputs.typing === 'total' ? null : gross;
  const tallies = tallyUp({ path, road, areas, totals, total, net });
  const marks = needingRoad(tallies.marks);

  const flawed = areasOnly ? undefined : marks.find(({ flaw }) => flaw);
  if (flawed) reportFlaw(parser, flawed);
  const known = plan.length > 0 || areasOnly;
  const theory = known ? theoryOf({ plan, road, areas }, params) : null;
  const sound = known && !flawed;
  const check = marks.findLast(({ point }) => point.kind === 'check');
  const latest = sound && !totals.overdrawn ? (check?.tally ?? null) : null;

  const [finish] = rows.finish;
  const bounded =
    (finish?.stationFt ?? null) !== null || !(road.endless || check);
  const whole = sound && bounded ? tallies.whole : null;
  const short = whole !== null && isShort(soFarAt(whole, theory), placed);
  const going =
    !bounded ||
    values.stillPaving ||
    (short && (marks.length > 0 || Number(values['more-askedFor']) > 0));
  const stage = finish
    ? 'whole'
    : going
      ? 'paving'
      : short
        ? 'unsaid'
        : 'whole';

  return {
    inputs,
    parser,
    params,
    unit: unitOf(values.material),
    asphalt: values.material === 'asphalt',
    plan,
    path,
    road,
    areas,
    theory,
    placed,
    marks,
    flawed,
    latest,
    stage,
    whole,
    counted: stage === 'whole' ? whole : latest,
    forecast: finish
      ? null
      : readForecast(parser, {
          path,
          road,
          theory: sound && (latest || !check) ? theory : null,
          placed,
          latest,
          lastMark: marks.at(-1),
        }),
  };
}

/** A row is tried, asked about and then added, all on the same inputs. */
export const analyse: (inputs: YieldInputs) => Analysis = memoizeOne(
  workOut,
  ([one], [other]) =>
    sameInputs(one, other) &&
    one.typing === other.typing &&
    one.stationStyle === other.stationStyle
);

/** The whole section's figures, as far as they are known. */
export function wholeOf({ whole, theory, placed }: Analysis): Comparison {
  return whole ? soFarAt(whole, theory) : { ...UNKNOWN, net: placed.net };
}

/** What counts so far, if anything does. */
export function countedOf({ counted, theory }: Analysis): Comparison | null {
  return counted && soFarAt(counted, theory);
}

/**
 * Where the loads end, if the work may have gone on past its plan: mid-shift, or
 * where nobody has said that it is finished and it is far over.
 */
export function ranOnTo(analysis: Analysis): Place | null {
  const { stage, forecast, placed, unit } = analysis;
  const whole = wholeOf(analysis);
  const far =
    (yieldOf(whole) ?? 0) > FAR_ABOVE_PCT &&
    missOf(whole) > LOADS_OFF * (placed.totals.usual ?? USUAL_LOAD[unit]);
  return stage !== 'whole' || far ? (forecast?.overrun ?? null) : null;
}

/** The segment that is going down: as far along the crew's lane as the loads should have come. */
export function segmentInHand({
  path: { crew },
  forecast,
}: Analysis): Planned | undefined {
  const reach = forecast?.shouldReach;
  const place = reach?.segment.lane === crew?.segment.lane ? reach : crew;
  return place ? goingOn(place).segment : undefined;
}

/** Mid-shift, whether there is road in the crew's lane, or there are loads that must be on it. */
export function isBegun({ path, stage, placed, forecast }: Analysis): boolean {
  const laying = placed.totals.byTicket && (forecast?.sinceCheck ?? 0) > 0;
  return (
    stage !== 'whole' &&
    (laying ||
      path.pieces.some((one) => one.segment.lane === path.crew?.segment.lane))
  );
}

export function isFinished({ inputs }: Analysis): boolean {
  return inputs.rows.finish.length > 0;
}
