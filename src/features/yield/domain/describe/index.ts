import type { Outcome } from '@/calculation/domain/outcome';
import { SF_PER_SY } from '@/roadway/materials';

import { type Analysis } from '../analysis';
import { spreadOver, yieldOf } from '../comparison';
import { ROW_TEXTS } from '../row-kinds';
import { groupsOf } from './figures';
import { headlineOf } from './headline';
import { notesOf } from './notes';
import { workingOf } from './working';

export function describeYield(analysis: Analysis): Outcome<Analysis> {
  const { parser, whole, asphalt } = analysis;
  return {
    numbers: analysis,
    fields: parser.fields,
    issues: parser.issues,
    headline: headlineOf(analysis),
    groups: groupsOf(analysis),
    notes: notesOf(analysis),
    working: () => workingOf(analysis),
    tables: () => Object.values(ROW_TEXTS).map(({ table }) => table(analysis)),
    result: {
      areaSf: whole.areaSf,
      areaSy: whole.areaSf && whole.areaSf / SF_PER_SY,
      theoreticalQty: whole.theoretical,
      netPlacedQty: whole.net,
      yieldPct: yieldOf(whole),
      theoSpreadLbSy: asphalt ? spreadOver(whole, whole.theoretical) : null,
      actualSpreadLbSy: asphalt ? spreadOver(whole, whole.net) : null,
    },
  };
}
