import * as z from 'zod/mini';

import { dayOf, noonOn, sortableDateOf } from '@/core/helpers/dates';
import { keysOf } from '@/core/helpers/records';
import { words } from '@/core/words';
import { MATERIALS } from '@/roadway/materials';

import type { Rows, Tool } from './tool';

/** A number; or the text as typed, where no number gives it back; or blank. */
export type StoredValue = string | number | boolean | null;
export type StoredValues = Readonly<Record<string, StoredValue>>;

export const timestamp = z.iso.datetime();

/** What names a record or a draft in a list. */
export const headingSchema = z.object({
  id: z.string(),
  tool: z.enum(keysOf(words.common.tools)),
  title: z.string(),
  material: z.enum(MATERIALS),
  createdAt: timestamp,
  updatedAt: timestamp,
});

export const summarySchema = z.extend(headingSchema, {
  /** The inputs that have a column of their own. */
  inputs: z.record(z.string(), z.string()),
  /** Cached for Home. Editors and reports always recompute. */
  result: z.looseObject({ complete: z.boolean() }),
});
export type Summary = Readonly<z.infer<typeof summarySchema>>;

export interface Calculation extends Pick<
  Summary,
  'id' | 'tool' | 'createdAt' | 'updatedAt' | 'result'
> {
  readonly inputs: StoredValues;
  readonly rows: Rows;
}

export type Cached = Pick<Summary, 'material' | 'result'>;

/** A figure of the cached result, written out. Null where it had none. */
export function cachedText(
  { result }: Cached,
  key: string,
  write: (value: number) => string
): string | null {
  const value = result[key];
  return typeof value === 'number' ? write(value) : null;
}

/** What a record is listed and reported under, beside its title. */
export interface Filing {
  /** Blank for a record that stands alone. */
  readonly name: string;
  /** As `yyyy-MM-dd`. */
  readonly date: string;
}

type Named = Pick<Summary, 'title' | 'material'> & Partial<StoredValues>;

export function filingOf(
  tool: Pick<Tool, 'filingOf'>,
  values: Partial<StoredValues>,
  createdAt: string
): Filing {
  return (
    tool.filingOf?.(values, createdAt) ?? {
      name: '',
      date: sortableDateOf(createdAt),
    }
  );
}

/** The title as typed or, where it is blank, such as "Asphalt yield, Jan 6". */
export function titleOf(
  tool: Pick<Tool, 'id' | 'filingOf'>,
  values: Named,
  createdAt: string
): string {
  return (
    values.title.trim() ||
    words.editor.untitled(
      words.choices.material[values.material],
      words.common.tools[tool.id],
      dayOf(noonOn(filingOf(tool, values, createdAt).date))
    )
  );
}

/** The title of a record or a draft in a list. */
export function listedTitle(
  tools: readonly Tool[],
  listed: Omit<Summary, 'inputs' | 'result'> & Partial<Pick<Summary, 'inputs'>>
): string {
  const { tool, title, material, inputs, createdAt } = listed;
  const owner = tools.find(({ id }) => id === tool) ?? { id: tool };
  return titleOf(owner, { ...inputs, title, material }, createdAt);
}
