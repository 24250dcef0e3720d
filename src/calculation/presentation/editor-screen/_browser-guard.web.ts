import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

/**
 * Asks before a reload loses edits. Browser Back has already changed the
 * address when the app hears of it, so the returned function steps forward
 * again.
 */
export function useBrowserGuard(dirty: boolean): () => Promise<void> {
  const [path] = useState(usePathname());

  useEffect(() => {
    if (!dirty) return;
    const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [dirty]);

  return () =>
    new Promise((restored) => {
      if (window.location.pathname.startsWith(path)) return restored();
      window.addEventListener('popstate', () => restored(), { once: true });
      window.history.forward();
    });
}
