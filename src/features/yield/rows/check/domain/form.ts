import { format } from '@/calculation/domain/format';
import { words } from '@/core/words';
import { parseNumber } from '@/roadway/numbers';
import { inFull } from '@/roadway/rounding';
import { parseStation, shortStation } from '@/roadway/stations';

import type { Analysis } from '../../../domain/analysis';
import { rowWithId, upsert } from '../../../domain/row-changes';
import type { BarParser, RowForm } from '../../../domain/row-kind';
import { type Run } from '../../../domain/runs';
import { NONE_ON_THE_WAY } from '../../../to-finish/domain/on-the-way';
import { checkBefore, chooseRun } from './choose-run';
import { countingLoads, loadRangeOf } from './last-load';
import { correcting, extending, pavingNow } from './run-changes';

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

/** A bare `110` is far likelier to be 110+00 where that is five times nearer. */
function likelyMeant(
  keys: string,
  analysis: Analysis,
  rowId: string | null
): number | null {
  const typed = parseStation(keys, analysis.inputs.stationStyle).unwrapOr(null);
  const fromFt =
    checkBefore(analysis, rowId)?.position.stationFt ??
    analysis.runs[0]?.segment.startStaFt;
  if (typed === null || fromFt === undefined || !/^\d+$/.test(keys))
    return null;
  return Math.abs(typed * 100 - fromFt) * 5 < Math.abs(typed - fromFt)
    ? typed * 100
    : null;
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

  interpret: (values) =>
    values['check-meant'] === 'station-meant'
      ? { 'check-station': `${values['check-station']}+00` }
      : {},

  question(values, analysis, rowId) {
    const keys = values['check-station'];
    const meant =
      values['check-meant'] || rowId
        ? null
        : likelyMeant(keys, analysis, rowId);
    if (meant === null) return undefined;
    const [typed, whole] = [shortStation(Number(keys)), shortStation(meant)];
    return {
      field: 'check-station',
      title: text.meant.title(whole),
      message: text.meant.message(typed),
      answers: [
        { id: 'station-meant', label: text.meant.use(whole) },
        { id: 'station-typed', label: text.meant.keep(typed) },
      ],
      answeredIn: 'check-meant',
    };
  },

  /** A total that came from this check goes back to the one before. */
  onRemove({ inputs: { rows, values } }, rowId) {
    const [before, last] = [rows.check.at(-2), rows.check.at(-1)];
    const raised =
      last?.id === rowId &&
      last.runningTotal !== null &&
      inFull(last.runningTotal) === values.total;
    return raised
      ? { total: before?.runningTotal ? inFull(before.runningTotal) : '' }
      : {};
  },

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
      const extension = extended ? extending(run, analysis) : null;
      const paving = old ? null : pavingNow(run, stationFt, id, analysis);
      const check = {
        ...{ id, order, loggedAt: now, ...old, stationFt },
        segmentId: paving?.segmentId ?? run.segment.id,
        runningTotal: entered ?? old?.runningTotal ?? null,
      };
      const changed = {
        ...rows,
        ...(old ? correcting(old, stationFt, analysis) : paving?.rows),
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
