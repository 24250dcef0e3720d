import { NO_ROWS } from '@/calculation/domain/rows';
import { typedWith, type Work } from '@/calculation/domain/typed';

/** Today's material and section, with nothing placed on them yet. */
export function setUpOf(work: Work): Work {
  const { material, method, rate, gmm, density, mdd, compaction, moisture } =
    work.typed;
  const { section, start, end, width, depth, mode } = work.typed;
  return {
    ...work,
    typing: null,
    rows: { ...NO_ROWS, segment: work.rows.segment },
    typed: typedWith({
      ...{ material, method, rate, gmm, density, mdd, compaction, moisture },
      ...{ section, start, end, width, depth, mode },
      'finish-loadSize': work.typed['finish-loadSize'],
    }),
  };
}
