import { pavingDateOf } from '@/calculation/domain/calculation';
import { materialValuesOf } from '@/calculation/domain/common-fields';
import { storedValuesOf } from '@/calculation/domain/form-values';
import type { Template } from '@/calculation/domain/tool';
import { sortableDateOf } from '@/core/helpers/dates';

import type { Segment } from '../rows/segment/domain/schema';
import type { Analysis } from './analysis';
import { YIELD_FIELDS } from './fields';
import type { YieldTypes } from './tool';

const { section, start, end, direction, width, depth, mode } = YIELD_FIELDS;
const KEPT_FIELDS = {
  ...{ direction, width, depth, mode },
  'finish-loadSize': YIELD_FIELDS['finish-loadSize'],
};

/** An open run that the crew has left is as long as it was paved. */
function endOf(
  segment: Segment,
  { runs, unfinished }: Analysis
): number | null {
  const run = runs.find((one) => one.segment === segment);
  const left = run && run.lengthFt > 0 && !(unfinished && run === runs.at(-1));
  return segment.endStaFt ?? (left ? run.endStaFt : null);
}

/**
 * Another lift: the same material and section, with nothing placed yet. It is
 * in no job, since a job's days add their areas. Extra areas count from their
 * place in the log, so they come along only where they are the whole section.
 */
export function sameSection(analysis: Analysis): Template<YieldTypes> {
  const { inputs, runs } = analysis;
  const { values, rows } = inputs;
  const constant = values.section === 'constant' ? runs[0] : undefined;
  return {
    rows: {
      segment: rows.segment.map((one) => ({
        ...one,
        endStaFt: endOf(one, analysis),
      })),
      area: runs.length === 0 ? rows.area : [],
    },
    values: {
      ...materialValuesOf(values),
      ...storedValuesOf({ ...KEPT_FIELDS, section, start, end }, inputs),
      ...(constant && { end: endOf(constant.segment, analysis) }),
    },
  };
}

/** The same job and material, on an open run from where paving stopped. */
export function nextDay(
  { inputs, lastPaved }: Analysis,
  createdAt: string,
  now: string
): Template<YieldTypes> {
  const { values } = inputs;
  // Dated before this day, it would leave this day out of its totals.
  const dates = [pavingDateOf({ ...values, createdAt }), sortableDateOf(now)];
  const carried = {
    ...materialValuesOf(values),
    ...storedValuesOf(KEPT_FIELDS, inputs),
    job: values.job,
    pavingDate: dates.sort().at(-1) ?? null,
  };
  if (lastPaved === null) return { values: carried };

  const { run, stationFt, widthFt } = lastPaved;
  const { label, spreadRateLbSy, depthIn } = run.segment;
  const next = { ...carried, direction: lastPaved.direction };
  // Only a segment can keep a lane's label or its own rate.
  if (stationFt !== null && (label !== '' || spreadRateLbSy !== null)) {
    const open = {
      startStaFt: stationFt,
      endStaFt: null,
      widthFt,
      endWidthFt: null,
    };
    return {
      values: { ...next, section: 'segments' },
      rows: { segment: [{ ...run.segment, ...open }] },
    };
  }
  return {
    values: { ...next, start: stationFt, width: widthFt, depth: depthIn },
  };
}
