import { indexesTo, middleOf, mostly, present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { FULL_TRUCK } from '@/roadway/limits';
import { agree, fromScale, isLoadInPounds } from '@/roadway/weights';

import { DATE, TIME } from './figures';
import type { Cell, Context, Line } from './list';
import type { Table } from './split';
import { has, LOAD, only, sensesOf, unitIn } from './vocabulary';

const { paste } = words;
const FEW_KINDS = 8;
const WORDS = /^\D*$|^\w+3$/;
const SERIAL = /^[\w#-]{0,9}\d{4}\w?$/;
const SUMS = ['total', 'measure', 'plural'] as const;

/** What a column holds, going by its heading or else by its fields. */
function contentOf(name: string, fields: string[], numeric: boolean) {
  const said = sensesOf(name);
  const most = (form: RegExp) => mostly(fields, (field) => form.test(field));
  const weighs = numeric && has(said, ...LOAD);
  if (has(said, 'measure', 'total') || most(/^t-?\d\d?$/i)) return 'other';
  if (numeric && has(said, 'deduction')) return 'waste';
  if (weighs) return has(said, 'void') ? 'waste' : 'load';
  if (has(said, 'note')) return 'note';
  if (has(said, 'kind', 'void', 'deduction') || most(TIME)) return 'kind';
  if (has(said, 'name', 'number') && !has(said, 'ticket')) return 'other';
  if (name ? has(said, 'ticket') : most(SERIAL)) return 'ticket';
  if (!name && !numeric && most(/^[^\d ]+ \D+$/)) return 'note';
  const few = numeric ? most(/^[01]$/) : new Set(fields).size <= FEW_KINDS;
  return few ? 'kind' : 'other';
}

function columnOf({ header, rows }: Table, index: number) {
  const name = header?.fields[index] ?? '';
  const fields = present(rows.map((row) => row.fields[index]));
  const values = rows.flatMap(({ figures }) => figures[index]?.value ?? []);
  const half = Math.max(1, fields.length / 2);
  const numeric = values.length >= half;
  const coded = fields.filter((one) => /^\S*\d/.test(one)).length >= half;
  const holds = contentOf(name, fields, numeric);
  const pounds = holds === 'load' && isLoadInPounds(middleOf(values) ?? 0);
  const unit = unitIn(sensesOf(name)) ?? (pounds ? 'lb' : undefined);
  return { index, name, fields, values, numeric, coded, holds, unit };
}

type Column = ReturnType<typeof columnOf>;

/** The column of loads, where no other could be it. */
function guessLoads(all: Column[], headed: boolean, { unit }: Context) {
  const could = ({ index, values }: Column) =>
    mostly(values, (one) => one <= FULL_TRUCK[unit]) ||
    (index > 0 ? mostly(values, isLoadInPounds) : fromScale(values));
  const runs = ({ values }: Column, of: number[]) =>
    values.every((sum, at) => agree(sum - (values[at - 1] ?? 0), of[at] ?? 0));
  const rank = (one?: Column) =>
    one ? 2 * +has(sensesOf(one.name), 'net') + +(one.unit === unit) : -1;
  const [best, next] = all
    .filter((one) => (headed ? one.holds === 'load' : could(one)))
    .filter((one) => !all.some(({ values }) => values[1] && runs(one, values)))
    .sort((a, b) => rank(b) - rank(a));
  const vague = rank(best) < 2 && has(sensesOf(best?.name), 'word', 'name');
  return vague || rank(best) === rank(next) ? undefined : best?.index;
}

/** Reads the rows that are shaped like the rest. */
export function readTable(table: Table, context: Context): Line[] {
  const all = indexesTo(table.width).map((index) => columnOf(table, index));
  const choose = (id: 'quantity' | 'ticket', of: Column[], usual?: unknown) =>
    all[Number(context.ask(paste.columns(id, of), usual?.toString()))];
  const numeric = all.filter((one) => one.numeric);
  const guess = guessLoads(numeric, !!table.header, context);
  const loads = choose('quantity', numeric, guess);
  const others = all.filter((one) => one !== loads);
  const holding = (content: Column['holds']) =>
    others.filter(({ holds }) => holds === content);
  const [[numbers], [notes]] = [holding('ticket'), holding('note')];
  const coded = others.filter((one) => one.coded && one !== notes);
  const ticket = choose('ticket', others, numbers?.index ?? 'none');

  return table.rows.flatMap(({ number, fields, figures }): Line | [] => {
    const field = (column?: Column) => fields[column?.index ?? -1] ?? '';
    const [figure, text] = [figures[loads?.index ?? -1], fields.join(' ')];
    const said = others.map((one) => sensesOf(WORDS.exec(field(one))?.[0]));
    const summary = said.some((one) => has(one, ...SUMS) && !has(one, 'word'));
    const unlike = coded.some((one) => /^\D+$/.test(fields[one.index] ?? '-'));
    const cut = figures[notes?.index ?? -1] ?? present(fields).length < 2;
    const unread = loads && !figure && !has(sensesOf(field(loads)), 'void');
    if (summary || unlike || unread || cut) return [];

    const unit =
      unitIn(said.filter((one) => only(one, ...LOAD)).flat()) ?? loads?.unit;
    const unsorted = others.filter(({ holds }) => holds !== 'kind').map(field);
    const voided = has(sensesOf(unsorted.join()), 'void');
    const plain = voided || has(sensesOf(text), 'deduction') ? null : 'load';
    const role = figure?.negative ? 'deduction' : plain;
    const group = [loads?.index, role, voided].join();
    const cells: Cell[] = figure ? [{ unit, ...figure, group, role }] : [];
    for (const { index, name, unit: own = unit } of holding('waste')) {
      const waste = figure && figures[index];
      if (waste?.value)
        cells.push({ unit: own, ...waste, group: name, role: 'deduction' });
    }
    const kinds = holding('kind').map((one) => {
      const kind = TIME.test(field(one)) ? paste.timed : field(one);
      const value = DATE.exec(field(one))?.[0] ?? kind;
      return { name: paste.column(one), value };
    });
    const row = { ticketNo: field(ticket), note: field(notes), fields };
    return { number, text, cells, kinds, row };
  });
}
