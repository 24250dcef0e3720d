import { format } from '@/calculation/domain/format';
import { words } from '@/core/words';
import { parseNumber } from '@/roadway/numbers';
import { inFull } from '@/roadway/rounding';
import { stationKeys } from '@/roadway/stations';

import type { Analysis } from '../../../domain/analysis';
import { rowWithId, upsert } from '../../../domain/row-changes';
import type { BarParser, RowChange, RowForm } from '../../../domain/row-kind';
import { laneFrom, type Run } from '../../../domain/runs';
import { NONE_ON_THE_WAY } from '../../../to-finish/domain/on-the-way';
import { checkBefore, chooseRun } from './choose-run';
import { countingLoads, loadRangeOf } from './last-load';

const text = words.checks;

/** The run that the bar's station is in, and whether that extends it. */
function readRun(
  parser: BarParser,
  analysis: Analysis,
  rowId: string | null,
  stationFt: number
): { run: Run; extended: boolean } | null {
  const { run, overrun, behind } = chooseRun(
    analysis,
    rowId,
    stationFt,
    parser.values['check-segment']
  );
  if (overrun && parser.values['check-extend'] === inFull(stationFt))
    return { run: overrun, extended: true };
  if (run === null) {
    const message = overrun
      ? text.pastEnd(format.station(overrun.segment.endStaFt))
      : analysis.runs.length > 0
        ? text.nowhere
        : text.noRun;
    parser.rejectOnLeaving('check-station', message);
    return null;
  }
  const last = checkBefore(analysis, rowId);
  if (behind && last)
    parser.warnOnLeaving(
      'check-station',
      text.behind(format.station(last.position.stationFt))
    );
  return { run, extended: false };
}

/** How many loads the check counts. Null in Total mode, or while it is in doubt. */
function readLoads(
  parser: BarParser,
  analysis: Analysis,
  rowId: string | null
): number | null {
  if (!analysis.placed.totals.byTicket) return null;
  const { counted, least, most, inDoubt } = loadRangeOf(analysis, rowId);
  const chosen = parser.values['check-through'];
  if (chosen !== '') return Math.min(most, Math.max(least, Number(chosen)));
  if (!inDoubt) return counted;
  parser.report({
    kind: 'needed',
    filled: true,
    field: 'check-through',
    label: text.lastLoad,
    message: text.whichLoad,
  });
  return null;
}

function extending(
  run: Run,
  endStaFt: number,
  { inputs }: Analysis
): RowChange {
  return inputs.values.section === 'constant'
    ? { rows: {}, values: { end: stationKeys(endStaFt, inputs.stationStyle) } }
    : {
        rows: {
          segment: upsert(inputs.rows.segment, { ...run.segment, endStaFt }),
        },
      };
}

/**
 * A new check means that its run is being paved now: no answer about its end
 * stands, and a lane that was listed earlier takes its true place in the list.
 */
function resuming(run: Run, analysis: Analysis): RowChange['rows'] {
  const { runs, inputs } = analysis;
  const current = checkBefore(analysis, null)?.position.run;
  const overtaken =
    current && run.index < current.index && run.checkedFt === null;
  const ahead = overtaken ? laneFrom(runs, run) : runs.slice(run.index);
  const ids = new Set(ahead.map(({ segment }) => segment.id));
  const { runEnd, segment } = inputs.rows;
  const kept = runEnd.some(({ id }) => ids.has(id))
    ? runEnd.filter(({ id }) => !ids.has(id))
    : runEnd;
  if (!overtaken || ids.has(current.segment.id)) return { runEnd: kept };

  const others = segment.filter(({ id }) => !ids.has(id));
  others.splice(
    others.indexOf(current.segment) + laneFrom(runs, current).length,
    0,
    ...ahead.map((one) => one.segment)
  );
  return { runEnd: kept, segment: others };
}

export const CHECK_FORM: RowForm = {
  prefill({ inputs: { rows, values } }, { id }) {
    const row = rowWithId(rows.check, id);
    const total = parseNumber(values.total).unwrapOr(0);
    const grown = total > (rows.check.at(-1)?.runningTotal ?? 0);
    return {
      'check-station': row?.stationFt,
      'check-total': row ? row.runningTotal : grown ? total : null,
      'check-segment': row?.segmentId,
    };
  },

  firstField: () => 'check-station',

  skipped: (_values, prefill) =>
    prefill['check-total'] ? ['check-total'] : [],

  read(parser, analysis, rowId) {
    const { values, rows } = analysis.inputs;
    const old = rowWithId(rows.check, rowId);
    const stationFt = parser.number('check-station');
    const entered = analysis.placed.totals.byTicket
      ? null
      : parser.number('check-total');
    const chosen =
      stationFt === null ? null : readRun(parser, analysis, rowId, stationFt);
    const loads = readLoads(parser, analysis, rowId);
    if (stationFt === null || chosen === null) return null;

    // The total follows the running total up, and follows its correction.
    const total = parseNumber(values.total).unwrapOr(0);
    const follows =
      entered !== null && (entered > total || old?.runningTotal === total);
    return ({ id, order, now }) => {
      const { run, extended } = chosen;
      const extension = extended ? extending(run, stationFt, analysis) : null;
      const check = {
        ...{ id, order, loggedAt: now, ...old, stationFt },
        segmentId: run.segment.id,
        runningTotal: entered ?? old?.runningTotal ?? null,
      };
      const changed = {
        ...rows,
        ...(!old && resuming(run, analysis)),
        ...extension?.rows,
        check: upsert(rows.check, check),
      };
      return {
        rows:
          loads === null ? changed : countingLoads(changed, check.order, loads),
        values: {
          ...extension?.values,
          ...(follows && { total: inFull(entered), ...NONE_ON_THE_WAY }),
          ...(!old && { finished: false }),
        },
      };
    };
  },
};
