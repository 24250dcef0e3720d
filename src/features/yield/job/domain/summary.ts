import { cachedText, type Summary } from '@/calculation/domain/calculation';
import { format } from '@/calculation/domain/format';
import { dotted } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { unitOf } from '@/roadway/materials';

/** What tells two days apart in a list: the net placed, and the yield. */
export function summarize(summary: Summary): string {
  return dotted([
    cachedText(summary, 'netPlacedQty', (net) =>
      format.quantity(net, unitOf(summary.material))
    ),
    cachedText(summary, 'yieldPct', format.percent) ??
      cachedText(summary, 'soFarYieldPct', (percent) =>
        words.job.soFar(format.percent(percent))
      ),
  ]);
}
