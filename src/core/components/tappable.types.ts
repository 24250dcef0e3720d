import type { ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

export interface TappableProps extends Omit<
  PressableProps,
  'style' | 'children'
> {
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}
