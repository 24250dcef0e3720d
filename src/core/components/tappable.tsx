import { type ReactNode, useState } from 'react';
import { Animated, Pressable } from 'react-native';

import { usePress } from '../taps/use-press';
import { useTokens } from '../tokens';
import type { TappableProps } from './tappable.types';

const FadingPressable = Animated.createAnimatedComponent(Pressable);

/** Whatever can be tapped. It fades while pressed. */
export function Tappable({
  style,
  repeats,
  ...rest
}: TappableProps): ReactNode {
  const press = usePress({ ...rest, repeats });
  const { fadedOpacity, time } = useTokens();
  const [opacity] = useState(() => new Animated.Value(1));
  const fade = (toValue: number, duration: number): void =>
    Animated.timing(opacity, {
      toValue,
      duration,
      useNativeDriver: true,
    }).start();

  return (
    <FadingPressable
      role="button"
      {...rest}
      {...press}
      style={[style, { opacity }]}
      onPressIn={() => fade(fadedOpacity, 0)}
      onPressOut={() => fade(1, time.fade)}
    />
  );
}
