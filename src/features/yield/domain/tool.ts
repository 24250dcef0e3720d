import memoizeOne from 'memoize-one';

import type { Outcome } from '@/calculation/domain/outcome';
import type { Tool } from '@/calculation/domain/tool';
import { sortableDateOf } from '@/core/helpers/dates';
import { words } from '@/core/words';
import { SF_PER_SY } from '@/roadway/materials';

import { analyse, type Analysis, countedOf, wholeOf } from './analysis';
import { spreadOver, yieldOf } from './analysis/comparison';
import { asCopy, filingOf, summarize } from './hand-over/job/filing';
import { stoppedAt } from './hand-over/paving-point';
import { stretchTable } from './hand-over/spreadsheet/stretch-table';
import { KINDS } from './kinds';
import { lateAreas, lateDeductions, lateLoads } from './kinds/late-rows';
import { progressChoice } from './kinds/progress';
import { BAR_FIELDS, type RecordTypes, YIELD_RECORD } from './record/rows';
import { groupsOf } from './wording/figures';
import { headlineOf, reachHeadline, summaryOf } from './wording/headline';
import { orderHeadline } from './wording/how-much-more';
import { fitNotes, notesOf } from './wording/notes';
import { unitMistakeOf } from './wording/unit-mistakes';
import { workingOf } from './wording/working';

export interface YieldTypes extends RecordTypes {
  readonly numbers: Analysis;
}

function outcomeOf(analysis: Analysis): Outcome<Analysis> {
  const { parser, asphalt, stage } = analysis;
  const whole = wholeOf(analysis);
  const counted = countedOf(analysis);
  const percent = counted && yieldOf(counted);
  const groups = memoizeOne(groupsOf);
  const notes = memoizeOne(notesOf);
  const fit = memoizeOne(fitNotes);
  return {
    numbers: analysis,
    fields: parser.fields,
    issues: parser.issues,
    skipped: parser.aside,
    aside: parser.aside,
    headline: headlineOf(analysis),
    summary: () => summaryOf(analysis),
    barHeadline: memoizeOne(() =>
      analysis.placed.totals.byTicket ? reachHeadline(analysis) : null
    ),
    sideHeadline: () => orderHeadline(analysis),
    unfinished: stage === 'whole' ? undefined : words.report.unfinished,
    reportedAs: {
      'more-onTheWay': words.report.onTheWay,
      ...(analysis.path.pieces[0] && { end: words.report.plannedEnd }),
    },
    choice: progressChoice(analysis),
    mistake:
      unitMistakeOf(analysis) ??
      lateLoads(analysis) ??
      lateAreas(analysis) ??
      lateDeductions(analysis),
    stoppedAt: () => stoppedAt(analysis),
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
      ...Object.values(KINDS).flatMap(({ table }) => table?.(analysis) ?? []),
    ],
    result: {
      areaSf: whole.areaSf,
      areaSy: whole.areaSf && whole.areaSf / SF_PER_SY,
      theoreticalQty: whole.theoretical,
      netPlacedQty: whole.net,
      yieldPct: stage === 'whole' ? percent : null,
      soFarYieldPct: stage === 'whole' ? null : percent,
      theoSpreadLbSy: asphalt ? spreadOver(whole, whole.theoretical) : null,
      actualSpreadLbSy: asphalt ? spreadOver(whole, whole.net) : null,
    },
  };
}

export const YIELD_TOOL: Tool<YieldTypes> = {
  ...YIELD_RECORD,
  barFields: BAR_FIELDS,
  defaults: (createdAt) => ({ pavingDate: sortableDateOf(createdAt) }),
  filingOf,
  asCopy,
  summarize,
  evaluate: (inputs) => outcomeOf(analyse(inputs)),
};
