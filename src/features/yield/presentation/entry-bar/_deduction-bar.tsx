import type { ReactNode } from 'react';

import { Choice } from '@/calculation/presentation/form/choice';
import { FieldRow } from '@/calculation/presentation/form/field-row';
import { words } from '@/core/words';

import { ticketName } from '../../domain/analysis/placed';
import { useAnalysis, useBarValues } from '../use-yield';
import { AcrossCheck } from './_across-check';
import { BarHead, DoneButton } from './_bar-parts';

export function DeductionBar(): ReactNode {
  const ticketId = useBarValues((values) => values['deduction-ticket']);
  const ticket = useAnalysis(({ placed }) =>
    ticketName(placed.totals, ticketId)
  );
  return (
    <>
      <BarHead
        kind="deduction"
        title={ticket ? words.rows.notPlacedFrom(ticket) : undefined}
        detail={words.rows.reasons}
      />
      <Choice name="reason" />
      <FieldRow
        names={['deduction-quantity', 'deduction-note']}
        trailing={<DoneButton testID="deduction-done" />}
      />
      {/* One that is tied to a ticket goes where its ticket goes. */}
      {!ticket && <AcrossCheck kind="deduction" />}
    </>
  );
}
