import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { tokenStyles } from '../tokens';
import { type CircleProps, GlyphCircle } from './glyph-circle';
import { Label } from './label';
import { Tappable } from './tappable';

export interface RowProps extends CircleProps {
  readonly title: string;
  readonly detail?: string;
  /** Takes the place of the circle's tint, and adds a line. */
  readonly warning?: string | null;
  readonly error?: string | null;
  readonly onPress?: () => void;
  readonly testID?: string;
  readonly undivided?: boolean;
  /** A glyph at the right, inside the tapped area. */
  readonly children?: ReactNode;
}

/** A circle, a title and a line of detail, over a hairline. */
export function Row({
  title,
  detail,
  warning,
  error,
  onPress,
  testID,
  undivided,
  children,
  ...circle
}: RowProps): ReactNode {
  const styles = useStyles();
  const Frame = onPress ? Tappable : View;
  const flag = error ? 'error' : warning ? 'warning' : undefined;
  return (
    <Frame
      testID={testID}
      {...(onPress && { onPress })}
      style={[styles.row, !undivided && styles.divided]}
    >
      <GlyphCircle {...circle} tint={flag ?? circle.tint} />
      <View style={styles.text}>
        <Label size="row" strong>
          {title}
        </Label>
        {detail ? (
          <Label size="small" tone="muted">
            {detail}
          </Label>
        ) : null}
        {flag && (
          <Label size="small" tone={flag}>
            {error ?? warning}
          </Label>
        )}
      </View>
      {children}
    </Frame>
  );
}

const useStyles = tokenStyles(({ color, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.s,
  },
  divided: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: color.hairline,
  },
  text: { flex: 1 },
}));
