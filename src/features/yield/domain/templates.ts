import { materialValuesOf } from '@/calculation/domain/common-fields';
import { storedValuesOf } from '@/calculation/domain/form-values';
import type { Template } from '@/calculation/domain/tool';

import { YIELD_FIELDS } from './fields';
import type { YieldInputs, YieldTypes } from './tool';

const { section, start, end, width, depth, mode } = YIELD_FIELDS;
const SECTION_FIELDS = {
  section,
  start,
  end,
  width,
  depth,
  mode,
  'finish-loadSize': YIELD_FIELDS['finish-loadSize'],
};

/** The same material and section, with nothing placed on them yet. */
export function sameSection(inputs: YieldInputs): Template<YieldTypes> {
  return {
    rows: { segment: inputs.rows.segment },
    values: {
      ...materialValuesOf(inputs.values),
      ...storedValuesOf(SECTION_FIELDS, inputs),
    },
  };
}
