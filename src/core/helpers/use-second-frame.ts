import { useDeferredValue } from 'react';

/**
 * False for the first frame of something `heavy`, and true from then on, so
 * that what is on top of the screen does not wait for what is far below.
 */
export function useSecondFrame(heavy: boolean): boolean {
  return useDeferredValue(true, !heavy);
}
