import type { UnitMistake } from '@/calculation/domain/outcome';
import { words } from '@/core/words';
import { shortStation } from '@/roadway/stations';

import type { Analysis } from '../analysis';
import { LOADS_OFF } from '../analysis/comparison';
import { between } from '../analysis/tallies';
import { countingLoads } from './last-load';

/** The last check has far more road than loads, and the tickets entered after it would make that up. */
export function lateLoads({
  latest,
  theory,
  placed,
  inputs,
}: Analysis): UnitMistake | null {
  const { tickets, usual } = placed.totals;
  const check = inputs.rows.check.at(-1);
  if (!latest || !check || !usual || latest.loads === tickets.length)
    return null;
  const { theoretical, net } = between(latest.previous, latest, theory);
  const short = (theoretical ?? 0) - (net ?? 0);
  const count = Math.round(short / usual);
  const ownLoads = latest.loads > (latest.previous?.loads ?? 0);
  if (count < 1 || count > tickets.length - latest.loads) return null;
  if (ownLoads && (short <= LOADS_OFF * usual || short < (net ?? 0) / 2))
    return null;
  const text = words.checks.lateLoads;
  return {
    text: text.question(count, shortStation(check.stationFt)),
    label: text.mend,
    done: text.done(count),
    values: {},
    rows: countingLoads(inputs.rows, check.id, latest.loads + count),
  };
}
