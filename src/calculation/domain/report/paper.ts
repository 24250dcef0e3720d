import { total } from '@/core/helpers/lists';

/**
 * In CSS points. Letter paper leaves 526 by 706 inside its margins, and an
 * iPhone is expected to print a fifteenth larger, so pages are planned on less.
 */
export const PAPER = {
  margin: 43,
  width: 490,
  height: 655,
  font: 9,
  lineHeight: 1.2,
  cellGap: 6,
} as const;

/** Columns any further apart are hard to read across. */
const MOST_SPARE = 48;

const NARROW = /[ .,:;'!|·()/fijlrt-]/;
const PLAIN = /[a-z\d+=×÷−]/;
const CAPITAL = /[A-Z]/;
const BROAD = /[mwMW]/;

/** In ems, and no less than in Arial or Roboto, bold included. */
function characterWidth(character: string): number {
  if (BROAD.test(character)) return 0.95;
  if (NARROW.test(character)) return 0.34;
  if (PLAIN.test(character)) return 0.59;
  return CAPITAL.test(character) ? 0.76 : 1.1;
}

function widthOf(text: string, font: number = PAPER.font): number {
  return font * total([...text].map(characterWidth));
}

function linesIn(line: string, width: number, font: number): number {
  let lines = 1;
  let used = 0;
  for (const word of line.split(' ')) {
    const own = widthOf(word, font);
    if (used > 0 && used + own > width) [lines, used] = [lines + 1, 0];
    for (used += own; used > width; used -= width - font) lines += 1;
    used += widthOf(' ', font);
  }
  return lines;
}

/** The most height that a text takes once it is wrapped. */
export function heightOf(
  text: string,
  width: number = PAPER.width,
  font: number = PAPER.font
): number {
  const lines = text.split('\n').map((line) => linesIn(line, width, font));
  return total(lines) * font * PAPER.lineHeight;
}

/** Where room is short, the widest columns wrap. */
export function columnWidths(
  columns: readonly string[],
  rows: readonly (readonly string[])[]
): number[] {
  const wanted = columns.map((column, index) => {
    const cells = rows.flatMap((row) => row[index]?.split('\n') ?? []);
    const unbroken = [...column.split(' '), ...cells];
    return PAPER.cellGap + 1 + Math.max(...unbroken.map((one) => widthOf(one)));
  });
  let room: number = PAPER.width;
  let widest = room;
  for (const [index, width] of [...wanted].sort((a, b) => a - b).entries()) {
    widest = room / (wanted.length - index);
    if (width > widest) break;
    room -= width;
  }
  const widths = wanted.map((width) => Math.min(width, widest));
  const spare = Math.min(
    MOST_SPARE,
    (PAPER.width - total(widths)) / widths.length
  );
  return widths.map((width) => width + spare);
}
