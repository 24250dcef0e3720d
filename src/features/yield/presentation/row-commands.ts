import type { Bar } from '@/calculation/domain/draft';
import { type Issue, problemsOf } from '@/calculation/domain/outcome';
import type { RowEntry } from '@/calculation/presentation/editor/editor';
import { newId } from '@/core/helpers/new-id';
import { words } from '@/core/words';

import { kindOf, openedBar, readBar } from '../domain/bar';
import { usesTickets } from '../domain/placed';
import { overfullKind, reverted, without } from '../domain/row-changes';
import type { RowTarget } from '../domain/row-kind';
import { ROW_FORMS } from '../domain/row-kinds';
import {
  ROW_TABLES,
  type RowAddress,
  type RowKind,
  type YieldRows,
} from '../domain/rows';
import type { YieldTypes } from '../domain/tool';
import { analysisOf, type YieldEditor } from './use-yield';

const { rows: text } = words;

let lastOrder = 0;

/** The next place in the log. None is reused, so Undo finds its own free. */
export function takeOrder(editor: YieldEditor): number {
  const { ticket, deduction, check } = rowsOf(editor);
  const newest = [ticket, deduction, check].map(
    (list) => list.at(-1)?.order ?? 0
  );
  return (lastOrder = Math.max(lastOrder, ...newest) + 1);
}

function rowsOf(editor: YieldEditor): YieldRows {
  return editor.store.getState().rows;
}

function shut(editor: YieldEditor): void {
  editor.edit({ bar: null });
  editor.pad.close();
}

function fullMessage(kind: RowKind): string {
  return text.full(ROW_TABLES[kind].most, text.noun[kind]);
}

function sayFull(editor: YieldEditor, kind: RowKind): void {
  editor.feedback.toast({
    tone: 'error',
    title: fullMessage(kind),
    message: text.fullAdvice,
  });
}

function offerUndo(editor: YieldEditor, title: string, run: () => void): void {
  const action = { label: words.common.undo, run };
  editor.feedback.toast({ tone: 'done', title, action });
}

/** Says what became of the rows since `before`, and offers to take it back. */
export function announceChange(
  editor: YieldEditor,
  title: string,
  before: YieldRows
): void {
  const after = rowsOf(editor);
  offerUndo(editor, title, () => {
    const rows = reverted(rowsOf(editor), before, after);
    const full = overfullKind(rows);
    if (full) return sayFull(editor, full);
    editor.edit({ rows });
    refreshBar(editor);
  });
}

/** Puts the bar's row into its list, or returns why it cannot go there. */
function commit(editor: YieldEditor, bar: Bar): Issue | null {
  const kind = kindOf(bar);
  const reading = readBar(
    analysisOf(editor),
    bar,
    editor.barForm.getValues(),
    null
  );
  const change = reading.apply?.({
    id: newId(),
    order: takeOrder(editor),
    now: new Date().toISOString(),
  });
  if (!change) {
    editor.edit({ bar: { ...bar, submitted: true } });
    return problemsOf(reading)[0] ?? null;
  }
  if (overfullKind({ ...rowsOf(editor), ...change.rows })) {
    sayFull(editor, kind);
    return {
      kind: 'invalid',
      label: text.heading[kind],
      message: fullMessage(kind),
    };
  }
  editor.edit(change);
  return null;
}

function fillBar(editor: YieldEditor, target: RowTarget): void {
  editor.edit(openedBar(analysisOf(editor), target));
}

function focusBar(editor: YieldEditor, target: RowTarget): void {
  editor.pad.focus(
    ROW_FORMS[target.kind].firstField(analysisOf(editor), target)
  );
}

/** Brings an untouched bar up to date with rows that changed beneath it. */
export function refreshBar(editor: YieldEditor): void {
  const { bar, barEdited, rows } = editor.store.getState();
  if (bar === null || barEdited) return;
  const kind = kindOf(bar);
  const gone =
    bar.rowId !== null && !rows[kind].some(({ id }) => id === bar.rowId);
  if (gone) shut(editor);
  else fillBar(editor, { kind, id: bar.rowId });
}

/** Adds a row that was typed but not added. Returns why not, if it cannot. */
function commitOpenRow(editor: YieldEditor): Issue | null {
  const { bar, barEdited } = editor.store.getState();
  if (bar === null || !barEdited) return null;
  const problem = commit(editor, bar);
  if (problem) {
    const label = text.notAdded(text.name[kindOf(bar)]);
    const message = words.common.named(problem.label, problem.message);
    return { ...problem, label, message };
  }
  if (bar.kind === 'ticket' && bar.rowId === null)
    fillBar(editor, { kind: 'ticket' });
  else shut(editor);
  return null;
}

/** Commits the bar before something else takes its place. False if it cannot. */
export function mayMoveOn(editor: YieldEditor): boolean {
  const problem = commitOpenRow(editor);
  if (problem === null) return true;
  editor.feedback.toast({
    tone: 'error',
    title: text.finishFirst,
    message: problem.message,
  });
  if (problem.field) editor.pad.focus(problem.field);
  return false;
}

export function openRow(editor: YieldEditor, target: RowTarget): void {
  if (!mayMoveOn(editor)) return;
  const { kind, id } = target;
  if (!id && rowsOf(editor)[kind].length >= ROW_TABLES[kind].most)
    return sayFull(editor, kind);
  editor.view.showForm();
  fillBar(editor, target);
  focusBar(editor, target);
}

/** Done. A new ticket or check leads on to the next ticket; others close. */
export function finishRow(editor: YieldEditor): void {
  const { bar, barEdited, rows } = editor.store.getState();
  if (bar === null) return;
  const kind = kindOf(bar);
  const problem = commit(editor, bar);
  if (problem)
    return problem.field
      ? editor.pad.focus(problem.field)
      : focusBar(editor, { kind });

  const onward =
    bar.rowId === null &&
    (kind === 'ticket' || kind === 'check') &&
    usesTickets(editor.form.getValues());
  if (onward) {
    fillBar(editor, { kind: 'ticket' });
    focusBar(editor, { kind: 'ticket' });
  } else {
    shut(editor);
  }
  if (bar.rowId !== null && barEdited)
    announceChange(editor, text.changed(text.name[kind]), rows);
}

/** Closes the bar without adding. What was typed can be brought back. */
export function dismissRow(editor: YieldEditor): void {
  const { bar, barEdited } = editor.store.getState();
  const barValues = editor.barForm.getValues();
  shut(editor);
  if (bar === null || !barEdited) return;
  offerUndo(editor, text.dropped(text.name[kindOf(bar)]), () => {
    if (mayMoveOn(editor)) editor.edit({ bar, barValues });
  });
}

export function removeRow(editor: YieldEditor, row: RowAddress): void {
  const before = rowsOf(editor);
  shut(editor);
  editor.edit({ rows: without(before, row) });
  announceChange(editor, text.removed(text.name[row.kind]), before);
}

export const ROW_ENTRY: RowEntry<YieldTypes> = {
  validate: ({ barForm, pad }, bar, { numbers }) =>
    readBar(numbers, bar, barForm.getValues(), pad.store.getState().active),
  open(editor, { row, field }) {
    if (row) openRow(editor, { kind: kindOf(row), id: row.id });
    if (field) editor.pad.focus(field);
  },
  submit: finishRow,
  commit: commitOpenRow,
  close(editor) {
    if (!mayMoveOn(editor)) return false;
    if (editor.store.getState().bar) shut(editor);
    return true;
  },
};
