import memoizeOne from 'memoize-one';

import type { Outcome } from '@/calculation/domain/outcome';
import { words } from '@/core/words';
import { SF_PER_SY } from '@/roadway/materials';

import { stretchTable } from '../../spreadsheet/domain/stretch-table';
import { finishHeadline } from '../../to-finish/domain/figures';
import { type Analysis } from '../analysis';
import { spreadOver, yieldOf } from '../comparison';
import { YIELD_FIELDS } from '../fields';
import { stoppedAt } from '../last-paved';
import { ROW_TEXTS } from '../row-kinds';
import { groupsOf } from './figures';
import { headlineOf, reachHeadline } from './headline';
import { fitNotes, notesOf } from './notes';
import { unitMistakeOf } from './unit-mistakes';
import { workingOf } from './working';

/** "How much more" has a place of its own, so Next does not lead into it. */
const FINISH_FIELDS = Object.keys(YIELD_FIELDS).filter((name) =>
  name.startsWith('finish-')
);

export function describeYield(analysis: Analysis): Outcome<Analysis> {
  const { parser, whole, asphalt, unfinished, counted } = analysis;
  const groups = memoizeOne(groupsOf);
  const notes = memoizeOne(notesOf);
  const fit = memoizeOne(fitNotes);
  return {
    numbers: analysis,
    fields: parser.fields,
    issues: parser.issues,
    skipped: FINISH_FIELDS,
    headline: headlineOf(analysis),
    barHeadline: memoizeOne(() =>
      analysis.placed.totals.byTicket ? reachHeadline(analysis) : null
    ),
    drawer: { fields: FINISH_FIELDS, headline: () => finishHeadline(analysis) },
    unfinished: unfinished ? words.report.unfinished : undefined,
    mistake: unitMistakeOf(analysis),
    stoppedAt: () => stoppedAt(analysis.lastPaved),
    get groups() {
      return groups(analysis);
    },
    get notes() {
      return notes(analysis);
    },
    materialNotes: () => fit(analysis),
    working: () => workingOf(analysis),
    tables: () => [
      stretchTable(analysis),
      ...Object.values(ROW_TEXTS).map(({ table }) => table(analysis)),
    ],
    result: {
      areaSf: whole.areaSf,
      areaSy: whole.areaSf && whole.areaSf / SF_PER_SY,
      theoreticalQty: whole.theoretical,
      netPlacedQty: whole.net,
      yieldPct: unfinished ? null : yieldOf(whole),
      soFarYieldPct: unfinished && counted ? yieldOf(counted) : null,
      theoSpreadLbSy: asphalt ? spreadOver(whole, whole.theoretical) : null,
      actualSpreadLbSy: asphalt ? spreadOver(whole, whole.net) : null,
    },
  };
}
