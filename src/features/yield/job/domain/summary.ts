import { cachedText, type Summary } from '@/calculation/domain/calculation';
import { format } from '@/calculation/domain/format';
import { dotted } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { unitOf } from '@/roadway/materials';

/** What tells two days apart in a list: the net placed, and the yield. */
export function summarize(summary: Summary): string {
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
  return figures && result.unfinished ? words.job.soFar(figures) : figures;
}
