import type { YieldEditor } from '../use-yield';
import { focusBar } from './bar';
import { moveOn } from './commit';

export function openHowMuchMore(editor: YieldEditor): void {
  moveOn(editor, () => {
    editor.view.askSideQuestion();
    editor.pad.focus('more-trucks');
  });
}

/** Back to the row that was open, if one was. */
export function closeHowMuchMore(editor: YieldEditor): void {
  editor.view.showForm();
  focusBar(editor);
}
