import type { ReactNode } from 'react';

import { EditorScreen } from '@/calculation/presentation/editor-screen';
import { Choice } from '@/calculation/presentation/form/choice';

import { YIELD_TOOL } from '../../domain/tool';
import { JobName } from '../../job/presentation/job-name';
import { PavingDate } from '../../job/presentation/paving-date';
import { EntryBar, EntryBarInForm } from '../entry-bar';
import { ROW_ENTRY } from '../row-commands';
import { Log } from './_log';
import { LogActions } from './_log-actions';
import { NewFromThis } from './_new-from-this';
import { SetUp } from './_set-up';

export function YieldScreen(): ReactNode {
  return (
    <EditorScreen
      tool={YIELD_TOOL}
      rowEntry={ROW_ENTRY}
      details={
        <>
          <JobName />
          <PavingDate />
        </>
      }
      actions={<NewFromThis />}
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
