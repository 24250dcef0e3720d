import { dotted, grouped } from '@/core/helpers/lists';
import { words } from '@/core/words';

import type { Choice, Context, Line } from './list';
import { isOfDay, timesOf } from './times';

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
  { answers: { kinds: ticked = [], kindsDone }, pavingDate }: Context
): { lines: Line[]; choice?: Choice } {
  const issued = asIssued(read);
  const times = timesOf(issued.map(({ text }) => text));
  const places = new Map(issued.map((line, at) => [line, at]));
  const of = (line: Line) => times[places.get(line) ?? -1];
  const shifts = new Set(read.filter(isLoaded).map((one) => of(one)?.shift));
  const lines = read.map((line) => {
    const kind = dotted([shifts.size > 1 && of(line)?.shift, line.kind]);
    return { ...line, hour: of(line)?.hour, kind };
  });
  const groups = grouped(lines.filter(isLoaded), ({ kind }) => kind);
  const kinds = [...groups.keys()];
  if (!kinds.some(Boolean)) return { lines };

  for (const line of lines)
    line.excluded = isLoaded(line) && !ticked.includes(line.kind);
  const options = [...groups].map(([id, { length }]) => {
    const on = ticked.includes(id);
    const next = on ? ticked.filter((one) => one !== id) : [...ticked, id];
    return { id, label: paste.rowsOf(id, length), on, sets: { kinds: next } };
  });
  // Of many days, the record's own must be in view.
  options.sort(
    (a, b) => +isOfDay(b.id, pavingDate) - +isOfDay(a.id, pavingDate)
  );
  const on = ticked.length > 0;
  // A lone kind is asked about because it may not count.
  const all = !on && kinds.length > 1;
  const label = on ? paste.kindsDone : all ? paste.countAll : paste.countNone;
  const sets = { kinds: all ? kinds : ticked, kindsDone: true };
  const done = { id: 'paste-kinds-done', label, sets };
  const choice: Choice = { id: 'kind', text: paste.whichRows, options, done };
  return kindsDone ? { lines } : { lines, choice };
}
