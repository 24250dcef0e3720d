import { type ReactNode, useState } from 'react';

import { FieldRow } from '@/calculation/presentation/form/field-row';
import { words } from '@/core/words';

import { depthInDoubt } from '../../domain/kinds/area';
import { useAnalysis } from '../use-yield';
import { AcrossCheck } from './_across-check';
import { BarHead, DoneButton, MoreButton, useRowId } from './_bar-parts';

export function AreaBar(): ReactNode {
  const [asked, setAsked] = useState(false);
  const inDoubt = useAnalysis((analysis) => depthInDoubt(analysis, null));
  const isNew = useRowId() === null;
  const more = !isNew || asked || inDoubt;
  return (
    <>
      <BarHead kind="area" detail={isNew ? words.checks.areaCounts : undefined}>
        {!more && (
          <MoreButton testID="area-more" onPress={() => setAsked(true)} />
        )}
      </BarHead>
      <FieldRow
        names={['area-label']}
        trailing={<DoneButton testID="area-done" />}
      />
      <FieldRow names={['area-size', 'area-length', 'area-width']} />
      {more && <FieldRow names={['area-depth', 'area-rate']} />}
      <AcrossCheck kind="area" />
    </>
  );
}
