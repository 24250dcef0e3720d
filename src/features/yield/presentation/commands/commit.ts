import type { Bar } from '@/calculation/domain/draft';
import { format } from '@/calculation/domain/format';
import { problemsOf } from '@/calculation/domain/outcome';
import type { Edit } from '@/calculation/presentation/editor/editor';
import { editWithUndo } from '@/calculation/presentation/editor/undoable';
import { present } from '@/core/helpers/lists';
import { newId } from '@/core/helpers/new-id';
import { words } from '@/core/words';

import type { Analysis } from '../../domain/analysis';
import { KINDS } from '../../domain/kinds';
import { kindOf, openedBar, readBar } from '../../domain/kinds/bar';
import { askingAboutGaps } from '../../domain/kinds/gate/shared-gaps';
import type { RowChange } from '../../domain/kinds/kind';
import { type Stamp, stampFor } from '../../domain/record/log';
import { overfullKind } from '../../domain/record/rows';
import type { YieldTypes } from '../../domain/tool';
import { analysisOf, type YieldEditor } from '../use-yield';
import {
  barAfter,
  closeBar,
  focusBar,
  fullMessage,
  openBar,
  openOver,
  refreshBar,
  sayFull,
} from './bar';
import { decide, type Unadded } from './decide';
import { settleSetUp } from './set-up';

const { rows: text } = words;

export function stampOf(editor: YieldEditor): Stamp {
  return stampFor(editor.getInputs(), newId);
}

/**
 * Every change of rows is made here, and can be undone until the next. It says
 * the net where that changed. Returns why it cannot be made, if it cannot.
 */
function applyChange(
  editor: YieldEditor,
  { rows, values, remark }: RowChange,
  title: string,
  quiet = false,
  barFor?: Edit<YieldTypes>['barFor']
): string | null {
  const before = analysisOf(editor);
  const full = overfullKind({ ...before.inputs.rows, ...rows });
  if (full) {
    sayFull(editor, full);
    return fullMessage(full);
  }
  editWithUndo(editor, { rows, values, barFor }, () => {
    const { placed, unit } = analysisOf(editor);
    const message = present([
      remark,
      placed.net !== before.placed.net &&
        text.net(format.quantity(placed.net, unit)),
    ]).join(' ');
    return { title, message, quiet: quiet && !remark };
  });
  return null;
}

/** A change that does not come from the bar's own row. */
export function changeRows(
  editor: YieldEditor,
  change: RowChange,
  title: string
): void {
  applyChange(editor, change, title);
  refreshBar(editor);
}

/**
 * The one way that the bar's row gets into its list. `toTicket` is asked once it
 * has, and a ticket then takes the bar with no closing in between.
 */
export function commitBar(
  editor: YieldEditor,
  bar: Bar,
  then: (unadded: Unadded | null) => void,
  toTicket: (analysis: Analysis) => boolean = () => false
): void {
  const kind = kindOf(bar);
  const isNew = bar.rowId === null;
  const refuse = (problem: Partial<Unadded> | undefined): void =>
    then({
      ...problem,
      kind: 'needed',
      label: text.notAdded(text.name[kind]),
      message: present([problem?.label, problem?.message]).join(': '),
    });

  const values = editor.barForm.getValues();
  const analysis = analysisOf(editor);
  const reading = readBar(analysis, bar, values, null);
  if (reading.propose === null) {
    editor.edit({ bar: { ...bar, submitted: true } });
    return refuse(problemsOf(reading)[0]);
  }
  const proposal = reading.propose(stampOf(editor));
  decide(editor, askingAboutGaps(analysis, proposal), (decision) => {
    const { change, question, opens } = decision;
    if (!change) {
      editor.view.showForm();
      if (opens) openOver(editor, opens);
      else if (question?.field) editor.pad.focus(question.field);
      else focusBar(editor);
      return refuse({ message: question?.title, asked: true });
    }
    const refusal = applyChange(
      editor,
      change,
      change.title ?? text[isNew ? 'added' : 'changed'](text.name[kind]),
      isNew && KINDS[kind].quiet,
      ({ numbers }) =>
        isNew && (kind === 'ticket' || toTicket(numbers))
          ? openedBar(numbers, { kind: 'ticket' })
          : barAfter(bar)
    );
    if (refusal !== null) return refuse({ message: refusal });
    then(null);
    if (opens) openBar(editor, opens);
  });
}

/** Settles a retyped set-up. Then adds a row that was typed but not added, and any that waited under it. */
export function commitOpenRow(
  editor: YieldEditor,
  then: (unadded: Unadded | null) => void
): void {
  settleSetUp(editor, (unsettled) => {
    const { bar, barEdited } = editor.store.getState();
    if (unsettled || bar === null || !barEdited) return then(unsettled);
    commitBar(editor, bar, (unadded) =>
      unadded ? then(unadded) : commitOpenRow(editor, then)
    );
  });
}

/** Commits the bar before something else takes its place, or says why it cannot. */
export function moveOn(editor: YieldEditor, then: () => void): void {
  commitOpenRow(editor, (unadded) => {
    if (unadded === null) return then();
    if (unadded.asked) return;
    editor.view.showForm();
    editor.feedback.toast({
      tone: 'error',
      title: text.finishFirst,
      message: unadded.message,
    });
    if (unadded.field) editor.pad.focus(unadded.field);
  });
}

/** Commits and closes the bar, and then goes on. */
export function afterClosing(editor: YieldEditor, then: () => void): void {
  moveOn(editor, () => {
    if (editor.store.getState().bar) closeBar(editor);
    then();
  });
}
