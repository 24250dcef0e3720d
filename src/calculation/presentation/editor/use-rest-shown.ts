import { useSecondFrame } from '@/core/helpers/use-second-frame';

import { isLarge } from '../../domain/tool';
import { useEditor } from './editor';

/** False while a large record paints its result, ahead of its log and what follows. */
export function useRestShown(): boolean {
  return useSecondFrame(isLarge(useEditor().store.getInitialState().rows));
}
