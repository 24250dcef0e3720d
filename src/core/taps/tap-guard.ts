import { useRef } from 'react';
import type { ViewProps } from 'react-native';

import type { PressProps } from '../components/tappable.types';
import { isSecondTap, rememberTap, type Tap } from './second-tap';

/** Props for a `Pressable` that ignores the second half of a double tap. */
export function useGuardedPress(
  onPress: PressProps['onPress'],
  repeats: Tap['repeats']
): PressProps {
  const down = useRef<Tap | null>(null);
  return {
    onTouchStart: ({ nativeEvent }) =>
      (down.current = { ...nativeEvent, repeats }),
    onTouchCancel: () => (down.current = null),
    onPress(event) {
      // A keyboard or TalkBack presses with no touch.
      const tap = down.current;
      down.current = null;
      if (tap && isSecondTap(tap)) return;
      rememberTap(tap && { ...tap, timestamp: event.nativeEvent.timestamp });
      onPress?.(event);
    },
  };
}

/** Props that guard a library's own touchables, from a view around them. */
export const GUARDS_CHILDREN: ViewProps = {
  onStartShouldSetResponderCapture: ({ nativeEvent }) =>
    isSecondTap(nativeEvent),
  onTouchEnd({ nativeEvent }) {
    if (!isSecondTap(nativeEvent)) rememberTap(nativeEvent);
  },
};
