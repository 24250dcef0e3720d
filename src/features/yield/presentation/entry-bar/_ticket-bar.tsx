import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/core/components/button';
import { words } from '@/core/words';

import { isFinished } from '../../domain/analysis';
import { quantityAsMeant } from '../../domain/kinds/ticket';
import { openBar } from '../commands/bar';
import { openRow } from '../commands/rows';
import { resumeSection } from '../commands/section';
import { AddCheck, HowMuchMoreButton } from '../shift-buttons';
import { analysisOf, useBar, useRowId, useYieldEditor } from '../use-yield';
import type { BarLayout } from './_layout';

/** A longer ticket number needs the note's share of the line. */
const DIGITS_BESIDE_NOTE = 6;
const SHARES = StyleSheet.create({
  number: { flex: 2 },
  quantity: { flex: 1.7 },
  note: { minWidth: 52 },
  noting: { flex: 3 },
});

/** A ticket after the finish is a late one, unless paving went on. */
function Offers(): ReactNode {
  const editor = useYieldEditor();
  const id = useRowId();
  const finished = useBar((analysis) => !id && isFinished(analysis));
  const resume = (): void =>
    resumeSection(editor, () => openBar(editor, { kind: 'ticket' }));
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

function Actions(): ReactNode {
  const editor = useYieldEditor();
  const id = useRowId();
  const deductionId = useBar(
    ({ inputs }) =>
      id &&
      inputs.rows.deduction.findLast(({ ticketId }) => ticketId === id)?.id
  );
  return id ? (
    <Button
      testID="ticket-not-placed"
      label={words.rows.notPlaced}
      look="tinted"
      pinned
      onPress={() =>
        openRow(editor, {
          kind: 'deduction',
          id: deductionId,
          given: { 'deduction-ticket': id },
        })
      }
    />
  ) : (
    <>
      <AddCheck inBar />
      <HowMuchMoreButton inBar />
    </>
  );
}

export const TICKET_BAR: BarLayout = {
  offers: <Offers />,
  actions: <Actions />,
  lines: (_analysis, id, values) =>
    id || values['ticket-number'].length > DIGITS_BESIDE_NOTE
      ? [['ticket-number', 'ticket-quantity'], ['ticket-note']]
      : [['ticket-number', 'ticket-quantity', 'ticket-note']],
  options: (editor) => ({
    'ticket-number': { style: SHARES.number },
    'ticket-quantity': {
      style: SHARES.quantity,
      unitAbove: true,
      mask: {
        show: (keys) =>
          quantityAsMeant(
            keys,
            analysisOf(editor),
            editor.store.getState().bar?.prefill
          ),
        adopt: (pasted) => pasted,
      },
    },
    'ticket-note': { style: SHARES.note, activeStyle: SHARES.noting },
  }),
};
