import type { Outcome } from '@/calculation/domain/outcome';
import { SF_PER_SY } from '@/roadway/materials';

import { finishHeadline } from '../../to-finish/domain/figures';
import { type Analysis } from '../analysis';
import { spreadOver, yieldOf } from '../comparison';
import { YIELD_FIELDS } from '../fields';
import { ROW_TEXTS } from '../row-kinds';
import { groupsOf } from './figures';
import { headlineOf, reachHeadline } from './headline';
import { notesOf } from './notes';
import { workingOf } from './working';

/** "How much more" has a place of its own, so Next does not lead into it. */
const FINISH_FIELDS = Object.keys(YIELD_FIELDS).filter((name) =>
  name.startsWith('finish-')
);

export function describeYield(analysis: Analysis): Outcome<Analysis> {
  const { parser, whole, asphalt } = analysis;
  return {
    numbers: analysis,
    fields: parser.fields,
    issues: parser.issues,
    skipped: FINISH_FIELDS,
    headline: headlineOf(analysis),
    barHeadline: () =>
      analysis.placed.totals.byTicket ? reachHeadline(analysis) : null,
    drawer: { fields: FINISH_FIELDS, headline: () => finishHeadline(analysis) },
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
