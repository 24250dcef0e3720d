import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useEditorOf } from '@/calculation/presentation/editor/editor';
import { EditorScreen } from '@/calculation/presentation/editor-screen';
import { Choice } from '@/calculation/presentation/form/choice';
import { FieldRow } from '@/calculation/presentation/form/field-row';
import { MaterialFields } from '@/calculation/presentation/form/material-fields';
import { TopicLine } from '@/calculation/presentation/form/topic-line';
import { Section } from '@/core/components/layout';
import { words } from '@/core/words';

import { TURNOUT_TOOL } from '../../domain/tool';
import { Sketch } from './_sketch';

function LiveSketch(): ReactNode {
  const shape = useStore(
    useEditorOf(TURNOUT_TOOL).store,
    useShallow(({ outcome }) => outcome.numbers)
  );
  return shape && <Sketch shape={shape} />;
}

export function TurnoutScreen(): ReactNode {
  return (
    <EditorScreen tool={TURNOUT_TOOL}>
      <MaterialFields />
      <Section title={words.turnout.shape}>
        <Choice name="geometry" picker />
        <TopicLine topic="turnout" />
        <FieldRow names={['width', 'length']} />
        <FieldRow names={['flareOffset', 'flareLength']} />
        <FieldRow names={['radius', 'depth']} />
        <LiveSketch />
      </Section>
    </EditorScreen>
  );
}
