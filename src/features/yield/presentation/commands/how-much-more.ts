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

/** A typed station is the first one ahead, though the crew's own lane has passed it. */
export function orderUpTo(editor: YieldEditor, keys: string): void {
  editor.edit({ values: { 'more-station': keys, 'more-segment': '' } });
  const { targets: [first] = [], to } = analysisOf(editor).forecast ?? {};
  if (first && first !== to)
    editor.edit({ values: { 'more-segment': first.segment.id } });
}

/** Back to the row that was open, if one was. */
export function closeHowMuchMore(editor: YieldEditor): void {
  editor.view.showForm();
  focusBar(editor);
}
