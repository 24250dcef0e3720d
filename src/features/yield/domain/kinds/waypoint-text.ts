import { format } from '@/calculation/domain/format';
import { dotted } from '@/core/helpers/lists';
import { words } from '@/core/words';

import type { Analysis } from '../analysis';
import { spreadOver, yieldOf } from '../analysis/comparison';
import { type Mark, soFarAt, stretchTo } from '../analysis/tallies';

export function markOf(
  { marks }: Analysis,
  id?: string | null
): Mark | undefined {
  return marks.findLast(({ point }) => point.row.id === id);
}

/** A check's or the finish's stretch, and the yield up to it. None stands on a row that does not fit. */
export function stretchText(
  { tally, point }: Mark,
  { theory, asphalt, flawed }: Analysis
): string {
  if (!tally || !theory || point.order > (flawed?.point.order ?? Infinity))
    return '';
  const stretch = stretchTo(tally, theory);
  const percent = yieldOf(stretch);
  if (percent === null) return '';
  const soFar = format.percent(yieldOf(soFarAt(tally, theory)));
  const spread = format.spread(spreadOver(stretch, stretch.net));
  // Beside "in all", a bare spread would be read as the whole night's.
  const partial = point.kind === 'finish' && tally.from !== null;
  return dotted([
    asphalt
      ? partial
        ? words.checks.ofStretch(spread)
        : spread
      : words.checks.ofStretch(format.percent(percent)),
    words.checks[point.kind === 'finish' ? 'percentInAll' : 'percentSoFar'](
      soFar
    ),
  ]);
}
