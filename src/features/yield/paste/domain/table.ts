import { dotted, mostly, present } from '@/core/helpers/lists';
import { words } from '@/core/words';

import { type Column, columnsOf, ticketColumn } from './columns';
import type { Cell, Choice, Context, Line } from './list';
import { mayBeNetOf, quantityIn } from './quantity';
import { remarksOf } from './remarks';
import type { Table } from './split';
import { QUANTITY, says, saysOnly, unitIn, wordsOf } from './vocabulary';

const { paste } = words;
const UNIT_HEADING = /^(uom|units?)\b/i;
const COUNT_HEADING = /\b(loads|trucks|trips)$/i;
const NOTHING = { at: 0, value: 0, whole: true, negative: false };

/** Whether rows that all have this value still need asking about. */
function isUnusual({ name, fields: [value = ''] }: Column): boolean {
  if (says(name, 'void')) return !/^(n|no|false|0|)$/i.test(value);
  if (UNIT_HEADING.test(name)) return value !== '' && !unitIn(value);
  return says(value, 'void', 'minus') || /^(n|no|false)$/i.test(value);
}

/** The columns that tell these rows apart, and one of any that do so alike. */
function sortersOf(all: Column[], rows: number[], loads?: Column): Column[] {
  const splitBy = (fields: readonly unknown[] = []) => {
    const firsts = new Map(rows.map((at) => [fields[at], at]));
    return rows.map((at) => firsts.get(fields[at])).join();
  };
  // A column that only follows the sign, as Ticket and Deduction do, adds nothing.
  const idle = [splitBy(), splitBy(loads?.figures.map((one) => one?.negative))];
  const splits = new Map<string, Column>();
  for (const column of all) {
    const fields = column.fields.map((field) =>
      column.holds === 'filled' ? field && paste.filled : field
    );
    const split = splitBy(fields.map((field) => field.toUpperCase()));
    if (idle.includes(split) && !isUnusual(column)) continue;
    // A status says more than a mix code that happens to follow it.
    if (!splits.has(split) || says(fields.join(), 'void'))
      splits.set(split, { ...column, fields });
  }
  return [...splits.values()];
}

/** A total or the like, which is no ticket though it stands among them. */
function isSummary(field: string): boolean {
  const plain = says(field, 'total') && !says(field, 'word');
  return plain || /totals?\W*$|sub-?total/i.test(field);
}

/** A field as the preview shows it. A deduction's figure has its own button. */
function fieldText(
  { name, fields, figures, holds }: Column,
  at: number
): string | undefined {
  const field = fields[at];
  if (holds === 'waste')
    return field && !figures[at] ? words.common.named(name, field) : '';
  return holds === 'share' ? field && paste.kind(name, field) : field;
}

/** Reads the rows that are shaped like the rest. */
export function readTable(
  table: Table,
  context: Context
): { rows: Line[]; choice?: Choice } {
  const all = columnsOf(table);
  const { loads, choice } = quantityIn(all, context);
  const ticket = ticketColumn(all.filter((one) => one !== loads));
  // The app's own rows end with its disclaimer.
  const own = all.find(({ fields }) => fields[0] === words.disclaimer.short);
  const others = all.filter((one) => ![loads, ticket, own].includes(one));
  const holding = (...wanted: Column['holds'][]) =>
    others.filter(({ holds }) => wanted.includes(holds));
  const end = table.rows.findLastIndex((row) => row.fields.some(isSummary));
  const kept = table.rows.flatMap(({ number, fields }, at) => {
    const text = loads?.fields[at] ?? '';
    const voided = says(text, 'void') && !/\d/.test(text);
    const figure = voided ? { ...NOTHING, text } : loads?.figures[at];
    const ticketNo = ticket?.fields[at] ?? '';
    const indented = !fields[0] && table.rows[0]?.fields[0];
    const last = !ticket || at === table.rows.length - 1;
    const footer = !ticketNo && ((end > 0 && at > end) || (last && indented));
    const unlike = footer || /^\D+$/.test(ticketNo) || fields.some(isSummary);
    return unlike || (loads && !figure) ? [] : { at, number, figure, ticketNo };
  });
  const units = others.find(({ fields }) =>
    mostly(fields, (one) => saysOnly(one, ...QUANTITY) && unitIn(one))
  );
  const ticketed = says(ticket?.name ?? '', 'ticket');
  const counts = others.find(({ name }) => !ticket && COUNT_HEADING.test(name));
  const remarkOn = remarksOf(others, ticket, loads);
  const shown = others.filter((one) => one !== counts);
  const places = kept.map(({ at }) => at);
  const sorting = sortersOf(holding('kind', 'filled'), places, loads);
  const wastes = holding('waste', 'doubt').map((one) => ({
    ...one,
    inDoubt:
      loads && one.holds === 'waste'
        ? mayBeNetOf(one, loads, context)
        : () => true,
  }));

  const rows = kept.map(({ at, number, figure, ticketNo }): Line => {
    const of = (some: Column[]) => present(some.map((one) => one.fields[at]));
    const note = dotted(of(holding('note')));
    const remark = remarkOn(at);
    const unit = unitIn(units?.fields[at]) ?? figure?.unit;
    const cells: Cell[] = [];
    if (figure) {
      const role = figure.negative ? 'deduction' : 'load';
      const count = counts?.figures[at];
      const several = counts && count?.value !== 1 ? 'count' : undefined;
      const doubt = remark && !figure.negative ? 'note' : several;
      cells.push({ ...figure, id: `${number}`, ticketNo, unit, role, doubt });
      if (count && several)
        cells.push({ ...count, id: `${number}×`, ticketNo, role: 'off' });
    }
    for (const { name, figures, inDoubt } of wastes) {
      const one = figure && figures[at];
      if (!one?.value) continue;
      const doubt = inDoubt(at) ? 'column' : undefined;
      const own = { id: `${number}${name}`, name, unit: one.unit ?? unit };
      cells.push({ ...one, ...own, ticketNo, role: 'deduction', doubt });
    }
    const kind = dotted(
      sorting.map((one) => paste.kind(one.name, one.fields[at]))
    );
    const text = dotted([ticketNo, ...shown.map((one) => fieldText(one, at))]);
    const wording = wordsOf(remark).join(' ');
    return { number, text, cells, wording, form: 'row', ticketed, kind, note };
  });
  return { rows, choice };
}
