import { mapValues } from '@/core/helpers/records';
import { words } from '@/core/words';

import type { FormValues } from '../../domain/tool';
import type { Editor } from './editor';

/** Changes some fields for the user, says so, and offers to take it back. */
export function editWithUndo(
  editor: Editor,
  values: Partial<FormValues>,
  title: string
): void {
  const before = mapValues(values, (_value, name) =>
    editor.form.getValue(name)
  );
  editor.edit({ values });
  editor.feedback.toast({
    tone: 'done',
    title,
    action: {
      label: words.common.undo,
      run: () => editor.edit({ values: before }),
    },
  });
}
