import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { Notice } from '@/core/components/notice';
import { dayOf, noonOn, sortableDateOf } from '@/core/helpers/dates';
import { words } from '@/core/words';

import { useAnalysis, useYieldEditor } from '../use-yield';

/** Next day may date a record tomorrow, and its date stands far down the form. */
export function EarlyDate(): ReactNode {
  const editor = useYieldEditor();
  const date = useAnalysis(({ placed, inputs }) =>
    placed.gross === null ? '' : inputs.values.pavingDate
  );
  const today = sortableDateOf(new Date());
  return (
    date > today && (
      <Notice
        testID="early-date"
        kind="warning"
        text={words.job.early(dayOf(noonOn(date)))}
      >
        <Button
          testID="date-today"
          label={words.job.useToday(dayOf(noonOn(today)))}
          look="raised"
          onPress={() => editor.edit({ values: { pavingDate: today } })}
        />
      </Notice>
    )
  );
}
