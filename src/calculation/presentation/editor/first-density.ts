import { words } from '@/core/words';
import { LIMITS } from '@/roadway/limits';
import { parseWithin } from '@/roadway/numbers';

import type { Preferences } from '../../data/preferences';
import { densityText } from '../../domain/material/density';
import type { Editor } from './editor';

/**
 * Makes the first density that is chosen the default in Settings, so that the
 * question is asked once. Follows the editor until the returned function is called.
 */
export function watchFirstDensity(
  { form, pad, store, feedback }: Editor,
  preferences: Preferences
): () => void {
  let awaited = form.getValues().densityUnchosen;

  function adopt(): void {
    if (!awaited || preferences.store.getState().defaultDensityPct !== null)
      return;
    const { density, densityUnchosen } = form.getValues();
    const percent = parseWithin(density, LIMITS.density).unwrapOr(null);
    if (densityUnchosen || percent === null) return;
    awaited = false;
    const { title, message } = words.notes.newDefault;
    void preferences.setDefaultDensity(percent).match(
      () =>
        feedback.toast({
          tone: 'done',
          title: title(densityText(percent)),
          message,
        }),
      (fault) => feedback.showFault(fault)
    );
  }

  // Typing 92.5 passes through 92, so a typed density waits until it is left.
  const stop = store.subscribe((now, before) => {
    const saved = now.identity !== before.identity;
    if (saved || pad.store.getState().active !== 'density') adopt();
  });
  return () => {
    stop();
    adopt();
  };
}
