import memoizeOne from 'memoize-one';

import type { FieldParser } from '@/calculation/domain/field-parser';
import { lacksDepth } from '@/calculation/domain/material/lift';
import { words } from '@/core/words';
import { type Lift, SF_PER_SY } from '@/roadway/materials';

import type { Area } from '../record/area';
import type { YieldValues } from '../record/fields';
import { type Plan, plannedWithId } from '../road/plan';
import type { Section } from './section';

/** An extra area with its size, and the depth or rate that it is laid at. */
export interface LaidArea {
  readonly area: Area;
  readonly order: number;
  readonly name: string;
  readonly areaSf: number;
  readonly lift: Lift;
}

/** The depth that every segment has. Null where they differ. */
export function soleDepthOf(plan: Plan): number | null {
  const depthIn = plan[0]?.depthIn ?? null;
  return plan.every((segment) => segment.depthIn === depthIn) ? depthIn : null;
}

/** A segment's own rate is for itself alone, so an area only takes its depth. */
const layAreas = memoizeOne(
  (
    areas: readonly Area[],
    plan: Plan,
    constantDepthIn: number | null
  ): readonly LaidArea[] => {
    const common = constantDepthIn ?? soleDepthOf(plan);
    return areas.map((area, index) => {
      const { areaSy, lengthFt, widthFt, segmentId } = area;
      const like = plannedWithId(plan).get(segmentId ?? '');
      return {
        area,
        order: area.order,
        name:
          area.label || words.rows.numbered(words.rows.name.area, index + 1),
        areaSf:
          areaSy === null
            ? (lengthFt ?? 0) * (widthFt ?? 0)
            : areaSy * SF_PER_SY,
        lift: {
          depthIn: area.depthIn ?? like?.depthIn ?? common,
          spreadRateLbSy: area.spreadRateLbSy,
        },
      };
    });
  }
);

export function readAreas(
  parser: FieldParser<YieldValues>,
  rows: readonly Area[],
  { plan, depthIn }: Section
): readonly LaidArea[] {
  const { values } = parser;
  const areas = layAreas(rows, plan, depthIn);
  // In Constant, the missing depth is reported at its field.
  const lacking =
    values.section === 'segments' &&
    plan.length > 0 &&
    areas.find(({ lift }) => lacksDepth(lift, values));
  if (lacking) {
    parser.report({
      kind: 'invalid',
      label: lacking.name,
      message: words.yield.noDepth,
      field: 'area-depth',
      row: { kind: 'area', id: lacking.area.id },
    });
  }
  return areas;
}
