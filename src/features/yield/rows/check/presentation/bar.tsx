import type { ReactNode } from 'react';

import { FieldRow } from '@/calculation/presentation/form/field-row';

import {
  BarHead,
  DoneButton,
  useRowId,
} from '../../../presentation/entry-bar/bar-parts';
import { SegmentChoice } from '../../../presentation/segment-choice';
import { useAnalysis } from '../../../presentation/use-yield';
import { positionBefore } from '../domain/form';

const NARROW = { flexShrink: 1, maxWidth: '62%' } as const;

export function CheckFields(): ReactNode {
  const rowId = useRowId();
  const after = useAnalysis((analysis) => positionBefore(analysis, rowId));
  return (
    <>
      <BarHead kind="check">
        <SegmentChoice of="check" after={after} style={NARROW} />
      </BarHead>
      <FieldRow
        names={['check-station', 'check-total']}
        trailing={<DoneButton kind="check" />}
      />
    </>
  );
}
