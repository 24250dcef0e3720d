import type { ViewStyle } from 'react-native';

/**
 * A phone's input focuses itself when touched, and on Android holds on to a
 * scroll that starts in it. Until it has focus, its box takes the touches.
 */
export const IDLE_INPUT: ViewStyle = { pointerEvents: 'none' };
