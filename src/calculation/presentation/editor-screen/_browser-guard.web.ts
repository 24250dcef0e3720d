import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { goBack } from '@/core/helpers/go-back';

/**
 * Asks before a reload loses edits. The router answers browser Back with a
 * reset that no screen can refuse, so this hears it first, steps forward again
 * and goes back the app's own way, which asks.
 */
export function useBrowserGuard(dirty: boolean): void {
  const onTop = useIsFocused();

  useEffect(() => {
    if (!dirty) return;
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    let returning = false;

    window.addEventListener(
      'beforeunload',
      (event) => event.preventDefault(),
      options
    );
    window.addEventListener(
      'popstate',
      (event) => {
        const leaving = onTop && window.location.pathname === '/';
        if (!leaving && !returning) return;
        event.stopImmediatePropagation();
        returning = leaving;
        if (leaving) window.history.forward();
        else goBack();
      },
      options
    );
    return () => listening.abort();
  }, [dirty, onTop]);
}
