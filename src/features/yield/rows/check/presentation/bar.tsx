import type { ReactNode } from 'react';

import { useEditorState } from '@/calculation/presentation/editor/editor';
import { FieldRow } from '@/calculation/presentation/form/field-row';
import { Button } from '@/core/components/button';
import { HStack } from '@/core/components/layout';
import { words } from '@/core/words';
import { inFull } from '@/roadway/rounding';
import { parseStation, shortStation } from '@/roadway/stations';

import { runWithId } from '../../../domain/runs';
import {
  BarHead,
  DoneButton,
  useRowId,
} from '../../../presentation/entry-bar/bar-parts';
import { finishRow } from '../../../presentation/row-commands';
import { RunChoice } from '../../../presentation/run-choice';
import { startNewRun } from '../../../presentation/section-commands';
import {
  useAnalysis,
  useBarValues,
  useYieldEditor,
} from '../../../presentation/use-yield';
import { chooseRun, workingRun } from '../domain/choose-run';
import { LastLoad } from './_last-load';

const text = words.checks;

function digitsIn(stationFt: number): number {
  return String(Math.floor(stationFt)).length;
}

/** The run that the station is in, and the offer to extend one that it is past. */
function WhichRun(): ReactNode {
  const editor = useYieldEditor();
  const analysis = useAnalysis((all) => all);
  const rowId = useRowId();
  const keys = useBarValues((values) => values['check-station']);
  const chosen = useBarValues((values) => values['check-segment']);
  const stationFt = parseStation(keys, editor.stationStyle).unwrapOr(null);
  const choice =
    stationFt === null ? null : chooseRun(analysis, rowId, stationFt, chosen);
  const submitted = useEditorState(({ bar }) => bar?.submitted);
  const overrun = choice?.overrun?.segment;
  // Down-station, a station's first digits are all past the end. And longer, a
  // taper would be another shape.
  const extendable =
    stationFt !== null &&
    overrun?.endWidthFt === null &&
    (submitted || digitsIn(stationFt) >= digitsIn(overrun.startStaFt));
  const suggested =
    runWithId(analysis, chosen) ??
    (analysis.lastPaved && workingRun(analysis.lastPaved.run, analysis));
  if (analysis.runs.length < 2 && !extendable) return null;

  function extend(toFt: number): void {
    editor.edit({ barValues: { 'check-extend': inFull(toFt) } });
    finishRow(editor, true);
  }

  return (
    <HStack>
      {extendable && (
        <Button
          testID="run-extend"
          label={text.extend(shortStation(stationFt))}
          look="tinted"
          pinned
          grow
          onPress={() => extend(stationFt)}
        />
      )}
      {analysis.runs.length > 1 && (
        <RunChoice
          testID="check-segment"
          run={choice?.options.length ? choice.run : suggested}
          options={choice?.options ?? analysis.runs}
          onChange={(id) => editor.edit({ barValues: { 'check-segment': id } })}
        />
      )}
    </HStack>
  );
}

export function CheckBar(): ReactNode {
  const editor = useYieldEditor();
  const isNew = useRowId() === null;
  const [, label] = useAnalysis(
    ({ inputs }) => text.prompts[inputs.values.material]
  );
  return (
    <>
      <BarHead kind="check">
        {isNew && (
          <Button
            testID="new-run"
            label={text.newRun}
            pinned
            onPress={() => startNewRun(editor)}
          />
        )}
      </BarHead>
      <LastLoad />
      <FieldRow
        names={['check-station', 'check-total']}
        options={{ 'check-station': { label } }}
        trailing={<DoneButton testID="check-done" />}
      >
        <WhichRun />
      </FieldRow>
    </>
  );
}
