import { type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';

import { format } from '@/calculation/domain/format';
import { FieldRow } from '@/calculation/presentation/form/field-row';
import { Button } from '@/core/components/button';
import { dotted } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { unitOf } from '@/roadway/materials';
import { parseNumber } from '@/roadway/numbers';
import { inFull } from '@/roadway/rounding';
import { correctionsFor } from '@/roadway/typos';

import {
  BarHead,
  DoneButton,
  useRowId,
} from '../../../presentation/entry-bar/bar-parts';
import { openRow } from '../../../presentation/row-commands';
import {
  useAnalysis,
  useBarValues,
  useYieldEditor,
} from '../../../presentation/use-yield';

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
  const editor = useYieldEditor();
  const unit = useAnalysis(({ inputs: { values } }) => unitOf(values.material));
  const quantity = useBarValues((values) =>
    parseNumber(values['ticket-quantity']).unwrapOr(0)
  );
  return correctionsFor(quantity, unit).map((mend) => (
    <Button
      key={mend.typo}
      testID={mend.typo === 'pounds' ? 'ticket-convert' : 'ticket-point'}
      label={rows.mend[mend.typo](format.entered(mend.quantity, unit))}
      look="tinted"
      pinned
      onPress={() =>
        editor.edit({
          barValues: { 'ticket-quantity': inFull(mend.quantity, 2) },
        })
      }
    />
  ));
}

function NewTicketHead(): ReactNode {
  const editor = useYieldEditor();
  const title = useAnalysis(
    ({
      placed: {
        totals: { tickets },
        net,
      },
      unit,
    }) =>
      tickets.length > 0 ? rows.net(format.quantity(net, unit)) : undefined
  );
  const detail = useAnalysis(
    ({
      placed: {
        totals: { tickets },
      },
    }) => {
      const last = tickets.at(-1);
      return (
        last &&
        dotted([
          rows.count(tickets.length, rows.noun.ticket),
          rows.last(inFull(last.quantity, 2)),
        ])
      );
    }
  );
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
  const editor = useYieldEditor();
  const name = useAnalysis(({ placed }) => placed.totals.nameOf.get(id));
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

export function TicketFields(): ReactNode {
  const id = useRowId();
  const noting = useStore(
    useYieldEditor().pad.store,
    ({ active }) => active === 'ticket-note'
  );
  const longNumber = useBarValues(
    (values) => values['ticket-number'].length > DIGITS_BESIDE_NOTE
  );
  const noteBelow = id !== null || longNumber;
  const lastQuantity = useAnalysis(
    ({ placed }) => placed.totals.tickets.at(-1)?.quantity
  );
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
