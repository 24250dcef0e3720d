import type { Issue } from '../../domain/outcome';
import { type Editor, fieldIn, isBarField } from './editor';

/** What Next and Enter do: the following field, or finish the row. */
export function focusNext(editor: Editor, from: string): void {
  const { outcome, barValidation } = editor.store.getState();
  const inBar = isBarField(editor, from);
  const { fields, issues, skipped } = (inBar && barValidation) || outcome;
  const order = fields.filter(
    (name) =>
      fieldIn(editor, name).field.kind !== 'choice' && !skipped?.includes(name)
  );
  const at = order.indexOf(from);
  const blank = inBar && issues.find(({ kind }) => kind === 'needed')?.field;
  const following = from === 'title' ? 'notes' : at < 0 ? blank : order[at + 1];

  if (following && following !== from) editor.pad.focus(following);
  else if (inBar) editor.rowEntry?.submit(editor);
  else editor.pad.close();
}

/** Takes the user to the field or row that an issue names. */
export function goTo(editor: Editor, issue: Issue): void {
  const { sideQuestion } = editor.store.getState().outcome;
  if (sideQuestion?.fields.includes(issue.field ?? ''))
    editor.view.askSideQuestion();
  else editor.view.showForm();
  if (issue.row) editor.rowEntry?.open(editor, issue);
  else if (issue.field) editor.pad.focus(issue.field);
}
