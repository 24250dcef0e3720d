import type { ReactNode } from 'react';

import { useEditorState } from '@/calculation/presentation/editor/editor';
import { Choice } from '@/calculation/presentation/form/choice';
import { FieldRow } from '@/calculation/presentation/form/field-row';
import { words } from '@/core/words';

import { useLive } from '../use-analysis';
import { BarHead, DoneButton } from './_bar-parts';

export function DeductionFields(): ReactNode {
  const ticketId = useEditorState(({ bar }) => bar?.ticketId ?? '');
  const ticket = useLive(({ placed }) => placed.nameOf.get(ticketId));
  return (
    <>
      <BarHead
        kind="deduction"
        title={ticket && words.rows.notPlacedFrom(ticket)}
      />
      <Choice name="reason" />
      <FieldRow
        names={['deduction-quantity', 'deduction-note']}
        trailing={<DoneButton kind="deduction" />}
      />
    </>
  );
}
