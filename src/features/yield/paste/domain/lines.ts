import { withDoubts } from './doubts';
import { readText } from './free-text';
import { withKinds } from './kinds';
import type { Answers, Cell, Choice, Context, Line } from './list';
import { cellsOf, withCells } from './list';
import type { List } from './split';
import { readTable } from './table';
import { unitIn } from './vocabulary';

/** A unit named on a line of words goes for every figure with none of its own. */
function withUnit(lines: Line[]): Line[] {
  const titles = lines.filter(({ form, cells }) => form !== 'row' && !cells[0]);
  const named = unitIn(titles.map(({ text }) => text).join());
  return withCells(lines, ({ unit }) => ({
    unit: !unit || named === 'tonnes' ? named : unit,
  }));
}

/** The lines after the user's taps. A load's waste or reversal goes with it, and a count of loads is not one itself. */
function withMarks(lines: Line[], { marks }: Answers): Line[] {
  const unticked = new Set(
    cellsOf(lines)
      .filter(
        ({ id, role, ticketNo }) =>
          ticketNo && role === 'load' && marks?.[id]?.role === 'off'
      )
      .map(({ ticketNo, value }) => `${ticketNo} ${value}`)
  );
  const counts = new Set(
    lines.flatMap(({ cells }) =>
      cells.map(({ id }) => cells[marks?.[id]?.times ?? -1])
    )
  );
  return withCells(lines, (cell, { form, cells, excluded }) => {
    const reverses =
      cell.negative && unticked.has(`${cell.ticketNo} ${cell.value}`);
    const [load = cell] = cells;
    const markOf = ({ id, role, doubt }: Cell) =>
      marks?.[id] ?? { role: excluded || doubt || reverses ? 'off' : role };
    const out = form === 'row' && markOf(load).role === 'off';
    return out || counts.has(cell) ? { role: 'off' } : markOf(cell);
  });
}

/** Every line with what its numbers count as, and any choice of columns or rows. */
export function readLines(
  { texts, table }: List,
  context: Context
): { lines: Line[]; choice?: Choice } {
  const { rows = [], choice } = table ? readTable(table, context) : {};

  const rest = new Map(
    texts.map((text, at) => [at + 1, table ? text.replaceAll('"', ' ') : text])
  );
  const header = rest.get(table?.header?.number ?? 0);
  for (const { number } of rows) rest.delete(number);
  for (const [number, text] of rest)
    if (!/[^\s,;|=_-]/.test(text) || text === header) rest.delete(number);
  const all = [...rows, ...readText(rest, rows.length > 0)];
  all.sort((a, b) => a.number - b.number);
  const kinds = withKinds(withDoubts(withUnit(all), context), context);
  const lines = withMarks(kinds.lines, context.answers);
  return { lines, choice: choice ?? kinds.choice };
}
