import { dotted } from '../helpers/lists';
import { units } from './common';
import { counted } from './counted';

const UNITS = {
  tons: 'U.S. tons',
  lb: 'Pounds',
  tonnes: 'Metric tons',
  kg: 'Kilograms',
  cy: 'Cubic yards',
  m3: 'Cubic meters',
};
type Unit = keyof typeof UNITS;

const cut = (text = '', most = 32): string =>
  text.length > most ? `${text.slice(0, most - 1)}…` : text;
const NO_ROW = { quantity: 0, net: 0 };
const figure = (value = 0): string => Math.abs(value).toFixed(2);

export const paste = {
  title: 'Pasted list',
  refused: 'Nothing was pasted',
  refusals: {
    tooLarge: 'The list is over 1 MB. Copy only the day’s tickets.',
    tooLong:
      'The list holds far more than 500 tickets. Copy only the day’s tickets.',
    sideBySide: 'The list has tables side by side. Copy one at a time.',
    noNumbers: 'The clipboard has no text with a number. Copy the list first.',
  },

  whichColumn: 'Which column holds the net quantity of each load?',
  column: (name: string, at: number, sample = ''): string =>
    `${cut(name) || `Column ${at + 1}`} (${cut(sample)})`,
  difference: (gross: string, tare: string): string => `${gross} − ${tare}`,
  steps: (name: string): string => `${cut(name, 13)} as a running total`,
  whichUnit: (text = '', stated?: Unit): string =>
    `${stated ? `The list says ${stated === 'tons' ? units.spelled.tons : UNITS[stated].toLowerCase()}${stated === 'cy' || stated === 'tons' ? ', and yards and tons are never converted, so go back unless that is wrong' : ''}. ` : ''}Which unit is ${cut(text)} in?`,
  unit: (unit: Unit | 'comma', text = ''): string =>
    unit === 'comma' ? `It is ${cut(text).replace(',', '.')}` : UNITS[unit],
  whichRows: 'Which rows count? Tick each kind.',
  /** A short value means nothing without its heading. */
  kind: (name: string, value = ''): string =>
    /^(\W*[\d.-]*|.|yes|no|true|false|filled in)$/i.test(value) && name
      ? `${cut(name)}: ${value || 'blank'}`
      : value || 'Blank',
  filled: 'filled in',
  /** Each part is cut by itself, so that the last one shows. */
  rowsOf: (kind: string, count: number): string =>
    `${dotted(kind.split(' · ').map((part) => cut(part))) || 'Undated'} (${count})`,
  kindsDone: 'Count the ticked',
  countNone: 'Count none',
  countAll: 'Count all',

  review: (count: number, numbered: boolean): string =>
    `Check ${count === 1 ? 'this line' : `these ${count} lines`}. ${numbered ? 'Tap any number that should count.' : 'Untick any load that should not count.'} The whole list comes next.`,
  reviewed: 'Done',
  hint: 'Tap a number to count it or leave it out.',
  doubts: {
    otherDay: 'Another record of this job has this ticket number.',
    leftOut: 'You left this ticket or its kind out before, or removed it.',
    named: 'Another line mentions this load.',
    under: 'Under a heading that may mean it was not placed.',
    total: 'The loads here do not add up to this total. Some may be missing.',
    other: 'It may be a gross, a tare or a truck’s number.',
    size: 'Not the size of the other loads, or too much for one truck.',
    sum: 'Equals the other loads added up.',
    note: 'Something in this row may change its load. Read it first.',
    count: 'It may be several loads. Tap the quantity, and multiply it if so.',
    column: 'Tap the other figure to deduct it, unless the load is net of it.',
  },
  repeats: {
    already: (): string => 'Already here.',
    changed: ({ quantity, net } = NO_ROW): string =>
      `Already here as ${figure(quantity)}? A tick replaces that, or offers it as another load.${net && net < quantity ? ` Its ${figure(quantity - net)} not placed still comes off.` : ''}`,
    alike: ({ quantity } = NO_ROW): string =>
      quantity < 0
        ? `A deduction of ${figure(quantity)} is already here. Tick this if it is another.`
        : 'The same figure is already here. Tick it if this is another load.',
    twice: (): string => 'This load, or its ticket, is in the list twice.',
  },
  noQuantity: (number: number): string => `Line ${number} has no quantity.`,
  deduct: 'Deduct it',
  asLoad: 'Count it as a load',
  another: 'It is another load',
  times: (count: number, text: string): string => `${count} × ${cut(text, 12)}`,

  same: (count: number): string => `Same for ${count} more like it`,

  /** Empty where the list changes nothing. */
  summary: (tickets: number, deductions: number, changed: number): string =>
    dotted([
      tickets > 0 && counted(tickets, 'ticket'),
      deductions > 0 && counted(deductions, 'deduction'),
      changed > 0 && `${changed} changed`,
    ]),
  count: (summary: string, already: number): string =>
    `${summary || 'Nothing to add'}${already ? ` · ${already} already here` : ''}`,
  left: (numbers: readonly string[]): string =>
    `Not counted in this list, but still in the calculation: ${cut(numbers.join(', '))}.`,
  drop: (count: number): string =>
    `Remove ${['it', 'both'][count - 1] ?? `all ${count}`} too`,
  otherDate: (list: string, record: string): string =>
    `The list is dated ${list}, and this record ${record}.`,
  otherMix: (mix: string, course: string): string =>
    `The list is of ${cut(mix)}, and this record of ${cut(course)}.`,
  older: (numbers: readonly string[]): string =>
    `Older than tickets already entered: ${cut(numbers.join(', '))}. Untick any that you left out on purpose.`,
  unnumbered: (count: number): string =>
    `This adds to the ${counted(count, 'ticket')} with no number already here. Untick any load that you have typed.`,
  backFilled: (numbers: readonly string[]): string =>
    `Put before an earlier check: ${cut(numbers.join(', '))}. Open a ticket to move it.`,
  tooMany: (most: number, noun: string): string =>
    `That would be more than ${most} ${noun}s in this calculation. Leave some out, or start another calculation.`,
  confirm: 'Add',
  added: (what: string): string => `Pasted: ${what}`,
};
