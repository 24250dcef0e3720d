import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { keysOf, recordOf } from '../helpers/records';
import { unbroken } from '../helpers/unbroken';
import { tokenStyles } from '../tokens';
import { STRONG, TYPE_SCALE, type TypeSize } from '../tokens/type-scale';

const TONES = [
  'text',
  'muted',
  'onBrand',
  'green',
  'blue',
  'warning',
  'error',
] as const;

export type Tone = (typeof TONES)[number];

interface LabelProps extends TextProps {
  readonly size?: TypeSize;
  readonly tone?: Tone;
  readonly strong?: boolean;
  readonly centered?: boolean;
}

/** All text in the app. */
export const Label = memo(function Label({
  size = 'body',
  tone = 'text',
  strong,
  centered,
  style,
  children,
  ...rest
}: LabelProps): ReactNode {
  const tones = useTones();
  return (
    <Text
      maxFontSizeMultiplier={TYPE_SCALE[size].maxScale}
      {...rest}
      style={[
        SIZES[size],
        tones[tone],
        strong && EXTRAS.strong,
        centered && EXTRAS.centered,
        style,
      ]}
    >
      {/* Text that can be selected is copied, so it stays as written. */}
      {typeof children === 'string' && !rest.selectable
        ? unbroken(children)
        : children}
    </Text>
  );
});

/** A part of a label's text, in the label's style. */
export function Span({
  testID,
  children,
}: Pick<TextProps, 'testID' | 'children'>): ReactNode {
  return (
    <Text testID={testID}>
      {typeof children === 'string' ? unbroken(children) : children}
    </Text>
  );
}

const SIZES = StyleSheet.create(
  recordOf(keysOf(TYPE_SCALE), (size) => TYPE_SCALE[size].style)
);

const EXTRAS = StyleSheet.create({
  strong: STRONG,
  centered: { textAlign: 'center' },
});

const useTones = tokenStyles(({ color }) =>
  recordOf(TONES, (tone) => ({ color: color[tone] }))
);
