import { type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';

import { shown } from '@/calculation/domain/shown';
import {
  useEditor,
  useEditorState,
} from '@/calculation/presentation/editor/editor';
import { FieldRow } from '@/calculation/presentation/form/field-row';
import { Button } from '@/core/components/button';
import { dotted } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { unitOf } from '@/roadway/materials';
import { parseNumber } from '@/roadway/numbers';
import { inFull } from '@/roadway/rounding';

import { mendsFor } from '../../domain/slips';
import { openRow } from '../row-commands';
import { useLive } from '../use-analysis';
import { BarHead, DoneButton, useRowId } from './_bar-parts';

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

/** One tap to what a load far too heavy for a truck was probably meant to be. */
function Mends(): ReactNode {
  const editor = useEditor();
  const unit = useEditorState(({ typed }) => unitOf(typed.material));
  const quantity = useEditorState(({ typed }) =>
    parseNumber(typed['ticket-quantity']).unwrapOr(0)
  );
  return mendsFor(quantity, unit).map((mend) => (
    <Button
      key={mend.slip}
      testID={mend.slip === 'pounds' ? 'ticket-convert' : 'ticket-point'}
      label={rows.mend[mend.slip](shown.entered(mend.quantity, unit))}
      look="tinted"
      pinned
      onPress={() =>
        editor.edit({ typed: { 'ticket-quantity': inFull(mend.quantity, 2) } })
      }
    />
  ));
}

function NewTicketHead(): ReactNode {
  const editor = useEditor();
  const title = useLive(({ placed: { tickets, net }, unit }) =>
    tickets.length > 0 ? rows.net(shown.quantity(net, unit)) : undefined
  );
  const detail = useLive(({ placed: { tickets } }) => {
    const last = tickets.at(-1);
    return (
      last &&
      dotted([
        rows.count(tickets.length, rows.noun.ticket),
        rows.last(inFull(last.quantity, 2)),
      ])
    );
  });
  return (
    <BarHead kind="ticket" title={title} detail={detail}>
      <Button
        testID="add-check"
        aria-label={rows.add.check}
        label={rows.paverAt}
        look="tinted"
        pinned
        onPress={() => openRow(editor, { kind: 'check' })}
      />
    </BarHead>
  );
}

function OldTicketHead({ id }: { readonly id: string }): ReactNode {
  const editor = useEditor();
  const name = useLive(({ placed }) => placed.nameOf.get(id));
  return (
    <BarHead kind="ticket" title={name}>
      <Button
        testID="ticket-not-placed"
        label={rows.notPlaced}
        look="tinted"
        pinned
        onPress={() => openRow(editor, { kind: 'deduction', ticketId: id })}
      />
    </BarHead>
  );
}

export function TicketFields(): ReactNode {
  const id = useRowId();
  const noting = useStore(
    useEditor().pad.store,
    ({ active }) => active === 'ticket-note'
  );
  const longNumber = useEditorState(
    ({ typed }) => typed['ticket-number'].length > DIGITS_BESIDE_NOTE
  );
  const noteBelow = id !== null || longNumber;
  const lastQuantity = useLive(({ placed }) => placed.tickets.at(-1)?.quantity);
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
      {id ? <OldTicketHead id={id} /> : <NewTicketHead />}
      <FieldRow
        names={noteBelow ? NUMBERS : [...NUMBERS, 'ticket-note']}
        options={{
          'ticket-number': { style: SHARES.number },
          'ticket-quantity': {
            style: SHARES.quantity,
            spareKey,
            unitAbove: !id,
          },
          'ticket-note': { style: noting ? NOTING : SHARES.note },
        }}
        trailing={<DoneButton kind="ticket" />}
      >
        <Mends />
      </FieldRow>
      {noteBelow && <FieldRow names={['ticket-note']} />}
    </>
  );
}
