import type { ReactNode } from 'react';

import { Label } from '@/core/components/label';
import { VStack } from '@/core/components/layout';
import { ListPanel } from '@/core/components/list-panel';
import { Notice } from '@/core/components/notice';
import { dotted } from '@/core/helpers/lists';
import { words } from '@/core/words';

import { countedText, totalNotes } from '../../domain/hand-over/job/describe';
import {
  allDays,
  type Job,
  sumOf,
  withProblems,
} from '../../domain/hand-over/job/totals';
import { analysisOf, useYieldEditor } from '../use-yield';
import { DayRow } from './_day-row';
import type { JobStore } from './job-store';
import { Spreadsheets } from './spreadsheets';

interface DaysPanelProps {
  readonly job: Job;
  readonly jobs: JobStore;
}

/** Every day of the job, the newest first. */
export function DaysPanel({ job, jobs }: DaysPanelProps): ReactNode {
  const editor = useYieldEditor();
  const analysis = analysisOf(editor);
  const { values } = analysis.inputs;
  const days = allDays(job);
  const notes = totalNotes(days, analysis.unit).join('\n');
  const material = words.choices.material[values.material];

  return (
    <ListPanel
      title={words.job.days}
      onClose={() => editor.view.store.setState({ panel: null })}
      header={
        <VStack>
          <Label strong>
            {dotted([values.job.trim(), values.course.trim(), material])}
          </Label>
          {withProblems(days).length > 0 ? (
            <Notice kind="error" text={words.job.noTotal} />
          ) : (
            <Label testID="all-days" size="small">
              {words.common.named(
                words.job.allDays,
                countedText(sumOf(days), analysis.unit)
              )}
            </Label>
          )}
          {notes !== '' && (
            <Notice testID="all-days-note" kind="warning" text={notes} />
          )}
        </VStack>
      }
      items={[...days].reverse()}
      renderItem={(day) => (
        <DayRow testID="day-row" day={day} today={job.open} />
      )}
      footer={<Spreadsheets jobs={jobs} scope="job" />}
    />
  );
}
