import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * Lies over an idle input, so that its box takes the touches. A phone's input
 * focuses itself even at the second half of a double tap, and on Android holds
 * on to a scroll. `pointerEvents` on a parent would hide it from TalkBack.
 */
export function Cover(): ReactNode {
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
