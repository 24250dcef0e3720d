import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';

import type { Answers, Mark, Option } from '../domain/list';
import type { ShownCell, ShownLine } from '../domain/preview';

const { paste } = words;

export function withAnswers(before: Answers, sets: Answers): Answers {
  // Any later tap may change which rows would be removed.
  return {
    ...before,
    drop: false,
    ...sets,
    marks: { ...before.marks, ...sets.marks },
  };
}

/** A tap turns a number off if it was ticked, and otherwise on. */
export function toggled({
  id,
  role,
  ticked,
  repeat,
  negative,
  name,
}: ShownCell): Answers {
  if (repeat) return { marks: { [id]: { role, anyway: !ticked } } };
  const on = negative || name ? 'deduction' : 'load';
  return { marks: { [id]: { role: role === 'off' ? on : 'off' } } };
}

/** The numbers at a cell's place on lines with the same words, under the same heading. */
function likeCells(
  lines: readonly ShownLine[],
  line: ShownLine,
  cell: ShownCell
): ShownCell[] {
  const headed = (one: ShownLine) => one.form !== line.form && one.wording;
  const at = lines.indexOf(line);
  const start = lines.slice(0, at).findLastIndex(headed) + 1;
  const end = lines.findIndex((one, index) => index > at && headed(one));
  const open = line.doubted
    ? lines
    : lines.slice(start, end < 0 ? undefined : end);
  const keyOf = ({ form, wording, kind }: ShownLine) =>
    [form, wording, kind].join();
  const same = open.filter((one) => keyOf(one) === keyOf(line));
  const placed = line.form === 'odd' && same.length > 1;
  const place = line.cells.indexOf(cell) - line.cells.length;
  return same
    .flatMap(({ cells }) => (placed ? (cells.at(place) ?? []) : cells))
    .filter((one) => line.form !== 'odd' || placed || one.whole === cell.whole)
    .filter((one) => one.name === cell.name && one.doubt === cell.doubt)
    .filter((one) => !cell.anyway || one.repeat?.why === cell.repeat?.why);
}

/** What else can be done with the number last tapped. */
export function offersFor(lines: readonly ShownLine[], id?: string): Option[] {
  const line = lines.find(({ cells }) => cells.some((one) => one.id === id));
  const cell = line?.cells.find((one) => one.id === id);
  if (!line || !cell) return [];
  const { role, times, anyway, text, repeat } = cell;
  const offer = (key: string, label: string, mark: Mark, cells = [cell]) => {
    const marks = Object.fromEntries(cells.map((one) => [one.id, mark]));
    return { id: `paste-${key}`, label, sets: { marks } };
  };
  const rest = likeCells(lines, line, cell).filter(
    (one) => one.role !== role || one.times !== times || !one.anyway !== !anyway
  );
  const by = line.cells.find(
    (one) => one !== cell && /^([2-9]|\d\d)$/.test(one.text)
  );
  const multiplies =
    by &&
    cell.value % 0.25 === 0 &&
    line.form === 'odd' &&
    role === 'load' &&
    times === undefined;
  return present([
    rest[0] &&
      offer('apply', paste.same(rest.length), { role, times, anyway }, rest),
    multiplies &&
      offer('times', paste.times(by.value, text), {
        role,
        times: line.cells.indexOf(by),
      }),
    !repeat &&
      role !== 'deduction' &&
      offer('deduct', paste.deduct, { role: 'deduction' }),
  ]);
}
