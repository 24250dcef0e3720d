import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { createReader } from '@/calculation/domain/reader';
import {
  type Tool,
  useEditorState,
  useTyped,
} from '@/calculation/presentation/editor/editor';
import { EditorScreen } from '@/calculation/presentation/editor-screen';
import { Choice } from '@/calculation/presentation/form/choice';
import { FieldRow } from '@/calculation/presentation/form/field-row';
import { useWithDepth } from '@/calculation/presentation/form/material-fields';
import { TopicLine } from '@/calculation/presentation/form/topic-line';
import { Section } from '@/core/components/layout';
import { words } from '@/core/words';

import { describeTurnout, readShape } from '../../domain/describe';
import { Sketch } from './_sketch';

const TURNOUT_TOOL: Tool = { id: 'turnout', evaluate: describeTurnout };

function LiveSketch(): ReactNode {
  const shape = useEditorState(
    useShallow(({ work }) => readShape(createReader(work)))
  );
  return shape && <Sketch shape={shape} />;
}

function Fields(): ReactNode {
  const geometry = useTyped('geometry');
  const last = useWithDepth(geometry === 'radius' ? ['radius'] : []);
  return (
    <Section title={words.turnout.shape}>
      <Choice name="geometry" />
      <TopicLine topic="turnout" />
      <FieldRow names={['width', 'length']} />
      {geometry === 'flare' && (
        <FieldRow names={['flareOffset', 'flareLength']} />
      )}
      {last.length > 0 && <FieldRow names={last} />}
      <LiveSketch />
    </Section>
  );
}

export function TurnoutScreen(): ReactNode {
  return (
    <EditorScreen tool={TURNOUT_TOOL}>
      <Fields />
    </EditorScreen>
  );
}
