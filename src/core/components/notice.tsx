import type { ReactNode } from 'react';
import { View } from 'react-native';

import { tokenStyles } from '../tokens';
import { Glyph } from './glyph';
import { Label } from './label';

const INK = { note: 'blue', warning: 'warning', error: 'error' } as const;

interface NoticeProps {
  readonly kind?: keyof typeof INK;
  readonly text: string;
  readonly testID?: string;
  /** An action that follows from the notice. */
  readonly children?: ReactNode;
}

/** A tinted remark beside what it is about. */
export function Notice({
  kind = 'note',
  text,
  testID,
  children,
}: NoticeProps): ReactNode {
  const styles = useStyles();
  return (
    <View testID={testID} style={[styles.notice, styles[kind]]}>
      <View style={styles.line}>
        <Glyph name={kind} tone={INK[kind]} size="s" />
        <Label size="small" style={styles.text}>
          {text}
        </Label>
      </View>
      {children}
    </View>
  );
}

const useStyles = tokenStyles(({ color, corner, space }) => ({
  notice: { gap: space.s, padding: space.m, borderRadius: corner.plate },
  line: { flexDirection: 'row', gap: space.s },
  text: { flex: 1 },
  note: { backgroundColor: color.blueTint },
  warning: { backgroundColor: color.warningTint },
  error: { backgroundColor: color.errorTint },
}));
