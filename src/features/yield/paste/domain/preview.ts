import { total } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { FULL_TRUCK } from '@/roadway/limits';
import { LB_PER_TON } from '@/roadway/materials';
import { agree } from '@/roadway/weights';

import { type Entry, readEntries } from './entries';
import { TIME } from './figures';
import { readLines } from './lines';
import type { Cell, Context, Line, Question } from './list';
import { type Changes, compare } from './repeats';
import type { List } from './split';
import { has, sensesOf } from './vocabulary';

const { paste } = words;

export interface Preview extends Changes {
  readonly lines: readonly Line[];
  /** Add waits while any has no answer. */
  readonly questions: readonly Question[];
}

function hourOf({ line }: Entry): number {
  const [, hour, minute, half = ''] = TIME.exec(line.text) ?? [];
  const hours = (Number(hour) % (half ? 12 : 24)) + (/p/i.test(half) ? 12 : 0);
  return hours + Number(minute) / 60;
}

/** Above 0 where the values mostly rise. A step past `half` has gone round. */
function trend(values: number[], half = Infinity): number {
  const steps = values.map((value, at) => value - (values[at - 1] ?? NaN));
  const signs = steps.map((step) => Math.sign(step * (half - Math.abs(step))));
  return total(signs.filter(Boolean));
}

function valuesOf({ cells }: Line, role: Cell['role']): number[] {
  const own = cells.filter((one) => one.role === role);
  return own.map(({ value, count }) => value * count);
}

/** Shows a total that is neither the whole sum nor that of the loads above it. */
function checkTotals(lines: Line[], { ask }: Context): void {
  const sum = total(lines.flatMap((line) => valuesOf(line, 'load')));
  const net = sum - total(lines.flatMap((line) => valuesOf(line, 'deduction')));
  const last = lines.findLast((line) => valuesOf(line, 'total').length > 0);
  let [above, before] = [0, 0];
  const about = lines.filter((line) => {
    above += total(valuesOf(line, 'load'));
    const totals = valuesOf(line, 'total');
    if (totals.length === 0) return false;
    const sums = [sum, net, sum / LB_PER_TON];
    if (line !== last || agree(above, sum)) sums.push(above, above - before);
    before = above;
    return !totals.some((stated) => sums.some((one) => agree(stated, one)));
  });
  const stated = about.flatMap((line) => valuesOf(line, 'total')).at(-1);
  if (stated !== undefined) ask({ about, ...paste.total(stated, sum) });
}

/** What the list would change, and what must be answered first. */
export function previewOf(list: List, given: Omit<Context, 'ask'>): Preview {
  const asked = new Map<string, Question>();
  const ask: Context['ask'] = (question, usual) => {
    const answer = given.answers[question.id] ?? usual;
    asked.set(question.id, { ...question, answer });
    return answer;
  };
  const context = { ...given, ask };
  const lines = readLines(list, context);
  const entries = readEntries(lines, context);
  const sum = total(entries.map(({ quantity }) => quantity));
  const heavy = entries.filter(
    ({ quantity }, at) =>
      Math.abs(quantity) > FULL_TRUCK[given.unit] ||
      (at > 1 && at === entries.length - 1 && agree(quantity * 2, sum))
  );
  const about = heavy.map(({ line }) => line);
  if (about.length > 0) ask({ about, ...paste.heavy(about.length) });
  const remarks = lines
    .filter(({ row, cells }) => !row && cells.length === 0)
    .filter(({ text }) => has(sensesOf(text), 'void', 'deduction'));
  if (remarks.length > 0) ask({ about: remarks, ...paste.remark });

  const serials = entries.map((one) => +(/\d{1,9}$/.exec(one.ticketNo) ?? NaN));
  if ((trend(entries.map(hourOf), 12) || trend(serials)) < 0) entries.reverse();
  checkTotals(lines, context);
  const changes = compare(entries, context);
  return { ...changes, lines, questions: [...asked.values()] };
}
