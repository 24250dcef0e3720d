import { type ReactNode, useState } from 'react';

import { startFrom } from '@/calculation/presentation/editor/leaving';
import { useSaver } from '@/calculation/presentation/editor/saver';
import { FieldRow } from '@/calculation/presentation/form/field-row';
import { useServices } from '@/calculation/presentation/services';
import { Button } from '@/core/components/button';
import { HStack } from '@/core/components/layout';
import { words } from '@/core/words';

import { sameSection } from '../../domain/hand-over/templates';
import { afterClosing } from '../commands/commit';
import { analysisOf, useAnalysis, useYieldEditor } from '../use-yield';
import { CourseQuestion } from './_course-question';
import { openDay } from './_day-row';
import { Names } from './_names';
import { PavingDate } from './_paving-date';
import { type JobStore, keyOf } from './job-store';
import { type NextDaySteps, startNextDay } from './next-day';
import { useSavedDays } from './use-saved-days';

const LANE = { lane: { placeholder: words.job.lanePlaceholder } };

/** The job, its date, and what follows this day. The other days are read ahead of the results. */
export function JobFields({ jobs }: { readonly jobs: JobStore }): ReactNode {
  const editor = useYieldEditor();
  const services = useServices();
  const saver = useSaver();
  const saved = useSavedDays(jobs);
  const begun = useAnalysis(
    ({ plan, areas }) => plan.length + areas.length > 0
  );
  // A segment has its own label, and a check by itself needs none.
  const laned = useAnalysis(
    ({ inputs: { values } }) =>
      values.section === 'constant' && values.job + values.lane !== ''
  );
  const [asking, setAsking] = useState(false);

  const steps: NextDaySteps = {
    open: openDay,
    save: saver.save,
    start: (template) => void startFrom(editor, saver, services, template),
    askJob(then) {
      const { pad, form, view } = editor;
      setAsking(true);
      view.showForm();
      pad.focus('job');
      const stop = pad.store.subscribe(({ active }, before) => {
        if (active === 'job' || active === 'course' || before.active === null)
          return;
        stop();
        setAsking(false);
        if (active === null && keyOf(form.getValues()) !== null) then();
      });
    },
  };

  return (
    <>
      <Names asking={asking} />
      {laned && <FieldRow names={['lane']} options={LANE} />}
      <PavingDate />
      {saved?.isOk() && <CourseQuestion saved={saved.value} />}
      {begun && (
        <HStack>
          <Button
            testID="next-day"
            label={words.job.nextDay}
            glyph="nextDay"
            grow
            onPress={() =>
              asking ? editor.pad.close() : startNextDay(editor, jobs, steps)
            }
          />
          <Button
            testID="new-from-this"
            label={words.editor.newFrom}
            glyph="newFrom"
            grow
            onPress={() =>
              afterClosing(editor, () =>
                steps.start(sameSection(analysisOf(editor)))
              )
            }
          />
        </HStack>
      )}
    </>
  );
}
