import { type ListUnit, UNIT_NAMES, unitIn } from './vocabulary';

/** Digits joined to letters, as in `T14` or `SP-12.5`, are part of a word. */
const START = /(?<![a-z\d.]|[a-z]-)([-−–(](?<!\w.))?/;
const CODE = /(?:[a-z]{1,3}-?\d{4,}|\d{3,}(?:-\d+)+)(?![.,]?\d)/;
const GROUPED =
  /(?<![\d.],)(?:\d{1,3},\d{3}(?:\.\d+)?|(?:\d\d?|(?<=;)\d+),\d\d)(?![.,]?\d)/;
const PLAIN = /\d+\.\d+e[+-]?\d\d?\b|\d+(?:\.\d+)?|\.\d+/;
const FRACTION = /( ?[¼½¾]|[ -][13]\/[24]\b)?/;
const UNIT = `(?:metric |cu\\.? ?|cubic )?(?:t|${UNIT_NAMES.join('|')})s?`;
const FIGURE = new RegExp(
  `(?:${START.source}|(?<=\\bx|\\dx))` +
    `(${CODE.source}|${GROUPED.source}|${PLAIN.source})${FRACTION.source}` +
    `( ?${UNIT}(?![\\w:/-]))?(-(?![\\w.]))?(?:(?<=\\([\\d.,]{1,9})\\))?`,
  'gi'
);

/** A number as it was pasted, with its sign and its unit. */
export interface Figure {
  readonly text: string;
  readonly at: number;
  /** Zero for a code, such as `A-10231`. */
  readonly value: number;
  readonly whole: boolean;
  readonly negative: boolean;
  readonly unit?: ListUnit;
  /** Its heading or label says that it is a weight. */
  readonly weighed?: boolean;
}

export function figuresIn(text: string): Figure[] {
  return [...text.matchAll(FIGURE)].map((match) => {
    const [, sign, digits = '', part, suffix, minus] = match;
    const numeral = digits.replace(/,(?=\d\d$)/, '.').replace(',', '');
    const [over = 0, under = 1] = part?.normalize('NFKD').match(/\d/g) ?? [];
    // A spreadsheet can export 21.62 as 21.620000000000001.
    const value =
      Number(Number(numeral).toFixed(6)) + Number(over) / Number(under);
    return {
      text: match[0],
      at: match.index,
      unit: suffix ? unitIn(suffix.replace(/\bt$/i, 'tons')) : undefined,
      value: Number.isFinite(value) ? value : 0,
      whole: !numeral.includes('.') && !part,
      negative: sign !== undefined || minus !== undefined,
    };
  });
}
