import { format } from '@/calculation/domain/format';
import { isDensityUnchosen } from '@/calculation/domain/material/density';
import { basisOf } from '@/calculation/domain/material/notes';
import { dotted } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { shortStation } from '@/roadway/stations';

import type { Analysis } from '../analysis';
import { spreadOver, yieldOf } from '../analysis/comparison';
import { type Mark, soFarAt, stretchTo } from '../analysis/tallies';
import type { Crew } from '../road/path';
import { laneName } from '../wording/places';

export function markOf(
  { marks }: Analysis,
  id?: string | null
): Mark | undefined {
  return id ? marks.findLast(({ point }) => point.row.id === id) : undefined;
}

/** Where the crew is before a row or, for a new one, now. */
export function crewBefore(
  analysis: Analysis,
  rowId: string | null
): Crew | null {
  const { points, crew } = analysis.path;
  const last = points.at(-1);
  const mark = markOf(analysis, rowId)?.point;
  return mark ? mark.from : last?.kind === 'finish' ? last.from : crew;
}

/** The lane that a row's station is read in. */
export function laneText(
  analysis: Analysis,
  rowId: string | null
): string | null {
  const crew = crewBefore(analysis, rowId);
  return crew && laneName(crew.segment, analysis);
}

/** The last point, which it is read from. */
export function fromText(
  analysis: Analysis,
  rowId: string | null
): string | null {
  const crew = crewBefore(analysis, rowId);
  return crew && words.road.crewAt(shortStation(crew.stationFt));
}

/** A check's or the finish's stretch, and the yield up to it. None stands on a row that does not fit. */
export function stretchText(
  { tally, point }: Mark,
  { theory, asphalt, flawed, params, inputs }: Analysis
): string {
  if (!tally || !theory || point.order > (flawed?.point.order ?? Infinity))
    return '';
  const stretch = stretchTo(tally, theory);
  const percent = yieldOf(stretch);
  if (percent === null) return '';
  const soFar = format.percent(yieldOf(soFarAt(tally, theory)));
  const spread = format.spread(spreadOver(stretch, stretch.net));
  // Beside the yield so far, a bare spread would be read as the whole night's.
  const partial = tally.from !== null;
  return dotted([
    asphalt
      ? partial
        ? words.checks.ofStretch(spread)
        : spread
      : words.checks.ofStretch(format.percent(percent)),
    words.checks[point.kind === 'finish' ? 'percentInAll' : 'percentSoFar'](
      soFar
    ),
    isDensityUnchosen(inputs.values) && basisOf(params),
  ]);
}
