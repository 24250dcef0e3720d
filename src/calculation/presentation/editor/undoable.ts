import { hostedToast } from '@/core/feedback/use-toast';
import { words } from '@/core/words';

import type { ToolTypes } from '../../domain/tool';
import type { Edit, Editor, Undo } from './editor';

/**
 * Makes an edit that can be taken back until the next, as can taking it back.
 * `say` sees the edit's result.
 */
export function editWithUndo<Types extends ToolTypes>(
  editor: Editor<Types>,
  edit: Edit<Types>,
  say: () => Omit<Undo, 'run'>
): void {
  const { values, rows } = editor.getInputs();
  editor.edit(edit);
  // It would stand in the place of this change's Undo.
  if (hostedToast(editor.feedback.store.getState()))
    editor.feedback.toast(null);
  const said = say();
  editor.offerUndo({
    ...said,
    run() {
      const { title, undone } = said;
      editWithUndo(editor, { values, rows }, () => ({
        title,
        undone: !undone,
      }));
      editor.rowEntry?.refresh(editor);
    },
  });
}

export function undoTitleOf({ title, undone }: Undo): string {
  return undone ? words.editor.undone(title) : title;
}
