import { needsDepth, takesRate } from '@/calculation/domain/material/lift';
import { readDepth, readRate } from '@/calculation/domain/material/read';
import type { Lift } from '@/roadway/materials';

import type { BarParser } from './kind';

/** A row's own depth and rate. A field that the method hides keeps the value it had. */
export function readLift(
  parser: BarParser,
  kind: 'segment' | 'area' | 'move' | 'change',
  old: Lift | undefined,
  inherits = false
): Required<Lift> {
  const rated = takesRate(parser.values);
  const optional = inherits || (rated && !parser.isBlank(`${kind}-rate`));
  return {
    depthIn: needsDepth(parser.values)
      ? readDepth(parser, `${kind}-depth`, { optional })
      : (old?.depthIn ?? null),
    spreadRateLbSy: rated
      ? readRate(parser, `${kind}-rate`, { optional: true })
      : (old?.spreadRateLbSy ?? null),
  };
}
