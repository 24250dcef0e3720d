import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/core/components/button';
import { Label } from '@/core/components/label';
import { tokenStyles } from '@/core/tokens';
import { words } from '@/core/words';

import { KINDS } from '../../domain/kinds';
import type { RowKind } from '../../domain/record/rows';
import { dismissRow, removeRow } from '../commands/rows';
import {
  useBar,
  useRowId,
  useYieldEditor,
  type YieldEditor,
} from '../use-yield';

const { rows } = words;

interface BarHeadProps {
  readonly kind: RowKind;
  readonly children?: ReactNode;
}

export const CloseButton = memo(function CloseButton({
  close,
}: {
  readonly close: (editor: YieldEditor) => void;
}): ReactNode {
  const editor = useYieldEditor();
  return (
    <Button
      testID="close-bar"
      label={words.common.close}
      glyph="close"
      look="bare"
      round
      onPress={() => close(editor)}
    />
  );
});

function Status({ kind }: BarHeadProps): ReactNode {
  const { barTitle, barDetail } = KINDS[kind];
  const title = useBar(
    (analysis, id, values) =>
      barTitle?.(analysis, id, values) ||
      (id ? rows.name[kind] : rows.fresh(rows.noun[kind]))
  );
  const detail = useBar((...bar) => barDetail?.(...bar));
  return (
    <>
      <Label size="pinnedSmall" strong>
        {title}
      </Label>
      {detail ? <Label size="pinnedCaption">{detail}</Label> : null}
    </>
  );
}

/** The bar's first line: what it edits, its actions, Remove and Close. */
export function BarHead({ kind, children }: BarHeadProps): ReactNode {
  const styles = useStyles();
  const editor = useYieldEditor();
  const id = useRowId();
  return (
    <View style={styles.head}>
      <View testID="bar-status" role="status" style={styles.title}>
        <Status kind={kind} />
      </View>
      {children}
      {id && (
        <Button
          testID={`${kind}-remove`}
          label={rows.remove}
          glyph="remove"
          look="destructive"
          round
          onPress={() => removeRow(editor, kind, id)}
        />
      )}
      <CloseButton close={dismissRow} />
    </View>
  );
}

const useStyles = tokenStyles(({ space }) => ({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  title: { flex: 1 },
}));
