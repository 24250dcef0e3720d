import type { ReactNode } from 'react';

import { EditorScreen } from '@/calculation/presentation/editor-screen';
import { MaterialFields } from '@/calculation/presentation/form/material-fields';
import { useSecondFrame } from '@/core/helpers/use-second-frame';

import { YIELD_TOOL } from '../../domain/tool';
import { JobName } from '../../job/presentation/job-name';
import { PavingDate } from '../../job/presentation/paving-date';
import { EntryBar } from '../entry-bar';
import { ROW_ENTRY } from '../row-commands';
import { useYieldEditor } from '../use-yield';
import { ChecksPart } from './_checks-part';
import { NewFromThis } from './_new-from-this';
import { DeductionsPart, PlacedPart } from './_placed-part';
import { SectionPart } from './_section-part';

/** With more rows than this, the result is shown a frame before the lists. */
const MANY_ROWS = 100;

function Parts(): ReactNode {
  const { rows } = useYieldEditor().store.getState();
  const many = rows.ticket.length + rows.segment.length > MANY_ROWS;
  return (
    useSecondFrame(many) && (
      <>
        <SectionPart />
        <PlacedPart />
        <DeductionsPart />
        <ChecksPart />
      </>
    )
  );
}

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
      <MaterialFields />
      <Parts />
    </EditorScreen>
  );
}
