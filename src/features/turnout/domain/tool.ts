import { cachedText } from '@/calculation/domain/calculation';
import { format } from '@/calculation/domain/format';
import type { Tool, ToolTypes } from '@/calculation/domain/tool';
import { dotted } from '@/core/helpers/lists';
import { unitOf } from '@/roadway/materials';

import { describeTurnout } from './describe';
import { TURNOUT_FIELDS, type TurnoutValues } from './fields';
import type { Shape } from './shape';

export interface TurnoutTypes extends ToolTypes {
  readonly values: TurnoutValues;
  readonly numbers: Shape | null;
}

export const TURNOUT_TOOL: Tool<TurnoutTypes> = {
  id: 'turnout',
  fields: TURNOUT_FIELDS,
  rowTables: {},
  barFields: {},
  // Wrapped, so that Home starts without loading the calculation.
  summarize: (summary) =>
    dotted([
      cachedText(summary, 'theoreticalQty', (quantity) =>
        format.quantity(quantity, unitOf(summary.material))
      ),
      cachedText(summary, 'areaSf', format.squareFeet),
    ]),
  evaluate: (inputs) => describeTurnout(inputs),
};
