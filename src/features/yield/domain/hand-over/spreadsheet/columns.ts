import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { SF_PER_SY } from '@/roadway/materials';
import { fixed } from '@/roadway/rounding';
import { formatStation } from '@/roadway/stations';

import type { Analysis } from '../../analysis';
import { spreadOver, yieldOf } from '../../analysis/comparison';
import type { StretchRow } from './stretch-rows';

const { columns, withUnit } = words.spreadsheet;
const { units } = words;

export interface Column {
  readonly key: keyof typeof columns;
  readonly header: string;
  readonly cell: (row: StretchRow) => string;
}

const tenths = (value: number): string => fixed(value, 1);
export const hundredths = (value: number): string => fixed(value, 2);

/** The stretch table's columns. `summed` writes the ones that are added up. */
export function stretchColumns(
  { unit, asphalt }: Pick<Analysis, 'unit' | 'asphalt'>,
  summed: (value: number) => string
): Column[] {
  const column = (
    key: Column['key'],
    unitLabel: string | null,
    write: (value: number) => string,
    pick: (row: StretchRow) => number | null
  ): Column => ({
    key,
    header: unitLabel ? withUnit(columns[key], unitLabel) : columns[key],
    cell(row) {
      const value = pick(row);
      return value === null ? '' : write(value);
    },
  });

  return present([
    { key: 'lane', header: columns.lane, cell: ({ lane }) => lane },
    column('from', null, formatStation, ({ fromFt }) => fromFt),
    column('to', null, formatStation, ({ toFt }) => toFt),
    column('loads', null, String, ({ loads }) => loads),
    column('length', units.ft, hundredths, ({ lengthFt }) => lengthFt),
    column('width', units.ft, hundredths, ({ widthFt }) => widthFt),
    column(
      'area',
      units.sy,
      summed,
      ({ own }) => own.areaSf && own.areaSf / SF_PER_SY
    ),
    column('net', units[unit], summed, ({ placed }) => placed.net),
    column('theoretical', units[unit], summed, ({ own }) => own.theoretical),
    asphalt &&
      column('target', units.lbSy, tenths, ({ own }) =>
        spreadOver(own, own.theoretical)
      ),
    asphalt &&
      column('actual', units.lbSy, tenths, ({ placed }) =>
        spreadOver(placed, placed.net)
      ),
    column('yield', units.percent, tenths, ({ placed }) => yieldOf(placed)),
  ]);
}
