import type { ReactNode } from 'react';

import { problemsOf } from '@/calculation/domain/outcome';
import type { Typed } from '@/calculation/domain/typed';
import {
  type Editor,
  useEditor,
  useEditorState,
  useTyped,
} from '@/calculation/presentation/editor/editor';
import { Choice } from '@/calculation/presentation/form/choice';
import { FieldRow } from '@/calculation/presentation/form/field-row';
import { useWithDepth } from '@/calculation/presentation/form/material-fields';
import { TopicLine } from '@/calculation/presentation/form/topic-line';
import { Label } from '@/core/components/label';
import { Section } from '@/core/components/layout';
import { words } from '@/core/words';

import { analyse } from '../../domain/analysis';
import { runText } from '../../domain/describe/row-texts';
import { EntryBarInForm } from '../entry-bar';
import { mayCloseBar } from '../row-commands';
import { HiddenRows } from './_hidden-rows';
import { AddRow } from './_row-list';
import { SegmentList } from './_segment-list';

/** The first switch to Segments makes a row of complete Constant values. */
function changeSection(editor: Editor, section: Typed['section']): void {
  if (!mayCloseBar(editor)) return;
  const { work, outcome } = editor.store.getState();
  const [run] = analyse(work).pieces;
  const carried =
    section === 'segments' &&
    work.rows.segment.length === 0 &&
    !problemsOf(outcome).some(({ field }) => field === 'depth');
  editor.edit({
    typed: { section },
    rows: carried && run ? { segment: [run.segment] } : undefined,
  });
}

function RunLength(): ReactNode {
  const text = useEditorState(({ typed, work }) =>
    runText(typed.start, typed.end, work.stationStyle)
  );
  return (
    text !== null && (
      <Label testID="run-length" size="small" tone="blue" strong>
        {text}
      </Label>
    )
  );
}

function ConstantFields(): ReactNode {
  return (
    <>
      <FieldRow names={['start', 'end']}>
        <RunLength />
      </FieldRow>
      <FieldRow names={useWithDepth(['width'])} />
    </>
  );
}

export function SectionPart(): ReactNode {
  const editor = useEditor();
  const constant = useTyped('section') === 'constant';
  return (
    <Section title={words.choices.section.label}>
      <Choice
        name="section"
        onChange={(section) => changeSection(editor, section)}
      />
      <HiddenRows of="segments" />
      {constant ? (
        <ConstantFields />
      ) : (
        <>
          <SegmentList />
          <AddRow kind="segment" />
          <EntryBarInForm kind="segment" />
        </>
      )}
      <TopicLine topic="stations" />
    </Section>
  );
}
