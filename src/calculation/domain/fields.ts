import { keysOf } from '@/core/helpers/records';
import { words } from '@/core/words';
import { type Limit, LIMITS, MOST_CHARACTERS } from '@/roadway/limits';
import { type Material, unitOf } from '@/roadway/materials';

export const TOOLS = ['yield', 'distance', 'turnout'] as const;
export type ToolId = (typeof TOOLS)[number];

type Unit = 'ft' | 'in' | 'lbSy' | 'pcf' | 'percent' | 'quantity' | null;

interface NumberRule {
  readonly kind: 'number';
  readonly limit: Limit;
  readonly unit: Unit;
}

interface TextRule {
  readonly kind: 'text';
  readonly most: number;
}

function number(limit: Limit, unit: Unit): NumberRule {
  return { kind: 'number', limit, unit };
}

function text(most: number): TextRule {
  return { kind: 'text', most };
}

const STATION = { kind: 'station' } as const;

/** Numbers and stations that are saved with the calculation. */
const SAVED_RULES = {
  rate: number(LIMITS.rate, 'lbSy'),
  gmm: number(LIMITS.gmm, null),
  density: number(LIMITS.density, 'percent'),
  mdd: number(LIMITS.mdd, 'pcf'),
  compaction: number(LIMITS.compaction, 'percent'),
  moisture: number(LIMITS.moisture, 'percent'),
  start: STATION,
  end: STATION,
  width: number(LIMITS.width, 'ft'),
  depth: number(LIMITS.depth, 'in'),
  total: number(LIMITS.quantity, 'quantity'),
  'finish-station': STATION,
  'finish-onTheWay': number(LIMITS.quantityOrNone, 'quantity'),
  'finish-loadSize': number(LIMITS.quantity, 'quantity'),
  available: number(LIMITS.quantity, 'quantity'),
  loadCount: number(LIMITS.quantity, null),
  loadSize: number(LIMITS.quantity, 'quantity'),
  target: STATION,
  length: number(LIMITS.turnout, 'ft'),
  radius: number(LIMITS.turnout, 'ft'),
  flareOffset: number(LIMITS.turnout, 'ft'),
  flareLength: number(LIMITS.turnout, 'ft'),
} as const;

/** The entry bar's fields, which become a row when it is finished. */
const BAR_RULES = {
  'segment-start': STATION,
  'segment-end': STATION,
  'segment-width': SAVED_RULES.width,
  'segment-depth': SAVED_RULES.depth,
  'segment-endWidth': number(LIMITS.taperWidth, 'ft'),
  'segment-rate': SAVED_RULES.rate,
  'segment-label': text(MOST_CHARACTERS.label),
  'ticket-number': text(MOST_CHARACTERS.ticketNumber),
  'ticket-quantity': number(LIMITS.quantity, 'quantity'),
  'ticket-note': text(MOST_CHARACTERS.rowNote),
  'deduction-quantity': number(LIMITS.quantity, 'quantity'),
  'deduction-note': text(MOST_CHARACTERS.rowNote),
  'check-station': STATION,
  'check-total': number(LIMITS.quantity, 'quantity'),
} as const;

/** Each input's rules, declared once for the form and the calculation. */
export const RULES = {
  title: text(MOST_CHARACTERS.title),
  notes: text(MOST_CHARACTERS.notes),
  ...SAVED_RULES,
  ...BAR_RULES,
} as const;

export type FieldName = keyof typeof RULES;

export type FieldOfKind<Kind> = {
  [Name in FieldName]: (typeof RULES)[Name]['kind'] extends Kind ? Name : never;
}[FieldName];

export const FIELD_NAMES = keysOf(RULES);
export const SAVED_FIELDS = keysOf(SAVED_RULES);
export const BAR_FIELDS = keysOf(BAR_RULES);

export function isFieldName(id: string | null): id is FieldName {
  return id !== null && id in RULES;
}

/** Whether a form value belongs to the entry bar and not to the record. */
export function isBarValue(name: string): boolean {
  return name in BAR_RULES || name === 'reason' || name === 'check-segment';
}

export function fieldLabel(name: FieldName, tool: ToolId): string {
  const throat = name === 'width' && tool === 'turnout';
  return words.fields[throat ? 'throatWidth' : name];
}

export function fieldUnit(name: FieldName, material: Material): string {
  const rule = RULES[name];
  if (rule.kind !== 'number' || rule.unit === null) return '';
  return words.units[rule.unit === 'quantity' ? unitOf(material) : rule.unit];
}

export function mostCharacters(name: FieldName): number {
  const rule = RULES[name];
  return rule.kind === 'text' ? rule.most : MOST_CHARACTERS.number;
}
