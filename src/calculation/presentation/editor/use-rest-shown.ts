import { total } from '@/core/helpers/lists';
import { useSecondFrame } from '@/core/helpers/use-second-frame';

import { useEditor } from './editor';

/** More rows than an ordinary shift has. */
const MANY_ROWS = 100;

/** False while a large record paints its result, ahead of its log and what follows. */
export function useRestShown(): boolean {
  const { rows } = useEditor().store.getInitialState();
  const count = total(Object.values(rows).map(({ length }) => length));
  return useSecondFrame(count > MANY_ROWS);
}
