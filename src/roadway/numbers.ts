import { err, ok, type Result } from 'neverthrow';

import { isWithin, type Limit } from './limits';

type Syntax =
  | 'unfinished'
  | 'negative'
  | 'exponent'
  | 'fraction'
  | 'comma'
  | 'points'
  | 'spaces'
  | 'characters'
  | 'digits';

/** Why text could not be read, and whether more keys could still mend it. */
export type Misread = { readonly mendable: boolean } & (
  | { readonly cause: Syntax | 'pluses' | 'needsPlus' | 'lastStation' }
  | { readonly cause: 'range'; readonly limit: Limit }
  | { readonly cause: 'feet'; readonly forms: readonly string[] }
);

const NUMBER = /^(\d+|[1-9]\d{0,2}(,\d{3})+|(?=\.\d))(\.\d*)?$/;
const OPEN_GROUP = /^[1-9]\d{0,2}(,\d{3})*,\d{0,2}$/;

/** A float holds 15 digits exactly. */
const MOST_DIGITS = 15;

const CAUSES: readonly (readonly [RegExp, Syntax])[] = [
  [/^\.?$/, 'unfinished'],
  [/^[-−–]/, 'negative'],
  [/\de[-+]?\d/i, 'exponent'],
  [/[/¼-¾⅛-⅞]/, 'fraction'],
  [/[^\d.,\s]/, 'characters'],
  [/,/, 'comma'],
  [/\s/, 'spaces'],
];

/** The one strict reader of numbers: `.5`, `5.` and `1,250.5`, little else. */
export function parseNumber(typed: string): Result<number, Misread> {
  const text = typed.trim();
  if (!NUMBER.test(text)) {
    const cause = CAUSES.find(([sign]) => sign.test(text))?.[1] ?? 'points';
    const mendable = cause === 'unfinished' || OPEN_GROUP.test(text);
    return err({ cause, mendable });
  }
  return text.replace(/^0+|\D/g, '').length > MOST_DIGITS
    ? err({ cause: 'digits', mendable: false })
    : ok(Number(text.replaceAll(',', '')));
}

/** Whether typing on could bring a value that is too low within its limit. */
function canGrowInto(text: string, value: number, limit: Limit): boolean {
  if (value > limit.max) return false;
  const decimals = text.trim().split('.')[1];
  if (decimals !== undefined) {
    return value + 10 ** -decimals.length > limit.min + 1e-9;
  }
  let scale = 1;
  while ((value + 1) * scale <= limit.min) scale *= 10;
  return value * scale <= limit.max;
}

export function parseWithin(
  typed: string,
  limit: Limit
): Result<number, Misread> {
  return parseNumber(typed).andThen((value) =>
    isWithin(value, limit)
      ? ok(value)
      : err<never, Misread>({
          cause: 'range',
          limit,
          mendable: canGrowInto(typed, value, limit),
        })
  );
}
