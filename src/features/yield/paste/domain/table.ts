import { mostly, present } from '@/core/helpers/lists';
import { words } from '@/core/words';

import { type Column, columnsOf, guessLoads } from './columns';
import { DATE, nearMiddle, TIME } from './figures';
import type { Cell, Context, Line } from './list';
import type { Table } from './split';
import { has, LOAD, only, sensesOf, unitIn } from './vocabulary';

const { paste } = words;
const WORDS = /^\D*$|^\w+3$/;

/** Reads the rows that are shaped like the rest. */
export function readTable(table: Table, context: Context): Line[] {
  const all = columnsOf(table);
  const choose = (id: 'quantity' | 'ticket', of: Column[], usual?: unknown) =>
    all[Number(context.ask(paste.columns(id, of), usual?.toString()))];
  const numeric = all.filter((one) => one.numeric);
  const loads = choose('quantity', numeric, guessLoads(numeric, context.unit));
  const others = all.filter((one) => one !== loads);
  const holding = (content: Column['holds']) =>
    others.filter(({ holds }) => holds === content);
  const [[numbers], [notes]] = [holding('ticket'), holding('note')];
  const ticket = choose('ticket', others, numbers?.index ?? 'none');
  const coded = others.filter(
    (one) =>
      one !== notes && mostly(one.fields, (field) => /^\S*\d/.test(field))
  );
  const wastes = [...holding('waste'), ...holding('doubt')];
  const weighed = context.unit === 'tons' && loads?.fine;
  const last = weighed && table.rows.at(-1)?.number;
  const near = nearMiddle(loads?.figures ?? []);

  return table.rows.flatMap(({ number, fields, figures }): Line | [] => {
    const field = (column?: Column) => fields[column?.index ?? -1] ?? '';
    const [figure, text] = [figures[loads?.index ?? -1], fields.join(' ')];
    const said = others.map((one) => sensesOf(WORDS.exec(field(one))?.[0]));
    const summary = said.some(
      (one) => has(one, 'total', 'measure', 'plural') && !has(one, 'word')
    );
    const unlike = coded.some((one) => /^\D+$/.test(fields[one.index] ?? '-'));
    const cut = figures[notes?.index ?? -1] ?? present(fields).length < 2;
    const unread = loads && !figure && !has(sensesOf(field(loads)), 'void');
    if (summary || unlike || unread || cut) return [];

    const unit =
      unitIn(said.filter((one) => only(one, ...LOAD)).flat()) ?? loads?.unit;
    const unsorted = others.filter(({ holds }) => holds !== 'kind').map(field);
    const voided = has(sensesOf(unsorted.join()), 'void');
    // A whole number unlike the weights above it is a count, or was cut off.
    const stub = number === last && figure?.whole && !near(figure);
    const doubted = voided || stub || has(sensesOf(text), 'deduction');
    const role = figure?.negative ? 'deduction' : doubted ? null : 'load';
    const group = [loads?.index, role, voided].join();
    const cells: Cell[] = figure ? [{ unit, ...figure, group, role }] : [];
    for (const { index, name, holds, unit: own = unit } of wastes) {
      const waste = figure && figures[index];
      const role = holds === 'waste' ? 'deduction' : null;
      if (waste?.value) cells.push({ unit: own, ...waste, group: name, role });
    }
    const kinds = holding('kind').map((one) => {
      const kind = TIME.test(field(one)) ? paste.timed : field(one);
      const value = DATE.exec(field(one))?.[0] ?? kind;
      return { name: paste.column(one), value };
    });
    kinds.push(paste.mark(/\d([^\d"]*)"?$/.exec(field(ticket))?.[1]));
    const row = { ticketNo: field(ticket), note: field(notes), fields };
    return { number, text, cells, kinds, row };
  });
}
