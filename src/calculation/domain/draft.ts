import * as z from 'zod/mini';

import { STATION_STYLES } from '@/roadway/stations';

import { headingSchema, type StoredValues, timestamp } from './calculation';
import type { Rows } from './tool';

const barValues = z.readonly(z.record(z.string(), z.string()));

const openRow = z.object({
  kind: z.string(),
  /** The row being edited, or null for a new one. */
  rowId: z.nullable(z.string()),
  /** What the app filled in, which does not count as typed. */
  prefill: barValues,
  /** Done was tried, so a blank required field is now an error. */
  submitted: z.boolean(),
});

const barSchema = z.extend(openRow, {
  /** The row that it was opened from and goes back to, with that row's text. */
  under: z.nullable(z.extend(openRow, { values: barValues })),
});

/** The open entry bar. */
export type Bar = Readonly<z.infer<typeof barSchema>>;

export const draftSummarySchema = z.extend(headingSchema, {
  calcId: z.string(),
  /** A few words that tell it from another draft. */
  gist: z._default(z.string(), ''),
});
export type DraftSummary = Readonly<z.infer<typeof draftSummarySchema>>;

/** The part of a draft's body that is the same for every tool. */
export const draftBodySchema = z.object({
  /** When the record that these edits build on was saved, if ever. */
  savedAt: z.nullable(timestamp),
  stationStyle: z.enum(STATION_STYLES),
  bar: z.nullable(barSchema),
  barValues,
});

/** One editor's unsaved state, kept for recovery apart from the record. */
export interface Draft extends DraftSummary {
  readonly body: Readonly<z.infer<typeof draftBodySchema>> & {
    readonly values: StoredValues;
    readonly rows: Rows;
  };
}
