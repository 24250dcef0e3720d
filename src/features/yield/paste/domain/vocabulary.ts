import { keysOf } from '@/core/helpers/records';

/** Metric first, so that "metric tons" is never taken for tons. */
const UNITS = ['kg', 'm3', 'tonnes', 'lb', 'cy', 'tons'] as const;
export type ListUnit = (typeof UNITS)[number];

/** These read headings. In any other text they can only raise a doubt. */
const VOCABULARY = {
  kg: 'kg kilo kilogram',
  m3: 'm m3 m³ cm cbm meter metre',
  tonnes: 'tonne tonelada metric mt mg',
  lb: 'lb pound',
  cy: 'cy cuyd yd yd3 yd³ yard yardage',
  tons: 'tn ton tonnage',
  quantity: 'net qty quantity weight wt volume batched shipped',
  load: 'load',
  placed: 'placed used poured laid accepted',
  gross: 'gross',
  tare: 'tare',
  total: 'total subtotal sum average avg mean remaining count loads trips',
  minus: `return returned waste wasted credit credited less minus back deduct
    deduction unused leftover left diverted short dock adj rej`,
  void: `void voided cancel canceled cancelled reject rejected refused deleted
    duplicate transit enroute way pending scheduled not wrong fail failed skip inbound`,
  ticket: 'ticket tkt tix slip bol docket receipt',
  number: '# no num number id ref',
  kind: `mix material product jmf formula design description course psi grade
    status state disposition kind type uom unit date day shift job project
    contract customer item code phase order po proj fpn fpid csj matl mtl cust`,
  other: `truck trk mixer vehicle trailer plate license hauler carrier driver inspector plant supplier source
    weighmaster operator foreman crew paver trucker vendor scale weather side direction
    lane time axle silo lot sublot running cum cumulative accum accumulated today daily
    ordered price cost rate fee toll tax surcharge amount $ temp temperature
    slump water air moisture depth width target max capacity mile hour min
    minute sta station rap zip phone`,
  note: 'note comment remark memo reason',
  filler: 'of in is this us cu cubic size grand sub name delivered added',
};

/** What a word is about. `word` is one not known. */
export type Sense = keyof typeof VOCABULARY | 'word';
export const QUANTITY: readonly Sense[] = [...UNITS, 'quantity'];
export const UNIT_NAMES = UNITS.flatMap((unit) => VOCABULARY[unit].split(' '));

/** Letters, or any mark but plain punctuation: a cross may strike a load out. */
const WORD = /[a-z][a-z'’]*[3³]?|[^\s\w.,;:+()|'•@\u200e–—-]/g;
const SENSES = new Map(
  keysOf(VOCABULARY).flatMap((sense) =>
    VOCABULARY[sense].split(/\s+/).map((word) => [word, sense] as const)
  )
);

/** The words of `NetTons`, `net_tons` or `Net (tons)`. */
export function wordsOf(text: string): string[] {
  const spaced = text.replace(/([a-z])([A-Z])/g, '$1 $2').toLowerCase();
  return spaced.match(WORD) ?? [];
}

function sensesOf(text: string): Sense[] {
  return wordsOf(text)
    .map((word) => SENSES.get(word) ?? SENSES.get(word.replace(/s$/, '')))
    .flatMap((sense) => (sense === 'filler' ? [] : (sense ?? 'word')));
}

export function says(text: string, ...wanted: Sense[]): boolean {
  return sensesOf(text).some((sense) => wanted.includes(sense));
}

export function saysOnly(text: string, ...allowed: Sense[]): boolean {
  return sensesOf(text).every((sense) => allowed.includes(sense));
}

/** Whether these words may take a load back, or make its figure no net. */
export function warns(text: string): boolean {
  return says(text, 'void', 'minus', 'gross', 'tare');
}

export function unitIn(text = ''): ListUnit | undefined {
  const senses = sensesOf(text.replace(/\(t\)|\bm\W?t(ons?)?\b/i, ' tonnes'));
  return UNITS.find((unit) => senses.includes(unit));
}
