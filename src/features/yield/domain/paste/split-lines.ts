import { err, ok, type Result } from 'neverthrow';
import Papa from 'papaparse';

import type { words } from '@/core/words';
import { FULL_TRUCK } from '@/roadway/limits';

import { isNamed, UNIT_WORDS } from './names';

export type Refusal = keyof typeof words.paste.refusals;

export interface ListLine {
  /** Counted from 1, blank lines included. */
  readonly number: number;
  readonly cells: readonly string[];
}

export interface SplitList {
  readonly lines: readonly ListLine[];
  readonly separator: '\t' | ';' | '|' | ',' | ' ';
}

const SAMPLE_LINES = 60;
const COMMA_NUMBER =
  /(^|[\s"])\d{1,3}((,\d{3})+(\.\d+)?|,\d{1,2})(?=$|[\s"a-z])/gi;
const BARE_PAIR = /^\s*(\d+),\d{1,2}\s*$/;

export function mostly<Item>(
  items: readonly Item[],
  test: (item: Item) => boolean
): boolean {
  return items.filter(test).length > items.length / 2;
}

/** `1,9` over `2,9` is as likely two columns as two decimals. */
function couldBePairs(lines: readonly string[]): boolean {
  const lefts = lines
    .flatMap((line) => BARE_PAIR.exec(line)?.[1] ?? [])
    .map(Number);
  return (
    lefts.length > Math.max(1, lines.length / 2) &&
    (lefts.every((left, index) => left > (lefts[index - 1] ?? -1)) ||
      mostly(lefts, (left) => left > FULL_TRUCK.tons))
  );
}

// Papa's own guess is thrown by titles, and by commas inside numbers.
function separatorOf(lines: readonly string[]): SplitList['separator'] | null {
  const sample = lines.filter((line) => line.trim()).slice(0, SAMPLE_LINES);
  const figures = sample.filter((line) => /\d/.test(line));
  const mark = (['\t', ';', '|'] as const).find((one) =>
    mostly(figures, (line) => line.includes(one))
  );
  if (mark) return mark;

  const commaHeader = sample.some(
    (line) => line.split(',').filter(isNamed).length > 1
  );
  const splits = (line: string): boolean =>
    line.replace(COMMA_NUMBER, '').includes(',');
  if (commaHeader || mostly(figures, splits)) return ',';
  return couldBePairs(figures) ? null : ' ';
}

const UNIT_AFTER_NUMBER = new RegExp(
  `(\\d)\\s+(${UNIT_WORDS})(?![\\w-])`,
  'gi'
);

/** Turns a line of a message into cells, set apart by tabs. */
function tabbed(line: string): string {
  const cells = /\d/.test(line)
    ? line
        .replace(/^\s*(\d+[.)]|[-•*])\s+/, '')
        .replace(
          /\b(ticket|tkt|load|no)\b\.?(?=[\s#:]*\S*\d)|[#=()]|(?<=\d{3})[-:/](?=\d+[.,]\d)|[:;]\s|\s[-–—]\s/gi,
          ' '
        )
        .replace(UNIT_AFTER_NUMBER, '$1$2')
    : line
        .replace(/(\S) (?=no\b|#|number|\()/gi, '$1_')
        .replace(/\b(net|gross|tare|running|total) (?=\S)/gi, '$1_');
  const tabs = cells.trim().split(/\s+/).join('\t');
  return /\d/.test(line) ? tabs : tabs.replaceAll('_', ' ');
}

export function splitLines(
  rawLines: readonly string[]
): Result<SplitList, Refusal> {
  const separator = separatorOf(rawLines);
  if (separator === null) return err('commas');

  const loose = separator === ' ';
  const table = (loose ? rawLines.map(tabbed) : rawLines).join('\n');
  const config = {
    delimiter: loose ? '\t' : separator,
    newline: '\n',
  } as const;
  const quoted = Papa.parse<string[]>(table, config);
  // An unclosed quote would swallow the lines after it.
  const { data } =
    quoted.errors.length > 0
      ? Papa.parse<string[]>(table, { ...config, fastMode: true })
      : quoted;

  let number = 1;
  const lines = data.map((cells) => {
    const line = { number, cells: cells.map((cell) => cell.trim()) };
    number += cells.join('').split('\n').length;
    return line;
  });
  return ok({
    separator,
    lines: lines.filter(({ cells }) => /[\p{L}\d]/u.test(cells.join(''))),
  });
}
