import * as z from 'zod/mini';

import { dayOf, noonOn, sortableDateOf } from '@/core/helpers/dates';
import { keysOf } from '@/core/helpers/records';
import { words } from '@/core/words';
import { MATERIALS } from '@/roadway/materials';

import type { Rows } from './tool';

/** A number; or the text as typed, where no number gives it back; or blank. */
export type StoredValue = string | number | boolean | null;
export type StoredValues = Readonly<Record<string, StoredValue>>;

export const timestamp = z.iso.datetime();
const calendarDate = z.iso.date();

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
  /** Both are blank for a tool that has no such fields. */
  job: z._default(z.string(), ''),
  pavingDate: z._default(z.string(), ''),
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

/** A figure of the cached result, written out. Null where it had none. */
export function cachedText(
  { result }: Summary,
  key: string,
  write: (value: number) => string
): string | null {
  const value = result[key];
  return typeof value === 'number' ? write(value) : null;
}

/** Blank where there is none, or the tool has no such field. */
export function jobOf(values: Partial<StoredValues>): string {
  return String(values.job ?? '').trim();
}

interface Dated {
  readonly createdAt: string;
  readonly pavingDate?: string | boolean;
}

/** As `yyyy-MM-dd`. A record that has none dates from the day it was made. */
export function pavingDateOf({ pavingDate, createdAt }: Dated): string {
  return calendarDate.safeParse(pavingDate).data ?? sortableDateOf(createdAt);
}

/** The title as typed or, where it is blank, such as "Asphalt yield, Jan 6". */
export function titleOf(
  named: Pick<Summary, 'title' | 'material' | 'tool'> & Dated
): string {
  return (
    named.title.trim() ||
    words.editor.untitled(
      words.choices.material[named.material],
      words.common.tools[named.tool],
      dayOf(noonOn(pavingDateOf(named)))
    )
  );
}
