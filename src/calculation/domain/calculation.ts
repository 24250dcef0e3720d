import * as z from 'zod/mini';

import { dayOf } from '@/core/helpers/dates';
import { keysOf } from '@/core/helpers/records';
import { words } from '@/core/words';
import { MATERIALS } from '@/roadway/materials';

import type { Rows } from './tool';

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
  /** Cached for Home. Editors and reports always recompute. */
  result: z.looseObject({ complete: z.boolean() }),
});
export type Summary = Readonly<z.infer<typeof summarySchema>>;

export interface Calculation extends Omit<Summary, 'title' | 'material'> {
  readonly inputs: StoredValues;
  readonly rows: Rows;
}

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
