import { format } from '@/calculation/domain/format';
import {
  densityText,
  isDensityUnchosen,
} from '@/calculation/domain/material/density';
import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import {
  COMPACTED_MAT_PCT,
  SF_PER_SY,
  SOLID_MAT_PCT,
} from '@/roadway/materials';
import { fixed, inFull } from '@/roadway/rounding';
import { formatStation } from '@/roadway/stations';

import type { Analysis } from '../../analysis';
import { spreadOver, yieldOf } from '../../analysis/comparison';
import type { Day } from '../job/day';
import { unfinishedText } from '../job/describe';
import { type StretchRow, stretchRowsOf } from './stretch-rows';

const text = words.spreadsheet;
const { columns, withUnit } = text;
const { units } = words;

export const TABLES = ['stretches', 'tickets'] as const;
export type TableName = (typeof TABLES)[number];

/** A row's cells, by their headers. */
export type Line = Readonly<Record<string, string>>;

function cell(
  value: number | null | undefined,
  write: (value: number) => string
): string {
  return value === null || value === undefined ? '' : write(value);
}

const tenths = (value: number): string => fixed(value, 1);
const hundredths = (value: number): string => fixed(value, 2);
/** Rounded as on the screen, a column would not add up to the screen's total. */
const summed = (value: number): string => inFull(Number(fixed(value, 6)), 2);

/** Whose row it is, so that rows of many days and jobs can be stacked. */
function owner({ inputs: { values } }: Analysis): Line {
  return {
    [words.job.label]: values.job.trim(),
    [words.job.course]: values.course.trim(),
    [words.choices.material.label]: words.choices.material[values.material],
  };
}

/** What the theoretical assumes and, where that misleads, its effect on this row's yield. */
function assumption(
  { params, inputs }: Analysis,
  percent: number | null
): string {
  if (params?.method === 'limerock' && params.moisturePct === null)
    return present([
      text.dry,
      percent !== null && text.wetter(tenths(percent - percent / 1.01)),
    ]).join(' ');
  if (params?.method !== 'thicknessGmm') return '';
  const solid = params.densityPct === SOLID_MAT_PCT;
  return present([
    text[isDensityUnchosen(inputs.values) ? 'unchosen' : 'density'](
      densityText(params.densityPct)
    ),
    solid &&
      percent !== null &&
      text.rolled(
        densityText(COMPACTED_MAT_PCT),
        format.percent((percent * SOLID_MAT_PCT) / COMPACTED_MAT_PCT)
      ),
  ]).join(' ');
}

function stretchLine(
  row: StretchRow | null,
  remark: string | null,
  day: Day,
  analysis: Analysis
): Line {
  const unit = units[analysis.unit];
  const percent = row && yieldOf(row);
  return {
    [text.date]: day.date,
    [columns.lane]: row?.lane ?? day.lane,
    [columns.from]: cell(row?.pieces[0]?.fromFt, formatStation),
    [columns.to]: cell(row?.pieces.at(-1)?.toFt, formatStation),
    [columns.loads]: cell(row?.loads || null, String),
    [withUnit(columns.length, units.ft)]: cell(
      row?.lengthFt || null,
      hundredths
    ),
    [withUnit(columns.width, units.ft)]: cell(row?.widthFt, hundredths),
    [withUnit(columns.area, units.sy)]: cell(row?.areaSf, (sf) =>
      summed(sf / SF_PER_SY)
    ),
    [withUnit(columns.net, unit)]: cell(row?.net, summed),
    [withUnit(columns.theoretical, unit)]: cell(row?.theoretical, summed),
    ...(analysis.asphalt && {
      [withUnit(columns.target, units.lbSy)]: cell(
        row && spreadOver(row, row.theoretical),
        tenths
      ),
      [withUnit(columns.actual, units.lbSy)]: cell(
        row && spreadOver(row, row.net),
        tenths
      ),
    }),
    [withUnit(columns.yield, units.percent)]: cell(percent, tenths),
    [words.rows.columns.remark]: present([
      row &&
        (row.parts.length > 1 || row.pieces.length === 0) &&
        text.covers(row.parts),
      remark,
    ]).join(' '),
    ...owner(analysis),
    [columns.assumption]: assumption(analysis, percent),
    [words.disclaimer.title]: words.disclaimer.short,
  };
}

function stretchLines(day: Day, analysis: Analysis): Line[] {
  const rows = day.counted ? stretchRowsOf(analysis) : [];
  const unfinished = unfinishedText(day, analysis.unit);
  if (rows.length === 0)
    return [stretchLine(null, unfinished ?? text.nothingPlaced, day, analysis)];
  return rows.map((row) =>
    stretchLine(row, row === rows.at(-1) ? unfinished : null, day, analysis)
  );
}

function ticketLines({ date, lane }: Day, analysis: Analysis): Line[] {
  const { totals, gross } = analysis.placed;
  const { name, columns: named } = words.rows;
  const numbers = new Map(
    totals.tickets.map(({ id, ticketNo }) => [id, ticketNo])
  );
  const line = (
    kind: string,
    ticketNo: string,
    quantity: number | null,
    reason = '',
    note = ''
  ): Line => ({
    [text.date]: date,
    [text.kind]: kind,
    [named.ticket]: ticketNo,
    [withUnit(named.quantity, units[analysis.unit])]: cell(quantity, (value) =>
      inFull(value, 2)
    ),
    [named.reason]: reason,
    [named.note]: note,
    ...owner(analysis),
    [columns.lane]: lane,
    [words.disclaimer.title]: words.disclaimer.short,
  });
  return [
    ...(totals.tickets.length > 0 ? [] : [line(text.delivered, '', gross)]),
    ...totals.tickets.map(({ ticketNo, quantity, note }) =>
      line(name.ticket, ticketNo, quantity, '', note)
    ),
    ...totals.deductions.map(({ ticketId, quantity, reason, note }) =>
      line(
        name.deduction,
        numbers.get(ticketId ?? '') ?? '',
        -quantity,
        words.choices.reason[reason],
        note
      )
    ),
  ];
}

/** One day's rows of one table. A day with a problem has none. */
export function linesOf(
  table: TableName,
  day: Day,
  analysis: Analysis | null
): Line[] {
  if (analysis === null || day.problem !== null) return [];
  return (table === 'stretches' ? stretchLines : ticketLines)(day, analysis);
}

/** Days that spell their job or course differently would come apart in a filter. */
export function spelledAs(lines: readonly Line[], open: Analysis): Line[] {
  return lines.map((line) => ({ ...line, ...owner(open) }));
}

/** What is said of all the rows goes in the last one's remark or note. */
export function withRemarks(
  lines: readonly Line[],
  remarks: readonly string[]
): Line[] {
  const { remark, note } = words.rows.columns;
  return lines.map((line, index) => {
    const column = remark in line ? remark : note;
    return index < lines.length - 1
      ? line
      : { ...line, [column]: present([line[column], ...remarks]).join(' ') };
  });
}
