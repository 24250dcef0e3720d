import { format } from '@/calculation/domain/format';
import type { UnitMistake } from '@/calculation/domain/outcome';
import { words } from '@/core/words';
import { exactSum } from '@/roadway/rounding';
import { shortStation } from '@/roadway/stations';

import type { Analysis } from '../analysis';
import { differenceOf } from '../analysis/comparison';
import { between } from '../analysis/tallies';
import { sumBetween } from '../analysis/theory';
import type { Check } from '../record/check';
import { countBefore, placedBefore } from '../record/log';
import { rowWithId } from '../record/rows';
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
  if (ownLoads && short < Math.max(usual * 0.75, (net ?? 0) / 4)) return null;
  const text = words.checks.lateLoads;
  return {
    text: text.question(count, shortStation(check.stationFt)),
    label: text.mend,
    done: text.done(count),
    values: {},
    rows: countingLoads(inputs.rows, check.id, latest.loads + count),
  };
}

/** The latest check whose stretch is over by enough to have held a quantity that was entered late. */
function checkOverBy(
  taken: number,
  { marks, theory, placed, inputs }: Analysis
): Check | undefined {
  const checks = marks.filter(({ point }) => point.kind === 'check');
  const over = checks.findLast((mark) => {
    const { tally } = mark;
    const by =
      (tally && differenceOf(between(tally.previous, tally, theory))) ?? 0;
    // Any night has some stretch a little over, so an earlier one must be over by about this much.
    return mark === checks.at(-1)
      ? by > taken / 2
      : by > (placed.totals.usual ?? 0) / 4 && Math.abs(by - taken) < taken / 2;
  });
  return rowWithId(inputs.rows.check, over?.point.row.id);
}

/** No load has come since the last check, so the extra areas entered after it may be in a stretch before. */
export function lateAreas(analysis: Analysis): UnitMistake | null {
  const { latest, theory, placed, areas } = analysis;
  const { rows } = analysis.inputs;
  if (!latest || !theory || latest.areas === areas.length) return null;
  const taken = sumBetween(theory.onAreas, latest.areas);
  const since = (placed.net ?? 0) - (latest.net ?? 0);
  if (since > 0 || rows.finish.length > 0) return null;
  const check = checkOverBy(taken, analysis) ?? rows.check.at(-1);
  if (!check || (latest.net ?? 0) <= 0) return null;
  const ids = rows.area.slice(latest.areas).map(({ id }) => id);
  const text = words.checks.lateAreas;
  return {
    text: text.question(ids.length, shortStation(check.stationFt)),
    label: words.checks.lateLoads.mend,
    done: text.done(ids.length),
    values: {},
    rows: placedBefore(rows, ids, check.order),
  };
}

/** A check has more loads than road, and what was deducted after the last, before any later ticket, would explain that. */
export function lateDeductions(analysis: Analysis): UnitMistake | null {
  const { latest, placed, unit } = analysis;
  const { rows } = analysis.inputs;
  const last = rows.check.at(-1);
  if (!latest || !last || rows.finish.length > 0) return null;
  const { tickets, inOrder } = placed.totals;
  const late = inOrder.slice(
    countBefore(inOrder, last.order),
    countBefore(inOrder, tickets[latest.loads]?.order ?? Infinity)
  );
  const taken = exactSum(late.map(({ quantity }) => quantity));
  const check = taken > 0 && checkOverBy(taken, analysis);
  if (!check) return null;
  const text = words.checks.lateDeductions;
  return {
    text: text.question(
      format.quantity(taken, unit),
      shortStation(check.stationFt)
    ),
    label: words.checks.lateLoads.mend,
    done: text.done(late.length),
    values: {},
    rows: placedBefore(
      rows,
      late.map(({ id }) => id),
      check.order
    ),
  };
}
