import { err, ok, type Result } from 'neverthrow';
import Papa from 'papaparse';

import { middleOf, mostly, present } from '@/core/helpers/lists';
import { words } from '@/core/words';

import { type Figure, figuresIn } from './figures';
import { has, LOAD, sensesOf } from './vocabulary';

const { refusals } = words.paste;
const MOST = { characters: 1_000_000, pieces: 60_000, columns: 100 };
const SPACES = '  ';
const MARKS = ['\t', ';', '|', ',', SPACES];

interface Row {
  readonly number: number;
  readonly fields: readonly string[];
  /** The number that fills each field, if one does. */
  readonly figures: readonly (Figure | undefined)[];
}

export interface Table {
  readonly header: Row | undefined;
  readonly rows: readonly Row[];
  readonly width: number;
  /** Lines that are headers, or that belong to a table of stretches. */
  readonly explained: ReadonlySet<number>;
}

function splitBy(lines: readonly string[], delimiter: string): Row[] {
  const squeeze = (line: string) => line.trim().replace(/\s{2,}/g, SPACES);
  const text = (delimiter === SPACES ? lines.map(squeeze) : lines).join('\n');
  const parse = (fastMode?: true) =>
    Papa.parse<string[]>(text, { delimiter, newline: '\n', fastMode });
  const quoted = parse();
  let next = 1;
  // An unclosed quote would swallow the lines after it.
  return (quoted.errors.length > 0 ? parse(true) : quoted).data.map((raw) => {
    const number = next;
    const fields = raw.map((field) => field.trim());
    const figures = fields.map((field) => {
      const bare = field.replace(/^'?\+?|\.$/g, '');
      const [one] = /^,.*,\d\d$/.test(delimiter + bare) ? [] : figuresIn(bare);
      const fills = one?.text === bare && !one.marked && one.count === 1;
      return fills ? one : undefined;
    });
    next += raw.join().split('\n').length;
    return { number, fields, figures };
  });
}

/** How well a line would head a list of tickets: 0 if it is no header. */
function headerScore({ fields }: Row): number {
  const names = present(fields).map(sensesOf);
  const known = names.filter((name) => name.some((sense) => sense !== 'word'));
  const numbered = fields.some((field) => /^\W?\d|\d[.\d]\d/.test(field));
  if (numbered || names.length < 2 || known.length < names.length / 2) return 0;
  return 1 + +has(known.flat(), ...LOAD) + 2 * +has(known.flat(), 'ticket');
}

function tableBy(lines: readonly string[], mark: string): Table | undefined {
  const all = splitBy(lines, mark);
  const scores = all.map(headerScore);
  const header = all[scores.indexOf(Math.max(1, ...scores))];
  const explained = new Set<number>();
  let [own, stretches] = [!header, false];
  const body = all.filter((line, index) => {
    const heads = line === header || (scores[index] ?? 0) > 1;
    if (heads) own = line.fields.join() === header?.fields.join();
    if (heads) stretches = !own && has(sensesOf(line.fields.join()), 'stretch');
    if (heads || stretches) explained.add(line.number);
    return own && !heads && /\d/.test(line.fields.join());
  });
  const widths = body.map(({ fields }) => fields.length);
  const width = header?.fields.length ?? middleOf(widths) ?? 0;
  const ragged = header && mark !== SPACES;
  const rows = body.filter(({ fields }) =>
    ragged ? !fields.slice(width).some(Boolean) : fields.length === width
  );
  const enough = rows.length >= Math.max(header ? 1 : 2, body.length / 2);
  const split = mostly(
    rows,
    (row) => row.fields.length > 1 && row.figures.some(Boolean)
  );
  if (!enough || !split || width > MOST.columns) return;
  return { header, rows, width, explained };
}

export type List = Readonly<{ texts: readonly string[]; table?: Table }>;

/** Takes a list apart once. What counts is decided afresh at each choice. */
export function splitList(text: string): Result<List, string> {
  if (text.length > MOST.characters) return err(refusals.tooLarge);
  const texts = text.split(/\r\n|[\r\n\u2028]/);
  const pieces = text.match(/\d[\d.]*|[,;|\t]| {2,}/g)?.length ?? 0;
  if (!/\d/.test(text)) return err(refusals.noNumbers);
  if (texts.length + pieces > MOST.pieces) return err(refusals.tooLong);
  const marks = MARKS.filter((mark) => text.includes(mark));
  const found = marks.flatMap((mark) => tableBy(texts, mark) ?? []);
  return ok({ texts, table: found.find(({ header }) => header) ?? found[0] });
}
