import { startTransition, useEffect, useState } from 'react';

import { useTokens } from '@/core/tokens';

import { type EditorState, useEditor } from './editor';

type Settled = Pick<EditorState, 'work' | 'outcome'>;

/**
 * The work as it stood when typing last paused. Lists and drawings follow
 * this, so that a keystroke never waits for them.
 */
export function useSettled(): Settled {
  const { store } = useEditor();
  const { settle } = useTokens().time;
  const [settled, setSettled] = useState<Settled>(store.getState);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = store.subscribe((now, { work }) => {
      if (now.work === work) return;
      clearTimeout(timer);
      if (now.work.typing === null || now.work.rows !== work.rows) {
        setSettled(now);
      } else {
        timer = setTimeout(
          () => startTransition(() => setSettled(now)),
          settle
        );
      }
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [settle, store]);

  return settled;
}
