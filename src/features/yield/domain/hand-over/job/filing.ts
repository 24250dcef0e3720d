import * as z from 'zod/mini';

import {
  type Cached,
  cachedText,
  type Filing,
  type StoredValues,
} from '@/calculation/domain/calculation';
import { format } from '@/calculation/domain/format';
import type { Tool } from '@/calculation/domain/tool';
import { daysAfter, sortableDateOf } from '@/core/helpers/dates';
import { dotted } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { unitOf } from '@/roadway/materials';

type Values = Partial<StoredValues>;

const NIGHT_ENDS_AT_HOUR = 6;
const calendarDate = z.iso.date();

/** As `yyyy-MM-dd`. A record whose date cannot be read has the day it was made. */
export function pavingDateOf(
  { pavingDate }: Values,
  createdAt: string
): string {
  return calendarDate.safeParse(pavingDate).data ?? sortableDateOf(createdAt);
}

export function filingOf(values: Values, createdAt: string): Filing {
  return {
    name: dotted(
      [
        values.job,
        values.course,
        values.section === 'segments' ? '' : values.lane,
      ].map((name) => String(name ?? '').trim())
    ),
    date: pavingDateOf(values, createdAt),
  };
}

/** The date before a record's own, where it was begun in the small hours of that one. */
export function shiftDateOf(values: Values, createdAt: string): string | null {
  const date = pavingDateOf(values, createdAt);
  const small = new Date(createdAt).getHours() < NIGHT_ENDS_AT_HOUR;
  return small && date === sortableDateOf(createdAt)
    ? daysAfter(date, -1)
    : null;
}

/** In its original's job, a copy would count the same day twice. */
export const asCopy: Tool['asCopy'] = ({ job }) =>
  String(job).trim()
    ? { values: { job: '' }, notice: words.job.copyLeaves }
    : null;

/** What tells two days apart in a list: the net placed, and the yield. */
export function summarize(summary: Cached): string {
  const { material, result } = summary;
  const figures = dotted([
    cachedText(summary, 'netPlacedQty', (net) =>
      format.quantity(net, unitOf(material))
    ),
    cachedText(
      summary,
      result.unfinished ? 'soFarYieldPct' : 'yieldPct',
      format.percent
    ),
  ]);
  if (!figures || !result.unfinished) return figures;
  const checked = typeof result.soFarYieldPct === 'number';
  return words.job[checked ? 'atCheck' : 'soFar'](figures);
}
