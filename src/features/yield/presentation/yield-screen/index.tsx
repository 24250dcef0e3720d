import type { ReactNode } from 'react';

import { EditorScreen } from '@/calculation/presentation/editor-screen';

import { YIELD_TOOL } from '../../domain/tool';
import { ROW_ENTRY } from '../commands/rows';
import { EntryBar, EntryBarInForm } from '../entry-bar';
import { OpenDoubt } from '../job/doubts';
import { EarlyDate } from '../job/early-date';
import { JobFields } from '../job/job-fields';
import { useJobStore } from '../job/job-store';
import { Spreadsheets } from '../job/spreadsheets';
import { ToDate } from '../job/to-date';
import { Log } from './_log';
import { Direction, LogActions } from './_log-actions';
import { SetUp } from './_set-up';

export function YieldScreen(): ReactNode {
  const jobs = useJobStore();
  return (
    <EditorScreen
      tool={YIELD_TOOL}
      rowEntry={ROW_ENTRY}
      details={<JobFields jobs={jobs} />}
      results={<ToDate jobs={jobs} />}
      reportBlocks={jobs.toDate}
      actions={<Spreadsheets jobs={jobs} scope="day" />}
      entryBar={<EntryBar />}
    >
      <OpenDoubt jobs={jobs} />
      <SetUp />
      <EarlyDate />
      <LogActions jobs={jobs} />
      <Direction />
      <EntryBarInForm />
      <Log />
    </EditorScreen>
  );
}
