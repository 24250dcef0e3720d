import { type ReactNode, useState } from 'react';

import { FieldRow } from '@/calculation/presentation/form/field-row';

import {
  BarHead,
  DoneButton,
  MoreButton,
  useRowId,
} from '../../../presentation/entry-bar/bar-parts';
import { MoveAcross } from '../../../presentation/entry-bar/move-across';
import { useAnalysis } from '../../../presentation/use-yield';
import { depthInDoubt } from '../domain/form';

export function AreaBar(): ReactNode {
  const [asked, setAsked] = useState(false);
  const inDoubt = useAnalysis(depthInDoubt);
  const more = useRowId() !== null || asked || inDoubt;
  return (
    <>
      <BarHead kind="area">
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
      <MoveAcross kind="area" />
    </>
  );
}
