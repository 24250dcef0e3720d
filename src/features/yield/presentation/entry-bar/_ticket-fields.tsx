import { type ReactNode, useMemo } from 'react';

import { shown } from '@/calculation/domain/shown';
import {
  useEditor,
  useEditorState,
} from '@/calculation/presentation/editor/editor';
import { FieldRow } from '@/calculation/presentation/form/field-row';
import { Action } from '@/core/components/action';
import { dotted } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { unitOf } from '@/roadway/materials';
import { parseNumber } from '@/roadway/numbers';
import { inFull } from '@/roadway/rounding';

import { looksLikePounds } from '../../domain/paste/list-shape';
import { poundsAsTons } from '../../domain/paste/preview';
import { openRow } from '../row-commands';
import { useLive } from '../use-analysis';
import { BarHead, DoneButton, useRowId } from './_bar-parts';

const { rows } = words;
const FIELDS = ['ticket-number', 'ticket-quantity', 'ticket-note'] as const;
const WIDTHS = {
  number: { flex: 1.2 },
  quantity: { flex: 1.45 },
  note: { flex: 0.8 },
};

function PoundsOffer(): ReactNode {
  const editor = useEditor();
  const tons = useEditorState(({ typed }) => {
    const quantity = parseNumber(typed['ticket-quantity']).unwrapOr(0);
    return unitOf(typed.material) === 'tons' && looksLikePounds(quantity)
      ? poundsAsTons(quantity)
      : null;
  });
  return (
    tons !== null && (
      <Action
        testID="ticket-convert"
        label={rows.convert(shown.entered(tons, 'tons'))}
        look="tinted"
        pinned
        onPress={() =>
          editor.edit({ typed: { 'ticket-quantity': inFull(tons, 2) } })
        }
      />
    )
  );
}

function NewTicketHead(): ReactNode {
  const editor = useEditor();
  const title = useLive(({ placed: { tickets, net }, unit }) =>
    tickets.length > 0
      ? dotted([
          rows.count(tickets.length, rows.noun.ticket),
          rows.net(shown.quantity(net, unit)),
        ])
      : undefined
  );
  const detail = useLive(({ placed: { tickets }, unit }) => {
    const last = tickets.at(-1);
    return last && rows.last(shown.entered(last.quantity, unit), last.ticketNo);
  });
  return (
    <BarHead kind="ticket" title={title} detail={detail}>
      <Action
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
      <Action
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
        names={FIELDS}
        options={{
          'ticket-number': { style: WIDTHS.number },
          'ticket-quantity': { style: WIDTHS.quantity, spareKey },
          'ticket-note': { style: WIDTHS.note },
        }}
        trailing={<DoneButton kind="ticket" />}
      >
        <PoundsOffer />
      </FieldRow>
    </>
  );
}
