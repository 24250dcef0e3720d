import type { Analysis } from '../../domain/analysis';
import { matOf, sinceWhen } from '../../domain/kinds/since-when';
import { analysisOf, type YieldEditor } from '../use-yield';
import { focusBar } from './bar';
import { decide } from './commit';
import { openRow } from './rows';

const MAT_FIELDS: readonly (string | null)[] = ['rate', 'width', 'depth'];

function askSince(editor: YieldEditor, before: Analysis): void {
  const now = analysisOf(editor);
  const segment = now.path.crew?.segment;
  const question = segment && sinceWhen(before, matOf(segment, now));
  // Leaving or a report may have a question of its own up by now.
  if (!question || editor.feedback.store.getState().question) return;
  decide(editor, question, ({ opens }) => {
    if (!opens) return focusBar(editor);
    const { rate, width, depth } = before.inputs.values;
    editor.edit({ values: { rate, width, depth } });
    openRow(editor, opens);
  });
}

/**
 * Asks since when a retyped rate, width or depth holds, as its field is left.
 * Follows the editor until the returned function is called.
 */
export function watchSetUp(editor: YieldEditor): () => void {
  let known = analysisOf(editor);
  return editor.pad.store.subscribe(({ active }, earlier) => {
    const now = analysisOf(editor);
    if (active === earlier.active || !now.theory) return;
    const before = known;
    known = now;
    // Whatever moved the focus finishes first.
    if (MAT_FIELDS.includes(earlier.active))
      void Promise.resolve().then(() => askSince(editor, before));
  });
}
