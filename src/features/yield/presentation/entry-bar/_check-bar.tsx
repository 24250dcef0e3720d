import { type ReactNode, useState } from 'react';

import { useEditorState } from '@/calculation/presentation/editor/editor';
import { FieldRow } from '@/calculation/presentation/form/field-row';
import { words } from '@/core/words';

import { useAnalysis, useYieldEditor } from '../use-yield';
import { DoneButton, MoreButton } from './_bar-parts';
import { CrewHead } from './_crew-head';
import { LastLoad } from './_last-load';

export function CheckBar(): ReactNode {
  const [asked, setAsked] = useState(false);
  const more = useEditorState(
    ({ bar, barValidation }) =>
      asked ||
      Boolean(bar?.prefill['check-unlaid']) ||
      barValidation?.issues.some(({ field }) => field === 'check-unlaid')
  );
  const { pad, barForm } = useYieldEditor();
  const shown = more || barForm.getValues()['check-unlaid'] !== '';
  const [, label] = useAnalysis(
    ({ inputs }) => words.checks.prompts[inputs.values.material]
  );
  function reveal(): void {
    setAsked(true);
    pad.focus('check-unlaid');
  }
  return (
    <>
      <CrewHead kind="check" />
      <LastLoad />
      <FieldRow
        names={['check-station', 'check-total']}
        options={{ 'check-station': { label } }}
        beside={!shown && <MoreButton testID="check-more" onPress={reveal} />}
        trailing={<DoneButton testID="check-done" />}
      />
      {shown && <FieldRow names={['check-unlaid']} />}
    </>
  );
}

export function FinishBar(): ReactNode {
  return (
    <>
      <CrewHead kind="finish" />
      <FieldRow
        names={['run-end-station']}
        trailing={<DoneButton testID="run-end-done" />}
      />
    </>
  );
}
