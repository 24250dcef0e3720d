import { total } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { FULL_TRUCK } from '@/roadway/limits';
import { exactProduct } from '@/roadway/rounding';
import { looksLikePounds, poundsAsTons } from '@/roadway/typos';
import { fromMetric, isMetric } from '@/roadway/weights';

import { TIME } from './figures';
import { type Cell, type Context, counts, type Line } from './list';
import { sensesOf, unitIn } from './vocabulary';

export interface Entry {
  readonly ticketNo: string;
  /** Negative for a deduction. */
  readonly quantity: number;
  readonly line: Line;
  readonly cell: Cell;
}

/** The loads and deductions that count, in the calculation's unit. */
export function readEntries(lines: Line[], { ask, unit }: Context): Entry[] {
  const titles = lines.flatMap(({ row, text }) => (row ? [] : sensesOf(text)));
  const named = unitIn(titles) ?? unit;
  const convert = ({ value, text, unit: own }: Cell): number => {
    const large = looksLikePounds(value);
    const usual = own ?? (large === (named === 'lb') ? named : 'none');
    const stated = isMetric(named) ? named : usual;
    const heavy = unit === 'tons' && value > FULL_TRUCK.tons;
    const fits = stated === 'lb' ? heavy : stated === unit && !large;
    const question = words.paste.unit(unit, stated, !fits, text);
    const chosen = ask(question, fits ? stated : undefined);
    if (isMetric(chosen)) return fromMetric(value, chosen);
    if (chosen === 'comma' && large) return exactProduct(value, 0.001);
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
      return Array.from({ length }, () => ({ ticketNo, quantity, line, cell }));
    });
  });
}

/** Above 0 where the values mostly rise. A step past `half` has gone round. */
function trend(values: number[], half = Infinity): number {
  const steps = values.map((value, at) => value - (values[at - 1] ?? NaN));
  const signs = steps.map((step) => Math.sign(step * (half - Math.abs(step))));
  return total(signs.filter(Boolean));
}

/** Turns a list round whose times, or else whose numbers, run backward. */
export function oldestFirst(entries: Entry[]): Entry[] {
  const hours = entries.map(({ line }) => {
    const [, hour, minute, half = ''] = TIME.exec(line.text) ?? [];
    const noon = /p/i.test(half) ? 12 : 0;
    return (Number(hour) % (half ? 12 : 24)) + noon + Number(minute) / 60;
  });
  const serials = entries.map((one) =>
    Number(/\d{1,9}$/.exec(one.ticketNo) ?? NaN)
  );
  return (trend(hours, 12) || trend(serials)) < 0
    ? [...entries].reverse()
    : entries;
}
