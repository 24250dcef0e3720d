import type { ReactNode } from 'react';

import { format } from '@/calculation/domain/format';
import { Button } from '@/core/components/button';
import { words } from '@/core/words';
import { parseNumber } from '@/roadway/numbers';
import { inFull } from '@/roadway/rounding';
import { shortStation } from '@/roadway/stations';
import { correctionsFor } from '@/roadway/typos';

import { openBar } from '../../../presentation/bar-commands';
import { moveAcross } from '../../../presentation/entry-bar/move-across';
import { resumeSection } from '../../../presentation/section-commands';
import {
  analysisOf,
  useAnalysis,
  useBarValues,
  useYieldEditor,
} from '../../../presentation/use-yield';
import { checkAround } from '../domain/numbers';
import { withImpliedPoint } from '../domain/quantity';

/** One tap to what a load far too heavy for a truck was probably meant to be. */
export function Corrections(): ReactNode {
  const editor = useYieldEditor();
  const unit = useAnalysis((analysis) => analysis.unit);
  const heavy = useBarValues((values) => {
    const keys = withImpliedPoint(
      values['ticket-quantity'],
      analysisOf(editor).placed.totals
    );
    const quantity = parseNumber(keys).unwrapOr(0);
    return correctionsFor(quantity, unit).length > 0 ? quantity : 0;
  });
  return correctionsFor(heavy, unit).map(({ typo, quantity }) => (
    <Button
      key={typo}
      testID={typo === 'pounds' ? 'ticket-convert' : 'ticket-point'}
      label={words.rows.mend[typo](format.entered(quantity, unit))}
      look="tinted"
      pinned
      onPress={() =>
        editor.edit({ barValues: { 'ticket-quantity': inFull(quantity, 2) } })
      }
    />
  ));
}

/** Offers the open ticket, or else the newest, to the earlier stretch that its number is in. */
export function LateTicket({ id }: { readonly id: string | null }): ReactNode {
  const editor = useYieldEditor();
  const rows = useAnalysis(({ inputs }) => inputs.rows);
  const ticket = id
    ? rows.ticket.find((one) => one.id === id)
    : rows.ticket.at(-1);
  const check = ticket && checkAround(ticket, rows.ticket, rows.check);
  return (
    check && (
      <Button
        testID="ticket-late"
        label={words.rows.belongsBefore(
          ticket.ticketNo,
          shortStation(check.stationFt)
        )}
        look="tinted"
        pinned
        onPress={() => moveAcross(editor, 'ticket', ticket.id, check.id)}
      />
    )
  );
}

/** A ticket after the finish is a late one, unless the user says that paving went on. */
export function ResumeOffer(): ReactNode {
  const editor = useYieldEditor();
  const finished = useAnalysis(({ inputs }) => inputs.values.finished);
  function resume(): void {
    if (resumeSection(editor)) openBar(editor, { kind: 'ticket' });
  }
  return (
    finished && (
      <Button
        testID="resume-paving"
        label={words.checks.stillFinished}
        look="tinted"
        pinned
        onPress={resume}
      />
    )
  );
}
