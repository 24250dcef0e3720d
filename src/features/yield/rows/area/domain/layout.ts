import memoizeOne from 'memoize-one';

import type { FieldParser } from '@/calculation/domain/field-parser';
import { lacksDepth, needsDepth } from '@/calculation/domain/material/lift';
import { words } from '@/core/words';
import { type Lift, SF_PER_SY } from '@/roadway/materials';

import type { YieldValues } from '../../../domain/fields';
import { countBefore } from '../../../domain/log';
import type { YieldRows } from '../../../domain/rows';
import type { Layout } from '../../../domain/runs';
import type { Section } from '../../../domain/section';
import type { Check } from '../../check/domain/schema';
import type { Area } from './schema';

/** An extra area with its size, and the depth or rate that it is laid at. */
export interface PlacedArea {
  readonly area: Area;
  readonly order: number;
  readonly name: string;
  readonly areaSf: number;
  readonly lift: Lift;
}

/** Unless it has its own, an area has the lift of the run whose check counts it. */
const placeAreas = memoizeOne(
  (
    areas: readonly Area[],
    checks: readonly Check[],
    { runs, positions }: Layout,
    depthIn: number | null,
    byDepth: boolean
  ): readonly PlacedArea[] =>
    areas.map((area, index) => {
      const position =
        positions[countBefore(checks, area.order)] ?? positions.at(-1);
      const run = typeof position === 'object' ? position.run : runs[0];
      // Its own depth comes before a rate that is only the run's.
      const runRate =
        byDepth && area.depthIn ? null : run?.segment.spreadRateLbSy;
      const { areaSy, lengthFt, widthFt } = area;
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
          depthIn: area.depthIn ?? run?.segment.depthIn ?? depthIn,
          spreadRateLbSy: area.spreadRateLbSy ?? runRate,
        },
      };
    })
);

export function readAreas(
  parser: FieldParser<YieldValues>,
  rows: YieldRows,
  section: Section,
  layout: Layout
): readonly PlacedArea[] {
  const areas = placeAreas(
    rows.area,
    rows.check,
    layout,
    section.depthIn,
    needsDepth(parser.values)
  );
  // Anywhere else, the missing depth is reported at the run or at its field.
  const alone = section.areasOnly && parser.values.section === 'segments';
  const lacking =
    alone && areas.find(({ lift }) => lacksDepth(lift, parser.values));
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
