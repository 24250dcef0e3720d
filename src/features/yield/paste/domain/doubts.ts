import { middleOf, total } from '@/core/helpers/lists';
import { FULL_TRUCK } from '@/roadway/limits';
import { LB_PER_TON } from '@/roadway/materials';
import { looksLikePounds } from '@/roadway/typos';
import { agree, fromScale } from '@/roadway/weights';

import {
  keyBetweenDays,
  leftOutKey,
  numberKey,
  ticketKey,
} from '../../domain/record/ticket-numbers';
import { leftOutIn } from './left-out';
import type { Cell, Context, Line } from './list';
import { cellsOf, SIGN, withCells } from './list';
import { quantityOf } from './units';
import { QUANTITY, says, saysOnly, warns } from './vocabulary';

/** Above a message, more words than this are a sentence. */
const TITLE_WORDS = 5;
/** A number this near a ticket's is a ticket's too. */
const NEAR_SERIAL = 10;

function netOf(lines: Line[]): number {
  return total(cellsOf(lines).map(({ role, value }) => value * SIGN[role]));
}

/** Passes a title above the first load, and a total that the loads add up to. */
function withTitles(lines: Line[], least: number, most: number): Line[] {
  const start = lines.findIndex(({ cells }) => cells[0]?.role === 'load');
  const [first, net] = [lines[start], netOf(lines)];
  const serial = Number(first?.cells[0] && ticketKey(first.cells[0])) || NaN;
  const tabled = first?.form === 'row';
  const likeLoad = ({ value, whole, unit, ticketNo }: Cell) =>
    !(whole && !unit && !ticketNo && (value < least || value > most)) ||
    Math.abs(value - serial) < NEAR_SERIAL + lines.length ||
    fromScale([value]);
  const tickets = new Set<unknown>(
    cellsOf(lines)
      .filter(({ role, ticketNo }) => role === 'load' && ticketNo)
      .map(({ ticketNo }) => numberKey(ticketNo))
  );
  let [above, before] = [0, 0];

  return lines.map((line, at): Line => {
    const { form, wording, cells } = line;
    above += netOf([line]);
    if (form !== 'odd' || warns(wording)) return line;
    const sums = [net, above, above - before, net / LB_PER_TON];
    const totals = wording
      ? says(wording, 'total') && !says(wording, 'word')
      : tabled && net > most;
    if (totals) before = above;
    const agrees = sums.some((sum) =>
      cells.some((one) => agree(sum, one.value))
    );
    // A table's title may be long, but is no sentence.
    const long = tabled
      ? line.text.match(/\b[a-z]{2,}\b/g)
      : wording.split(' ');
    const short =
      (long?.length ?? 0) <= (tabled ? TITLE_WORDS - 2 : TITLE_WORDS);
    const names = namedBy(line).some((key) => tickets.has(key));
    const titles =
      at < start && wording && short && !names && !cells.some(likeLoad);
    return (totals && agrees) || titles ? { ...line, form: 'passed' } : line;
  });
}

/** The ticket numbers and weights that a remark or a row speaks of. */
export function namedBy(line: Line): (string | number)[] {
  const { form, wording, text, cells, voids } = line;
  if (voids) return [numberKey(voids)];
  if (form === 'row' && cells[0]?.value === 0)
    return [numberKey(cells[0].ticketNo) || 0];
  // A row that holds another's ticket number may replace it.
  if (form === 'row')
    return text
      .split(' · ')
      .filter((field) => /^\d{4,}$/.test(field) && field !== cells[0]?.ticketNo)
      .map(numberKey);
  const figure = wording && saysOnly(wording, 'total', 'other', ...QUANTITY);
  if (form !== 'odd' || figure) return [];
  const numbers = text.match(/[a-z]*-?\d{3,}\b(?!\.\d)|(?<=#|load )\d+/gi);
  // Beside its own ticket's number, a round quantity is that ticket's alone.
  const weights = cells.filter(
    ({ ticketNo, value }) => !ticketNo || value % 0.25
  );
  return [
    ...(numbers ?? []).map(numberKey),
    ...weights.map(({ value }) => value),
  ];
}

/** The lines under a heading such as `Rejected:`, as far as the next words with no figure. */
function underWarning(lines: Line[]): Set<number> {
  let warned = false;
  const under = lines.filter(({ wording, text, cells, number }, at) => {
    if (cells[0] || !wording) return warned;
    const heads = /:\s*$/.test(text) || lines[at - 1]?.number !== number - 1;
    warned = heads && says(wording, 'void', 'minus');
    return false;
  });
  return new Set(under.map(({ number }) => number));
}

/** Columns that have come down the page: a gross and a tare above their net, or a truck above each weight. */
function unloaded(loads: Cell[]): Set<Cell> {
  const bare = loads.filter(({ ticketNo }) => !ticketNo);
  const paired =
    bare.length > 3 && bare.every(({ whole }, at) => whole === (at % 2 === 0));
  return new Set(
    bare.flatMap((one, at) => {
      const [tare, net] = [bare[at + 1], bare[at + 2]];
      const gross =
        bare.length > 3 &&
        tare &&
        net &&
        net.value % 0.25 &&
        agree(one.value, tare.value + net.value);
      return gross ? [one, tare] : paired && one.whole ? one : [];
    })
  );
}

/** Doubts a load that another line names, that is no load's size, or that is a sum. */
export function withDoubts(read: Line[], context: Context): Line[] {
  const loads = cellsOf(read).filter((one) => one.role === 'load' && one.value);
  const middle = -(middleOf(loads.map(({ value }) => -value)) ?? 0);
  const [most, net] = [FULL_TRUCK[context.unit], netOf(read)];
  const exact =
    context.unit === 'tons' && loads.some((one) => one.value % 0.25);
  // Among exact weights, whole numbers that stray may be trucks' or loads' numbers.
  const strays = ({ value }: Cell) => Math.abs(value / middle - 1) > 0.2;
  const mixed = exact && loads.some((one) => one.whole && strays(one));
  const lines = withTitles(read, exact ? most / 4 : 0, most);
  const headed = underWarning(lines);
  const columns = unloaded(loads);
  const leftOut = leftOutIn(lines, context.leftOut);
  const isVoid = ({ kind = '' }: Line): boolean => says(kind, 'void');
  const voided = new Set(cellsOf(lines.filter(isVoid)).flatMap(leftOutKey));
  const mentions = new Map<unknown, Set<string>>();
  for (const line of lines)
    for (const key of namedBy(line))
      mentions.set(key, (mentions.get(key) ?? new Set()).add(line.wording));

  function doubtOf(cell: Cell, line: Line): Cell['doubt'] {
    const { wording, form, truck, nth, number } = line;
    const { value, ticketNo, role, whole } = cell;
    const quantity = quantityOf(cell, context);
    if (context.otherDays.has(keyBetweenDays({ ticketNo, quantity })))
      return 'otherDay';
    if (role === 'deduction' || value === 0) return undefined;
    const named = [value, numberKey(ticketNo), Number(truck), nth].some(
      (key) => {
        const by = mentions.get(key);
        return by && by.size > (form === 'odd' && by.has(wording) ? 1 : 0);
      }
    );
    if (named || (voided.has(numberKey(ticketNo)) && !isVoid(line)))
      return 'named';
    const totals =
      /^(grand )?totals?$/.test(wording) && net > 0 && value > most;
    if (role === 'off') return totals && form === 'odd' ? 'total' : undefined;
    if (leftOut.has(cell)) return 'leftOut';
    if (headed.has(number)) return 'under';
    if (columns.has(cell)) return 'other';
    if (!ticketNo && loads.length > 2 && agree(value * 2, net)) return 'sum';
    const stray = mixed && whole && !ticketNo && form === 'plain';
    const unlike = looksLikePounds(value) !== looksLikePounds(middle);
    const tiny = exact && value < middle / 4;
    if (stray || unlike || tiny || quantity > most) return 'size';
  }
  return withCells(lines, (cell, line) => ({
    doubt: cell.doubt ?? doubtOf(cell, line),
  }));
}
