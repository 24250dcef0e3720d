import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { tokenStyles } from '../tokens';
import { BROWSER_TEXT_SCALE } from '../tokens/browser-text-scale';
import { type CircleProps, GlyphCircle } from './glyph-circle';
import { Label } from './label';
import { Tappable } from './tappable';

/** As wide as a long station. With less room, the text goes under the circle. */
const LEAST_TEXT_WIDTH =
  112 * Math.min(2, BROWSER_TEXT_SCALE * PixelRatio.getFontScale());

export interface RowProps extends CircleProps {
  readonly title: string;
  /** Stands at the title's right. */
  readonly aside?: string;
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
  aside,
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
        <View style={styles.titleLine}>
          <Label size="row" strong style={styles.title}>
            {title}
          </Label>
          {aside ? (
            <Label size="small" tone="muted">
              {aside}
            </Label>
          ) : null}
        </View>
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
      {children ? <View style={styles.trailing}>{children}</View> : null}
    </Frame>
  );
}

const useStyles = tokenStyles(({ color, space }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.m,
    paddingVertical: space.s,
  },
  divided: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: color.hairline,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: LEAST_TEXT_WIDTH },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
  title: { maxWidth: '100%' },
  trailing: { marginLeft: 'auto' },
}));
