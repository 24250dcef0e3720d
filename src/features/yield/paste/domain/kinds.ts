import { grouped } from '@/core/helpers/lists';
import { words } from '@/core/words';

import { DATE, SENDER, withoutStamps } from './figures';
import { type Context, counts, type Line } from './list';
import { has, sensesOf, unitIn } from './vocabulary';

const { paste } = words;
const MIXES = [
  /(?:sp|fc|sma|hma|[sbi])[- ]?\d\d?(?:\.\d)?[a-z]?\b(?!\.\d)/,
  /[a-su-z]{1,3}\d\d?\b|\d\d?(?:\.\d)? ?mm/,
  /(?:mix|product|material)(?:[^:\d]{0,8}:.{1,30}| \S{1,20})/,
].map(({ source }) => source);
const MIX = new RegExp(`\\b(${MIXES.join('|')})`, 'i');
/** What sorts the loads of a message, from its line on. */
const MARKERS = new Map([
  [paste.markers.mix, MIX],
  [paste.markers.job, /\b(?:job|order|project)\W{1,3}(\w\S{0,20})/i],
  [paste.markers.day, new RegExp(`(${DATE.source})`, 'i')],
  [paste.markers.sender, SENDER],
]);

/** A line of words over loads, but not a ticket's detail, such as `Truck: 12`. */
function headingIn({ text, talk }: Line): string {
  const said = withoutStamps(text).replace(/\s+/g, ' ').trim();
  const labelled = said.includes(':') || !has(sensesOf(said), 'word');
  const detail = MIX.test(text) || (labelled && /\d/.test(said));
  return talk && !detail && /[a-z]/i.test(said) ? said : '';
}

/** The kinds of each line: a row's own, and the heading and markers above it. */
function kindsOf(lines: Line[]) {
  const seen = new Map(['', ...MARKERS.keys()].map((name) => [name, '']));
  let heading = '';
  return lines.flatMap((line) => {
    for (const [name, form] of line.row ? [] : MARKERS)
      seen.set(name, form.exec(line.text)?.[1] ?? seen.get(name) ?? '');
    heading = `${heading} ${headingIn(line)}`.trim().slice(0, 80);
    if (heading) seen.set('', heading);
    if (line.cells.some(counts)) heading = '';
    const load = line.cells.some(({ role }) => role === 'load');
    const above = [...seen].map(([name, value]) => ({ name, value }));
    return [...line.kinds, ...above].map((kind) => ({ ...kind, line, load }));
  });
}

/** Whether a kind counts without a question when every row is of it. */
function isUsual(name: string, value = ''): boolean {
  if (has(sensesOf(name), 'void')) return /^(n|no|false|0|)$/i.test(value);
  if (/^(uom|units?)\b/i.test(name)) return !value || !!unitIn(sensesOf(value));
  if (/status/i.test(name)) return /^(deliv|accept|compl|$)/i.test(value);
  return !has(sensesOf(value), 'void') && !/^(gross|tare)\b/i.test(value);
}

/** The lines of the mixes, statuses and headings that the user has not ticked. */
export function unticked(lines: Line[], { answers, ask }: Context): Set<Line> {
  const out = new Set<Line>();
  for (const [name, all] of grouped(kindsOf(lines), (kind) => kind.name)) {
    const values = new Set(all.flatMap((one) => (one.load ? one.value : [])));
    if (values.size < 2 && isUsual(name, [...values][0])) continue;
    const id = `kind:${values.size}:${name}`;
    ask({ id, ...paste.kinds(name, [...values]) });
    for (const { value, line } of all)
      if (values.has(value) && !answers[`${id}=${value}`]) out.add(line);
  }
  return out;
}
