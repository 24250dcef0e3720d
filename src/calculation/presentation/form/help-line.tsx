import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useViewport } from '@/core/tokens';

import type { Topic } from '../../domain/outcome';
import { useEditor, useEditorState } from '../editor/editor';
import { TopicLine } from './topic-line';

interface HelpLineProps {
  readonly topic: Topic;
  /** The fields that it explains. */
  readonly names: readonly string[];
}

/** A topic's line, which on a phone goes once its fields are filled and left. */
export function HelpLine({ topic, names }: HelpLineProps): ReactNode {
  const { pad } = useEditor();
  const { wide } = useViewport();
  const typing = useStore(pad.store, ({ active }) =>
    names.includes(active ?? '')
  );
  const filled = useEditorState(
    ({ outcome: { fields, issues } }) =>
      names.some((name) => fields.includes(name)) &&
      !issues.some(({ field }) => names.includes(field ?? ''))
  );
  return (wide || typing || !filled) && <TopicLine topic={topic} />;
}
