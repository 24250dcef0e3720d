/** A unit that a list may be in. Metric ones are recognised only to refuse. */
export type ListUnit = 'tons' | 'lb' | 'cy' | 'metric';

const UNITS: readonly (readonly [ListUnit, string])[] = [
  ['metric', 'kgs?|kilograms?|tonnes?|metric|mt|m3|m³'],
  ['lb', 'lbs?|pounds?'],
  ['cy', 'cy|cuyd|yd3|yd³|yds?|yards?'],
  ['tons', 'tonnage|tons?|tn|t'],
];

export const UNIT_WORDS = UNITS.map(([, pattern]) => pattern).join('|');

const UNIT_PATTERNS = UNITS.map(
  ([unit, pattern]) => [unit, new RegExp(`(^| )(${pattern})( |$)`)] as const
);

export const TOTAL = /\b(sub)?totals?\b|^(sum|average|avg|count)\b/i;
export const COUNT_OF_LOADS = /^\d{1,3} (loads|trucks|tickets)\b/i;
export const VOID = /\b(void(ed)?|cancell?ed|deleted|rejected)\b/i;
export const GROSS_OR_TARE = /^(gross|tare)$/i;

const QUANTITY = /\b(net|qty|quantity|weight|wt|amount|volume|this load)\b/;
const NOT_A_LOAD =
  /\b(gross|tare|running|cumulative|cum|acc|accum\w*|totals?|to date|today|daily|ordered|remaining|price|cost|rate|returned|wasted?|rejected)\b/;
const TICKET = /\b(tickets?|tkt|tix|slip|bol|docket)\b/;
const NUMBERING = /^(load|no|num|number|id|ref|load (no|num|number|id))?$/;
const NOTE = /\b(notes?|comments?|remarks?|memo)\b/;
const OTHER =
  /\b(date|time|truck|driver|hauler|mix|temp\w*|status|units?|uom|job)\b/;

/** Lower-case words, from `NetTons`, `net_tons` or `Net (tons)`. */
function wordsOf(name: string): string {
  return name
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z0-9³]+/g, ' ')
    .trim();
}

export function unitNamedIn(name: string): ListUnit | null {
  const text = wordsOf(name);
  return UNIT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

export type Role =
  'net' | 'quantity' | 'notALoad' | 'ticket' | 'numbering' | 'note' | 'other';

/** What a column holds, going by its heading. */
export function roleOf(name: string): Role | null {
  const text = wordsOf(name);
  if (name === '' || text.split(' ').length > 4 || /^\d/.test(text))
    return null;
  if (NOT_A_LOAD.test(text)) return 'notALoad';
  if (/\bnet\b/.test(text)) return 'net';
  if (
    QUANTITY.test(text) ||
    (unitNamedIn(name) && !/\d\b/.test(text.replace(/yd3|m3/, '')))
  ) {
    return 'quantity';
  }
  if (OTHER.test(text)) return 'other';
  if (NOTE.test(text)) return 'note';
  if (TICKET.test(text)) return 'ticket';
  return NUMBERING.test(text) && /[a-z#]/i.test(name) ? 'numbering' : null;
}

export function isNamed(name: string): boolean {
  return roleOf(name.trim()) !== null;
}
