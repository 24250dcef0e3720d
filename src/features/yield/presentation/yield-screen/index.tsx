import type { ReactNode } from 'react';

import { EditorScreen } from '@/calculation/presentation/editor-screen';

import { EntryBar } from '../entry-bar';
import { YIELD_TOOL } from '../yield-tool';
import { ChecksPart } from './_checks-part';
import { DeductionsPart, PlacedPart } from './_placed-part';
import { SectionPart } from './_section-part';

export function YieldScreen(): ReactNode {
  return (
    <EditorScreen tool={YIELD_TOOL} entryBar={<EntryBar />}>
      <SectionPart />
      <PlacedPart />
      <DeductionsPart />
      <ChecksPart />
    </EditorScreen>
  );
}
