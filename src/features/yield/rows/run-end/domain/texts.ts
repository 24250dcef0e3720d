import { format } from '@/calculation/domain/format';
import { words } from '@/core/words';

import type { Analysis } from '../../../domain/analysis';
import { numberedTable, type RowTexts } from '../../../domain/row-kind';
import { isSound } from '../../../domain/running-checks';
import { type Run, runName } from '../../../domain/runs';

const text = words.runEnd;

/** The runs whose end is an event of the shift, and not just a join. */
function endedRuns({ runs, checks, inputs }: Analysis): Run[] {
  const current = checks.filter(isSound).at(-1)?.position.run.index ?? -1;
  return runs.filter((run) => {
    const carriedOn = runs[run.index + 1]?.continues;
    switch (run.extent) {
      case 'whole':
        return (
          run.end !== undefined && !(carriedOn && runs[run.index + 1]?.lengthFt)
        );
      case 'open':
        return !carriedOn && (run.index < current || inputs.values.finished);
      case 'unreached':
        return !run.continues || runs[run.index - 1]?.extent === 'whole';
      default:
        return true;
    }
  });
}

function outcomeText(run: Run): string {
  if (run.extent === 'unknown') return text.needed;
  if (run.extent === 'unreached') return text.unreached;
  return run.extent === 'whole'
    ? text.asPlanned(format.station(run.endStaFt))
    : text.stopped(format.station(run.endStaFt));
}

export const RUN_END_TEXTS: RowTexts = {
  /** Just before the first check on a later run. */
  places(analysis) {
    const sound = analysis.checks.filter(isSound);
    return endedRuns(analysis).map(({ index }) => {
      const later = sound.find(({ position }) => position.run.index > index);
      return (later?.check.order ?? Number.MAX_SAFE_INTEGER) - 0.25;
    });
  },

  listText(analysis, index) {
    const run = endedRuns(analysis)[index];
    if (!run) return undefined;
    const outcome = outcomeText(run);
    return {
      id: run.segment.id,
      mark: 'finish',
      tint: 'grey',
      title: runName(run, analysis.inputs.values),
      ...(run.extent === 'unknown'
        ? { warning: outcome }
        : { detail: outcome }),
    };
  },

  table: (analysis) =>
    numberedTable(
      'runEnd',
      [words.rows.columns.run, words.rows.columns.end],
      endedRuns(analysis).map((run) => [
        runName(run, analysis.inputs.values),
        outcomeText(run),
      ])
    ),
};
