import { indexesTo, middleOf, mostly, present } from '@/core/helpers/lists';
import { FULL_TRUCK } from '@/roadway/limits';
import type { QuantityUnit } from '@/roadway/materials';
import { agree, fromScale, isLoadInPounds } from '@/roadway/weights';

import { TIME } from './figures';
import type { Table } from './split';
import { has, LOAD, only, sensesOf, unitIn } from './vocabulary';

const FEW_KINDS = 8;
const SERIAL = /^[\w#-]{0,9}\d{4}\w?$/;
const METRIC = /\(t\)|\b[mM]\W?[tT]/;
const TRUCK_OR_STATION = /^t-?\d\d?$|^\d+\+\d\d/i;

/** What a column holds, by its heading or its fields. `doubt` may be waste. */
function contentOf(name: string, all: string[], numeric: boolean) {
  const [said, fields] = [sensesOf(name), present(all)];
  const most = (form: RegExp) => mostly(fields, (field) => form.test(field));
  const kinds = new Set(fields).size;
  const flags = numeric && fields.every((field) => /^[01]$/.test(field));
  const gaps = numeric && all.some((field) => /^[0.]*$/.test(field));
  const unknown = name && (has(said, 'word') || said.length === 0);
  if (numeric && (has(said, 'deduction') || (has(said, 'void') && !flags))) {
    const plain = only(said, 'deduction', 'void', ...LOAD);
    return plain && (gaps || has(said, ...LOAD)) ? 'waste' : 'doubt';
  }
  if (has(said, 'note') || (!name && most(/^[^\d ]+ \D+$/))) return 'note';
  if (said.at(-1) === 'kind' || /mix size/i.test(name)) return 'kind';
  if (unknown && most(/^\D+$/) && kinds <= FEW_KINDS) return 'kind';
  if (has(said, 'measure', 'total') || most(TRUCK_OR_STATION)) return 'other';
  if (unknown && gaps && !flags) return 'doubt';
  if (numeric && has(said, ...LOAD)) return 'load';
  if (has(said, 'kind', 'void', 'deduction') || most(TIME)) return 'kind';
  if (name ? has(said, 'ticket') : most(SERIAL)) return 'ticket';
  if (unknown && most(/^\d\d?\.\d+$/)) return 'doubt';
  if (has(said, 'name') || (has(said, 'number') && !unknown)) return 'other';
  const sorts = !numeric || flags || (unknown && kinds < fields.length);
  return sorts && kinds <= FEW_KINDS ? 'kind' : 'other';
}

function columnOf({ header, rows }: Table, index: number) {
  const name = header?.fields[index] ?? '';
  const all = rows.map((row) => row.fields[index] ?? '');
  const fields = present(all);
  const figures = rows.flatMap((row) => row.figures[index] ?? []);
  const values = figures.map(({ value }) => value);
  const numeric = values.length >= Math.max(1, fields.length / 2);
  const fine = mostly(figures, ({ whole }) => !whole);
  const holds = contentOf(name, all, numeric);
  const pounds = holds === 'load' && isLoadInPounds(middleOf(values) ?? 0);
  const unit =
    unitIn(sensesOf(name.replace(METRIC, ' tonnes'))) ??
    (pounds ? 'lb' : undefined);
  return { index, name, fields, figures, values, numeric, fine, holds, unit };
}

export type Column = ReturnType<typeof columnOf>;

export function columnsOf(table: Table): Column[] {
  return indexesTo(table.width).map((index) => columnOf(table, index));
}

/** The column of loads, where no other could be it. */
export function guessLoads(
  all: Column[],
  unit: QuantityUnit
): number | undefined {
  const could = ({ index, values, fine }: Column) =>
    fine ||
    mostly(values, (one) => one <= FULL_TRUCK[unit]) ||
    (index > 0 ? mostly(values, isLoadInPounds) : fromScale(values));
  const runs = ({ values }: Column, of: number[]) =>
    values.every((sum, at) => agree(sum - (values[at - 1] ?? 0), of[at] ?? 0));
  const rank = (one?: Column) =>
    one ? 2 * +has(sensesOf(one.name), 'net') + +(one.unit === unit) : -1;
  const [best, next] = all
    .filter((one) => (one.name ? one.holds === 'load' : could(one)))
    .filter((one) => !all.some(({ values }) => values[1] && runs(one, values)))
    .sort((a, b) => rank(b) - rank(a));
  const vague = rank(best) < 3 && has(sensesOf(best?.name), 'word', 'name');
  // Such as what was placed, beside what was weighed.
  const rival = all.some(({ values }) => {
    const same = values.filter((value, at) => value === best?.values[at]);
    return same.length > values.length / 2 && same.length < values.length;
  });
  return vague || rival || rank(best) === rank(next) ? undefined : best?.index;
}
