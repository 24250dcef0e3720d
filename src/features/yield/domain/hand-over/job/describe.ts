import { format } from '@/calculation/domain/format';
import { type FigureGroup, groupOf } from '@/calculation/domain/outcome';
import {
  type Additions,
  groupsBlock,
  lines,
  paragraphs,
} from '@/calculation/domain/report/blocks';
import { dateOf, noonOn } from '@/core/helpers/dates';
import { dotted, present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import type { QuantityUnit } from '@/roadway/materials';
import { exactSum, shownSign } from '@/roadway/rounding';
import { shortStation } from '@/roadway/stations';

import type { Analysis } from '../../analysis';
import {
  type Comparison,
  spreadOver,
  yieldOf,
} from '../../analysis/comparison';
import { figuresOf } from '../../wording/figures';
import { sinceText } from '../../wording/headline';
import { betweenDays } from './between-days';
import type { Day, Span } from './day';
import { dateCount, daysToDate, type Job, sumOf, withProblems } from './totals';

const text = words.job;
/** A note names this many days, and counts the rest. */
const MOST_NAMED = 3;

type Measure = Pick<Analysis, 'unit' | 'asphalt'>;

export function dayName({ date, lane, title }: Day): string {
  const dated = date ? dateOf(noonOn(date)) : words.home.damaged;
  return dotted([dated, lane, title !== lane && title]);
}

/** Stations with their lane, unless the day's name gives it. */
function inLane(stations: string, { label }: Span, { lane }: Day): string {
  return words.road.stationIn(stations, lane ? '' : label);
}

/** Where a day's road ends, and which day it is. */
export function endText(day: Day): string {
  const end = day.spans.at(-1);
  return dotted([
    end && inLane(shortStation(end.toFt), end, day),
    dayName(day),
  ]);
}

/** A day's road, where that can be said in a line. */
export function roadText(day: Day): string {
  const lanes = day.spans.map((span) =>
    inLane(
      words.common.span(shortStation(span.fromFt), shortStation(span.toFt)),
      span,
      day
    )
  );
  return lanes.length > MOST_NAMED ? '' : lanes.join(', ');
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
  const { stationFt, net, areas } = unfinished;
  const leftOut = present([
    shownSign(net) !== 0 && sinceText(net, unit),
    areas > 0 && words.rows.count(areas, words.rows.noun.area),
  ]);
  return present([
    stationFt === null
      ? text.noCheck
      : text.countedTo(format.station(stationFt)),
    leftOut.length > 0 && text.leftOut(leftOut),
  ]).join(' ');
}

function basesOf(days: readonly Day[]): (string | null)[] {
  return [
    ...new Set(days.filter((day) => day.counted).map(({ basis }) => basis)),
  ];
}

/** What a reader of these days' total must know. */
export function totalNotes(days: readonly Day[], unit: QuantityUnit): string[] {
  const unfinished = days.filter((day) => day.unfinished);
  const unnamed = unfinished.length - MOST_NAMED;
  return present([
    ...unfinished
      .slice(-MOST_NAMED)
      .map((day) =>
        words.common.named(dayName(day), unfinishedText(day, unit) ?? '')
      ),
    unnamed > 0 && text.moreUnfinished(unnamed),
    basesOf(days).length > 1 && text.mixedBases,
    ...Object.values(betweenDays(days)).flat(),
  ]);
}

/** The later days that the open one now runs into. */
export function overrunBy({ later, open }: Job): Day[] {
  return later.filter(
    ({ doubt }) => doubt && 'withId' in doubt && doubt.withId === open.id
  );
}

export function toDateNotes(job: Job, unit: QuantityUnit): string[] {
  return [
    ...overrunBy(job).map(problemText),
    ...totalNotes(daysToDate(job), unit),
    ...job.apart,
  ];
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

function totalText(
  key: keyof typeof text.totals,
  days: readonly Day[],
  { unit, asphalt }: Measure
): string {
  const sum = sumOf(days);
  return words.common.named(
    text.totals[key],
    sum.net === null
      ? text.nothingCounted
      : text.said({
          theoretical: format.quantity(sum.theoretical, unit),
          net: format.quantity(sum.net, unit),
          area: format.squareYards(sum.areaSf),
          spread: asphalt ? format.spread(spreadOver(sum, sum.net)) : '',
          percent: format.percent(yieldOf(sum)),
        })
  );
}

/** A first day has nothing previous, and its total stands alone. */
export function toDateGroups(job: Job, measure: Measure): FigureGroup[] {
  const toDate = totalGroup('to-date', daysToDate(job), measure);
  if (job.previous.length === 0) return [toDate];
  return [
    totalGroup('previous', job.previous, measure),
    totalGroup('today', job.today, measure),
    toDate,
  ];
}

/** What a report says of the job: a line for its opening, the totals, and the days in them. */
export function toDateReport(job: Job, measure: Measure): Additions {
  const { unit } = measure;
  const days = daysToDate(job);
  const title = text.toDateOver(dateCount(days));
  const broken = withProblems(days);
  if (broken.length > 0) {
    return {
      lines: [words.common.named(title, text.withheld)],
      blocks: [paragraphs(title, [text.noTotal, ...broken.map(problemText)])],
    };
  }
  const line = (label: string, of: readonly Day[]): string => {
    const sum = sumOf(of);
    const [basis, ...others] = basesOf(of);
    const { gaps, doubtful } = betweenDays(of === days ? of : []);
    const left = exactSum(of.map(({ unfinished }) => unfinished?.net ?? 0));
    const cautions = present([
      gaps.length > 0 && text.withGap,
      doubtful.length > 0 && text.withDoubt,
      of === days && job.apart.length > 0 && text.withApart,
    ]);
    const percent = present([
      format.percent(yieldOf(sum)),
      others.length > 0 ? text.unlike : basis,
      shownSign(left) !== 0 && text.partly(sinceText(left, unit)),
      cautions[0] && text.seeBelow(cautions),
    ]).join(' ');
    return words.common.named(
      label,
      sum.net === null
        ? text.nothingCounted
        : words.report.placed(format.quantity(sum.net, unit), percent)
    );
  };
  const groups = toDateGroups(job, measure);
  const footnote = toDateNotes(job, unit).join(' ');
  const sentences = present([
    job.previous.length > 0 && totalText('previous', job.previous, measure),
    job.previous.length > 0 && totalText('today', job.today, measure),
    totalText('to-date', days, measure),
  ]);
  const others = days.filter((day) => day !== job.open);
  return {
    lines: present([
      job.today.length > 1 && line(text.allToday(job.today.length), job.today),
      line(title, days),
    ]),
    blocks:
      others.length === 0
        ? [...overrunBy(job).map(problemText), ...job.apart].map((note) =>
            paragraphs(title, [note])
          )
        : [
            {
              ...groupsBlock(groups),
              title,
              footnote,
              asText: [{ ...paragraphs(title, sentences), footnote }],
            },
            lines(
              text.otherDays,
              others.map((day) => ({
                label: dotted([dayName(day), roadText(day)]),
                text: countedText(day.counted, unit, day.basis),
              }))
            ),
          ],
  };
}
