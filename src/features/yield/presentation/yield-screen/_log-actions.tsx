import type { ReactNode } from 'react';

import { useEditorState } from '@/calculation/presentation/editor/editor';
import { Button } from '@/core/components/button';
import { HStack, VStack } from '@/core/components/layout';
import { Toggle } from '@/core/components/toggle';
import { words } from '@/core/words';
import { directionOf } from '@/roadway/sections';

import { isFinished, wholeOf } from '../../domain/analysis';
import { differenceOf, USUAL_LOAD } from '../../domain/analysis/comparison';
import { headingOf } from '../../domain/road/path';
import { openRow } from '../commands/rows';
import { finishSection, resumeSection, turnSegment } from '../commands/section';
import type { JobStore } from '../job/job-store';
import { AddCheck, HowMuchMoreButton } from '../shift-buttons';
import { useAnalysis, useHasLoads, useYieldEditor } from '../use-yield';
import { pasteTickets } from './_paste-tickets';

const { rows, checks } = words;

export function AddRow({
  kind,
  main,
}: {
  readonly kind: keyof typeof rows.add;
  readonly main?: boolean;
}): ReactNode {
  const editor = useYieldEditor();
  return (
    <Button
      testID={`add-${kind}`}
      label={rows.add[kind]}
      glyph={main ? 'add' : undefined}
      look={main ? 'tinted' : 'plain'}
      grow
      onPress={() => openRow(editor, { kind })}
    />
  );
}

function FinishButton(): ReactNode {
  const editor = useYieldEditor();
  const finished = useAnalysis(isFinished);
  return (
    <Button
      testID="section-finished"
      label={finished ? checks.reopen : checks.finished}
      grow
      onPress={() => (finished ? resumeSection : finishSection)(editor)}
    />
  );
}

/** Which way an open segment goes, until the log shows. One tap turns it. */
export function Direction(): ReactNode {
  const editor = useYieldEditor();
  const direction = useAnalysis(({ path: { crew }, placed }) =>
    crew?.sign === null && (placed.totals.byTicket || placed.net !== null)
      ? directionOf(headingOf(crew))
      : null
  );
  const { direction: labels } = words.choices;
  return (
    direction && (
      <Toggle
        id="direction"
        label={labels.label}
        values={['up', 'down']}
        labelOf={(option) => labels[option]}
        value={direction}
        onChange={(chosen) => turnSegment(editor, chosen)}
      />
    )
  );
}

/** For what the bar has at hand while it goes from tickets to checks and back, so that it stands only once. */
function UnlessInBar({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  const inBar = useEditorState(
    ({ bar }) => bar?.rowId === null && ['ticket', 'check'].includes(bar.kind)
  );
  return !inBar && children;
}

/** Everything that adds to the log, the most used first. */
export function LogActions({ jobs }: { readonly jobs: JobStore }): ReactNode {
  const editor = useYieldEditor();
  const byTicket = useAnalysis(({ placed }) => placed.totals.byTicket);
  const begun = useHasLoads();
  const underWay = useAnalysis(
    (analysis) =>
      isFinished(analysis) ||
      (analysis.stage !== 'whole' && analysis.placed.net !== null)
  );
  // Near its plan a result asks nothing, though a load may still be to come.
  const short = useAnalysis(
    (analysis) =>
      (differenceOf(wholeOf(analysis)) ?? 0) < -USUAL_LOAD[analysis.unit] / 2
  );
  return (
    <VStack>
      <HStack>
        {byTicket && <AddRow kind="ticket" main />}
        <UnlessInBar>
          <AddCheck />
        </UnlessInBar>
      </HStack>
      {(begun || underWay || short) && (
        <HStack>
          <UnlessInBar>
            <HowMuchMoreButton />
          </UnlessInBar>
          <FinishButton />
        </HStack>
      )}
      <HStack>
        <AddRow kind="deduction" />
        <AddRow kind="area" />
        {byTicket && (
          <Button
            testID="paste-tickets"
            label={words.rows.paste}
            grow
            onPress={() => pasteTickets(editor, jobs)}
          />
        )}
      </HStack>
    </VStack>
  );
}
