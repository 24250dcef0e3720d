import type { ReactNode } from 'react';

import { FieldRow } from '@/calculation/presentation/form/field-row';
import { FigureList } from '@/calculation/presentation/form/figure-list';
import { TopicLine } from '@/calculation/presentation/form/topic-line';
import { Button } from '@/core/components/button';
import { HStack, Section } from '@/core/components/layout';
import { words } from '@/core/words';

import { finishGroups } from '../../domain/describe/finish-figures';
import { EntryBarInForm } from '../entry-bar';
import { SegmentChoice } from '../segment-choice';
import {
  analysisOf,
  useAnalysis,
  useDebouncedAnalysis,
  useYieldEditor,
} from '../use-yield';
import { AddRow, RowList } from './_row-list';
import { StretchChart } from './_stretch-chart';

const { checks, finish, common } = words;

function FinishAnswer(): ReactNode {
  return finishGroups(useDebouncedAnalysis()).map((group) => (
    <FigureList key={group.key} group={group} prefix="answer" />
  ));
}

function FinishSegment(): ReactNode {
  const asked = useAnalysis(
    ({ inputs: { values } }) => values['finish-station'] !== ''
  );
  const after = useAnalysis(({ latest }) => latest?.position ?? null);
  return asked && <SegmentChoice of="finish" after={after} />;
}

function AfterFirstCheck(): ReactNode {
  const editor = useYieldEditor();
  const finished = useAnalysis(({ inputs }) => inputs.values.finished);
  const finishOpen = useAnalysis(({ inputs }) => inputs.values.finishOpen);
  const options = {
    'finish-station': { placeholder: finish.toEnd },
    'finish-loadSize': { placeholder: common.optional },
    'finish-onTheWay': {
      placeholder: common.optional,
      onChange: (keys: string) =>
        editor.edit({
          values: {
            'finish-onTheWay': keys,
            grossWhenAsked: String(analysisOf(editor).placed.gross ?? ''),
          },
        }),
    },
  };
  return (
    <>
      <HStack>
        <Button
          testID="section-finished"
          label={finished ? checks.reopen : checks.finished}
          glyph="finish"
          grow
          onPress={() =>
            editor.edit({ values: { finished: !finished, finishOpen: false } })
          }
        />
        <Button
          testID="open-to-finish"
          label={finishOpen ? finish.hide : finish.title}
          glyph="order"
          grow
          aria-expanded={finishOpen}
          onPress={() => editor.edit({ values: { finishOpen: !finishOpen } })}
        />
      </HStack>
      {finishOpen && (
        <>
          <FieldRow names={['finish-station']} options={options}>
            <FinishSegment />
          </FieldRow>
          <FieldRow
            names={['finish-onTheWay', 'finish-loadSize']}
            options={options}
          />
          <FinishAnswer />
        </>
      )}
      <StretchChart />
      <RowList kind="check" />
    </>
  );
}

export function ChecksPart(): ReactNode {
  const any = useAnalysis(({ inputs }) => inputs.rows.check.length > 0);
  return (
    <Section title={words.rows.heading.check}>
      <TopicLine topic="checks" />
      <AddRow kind="check" />
      <EntryBarInForm kind="check" />
      {any && <AfterFirstCheck />}
    </Section>
  );
}
