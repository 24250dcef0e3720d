import { type ReactNode, useMemo } from 'react';

import { Choice } from '@/calculation/presentation/form/choice';
import { FieldRow } from '@/calculation/presentation/form/field-row';
import { HelpLine } from '@/calculation/presentation/form/help-line';
import { Label } from '@/core/components/label';
import { Section } from '@/core/components/layout';
import { words } from '@/core/words';
import { shortStation } from '@/roadway/stations';

import { lengthText } from '../../domain/kinds/segment';
import { TO_THE_END } from '../../domain/record/on-the-way';
import { changeSection } from '../commands/section';
import { useAnalysis, useYieldEditor } from '../use-yield';
import { HiddenRows } from './_hidden-rows';
import { AddRow } from './_log-actions';
import { SegmentList } from './_segment-list';

function Length(): ReactNode {
  const text = useAnalysis(({ inputs: { values, stationStyle }, path }) => {
    const length = lengthText(values.start, values.end, stationStyle);
    const last = path.points.at(-1);
    const own =
      last?.kind === 'finish' &&
      last.row.standing !== 'atEnd' &&
      last.row.stationFt !== null;
    return length && own && last.at
      ? words.finish.countsTo(length, shortStation(last.at.stationFt))
      : length;
  });
  return (
    text !== null && (
      <Label testID="run-length" size="small" tone="blue" strong>
        {text}
      </Label>
    )
  );
}

export function SectionPart(): ReactNode {
  const editor = useYieldEditor();
  const constant = useAnalysis(
    ({ inputs }) => inputs.values.section === 'constant'
  );
  const anySegment = useAnalysis(
    ({ inputs }) => inputs.rows.segment.length > 0
  );
  const options = useMemo(
    () => ({
      end: {
        placeholder: words.fields.open,
        onChange: (end: string) =>
          editor.edit({ values: { end, ...TO_THE_END } }),
      },
    }),
    [editor]
  );
  return (
    <Section title={words.choices.section.label}>
      <Choice
        name="section"
        onChange={(section) => changeSection(editor, section)}
      />
      <HiddenRows of="segments" />
      <FieldRow names={['start', 'end']} options={options}>
        <Length />
      </FieldRow>
      <FieldRow names={['width', 'depth']} />
      {!constant && <SegmentList />}
      {!constant && <AddRow kind="segment" main />}
      {(constant || !anySegment) && (
        <HelpLine topic="stations" names={['start']} />
      )}
    </Section>
  );
}
