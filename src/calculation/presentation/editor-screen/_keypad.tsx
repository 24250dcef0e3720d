import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Keypad } from '@/core/components/keypad';

import { useEditor, useEditorState } from '../editor/editor';

/** The keypad, with the spare key that suits the field being typed in. */
export function EditorKeypad(): ReactNode {
  const { pad, tool } = useEditor();
  const kind = useStore(
    pad.store,
    ({ active }) =>
      active && (tool.fields[active] ?? tool.barFields[active])?.kind
  );
  const text = useEditorState(
    ({ barValidation }) =>
      barValidation?.again?.[pad.store.getState().active ?? '']
  );
  if (kind === 'station') return <Keypad spare={{ kind: 'plus' }} />;
  if (kind === 'text') return <Keypad spare={{ kind: 'letters' }} />;
  return <Keypad spare={text ? { kind: 'same', text } : undefined} />;
}
