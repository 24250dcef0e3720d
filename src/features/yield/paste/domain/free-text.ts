import { middleOf, mostly } from '@/core/helpers/lists';
import { FULL_TRUCK } from '@/roadway/limits';
import { looksLikePounds } from '@/roadway/typos';
import { fromScale } from '@/roadway/weights';

import { type Figure, figuresIn, withoutStamps } from './figures';
import type { Cell, Context, Line } from './list';
import { has, LOAD, only, type Sense, sensesOf, unitIn } from './vocabulary';

/** A line with more numbers than this holds several tickets. */
const MOST_FIELDS = 16;
type Labelled = Omit<Cell, 'group'> & { readonly label: Sense[] };
/** The words that leave a load beside them in no doubt. */
const BESIDE: readonly Sense[] = [...LOAD, 'ticket', 'number', 'plural'];

/** What a number is, going by its size and the words before it. */
function roleOf(one: Figure, label: Sense[], { unit }: Context): Cell['role'] {
  const weighed = has(label, ...LOAD) || one.unit !== undefined;
  const [long, serial] = [/\d{4}/.test(one.text), one.whole && !weighed];
  if (has(label, 'measure') || (one.marked && !long)) return 'other';
  if (has(label, 'total')) return 'total';
  if (serial && has(label, 'name', 'kind')) return 'other';
  if (serial && (long || has(label, 'ticket'))) return 'ticket';
  if (serial && has(label, 'number')) return 'other';
  if (weighed && looksLikePounds(one.value)) return 'load';
  return one.value > 0 && one.value <= FULL_TRUCK[unit] ? 'load' : null;
}

function nearMiddle(all: readonly Figure[]): (one: Figure) => boolean {
  const middle = -(middleOf(all.map(({ value }) => -value)) ?? 0);
  return ({ value }) => Math.abs(value - middle) <= middle / 4;
}

function scan(line: Line, context: Context) {
  const bare = withoutStamps(line.text);
  let [end, summed] = [0, false];
  const cells = figuresIn(bare).map((one) => {
    const gap = bare.slice(end, one.at);
    const label = sensesOf(gap);
    if (summed && only(label, ...LOAD)) label.push('total');
    [end, summed] = [one.at + one.text.length, has(label, 'total')];
    const pounds = has(label, 'net') && looksLikePounds(one.value);
    const unit = unitIn(label) ?? (pounds ? 'lb' : undefined);
    return { unit, ...one, gap, label, role: roleOf(one, label, context) };
  });
  const loads = cells.filter(({ role }) => role === 'load');
  const dashed = /^\s*[-–] /.test(bare);
  return { line, cells, loads, tail: sensesOf(bare.slice(end)), dashed };
}

function isSerial(one?: Labelled): boolean {
  return one?.role === 'ticket' && !has(one.label, 'ticket', 'number');
}

/** Reads lines that are no table's rows. Those `odd` in a table are in doubt. */
export function readText(texts: Line[], given: Context, odd: boolean): Line[] {
  const lines = texts.map((line) => scan(line, given));
  const all = lines.flatMap(({ loads }) => loads);
  const near = nearMiddle(all);
  const weighed = given.unit === 'tons' && !mostly(all, (one) => one.whole);
  const pounds = all.every(({ value }) => looksLikePounds(value));
  const serials = lines.flatMap(({ cells }) => cells.filter(isSerial));
  const scaled = fromScale(serials.map(({ value }) => value));
  const bulleted = mostly(lines, ({ dashed }) => dashed);
  let heading: Sense[] = [];

  return lines.map(({ line, cells, loads, tail, dashed }) => {
    const labels = [...cells.map(({ label }) => label), tail];
    const [senses, { length }] = [labels.flat(), loads];
    if (cells.length === 0) heading = senses;
    const commas = loads.slice(1).every(({ gap }) => /[,+]|and/.test(gap));
    const lone = commas && length === all.length && length === cells.length;
    const paired = length === 2 && (weighed || !lone);
    const few = paired || (length === 1 && has(senses, 'plural'));
    const isPlain = (one: Labelled): boolean => {
      if (one.negative || one.count !== 1 || (one.whole && few)) return false;
      if (looksLikePounds(one.value) !== pounds) return false;
      // An unlike load is the short last one, or has a line or a run to itself.
      const last = one === all.at(-1) && !one.whole && commas && !lone;
      const apart = length === 1 || (lone && length > (weighed ? 3 : 2));
      const exact = !weighed || /[.,]\d\d/.test(one.text);
      return near(one) || last || (apart && exact);
    };
    const beside = [...loads.flatMap(({ label }) => label), ...tail];
    const worded = has(senses, 'word') || !only(beside, ...BESIDE);
    const warned = has(senses, 'void', 'deduction');
    const under = has(heading, 'measure', 'deduction') || (dashed && !bulleted);
    // A long number that cannot be the ticket's may be the load, in pounds.
    const long = cells.map(isSerial);
    const spare = long.filter(Boolean).length > (scaled ? 0 : length);
    const heavy = spare || long.some((one, at) => one && (long[at + 1] ?? one));
    const doubted = odd || worded || warned || under || heavy;
    const plain = !doubted && loads.every(isPlain);

    const inRun = nearMiddle(cells);
    const run = cells.filter(inRun).length >= Math.max(3, cells.length - 1);
    const shape = new Set(labels.map((label) => [...new Set(label)].join()));

    const read = cells.map((one, index): Cell => {
      const alone = length === 0 && !has(one.label, 'measure', 'total');
      const unsure = (alone || heavy) && (warned || isSerial(one) || near(one));
      const role = (one.role === 'load' ? plain : !unsure) ? one.role : null;
      const spot = cells[MOST_FIELDS] ? [one.whole, near(one)] : index;
      const place = run && inRun(one) ? 'run' : [spot, cells.length];
      const form = [place, worded && one.whole, one.negative, dashed, role];
      return { ...one, group: [...shape, form].join('|'), role };
    });
    return { ...line, cells: read };
  });
}
