import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { useBrowserGuard } from '@/core/helpers/browser-guard';

import { useEditor, useEditorState } from '../editor/editor';
import { mayLeave } from '../editor/leaving';
import { useSaver } from '../editor/saver';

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
