import { useCallback, useEffect, useReducer, useRef } from 'react';

/**
 * Runs each action once the one before it has rendered, and at once if it has.
 * A busy phone delivers several touches together, and each key needs the text,
 * or the field, that the last one left.
 */
export function useTurns(): (action: () => void) => void {
  const queue = useRef<(() => void)[]>([]);
  const [turn, endTurn] = useReducer((count: number) => count + 1, 0);
  const runFirst = useCallback(() => {
    const [first] = queue.current;
    if (!first) return;
    endTurn();
    first();
  }, []);

  useEffect(() => {
    queue.current.shift();
    runFirst();
  }, [runFirst, turn]);

  return useCallback(
    (action) => {
      if (queue.current.push(action) === 1) runFirst();
    },
    [runFirst]
  );
}
