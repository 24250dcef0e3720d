import { counted } from './counted';

export const rows = {
  noun: {
    segment: 'segment',
    ticket: 'ticket',
    deduction: 'deduction',
    area: 'extra area',
    check: 'check',
    move: 'move',
    finish: 'finish',
  },
  name: {
    segment: 'Segment',
    ticket: 'Ticket',
    deduction: 'Deduction',
    area: 'Extra area',
    check: 'Check',
    move: 'Move',
    finish: 'Finish',
  },
  heading: {
    segment: 'Segments',
    ticket: 'Tickets',
    deduction: 'Deductions',
    area: 'Extra areas',
  },
  add: {
    segment: 'Add segment',
    ticket: 'Add ticket',
    deduction: 'Deduction',
    area: 'Extra area',
  },
  count: counted,
  numbered: (name: string, number: number | string): string =>
    `${name} ${number}`,
  unnumbered: (position: number): string => `Load ${position}`,
  fresh: (noun: string): string => `New ${noun}`,
  done: 'Done',
  log: 'Log',
  paste: 'Paste list',
  editSetUp: 'Edit the set-up',
  atOwnRate: (name: string, rate: string): string =>
    `The crew is in ${name}, at its own ${rate}. Open it to change that.`,
  foldSetUp: 'Hide the set-up',
  runningTotal: (total: string): string => `Total ${total}`,
  oneOf: (number: number, count: number): string => `${number} of ${count}`,
  openFrom: (station: string): string => `From ${station}, open`,
  sides: (length: string, width: string): string => `${length} by ${width}`,
  sizeTwice: 'Give square yards, or a length and width, but not both.',
  reasons: 'A rejected load is Returned. Waste is Unused.',
  repeat: {
    title: (number: string): string =>
      `Ticket ${number} is already in the list`,
    message: (quantity: string): string =>
      `It has ${quantity}. Is this a correction, or another load?`,
    replace: 'Replace it',
    another: 'Add another load',
  },
  before: (station: string): string => `Before ${station}`,
  after: (station: string): string => `After ${station}`,
  belongsBefore: (ticket: string, station: string): string =>
    `Count ${ticket} in the check at ${station}`,
  moved: (name: string): string =>
    name === 'Move' ? 'Move reordered' : `${name} moved`,
  added: (name: string): string => `${name} added`,
  withDeductions: (count: number): string =>
    `Its ${count === 1 ? 'deduction' : `${count} deductions`} went too.`,
  reorder: 'In the order placed. Hold and drag to move one.',
  noneYet: 'None is entered yet.',
  linkedDeduction: 'ticket deduction',
  remove: 'Remove',
  more: 'More options',
  moveUp: 'Move up',
  moveDown: 'Move down',
  notPlaced: 'Not placed',
  notPlacedFrom: (ticket: string): string => `Not placed: ${ticket}`,
  notPlacedAmount: (quantity: string): string => `${quantity} not placed`,
  heavy: {
    title: (quantity: string, noun: string): string =>
      `${quantity} on one ${noun}?`,
    message: 'That is far more than a truck carries.',
  },
  mend: {
    point: (quantity: string): string => `Missing point? Use ${quantity}`,
    pounds: (tons: string): string => `Pounds? Use ${tons}`,
  },
  last: (quantity: string): string => `last ${quantity}`,
  net: (quantity: string): string => `Net ${quantity}`,
  leftOnTicket: (quantity: string): string =>
    `It cannot be more than the ${quantity} left on the ticket.`,
  belowDeducted: (quantity: string): string =>
    `It cannot be less than the ${quantity} marked not placed.`,
  full: (most: number, noun: string): string =>
    `A calculation holds ${most} ${noun}s at most`,
  fullAdvice: 'Save this one and start another with “New from this”.',
  removed: (name: string): string => `${name} removed`,
  changed: (name: string): string => `${name} changed`,
  dropped: (name: string): string => `${name} entry discarded`,
  notAdded: (name: string): string => `${name} not added`,
  finishFirst: 'Finish or close the open row first',
  columns: {
    label: 'Label',
    stations: 'Stations',
    width: 'Width',
    depth: 'Depth',
    rate: 'Rate',
    area: 'Area',
    theoretical: 'Theoretical',
    ticket: 'Ticket',
    quantity: 'Quantity',
    note: 'Note',
    reason: 'Reason',
    from: 'From',
    remark: 'Remark',
    size: 'Size',
    lift: 'Depth or rate',
  },
};
