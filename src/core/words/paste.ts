import { counted } from './counted';

export const paste = {
  action: 'Paste a list',
  title: 'Pasted list',
  refused: 'Nothing was pasted',
  refusals: {
    empty: 'The clipboard has no text. Copy the list first.',
    tooLarge: 'The list is over 1 MB. Copy only the day’s tickets.',
    tooMany: 'That would be more than 500 tickets in this calculation.',
    noQuantities: 'No line in the list has a quantity.',
    commas:
      'A line such as 21,62 could be one number or two columns. Add a header line, such as Ticket,Tons, or use decimal points.',
  },
  column: 'Quantity column',
  columnNumber: (number: number): string => `Column ${number}`,
  sample: (name: string, value: string): string => `${name} (${value})`,
  unit: 'Unit in the list',
  questions: {
    column: 'Which column holds each load’s net quantity? Choose it below.',
    unit: 'The unit of these quantities is not clear. Choose it below.',
    otherUnit:
      'The list names a unit that does not suit this material. Check the material, or choose the unit below if the list is wrong.',
  },
  summary: (count: number): string => counted(count, 'ticket'),
  confirm: (count: number): string => `Add ${counted(count, 'ticket')}`,
  added: (count: number): string => `${counted(count, 'ticket')} added`,
  repeats: (count: number): string =>
    `${counted(count, 'ticket number')} repeated, here or in the calculation. All of them will count.`,
  heavy: (count: number, full: string): string =>
    `${counted(count, 'ticket')} over ${full}. Check the column and the unit.`,
  unread: (count: number): string => `${counted(count, 'line')} not read`,
  skipped: (count: number): string => `${counted(count, 'line')} left out`,
  line: (number: number, text: string): string => `Line ${number}: ${text}`,
  why: {
    title: 'A title.',
    header: 'A header.',
    total: 'A total, not a ticket.',
    voided: 'It is marked void, cancelled or rejected.',
    notNet: 'It is a gross or tare weight, not the net.',
    notATicket: 'It does not look like the other tickets.',
    noQuantity: 'It has no quantity in that column.',
    notNumber: (cell: string): string => `“${cell}” is not a quantity.`,
    otherUnit: 'Its unit is not the one chosen.',
    tooLight: 'It is too light for a load in pounds.',
    extraCells: 'It has more columns than the other lines.',
    tooLong: 'Its ticket number or note is too long.',
  },
};
