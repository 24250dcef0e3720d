import { words } from '@/core/words';

import { settling } from '../../domain/kinds/settle';
import { analysisOf, type YieldEditor } from '../use-yield';
import { focusBar, openBar } from './bar';
import { changeRows, moveOn, stampOf } from './commit';
import { decide } from './decide';

export function openHowMuchMore(editor: YieldEditor): void {
  const open = (): void => {
    editor.view.askSideQuestion();
    editor.pad.focus('more-trucks');
  };
  moveOn(editor, () => {
    const question = settling(analysisOf(editor), stampOf(editor));
    if (!question) return open();
    decide(editor, question, ({ change, opens }) => {
      if (opens) openBar(editor, opens);
      if (!change) return;
      changeRows(editor, change, words.more.settle.logged);
      open();
    });
  });
}

/** Back to the row that was open, if one was. */
export function closeHowMuchMore(editor: YieldEditor): void {
  editor.view.showForm();
  focusBar(editor);
}
