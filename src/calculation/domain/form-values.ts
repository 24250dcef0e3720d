import { mapValues } from '@/core/helpers/records';
import { parseNumber } from '@/roadway/numbers';
import { inFull } from '@/roadway/rounding';
import {
  parseStation,
  stationKeys,
  type StationStyle,
} from '@/roadway/stations';

import type { Calculation, StoredValue, StoredValues } from './calculation';
import { COMMON_FIELDS } from './common-fields';
import type { Field, Fields } from './fields';
import type { FormValues, Inputs, Tool, ToolTypes } from './tool';

/** The form's value for a stored one, or the field's default for none. */
export function formValueOf(
  field: Field,
  value: StoredValue | undefined,
  style: StationStyle
): string | boolean {
  if (typeof value === 'number') {
    return field.kind === 'station' ? stationKeys(value, style) : inFull(value);
  }
  if (field.kind === 'choice') return value ?? field.options[0];
  return value ?? (field.kind === 'hidden' ? field.initial : '');
}

function isFormValues(values: object): values is FormValues {
  return Object.keys(COMMON_FIELDS).every((name) => name in values);
}

export function formValuesOf(
  fields: Fields,
  stored: Partial<StoredValues>,
  style: StationStyle
): FormValues {
  const values = mapValues(fields, (field, name) =>
    formValueOf(field, stored[name], style)
  );
  if (!isFormValues(values)) throw new Error('A tool lacks a common field');
  return values;
}

/** A number where one gives the text back, and otherwise the text as typed. */
export function storedValuesOf(
  fields: Fields,
  { values, stationStyle }: Inputs
): StoredValues {
  return mapValues(fields, ({ kind }, name) => {
    const text = values[name] ?? null;
    const numeric = kind === 'number' || kind === 'station';
    if (!numeric || typeof text !== 'string') return text;
    if (text === '') return null;
    if (kind === 'station') {
      return parseStation(text, stationStyle).unwrapOr(text);
    }
    const value = parseNumber(text).unwrapOr(null);
    return value !== null && inFull(value) === text ? value : text;
  });
}

type Stored<Types extends ToolTypes> = Pick<
  Tool<Types>,
  'id' | 'fields' | 'rowTables'
>;

function isInputsOf<Types extends ToolTypes>(
  { rowTables }: Stored<Types>,
  inputs: Inputs
): inputs is Inputs<Types> {
  return Object.keys(rowTables).every((kind) => kind in inputs.rows);
}

/**
 * A saved record as its tool reads it. Plain digits kept as a station's text
 * were refused for want of a plus, and no setting may turn them into feet.
 */
export function inputsOf<Types extends ToolTypes>(
  tool: Stored<Types>,
  { inputs, rows }: Pick<Calculation, 'inputs' | 'rows'>,
  preferred: StationStyle
): Inputs<Types> {
  const { fields } = tool;
  const refused = Object.entries(inputs).some(
    ([name, text]) =>
      fields[name]?.kind === 'station' &&
      typeof text === 'string' &&
      parseStation(text, preferred).isOk()
  );
  const stationStyle = refused ? 'explicit' : preferred;
  const values = formValuesOf(fields, inputs, stationStyle);
  const read = { values, rows, stationStyle, typing: null };
  if (!isInputsOf<Types>(tool, read))
    throw new Error(`Not a ${tool.id} record`);
  return read;
}
