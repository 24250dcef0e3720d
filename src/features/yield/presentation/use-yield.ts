import { useStore } from 'zustand';

import {
  type Editor,
  useEditorOf,
} from '@/calculation/presentation/editor/editor';
import { useDebouncedOutcome } from '@/calculation/presentation/editor/use-debounced-outcome';

import type { Analysis } from '../domain/analysis';
import type { OfBar } from '../domain/kinds/kind';
import { YIELD_TOOL, type YieldTypes } from '../domain/tool';

export type YieldEditor = Editor<YieldTypes>;

export function useYieldEditor(): YieldEditor {
  return useEditorOf(YIELD_TOOL);
}

export function analysisOf(editor: YieldEditor): Analysis {
  return editor.store.getState().outcome.numbers;
}

/** One value of the analysis, on every key. */
export function useAnalysis<Value>(
  select: (analysis: Analysis) => Value
): Value {
  return useStore(useYieldEditor().store, ({ outcome }) =>
    select(outcome.numbers)
  );
}

/** The whole analysis, once typing pauses. */
export function useDebouncedAnalysis(): Analysis {
  return useDebouncedOutcome(useYieldEditor()).numbers;
}

/** One value of the open row. The store changes with every key in the bar. */
export function useBar<Value>(select: OfBar<Value>): Value {
  const { store, barForm } = useYieldEditor();
  return useStore(store, ({ outcome, bar }) =>
    select(outcome.numbers, bar?.rowId ?? null, barForm.getValues())
  );
}

export function useRowId(): string | null {
  return useBar((_analysis, id) => id);
}

/** Whether a shift is under way: there are tickets that count, or the path has begun. */
export function useHasLoads(): boolean {
  return useAnalysis(
    ({ placed, inputs: { rows } }) =>
      placed.totals.tickets.length + rows.check.length + rows.move.length > 0
  );
}
