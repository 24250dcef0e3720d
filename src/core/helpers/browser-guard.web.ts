import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { goBack } from './go-back';

let guard: ((event: PopStateEvent) => void) | null = null;

/**
 * The router answers browser Back with a reset that no screen can refuse.
 * Listeners run in the order added, so call this before the router mounts.
 */
export function hearBrowserBackFirst(): void {
  window.addEventListener('popstate', (event) => guard?.(event));
}

/**
 * While `dirty`, a reload asks first, and browser Back is undone and then
 * taken the app's own way, which asks too.
 */
export function useBrowserGuard(dirty: boolean): void {
  const onTop = useIsFocused();

  useEffect(() => {
    if (!dirty) return;
    const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
    let returning = false;

    window.addEventListener('beforeunload', ask);
    guard = (event) => {
      const leaving = onTop && window.location.pathname === '/';
      if (!leaving && !returning) return;
      event.stopImmediatePropagation();
      returning = leaving;
      if (leaving) window.history.forward();
      else goBack();
    };
    return () => {
      window.removeEventListener('beforeunload', ask);
      guard = null;
    };
  }, [dirty, onTop]);
}
