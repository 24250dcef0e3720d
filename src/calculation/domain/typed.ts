import * as z from 'zod/mini';

import { recordOf } from '@/core/helpers/records';
import { parseNumber } from '@/roadway/numbers';
import { inFull } from '@/roadway/rounding';
import {
  parseStation,
  stationKeys,
  type StationStyle,
} from '@/roadway/stations';

import {
  type Entry,
  type Inputs,
  inputsSchema,
  plainInputs,
} from './calculation';
import {
  BAR_FIELDS,
  type FieldName,
  RULES,
  SAVED_FIELDS,
  type ToolId,
} from './fields';
import { REASONS, type Rows } from './rows';

const keys = z._default(z.string(), '');

export const typedSchema = z.object({
  ...plainInputs,
  ...recordOf([...SAVED_FIELDS, ...BAR_FIELDS], () => keys),
  reason: z._default(z.enum(REASONS), 'returned'),
  'check-segment': keys,
});

/** The form's values: every choice, and the keys pressed in every field. */
export type Typed = Readonly<z.infer<typeof typedSchema>>;

/** Everything that a tool calculates from. */
export interface Work {
  readonly tool: ToolId;
  readonly typed: Typed;
  readonly rows: Rows;
  readonly stationStyle: StationStyle;
  /** The field being typed in, whose unfinished text is not yet an error. */
  readonly typing: FieldName | null;
}

/** A blank form, but for the values given. */
export function typedWith(values: Partial<Typed>): Typed {
  return typedSchema.parse(values);
}

/** The keys that enter a stored value. */
export function keysFor(
  name: FieldName,
  entry: Entry,
  style: StationStyle
): string {
  if (typeof entry !== 'number') return entry ?? '';
  return RULES[name].kind === 'station'
    ? stationKeys(entry, style)
    : inFull(entry);
}

function entryFor(name: FieldName, text: string, style: StationStyle): Entry {
  if (text === '') return null;
  if (RULES[name].kind === 'station') {
    return parseStation(text, style).unwrapOr(text);
  }
  const value = parseNumber(text).unwrapOr(null);
  return value !== null && inFull(value) === text ? value : text;
}

export function typedFrom(inputs: Inputs, style: StationStyle): Typed {
  return typedWith({
    ...inputs,
    ...recordOf(SAVED_FIELDS, (name) => keysFor(name, inputs[name], style)),
  });
}

export function inputsFrom(typed: Typed, style: StationStyle): Inputs {
  return inputsSchema.parse({
    ...typed,
    ...recordOf(SAVED_FIELDS, (name) => entryFor(name, typed[name], style)),
  });
}
