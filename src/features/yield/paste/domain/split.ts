import { err, ok, type Result } from 'neverthrow';
import Papa from 'papaparse';

import { middleOf, mostly, present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { fromScale } from '@/roadway/weights';

import { type Figure, figuresIn } from './figures';
import { QUANTITY, says, saysOnly } from './vocabulary';

const { refusals } = words.paste;
const MOST = { characters: 1e6, lines: 1e4, line: 2e4, pieces: 6e4 };
const MOST_COLUMNS = 100;
const SPACES = '  ';
/** What a scale prints after a weight, beside the units that are read. */
const WEIGHT_MARK =
  /(?<=\d) ?(#|g|n|[ns]t|net|(us|short) (?=tons?$))(?=tons?$|$)/i;
/** A comma with a space after it, or among words as a thousands mark. */
const PROSE = /, |[a-z] \d\d,\d{3} [a-z]/i;
const MARKS = ['\t', ';', '|', ',', SPACES];

export interface Row {
  readonly number: number;
  readonly fields: readonly string[];
  /** The number that fills each field, if one does. */
  readonly figures: readonly (Figure | undefined)[];
}

export type Table = Readonly<{ header?: Row; rows: readonly Row[] }>;
export type List = Readonly<{ texts: readonly string[]; table?: Table }>;

function splitBy(lines: readonly string[], delimiter: string): Row[] {
  const squeeze = (line: string) => line.trim().replace(/\s{2,}/g, SPACES);
  return lines.map((line, at) => {
    const text = delimiter === SPACES ? squeeze(line) : line;
    const [raw = []] = Papa.parse<string[]>(text, { delimiter }).data;
    const fields = raw.map((field) => field.trim());
    const figures = fields.map((field) => {
      const bare = field.replace(/^'?\+?|\.$/g, '').replace(WEIGHT_MARK, '');
      const [one] = /^,.*,\d\d$/.test(delimiter + bare) ? [] : figuresIn(bare);
      return one?.text === bare ? one : undefined;
    });
    return { number: at + 1, fields, figures };
  });
}

/** How well a line would head a list of tickets: 0 if it is no header. */
function headerScore({ fields }: Row): number {
  if (fields.some((field) => /^\W?\d|\d[.\d]\d/.test(field))) return 0;
  const [names, all] = [present(fields), fields.join()];
  const known = names.filter((name) => !saysOnly(name, 'word'));
  if (names.length < 2 || known.length < names.length / 3) return 0;
  return 1 + +says(all, ...QUANTITY, 'gross') + 2 * +says(all, 'ticket');
}

/** With no header, a row needs more than loads, and to be no sentence. */
function isRecord({ fields, figures }: Row): boolean {
  const more = figures.some(
    (one, at) =>
      fields[at] && !(one && (one.value < 100 || fromScale([one.value])))
  );
  return more && present(fields).length > 2;
}

function tableBy(lines: readonly string[], mark: string): Table | undefined {
  const all = splitBy(lines, mark);
  const scores = all.map(headerScore);
  const header = all[scores.indexOf(Math.max(1, ...scores))];
  let own = !header;
  const body = all.filter((line, at) => {
    if (line === header || (scores[at] ?? 0) > 1)
      own = line.fields.join() === header?.fields.join();
    return own && line.figures.some(Boolean);
  });
  const widths = body.map(({ fields }) => fields.length);
  const width = header?.fields.length ?? middleOf(widths) ?? 0;
  const rows = body.filter(({ fields }) =>
    header && mark !== SPACES
      ? fields.length > 1 && !fields.slice(width).some(Boolean)
      : fields.length === width
  );
  const prose = mark === ',' && lines.some((line) => PROSE.test(line));
  const clear = header ?? (rows[1] && !prose && mostly(rows, isRecord));
  const enough = rows.length >= Math.max(1, body.length / 2);
  if (clear && enough && width <= MOST_COLUMNS) return { header, rows };
}

/** Takes a list apart once. What counts is decided afresh at each tap. */
export function splitList(text: string): Result<List, string> {
  if (text.length > MOST.characters) return err(refusals.tooLarge);
  if (!/\d/.test(text)) return err(refusals.noNumbers);
  const texts = text.split(/\r\n|[\r\n\u2028]/);
  const pieces = text.match(/\d[\d.]*|[,;|\t]| {2,}/g)?.length ?? 0;
  const long = texts.some(({ length }) => length > MOST.line);
  if (long || texts.length > MOST.lines || pieces > MOST.pieces)
    return err(refusals.tooLong);
  const marks = MARKS.filter((mark) => text.includes(mark));
  const found = marks.flatMap((mark) => tableBy(texts, mark) ?? []);
  const table = found.find(({ header }) => header) ?? found[0];
  const names = present(table?.header?.fields ?? []);
  const beside = names.length > 3 && new Set(names).size <= names.length / 2;
  return beside ? err(refusals.sideBySide) : ok({ texts, table });
}
