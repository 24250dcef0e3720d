import { okAsync, type ResultAsync } from 'neverthrow';

import {
  type Calculation,
  filingOf,
  type Summary,
  titleOf,
} from '@/calculation/domain/calculation';
import { materialValuesOf } from '@/calculation/domain/common-fields';
import { inputsOf } from '@/calculation/domain/form-values';
import { format } from '@/calculation/domain/format';
import { isDensityUnchosen } from '@/calculation/domain/material/density';
import { liftText, ownRateOf } from '@/calculation/domain/material/lift';
import type { Repository } from '@/calculation/domain/repository';
import { type Tool, toolWithId } from '@/calculation/domain/tool';
import type { Fault } from '@/core/faults';
import { daysAfter } from '@/core/helpers/dates';
import { dotted } from '@/core/helpers/lists';
import { words } from '@/core/words';
import type { Material } from '@/roadway/materials';
import { inFull } from '@/roadway/rounding';
import {
  shortStation,
  stationKeys,
  type StationStyle,
} from '@/roadway/stations';

import type { DistanceValues } from './fields';

/** A check further down Home's list than this is no longer recent. */
const RECENT_RECORDS = 100;

/** What an estimate can take from a Yield check, and how to name it. */
export interface CarryOver {
  readonly title: string;
  readonly from: string;
  readonly layer: string;
  readonly material: Material;
  readonly values: Partial<DistanceValues>;
}

function carryOverOf(
  tool: Tool,
  record: Calculation,
  style: StationStyle
): CarryOver | null {
  const inputs = inputsOf(tool, record, style);
  const outcome = tool.evaluate(inputs);
  const point = outcome.stoppedAt?.();
  if (!point) return null;
  const { values } = inputs;
  const { stationFt, direction, widthFt, depthIn, label } = point;
  const ownRate = ownRateOf(point, values);
  // A field that the check hid must not replace a default from Settings.
  const used = Object.entries(materialValuesOf(values)).filter(([name]) =>
    outcome.fields.includes(name)
  );
  return {
    title: titleOf(tool, values, record.createdAt),
    from: words.distance.carryOn(
      shortStation(stationFt),
      words.choices.direction[direction]
    ),
    layer: dotted([
      label,
      format.input(widthFt, words.units.ft),
      liftText(point, values),
    ]),
    material: values.material,
    values: {
      ...Object.fromEntries(used),
      ...(isDensityUnchosen(values) && { densityUnchosen: true }),
      ...(ownRate !== null && { rateBasis: 'perSy', rate: inFull(ownRate) }),
      start: stationKeys(stationFt, style),
      filledAt: inFull(stationFt),
      width: inFull(widthFt),
      ...(depthIn !== null && { depth: inFull(depthIn) }),
      direction,
      ...(point.changeFt !== undefined && {
        planChange: inFull(point.changeFt),
      }),
      ...(point.overPct && { checkOver: inFull(point.overPct) }),
    },
  };
}

/** The latest day's check, or one still in progress from the day before. A Save alone brings none forward. */
function currentOf(
  tool: Tool,
  checks: readonly Summary[]
): Summary | undefined {
  const dated = checks
    .map((summary) => ({
      summary,
      date: filingOf(tool, summary.inputs, summary.createdAt).date,
    }))
    .sort((one, other) =>
      `${other.date} ${other.summary.createdAt}`.localeCompare(
        `${one.date} ${one.summary.createdAt}`
      )
    );
  const [latest] = dated;
  const going = dated.find(
    ({ summary, date }) =>
      summary.result.unfinished && daysAfter(date, 1) >= (latest?.date ?? '')
  );
  return (going ?? latest)?.summary;
}

/** From the current Yield check. Null if it has no road yet. */
export function loadCarryOver(
  repository: Repository,
  tools: readonly Tool[],
  style: StationStyle
): ResultAsync<CarryOver | null, Fault> {
  const tool = toolWithId(tools, 'yield');
  return repository.list(RECENT_RECORDS).andThen((listed) => {
    const current = currentOf(
      tool,
      listed.flatMap(({ summary }) =>
        summary?.tool === tool.id ? summary : []
      )
    );
    return current
      ? repository
          .load(current.id)
          .map((record) => carryOverOf(tool, record, style))
      : okAsync(null);
  });
}
