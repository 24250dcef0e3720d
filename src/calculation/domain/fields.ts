import { words } from '@/core/words';
import { type Limit, MOST_CHARACTERS } from '@/roadway/limits';
import { type Material, type RateBasis, unitOf } from '@/roadway/materials';

/** A quantity's unit follows the material, and a rate's follows its basis. */
type Unit =
  'ft' | 'in' | 'sy' | 'lbSy' | 'pcf' | 'percent' | 'quantity' | 'rate' | null;

interface NumberField {
  readonly kind: 'number';
  readonly label: string;
  readonly limit: Limit;
  readonly unit: Unit;
  /** From this value up, it is taken with a warning. */
  readonly suspect?: { readonly from: number; readonly message: string };
}

interface StationField {
  readonly kind: 'station';
  readonly label: string;
}

interface TextField {
  readonly kind: 'text';
  readonly label: string;
  readonly maxLength: number;
  /** `digits` opens the app's keypad, with a key for letters. */
  readonly typing?: 'digits' | 'multiline';
}

interface ChoiceField<Value extends string = string> {
  readonly kind: 'choice';
  readonly label: string;
  /** The default comes first. */
  readonly options: readonly [Value, ...Value[]];
  readonly labels: Readonly<Record<string, string>>;
}

/** A value that the app sets. It has no control, and is never validated. */
interface HiddenField<Value extends string | boolean = string | boolean> {
  readonly kind: 'hidden';
  readonly initial: Value;
}

export type Field =
  NumberField | StationField | TextField | ChoiceField | HiddenField;

/** A field of the record. It is kept in a column, or at `column.key` in JSON. */
export type StoredField = Field & { readonly storedAt: string };

export type Fields = Readonly<Record<string, Field>>;

/** What a form of these fields holds: each choice, and the keys pressed. */
export type ValuesOf<Declared> = {
  readonly [Name in keyof Declared]: Declared[Name] extends ChoiceField<
    infer Value
  >
    ? Value
    : Declared[Name] extends HiddenField<boolean>
      ? boolean
      : string;
};

/** Declares a field of each kind. */
export const field = {
  number: (label: string, limit: Limit, unit: Unit): NumberField => ({
    kind: 'number',
    label,
    limit,
    unit,
  }),
  station: (label: string): StationField => ({ kind: 'station', label }),
  text: (
    label: string,
    maxLength: number,
    typing?: TextField['typing']
  ): TextField => ({ kind: 'text', label, maxLength, typing }),
  choice: <const Value extends string>(
    labels: Readonly<Record<NoInfer<Value> | 'label', string>>,
    options: readonly [Value, ...Value[]]
  ): ChoiceField<Value> => ({
    kind: 'choice',
    label: labels.label,
    options,
    labels,
  }),
  flag: (): HiddenField<boolean> => ({ kind: 'hidden', initial: false }),
  hidden: (): HiddenField<string> => ({ kind: 'hidden', initial: '' }),
};

export function stored<Declared extends Field>(
  storedAt: string,
  declared: Declared
): Declared & { readonly storedAt: string } {
  return { ...declared, storedAt };
}

export function fieldNamed(fields: Fields, name: string): Field {
  const found = fields[name];
  if (found === undefined) throw new Error(`No field is named ${name}`);
  return found;
}

export function labelOf(declared: Field): string {
  return declared.kind === 'hidden' ? '' : declared.label;
}

export function unitLabelOf(
  declared: Field,
  {
    material,
    rateBasis,
  }: { readonly material: Material; readonly rateBasis: RateBasis }
): string {
  if (declared.kind !== 'number' || declared.unit === null) return '';
  const { unit } = declared;
  if (unit === 'rate') return words.units.rate[rateBasis];
  return words.units[unit === 'quantity' ? unitOf(material) : unit];
}

export function maxLengthOf(declared: Field): number {
  return declared.kind === 'text' ? declared.maxLength : MOST_CHARACTERS.number;
}
