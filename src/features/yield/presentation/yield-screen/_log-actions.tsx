import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { HStack, VStack } from '@/core/components/layout';
import { words } from '@/core/words';

import { AddCheck } from '../../rows/check/presentation/add-check';
import { ToFinishButton } from '../../to-finish/presentation/drawer';
import { pasteTickets } from '../paste-tickets';
import { openRow } from '../row-commands';
import { finishSection, resumeSection } from '../section-commands';
import { useAnalysis, useHasLoads, useYieldEditor } from '../use-yield';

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
  const finished = useAnalysis(({ inputs }) => inputs.values.finished);
  return (
    <Button
      testID="section-finished"
      label={finished ? checks.reopen : checks.finished}
      grow
      onPress={() => void (finished ? resumeSection : finishSection)(editor)}
    />
  );
}

/** Everything that adds to the log, the most used first. */
export function LogActions(): ReactNode {
  const editor = useYieldEditor();
  const byTicket = useAnalysis(({ placed }) => placed.totals.byTicket);
  const begun = useHasLoads();
  const finished = useAnalysis(({ inputs }) => inputs.values.finished);
  return (
    <VStack>
      <HStack>
        {byTicket && <AddRow kind="ticket" main />}
        <AddCheck />
      </HStack>
      {(begun || finished) && (
        <HStack>
          <ToFinishButton />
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
            onPress={() => void pasteTickets(editor)}
          />
        )}
      </HStack>
    </VStack>
  );
}
