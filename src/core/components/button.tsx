import type { ReactNode } from 'react';

import { tokenStyles } from '../tokens';
import { Glyph, type GlyphName } from './glyph';
import { Label, type Tone } from './label';
import { Tappable } from './tappable';
import type { TappableProps } from './tappable.types';

const INK = {
  plain: 'text',
  raised: 'text',
  tinted: 'green',
  primary: 'onBrand',
  destructive: 'error',
  bare: 'muted',
  link: 'blue',
} as const satisfies Record<string, Tone>;

interface ButtonProps extends TappableProps {
  readonly label: string;
  readonly glyph?: GlyphName;
  readonly look?: keyof typeof INK;
  /** Shows the glyph alone, in a circle. The label is then only spoken. */
  readonly round?: boolean;
  /** Shares a row's spare width with its neighbours. */
  readonly grow?: boolean;
  /** For a pinned part of the screen, where text grows less. */
  readonly pinned?: boolean;
  /** One of many, two to a line, in small type. */
  readonly dense?: boolean;
}

/** The app's button. */
export function Button({
  label,
  glyph,
  look: own = 'plain',
  round,
  grow,
  pinned,
  dense,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const look = rest.disabled ? 'bare' : own;
  return (
    <Tappable
      aria-label={round ? label : undefined}
      {...rest}
      style={[
        styles.button,
        styles[look],
        round ? styles.round : styles.labelled,
        grow && styles.grow,
        dense && styles.dense,
        style,
      ]}
    >
      {glyph && (
        <Glyph name={glyph} tone={INK[look]} size={round ? 'm' : 's'} />
      )}
      {!round && (
        <Label
          size={dense ? 'pinnedCaption' : pinned ? 'pinnedRow' : 'row'}
          tone={INK[look]}
          strong
          centered={rest.role !== 'checkbox'}
          style={styles.label}
        >
          {label}
        </Label>
      )}
    </Tappable>
  );
}

const useStyles = tokenStyles(({ color, corner, size, space }) => ({
  button: {
    minHeight: size.target,
    minWidth: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  labelled: {
    maxWidth: '100%',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: corner.button,
  },
  round: { borderRadius: corner.round },
  // Its share of the row is its padding, so more buttons fit on one line.
  grow: { flexGrow: 1, paddingHorizontal: space.xs },
  dense: { flexBasis: '45%', gap: space.xs, paddingHorizontal: space.s },
  label: { flexShrink: 1 },
  plain: { backgroundColor: color.plate },
  destructive: { backgroundColor: color.plate },
  raised: { backgroundColor: color.raised },
  tinted: { backgroundColor: color.greenTint },
  primary: { backgroundColor: color.brand },
  bare: {},
  link: {},
}));
