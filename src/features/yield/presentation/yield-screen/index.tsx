import type { ReactNode } from 'react';

import { useEditor } from '@/calculation/presentation/editor/editor';
import { EditorScreen } from '@/calculation/presentation/editor-screen';
import { useSecondFrame } from '@/core/helpers/use-second-frame';

import { EntryBar } from '../entry-bar';
import { YIELD_TOOL } from '../yield-tool';
import { ChecksPart } from './_checks-part';
import { DeductionsPart, PlacedPart } from './_placed-part';
import { SectionPart } from './_section-part';

/** With more rows than this, the result is shown a frame before the lists. */
const MANY_ROWS = 100;

function Parts(): ReactNode {
  const { rows } = useEditor().store.getState().work;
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
    <EditorScreen tool={YIELD_TOOL} entryBar={<EntryBar />}>
      <Parts />
    </EditorScreen>
  );
}
