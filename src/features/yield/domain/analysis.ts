import {
  createParser,
  type FieldParser,
} from '@/calculation/domain/field-parser';
import { format } from '@/calculation/domain/format';
import { readMaterial } from '@/calculation/domain/material/read';
import { words } from '@/core/words';
import {
  type MaterialParams,
  type QuantityUnit,
  unitOf,
} from '@/roadway/materials';

import type { Comparison } from './comparison';
import { YIELD_FIELDS, type YieldValues } from './fields';
import { type Placed, readPlaced } from './placed';
import {
  isSound,
  placeChecks,
  type PlacedCheck,
  type SoundCheck,
} from './running-checks';
import {
  areaOf,
  planOf,
  type PlanQuantities,
  readSection,
  type Run,
} from './section';
import { readToFinish, type ToFinish } from './to-finish';
import type { YieldInputs } from './tool';

/** Every number in a Yield check, before rounding and wording. */
export interface Analysis {
  readonly inputs: YieldInputs;
  readonly parser: FieldParser<YieldValues>;
  readonly unit: QuantityUnit;
  readonly asphalt: boolean;
  readonly params: MaterialParams | null;
  readonly runs: readonly Run[];
  readonly plan: PlanQuantities | null;
  readonly placed: Placed;
  readonly whole: Comparison;
  readonly checks: readonly PlacedCheck[];
  /** The last check, if it is sound. An earlier one never stands in for it. */
  readonly latest: SoundCheck | null;
  readonly toFinish: ToFinish | null;
}

export function analyse(inputs: YieldInputs): Analysis {
  const { values, rows } = inputs;
  const parser = createParser(YIELD_FIELDS, inputs);
  const params = readMaterial(parser);
  const runs = readSection(parser, rows.segment);
  const plan = planOf(runs, params);
  const placed = readPlaced(parser, rows);

  const total =
    placed.totals.byTicket || inputs.typing === 'total' ? null : placed.gross;
  const checks = placeChecks(rows.check, runs, placed.totals, total);
  const last = checks.at(-1);
  if (last?.flaw && runs.length > 0 && !values.finished) {
    parser.report({
      kind: 'invalid',
      label: words.checks.at(format.station(last.check.stationFt)),
      message: words.checks.flaws[last.flaw],
      row: { kind: 'check', id: last.check.id },
    });
  }
  const latest =
    last && isSound(last) && !placed.totals.overdrawn ? last : null;
  const { gross, net } = placed;

  return {
    ...{ inputs, parser, params, runs, plan, placed, checks, latest },
    unit: unitOf(values.material),
    asphalt: values.material === 'asphalt',
    whole: { areaSf: areaOf(runs), theoretical: plan?.total ?? null, net },
    toFinish:
      values.finishOpen && last
        ? readToFinish(parser, { runs, plan, latest, gross, net })
        : null,
  };
}
