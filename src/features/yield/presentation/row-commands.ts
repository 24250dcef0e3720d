import { holdsTyping } from '@/calculation/domain/draft';
import { type Issue, problemsOf } from '@/calculation/domain/outcome';
import type { RowAddress, RowKind, Rows } from '@/calculation/domain/rows';
import type { Editor } from '@/calculation/presentation/editor/editor';
import { newId } from '@/core/helpers/new-id';
import { keysOf, recordOf } from '@/core/helpers/records';
import { words } from '@/core/words';
import { MOST_ROWS } from '@/roadway/limits';

import { analyse } from '../domain/analysis';
import { readBar } from '../domain/entry/bar-reading';
import { BLANK_BAR, type Opened, openedBar } from '../domain/entry/prefill';
import { overfullKind, reverted, without } from '../domain/entry/row-changes';
import { usesTickets } from '../domain/placed';

const { rows: text } = words;

const FIRST_FIELD = {
  segment: 'segment-start',
  ticket: 'ticket-quantity',
  deduction: 'deduction-quantity',
  check: 'check-station',
} as const;

function rowsOf(editor: Editor): Rows {
  return editor.store.getState().work.rows;
}

function shut(editor: Editor): void {
  editor.edit({ bar: null, typed: BLANK_BAR });
  editor.pad.close();
}

function sayFull(editor: Editor, kind: RowKind): void {
  editor.feedback.toast({
    tone: 'error',
    title: text.full(MOST_ROWS[kind], text.noun[kind]),
    message: text.fullAdvice,
  });
}

function offerUndo(editor: Editor, title: string, run: () => void): void {
  const action = { label: words.common.undo, run };
  editor.feedback.toast({ tone: 'done', title, action });
}

/** Says what became of the rows since `before`, and offers to take it back. */
export function announceChange(
  editor: Editor,
  title: string,
  before: Rows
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
function commit(editor: Editor): Issue | null {
  const { bar, work, typed } = editor.store.getState();
  if (bar === null) return null;
  const reading = readBar({ ...work, typed, typing: null }, bar, analyse(work));
  const now = new Date().toISOString();
  const change = reading.apply?.({
    id: newId(),
    order: editor.takeOrder(),
    now,
  });
  if (!change) {
    editor.edit({ bar: { ...bar, insisted: true } });
    return problemsOf(reading)[0] ?? null;
  }
  if (overfullKind({ ...work.rows, ...change.rows })) {
    sayFull(editor, bar.kind);
    const message = text.full(MOST_ROWS[bar.kind], text.noun[bar.kind]);
    return { kind: 'invalid', label: text.heading[bar.kind], message };
  }
  editor.edit(change);
  return null;
}

function fillBar(editor: Editor, opened: Opened): void {
  editor.edit(openedBar(editor.store.getState().work, opened));
}

/** Brings an untouched bar up to date with rows that changed beneath it. */
export function refreshBar(editor: Editor): void {
  const { bar, typed, work } = editor.store.getState();
  if (bar === null || holdsTyping(bar, typed)) return;
  const { kind, rowId } = bar;
  const gone =
    rowId !== null && !work.rows[kind].some(({ id }) => id === rowId);
  if (gone) shut(editor);
  else fillBar(editor, { kind, id: rowId });
}

/** Adds a row that was typed but not added. Returns why not, if it cannot. */
export function settleRow(editor: Editor): Issue | null {
  const { bar, typed } = editor.store.getState();
  if (bar === null || !holdsTyping(bar, typed)) return null;
  const problem = commit(editor);
  if (problem) {
    const label = text.notAdded(text.name[bar.kind]);
    return {
      ...problem,
      label,
      message: words.common.named(problem.label, problem.message),
    };
  }
  if (bar.kind === 'ticket' && bar.rowId === null)
    fillBar(editor, { kind: 'ticket' });
  else shut(editor);
  return null;
}

/** Settles the bar before something else takes its place. False if it cannot. */
export function mayMoveOn(editor: Editor): boolean {
  const problem = settleRow(editor);
  if (problem === null) return true;
  editor.feedback.toast({
    tone: 'error',
    title: text.finishFirst,
    message: problem.message,
  });
  if (problem.field) editor.pad.focus(problem.field);
  return false;
}

/** Closes the bar before a toggle changes what its fields would mean. */
export function mayCloseBar(editor: Editor): boolean {
  if (!mayMoveOn(editor)) return false;
  if (editor.store.getState().bar) shut(editor);
  return true;
}

export function openRow(editor: Editor, opened: Opened): void {
  if (!mayMoveOn(editor)) return;
  const { kind, id } = opened;
  const count = rowsOf(editor)[kind].length;
  if (!id && count >= MOST_ROWS[kind]) return sayFull(editor, kind);

  editor.store.setState({ panel: null, expanded: false });
  fillBar(editor, opened);
  const followsOn = kind === 'segment' && !id && count > 0;
  editor.pad.focus(followsOn ? 'segment-end' : FIRST_FIELD[kind]);
}

/** Done. A new ticket or check leads on to the next ticket; others close. */
export function finishRow(editor: Editor): void {
  const { bar, work, typed } = editor.store.getState();
  if (bar === null) return;
  const problem = commit(editor);
  if (problem) return editor.pad.focus(problem.field ?? FIRST_FIELD[bar.kind]);

  const onward =
    bar.rowId === null &&
    (bar.kind === 'ticket' || bar.kind === 'check') &&
    usesTickets(typed);
  if (onward) {
    fillBar(editor, { kind: 'ticket' });
    editor.pad.focus(FIRST_FIELD.ticket);
  } else {
    shut(editor);
  }
  if (bar.rowId !== null && holdsTyping(bar, typed)) {
    announceChange(editor, text.changed(text.name[bar.kind]), work.rows);
  }
}

/** Closes the bar without adding. What was typed can be brought back. */
export function dismissRow(editor: Editor): void {
  const { bar, typed } = editor.store.getState();
  shut(editor);
  if (bar === null || !holdsTyping(bar, typed)) return;
  offerUndo(editor, text.dropped(text.name[bar.kind]), () => {
    if (!mayMoveOn(editor)) return;
    const values = recordOf(keysOf(BLANK_BAR), (name) => typed[name]);
    editor.edit({ bar, typed: { ...values, reason: typed.reason } });
  });
}

export function removeRow(editor: Editor, row: RowAddress): void {
  const before = rowsOf(editor);
  shut(editor);
  editor.edit({ rows: without(before, row) });
  announceChange(editor, text.removed(text.name[row.kind]), before);
}
