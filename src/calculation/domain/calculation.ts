import * as z from 'zod/mini';

import { dayOf } from '@/core/helpers/dates';
import { recordOf } from '@/core/helpers/records';
import { words } from '@/core/words';
import { ASPHALT_METHODS, MATERIALS } from '@/roadway/materials';

import { SAVED_FIELDS, TOOLS } from './fields';
import { rowsSchema, timestamp } from './rows';

/** The options of every toggle and picker, the default first. */
export const OPTIONS = {
  material: MATERIALS,
  method: ASPHALT_METHODS,
  section: ['constant', 'segments'],
  mode: ['total', 'tickets'],
  direction: ['up', 'down'],
  availableAs: ['quantity', 'loads'],
  geometry: ['radius', 'flare', 'rect'],
} as const;

function oneOf<const Values extends readonly [string, ...string[]]>(
  values: Values
) {
  return z._default(z.literal(values), () => values[0]);
}

/** Inputs that are stored just as the form holds them. */
export const plainInputs = {
  title: z._default(z.string(), ''),
  notes: z._default(z.string(), ''),
  material: oneOf(OPTIONS.material),
  method: oneOf(OPTIONS.method),
  section: oneOf(OPTIONS.section),
  mode: oneOf(OPTIONS.mode),
  direction: oneOf(OPTIONS.direction),
  availableAs: oneOf(OPTIONS.availableAs),
  geometry: oneOf(OPTIONS.geometry),
  finished: z._default(z.boolean(), false),
  finishOpen: z._default(z.boolean(), false),
  /** The gross placed when "on the way" was typed. */
  grossWhenAsked: z._default(z.nullable(z.number()), null),
  'finish-segment': z._default(z.string(), ''),
};

/** A number; or the text as typed, where no number gives it back; or blank. */
const entry = z._default(z.nullable(z.union([z.number(), z.string()])), null);
export type Entry = z.infer<typeof entry>;

export const inputsSchema = z.object({
  ...plainInputs,
  ...recordOf(SAVED_FIELDS, () => entry),
});
export type Inputs = Readonly<z.infer<typeof inputsSchema>>;

const figure = z.optional(z.nullable(z.number()));

/** Cached for Home. Editors and reports always recompute. */
const resultSchema = z.object({
  complete: z.boolean(),
  areaSf: figure,
  areaSy: figure,
  theoreticalQty: figure,
  netPlacedQty: figure,
  yieldPct: figure,
  theoSpreadLbSy: figure,
  actualSpreadLbSy: figure,
  lengthFt: figure,
  endStaFt: figure,
  openingWidthFt: figure,
});
export type CachedResult = Readonly<z.infer<typeof resultSchema>>;

const heading = {
  id: z.string(),
  tool: z.enum(TOOLS),
  createdAt: timestamp,
  updatedAt: timestamp,
  result: resultSchema,
};

export const calculationSchema = z.object({
  ...heading,
  inputs: inputsSchema,
  rows: rowsSchema,
});
export type Calculation = Readonly<z.infer<typeof calculationSchema>>;

export const summarySchema = z.object({
  ...heading,
  title: z.string(),
  material: z.enum(MATERIALS),
});
export type Summary = Readonly<z.infer<typeof summarySchema>>;

/** The title as typed or, where it is blank, such as "Asphalt yield, Jan 6". */
export function titleOf(
  named: Pick<Summary, 'title' | 'material' | 'tool' | 'createdAt'>
): string {
  return (
    named.title.trim() ||
    words.editor.untitled(
      words.choices.material[named.material],
      words.common.tools[named.tool],
      dayOf(named.createdAt)
    )
  );
}
