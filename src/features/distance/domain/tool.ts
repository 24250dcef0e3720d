import { cachedText } from '@/calculation/domain/calculation';
import { format } from '@/calculation/domain/format';
import type { Tool, ToolTypes } from '@/calculation/domain/tool';
import { dotted, present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { unitOf } from '@/roadway/materials';

import { describeDistance } from './describe';
import type { Estimate } from './estimate';
import { DISTANCE_FIELDS, type DistanceValues } from './fields';

export interface DistanceTypes extends ToolTypes {
  readonly values: DistanceValues;
  readonly numbers: Estimate;
}

export const DISTANCE_TOOL: Tool<DistanceTypes> = {
  id: 'distance',
  fields: DISTANCE_FIELDS,
  rowTables: {},
  barFields: {},
  // Wrapped, so that Home starts without loading the calculation.
  summarize: (summary) =>
    dotted([
      cachedText(summary, 'lengthFt', format.feet),
      cachedText(summary, 'endStaFt', format.station),
    ]) ||
    present([
      cachedText(summary, 'neededQty', (needed) =>
        format.quantity(needed, unitOf(summary.material))
      ),
      cachedText(summary, 'targetStaFt', (feet) =>
        words.distance.to(format.station(feet))
      ),
    ]).join(' '),
  evaluate: (inputs) => describeDistance(inputs),
};
