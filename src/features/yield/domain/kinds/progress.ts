import { readingOf } from '@/calculation/domain/material/density';
import type { OpenChoice } from '@/calculation/domain/outcome';
import { newId } from '@/core/helpers/new-id';
import { words } from '@/core/words';

import { type Analysis, wholeOf } from '../analysis';
import { stampFor } from '../record/log';
import { differenceHeadline, reachHeadline } from '../wording/headline';
import { finishingAsPlanned } from './finish';

const { checks } = words;

/** A short result with no check: its yield if finished, and its station if not. */
export function progressChoice(analysis: Analysis): OpenChoice | null {
  if (analysis.stage !== 'unsaid') return null;
  const { inputs } = analysis;
  const finished = differenceHeadline(wholeOf(analysis), analysis);
  const going = reachHeadline(analysis) ?? {
    figure: words.rows.noneYet,
    rest: '',
  };
  return (
    finished && {
      question: checks.isItFinished,
      field: 'total',
      options: [
        {
          id: 'progress-finished',
          heading: checks.finished,
          reading: readingOf(finished),
          change: () => finishingAsPlanned(analysis, stampFor(inputs, newId)),
        },
        {
          id: 'progress-paving',
          heading: checks.stillGoing(inputs.values.material),
          reading: readingOf(going),
          change: () => ({ values: { stillPaving: true } }),
        },
      ],
    }
  );
}
