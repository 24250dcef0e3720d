import type { ReactNode } from 'react';

import { Glyph, type GlyphName } from '@/core/components/glyph';
import { Label, type Tone } from '@/core/components/label';
import { Tappable } from '@/core/components/tappable';
import { tokenStyles } from '@/core/tokens';
import { words } from '@/core/words';

import { type Cell, counts } from '../../domain/list';

type Look = NonNullable<Cell['role']> | 'doubt';

/** A glyph says what the colour does, for sunlight and colour blindness. */
const LOOKS: Record<Look, { glyph?: GlyphName; tone: Tone }> = {
  load: { glyph: 'tickMark', tone: 'green' },
  deduction: { glyph: 'minus', tone: 'blue' },
  doubt: { glyph: 'help', tone: 'warning' },
  total: { glyph: 'math', tone: 'muted' },
  ticket: { tone: 'text' },
  other: { tone: 'muted' },
};

interface NumberChipProps {
  readonly cell: Cell;
  /** The heading of its column. */
  readonly name?: string;
  /** The open question is about it. */
  readonly asked?: boolean;
  readonly onPress: () => void;
}

/** A number of the list, which a tap turns on or off. */
export function NumberChip({
  cell,
  name,
  asked,
  onPress,
}: NumberChipProps): ReactNode {
  const styles = useStyles();
  const look = cell.role ?? 'doubt';
  const { glyph, tone } = LOOKS[look];
  const text = `${name ?? ''} ${cell.text.slice(0, 24)}`.trim();
  const role = cell.role ? words.paste.roles[cell.role] : words.paste.inDoubt;
  return (
    <Tappable
      testID="paste-number"
      role="checkbox"
      aria-checked={counts(cell)}
      aria-label={words.common.named(text, role)}
      style={[styles.chip, styles[look], asked && styles.asked]}
      onPress={onPress}
    >
      {glyph && <Glyph name={glyph} tone={tone} size="s" />}
      <Label size="row" tone={tone} strong={counts(cell)} style={styles.text}>
        {text}
      </Label>
    </Tappable>
  );
}

const useStyles = tokenStyles(({ color, corner, size, space }) => ({
  chip: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.s,
    borderRadius: corner.button,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  asked: { borderColor: color.warning },
  text: { flexShrink: 1 },
  load: { backgroundColor: color.greenTint },
  deduction: { backgroundColor: color.blueTint },
  doubt: { backgroundColor: color.warningTint },
  total: { backgroundColor: color.field },
  ticket: { backgroundColor: color.field },
  other: { backgroundColor: color.field },
}));
