import type { ReactNode } from 'react';
import { View } from 'react-native';

import { tokenStyles } from '../tokens';
import { Glyph, type GlyphName } from './glyph';
import { Label, type Tone } from './label';

const INK = {
  brand: 'onBrand',
  green: 'green',
  blue: 'blue',
  grey: 'muted',
  warning: 'warning',
  error: 'error',
} as const satisfies Record<string, Tone>;

export interface CircleProps {
  /** A glyph, or a row's number. */
  readonly mark: GlyphName | number;
  readonly tint?: keyof typeof INK;
  readonly large?: boolean;
}

/** The tinted circle that leads a row. */
export function GlyphCircle({
  mark,
  tint = 'green',
  large,
}: CircleProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.circle, styles[tint], large && styles.large]}>
      {typeof mark === 'number' ? (
        <Label size="pinnedRow" strong tone={INK[tint]}>
          {mark}
        </Label>
      ) : (
        <Glyph name={mark} tone={INK[tint]} size={large ? 'l' : 'm'} />
      )}
    </View>
  );
}

const useStyles = tokenStyles(({ color, corner, size }) => ({
  circle: {
    width: size.circle,
    height: size.circle,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
  },
  large: { width: size.largeCircle, height: size.largeCircle },
  brand: { backgroundColor: color.brand },
  green: { backgroundColor: color.greenTint },
  blue: { backgroundColor: color.blueTint },
  grey: { backgroundColor: color.plate },
  warning: { backgroundColor: color.warningTint },
  error: { backgroundColor: color.errorTint },
}));
