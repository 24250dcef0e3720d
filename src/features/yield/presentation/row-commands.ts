import type { Bar } from '@/calculation/domain/draft';
import type { RowEntry } from '@/calculation/presentation/editor/editor';
import { words } from '@/core/words';

import { kindOf, readBar } from '../domain/bar';
import { without } from '../domain/row-changes';
import type { RowQuestion, RowTarget } from '../domain/row-kind';
import { type BarValues, type RowAddress } from '../domain/rows';
import type { Run } from '../domain/runs';
import type { YieldTypes } from '../domain/tool';
import { runWithId } from '../rows/run-end/domain/answers';
import { askRunEnds, unknownRun } from '../rows/run-end/presentation/ask';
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
  if (placed.totals.byTicket && !inputs.values.finished)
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

/** A check on another run asks where the last one stopped. Cancel takes the check back. */
async function afterNewCheck(
  editor: YieldEditor,
  bar: Bar,
  undo: () => void
): Promise<void> {
  const barValues = editor.barForm.getValues();
  const run = openRunLeft(editor) ?? unknownRun(editor);
  const asked = run ? await askRunEnds(editor, run) : 'answered';
  if (asked === 'answered') carryOn(editor);
  if (asked !== 'cancelled') return;
  undo();
  editor.edit({ bar, barValues });
  focusBar(editor, { kind: 'check' });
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
  if (isNew && kind === 'check')
    return void afterNewCheck(editor, bar, committed.undo);
  closeOrContinue(editor, bar, typed);
}

function closeOrContinue(
  editor: YieldEditor,
  bar: Bar,
  typed: BarValues
): void {
  const afterRun = typed['segment-after'];
  if (bar.kind === 'ticket' && bar.rowId === null) {
    fillBar(editor, { kind: 'ticket' });
    return focusBar(editor, { kind: 'ticket' });
  }
  if (afterRun) {
    const { runs } = analysisOf(editor);
    const added =
      runs[runs.findIndex(({ segment }) => segment.id === afterRun) + 1];
    return openBar(editor, {
      kind: 'check',
      preset: { 'check-segment': added?.segment.id },
      given: { 'check-station': typed['check-station'] },
    });
  }
  closeBar(editor);
  if (bar.kind !== 'runEnd') return;
  void askRunEnds(editor).then(
    (asked) => asked === 'answered' && carryOn(editor)
  );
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
    { rows },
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
