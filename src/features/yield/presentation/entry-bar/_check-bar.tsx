import { type ReactNode, useState } from 'react';

import { useEditorState } from '@/calculation/presentation/editor/editor';
import { FieldRow } from '@/calculation/presentation/form/field-row';
import { Button } from '@/core/components/button';
import { words } from '@/core/words';
import { shortStation } from '@/roadway/stations';

import { crewBefore } from '../../domain/kinds/move';
import { laneName } from '../../domain/wording/places';
import { openOver } from '../commands/bar';
import { useAnalysis, useYieldEditor } from '../use-yield';
import { BarHead, DoneButton, MoreButton, useRowId } from './_bar-parts';
import { LastLoad } from './_last-load';

/** Names the lane and the last point, which the row's station is read from. */
function CrewHead({ kind }: { readonly kind: 'check' | 'finish' }): ReactNode {
  const editor = useYieldEditor();
  const id = useRowId();
  const lane = useAnalysis((analysis) => {
    const crew = crewBefore(analysis, id);
    return crew && laneName(crew.segment, analysis);
  });
  const fromFt = useAnalysis((analysis) => crewBefore(analysis, id)?.stationFt);
  return (
    <BarHead
      kind={kind}
      title={lane || words.rows.name[kind]}
      detail={
        fromFt === undefined
          ? undefined
          : words.road.crewAt(shortStation(fromFt))
      }
    >
      {id === null && (
        <Button
          testID="add-move"
          label={words.road.moveOrSkip}
          pinned
          onPress={() => openOver(editor, { kind: 'move' })}
        />
      )}
    </BarHead>
  );
}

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
        trailing={
          <>
            {!shown && <MoreButton testID="check-more" onPress={reveal} />}
            <DoneButton testID="check-done" />
          </>
        }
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
