import { format } from '@/calculation/domain/format';
import {
  liftText,
  liftWarning,
  needsDepth,
} from '@/calculation/domain/material/lift';
import { dotted } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { inFull } from '@/roadway/rounding';

import { type Analysis, segmentInHand } from '../analysis';
import { type LaidArea, soleDepthOf } from '../analysis/areas';
import { sumBetween } from '../analysis/theory';
import { rowWithId, upsert } from '../record/rows';
import { nextOf } from '../road/plan';
import { type Kind, numberedTable } from './kind';
import { readLift } from './own-lift';
import { onChosenSide } from './side-of-check';

const { columns } = words.rows;

/** Where the segments have no one depth, a new area must be told its own. */
function depthInDoubt(
  { plan, inputs: { values, rows } }: Analysis,
  rowId: string | null
): boolean {
  const like = rowWithId(plan, rowWithId(rows.area, rowId)?.segmentId);
  return (
    needsDepth(values) &&
    values.section === 'segments' &&
    (like?.depthIn ?? soleDepthOf(plan)) === null
  );
}

/** The crew's rate, where a lane changes to it part-way, so that it may have replaced the record's. */
function changedRateOf(analysis: Analysis): number | null {
  const rate = segmentInHand(analysis)?.spreadRateLbSy ?? null;
  const changed = analysis.plan.some(
    (one) => one.spreadRateLbSy !== rate && nextOf(one)?.spreadRateLbSy === rate
  );
  return changed ? rate : null;
}

function partsOf(
  { area, name, areaSf, lift }: LaidArea,
  index: number,
  { theory, unit, inputs }: Analysis
) {
  const { lengthFt, widthFt } = area;
  return {
    name,
    sides:
      lengthFt && widthFt
        ? words.rows.sides(
            inFull(lengthFt),
            format.input(widthFt, words.units.ft)
          )
        : '',
    lift: liftText(lift, inputs.values),
    size: format.squareYards(areaSf),
    quantity: theory
      ? format.quantity(sumBetween(theory.onAreas, index, index + 1), unit)
      : '',
    warning: liftWarning(area, inputs.values) ?? '',
  };
}

export const AREA: Kind = {
  quiet: true,

  prefill(analysis, { id }) {
    const row = rowWithId(analysis.inputs.rows.area, id);
    return {
      'area-label': row?.label,
      'area-size': row?.areaSy,
      'area-length': row?.lengthFt,
      'area-width': row?.widthFt,
      'area-depth': row?.depthIn,
      'area-rate': row ? row.spreadRateLbSy : changedRateOf(analysis),
    };
  },

  firstField: ({ inputs }, { id }) =>
    rowWithId(inputs.rows.area, id)?.lengthFt ? 'area-length' : 'area-size',

  barDetail(analysis, id, values) {
    const own = segmentInHand(analysis)?.spreadRateLbSy;
    if (id) return null;
    if (own && values['area-rate'] === '')
      return words.checks.areaNotAt(format.input(own, words.units.lbSy));
    return analysis.inputs.rows.check[0] ? null : words.checks.areaCounts;
  },

  skipped: (values) => [
    'area-depth',
    'area-rate',
    ...(values['area-size'] && !values['area-length']
      ? (['area-length', 'area-width'] as const)
      : []),
  ],

  read(parser, analysis, rowId) {
    const { rows } = analysis.inputs;
    const old = rowWithId(rows.area, rowId);
    const bySides =
      !parser.isBlank('area-length') || !parser.isBlank('area-width');
    const areaSy = parser.number('area-size', { optional: bySides });
    const optional = !bySides || areaSy !== null;
    const lengthFt = parser.number('area-length', { optional });
    const widthFt = parser.number('area-width', { optional });
    if (areaSy !== null && bySides)
      parser.reject('area-size', words.rows.sizeTwice);

    const lift = readLift(parser, 'area', old, !depthInDoubt(analysis, rowId));
    return (stamp) => {
      const fresh = stamp();
      const area = upsert(rows.area, {
        ...fresh,
        segmentId: analysis.path.crew?.segment.id ?? null,
        ...old,
        label: parser.values['area-label'].trim(),
        areaSy,
        lengthFt,
        widthFt,
        ...lift,
      });
      return onChosenSide(
        { rows: { area } },
        fresh.id,
        analysis,
        parser.values
      );
    };
  },

  places: ({ areas }) => areas.map(({ order }) => order),

  listText(analysis, index) {
    const laid = analysis.areas[index];
    if (!laid) return undefined;
    const { name, sides, lift, size, quantity, warning } = partsOf(
      laid,
      index,
      analysis
    );
    return {
      id: laid.area.id,
      mark: 'area',
      tint: 'blue',
      title: name,
      detail: dotted([size, sides, lift, quantity]),
      warning,
    };
  },

  table: (analysis) =>
    numberedTable(
      'area',
      [
        columns.label,
        columns.size,
        columns.lift,
        columns.area,
        columns.theoretical,
        columns.remark,
      ],
      analysis.areas.map((laid, index) =>
        Object.values(partsOf(laid, index, analysis))
      )
    ),
};
