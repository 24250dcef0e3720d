import { err, ok, type Result } from 'neverthrow';

import { type Misread, parseNumber } from './numbers';
import { fixed, inFull } from './rounding';

export const STATION_STYLES = ['autoPlus', 'explicit'] as const;
export type StationStyle = (typeof STATION_STYLES)[number];

export const LAST_STATION_FT = 9_999_999.99;
const PREFIX = /^sta(tion)?\b\.?\s*|^sta(?=\d)/i;
const PLAIN_FEET = /^\d*(\.\d*)?$/;

/** Puts the plus before the last two whole digits of a count of feet. */
function withPlus(feet: string): string {
  const [whole = '', decimals] = feet.split('.');
  const digits = whole.replace(/^0+/, '').padStart(3, '0');
  const tail = decimals === undefined ? '' : `.${decimals}`;
  return `${digits.slice(0, -2)}+${digits.slice(-2)}${tail}`;
}

function parseAroundPlus(left: string, right: string): Result<number, Misread> {
  if (!/^\d+$/.test(left)) {
    return parseNumber(left || '0').andThen(() =>
      err<never, Misread>({ cause: 'feet', forms: [], mendable: false })
    );
  }
  if (/^\d\d(\.\d*)?$/.test(right)) return parseNumber(left + right);

  return parseNumber(right || '0').andThen(() => {
    const digits = /^\d*/.exec(right)?.[0] ?? '';
    const short = digits.length < 2;
    const feet = short
      ? [digits.padStart(2, '0'), digits.padEnd(2, '0')]
      : [digits.slice(0, 2)];
    return err<never, Misread>({
      cause: 'feet',
      forms: [...new Set(feet)].map((form) => `${left}+${form}`),
      mendable: short && digits === right,
    });
  });
}

function parseFeet(text: string, style: StationStyle): Result<number, Misread> {
  const [left = '', right, ...more] = text.split('+');
  if (more.length > 0) return err({ cause: 'pluses', mendable: false });
  if (right !== undefined) return parseAroundPlus(left.trim(), right.trim());

  return parseNumber(left).andThen((feet) =>
    style === 'autoPlus'
      ? ok(feet)
      : err<never, Misread>({
          cause: 'needsPlus',
          mendable: /^\d+\s*$/.test(left),
        })
  );
}

/** Reads typed or pasted text as feet. Nothing is stripped to make it fit. */
export function parseStation(
  typed: string,
  style: StationStyle
): Result<number, Misread> {
  return parseFeet(typed.trim().replace(PREFIX, ''), style).andThen((feet) =>
    feet > LAST_STATION_FT
      ? err<never, Misread>({ cause: 'lastStation', mendable: false })
      : ok(feet)
  );
}

/** What a field shows for the keys pressed: `125` shows as `1+25`. */
export function showStationKeys(keys: string, style: StationStyle): string {
  return style === 'autoPlus' && keys !== '' && PLAIN_FEET.test(keys)
    ? withPlus(keys)
    : keys;
}

/** A station with only the decimals it has: `12+50`, `12+50.5`. */
export function shortStation(feet: number): string {
  return withPlus(inFull(feet));
}

/** The keys that enter a station in the given style. */
export function stationKeys(feet: number, style: StationStyle): string {
  return style === 'autoPlus' ? inFull(feet) : shortStation(feet);
}

/** A station in results and reports: `12+50.00`. */
export function formatStation(feet: number): string {
  return withPlus(fixed(feet, 2));
}
