import type { Result } from 'neverthrow';

import { words } from '@/core/words';
import { type Limit } from '@/roadway/limits';
import { type Misread, parseWithin } from '@/roadway/numbers';
import { inFull } from '@/roadway/rounding';
import { parseStation } from '@/roadway/stations';

import {
  fieldLabel,
  type FieldName,
  type FieldOfKind,
  fieldUnit,
  RULES,
} from './fields';
import type { Issue, Reading } from './outcome';
import { shown } from './shown';
import type { Work } from './typed';

interface ReadOptions {
  readonly optional?: boolean;
  readonly limit?: Limit;
}

/**
 * Reads fields for a calculation. Only what it is asked for is validated,
 * visited by Next or reported, so a hidden field counts for nothing.
 */
export interface Reader extends Reading {
  readonly work: Work;
  /** Null when blank or unreadable. */
  number(name: FieldOfKind<'number'>, options?: ReadOptions): number | null;
  station(name: FieldOfKind<'station'>, options?: ReadOptions): number | null;
  isBlank(name: FieldName): boolean;
  /** Refuses a value that no further key could mend. */
  reject(name: FieldName, message: string): void;
  /** Refuses a value once the user has left its field. */
  rejectOnLeaving(name: FieldName, message: string): void;
  warn(name: FieldName, message: string): void;
  /** Warns once the user has left the field: more digits may be coming. */
  warnOnLeaving(name: FieldName, message: string): void;
  report(issue: Issue): void;
}

export function explain(misread: Misread, unit = ''): string {
  if (misread.cause === 'feet') return words.misread.feet(misread.forms);
  if (misread.cause !== 'range') return words.misread[misread.cause];
  const { aboveMin, min, max } = misread.limit;
  return aboveMin
    ? words.misread.aboveZero(shown.input(max, unit))
    : words.misread.between(inFull(min), shown.input(max, unit));
}

export function createReader(work: Work): Reader {
  const { typed, typing } = work;
  const order: FieldName[] = [];
  const issues: Issue[] = [];
  const isBlank = (name: FieldName): boolean => typed[name].trim() === '';

  function flag(kind: Issue['kind'], field: FieldName, message: string): void {
    issues.push({ kind, field, message, label: fieldLabel(field, work.tool) });
  }

  function rejectOnLeaving(name: FieldName, message: string): void {
    flag(name === typing ? 'needed' : 'invalid', name, message);
  }

  function read(
    name: FieldName,
    { optional }: ReadOptions,
    parse: (text: string) => Result<number, Misread>
  ): number | null {
    order.push(name);
    if (isBlank(name)) {
      if (!optional) flag('needed', name, words.misread.blank);
      return null;
    }
    const parsed = parse(typed[name]);
    if (parsed.isOk()) return parsed.value;

    const message = explain(parsed.error, fieldUnit(name, typed.material));
    if (parsed.error.mendable) rejectOnLeaving(name, message);
    else flag('invalid', name, message);
    return null;
  }

  return {
    work,
    order,
    issues,
    isBlank,
    rejectOnLeaving,
    number: (name, options = {}) =>
      read(name, options, (text) =>
        parseWithin(text, options.limit ?? RULES[name].limit)
      ),
    station: (name, options = {}) =>
      read(name, options, (text) => parseStation(text, work.stationStyle)),
    reject: (name, message) => flag('invalid', name, message),
    warn: (name, message) => flag('warning', name, message),
    warnOnLeaving(name, message) {
      if (name !== typing) flag('warning', name, message);
    },
    report: (issue) => issues.push(issue),
  };
}
