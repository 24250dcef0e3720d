import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { KEEPS_FOCUS } from '../helpers/keeps-focus';
import { usePress } from '../taps/use-press';
import { tokenStyles } from '../tokens';
import type { TappableProps } from './tappable.types';

/** Whatever can be tapped. CSS fades it, which costs no script per frame. */
export function Tappable({
  style,
  repeats,
  ...rest
}: TappableProps): ReactNode {
  const styles = useStyles();
  const press = usePress({ ...rest, repeats });
  return (
    <Pressable
      role="button"
      {...KEEPS_FOCUS}
      {...rest}
      {...press}
      style={({ pressed }) => [styles.rest, style, pressed && styles.pressed]}
    />
  );
}

const useStyles = tokenStyles(({ fadedOpacity, time }) => ({
  rest: {
    opacity: 1,
    userSelect: 'none',
    transitionProperty: 'opacity',
    transitionDuration: `${time.fade}ms`,
  },
  pressed: { opacity: fadedOpacity, transitionDuration: '0ms' },
}));
