import { type ListUnit, sensesOf, UNIT_NAMES, unitIn } from './vocabulary';

export const DATE =
  /\b(?:1[0-2]|0?\d)[/-]\d\d?[/-](?:\d\d){1,2}(?!\.?\d)|\b\d{4}-\d\d-\d\dT?/;
export const TIME = /(\d\d?):(\d\d)(?::\d\d|(?!\.?\d))(?:\s?([ap])\.?m\b)?/i;
/** What a chat app puts first: `[1/6/27, 9:15 PM] Joe: `. */
const SENDER = /^.{8,16}:\d\d.{0,8}?(?:\]| -) (?!ticket)[a-z+~][^:.]{0,40}: /;
const STAMPS = [SENDER, DATE, TIME, /^ *(?:\d{1,3}(?:\)|\. )|\* )(?= *\S)/];
const STAMP = new RegExp(STAMPS.map(({ source }) => source).join('|'), 'gi');

const SIGN = /(\b[a-z]{1,3}-?(?=\d+(?!\.?\d))|(?<![\w-])[-−–(])?/;
const GROUPED = /(?<![\d.],?)(?:\d{1,3},\d{3}(?:\.\d+)?|\d\d?,\d\d)(?![.,]?\d)/;
const PLAIN = /\d{3,}(?:-\d+)+(?![.,]?\d)|\d+(?:\.\d+)?|(?<![\w.])\.\d+/;
const AFTER = /( ?½| 1\/2\b)?(?: ?[x×*] ?(\d\d?)(?!\.?\d))?(-(?![\w.]))?/;
const UNIT = `(?:metric |cu\\.? ?|cubic )?(?:${UNIT_NAMES.join('|')})s?`;
const FIGURE = new RegExp(
  `${SIGN.source}(${GROUPED.source}|${PLAIN.source})${AFTER.source}` +
    `( ?(?:${UNIT}|mm|min|ft|loads|trucks|[ap]m|[%°])(?![\\w:/-]))?` +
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
    const [, sign = '', digits = '', half, times = 1, minus, suffix] = match;
    const numeral = digits.replace(/,(?=\d\d$)/, '.').replace(',', '');
    // A spreadsheet can export 21.62 as 21.620000000000001.
    const value = Number(Number(numeral).toFixed(6)) + (half ? 0.5 : 0);
    const unit = unitIn(sensesOf(suffix));
    return {
      ...{ text: match[0], at: match.index, count: Number(times) },
      ...(unit && { unit }),
      value: Number.isFinite(value) ? value : 0,
      whole: !numeral.includes('.') && !half,
      negative: /^[-−–(]/.test(sign) || minus !== undefined,
      marked: /^[a-z]/i.test(sign) || (suffix !== undefined && !unit),
    };
  });
}

/** Blanks a sender, dates, times and a line's numbering. */
export function withoutStamps(text: string): string {
  return text.replace(STAMP, (stamp) => ' '.repeat(stamp.length));
}
