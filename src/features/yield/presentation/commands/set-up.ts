import type { Inputs } from '@/calculation/domain/tool';
import { words } from '@/core/words';

import type { Analysis } from '../../domain/analysis';
import type { RowQuestion } from '../../domain/kinds/kind';
import { sinceWhen } from '../../domain/kinds/since-when';
import type { YieldTypes } from '../../domain/tool';
import { analysisOf, type YieldEditor } from '../use-yield';
import { focusBar, openBar, openOver } from './bar';
import { decide, type Unadded } from './decide';

const MAT_FIELDS: readonly (string | null)[] = ['rate', 'width', 'depth'];
const AS_TYPED = { rows: {} };

/** Each editor's record from before its rate, width or depth was retyped. */
const untouched = new WeakMap<YieldEditor, Analysis>();

function questionFor(editor: YieldEditor): RowQuestion | null {
  const [before, now] = [untouched.get(editor), analysisOf(editor)];
  const segment = now.path.crew?.segment;
  return before && segment ? sinceWhen(before, segment, now, AS_TYPED) : null;
}

/** The inputs from before a change that is still to be asked about. */
export function agreedSetUp(editor: YieldEditor): Inputs<YieldTypes> | null {
  const before = untouched.get(editor);
  if (!before || !questionFor(editor)) return null;
  const { rate, width, depth } = before.inputs.values;
  const inputs = editor.getInputs();
  return { ...inputs, values: { ...inputs.values, rate, width, depth } };
}

/** Asks since when a retyped rate, width or depth holds. If from a station, a move is left open. */
export function settleSetUp(
  editor: YieldEditor,
  then: (unadded: Unadded | null) => void
): void {
  const question = questionFor(editor);
  if (!question) {
    const now = analysisOf(editor);
    const typing = MAT_FIELDS.includes(editor.pad.store.getState().active);
    if (now.theory && typing) untouched.set(editor, now);
    else if (now.theory) untouched.delete(editor);
    return then(null);
  }
  decide(editor, question, ({ change, opens }) => {
    const label = words.rows.notAdded(words.rows.name.move);
    const open: Unadded = {
      kind: 'needed',
      label,
      message: words.road.since.where,
      asked: true,
    };
    // Another question has taken its place, so it is still to be asked.
    if (editor.feedback.store.getState().question) return then(open);
    const values = agreedSetUp(editor)?.values;
    untouched.delete(editor);
    editor.edit(change === AS_TYPED ? AS_TYPED : { values });
    if (!opens) {
      focusBar(editor);
      return then(null);
    }
    (editor.store.getState().barEdited ? openOver : openBar)(editor, opens);
    then(open);
  });
}

/** Settles each of those fields as it is left, until the returned function is called. */
export function watchSetUp(editor: YieldEditor): () => void {
  // Whatever moved the focus finishes first, and may have a question of its own.
  const settle = (): void => {
    if (!editor.feedback.store.getState().question)
      settleSetUp(editor, () => undefined);
  };
  return editor.pad.store.subscribe(({ active }, earlier) => {
    if (active === earlier.active) return;
    if (untouched.has(editor)) void Promise.resolve().then(settle);
    else if (MAT_FIELDS.includes(active))
      untouched.set(editor, analysisOf(editor));
  });
}
