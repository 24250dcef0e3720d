import { format } from '@/calculation/domain/format';
import { words } from '@/core/words';

import { type Analysis, isFinished, wholeOf } from '../../analysis';
import { yieldOf } from '../../analysis/comparison';
import { withoutItsMoves } from '../../road/moves';
import type { Proposal, RowChange } from '../kind';
import { analysisAfter, isOff } from './trial';

const text = words.gate;

/** The yield of finished work whose last stretch does not fit its loads. Otherwise null. */
export function doubtedYield(analysis: Analysis): string | null {
  const mark = analysis.marks.at(-1);
  return mark?.point.kind === 'finish' && isOff(mark, analysis)
    ? format.percent(yieldOf(wholeOf(analysis)))
    : null;
}

/** The change that takes the finish out of the log. */
export function resuming({ inputs: { rows }, path }: Analysis): RowChange {
  const id = rows.finish[0]?.id ?? '';
  return {
    rows: { ...withoutItsMoves(rows, path, id), finish: [] },
    values: { stillPaving: true },
  };
}

/** Loads that come after the finish are late tickets, until they are too many for its road. */
export function afterFinish(analysis: Analysis, change: RowChange): Proposal {
  if (!isFinished(analysis) || doubtedYield(analysis)) return change;
  const after = analysisAfter(analysis, change);
  const percent = doubtedYield(after);
  if (!percent) return change;
  return {
    title: text.finished,
    message: text.lateLoads(percent),
    answers: [
      {
        id: 'resume-paving',
        label: words.checks.reopen,
        change: { ...change, ...resuming(after) },
      },
      { id: 'stay-finished', label: text.stayFinished, change },
    ],
    cancel: words.common.cancel,
  };
}
