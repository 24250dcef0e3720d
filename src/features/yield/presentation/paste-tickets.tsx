import { type ReactNode, useMemo, useState } from 'react';

import { readClipboard } from '@/calculation/data/clipboard';
import { format } from '@/calculation/domain/format';
import { fullTruck, heavyWarning } from '@/calculation/domain/load-size';
import { Button } from '@/core/components/button';
import { Label } from '@/core/components/label';
import { Plate, VStack } from '@/core/components/layout';
import { ListPanel } from '@/core/components/list-panel';
import { Notice } from '@/core/components/notice';
import { Row, type RowProps } from '@/core/components/row';
import { Toggle } from '@/core/components/toggle';
import { dotted, present } from '@/core/helpers/lists';
import { newId } from '@/core/helpers/new-id';
import { words } from '@/core/words';
import { type QuantityUnit, unitOf } from '@/roadway/materials';

import { type ListShape, shapeOf } from '../domain/paste/list-shape';
import {
  type Picks,
  type Preview,
  previewOf,
  unitsFor,
} from '../domain/paste/preview';
import type { Refusal } from '../domain/paste/split-lines';
import { numberKey } from '../rows/ticket/domain/numbers';
import { TICKETS } from '../rows/ticket/domain/schema';
import {
  announceChange,
  mayMoveOn,
  refreshBar,
  takeOrder,
} from './row-commands';
import { useYieldEditor, type YieldEditor } from './use-yield';

const { paste } = words;
const LINE_CHARACTERS = 120;

function overflows(editor: YieldEditor, { tickets }: Preview): boolean {
  const { rows } = editor.store.getState();
  return rows.ticket.length + tickets.length > TICKETS.most;
}

/** Lines that were not read come first, since they need a decision. */
function itemsOf(
  { tickets, leftOut }: Preview,
  unit: QuantityUnit
): RowProps[] {
  const lines = (expected: boolean): RowProps[] =>
    leftOut
      .filter((one) => one.expected === expected)
      .map(({ line, why }) => ({
        testID: expected ? 'paste-skipped' : 'paste-unread',
        mark: expected ? 'minus' : 'warning',
        tint: 'grey',
        title: paste.line(
          line.number,
          dotted(line.cells).slice(0, LINE_CHARACTERS)
        ),
        ...(expected ? { detail: why } : { warning: why }),
      }));
  return [
    ...lines(false),
    ...tickets.map(({ quantity, ticketNo, note }, index) => ({
      mark: index + 1,
      title: format.entered(quantity, unit),
      detail: dotted([
        ticketNo && words.rows.numbered(words.rows.name.ticket, ticketNo),
        note,
      ]),
    })),
    ...lines(true),
  ];
}

function cautionsOf(
  editor: YieldEditor,
  preview: Preview,
  unit: QuantityUnit
): string[] {
  const { tickets, question, leftOut } = preview;
  const { rows } = editor.store.getState();
  const seen = new Set(rows.ticket.map(({ ticketNo }) => numberKey(ticketNo)));
  const repeats = tickets
    .map(({ ticketNo }) => numberKey(ticketNo))
    .filter((key) => key !== '' && seen.size === seen.add(key).size).length;
  const heavy = tickets.filter(({ quantity }) =>
    heavyWarning(quantity, unit)
  ).length;
  const unread = leftOut.filter(({ expected }) => !expected).length;
  return present([
    question && paste.questions[question],
    overflows(editor, preview) && paste.refusals.tooMany,
    unread > 0 && paste.unread(unread),
    heavy > 0 && paste.heavy(heavy, fullTruck(unit)),
    repeats > 0 && paste.repeats(repeats),
  ]);
}

function addTickets(editor: YieldEditor, { tickets }: Preview): void {
  const before = editor.store.getState().rows;
  const added = tickets.map((one) => ({
    ...one,
    id: newId(),
    order: takeOrder(editor),
  }));
  editor.edit({ rows: { ticket: [...before.ticket, ...added] } });
  refreshBar(editor);
  editor.view.showForm();
  announceChange(editor, paste.added(added.length), before);
}

function PastePanel({ shape }: { readonly shape: ListShape }): ReactNode {
  const editor = useYieldEditor();
  const unit = unitOf(editor.form.getValues().material);
  const [picks, setPicks] = useState<Picks>({});
  const preview = useMemo(
    () => previewOf(shape, unit, picks),
    [picks, shape, unit]
  );
  const count = preview.tickets.length;

  const columnName = (index: string): string => {
    const { name = '', cells = [] } = shape.columns[Number(index)] ?? {};
    return paste.sample(
      name || paste.columnNumber(Number(index) + 1),
      cells[0] ?? ''
    );
  };

  const header = (
    <VStack testID="paste-preview">
      {count > 0 && (
        <Plate role="status">
          <Label testID="paste-sum" size="title" strong>
            {format.quantity(preview.sum, unit)}
          </Label>
          <Label testID="paste-count">{paste.summary(count)}</Label>
        </Plate>
      )}
      {cautionsOf(editor, preview, unit).map((text) => (
        <Notice key={text} kind="warning" text={text} />
      ))}
      <Label size="small" tone="muted">
        {paste.column}
      </Label>
      <Toggle
        id="paste-column"
        label={paste.column}
        values={shape.columns
          .filter(({ median }) => median !== null)
          .map(({ index }) => String(index))}
        labelOf={columnName}
        value={preview.column && String(preview.column.index)}
        onChange={(index) => setPicks({ column: Number(index) })}
      />
      <Label size="small" tone="muted">
        {paste.unit}
      </Label>
      <Toggle
        id="paste-unit"
        label={paste.unit}
        values={unitsFor(unit)}
        labelOf={(one) => words.units.spelled[one]}
        value={preview.unit}
        onChange={(one) => setPicks({ ...picks, unit: one })}
      />
    </VStack>
  );

  return (
    <ListPanel
      onClose={editor.view.showForm}
      title={paste.title}
      header={header}
      items={itemsOf(preview, unit)}
      renderItem={(item) => <Row {...item} />}
      footer={
        count > 0 &&
        !overflows(editor, preview) && (
          <Button
            testID="paste-confirm"
            label={paste.confirm(count)}
            look="primary"
            pinned
            onPress={() => addTickets(editor, preview)}
          />
        )
      }
    />
  );
}

/** Reads the clipboard and shows what it would add. Nothing is added yet. */
export async function pasteTickets(editor: YieldEditor): Promise<void> {
  if (!mayMoveOn(editor)) return;
  const text = await readClipboard();
  if (text.isErr()) return editor.feedback.showFault(text.error);

  const refuse = (refusal: Refusal): void =>
    editor.feedback.toast({
      tone: 'error',
      title: paste.refused,
      message: paste.refusals[refusal],
    });
  const unit = unitOf(editor.form.getValues().material);
  shapeOf(text.value).match((shape) => {
    if (overflows(editor, previewOf(shape, unit))) return refuse('tooMany');
    editor.view.showPanel(<PastePanel shape={shape} />);
  }, refuse);
}
