import type { Bar } from '@/calculation/domain/draft';
import { words } from '@/core/words';

import { KINDS } from '../../domain/kinds';
import { kindOf, openedBar } from '../../domain/kinds/bar';
import type { RowTarget } from '../../domain/kinds/kind';
import { ROW_TABLES, type RowKind } from '../../domain/record/rows';
import { analysisOf, type YieldEditor } from '../use-yield';

const { rows: text } = words;

export function closeBar(editor: YieldEditor): void {
  editor.edit({ bar: null });
  editor.pad.close();
}

export function fullMessage(kind: RowKind): string {
  return text.full(ROW_TABLES[kind].most, text.noun[kind]);
}

export function sayFull(editor: YieldEditor, kind: RowKind): void {
  editor.feedback.toast({
    tone: 'error',
    title: fullMessage(kind),
    message: text.fullAdvice,
  });
}

/** Puts the focus in the open row, or closes the keypad where there is none. */
export function focusBar(editor: YieldEditor): void {
  const { bar } = editor.store.getState();
  if (bar === null) return editor.pad.close();
  const given = editor.barForm.getValues();
  const target = { kind: kindOf(bar), id: bar.rowId, given };
  const first = KINDS[target.kind].firstField(analysisOf(editor), target);
  // Said ahead of the field's mounting, so that the bar and keypad are drawn once.
  editor.pad.entered(first, true);
  editor.pad.focus(first);
}

/** Opens the bar on a row, in place of whatever it holds. */
export function openBar(
  editor: YieldEditor,
  target: RowTarget,
  under: Bar['under'] = null
): void {
  const { kind, id } = target;
  if (!id && editor.store.getState().rows[kind].length >= ROW_TABLES[kind].most)
    return sayFull(editor, kind);
  editor.view.showForm();
  editor.edit(openedBar(analysisOf(editor), target, under));
  focusBar(editor);
}

/** Opens a row over the open one, which waits with its text until this one is done. */
export function openOver(editor: YieldEditor, target: RowTarget): void {
  const { bar } = editor.store.getState();
  const values = editor.barForm.getValues();
  openBar(editor, target, bar && { ...bar, submitted: false, values });
}

/** The check that a move is opened from waits for it, if it has loads to count. */
export function openMove(editor: YieldEditor): void {
  const { barEdited, rows } = editor.store.getState();
  const [ticket, check] = [rows.ticket.at(-1), rows.check.at(-1)];
  const waits =
    barEdited ||
    !analysisOf(editor).placed.totals.byTicket ||
    (ticket?.order ?? 0) > (check?.order ?? 0);
  (waits ? openOver : openBar)(editor, { kind: 'move' });
}

/** The bar once its row is done with: the row that waited under it, or none. */
export function barAfter({ under }: Bar): {
  readonly bar: Bar | null;
  readonly barValues?: Bar['prefill'];
} {
  if (under === null) return { bar: null };
  const { values, ...bar } = under;
  return { bar: { ...bar, under: null }, barValues: values };
}

/** Brings an untouched bar up to date with rows that changed beneath it. */
export function refreshBar(editor: YieldEditor): void {
  const { bar, barEdited, rows } = editor.store.getState();
  if (bar === null) return;
  const kind = kindOf(bar);
  const gone =
    bar.rowId !== null && !rows[kind].some(({ id }) => id === bar.rowId);
  if (gone) closeBar(editor);
  else if (!barEdited && !bar.under)
    editor.edit(openedBar(analysisOf(editor), { kind, id: bar.rowId }));
}
