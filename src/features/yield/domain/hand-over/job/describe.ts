import { format } from '@/calculation/domain/format';
import { type FigureGroup, groupOf } from '@/calculation/domain/outcome';
import {
  type Block,
  groupsTable,
  paragraphs,
} from '@/calculation/domain/report/blocks';
import { dateOf, noonOn } from '@/core/helpers/dates';
import { dotted, present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import type { QuantityUnit } from '@/roadway/materials';
import { shownSign } from '@/roadway/rounding';

import type { Analysis } from '../../analysis';
import { type Comparison, yieldOf } from '../../analysis/comparison';
import { figuresOf } from '../../wording/figures';
import type { Day } from './day';
import { daysToDate, type Job, sumOf, withProblems } from './totals';

const text = words.job;
/** A note names this many days, and counts the rest. */
const MOST_NAMED = 3;

type Measure = Pick<Analysis, 'unit' | 'asphalt'>;

export function dayName({ date, title }: Day): string {
  return dotted([date ? dateOf(noonOn(date)) : words.home.damaged, title]);
}

export function problemText(day: Day): string {
  return words.common.named(dayName(day), day.problem ?? '');
}

/** What one or more days add to their job. */
export function countedText(
  counted: Comparison | null,
  unit: QuantityUnit,
  basis: string | null = null
): string {
  if (counted === null || counted.net === null) return text.nothingCounted;
  return dotted([
    format.quantity(counted.net, unit),
    present([format.percent(yieldOf(counted)), basis]).join(' '),
    format.squareYards(counted.areaSf),
  ]);
}

/** How far an unfinished day counts, and what that leaves out. */
export function unfinishedText(
  { unfinished }: Day,
  unit: QuantityUnit
): string | null {
  if (unfinished === null) return null;
  const { stationFt, leftOut } = unfinished;
  return present([
    stationFt === null
      ? text.noCheck
      : text.countedTo(format.station(stationFt)),
    shownSign(leftOut) > 0 && text.leftOut(format.quantity(leftOut, unit)),
  ]).join(' ');
}

/** What a reader of these days' total must know. */
export function totalNotes(days: readonly Day[], unit: QuantityUnit): string[] {
  const unfinished = days.filter((day) => day.unfinished);
  const unnamed = unfinished.length - MOST_NAMED;
  const bases = [
    ...new Set(days.filter((day) => day.counted).map(({ basis }) => basis)),
  ];
  return present([
    ...unfinished
      .slice(-MOST_NAMED)
      .map((day) =>
        words.common.named(dayName(day), unfinishedText(day, unit) ?? '')
      ),
    unnamed > 0 && text.moreUnfinished(unnamed),
    bases.length > 1 && text.mixedBases(present(bases)),
  ]);
}

function totalGroup(
  key: keyof typeof text.totals,
  days: readonly Day[],
  measure: Measure
): FigureGroup {
  const heading = text.totals[key];
  const figures = figuresOf(sumOf(days), measure).map(
    ({ remark: _meaning, ...figure }) => figure
  );
  return {
    ...groupOf(key, heading, figures),
    column: { table: text.toDate, heading },
  };
}

export function toDateGroups(job: Job, measure: Measure): FigureGroup[] {
  return [
    totalGroup('previous', job.previous, measure),
    totalGroup('today', [job.today], measure),
    totalGroup('to-date', daysToDate(job), measure),
  ];
}

/** A report's part on the job: a line for each total, or why there is none. */
export function toDateBlock(job: Job, measure: Measure): Block {
  const days = daysToDate(job);
  const title = text.toDateOver(days.length);
  const broken = withProblems(days);
  if (broken.length > 0) {
    return paragraphs(title, [text.noTotal, ...broken.map(problemText)]);
  }
  const footnote = totalNotes(days, measure.unit).join(' ');
  return { ...groupsTable(toDateGroups(job, measure)), title, footnote };
}
