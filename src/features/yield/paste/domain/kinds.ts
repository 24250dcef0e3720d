import { dotted, grouped } from '@/core/helpers/lists';
import { words } from '@/core/words';

import type { Answers, Choice, Line } from './list';
import { timesOf } from './times';

const { paste } = words;

function isLoaded({ form }: Line): boolean {
  return form === 'row' || form === 'plain';
}

/** A table's rows by ticket number, which shows a night's midnight however it was sorted. */
function asIssued(lines: Line[]): Line[] {
  const rows = lines.filter(({ form }) => form === 'row');
  const serialOf = ({ cells }: Line) => Number(cells[0]?.ticketNo);
  if (!rows.every(serialOf)) return lines;
  rows.sort((one, other) => serialOf(other) - serialOf(one));
  return lines.map((line) => (line.form === 'row' && rows.pop()) || line);
}

/** Asks which lines count, once for their mix, status and shift together. */
export function withKinds(
  read: Line[],
  { kinds: ticked = [], kindsDone }: Answers
): { lines: Line[]; choice?: Choice } {
  const issued = asIssued(read);
  const times = new Map(
    timesOf(issued.map(({ text }) => text)).map((one, at) => [issued[at], one])
  );
  const timed = read.map((line) => ({ ...line, ...times.get(line) }));
  const shifts = new Set(timed.filter(isLoaded).map(({ shift }) => shift));
  const all = timed.map((line) => ({
    ...line,
    kind: dotted([shifts.size > 1 && line.shift, line.kind]),
  }));
  const groups = grouped(all.filter(isLoaded), ({ kind }) => kind);
  const kinds = [...groups.keys()];
  if (!kinds.some(Boolean)) return { lines: all };

  const lines = all.map((line) => ({
    ...line,
    excluded: isLoaded(line) && !ticked.includes(line.kind),
  }));
  const options = [...groups].map(([id, { length }]) => {
    const on = ticked.includes(id);
    const next = on ? ticked.filter((one) => one !== id) : [...ticked, id];
    return { id, label: paste.rowsOf(id, length), on, sets: { kinds: next } };
  });
  const on = ticked.length > 0;
  const label = on ? paste.kindsDone : paste.countAll;
  const sets = { kinds: on ? ticked : kinds, kindsDone: true };
  const done = { id: 'paste-kinds-done', label, on, sets };
  const choice: Choice = { id: 'kind', text: paste.whichRows, options, done };
  return kindsDone ? { lines } : { lines, choice };
}
