import type { ReactNode } from 'react';

import { problemsOf } from '@/calculation/domain/outcome';
import { Choice } from '@/calculation/presentation/form/choice';
import { FieldRow } from '@/calculation/presentation/form/field-row';
import { TopicLine } from '@/calculation/presentation/form/topic-line';
import { Label } from '@/core/components/label';
import { Section } from '@/core/components/layout';
import { words } from '@/core/words';

import { lengthText } from '../../rows/segment/domain/texts';
import { EntryBarInForm } from '../entry-bar';
import { useAnalysis, useYieldEditor, type YieldEditor } from '../use-yield';
import { HiddenRows } from './_hidden-rows';
import { AddRow } from './_row-list';
import { SegmentList } from './_segment-list';

/** The first switch to Segments makes a row of complete Constant values. */
function changeSection(editor: YieldEditor, chosen: string): void {
  const section = chosen === 'segments' ? chosen : 'constant';
  const { rows, outcome } = editor.store.getState();
  const [run] = outcome.numbers.runs;
  const carried =
    section === 'segments' &&
    rows.segment.length === 0 &&
    !problemsOf(outcome).some(({ field }) => field === 'depth');
  editor.edit({
    values: { section },
    rows: carried && run ? { segment: [run.segment] } : undefined,
  });
}

function RunLength(): ReactNode {
  const text = useAnalysis(({ inputs: { values, stationStyle } }) =>
    lengthText(values.start, values.end, stationStyle)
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
      <FieldRow names={['width', 'depth']} />
    </>
  );
}

export function SectionPart(): ReactNode {
  const editor = useYieldEditor();
  const constant =
    useAnalysis(({ inputs }) => inputs.values.section) === 'constant';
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
