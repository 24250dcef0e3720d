import {
  createParser,
  type FieldParser,
} from '@/calculation/domain/field-parser';
import { format } from '@/calculation/domain/format';
import { readMaterial } from '@/calculation/domain/material/read';
import { total } from '@/core/helpers/lists';
import { words } from '@/core/words';
import {
  type MaterialParams,
  type QuantityUnit,
  unitOf,
} from '@/roadway/materials';
import { signOf } from '@/roadway/sections';

import { type PlacedArea, readAreas } from '../rows/area/domain/layout';
import { readToFinish, type ToFinish } from '../to-finish/domain/forecast';
import { type Comparison, differenceOf, UNKNOWN, yieldOf } from './comparison';
import { YIELD_FIELDS, type YieldValues } from './fields';
import { type LastPaved, lastPavedOf } from './last-paved';
import { type Placed, readPlaced } from './placed';
import { planOf, type PlanQuantities, wholeQuantity } from './plan';
import {
  isSound,
  placeChecks,
  type PlacedCheck,
  soFarAt,
  type SoundCheck,
} from './running-checks';
import { layOut, type Run, runName } from './runs';
import { readSection } from './section';
import type { YieldInputs } from './tool';

/**
 * With no check to go by, tickets are a shift in progress while the plan has
 * room for half a load more, or they come to under this share of it. Only the
 * user can say that it is finished.
 */
const IN_PROGRESS_BELOW_PCT = 90;

/** Every number in a Yield check, before rounding and wording. */
export interface Analysis {
  readonly inputs: YieldInputs;
  readonly parser: FieldParser<YieldValues>;
  readonly unit: QuantityUnit;
  readonly asphalt: boolean;
  readonly params: MaterialParams | null;
  readonly runs: readonly Run[];
  readonly areas: readonly PlacedArea[];
  /** Null while the material, the section or where a run stopped is unknown. */
  readonly plan: PlanQuantities | null;
  readonly placed: Placed;
  /** The section with its extra areas. Mid-shift it includes the road ahead. */
  readonly whole: Comparison;
  readonly checks: readonly PlacedCheck[];
  /** The last check, if it is sound. An earlier one never stands in for it. */
  readonly latest: SoundCheck | null;
  /** Paving is still going on, so `whole` gives no yield. */
  readonly unfinished: boolean;
  /** What stands so far: the whole or, mid-shift, up to the latest check. */
  readonly counted: Comparison | null;
  readonly lastPaved: LastPaved | null;
  readonly toFinish: ToFinish | null;
}

/** Reports the first run whose end only the user can give. True if there is one. */
function reportUnknownEnd(
  parser: FieldParser<YieldValues>,
  runs: readonly Run[]
): boolean {
  const run = runs.find(({ extent }) => extent === 'unknown');
  if (!run) return false;
  parser.report({
    kind: 'needed',
    filled: true,
    label: runName(run, parser.values),
    message: words.runEnd.needed,
    row: { kind: 'runEnd', id: run.segment.id },
  });
  return true;
}

function reportFlaw(
  parser: FieldParser<YieldValues>,
  last: PlacedCheck | undefined
): void {
  if (!last?.flaw) return;
  parser.report({
    kind: 'invalid',
    label: words.checks.at(format.station(last.check.stationFt)),
    message: words.checks.flaws[last.flaw],
    row: { kind: 'check', id: last.check.id },
  });
}

export function analyse(inputs: YieldInputs): Analysis {
  const { values, rows } = inputs;
  const { finished } = values;
  const parser = createParser(YIELD_FIELDS, inputs);
  const params = readMaterial(parser);
  const section = readSection(parser, rows);
  const layout = layOut(
    section.segments,
    rows.check,
    rows.runEnd,
    finished,
    signOf(values.direction)
  );
  const { runs } = layout;
  const areas = readAreas(parser, rows, section, layout);
  const placed = readPlaced(parser, rows);
  const { totals, gross, net } = placed;

  // A check that has lost its segment leaves loads with no road under them.
  const orphaned =
    !finished && runs.length > 0 && layout.positions.includes('noSegment');
  const known =
    !reportUnknownEnd(parser, runs) &&
    !orphaned &&
    (runs.length > 0 || section.areasOnly);
  const plan = known ? planOf({ runs, areas }, params) : null;
  const checks = placeChecks(
    rows.check,
    layout,
    areas,
    totals,
    totals.byTicket || inputs.typing === 'total' ? null : gross
  );
  const last = checks.at(-1);
  const orphan = checks.find(({ flaw }) => flaw === 'noSegment');
  if (runs.length > 0 && !finished)
    reportFlaw(parser, last?.flaw ? last : orphan);
  const latest =
    known && last && isSound(last) && !totals.overdrawn ? last : null;

  const endless =
    checks.length === 0 && runs.some(({ extent }) => extent === 'open');
  if (endless && net !== null && runs[0]?.extent === 'open')
    parser.value('direction');
  const whole =
    !known || endless
      ? { ...UNKNOWN, net }
      : {
          areaSf: total([...runs, ...areas].map(({ areaSf }) => areaSf)),
          theoretical: plan && wholeQuantity(plan),
          net,
        };
  const roomLeft =
    -(differenceOf(whole) ?? 0) >= (totals.usual ?? Infinity) / 2;
  const farShort =
    totals.byTicket &&
    (roomLeft || (yieldOf(whole) ?? Infinity) < IN_PROGRESS_BELOW_PCT);
  const unfinished = !finished && (checks.length > 0 || endless || farShort);

  const numbers = {
    runs,
    areas,
    plan,
    placed,
    checks,
    latest,
    whole,
    unfinished,
  };
  return {
    ...{ inputs, parser, params, ...numbers },
    unit: unitOf(values.material),
    asphalt: values.material === 'asphalt',
    counted: unfinished ? latest && soFarAt(latest, plan) : whole,
    lastPaved: lastPavedOf(numbers),
    toFinish: finished ? null : readToFinish(parser, numbers),
  };
}
