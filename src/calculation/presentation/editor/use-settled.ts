import { startTransition, useEffect, useState } from 'react';

import { useTokens } from '@/core/tokens';

import type { RowKind } from '../../domain/rows';
import { type EditorState, useEditor } from './editor';

type Settled = Pick<EditorState, 'work' | 'outcome'>;

/**
 * The work as it stood when typing last paused. Lists and drawings follow
 * this, so that a keystroke never waits for them. A list names its own kind
 * of row, and shows a change to those at once.
 */
export function useSettled(listed?: RowKind): Settled {
  const { store } = useEditor();
  const { debounce } = useTokens().time;
  const [settled, setSettled] = useState<Settled>(store.getState);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = store.subscribe((now, { work }) => {
      if (now.work === work) return;
      clearTimeout(timer);
      const catchUp = (): void => startTransition(() => setSettled(now));
      if (listed && now.work.rows[listed] !== work.rows[listed])
        setSettled(now);
      else if (now.work.typing === null) catchUp();
      else timer = setTimeout(catchUp, debounce);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [listed, debounce, store]);

  return settled;
}
