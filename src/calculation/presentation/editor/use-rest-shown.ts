import { total } from '@/core/helpers/lists';
import { useSecondFrame } from '@/core/helpers/use-second-frame';

import type { Rows } from '../../domain/tool';
import { useEditor } from './editor';

/** More rows than an ordinary shift has. */
const MANY_ROWS = 100;

export function isLarge(rows: Rows): boolean {
  return total(Object.values(rows).map(({ length }) => length)) > MANY_ROWS;
}

/** False while a large record paints its result, ahead of its log and what follows. */
export function useRestShown(): boolean {
  return useSecondFrame(isLarge(useEditor().store.getInitialState().rows));
}
