import { total } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { FULL_TRUCK } from '@/roadway/limits';
import { LB_PER_TON } from '@/roadway/materials';
import { agree } from '@/roadway/weights';

import { type Entry, oldestFirst, readEntries } from './entries';
import { withoutStamps } from './figures';
import { readLines } from './lines';
import { type Cell, type Context, type Line, type Question } from './list';
import { type Changes, compare } from './repeats';
import type { List } from './split';
import { has, sensesOf } from './vocabulary';

/** A note that only names a place, such as `left lane`, takes nothing back. */
const PLACE = /^$|^(\S+ )?(edge|joint|lane|shoulder|ramp|turnout)$/i;

export interface Preview extends Changes {
  readonly lines: readonly Line[];
  /** Add waits while any has no answer. */
  readonly questions: readonly Question[];
}

/** Shows likely totals: too heavy, with no ticket, or the sum of other loads. */
function checkLoads(entries: Entry[], { ask, unit }: Context): void {
  const whole = total(entries.map(({ quantity }) => quantity));
  const numbered = entries.some(({ ticketNo }) => ticketNo);
  let [net, gross] = [0, 0];
  const about = entries.flatMap(({ quantity, ticketNo, line }, at) => {
    const sums = at > 1 ? [net, gross] : [];
    if (entries.length > 2) sums.push(whole - quantity);
    [net, gross] = [net + quantity, gross + Math.max(0, quantity)];
    const heavy = Math.abs(quantity) > FULL_TRUCK[unit];
    const spare = numbered && !ticketNo && !line.row && quantity > 0;
    return heavy || spare || sums.some((sum) => agree(sum, quantity))
      ? line
      : [];
  });
  if (about.length > 0) ask({ about, ...words.paste.heavy(about.length) });
}

/** Shows words that may take a load back: a note, a sentence, or a last word. */
function checkRemarks(lines: Line[], { ask }: Context): void {
  const end = lines.findLastIndex(
    (line) => !line.talk && valuesOf(line, 'total').length === 0
  );
  const title = lines.some(({ row }) => row) ? Infinity : 4;
  const about = lines.filter(({ row, cells, text, talk }, at) => {
    if (row) return cells[0]?.role === 'load' && !PLACE.test(row.note);
    const said = talk ? sensesOf(withoutStamps(text)) : [];
    const unknown = said.filter((sense) => sense === 'word').length;
    return has(said, 'void', 'deduction') || unknown > (at > end ? 0 : title);
  });
  if (about.length > 0) ask({ about, ...words.paste.remark });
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
  if (stated !== undefined) ask({ about, ...words.paste.total(stated, sum) });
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
  checkLoads(entries, context);
  checkRemarks(lines, context);
  checkTotals(lines, context);
  const changes = compare(oldestFirst(entries), context);
  return { ...changes, lines, questions: [...asked.values()] };
}
