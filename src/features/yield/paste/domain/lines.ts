import { grouped } from '@/core/helpers/lists';
import { keysOf } from '@/core/helpers/records';
import { words } from '@/core/words';

import { readText } from './free-text';
import { unticked } from './kinds';
import { type Cell, cellId, type Context, counts, type Line } from './list';
import type { List, Table } from './split';
import { readTable } from './table';

const { paste } = words;
const ROLES = keysOf(paste.roles);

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
      const role = ROLES.find((one) => one === said(cell, line));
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

/** Each line, with what its numbers count as. A tap on one has the last word. */
export function readLines(list: List, context: Context): Line[] {
  const read = chooseRoles(guessLines(list, context), context);
  const out = unticked(read, context);
  const tapped = (cell: Cell, on: Line) => context.answers[cellId(on, cell)];
  return withRoles(
    read,
    (cell, on) => tapped(cell, on) ?? (out.has(on) && counts(cell) && 'other')
  );
}
