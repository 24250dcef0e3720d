import { router } from 'expo-router';

import { newId } from '@/core/helpers/new-id';
import { words } from '@/core/words';

import type { Template } from '../../domain/tool';
import type { Services } from '../services';
import type { Editor } from './editor';
import type { Saver } from './saver';

/** Asks what to do with unsaved edits. */
export async function mayLeave(editor: Editor, saver: Saver): Promise<boolean> {
  const { leave, save } = words.editor;
  editor.pad.close();
  if (saver.isDiscarded() || (await saver.underWay())) return true;
  const answer = await editor.feedback.ask({
    title: leave.title,
    message: leave.message,
    answers: [
      { id: 'leave-save', label: save },
      { id: 'leave-discard', label: leave.discard, destructive: true },
      { id: 'leave-stay', label: leave.stay },
    ],
  });
  if (answer === 'leave-save') return saver.save();
  if (answer === 'leave-discard') await saver.discard();
  return answer === 'leave-discard';
}

/**
 * Leaves an editor for a new calculation of the same tool. The template holds the
 * unsaved edits, so discarding them goes back to the saved record instead.
 */
export async function startFrom(
  editor: Editor,
  saver: Saver,
  { handoff }: Services,
  template: Template
): Promise<void> {
  const { dirty, identity } = editor.store.getState();
  const pathname = `/${editor.tool.id}` as const;
  editor.pad.close();
  if (dirty && identity.savedAt !== null && !(await mayLeave(editor, saver)))
    return;
  if (saver.isDiscarded()) {
    editor.feedback.toast({ tone: 'done', ...words.editor.backToSaved });
    return router.replace({ pathname, params: { id: identity.id } });
  }
  handoff.setState({ template });
  router.replace({ pathname, params: { template: newId() } });
}
