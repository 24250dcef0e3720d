import type { RowEntry } from '@/calculation/presentation/editor/editor';
import { words } from '@/core/words';

import { kindOf, readBar } from '../domain/bar';
import { without } from '../domain/row-changes';
import type { RowQuestion, RowTarget } from '../domain/row-kind';
import { ROW_FORMS } from '../domain/row-kinds';
import { type BarValues, type RowAddress } from '../domain/rows';
import { type Run, runWithId } from '../domain/runs';
import type { YieldTypes } from '../domain/tool';
import { endsAtCheck } from '../rows/run-end/domain/answers';
import { askRunEnds, unknownRun } from '../rows/run-end/presentation/ask';
import { TICKETS } from '../rows/ticket/domain/schema';
import { stillOnTheWay } from '../to-finish/domain/on-the-way';
import {
  announceRow,
  changeRows,
  closeBar,
  commitBar,
  commitOpenRow,
  fillBar,
  focusBar,
  mayCloseBar,
  mayMoveOn,
  offerUndo,
  openBar,
} from './bar-commands';
import { analysisOf, type YieldEditor } from './use-yield';

const { rows: text } = words;

export function openRow(editor: YieldEditor, target: RowTarget): void {
  if (!mayMoveOn(editor)) return;
  if (target.kind !== 'runEnd') return openBar(editor, target);
  editor.view.showForm();
  void askRunEnds(editor, runWithId(analysisOf(editor), target.id));
}

async function answerThenFinish(
  editor: YieldEditor,
  question: RowQuestion
): Promise<void> {
  const id = await editor.feedback.ask<string>({
    ...question,
    answers: [
      ...question.answers,
      { id: 'dialog-cancel', label: words.common.cancel },
    ],
  });
  if (id === null || id === 'dialog-cancel')
    return editor.pad.focus(question.field);
  editor.edit({ barValues: { [question.answeredIn]: id } });
  finishRow(editor, true);
  // Should the row still be refused, the answer is not kept for other values.
  editor.edit({ barValues: { [question.answeredIn]: '' } });
}

/** During a shift, the next thing to enter is a ticket. */
function carryOn(editor: YieldEditor): void {
  const { placed, inputs } = analysisOf(editor);
  const { byTicket, tickets } = placed.totals;
  if (byTicket && !inputs.values.finished && tickets.length < TICKETS.most)
    openBar(editor, { kind: 'ticket' });
  else closeBar(editor);
}

/** The open run that the latest check has just left for another lane or width. */
function openRunLeft(editor: YieldEditor): Run | undefined {
  const { latest, runs } = analysisOf(editor);
  const left = latest?.previous?.position.run;
  const moved =
    left && left !== latest?.position.run && !runs[left.index + 1]?.continues;
  return moved && left.extent === 'open' ? left : undefined;
}

/** After a row that leaves a run, asks where that stopped. Cancel takes the row back. */
async function askThen(
  editor: YieldEditor,
  run: Run | undefined,
  takeBack: () => void,
  next: () => void
): Promise<void> {
  const { bar } = editor.store.getState();
  const barValues = editor.barForm.getValues();
  const asked = run ? await askRunEnds(editor, run) : 'answered';
  if (asked === 'answered') next();
  if (asked !== 'cancelled' || bar === null) return;
  takeBack();
  editor.edit({ bar, barValues });
  focusBar(editor, { kind: kindOf(bar) });
}

/** A lane begun from the check bar ends the one before it, and leads back to the check. */
function afterNewRun(
  editor: YieldEditor,
  typed: BarValues,
  takeBack: () => void
): void {
  const analysis = analysisOf(editor);
  const left = runWithId(analysis, typed['segment-after']);
  const added = left && analysis.runs[left.index + 1];
  const atItsEnd =
    left?.checkedFt != null && left.checkedFt === left.segment.endStaFt;
  if (atItsEnd) editor.edit({ rows: { runEnd: endsAtCheck(left, analysis) } });
  void askThen(editor, atItsEnd || left?.end ? undefined : left, takeBack, () =>
    openBar(editor, {
      kind: 'check',
      preset: { 'check-segment': added?.segment.id },
      given: { 'check-station': typed['check-station'] },
    })
  );
}

/** Done. A new ticket or check leads on to the next ticket; most others close. */
export function finishRow(editor: YieldEditor, announce = false): void {
  const { bar, barEdited } = editor.store.getState();
  if (bar === null) return;
  const kind = kindOf(bar);
  const isNew = bar.rowId === null;
  if (!isNew && !barEdited && kind !== 'runEnd') return closeBar(editor);

  const typed = editor.barForm.getValues();
  const committed = commitBar(editor, bar);
  if (committed.status === 'refused') {
    const { problem, question } = committed;
    if (question) return void answerThenFinish(editor, question);
    return problem.field
      ? editor.pad.focus(problem.field)
      : focusBar(editor, { kind });
  }

  // A new row in its list says enough, but a deduction or a change is easily missed.
  if (announce || !isNew || kind === 'deduction')
    announceRow(editor, bar, committed.undo);
  if (isNew && kind === 'ticket') {
    fillBar(editor, { kind });
    focusBar(editor, { kind });
  } else if (isNew && kind === 'check') {
    const left = openRunLeft(editor) ?? unknownRun(editor);
    void askThen(editor, left, committed.undo, () => carryOn(editor));
  } else if (typed['segment-after']) {
    afterNewRun(editor, typed, committed.undo);
  } else if (kind === 'runEnd') {
    void askRunEnds(editor).then(
      (asked) => asked === 'answered' && carryOn(editor)
    );
  } else {
    closeBar(editor);
  }
}

/** Closes the bar without adding. What was typed can be brought back. */
export function dismissRow(editor: YieldEditor): void {
  const { bar, barEdited } = editor.store.getState();
  const barValues = editor.barForm.getValues();
  closeBar(editor);
  if (bar === null || !barEdited) return;
  offerUndo(editor, text.dropped(text.name[kindOf(bar)]), () => {
    if (mayMoveOn(editor)) editor.edit({ bar, barValues });
  });
}

export function removeRow(editor: YieldEditor, row: RowAddress): void {
  const before = editor.store.getState().rows;
  const rows = without(before, row);
  const linked =
    row.kind === 'ticket' ? before.deduction.length - rows.deduction.length : 0;
  closeBar(editor);
  changeRows(
    editor,
    {
      rows,
      values: ROW_FORMS[row.kind].onRemove?.(analysisOf(editor), row.id),
    },
    text.removed(text.name[row.kind]),
    linked > 0 ? text.withDeductions(linked) : undefined
  );
}

export const ROW_ENTRY: RowEntry<YieldTypes> = {
  validate: ({ barForm, pad }, bar, { numbers }) =>
    readBar(numbers, bar, barForm.getValues(), pad.store.getState().active),
  open(editor, { row, field }) {
    if (!row) return;
    openRow(editor, { kind: kindOf(row), id: row.id });
    if (field && editor.store.getState().bar?.rowId === row.id)
      editor.pad.focus(field);
  },
  submit: (editor) => finishRow(editor),
  commit: commitOpenRow,
  close: mayCloseBar,
  followRows: ({ values, rows }) => stillOnTheWay(values, rows),
};
