import type { ReactNode } from 'react';

import { useEditorState } from '@/calculation/presentation/editor/editor';
import { FieldRow } from '@/calculation/presentation/form/field-row';

import { analyse } from '../../domain/analysis';
import { spotBefore } from '../../domain/entry/bar-reading';
import { usesTickets } from '../../domain/placed';
import { SegmentChoice } from '../segment-choice';
import { BarHead, DoneButton } from './_bar-parts';

const NARROW = { flexShrink: 1, maxWidth: '62%' } as const;

export function CheckFields(): ReactNode {
  const byTicket = useEditorState(({ typed }) => usesTickets(typed));
  const after = useEditorState(
    ({ work, bar }) => bar && spotBefore(analyse(work), bar)
  );
  return (
    <>
      <BarHead kind="check">
        <SegmentChoice of="check" after={after} style={NARROW} />
      </BarHead>
      <FieldRow
        names={byTicket ? ['check-station'] : ['check-station', 'check-total']}
        trailing={<DoneButton kind="check" />}
      />
    </>
  );
}
