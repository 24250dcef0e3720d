import type { Bar } from '@/calculation/domain/draft';
import { format } from '@/calculation/domain/format';
import { type Issue, problemsOf } from '@/calculation/domain/outcome';
import { newId } from '@/core/helpers/new-id';
import { keysOf } from '@/core/helpers/records';
import { words } from '@/core/words';

import { kindOf, openedBar, readBar } from '../domain/bar';
import { newestOrder } from '../domain/log';
import { overfullKind, reverted } from '../domain/row-changes';
import type { RowChange, RowQuestion, RowTarget } from '../domain/row-kind';
import { ROW_FORMS } from '../domain/row-kinds';
import { ROW_TABLES, type RowKind } from '../domain/rows';
import { analysisOf, type YieldEditor } from './use-yield';

const { rows: text } = words;

let lastOrder = 0;

/** The next place in the log. None is reused, so Undo finds its own free. */
export function takeOrder(editor: YieldEditor): number {
  const { rows, values } = editor.getInputs();
  const asked = Number(values['finish-askedAfter']) || 0;
  return (lastOrder = Math.max(lastOrder, asked, newestOrder(rows)) + 1);
}

export function closeBar(editor: YieldEditor): void {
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

export function fillBar(editor: YieldEditor, target: RowTarget): void {
  editor.edit(openedBar(analysisOf(editor), target));
}

export function focusBar(editor: YieldEditor, target: RowTarget): void {
  editor.pad.focus(
    ROW_FORMS[target.kind].firstField(analysisOf(editor), target)
  );
}

/** Brings an untouched bar up to date with rows that changed beneath it. */
function refreshBar(editor: YieldEditor): void {
  const { bar, barEdited, rows } = editor.store.getState();
  if (bar === null) return;
  const kind = kindOf(bar);
  const gone =
    bar.rowId !== null && !rows[kind].some(({ id }) => id === bar.rowId);
  if (gone) closeBar(editor);
  else if (!barEdited) fillBar(editor, { kind, id: bar.rowId });
}

/** Makes a change, and returns what takes it back while keeping any made since. */
function applyChange(editor: YieldEditor, change: RowChange): () => void {
  const before = editor.getInputs();
  editor.edit(change);
  const after = editor.store.getState().rows;
  return () => {
    const rows = reverted(editor.store.getState().rows, before.rows, after);
    const full = overfullKind(rows);
    if (full) return sayFull(editor, full);
    const names = keysOf(change.values ?? {});
    editor.edit({
      rows,
      values: Object.fromEntries(
        names.map((name) => [name, before.values[name]])
      ),
    });
    refreshBar(editor);
  };
}

export function offerUndo(
  editor: YieldEditor,
  title: string,
  run: () => void,
  message?: string
): void {
  editor.feedback.toast({
    tone: 'done',
    title,
    message,
    action: { label: words.common.undo, run },
  });
}

/** Changes the rows, says so, and offers to take it back. */
export function changeRows(
  editor: YieldEditor,
  change: RowChange,
  title: string,
  message?: string
): void {
  const undo = applyChange(editor, change);
  refreshBar(editor);
  offerUndo(editor, title, undo, message);
}

/** Says that the bar's row went in, with the net where that changed. */
export function announceRow(
  editor: YieldEditor,
  bar: Bar,
  undo: () => void
): void {
  const kind = kindOf(bar);
  const { placed, unit } = analysisOf(editor);
  const title = text[bar.rowId === null ? 'added' : 'changed'](text.name[kind]);
  const weighs = kind === 'ticket' || kind === 'deduction';
  offerUndo(
    editor,
    title,
    undo,
    weighs ? text.net(format.quantity(placed.net, unit)) : undefined
  );
}

type Committed =
  | { readonly status: 'added'; readonly undo: () => void }
  | {
      readonly status: 'refused';
      readonly problem: Issue;
      readonly question?: RowQuestion;
    };

/** Puts the bar's row into its list, or says why it cannot go there yet. */
export function commitBar(editor: YieldEditor, bar: Bar): Committed {
  const kind = kindOf(bar);
  const analysis = analysisOf(editor);
  const values = editor.barForm.getValues();
  const reading = readBar(analysis, bar, values, null);
  const refusal = {
    kind: 'needed',
    label: text.name[kind],
    message: '',
  } as const;
  if (reading.apply === null) {
    editor.edit({ bar: { ...bar, submitted: true } });
    return { status: 'refused', problem: problemsOf(reading)[0] ?? refusal };
  }
  const question = ROW_FORMS[kind].question?.(values, analysis, bar.rowId);
  if (question)
    return {
      status: 'refused',
      problem: { ...refusal, message: question.title },
      question,
    };

  const change = reading.apply({
    id: newId(),
    order: takeOrder(editor),
    now: new Date().toISOString(),
  });
  if (overfullKind({ ...analysis.inputs.rows, ...change.rows })) {
    sayFull(editor, kind);
    return {
      status: 'refused',
      problem: { ...refusal, message: fullMessage(kind) },
    };
  }
  return { status: 'added', undo: applyChange(editor, change) };
}

/** Adds a row that was typed but not added. Returns why not, if it cannot. */
export function commitOpenRow(editor: YieldEditor): Issue | null {
  const { bar, barEdited } = editor.store.getState();
  if (bar === null || !barEdited) return null;
  const committed = commitBar(editor, bar);
  if (committed.status === 'refused') {
    const { problem } = committed;
    const label = text.notAdded(text.name[kindOf(bar)]);
    return {
      ...problem,
      label,
      message: words.common.named(problem.label, problem.message),
    };
  }
  if (bar.kind === 'ticket' && bar.rowId === null)
    fillBar(editor, { kind: 'ticket' });
  else closeBar(editor);
  announceRow(editor, bar, committed.undo);
  return null;
}

/** Commits the bar before something else takes its place. False if it cannot. */
export function mayMoveOn(editor: YieldEditor): boolean {
  const problem = commitOpenRow(editor);
  if (problem === null) return true;
  editor.view.showForm();
  editor.feedback.toast({
    tone: 'error',
    title: text.finishFirst,
    message: problem.message,
  });
  if (problem.field) editor.pad.focus(problem.field);
  return false;
}

/** Commits and closes the bar. False if it cannot. */
export function mayCloseBar(editor: YieldEditor): boolean {
  if (!mayMoveOn(editor)) return false;
  if (editor.store.getState().bar) closeBar(editor);
  return true;
}

/** Opens the bar on a row, in place of whatever it holds. */
export function openBar(editor: YieldEditor, target: RowTarget): void {
  const { kind, id } = target;
  if (!id && editor.store.getState().rows[kind].length >= ROW_TABLES[kind].most)
    return sayFull(editor, kind);
  editor.view.showForm();
  fillBar(editor, target);
  focusBar(editor, target);
}
