import { type ReactNode, useRef } from 'react';
import { Pressable } from 'react-native';

import { KEEPS_FOCUS } from '../helpers/keeps-focus';
import { tokenStyles } from '../tokens';
import type { TappableProps } from './tappable.types';

/** A pointer that travels further than this was dragging, not clicking. */
const CLICK_SLOP = 24;

/** Whatever can be tapped. CSS fades it, which costs no script per frame. */
export function Tappable({
  style,
  onPress,
  ...rest
}: TappableProps): ReactNode {
  const styles = useStyles();
  const down = useRef<{ pageX: number; pageY: number } | null>(null);
  return (
    <Pressable
      role="button"
      {...KEEPS_FOCUS}
      {...rest}
      style={({ pressed }) => [styles.rest, style, pressed && styles.pressed]}
      onPointerDown={({ nativeEvent }) => (down.current = nativeEvent)}
      onPointerCancel={() => (down.current = null)}
      // A row moves with the mouse that drags it, so the release clicks it.
      onPress={(event) => {
        const { pageX, pageY } = event.nativeEvent;
        const from = down.current;
        down.current = null;
        const dragged =
          from &&
          pageX > 0 &&
          Math.hypot(pageX - from.pageX, pageY - from.pageY) > CLICK_SLOP;
        if (!dragged) onPress?.(event);
      }}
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
