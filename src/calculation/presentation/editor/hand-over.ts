import { words } from '@/core/words';

import { readingText } from '../../domain/material/density';
import type { Issue, OpenChoice } from '../../domain/outcome';
import { afterCommit, type Editor } from './editor';
import { editWithUndo } from './undoable';

export function choose(
  editor: Editor,
  { heading, change }: OpenChoice['options'][number]
): void {
  editWithUndo(editor, change(), () => ({ title: heading }));
}

/** Before anything is handed over, the open row goes in, and an open choice is made. */
export function beforeHandOver(
  editor: Editor,
  then: (unadded: Issue | null) => void
): void {
  afterCommit(editor, async (unadded) => {
    editor.pad.close();
    const { choice } = editor.store.getState().outcome;
    if (!choice) return then(unadded);
    const id = await editor.feedback.ask({
      title: choice.question,
      message: choice.options
        .map(({ heading, reading }) =>
          words.common.named(heading, readingText(reading))
        )
        .join('\n'),
      answers: [
        ...choice.options.map((one) => ({ id: one.id, label: one.heading })),
        { id: 'dialog-cancel', label: words.common.cancel },
      ],
    });
    const chosen = choice.options.find((one) => one.id === id);
    if (!chosen) return;
    choose(editor, chosen);
    then(unadded);
  });
}
