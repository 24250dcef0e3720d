import { materialValuesOf } from '@/calculation/domain/common-fields';
import type { Template } from '@/calculation/domain/tool';

import type { YieldInputs, YieldTypes } from './tool';

/** The same material and section, with nothing placed on them yet. */
export function sameSection({
  values,
  rows,
}: YieldInputs): Template<YieldTypes> {
  const { section, start, end, width, depth, mode } = values;
  return {
    rows: { segment: rows.segment },
    values: {
      ...materialValuesOf(values),
      ...{ section, start, end, width, depth, mode },
      'finish-loadSize': values['finish-loadSize'],
    },
  };
}
