import { words } from '@/core/words';
import { FULL_TRUCK } from '@/roadway/limits';
import { looksLikePounds, poundsAsTons } from '@/roadway/typos';
import { fromMetric, isMetric } from '@/roadway/weights';

import { type Cell, type Context, counts, type Line } from './list';
import { sensesOf, unitIn } from './vocabulary';

export interface Entry {
  readonly ticketNo: string;
  /** Negative for a deduction. */
  readonly quantity: number;
  readonly line: Line;
}

/** The loads and deductions that count, in the calculation's unit. */
export function readEntries(lines: Line[], { ask, unit }: Context): Entry[] {
  const titles = lines.flatMap(({ row, text }) => (row ? [] : sensesOf(text)));
  const named = unitIn(titles) ?? unit;
  const convert = ({ value, unit: own }: Cell): number => {
    const large = looksLikePounds(value);
    const usual = own ?? (large === (named === 'lb') ? named : 'none');
    const stated = isMetric(named) && own !== 'lb' ? named : usual;
    const heavy = unit === 'tons' && value > FULL_TRUCK.tons;
    const fits = stated === 'lb' ? heavy : stated === unit && !large;
    const question = words.paste.unit(unit, stated, !fits);
    const chosen = ask(question, fits ? stated : undefined);
    if (isMetric(chosen)) return fromMetric(value, chosen);
    return chosen === 'lb' ? poundsAsTons(value) : value;
  };

  let numbers: Cell[] = [];
  return lines.flatMap((line) => {
    const { cells, row } = line;
    const own = cells.filter(({ role }) => role === 'ticket');
    if (own.length > 0 || row) numbers = own;
    if (row && !counts(cells[0])) return [];
    return cells.filter(counts).flatMap((cell) => {
      const quantity = convert(cell) * (cell.role === 'load' ? 1 : -1);
      const ticketNo = row?.ticketNo ?? numbers.shift()?.text ?? '';
      const length = quantity === 0 ? 0 : cell.count;
      return Array.from({ length }, () => ({ ticketNo, quantity, line }));
    });
  });
}
