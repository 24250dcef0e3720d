import type { ReactNode } from 'react';

import { useFormValues } from '@/calculation/presentation/editor/form';
import { FigureGroups } from '@/calculation/presentation/form/figure-groups';
import { Button } from '@/core/components/button';
import { Section } from '@/core/components/layout';
import { Notice } from '@/core/components/notice';
import { dotted } from '@/core/helpers/lists';
import { words } from '@/core/words';

import { type Day, dayOf } from '../../domain/hand-over/job/day';
import { toDateGroups, toDateNotes } from '../../domain/hand-over/job/describe';
import {
  allDays,
  dateCount,
  daysToDate,
  jobAround,
  withProblems,
} from '../../domain/hand-over/job/totals';
import { moveOn } from '../commands/commit';
import { useDebouncedAnalysis, useYieldEditor } from '../use-yield';
import { DayRow } from './_day-row';
import { DaysPanel } from './_days-panel';
import { DoubtAnswers } from './doubts';
import { jobOf, type JobStore, keyOf } from './job-store';
import { useSavedDays } from './use-saved-days';

const text = words.job;
/** The rest are in the list of days. */
const MOST_PROBLEMS = 3;

interface TotalsProps {
  readonly jobs: JobStore;
  readonly saved: readonly Day[];
}

function Totals({ jobs, saved }: TotalsProps): ReactNode {
  const editor = useYieldEditor();
  const analysis = useDebouncedAnalysis();
  const job = jobAround(
    dayOf(analysis, editor.store.getState().identity),
    saved
  );
  const days = daysToDate(job);
  const broken = withProblems(days);
  const notes = toDateNotes(job, analysis.unit).join('\n');

  return (
    <Section
      testID="to-date"
      title={text.toDate}
      aside={dotted([analysis.inputs.values.job.trim(), job.open.course])}
    >
      {broken.length > 0 && (
        <Notice testID="to-date-error" kind="error" text={text.noTotal}>
          {broken.slice(0, MOST_PROBLEMS).map((day) => (
            <DayRow
              key={day.id}
              testID="day-problem"
              day={day}
              today={job.open}
            />
          ))}
          <DoubtAnswers job={job} jobs={jobs} />
        </Notice>
      )}
      <FigureGroups groups={toDateGroups(job, analysis)} />
      {broken.length === 0 && notes && (
        <Notice testID="to-date-note" kind="warning" text={notes} />
      )}
      <Button
        testID="job-days"
        label={text.showDays(dateCount(allDays(job)))}
        glyph="list"
        onPress={() =>
          moveOn(editor, () =>
            editor.view.showPanel(
              <DaysPanel job={jobOf(editor, saved)} jobs={jobs} />
            )
          )
        }
      />
    </Section>
  );
}

/** Previous, today and to date, for a calculation that is in a job. */
export function ToDate({ jobs }: { readonly jobs: JobStore }): ReactNode {
  const { form } = useYieldEditor();
  const inJob = useFormValues(form, (values) => keyOf(values) !== null);
  const saved = useSavedDays(jobs);
  if (!inJob) return null;
  if (!saved) return <Notice testID="to-date-loading" text={text.adding} />;
  if (saved.isOk()) return <Totals jobs={jobs} saved={saved.value} />;
  return (
    <Notice testID="to-date-error" kind="error" text={text.unread}>
      <Button
        label={words.common.tryAgain}
        look="raised"
        onPress={() => void jobs.load(form.getValues())}
      />
    </Notice>
  );
}
