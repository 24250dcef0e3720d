import { grouped, mostly, present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { exactDifference } from '@/roadway/rounding';

import type { Figure } from './figures';
import type { Table } from './split';
import { DATE, TIME } from './times';
import { QUANTITY, says, saysOnly, unitIn } from './vocabulary';

const FEW_KINDS = 8;
const CODE = /^[^\d/:]{0,12}\d[\w -]*$/;
const SERIAL = /^[\w#'-]{0,9}\d{3}\w?$/;
const FLAG = /^([01xyn]|yes|no|true|false)$/i;
const MIX_SIZE = /^(4\.75|9\.5|12\.5|(19|25)(\.0)?)$/;
const PERCENT = /%|percent|pct/i;
const TRUCK_STATION_OR_PRICE = /^t-?\d{1,3}$|^\d+\+\d\d|^\$/i;

export interface Column {
  readonly name: string;
  readonly fields: readonly string[];
  readonly figures: readonly (Figure | undefined)[];
  readonly holds: ReturnType<typeof numbersHeld | typeof wordsHeld>;
}

/** A column of numbers. A `figure` may be the load, a `doubt` may be waste, and a `share` is a percent of it. */
function numbersHeld(name: string, all: readonly string[]) {
  const gaps = all.some((field) => /^[0.]*$/.test(field));
  if (PERCENT.test(name) && !says(name, 'other')) return 'share';
  if (says(name, 'minus', 'void') && !/time/i.test(name)) {
    const plain = saysOnly(name, 'minus', 'void', ...QUANTITY);
    return plain && (gaps || says(name, ...QUANTITY)) ? 'waste' : 'doubt';
  }
  if (says(name, 'other', 'gross', 'tare')) return 'other';
  if (says(name, 'placed')) return 'figure';
  if (says(name, ...QUANTITY))
    return saysOnly(name, ...QUANTITY, 'load', 'ticket') ? 'load' : 'figure';
  if (says(name, 'total') || /^units$/i.test(name)) return 'figure';
  if (says(name, 'kind')) return 'kind';
  const repeats = new Set(all).size < all.length;
  if (says(name, 'ticket')) return 'other';
  if (says(name, 'number'))
    return repeats && says(name, 'word') ? 'kind' : 'other';
  if (says(name, 'load') && saysOnly(name, 'load')) return 'load';
  const codes =
    new Set(all).size <= all.length / 2 ||
    (repeats && all.length <= FEW_KINDS && !all.join().includes('.'));
  // With no heading, a long number that most rows share may be their job.
  const shared =
    /^\d{3}/.test(all[0] ?? '') &&
    [...grouped(all, String).values()].some(
      ({ length }) => length > all.length / 2
    );
  const mixes = new Set(all).size > 1 && all.every((one) => MIX_SIZE.test(one));
  return gaps ? 'doubt' : (name ? codes : shared || mixes) ? 'kind' : 'figure';
}

/** Any other column. `filled` tells something only where it is blank. */
function wordsHeld(name: string, all: readonly string[]) {
  const values = [...new Set(present(all))];
  const most = (form: RegExp) => mostly(values, (one) => form.test(one));
  if (says(name, 'note')) return 'note';
  if (most(TIME) || most(DATE) || /[^a-z]by$/i.test(name)) return 'filled';
  const other =
    says(name, 'other') &&
    !says(name, 'word', 'void', 'minus') &&
    !/(status|mix)$/i.test(name);
  if (other || (most(TRUCK_STATION_OR_PRICE) && !says(name, 'kind')))
    return 'other';
  if (values.length <= FEW_KINDS) return 'kind';
  return says(name, 'kind') || !mostly(all, Boolean) ? 'note' : 'other';
}

/** Gross less tare, where the table has both. */
export function weighedIn(all: readonly Column[]): Column | undefined {
  const headed = (word: RegExp) => all.find(({ name }) => word.test(name));
  const tare = headed(/tare|empty/i);
  const gross = headed(/gross|loaded w/i) ?? headed(/^(weight|wt)\b/i);
  if (!gross || !tare) return undefined;
  const figures = gross.figures.map((one, at) => {
    const off = tare.figures[at]?.value;
    if (!one || !off || off > one.value) return undefined;
    const value = exactDifference(one.value, off);
    return { ...one, value, text: String(value) };
  });
  const fields = figures.map((one) => one?.text ?? '');
  const name = words.paste.difference(gross.name, tare.name);
  return { name, fields, figures, holds: 'load' };
}

/** The loads of a column that rises as a running total does. Only the user can say that it is one. */
function stepsOf({ name, figures: totals }: Column): Column | undefined {
  const figures = totals.map((one, at) => {
    const value = one && exactDifference(one.value, totals[at - 1]?.value ?? 0);
    return one && value ? { ...one, value, text: String(value) } : undefined;
  });
  const [first = 0, ...rest] = figures.map((one) => one?.value ?? 0);
  // Only the last may be a part load.
  const rises = rest.every((step, at) =>
    at > 0 && at === rest.length - 1 ? step > 0 : step > first / 2
  );
  if (
    !first ||
    !rest[0] ||
    !rises ||
    !(says(name, ...QUANTITY, 'total') || /^delivered$/i.test(name))
  )
    return undefined;
  const fields = figures.map((one) => one?.text ?? '');
  return { name: words.paste.steps(name), fields, figures, holds: 'figure' };
}

/** A table's columns and, where none is headed Net, gross less tare or a running total's steps. */
export function columnsOf({ header, rows }: Table): Column[] {
  const all = ((header ?? rows[0])?.fields ?? []).map((_, at): Column => {
    const name = header?.fields[at] ?? '';
    const fields = rows.map((row) => row.fields[at] ?? '');
    const [unit, weighed] = [unitIn(name), says(name, ...QUANTITY, 'gross')];
    const figures = rows.map(({ figures: { [at]: one } }) => {
      return one && { ...one, unit: one.unit ?? unit, weighed };
    });
    const filled = present(fields);
    const flags =
      !weighed &&
      !PERCENT.test(name) &&
      filled.every((field) => FLAG.test(field));
    // With no heading, a code that rows share may be their job.
    const coded =
      !name &&
      !figures.some((one) => one?.value) &&
      new Set(filled).size < filled.length;
    const numeric =
      !flags && !coded && present(figures).length >= filled.length / 2;
    // A return of 1 may be a yard, or a yes.
    const either = flags && says(name, 'minus') && filled.includes('1');
    const holds = (numeric ? numbersHeld : wordsHeld)(name, fields);
    return { name, fields, figures, holds: either ? 'doubt' : holds };
  });
  if (all.some(({ name }) => /net/i.test(name))) return all;
  const weighed = weighedIn(all);
  if (weighed) return [...all, weighed];
  const alone = (one: Column) =>
    all.every((other) => other === one || other.holds !== 'load');
  return [...all, ...present(all.filter(alone).map(stepsOf))];
}

/** The column headed as the ticket's, or else any of distinct numbers like one. */
export function ticketColumn(all: readonly Column[]): Column | undefined {
  const isCode = (one: string) => CODE.test(one) && !DATE.test(one);
  const coded = all
    .filter(({ name }) => !says(name, 'other', 'gross', 'tare', 'total'))
    .filter(
      (one) => !says(one.name, ...QUANTITY) && mostly(one.fields, isCode)
    );
  const distinct = coded.filter(
    ({ fields }) => new Set(fields).size > fields.length * 0.75
  );
  const serial = ({ fields, name }: Column) =>
    (fields[3] || !says(name, 'kind')) &&
    mostly(fields, (one) => SERIAL.test(one));
  return (
    coded.find(({ name }) => says(name, 'ticket')) ??
    distinct.find(serial) ??
    distinct.find(({ name }) => says(name, 'load') && says(name, 'number'))
  );
}
