import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { useBrowserGuard } from '@/core/helpers/browser-guard';
import { words } from '@/core/words';

import { type Editor, useEditor, useEditorState } from '../editor/editor';
import { type Saver, useSaver } from '../editor/saver';

async function mayLeave(editor: Editor, saver: Saver): Promise<boolean> {
  const { leave, save } = words.editor;
  editor.pad.close();
  if (await saver.underWay()) return true;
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

/** Asks before unsaved edits are left, on every way out. */
export function LeaveGuard(): ReactNode {
  const editor = useEditor();
  const saver = useSaver();
  const navigation = useNavigation();
  const dirty = useEditorState((state) => state.dirty);
  const covered = useStore(editor.view.store, ({ panel }) => panel !== null);
  useBrowserGuard(dirty);

  // A panel looks like a screen, but iOS's swipe would leave the whole editor.
  useEffect(() => {
    if (!covered) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [covered, navigation]);

  usePreventRemove(dirty, async ({ data }) => {
    if (await mayLeave(editor, saver)) navigation.dispatch(data.action);
  });
  return null;
}
