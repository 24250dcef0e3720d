import type { Issue } from '../../domain/outcome';
import { type Editor, fieldIn, isBarField } from './editor';

/** What Next and Enter do: the following field, or finish the row. */
export function focusNext(editor: Editor, from: string): void {
  const { outcome, barValidation } = editor.store.getState();
  const inBar = isBarField(editor, from);
  const { fields, issues, skipped } = (inBar && barValidation) || outcome;
  const visits = (name: string): boolean =>
    fieldIn(editor, name).field.kind !== 'choice' && !skipped?.includes(name);
  const at = fields.indexOf(from);
  const later = at < 0 ? undefined : fields.slice(at + 1).find(visits);
  // An optional field may have been reached ahead of one that is needed.
  const blank =
    inBar &&
    (at < 0 || !visits(from)) &&
    issues.find(({ kind }) => kind === 'needed')?.field;
  const following = from === 'title' ? 'notes' : blank || later;

  if (following && following !== from) editor.pad.focus(following);
  else if (inBar) editor.rowEntry?.submit(editor);
  else editor.pad.close();
}

/** Takes the user to the field or row that an issue names. */
export function goTo(editor: Editor, issue: Issue): void {
  const { aside } = editor.store.getState().outcome;
  if (aside?.includes(issue.field ?? '')) editor.view.askSideQuestion();
  else editor.view.showForm();
  if (issue.row) editor.rowEntry?.open(editor, issue);
  else if (issue.field) editor.pad.focus(issue.field);
}
