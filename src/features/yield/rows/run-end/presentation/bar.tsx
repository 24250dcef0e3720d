import type { ReactNode } from 'react';

import { FieldRow } from '@/calculation/presentation/form/field-row';

import { runName, runWithId } from '../../../domain/runs';
import {
  BarHead,
  DoneButton,
  useRowId,
} from '../../../presentation/entry-bar/bar-parts';
import { useAnalysis } from '../../../presentation/use-yield';

export function RunEndBar(): ReactNode {
  const id = useRowId();
  const name = useAnalysis((analysis) => {
    const run = runWithId(analysis, id);
    return run && runName(run, analysis.inputs.values);
  });
  return (
    <>
      <BarHead kind="runEnd" title={name} />
      <FieldRow
        names={['run-end-station']}
        trailing={<DoneButton testID="run-end-done" />}
      />
    </>
  );
}
