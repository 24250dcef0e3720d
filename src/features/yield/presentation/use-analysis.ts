import type { RowKind } from '@/calculation/domain/rows';
import { useEditorState } from '@/calculation/presentation/editor/editor';
import { useSettled } from '@/calculation/presentation/editor/use-settled';

import { analyse, type Analysis } from '../domain/analysis';

/** One value of the analysis, on every key. */
export function useLive<Value>(select: (analysis: Analysis) => Value): Value {
  return useEditorState(({ work }) => select(analyse(work)));
}

/** The whole analysis, once typing pauses. */
export function useSettledAnalysis(listed?: RowKind): Analysis {
  return analyse(useSettled(listed).work);
}
