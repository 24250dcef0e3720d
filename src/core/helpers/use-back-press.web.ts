import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** While `active`, Escape runs `close`. */
export function useBackPress(active: boolean, close: () => void): void {
  const onBack = useEffectEvent(close);
  const listening = useIsFocused() && active;
  useEffect(() => {
    if (!listening) return;
    const onKey = (event: KeyboardEvent): void => {
      if (event.key === 'Escape') onBack();
    };
    // Text inputs stop key events from bubbling.
    window.addEventListener('keydown', onKey, { capture: true });
    return () =>
      window.removeEventListener('keydown', onKey, { capture: true });
  }, [listening]);
}
