import type { Tool } from '@/calculation/presentation/editor/editor';

import { analyse } from '../domain/analysis';
import { describeYield } from '../domain/describe';
import { readBar } from '../domain/entry/bar-reading';
import { setUpOf } from '../domain/set-up';
import { finishRow, openRow, settleRow } from './row-commands';

export const YIELD_TOOL: Tool = {
  id: 'yield',
  evaluate: describeYield,
  setUpOf,
  rowEntry: {
    read: (latest, bar, work) => readBar(latest, bar, analyse(work)),
    finish: finishRow,
    settle: settleRow,
    open: openRow,
  },
};
