import type { ReactNode } from 'react';

import type { Template } from '@/calculation/domain/tool';
import { startFrom } from '@/calculation/presentation/editor/start-from';
import { useServices } from '@/calculation/presentation/services';
import { Button } from '@/core/components/button';
import { words } from '@/core/words';

import type { Analysis } from '../../domain/analysis';
import { nextDay, sameSection } from '../../domain/hand-over/templates';
import { afterClosing } from '../commands/commit';
import { analysisOf, useYieldEditor } from '../use-yield';
import { DaySpreadsheet } from './_day-spreadsheet';

/** What follows a day's work: the office's tables, and the next calculation. */
export function JobActions(): ReactNode {
  const editor = useYieldEditor();
  const services = useServices();
  const { createdAt } = editor.store.getState().identity;

  function start(templateOf: (analysis: Analysis) => Template): void {
    // A check that is typed but not added may be where paving stopped.
    afterClosing(editor, () =>
      startFrom(editor, services, templateOf(analysisOf(editor)))
    );
  }

  return (
    <>
      <DaySpreadsheet />
      <Button
        testID="next-day"
        label={words.job.nextDay}
        glyph="nextDay"
        grow
        onPress={() =>
          start((analysis) =>
            nextDay(analysis, createdAt, new Date().toISOString())
          )
        }
      />
      <Button
        testID="new-from-this"
        label={words.editor.newFrom}
        glyph="newFrom"
        grow
        onPress={() => start(sameSection)}
      />
    </>
  );
}
