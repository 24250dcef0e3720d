import { keysOf } from '@/core/helpers/records';

/** Metric first, so that "metric tons" is never taken for tons. */
const UNITS = ['kg', 'm3', 'tonnes', 'lb', 'cy', 'tons'] as const;
export type ListUnit = (typeof UNITS)[number];

const VOCABULARY = {
  kg: 'kg kilo kilogram',
  m3: 'm3 m³ cm cbm meter metre',
  tonnes: 'tonne tonelada metric mt mg',
  lb: 'lb pound',
  cy: 'cy cuyd yd yd3 yd³ yard',
  tons: 'tn ton tonnage',
  net: 'net',
  quantity: 'qty quantity weight wt volume size batched',
  total: 'total subtotal sum',
  deduction: `return returned waste wasted credit credited cr less minus back
    deduct deduction unused leftover diverted`,
  void: `void voided cancel canceled cancelled reject rejected refused deleted
    duplicate transit enroute en way pending not wrong`,
  ticket: 'ticket tkt tix slip bol docket',
  number: '# no num number id ref load',
  name: `truck trk vehicle hauler carrier driver lane page sr time axle silo
    name company route hwy`,
  measure: `gross tare running cum cumulative acc accum accumulated ordered
    remaining average avg count price cost rate $ mean temp temperature
    slump water air moisture depth width target max capacity thickness mile
    hour lat long latitude longitude sta ac rap w daily`,
  kind: `mix material product jmf status kind type uom unit date day shift job
    project contract customer plant item code phase lot grade order po`,
  note: 'note comment remark memo',
  stretch: 'station stretch segment area yield theoretical',
  plural: 'tickets loads trips',
  filler: `and here are is the this of in us cu cubic tonight delivered
    grand sub thank`,
};

/** What a word says of the numbers near it. `word` is one not known. */
export type Sense = keyof typeof VOCABULARY | 'word';
export const LOAD: readonly Sense[] = [...UNITS, 'net', 'quantity'];
export const UNIT_NAMES = UNITS.flatMap((unit) => VOCABULARY[unit].split(' '));

/** Letters, or any mark but plain punctuation: a cross may strike a load out. */
const WORD = /[a-z][a-z'’]*[3³]?|[^\s\w.,;:+(){}|'•\u200e–—-]/g;
const SENSES = new Map(
  keysOf(VOCABULARY).flatMap((sense) =>
    VOCABULARY[sense].split(/\s+/).map((word) => [word, sense] as const)
  )
);

/** The senses in `NetTons`, `net_tons` or `Net (tons)`, without the filler. */
export function sensesOf(text = ''): Sense[] {
  const spaced = text.replace(/([a-z])([A-Z])/g, '$1 $2').toLowerCase();
  return (spaced.match(WORD) ?? [])
    .map((word) => SENSES.get(word) ?? SENSES.get(word.replace(/s$/, '')))
    .flatMap((sense) => (sense === 'filler' ? [] : (sense ?? 'word')));
}

export function has(senses: readonly Sense[], ...wanted: Sense[]): boolean {
  return wanted.some((sense) => senses.includes(sense));
}

export function only(senses: readonly Sense[], ...allowed: Sense[]): boolean {
  return senses.every((sense) => allowed.includes(sense));
}

export function unitIn(senses: readonly Sense[]): ListUnit | undefined {
  return UNITS.find((unit) => senses.includes(unit));
}
