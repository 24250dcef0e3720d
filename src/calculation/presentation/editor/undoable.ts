import { mapValues } from '@/core/helpers/records';
import { words } from '@/core/words';

import type { Edit, Editor } from './editor';

/** Makes an edit for the user, says so, and offers to take it back. */
export function editWithUndo(
  editor: Editor,
  { values = {}, rows }: Pick<Edit, 'values' | 'rows'>,
  title: string
): void {
  const inputs = editor.getInputs();
  const before = {
    values: mapValues(values, (_value, name) => inputs.values[name]),
    rows: rows && mapValues(rows, (_list, kind) => inputs.rows[kind]),
  };
  editor.edit({ values, rows });
  const action = { label: words.common.undo, run: () => editor.edit(before) };
  editor.feedback.toast({ tone: 'done', title, action });
}
