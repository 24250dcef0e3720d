import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `active`, Android's back button runs `close` and does not navigate. */
export function useBackPress(active: boolean, close: () => void): void {
  const onBack = useEffectEvent(close);
  // Screens lower in the stack stay mounted, and Back is not theirs to take.
  const listening = useIsFocused() && active;
  useEffect(() => {
    if (!listening) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [listening]);
}
