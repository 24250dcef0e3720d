import { middleOf, present } from '@/core/helpers/lists';
import { words } from '@/core/words';

import {
  type Answers,
  type Cell,
  cellsOf,
  type Line,
  type Mark,
  type Option,
} from '../domain/list';
import { isDoubted } from '../domain/preview';
import { isWeighed } from '../domain/repeats';
import { says, warns } from '../domain/vocabulary';

const { paste } = words;
/** On one line, a number this many times another may be a count or a sum. */
const LIKE_WITHIN = 1.5;

export const REVIEWED: Option = {
  id: 'paste-answer-yes',
  label: paste.reviewed,
  sets: { seen: true, tapped: undefined },
};

export function withAnswers(before: Answers, sets: Answers): Answers {
  const marks = { ...before.marks, ...sets.marks };
  // Any later tap may change which rows would be removed.
  return { ...before, drop: false, ...sets, marks };
}

/** A tap turns a number off if it was ticked, and otherwise on. */
export function toggled(cell: Cell): Answers {
  const { id, role, ticked, repeat, negative, name } = cell;
  const on = negative || name ? 'deduction' : 'load';
  const mark: Mark = { role: role === 'off' ? on : 'off' };
  return {
    tapped: id,
    marks: { [id]: repeat ? { role, anyway: !ticked } : mark },
  };
}

function isLike(one: Cell, other: Cell): boolean {
  const ratio = Math.max(one.value / other.value, other.value / one.value);
  // A whole number may as well be a truck's or a ticket's.
  const form = ({ whole, unit, ticketNo }: Cell) =>
    whole && `${unit} ${!ticketNo}`;
  return form(one) === form(other) && ratio <= LIKE_WITHIN;
}

/** The numbers at a cell's place on lines with the same words, under the same heading. */
function likeCells(lines: readonly Line[], line: Line, cell: Cell): Cell[] {
  let heading = 0;
  const keys = lines.map(({ form, wording, kind, number }) => {
    if (form !== line.form && wording && !isDoubted(line)) heading = number;
    return [heading, form, wording, kind].join();
  });
  const key = keys[lines.indexOf(line)];
  const same = lines.filter((_, at) => keys[at] === key);
  const placed = line.form === 'odd' && same.length > 1;
  const place = line.cells.indexOf(cell) - line.cells.length;
  return same
    .flatMap(({ cells, text }) =>
      placed
        ? (cells.at(place) ?? [])
        : cells.filter(
            (one, at) =>
              !cells[1] || !warns(text.slice(one.at, cells[at + 1]?.at))
          )
    )
    .filter((one) => line.form !== 'odd' || placed || isLike(one, cell))
    .filter((one) => one.name === cell.name && one.doubt === cell.doubt)
    .filter((one) => !cell.anyway || one.repeat?.why === cell.repeat?.why)
    .filter((one) => !cell.another || one.repeat?.why === 'changed');
}

/** A whole truck that nothing else counts is only left out, or it would come off twice. */
function isUncountedLoad(cell: Cell, lines: readonly Line[]): boolean {
  const { value, ticketNo, repeat } = cell;
  const loads = cellsOf(lines).filter(
    (one) => one !== cell && one.role === 'load'
  );
  const usual = middleOf(loads.map((one) => one.value)) ?? Infinity;
  const counted = loads.some(
    (one) =>
      (ticketNo && one.ticketNo === ticketNo) ||
      (isWeighed({ quantity: value }) && one.value === value)
  );
  const named = ticketNo !== '' || isWeighed({ quantity: value });
  return named && value * LIKE_WITHIN >= usual && !counted && !repeat?.row;
}

/** What else can be done with the number last tapped. */
export function offersFor(lines: readonly Line[], id?: string): Option[] {
  const line = lines.find(({ cells }) => cells.some((one) => one.id === id));
  const cell = line?.cells.find((one) => one.id === id);
  if (!line || !cell) return [];
  const { role, times, anyway, another, text, repeat } = cell;
  const offer = (key: string, label: string, mark: Mark, cells = [cell]) => {
    const marks = Object.fromEntries(cells.map((one) => [one.id, mark]));
    return { id: `paste-${key}`, label, sets: { marks } };
  };
  const rest = likeCells(lines, line, cell).filter(
    (one) =>
      another ||
      one.role !== role ||
      one.times !== times ||
      !one.anyway !== !anyway
  );
  const isCount = (one: Cell) =>
    one !== cell &&
    /^([2-9]|\d\d)$/.test(one.text) &&
    !says(/\w+\W*$/.exec(line.text.slice(0, one.at))?.[0] ?? '', 'other');
  const batch =
    (line.form === 'odd' || cell.doubt === 'count') &&
    role === 'load' &&
    cell.value < 100 &&
    !(cell.value % 0.25);
  const by = batch && times === undefined ? line.cells.findIndex(isCount) : -1;
  const count = line.cells[by]?.value;
  const deducts =
    role !== 'deduction' && cell.value > 0 && !isUncountedLoad(cell, lines);
  const mark = { role, times, anyway, another };
  return present([
    rest[0] && offer('apply', paste.same(rest.length), mark, rest),
    !!count && offer('times', paste.times(count, text), { role, times: by }),
    deducts && offer('deduct', paste.deduct, { role: 'deduction' }),
    // A dash may be a bullet.
    cell.negative &&
      line.form === 'odd' &&
      role === 'deduction' &&
      offer('load', paste.asLoad, { role: 'load' }),
    repeat?.why === 'changed' &&
      cell.value > 0 &&
      offer('another', paste.another, { role, another: true }),
  ]);
}
