import type { ReactNode } from 'react';

import { Choice } from '@/calculation/presentation/form/choice';
import { FieldRow } from '@/calculation/presentation/form/field-row';
import { words } from '@/core/words';

import { BarHead, DoneButton } from '../../../presentation/entry-bar/bar-parts';
import { useAnalysis, useBarValues } from '../../../presentation/use-yield';

export function DeductionFields(): ReactNode {
  const ticketId = useBarValues((values) => values['deduction-ticket']);
  const ticket = useAnalysis(({ placed }) =>
    placed.totals.nameOf.get(ticketId)
  );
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
