import { startTransition, useEffect, useState } from 'react';

import { useTokens } from '@/core/tokens';

import { isLarge, type ToolTypes } from '../../domain/tool';
import type { Editor, EditorState } from './editor';

/**
 * The outcome as it stood when typing last paused. Lists and drawings follow
 * this, so that a key never waits for them. A change of rows shows at once or,
 * in a record that was already large, just after its result.
 */
export function useDebouncedOutcome<Types extends ToolTypes>({
  store,
  pad,
}: Editor<Types>): EditorState<Types>['outcome'] {
  const { debounce } = useTokens().time;
  const [outcome, setOutcome] = useState(store.getState().outcome);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = store.subscribe((now, before) => {
      if (now.outcome === before.outcome) return;
      clearTimeout(timer);
      const catchUp = (): void =>
        startTransition(() => setOutcome(store.getState().outcome));
      const changed = now.rows !== before.rows;
      if (changed && !isLarge(before.rows)) setOutcome(now.outcome);
      // A timer that is set within a frame runs once that frame is painted.
      else if (changed)
        requestAnimationFrame(() => {
          clearTimeout(timer);
          timer = setTimeout(catchUp);
        });
      else if (pad.store.getState().active === null) catchUp();
      else timer = setTimeout(catchUp, debounce);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [debounce, pad, store]);

  return outcome;
}
