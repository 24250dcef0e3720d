import * as z from 'zod/mini';

import { keysOf } from '@/core/helpers/records';
import { MATERIALS } from '@/roadway/materials';
import { STATION_STYLES } from '@/roadway/stations';

import { isBarValue, TOOLS } from './fields';
import { ROW_KINDS, rowsSchema, timestamp } from './rows';
import { type Typed, typedSchema } from './typed';

const barSchema = z.object({
  kind: z.enum(ROW_KINDS),
  /** The row being edited, or null for a new one. */
  rowId: z.nullable(z.string()),
  /** The ticket that a "not placed" deduction belongs to. */
  ticketId: z.nullable(z.string()),
  /** The form as the bar opened, which tells prefilled from typed. */
  opened: typedSchema,
  /** A segment's label, end width and own rate are on show. */
  more: z.boolean(),
  /** Done was tried, so a blank required field is now an error. */
  insisted: z.boolean(),
});

/** The open entry bar. */
export type Bar = Readonly<z.infer<typeof barSchema>>;

/** Whether the bar holds anything that the app did not put there. */
export function holdsTyping(bar: Bar | null, typed: Typed): boolean {
  return (
    bar !== null &&
    keysOf(typed).some(
      (name) => isBarValue(name) && typed[name] !== bar.opened[name]
    )
  );
}

export const draftSummarySchema = z.object({
  id: z.string(),
  calcId: z.string(),
  tool: z.enum(TOOLS),
  title: z.string(),
  material: z.enum(MATERIALS),
  createdAt: timestamp,
  updatedAt: timestamp,
});
export type DraftSummary = Readonly<z.infer<typeof draftSummarySchema>>;

export const draftSchema = z.extend(draftSummarySchema, {
  body: z.object({
    /** When the record that these edits build on was saved, if ever. */
    savedAt: z.nullable(timestamp),
    stationStyle: z.enum(STATION_STYLES),
    typed: typedSchema,
    rows: rowsSchema,
    bar: z.nullable(barSchema),
  }),
});

/** One editor's unsaved state, kept for recovery apart from the record. */
export type Draft = Readonly<z.infer<typeof draftSchema>>;
