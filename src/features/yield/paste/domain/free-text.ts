import { mostly } from '@/core/helpers/lists';
import { FULL_TRUCK } from '@/roadway/limits';
import { looksLikePounds } from '@/roadway/typos';
import { fromScale } from '@/roadway/weights';

import { type Figure, figuresIn, nearMiddle, withoutStamps } from './figures';
import type { Cell, Context, Line } from './list';
import { has, LOAD, only, type Sense, sensesOf, unitIn } from './vocabulary';

/** A line with more numbers than this holds several tickets. */
const MOST_FIELDS = 16;
/** The words that leave a load beside them in no doubt. */
const BESIDE: readonly Sense[] = [...LOAD, 'ticket', 'number', 'plural'];
/** A truck scale gives tons to the hundredth. */
const EXACT = /\.\d\d|,\d\d\b/;

/** What a number is, going by its size and the words before it. */
function roleOf(one: Figure, label: Sense[], { unit }: Context): Cell['role'] {
  const weighed = has(label, ...LOAD) || one.unit !== undefined;
  const long = /\d{4}/.test(one.text);
  if (has(label, 'measure') || (one.marked && !long)) return 'other';
  if (has(label, 'total')) return 'total';
  if (one.whole && !weighed) {
    if (has(label, 'name', 'kind')) return 'other';
    if (long || has(label, 'ticket')) return 'ticket';
    if (has(label, 'number')) return 'other';
  }
  if (weighed && looksLikePounds(one.value)) return 'load';
  return one.value > 0 && one.value <= FULL_TRUCK[unit] ? 'load' : null;
}

function scan(line: Line, context: Context) {
  const bare = withoutStamps(line.text);
  let [end, afterTotal] = [0, false];
  const cells = figuresIn(bare).map((one, at, all) => {
    const gap = bare.slice(end, one.at);
    const label = sensesOf(gap);
    if (afterTotal && only(label, ...LOAD)) label.push('total');
    [end, afterTotal] = [one.at + one.text.length, has(label, 'total')];
    const pounds = has(label, 'net') && looksLikePounds(one.value);
    const unit = unitIn(label) ?? (pounds ? 'lb' : undefined);
    const role = roleOf(one, label, context);
    const serial = role === 'ticket' && !has(label, 'ticket', 'number');
    const chained = /^ ?[-–] ?$/.test(gap) && all[at - 1]?.whole === false;
    const negative = one.negative || chained;
    return { unit, ...one, negative, gap, label, role, serial };
  });
  const loads = cells.filter(({ role }) => role === 'load');
  const joined = loads.slice(1).every(({ gap }) => /[,+]|and/.test(gap));
  const [tail, dashed] = [sensesOf(bare.slice(end)), /^\s*[-–] /.test(bare)];
  const serials = cells.filter(({ serial }) => serial);
  return { line, cells, loads, serials, joined, tail, dashed };
}

type Scanned = ReturnType<typeof scan>;

/** What the list's loads are like as a whole. */
function survey(lines: Scanned[], { unit }: Context) {
  const runs = lines.filter(({ loads }) => loads.length > 0);
  const all = runs.flatMap(({ loads }) => loads);
  const wholes = all.filter(({ whole }) => whole).length;
  const exact = unit === 'tons' && all.some(({ text }) => EXACT.test(text));
  const each = (n: number) =>
    mostly(runs, (run) => run.loads.length === n && run.serials.length < n);
  const oneRun = runs.length === 1 && runs[0]?.joined;
  const serials = lines.flatMap(({ serials }) => serials);
  return {
    near: nearMiddle(all),
    short: nearMiddle(all, 1 / 4),
    last: all.at(-1),
    weighed: unit === 'tons' && wholes <= all.length / 2,
    // Among exact weights, many whole numbers are something else.
    mixed: exact && wholes > Math.max(1, all.length / 3),
    // Two or three figures a line may be columns, such as a time and a load.
    columns: (each(2) && !oneRun) || (each(3) && runs.length > 2),
    scaled: fromScale(serials.map(({ value }) => value)),
    bulleted: mostly(lines, ({ dashed }) => dashed),
  };
}

/** Reads lines that are no table's rows. Those `odd` in a table are in doubt. */
export function readText(texts: Line[], given: Context, odd: boolean): Line[] {
  const lines = texts.map((line) => scan(line, given));
  const list = survey(lines, given);
  const { near, weighed, mixed, columns } = list;
  let heading: Sense[] = [];

  return lines.map(({ line, cells, loads, serials, joined, tail, dashed }) => {
    const labels = [...cells.map(({ label }) => label), tail];
    const [senses, { length }] = [labels.flat(), loads];
    if (cells.length === 0) heading = senses;
    const tally = length === 1 && has(senses, 'plural');
    const noWholes = mixed || tally || (length === 2 && (weighed || !joined));
    const isPlain = (one: Figure): boolean => {
      if (one.negative || one.count > 1) return false;
      if (one.whole && noWholes) return false;
      // A short load has its own line, or ends a run, or stands in a long one.
      const apart =
        length === 1 || (joined && (one === list.last || length > 3));
      const short = !weighed || (EXACT.test(one.text) && list.short(one));
      return near(one) || (apart && short);
    };
    const beside = [...loads.flatMap(({ label }) => label), ...tail];
    const worded = has(senses, 'word') || !only(beside, ...BESIDE);
    const minus = dashed && !list.bulleted;
    const warned = minus || has([...senses, ...heading], 'void', 'deduction');
    // A long number that cannot be the ticket's may be the load, in pounds.
    const spare = serials.length > (list.scaled ? 0 : length);
    const doubted = odd || columns || worded || warned || spare;
    const plain = !doubted && loads.every(isPlain);

    // Numbers at one place in lines of one shape are asked about together.
    const shape = new Set(labels.map((label) => [...new Set(label)].join()));
    const alike = cells.filter(nearMiddle(cells)).length;
    const run =
      cells.length > MOST_FIELDS ||
      (!columns && alike >= Math.max(3, cells.length - 1));
    const read = cells.map((one, index): Cell => {
      const alone = length === 0 && !has(one.label, 'measure', 'total');
      const unsure = (alone || spare) && (warned || one.serial || near(one));
      const role = (one.role === 'load' ? plain : !unsure) ? one.role : null;
      const place = run ? near(one) : [index, cells.length];
      const whole = one.whole && (run || worded || mixed);
      const net = one.unit === 'lb' && near(one);
      const form = [place, whole, net, one.negative, warned, role];
      return { ...one, group: [...shape, form].join('|'), role };
    });
    const talk = read.every(({ role }) => role === 'other');
    return { ...line, cells: read, talk };
  });
}
