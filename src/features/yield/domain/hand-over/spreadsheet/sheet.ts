import { err, ok, type Result } from 'neverthrow';

import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { fixed, inFull } from '@/roadway/rounding';

import type { Analysis } from '../../analysis';
import { byDate, type Day } from '../job/day';
import { unfinishedText } from '../job/describe';
import { withProblems } from '../job/totals';
import { type Column, stretchColumns } from './columns';
import { stretchRowsOf } from './stretch-rows';

const text = words.spreadsheet;

type Cells = string[];
export type Sheet = readonly Cells[];

/** One day's lines in each of the two tables. */
export interface DayLines {
  readonly day: Day;
  readonly stretches: Sheet;
  readonly loads: Sheet;
}

/** Rounded as on the screen, a column would not add up to the screen's total. */
function summed(value: number): string {
  return inFull(Number(fixed(value, 6)), 2);
}

function stretchLines(day: Day, analysis: Analysis): Cells[] {
  const columns = stretchColumns(analysis, summed);
  const rows = day.counted ? stretchRowsOf(analysis) : [];
  const line = (
    cell: (column: Column) => string,
    remarks: readonly (string | null | false)[]
  ): Cells => [day.date, ...columns.map(cell), present(remarks).join(' ')];
  const unfinished = unfinishedText(day, analysis.unit);
  if (rows.length === 0) {
    return [line(() => '', [unfinished ?? text.nothingPlaced])];
  }
  return rows.map((row, index) =>
    line(
      ({ cell }) => cell(row),
      [
        ...row.remarks,
        day.basis && text.basis(day.basis),
        index === rows.length - 1 && unfinished,
      ]
    )
  );
}

function loadLines({ date }: Day, { placed }: Analysis): Cells[] {
  const { totals, gross } = placed;
  const { name } = words.rows;
  const numbers = new Map(
    totals.tickets.map(({ id, ticketNo }) => [id, ticketNo])
  );
  const whole = totals.byTicket || gross === null ? [] : [gross];
  return [
    ...whole.map((quantity) => [
      date,
      text.delivered,
      '',
      inFull(quantity, 2),
      '',
      '',
    ]),
    ...totals.tickets.map(({ ticketNo, quantity, note }) => [
      ...[date, name.ticket, ticketNo, inFull(quantity, 2), '', note],
    ]),
    ...totals.deductions.map(({ ticketId, quantity, reason, note }) => [
      ...[date, name.deduction, numbers.get(ticketId ?? '') ?? ''],
      ...[inFull(-quantity, 2), words.choices.reason[reason], note],
    ]),
  ];
}

export function dayLinesOf(day: Day, analysis: Analysis | null): DayLines {
  return analysis === null || day.problem !== null
    ? { day, stretches: [], loads: [] }
    : {
        day,
        stretches: stretchLines(day, analysis),
        loads: loadLines(day, analysis),
      };
}

/**
 * The stretches, a blank line, and then the tickets and deductions. A day with
 * a problem comes back in place of a sheet that would leave it out.
 */
export function sheetOf(
  days: readonly DayLines[],
  measure: Pick<Analysis, 'unit' | 'asphalt'>
): Result<Sheet, Day> {
  const ordered = [...days].sort((a, b) => byDate(a.day, b.day));
  const [broken] = withProblems(ordered.map(({ day }) => day));
  if (broken) return err(broken);
  const { columns } = words.rows;
  const quantity = text.withUnit(columns.quantity, words.units[measure.unit]);
  const headers = stretchColumns(measure, summed).map(({ header }) => header);
  return ok([
    [text.date, ...headers, columns.remark],
    ...ordered.flatMap(({ stretches }) => stretches),
    [],
    [
      text.date,
      text.kind,
      columns.ticket,
      quantity,
      columns.reason,
      columns.note,
    ],
    ...ordered.flatMap(({ loads }) => loads),
  ]);
}
