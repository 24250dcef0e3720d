import type { ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

export interface TappableProps extends Omit<
  PressableProps,
  'style' | 'children'
> {
  /** For a stepper, which takes both halves of a double tap. */
  readonly repeats?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

/** What a control takes on to keep the rule for double taps. */
export interface PressProps extends Pick<
  PressableProps,
  'onPress' | 'onTouchStart' | 'onTouchCancel'
> {
  /** A browser's `data-` attributes. */
  readonly dataSet?: object;
}
