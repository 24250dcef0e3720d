import { words } from '@/core/words';
import type { Limit } from '@/roadway/limits';
import { type Misread, parseWithin } from '@/roadway/numbers';
import { inFull } from '@/roadway/rounding';
import { parseStation } from '@/roadway/stations';

import type { CommonValues } from './common-fields';
import { fieldNamed, type Fields, labelOf, unitLabelOf } from './fields';
import { format } from './format';
import type { Issue, Validation } from './outcome';
import type { Inputs } from './tool';

export type NameIn<Values> = keyof Values & string;

export interface ParseOptions {
  readonly optional?: boolean;
  /** Takes the place of the field's own. */
  readonly limit?: Limit;
}

/**
 * Reads a form for a calculation. Asking for a field is the one rule that
 * makes it count: only then is it shown, validated, visited by Next and
 * reported.
 */
export interface FieldParser<Values = CommonValues> extends Validation {
  readonly values: Values;
  readonly typing: string | null;
  readonly stationStyle: Inputs['stationStyle'];
  /** A number, or a station in feet. Null when blank or unreadable. */
  number(name: NameIn<Values>, options?: ParseOptions): number | null;
  /** A choice, or text. */
  value<Name extends NameIn<Values>>(name: Name): Values[Name];
  isBlank(name: NameIn<Values>): boolean;
  /** Refuses a value that no further key could mend. */
  reject(name: NameIn<Values>, message: string): void;
  /** Refuses a value once the user has left its field. */
  rejectOnLeaving(name: NameIn<Values>, message: string): void;
  warn(name: NameIn<Values>, message: string): void;
  /** Warns once the user has left the field: more digits may be coming. */
  warnOnLeaving(name: NameIn<Values>, message: string): void;
  report(issue: Issue): void;
}

export function explain(misread: Misread, unit = ''): string {
  if (misread.cause === 'feet') return words.misread.feet(misread.forms);
  if (misread.cause !== 'range') return words.misread[misread.cause];
  const { aboveMin, min, max } = misread.limit;
  return aboveMin
    ? words.misread.aboveZero(format.input(max, unit))
    : words.misread.between(inFull(min), format.input(max, unit));
}

export function createParser<Values extends CommonValues>(
  declared: Fields,
  form: Pick<Inputs, 'stationStyle' | 'typing'> & { readonly values: Values }
): FieldParser<Values> {
  type Name = NameIn<Values>;
  const { values, stationStyle, typing } = form;
  const fields: string[] = [];
  const issues: Issue[] = [];
  const isBlank = (name: Name): boolean => String(values[name]).trim() === '';

  function flag(kind: Issue['kind'], field: Name, message: string): void {
    const label = labelOf(fieldNamed(declared, field));
    issues.push({ kind, field, message, label, filled: !isBlank(field) });
  }

  function rejectOnLeaving(name: Name, message: string): void {
    flag(name === typing ? 'needed' : 'invalid', name, message);
  }

  function number(name: Name, options: ParseOptions = {}): number | null {
    fields.push(name);
    if (isBlank(name)) {
      if (!options.optional) flag('needed', name, words.misread.blank);
      return null;
    }
    const field = fieldNamed(declared, name);
    const text = String(values[name]);
    const parsed =
      field.kind === 'number'
        ? parseWithin(text, options.limit ?? field.limit)
        : parseStation(text, stationStyle);
    if (parsed.isOk()) {
      const suspect = field.kind === 'number' && field.suspect;
      if (suspect && parsed.value >= suspect.from)
        flag('warning', name, suspect.message);
      return parsed.value;
    }

    const message = explain(parsed.error, unitLabelOf(field, values));
    if (parsed.error.mendable) rejectOnLeaving(name, message);
    else flag('invalid', name, message);
    return null;
  }

  return {
    values,
    typing,
    stationStyle,
    fields,
    issues,
    number,
    isBlank,
    rejectOnLeaving,
    value(name) {
      fields.push(name);
      return values[name];
    },
    reject: (name, message) => flag('invalid', name, message),
    warn: (name, message) => flag('warning', name, message),
    warnOnLeaving(name, message) {
      if (name !== typing) flag('warning', name, message);
    },
    report: (issue) => issues.push(issue),
  };
}
