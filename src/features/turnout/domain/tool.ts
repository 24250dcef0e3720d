import type { Tool, ToolTypes } from '@/calculation/domain/tool';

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
  evaluate: (inputs) => describeTurnout(inputs),
};
