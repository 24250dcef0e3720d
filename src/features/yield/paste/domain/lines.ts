import { grouped } from '@/core/helpers/lists';
import { keysOf } from '@/core/helpers/records';
import { words } from '@/core/words';

import { readText } from './free-text';
import { type Cell, cellId, type Context, counts, type Line } from './list';
import type { List, Table } from './split';
import { readTable } from './table';
import { has, sensesOf, unitIn } from './vocabulary';

const { paste } = words;
const ROLES = keysOf(paste.roles);
const DETAILS = ['name', 'total', 'measure', 'ticket'] as const;
const MIX = /\b(?:sp|fc|sma|hma|[sbi])[- ]?\d\d?(?:\.\d)?[a-z]?\b(?!\.\d)/i;
/** A few words, or anything with a colon. Longer lines are talk. */
const HEADING = /^\W*[a-z]\S*( \S+){0,3}\s*$|:(?!\d)/i;

/** Rows with no header may be a message, a run of loads, or `21,62`. */
function layoutOf({ header, rows }: Table): string | undefined {
  if (header) return 'table';
  const text = rows.map(({ fields }) => fields.join()).join('\n');
  if (/^\d\d?,\d\d?$/m.test(text)) return undefined;
  const message = /[\w:] \d+(\.\d|,|$)|(^| )\d\d,\d{3}( |$)/im.test(text);
  return message || !/(?<![.\d])\d{3}|[a-z:]/i.test(text) ? 'text' : 'table';
}

function guessLines({ texts, table }: List, context: Context): Line[] {
  const tabled = table && context.ask(paste.layout, layoutOf(table)) !== 'text';
  const rows = tabled ? readTable(table, context) : [];
  const taken = new Set(tabled ? table.explained : []);
  for (const { number } of rows) taken.add(number);
  const rest = texts
    .map((text, at): Line => ({ number: at + 1, text, cells: [], kinds: [] }))
    .filter(({ text, number }) => /[^\s,;|-]/.test(text) && !taken.has(number));
  const read = readText(rest, context, rows.length > 0);
  return [...rows, ...read].sort((a, b) => a.number - b.number);
}

/** Gives each number the role that `said` names for it, if it names one. */
function withRoles(lines: Line[], said: (cell: Cell, line: Line) => unknown) {
  return lines.map((line): Line => {
    const cells = line.cells.map((cell) => {
      const answer = said(cell, line);
      const role = ROLES.find((one) => one === answer);
      return role ? { ...cell, role } : cell;
    });
    return { ...line, cells };
  });
}

/** Asks about the numbers in doubt, once for all the lines that are alike. */
function chooseRoles(lines: Line[], { answers, ask }: Context): Line[] {
  const rest = Object.values(answers).includes('rest') ? 'other' : undefined;
  const open = lines
    .flatMap((line) => line.cells.map((cell) => ({ line, cell })))
    .filter(({ line, cell }) => !cell.role && !answers[cellId(line, cell)]);
  const doubts = [...grouped(open, ({ cell }) => cell.group)];
  for (const [id, all] of doubts.sort((a, b) => b[1].length - a[1].length)) {
    const asked = paste.number(all[0]?.cell.text, all.length, doubts.length);
    ask({ id, about: all.map(({ line }) => line), ...asked }, rest);
  }
  const said = ({ group }: Cell) => answers[group]?.replace('rest', 'other');
  return withRoles(lines, (cell) => said(cell) ?? cell.role ?? rest);
}

/** Whether a kind counts without a question when every row is of it. */
function isUsual(name: string, value = ''): boolean {
  if (has(sensesOf(name), 'void')) return /^(n|no|false|0|)$/i.test(value);
  if (/^(uom|units?)\b/i.test(name)) return !value || !!unitIn(sensesOf(value));
  return !has(sensesOf(value), 'void');
}

/** Leaves out the mixes, statuses and headings that the user has not ticked. */
function chooseKinds(lines: Line[], { answers, ask }: Context): Line[] {
  let [heading, above] = ['', ''];
  const kinds = lines.flatMap((line) => {
    const { row, cells, text } = line;
    const head = !row && HEADING.test(text) && !has(sensesOf(text), ...DETAILS);
    if (cells.some(counts)) above = '';
    else if (head) heading = above = `${above} ${text}`.trim().slice(0, 80);
    const load = cells.some(({ role }) => role === 'load');
    const own = { name: '', value: (!row && MIX.exec(text)?.[0]) || heading };
    return [...line.kinds, own].map((kind) => ({ ...kind, line, load }));
  });
  const out = new Set<Line>();
  for (const [name, all] of grouped(kinds, (kind) => kind.name)) {
    const values = new Set(all.flatMap((one) => (one.load ? one.value : [])));
    if (values.size < 2 && isUsual(name, [...values][0])) continue;
    const id = `kind:${values.size}:${name}`;
    ask({ id, ...paste.kinds(name, [...values]) });
    for (const { value, line } of all)
      if (values.has(value) && !answers[`${id}=${value}`]) out.add(line);
  }
  return withRoles(lines, (cell, on) => out.has(on) && counts(cell) && 'other');
}

/** Each line, with what its numbers count as. A tap on one has the last word. */
export function readLines(list: List, context: Context): Line[] {
  const read = chooseRoles(guessLines(list, context), context);
  const tapped = (cell: Cell, on: Line) => context.answers[cellId(on, cell)];
  return withRoles(chooseKinds(read, context), tapped);
}
