import type { ReactNode } from 'react';

import { Notice } from '@/core/components/notice';

import { hiddenRowNotes } from '../../domain/wording/notes';
import { useAnalysis } from '../use-yield';

/** Says, beside the toggle that hides them, that some rows are not counted. */
export function HiddenRows({
  of,
}: {
  readonly of: 'segments' | 'tickets' | 'total' | 'deductions';
}): ReactNode {
  const text = useAnalysis(
    (analysis) =>
      hiddenRowNotes(analysis).find(({ key }) => key === `hidden-${of}`)?.text
  );
  return (
    text !== undefined && (
      <Notice testID={`hidden-${of}`} kind="warning" text={text} />
    )
  );
}
