import type { ReactNode } from 'react';

import { EditorScreen } from '@/calculation/presentation/editor-screen';
import { Choice } from '@/calculation/presentation/form/choice';

import { YIELD_TOOL } from '../../domain/tool';
import { JobActions } from '../../job/presentation/job-actions';
import { JobFields } from '../../job/presentation/job-fields';
import { useJobStore } from '../../job/presentation/job-store';
import { ToDate } from '../../job/presentation/to-date';
import { EntryBar, EntryBarInForm } from '../entry-bar';
import { ROW_ENTRY } from '../row-commands';
import { Log } from './_log';
import { LogActions } from './_log-actions';
import { SetUp } from './_set-up';

export function YieldScreen(): ReactNode {
  const jobs = useJobStore();
  return (
    <EditorScreen
      tool={YIELD_TOOL}
      rowEntry={ROW_ENTRY}
      details={<JobFields jobs={jobs} />}
      results={<ToDate jobs={jobs} />}
      toDate={jobs.toDate}
      actions={<JobActions />}
      entryBar={<EntryBar />}
    >
      <SetUp />
      <LogActions />
      <Choice name="direction" />
      <EntryBarInForm />
      <Log />
    </EditorScreen>
  );
}
