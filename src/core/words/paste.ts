import { units } from './common';
import { counted } from './counted';

const UNIT_CHOICES = {
  tons: {
    tons: 'U.S. tons',
    lb: 'Pounds',
    tonnes: 'Metric tons',
    kg: 'Kilograms',
  },
  cy: { cy: 'Cubic yards', m3: 'Cubic meters' },
};
const UNIT_NAMES: Record<string, string> = {
  ...units.spelled,
  tonnes: 'metric tons',
  kg: 'kilograms',
  m3: 'cubic meters',
};

const roles = {
  load: 'Load',
  deduction: 'Deduction',
  other: 'Leave out',
  ticket: 'Ticket no.',
  total: 'Total',
};

interface Asked {
  readonly id: string;
  readonly text: string;
  readonly options: Readonly<Record<string, string>>;
}

interface Column {
  readonly index: number;
  readonly name: string;
  readonly fields: readonly string[];
}

interface Reweighed {
  readonly ticketNo: string;
  readonly quantity: number;
  readonly row: { readonly quantity: number };
}

const figure = (value: number): string => Math.abs(value).toFixed(2);
const cut = (text = ''): string =>
  text.length > 32 ? `${text.slice(0, 31)}…` : text;

const column = ({ name, index }: Column): string =>
  cut(name) || `Column ${index + 1}`;

function unitDoubt(unit: 'tons' | 'cy', stated: string): string {
  if (stated === 'none') return 'The unit is not clear.';
  return stated === unit || (stated === 'lb' && unit === 'tons')
    ? `The list says ${UNIT_NAMES[stated]}, but its figures do not look it.`
    : `The list says ${UNIT_NAMES[stated]}, and this calculation is in ${unit === 'tons' ? 'U.S. tons' : units.spelled.cy}.`;
}

/** A question whose id holds a figure is asked again when that figure changes. */
export const paste = {
  action: 'Paste a list',
  title: 'Pasted list',
  refused: 'Nothing was pasted',
  refusals: {
    tooLarge: 'The list is over 1 MB. Copy only the day’s tickets.',
    tooLong:
      'The list holds far more than 500 tickets. Copy only the day’s tickets.',
    noNumbers: 'The clipboard has no text with a number. Copy the list first.',
  },

  layout: {
    id: 'layout',
    text: 'Is the list in columns?',
    options: { table: 'Columns', text: 'Plain text, where 21,62 is 21.62' },
  },
  column,
  columns: (id: 'quantity' | 'ticket', among: readonly Column[]): Asked => ({
    id,
    text: `Which column holds the ${id === 'ticket' ? 'ticket number' : 'net quantity of each load'}?`,
    options: {
      ...Object.fromEntries(
        among.map((one) => [
          one.index,
          `${column(one)} (${cut(one.fields[0])})`,
        ])
      ),
      ...(id === 'ticket' && { none: 'None' }),
    },
  }),
  unit: (
    unit: 'tons' | 'cy',
    stated: string,
    doubted: boolean,
    text: string
  ): Asked => ({
    id: doubted ? `unit:${stated}` : `unit=${stated}`,
    text: `${doubted ? `${unitDoubt(unit, stated)} ` : ''}Which unit is the list in?`,
    options: {
      ...UNIT_CHOICES[unit],
      ...(/\d,\d{3}/.test(text) && {
        comma: `${unit === 'tons' ? 'Tons' : 'Yards'}: ${cut(text)} is ${cut(text).replace(',', '.')}`,
      }),
    },
  }),
  timed: 'With a time',
  mark: (value = ''): { name: string; value: string } => ({
    name: 'Mark after the ticket number',
    value,
  }),
  markers: {
    mix: 'Mix named',
    job: 'Job named',
    day: 'Day',
    sender: 'Sender',
  },
  roles,
  number: (text = '', count: number, doubts: number): Omit<Asked, 'id'> => ({
    text: `How does ${cut(text)} count?${count > 1 ? ` The answer also goes for ${count - 1} more like it.` : ''}`,
    options: {
      load: roles.load,
      deduction: roles.deduction,
      other: roles.other,
      ...(doubts > 1 && { rest: 'Leave out all in doubt' }),
    },
  }),
  kinds: (
    name: string,
    values: readonly string[]
  ): Omit<Asked, 'id'> & { several: true } => ({
    text: name
      ? `${cut(name)}: tick each one that counts.`
      : 'Words stand above some loads. Tick each group that counts.',
    options: Object.fromEntries(values.map((one) => [one, one || '(blank)'])),
    several: true,
  }),
  total: (stated: number, sum: number): Asked => ({
    id: `total:${figure(stated)}:${figure(sum)}`,
    text: `The list’s total is ${figure(stated)}, but the loads that count add up to ${figure(sum)}: ${figure(sum - stated)} ${sum > stated ? 'more' : 'less'}.`,
    options: { yes: 'The loads are right' },
  }),
  heavy: (count: number): Asked => ({
    id: `heavy:${count}`,
    text: `${counted(count, 'figure')} ${count === 1 ? 'looks' : 'look'} more like a total than one load. Tap any that should not count.`,
    options: { yes: 'Count as shown' },
  }),
  remark: {
    id: 'remark',
    text: 'A remark may change what counts. Tap any load that should not.',
    options: { yes: 'Count as shown' },
  },
  repeated: (count: number): Asked => ({
    id: 'repeated',
    text: `${counted(count, 'load')} ${count === 1 ? 'seems' : 'seem'} to be in the list twice.`,
    options: { skip: 'Count each once', add: 'Count every line' },
  }),
  changed: (all: readonly Reweighed[]): Asked => ({
    id: `changed:${all.length}`,
    text: [
      `${counted(all.length, 'ticket')} already here ${all.length === 1 ? 'has' : 'have'} another figure in the list.`,
      ...all.map(
        ({ ticketNo, quantity, row }) =>
          `${ticketNo}${quantity < 0 ? ', deducted' : ''}: ${figure(row.quantity)} here, ${figure(quantity)} in the list`
      ),
    ].join('\n'),
    options: {
      replace: 'Use the list’s',
      skip: 'Keep mine',
      add: 'Count both',
    },
  }),
  alike: (count: number): Asked => ({
    id: `alike:${count}`,
    text: `${counted(count, 'figure')} in the list ${count === 1 ? 'matches a row' : 'match rows'} already here, with no ticket number to go by.`,
    options: { skip: 'Already here', add: 'New: add' },
  }),

  line: (number: number, text: string): string =>
    `Line ${number}: ${text.trim()}`,
  kindsDone: 'Count the ticked',
  allKinds: 'Count all',
  applyToAll: (count: number): string => `Same for ${count} more like it`,
  otherRoles: (text: string): string => `Or count ${cut(text)} as`,
  alreadyHere: 'Already here',
  howRead: 'Change how it is read',
  onlyAsked: (count: number): string =>
    `Show only the ${count === 1 ? 'line' : `${count} lines`} in question`,
  everyLine: 'Show every line',
  hint: 'Tap a number to count it or leave it out.',
  rowHint: 'Tap a row to count it or leave it out.',
  inDoubt: 'In doubt',

  odd: (number: number): string =>
    `Line ${number} is not like the other rows, or has no clear quantity.`,
  noQuantity: (number: number): string => `Line ${number} has no quantity.`,
  tickets: (count: number): string => counted(count, 'ticket'),
  deductions: (count: number): string => counted(count, 'deduction'),
  weights: (count: number): string => `${count} changed`,
  already: (count: number): string => `${count} already here`,
  dropped: (numbers: readonly string[]): string =>
    `Left out here, but already in the calculation: ${cut(numbers.join(', '))}. Remove or deduct any that was not placed.`,
  nothing: 'Nothing to add',
  tooMany: (most: number, noun: string): string =>
    `That would be more than ${most} ${noun}s in this calculation. Leave some out, or start another calculation.`,
  confirm: 'Add',
  added: (what: string): string => `Pasted: ${what}`,
};
