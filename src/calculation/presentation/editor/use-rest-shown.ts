import { useSecondFrame } from '@/core/helpers/use-second-frame';

import { isLarge } from '../../domain/tool';
import { useEditor } from './editor';

/** More rows than this take longer to draw than the result does. */
const SCREENFUL = 15;

/** False while a long record paints its result, ahead of its log and what follows. */
export function useRestShown(): boolean {
  return useSecondFrame(
    isLarge(useEditor().store.getInitialState().rows, SCREENFUL)
  );
}
