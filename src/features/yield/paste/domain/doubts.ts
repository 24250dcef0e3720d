import { middleOf, total } from '@/core/helpers/lists';
import { FULL_TRUCK } from '@/roadway/limits';
import { LB_PER_TON } from '@/roadway/materials';
import { looksLikePounds } from '@/roadway/typos';
import { agree, fromScale } from '@/roadway/weights';

import { numberKey, ticketKey } from '../../domain/record/ticket-numbers';
import { type Cell, type Context, type Line, SIGN } from './list';
import { quantityOf } from './units';
import { QUANTITY, says, saysOnly } from './vocabulary';

/** Above a message, more words than this are a sentence. */
const TITLE_WORDS = 5;
/** A number this near the first ticket's is a ticket's too. */
const NEAR_SERIAL = 10;

function loadsOf({ cells }: Line): Cell[] {
  return cells.filter(({ role }) => role === 'load');
}

function netOf(lines: Line[]): number {
  const cells = lines.flatMap((line) => line.cells);
  return total(cells.map(({ role, value }) => value * SIGN[role]));
}

/** Passes a title above the first load, and a total that the loads add up to. */
function withTitles(lines: Line[], { unit }: Context): Line[] {
  const loads = lines.flatMap(loadsOf);
  const numbers = new Set(loads.map(({ ticketNo }) => numberKey(ticketNo)));
  const exact = loads.some(({ whole }) => !whole) && unit === 'tons';
  const serial = Number(loads[0] && ticketKey(loads[0])) || NaN;
  const least = exact ? FULL_TRUCK.tons / 4 : 0;
  const likeLoad = ({ value, text, whole, unit: own, ticketNo }: Cell) =>
    !whole ||
    own ||
    ticketNo ||
    numbers.has(numberKey(text)) ||
    Math.abs(value - serial) < NEAR_SERIAL ||
    fromScale([value]) ||
    (value >= least && value <= FULL_TRUCK[unit]);
  const first = lines.findIndex((line) => loadsOf(line).length > 0);
  const net = netOf(lines);
  let [above, before] = [0, 0];

  return lines.map((line, at): Line => {
    const { form, wording, cells } = line;
    above += netOf([line]);
    if (form !== 'odd' || says(wording, 'void', 'minus', 'gross', 'tare'))
      return line;
    const sums = [net, above, above - before, net / LB_PER_TON];
    const foot =
      !wording &&
      lines[first]?.form === 'row' &&
      loads.length > 1 &&
      net > FULL_TRUCK[unit];
    const totalled = foot || (says(wording, 'total') && !says(wording, 'word'));
    if (totalled) before = above;
    const agrees = cells.some(({ value }) =>
      sums.some((sum) => agree(sum, value))
    );
    const short =
      lines[first]?.form === 'row' || wording.split(' ').length <= TITLE_WORDS;
    const titled = at < first && wording && short && !cells.some(likeLoad);
    return (totalled && agrees) || titled ? { ...line, form: 'passed' } : line;
  });
}

/** For each ticket number and weight, the wordings of the odd or voided lines that hold it. */
function mentionsIn(lines: Line[]): Map<string | number, Set<string>> {
  const found = new Map<string | number, Set<string>>();
  for (const { form, wording, text, cells } of lines) {
    const zeroed = form === 'row' && cells[0]?.value === 0;
    const remark =
      form === 'odd' &&
      !saysOnly(wording || '?', 'total', 'other', ...QUANTITY);
    if (!zeroed && !remark) continue;
    const said = zeroed ? (cells[0]?.ticketNo ?? '') : text;
    const numbers =
      said.match(/[a-z]*-?\d{3,}\b(?!\.\d)|(?<=#|load )\d+/gi) ?? [];
    for (const key of [
      ...numbers.map(numberKey),
      ...cells.map(({ value }) => value),
    ])
      found.set(key, (found.get(key) ?? new Set<string>()).add(wording));
  }
  return found;
}

/** Doubts a load that another line names, that is no load's size, or that is a sum. */
export function withDoubts(read: Line[], context: Context): Line[] {
  const lines = withTitles(read, context);
  const [mentions, net] = [mentionsIn(lines), netOf(lines)];
  const loads = lines.flatMap(loadsOf).filter(({ value }) => value > 0);
  const middle = -(middleOf(loads.map(({ value }) => -value)) ?? 0);
  const exact =
    context.unit === 'tons' && loads.some(({ value }) => value % 0.25);
  const wholes = loads.filter(({ whole }) => whole);
  // Among exact weights, many whole numbers that stray are something else.
  const mixed =
    wholes.length > Math.max(1, loads.length / 3) &&
    wholes.some(({ value }) => Math.abs(value / middle - 1) > 0.1);

  const doubtOf = (
    cell: Cell,
    { wording, form, truck = NaN }: Line
  ): Cell['doubt'] => {
    const { value, ticketNo, role, whole } = cell;
    const named = [value, numberKey(ticketNo), truck].some((key) => {
      const by = mentions.get(key);
      return by && by.size > (form === 'odd' && by.has(wording) ? 1 : 0);
    });
    if (context.otherDays.has(ticketKey(cell))) return 'otherDay';
    if (role === 'deduction' || value === 0) return undefined;
    if (named) return 'named';
    if (role === 'off') return undefined;
    if (!ticketNo && loads.length > 2 && agree(value * 2, net)) return 'sum';
    const stray =
      exact &&
      whole &&
      (value < middle * 0.75 || (mixed && !ticketNo && form === 'plain'));
    const heavy = quantityOf(cell, context) > FULL_TRUCK[context.unit];
    const unlike = looksLikePounds(value) !== looksLikePounds(middle);
    const tiny = exact && value < middle / 4;
    return stray || heavy || unlike || tiny ? 'size' : undefined;
  };
  return lines.map((line) => ({
    ...line,
    cells: line.cells.map((cell) => ({
      ...cell,
      doubt: cell.doubt ?? doubtOf(cell, line),
    })),
  }));
}
