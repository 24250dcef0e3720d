import { type FieldName, isBarValue } from '../../domain/fields';
import type { Issue } from '../../domain/outcome';
import type { Editor } from './editor';

/** What Next and Enter do: the following field, or finish the row. */
export function moveOn(editor: Editor, from: FieldName): void {
  const { outcome, barReading } = editor.store.getState();
  const inBar = isBarValue(from);
  const { order, issues } = (inBar && barReading) || outcome;
  const at = order.indexOf(from);
  const blank = inBar && issues.find(({ kind }) => kind === 'needed')?.field;
  const following = from === 'title' ? 'notes' : at < 0 ? blank : order[at + 1];

  if (following && following !== from) editor.pad.focus(following);
  else if (inBar) editor.tool.rowEntry?.finish(editor);
  else editor.pad.close();
}

/** Takes the user to the field or row that an issue names. */
export function goTo(editor: Editor, { field, row }: Issue): void {
  editor.store.setState({ expanded: false });
  if (row) editor.tool.rowEntry?.open(editor, row);
  else if (field) editor.pad.focus(field);
}

export function setExpanded(editor: Editor, expanded: boolean): void {
  if (expanded) editor.pad.close();
  editor.store.setState({ expanded });
}
