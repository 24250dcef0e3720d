import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useEditorState } from '@/calculation/presentation/editor/editor';
import { Button } from '@/core/components/button';
import { Label } from '@/core/components/label';
import { tokenStyles } from '@/core/tokens';
import { words } from '@/core/words';

import type { RowKind } from '../../domain/record/rows';
import { dismissRow, finishRow, removeRow } from '../commands/rows';
import { useYieldEditor } from '../use-yield';

export function useRowId(): string | null {
  return useEditorState(({ bar }) => bar?.rowId ?? null);
}

interface BarHeadProps {
  readonly kind: RowKind;
  readonly title?: string;
  readonly detail?: string;
  readonly children?: ReactNode;
}

export function CloseButton({
  onPress,
}: {
  readonly onPress: () => void;
}): ReactNode {
  return (
    <Button
      testID="close-bar"
      label={words.common.close}
      glyph="close"
      look="bare"
      round
      onPress={onPress}
    />
  );
}

/** The bar's first line: what it edits, its actions, Remove and Close. */
export function BarHead({
  kind,
  title,
  detail,
  children,
}: BarHeadProps): ReactNode {
  const styles = useStyles();
  const editor = useYieldEditor();
  const id = useRowId();
  const { name, noun, fresh, remove } = words.rows;
  return (
    <View style={styles.head}>
      <View testID="bar-status" role="status" style={styles.title}>
        <Label size="pinnedSmall" strong>
          {title ?? (id ? name[kind] : fresh(noun[kind]))}
        </Label>
        {detail ? <Label size="pinnedCaption">{detail}</Label> : null}
      </View>
      {children}
      {id && (
        <Button
          testID={`${kind}-remove`}
          label={remove}
          glyph="remove"
          look="destructive"
          round
          onPress={() => removeRow(editor, kind, id)}
        />
      )}
      <CloseButton onPress={() => dismissRow(editor)} />
    </View>
  );
}

export function DoneButton({ testID }: { readonly testID: string }): ReactNode {
  const editor = useYieldEditor();
  return (
    <Button
      testID={testID}
      label={words.rows.done}
      glyph="tickMark"
      look="primary"
      round
      style={useStyles().done}
      onPress={() => finishRow(editor)}
    />
  );
}

/** Reveals a row's optional fields. */
export function MoreButton({
  testID,
  onPress,
}: {
  readonly testID: string;
  readonly onPress: () => void;
}): ReactNode {
  return (
    <Button
      testID={testID}
      label={words.rows.more}
      glyph="more"
      round
      onPress={onPress}
    />
  );
}

const useStyles = tokenStyles(({ corner, space }) => ({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  title: { flex: 1 },
  done: { borderRadius: corner.field },
}));
