import type { Inputs, Tool, ToolTypes } from '@/calculation/domain/tool';

import { jobDefaults } from '../job/domain/fields';
import { summarize } from '../job/domain/summary';
import { analyse, type Analysis } from './analysis';
import { describeYield } from './describe';
import { YIELD_FIELDS, type YieldValues } from './fields';
import { BAR_FIELDS, type BarValues, ROW_TABLES, type YieldRows } from './rows';

export interface YieldTypes extends ToolTypes {
  readonly values: YieldValues;
  readonly barValues: BarValues;
  readonly rows: YieldRows;
  readonly numbers: Analysis;
}

export type YieldInputs = Inputs<YieldTypes>;

export const YIELD_TOOL: Tool<YieldTypes> = {
  id: 'yield',
  fields: YIELD_FIELDS,
  rowTables: ROW_TABLES,
  barFields: BAR_FIELDS,
  defaults: jobDefaults,
  summarize,
  evaluate: (inputs) => describeYield(analyse(inputs)),
};
