import { middleOf } from '@/core/helpers/lists';

import { type ListUnit, sensesOf, UNIT_NAMES, unitIn } from './vocabulary';

export const DATE =
  /\b(?:1[0-2]|0?\d)[/-]\d\d?[/-](?:\d\d){1,2}(?!\.?\d)|\b\d{4}-\d\d-\d\dT?|\b(?:jan|feb|mar|apr|may|ju[nl]|aug|sep|oct|nov|dec)[a-z]{0,6}\.? \d\d?(?![.\d])(?:, \d{4})?/i;
export const TIME = /(\d\d?):([0-5]\d)(?::\d\d|(?!\.?\d))(?:\s?([ap])\.?m\b)?/i;
/** What a chat app puts first: `[1/6/27, 9:15 PM] Joe: `. */
export const SENDER =
  /^.{8,16}:\d\d.{0,8}?(?:\]| -) (?!ticket)([a-z+~][^:.]{0,40}): /i;
const STAMPS = [SENDER, DATE, TIME, /^ *(?:\d{1,3}(?:\)|\. )|\* )(?= *\S)/];
const STAMP = new RegExp(STAMPS.map(({ source }) => source).join('|'), 'gi');

const SIGN = /(\b[a-z]{1,3}-?(?=\d+(?!\.?\d))|(?<![\w-])[-−–(])?/;
const GROUPED =
  /(?<![\d.],?)(?:\d{1,3},\d{3}(?:\.\d+)?|(?:\d\d?|(?<=;)\d+),\d\d)(?![.,]?\d)/;
const PLAIN = /\d+\.\d+e[+-]?\d\d?\b|\d+(?:\.\d+)?|(?<![\w.])\.\d+/;
const CODE = /\d{3,}(?:-\d+)+(?![.,]?\d)/;
const FRACTION = /( ?[¼½¾]|[ -][13]\/[24]\b)?/;
const AFTER = /(?: ?[x×*] ?(\d\d?)(?!\.?\d))?(-(?![\w.]))?/;
const UNIT = `(?:metric |cu\\.? ?|cubic )?(?:t|${UNIT_NAMES.join('|')})s?`;
const FIGURE = new RegExp(
  `${SIGN.source}(${GROUPED.source}|${CODE.source}|${PLAIN.source})` +
    `${FRACTION.source}` +
    `( ?(?:${UNIT}|mm|min|ft|loads|trucks|[ap]m|[%°])(?![\\w:/-]))?` +
    AFTER.source +
    /(?:(?<=\([\d.,]{1,9})\))?/.source,
  'gi'
);

/** A number as it was pasted, with its sign and its unit. */
export interface Figure {
  readonly text: string;
  readonly at: number;
  readonly value: number;
  /** How many loads it stands for: 3 in `22 x 3`. */
  readonly count: number;
  readonly whole: boolean;
  readonly negative: boolean;
  readonly unit?: ListUnit;
  /** Letters or another unit mark it as no quantity: `T14`, `20 min`. */
  readonly marked: boolean;
}

export function figuresIn(text: string): Figure[] {
  return [...text.matchAll(FIGURE)].map((match) => {
    const [, sign = '', digits = '', part, suffix, times = 1, minus] = match;
    const numeral = digits.replace(/,(?=\d\d$)/, '.').replace(',', '');
    const [over = 0, under = 1] = part?.normalize('NFKD').match(/\d/g) ?? [];
    // A spreadsheet can export 21.62 as 21.620000000000001.
    const value =
      Number(Number(numeral).toFixed(6)) + Number(over) / Number(under);
    const unit = unitIn(sensesOf(suffix?.replace(/\bt$/i, 'tons')));
    return {
      text: match[0],
      at: match.index,
      count: Number(times),
      ...(unit && { unit }),
      value: Number.isFinite(value) ? value : 0,
      whole: !numeral.includes('.') && !part,
      negative: /^[-−–(]/.test(sign) || minus !== undefined,
      marked: /^[a-z]/i.test(sign) || (suffix !== undefined && !unit),
    };
  });
}

/** Blanks a sender, dates, times and a line's numbering. */
export function withoutStamps(text: string): string {
  // Alone on its line, 22:15 may be a mistyped load.
  if (/^\d\d:\d\d$/.test(text)) return text;
  return text.replace(STAMP, (stamp) => ' '.repeat(stamp.length));
}

/** Tells a figure from `least` of the middle one to a quarter above it. */
export function nearMiddle(
  all: readonly Figure[],
  least = 3 / 4
): (one: Figure) => boolean {
  const middle = -(middleOf(all.map(({ value }) => -value)) ?? 0);
  return ({ value }) => value >= middle * least && value <= middle * 1.25;
}
