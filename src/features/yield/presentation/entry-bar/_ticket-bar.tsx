import { type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';

import { format } from '@/calculation/domain/format';
import { FieldRow } from '@/calculation/presentation/form/field-row';
import { Button } from '@/core/components/button';
import { dotted } from '@/core/helpers/lists';
import type { Mask } from '@/core/pad/masked-keys';
import { words } from '@/core/words';
import { inFull } from '@/roadway/rounding';
import { withImpliedPoint } from '@/roadway/typos';

import { ticketName } from '../../domain/analysis/placed';
import { openRow } from '../commands/rows';
import { AddCheck, HowMuchMoreButton } from '../shift-buttons';
import {
  analysisOf,
  useAnalysis,
  useBarValues,
  useYieldEditor,
  type YieldEditor,
} from '../use-yield';
import { AcrossCheck } from './_across-check';
import { BarHead, DoneButton, useRowId } from './_bar-parts';
import { LateTicket, ResumeOffer } from './_ticket-offers';

const { rows } = words;
const NUMBERS = ['ticket-number', 'ticket-quantity'] as const;
const SHARES = {
  number: { flex: 2 },
  quantity: { flex: 1.7 },
  note: { flex: 1, minWidth: 52 },
};
/** A longer ticket number needs the note's share of the line. */
const DIGITS_BESIDE_NOTE = 6;
const NOTING = { flex: 3 };

function pointMask(editor: YieldEditor): Mask {
  return {
    show: (keys) =>
      keys === editor.store.getState().bar?.prefill['ticket-quantity']
        ? keys
        : withImpliedPoint(keys, analysisOf(editor).unit),
    adopt: (pasted) => pasted,
  };
}

function NewTicketHead(): ReactNode {
  const { totals, net } = useAnalysis(({ placed }) => placed);
  const unit = useAnalysis((analysis) => analysis.unit);
  const last = totals.tickets.at(-1);
  return (
    <BarHead
      kind="ticket"
      title={last && rows.net(format.quantity(net, unit))}
      detail={
        last &&
        dotted([
          rows.count(totals.tickets.length, rows.noun.ticket),
          rows.last(inFull(last.quantity, 2)),
        ])
      }
    >
      <AddCheck inBar />
      <HowMuchMoreButton inBar />
    </BarHead>
  );
}

function OldTicketHead({ id }: { readonly id: string }): ReactNode {
  const editor = useYieldEditor();
  const name = useAnalysis(({ placed }) => ticketName(placed.totals, id));
  return (
    <BarHead kind="ticket" title={name}>
      <Button
        testID="ticket-not-placed"
        label={rows.notPlaced}
        look="tinted"
        pinned
        onPress={() =>
          openRow(editor, {
            kind: 'deduction',
            given: { 'deduction-ticket': id },
          })
        }
      />
    </BarHead>
  );
}

export function TicketBar(): ReactNode {
  const editor = useYieldEditor();
  const id = useRowId();
  const noting = useStore(
    editor.pad.store,
    ({ active }) => active === 'ticket-note'
  );
  const longNumber = useBarValues(
    (values) => values['ticket-number'].length > DIGITS_BESIDE_NOTE
  );
  const noteBelow = id !== null || longNumber;
  const lastQuantity = useAnalysis(
    ({ placed }) => placed.totals.tickets.at(-1)?.quantity
  );
  const mask = useMemo(() => pointMask(editor), [editor]);
  const spareKey = useMemo(
    () =>
      lastQuantity === undefined || id !== null
        ? undefined
        : ({
            kind: 'fill',
            label: words.keypad.same,
            text: inFull(lastQuantity, 2),
          } as const),
    [id, lastQuantity]
  );
  return (
    <>
      {!id && <ResumeOffer />}
      <LateTicket id={id} />
      {id ? <OldTicketHead id={id} /> : <NewTicketHead />}
      <FieldRow
        names={noteBelow ? NUMBERS : [...NUMBERS, 'ticket-note']}
        options={{
          'ticket-number': { style: SHARES.number },
          'ticket-quantity': {
            style: SHARES.quantity,
            spareKey,
            mask,
            unitAbove: !id,
          },
          'ticket-note': { style: noting ? NOTING : SHARES.note },
        }}
        trailing={<DoneButton testID="ticket-done" />}
      />
      {noteBelow && <FieldRow names={['ticket-note']} />}
      {id && <AcrossCheck kind="ticket" />}
    </>
  );
}
