import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { words } from '@/core/words';
import { shortStation } from '@/roadway/stations';

import { isFinished } from '../../domain/analysis';
import { placeByNumber } from '../../domain/record/ticket-numbers';
import { openBar } from '../commands/bar';
import { placeLateTicket } from '../commands/rows';
import { resumeSection } from '../commands/section';
import { useAnalysis, useYieldEditor } from '../use-yield';

/** Offers the open ticket, or else the newest, to the earlier stretch that its number is in. */
export function LateTicket({ id }: { readonly id: string | null }): ReactNode {
  const editor = useYieldEditor();
  const rows = useAnalysis(({ inputs }) => inputs.rows);
  const ticket = id
    ? rows.ticket.find((one) => one.id === id)
    : rows.ticket.at(-1);
  const check = ticket && placeByNumber(ticket, rows.ticket, rows.check)?.check;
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
        onPress={() => placeLateTicket(editor, ticket.id)}
      />
    )
  );
}

/** A ticket after the finish is a late one, unless the user says that paving went on. */
export function ResumeOffer(): ReactNode {
  const editor = useYieldEditor();
  const finished = useAnalysis(isFinished);
  function resume(): void {
    resumeSection(editor, () => openBar(editor, { kind: 'ticket' }));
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
