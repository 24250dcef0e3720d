import { readdirSync, readFileSync } from 'node:fs';

import { splitList } from '@/features/yield/paste/domain/split';

import LISTS from '../fixtures/pasted-lists.json';
import { paste } from '../support/pasting';

const FOLDER = 'tests/fixtures/ticket-lists';
const LOADS = [21.62, 21.18, 21.81, 22.46, 20.92, 20.98];
const NUMBERS = ['481001', '481002', '481004', '481005', '481007', '481008'];

const list = (line, above = '', below = '') =>
  above +
  LOADS.map((tons, at) => line(NUMBERS[at], String(tons), at)).join('\n') +
  below;
const pounds = (tons) => Math.round(tons * 2000);
const numbersOf = ({ ticket }) => ticket.map(({ ticketNo }) => ticketNo);

test.each(readdirSync(FOLDER))('%s gives 128.97 tons unasked', (name) => {
  const preview = paste(readFileSync(`${FOLDER}/${name}`, 'utf8'));
  expect(preview).toMatchObject({ quantities: LOADS, net: 128.97 });
  expect(numbersOf(preview.confirm())).toEqual(
    name === 'quantities-only.txt' ? LOADS.map(() => '') : NUMBERS
  );
});

// Made-up lists, model-labelled. A null sum is one that only the user knows.
test.each(LISTS)(
  '$name is right, or asks',
  ({ text, unit, sum, mayAsk, taps }) => {
    const unanswered = paste(text, { unit });
    if (!unanswered.open) expect(unanswered.net.toFixed(2)).toBe(sum);
    if (!mayAsk) expect(unanswered.open).toBeUndefined();
    if (sum === null) return;
    const answered = paste(text, { unit, taps });
    expect(answered.open).toBeUndefined();
    expect(answered.net.toFixed(2)).toBe(sum);
  }
);

test.each(
  Object.entries({
    'no header': list((no, tons) => `${no},${tons}`),
    'quantity first': list((no, tons) => `${tons}\t${no}`),
    'a comma and a space': list((no, tons) => `${no}, ${tons}`),
    'every cell quoted': list(
      (no, tons) => `"${no}","${tons}"`,
      '"TICKET","NET_TONS"\n'
    ),
    'an unclosed quote': list(
      (no, tons, at) => `${no},${tons},${at ? '' : '"cold edge'}`,
      'Ticket,Tons,Note\n'
    ),
    'a title with a number': list(
      (no, tons) => `${no} ${tons}`,
      'SR 99 resurfacing\n'
    ),
    'a count as a title': list((_, tons) => tons, '6 loads tonight\n'),
    'job details above': list(
      (no, tons) => `${no},${tons}`,
      'Project,4412\nDate,1/6/2027\n\nTicket,Tons\n'
    ),
    'runs of spaces': list(
      (no, tons) => `${no}   ${tons}`,
      'Ticket No.  Net Tons\n'
    ),
    'a chatty message': list(
      (no, tons) => `Ticket #${no}: ${tons} tons`,
      'Here are the loads:\n',
      '\nTotal 128.97 tons'
    ),
    bullets: list((no, tons, at) => `${at + 1}. ${no} - ${tons}t`),
    'decimal commas in a message': list(
      (no, tons) => `${no} ${tons.replace('.', ',')}`
    ),
    'a wrapped line': '21.62 21.18 21.81 22.46 20.92\n20.98',
    'a sentence':
      'Tickets tonight: 21.62, 21.18, 21.81, 22.46, 20.92 and 20.98',
    'a sum': `${LOADS.join('+')}\nTotal 128.97`,
    'a dash with no spaces': list((no, tons) => `${no}-${tons}`),
    'copied chat messages': list(
      (no, tons) => `[1/6/27, 9:15 PM] Joe: ${no} ${tons}`
    ),
    'a subtotal and a repeated header': list(
      (no, tons, at) =>
        `${no},${tons}${at === 2 ? '\nSubtotal,64.61\nTicket,Tons' : ''}`,
      'Ticket,Tons\n',
      '\nSubtotal,64.36'
    ),
    'float noise': list(
      (no, tons) => `${no},${tons}0000000000001`,
      'Ticket,Tons\n'
    ),
    'pounds by suffix': list(
      (no, tons) => `${no} ${pounds(tons).toLocaleString('en-US')} lbs`
    ),
    'pounds by a unit column': list(
      (no, tons) => `${no},${pounds(tons)},LB`,
      'Ticket,Qty,UOM\n'
    ),
    'pounds with a total': list(
      (no, tons) => `${no},${pounds(tons)}`,
      'Ticket,Net\n',
      '\nTotal,"257,940"'
    ),
    'old Mac line ends': list((no, tons) => `${no},${tons}`).replaceAll(
      '\n',
      '\r'
    ),
  })
)('reads %s unasked', (_name, text) => {
  expect(paste(text)).toMatchObject({ open: undefined, quantities: LOADS });
});

test('keeps leading zeros and notes', () => {
  const { ticket } = paste(
    'Ticket\tTons\tNote\n00412\t21.62\tcold edge'
  ).confirm();
  expect(ticket).toMatchObject([
    { ticketNo: '00412', quantity: 21.62, note: 'cold edge' },
  ]);
});

test('converts metric only when told to', () => {
  // 20 t is 44092.45 lb, and a cubic yard is 0.764555 m³.
  const tonnes = 'Ticket,Net (Mg)\n1,20';
  expect(paste(tonnes).open.text).toContain('metric tons');
  expect(paste(tonnes, { taps: ['Metric tons'] }).quantities).toEqual([22.046]);
  expect(
    paste('7 m3', { unit: 'cy', taps: ['Cubic meters'] }).quantities
  ).toEqual([9.156]);
});

test('a decimal comma with three places is asked about', () => {
  const text = 'Ticket;Tons\n501;21,620';
  expect(paste(text, { taps: ['Pounds'] }).quantities).toEqual([10.81]);
  expect(paste(text, { taps: ['Tons: 21,620 is 21.620'] }).quantities).toEqual([
    21.62,
  ]);
});

test('shows how far a total is from the sum', () => {
  expect(paste('20.10\n20.20\nTotal 60.60').open.text).toMatch(
    /60\.60.*40\.30: 20\.30 less/
  );
});

test('the columns and the unit can be changed', () => {
  const text = 'Ticket,Truck,Tons,Billed\n7001,14,21.62,22\n7002,15,21.18,21';
  const rows = paste(text, {
    taps: [{ quantity: '3' }, { ticket: '1' }],
  }).confirm();
  expect(rows.ticket).toMatchObject([
    { ticketNo: '14', quantity: 22 },
    { ticketNo: '15', quantity: 21 },
  ]);
  expect(paste(text, { taps: [{ 'unit=tons': 'tonnes' }] }).quantities).toEqual(
    [23.832, 23.347]
  );
});

test('unticking the last row of a kind does not bring back another kind', () => {
  const text = 'Ticket,Tons,Mix\n7001,21.62,Base\n7002,21.18,Top';
  expect(
    paste(text, { taps: [['Base'], { tap: '21.62' }] }).quantities
  ).toEqual([]);
});

test('a few answers settle 100 tickets on one line', () => {
  const text = Array.from(
    { length: 100 },
    (_, at) => `Joe ${481_001 + at} 21.50`
  ).join(' ');
  expect(paste(text, { taps: ['Load'] })).toMatchObject({
    open: undefined,
    net: 2150,
  });
});

test('one answer settles 500 lines', () => {
  const text = Array.from({ length: 500 }, () => 'Joe brought 21.50').join(
    '\n'
  );
  expect(paste(text, { taps: ['Load'] })).toMatchObject({
    open: undefined,
    net: 10_750,
  });
});

test.each([
  ['ticket numbers', '7003 22.46\n7002 21.18\n7001 21.62'],
  ['times, over midnight', '12:10 AM 22.46\n11:55 PM 21.18\n11:40 PM 21.62'],
  [
    'times, against the numbers',
    'Ticket,Time,Tons\n7001,21:30,22.46\n7002,21:20,21.18\n7003,21:10,21.62',
  ],
  ['nothing, over midnight', '23:40 21.62\n23:55 21.18\n00:10 22.46'],
])('puts the oldest first, going by %s', (_name, text) => {
  expect(paste(text).quantities).toEqual([21.62, 21.18, 22.46]);
});

describe('deductions', () => {
  test('waste and credits are tied to their tickets', () => {
    const { ticket, deduction } = paste(
      'Ticket,Tons,Waste\n7001,21.62,1.5\n7002,21.18,0\n7002,-2,\n7009,(3.00),'
    ).confirm();
    expect(deduction).toMatchObject([
      { quantity: 1.5, ticketId: ticket[0].id, reason: 'unused' },
      { quantity: 2, ticketId: ticket[1].id },
      { quantity: 3, ticketId: null },
    ]);
  });

  test('one larger than its ticket stands alone', () => {
    const { deduction } = paste(
      'Ticket,Tons\n7001,21\n7002,5\n7002,-6'
    ).confirm();
    expect(deduction).toMatchObject([{ quantity: 6, ticketId: null }]);
  });

  test('an exported spreadsheet comes back with its reasons and notes', () => {
    const { text } = LISTS.find(({ name }) => name === 'export');
    const { ticket, deduction } = paste(text).confirm();
    expect(ticket).toMatchObject([
      { ticketNo: '0411', quantity: 20.1 },
      { ticketNo: '0412', quantity: 20.2, note: '=cold edge' },
      { ticketNo: '', quantity: 20.3 },
    ]);
    expect(deduction).toMatchObject([
      {
        quantity: 3,
        reason: 'returned',
        ticketId: ticket[1].id,
        note: 'rejected, cold',
      },
      { quantity: 1, reason: 'unused', ticketId: null },
    ]);
  });
});

describe('a longer list of the same day', () => {
  const early = 'Ticket,Tons,Waste\n0701,21.62,1.5\n0702,21.18,\n0709,-3,';
  const rows = () => paste(early).confirm();

  test('adds only its new tickets and deductions', () => {
    const later = paste(`${early.replaceAll('\n0', '\n')}\n703,21.81,0.5`, {
      rows: rows(),
    });
    expect(later).toMatchObject({
      open: undefined,
      quantities: [21.81, -0.5],
      already: 2,
      net: 21.31,
    });
  });

  test.each([
    ['Use the list’s', [21.62, 20], -1.18],
    ['Keep mine', [21.62, 21.18], 0],
    ['Count both', [21.62, 21.18, 20], 20],
  ])('asks about a changed weight: %s', (answer, quantities, net) => {
    const text = early.replace('21.18', '20');
    expect(paste(text, { rows: rows() }).open.text).toContain(
      '0702: 21.18 here, 20.00 in the list'
    );
    const later = paste(text, { rows: rows(), taps: [answer] });
    expect(later.net).toBe(net);
    expect(later.confirm().ticket.map(({ quantity }) => quantity)).toEqual(
      quantities
    );
  });

  test('replaces waste that has grown, when told to', () => {
    const later = paste(early.replace('1.5', '2'), {
      rows: rows(),
      taps: ['Use the list’s'],
    });
    expect(later.net).toBe(-0.5);
    expect(later.confirm().deduction).toMatchObject([
      { quantity: 2 },
      { quantity: 3 },
    ]);
  });

  test.each([
    ['Already here', [10, 9]],
    ['New: add', [10, 10, 10, 9]],
  ])('asks about loads with no numbers: %s', (answer, quantities) => {
    const given = {
      unit: 'cy',
      rows: paste('10\n10', { unit: 'cy' }).confirm(),
    };
    expect(
      paste('10\n10\n10\n9', { ...given, taps: [answer] }).quantities
    ).toEqual(quantities);
  });
});

test.each([
  [' \n', 'no text'],
  ['see you at six', 'with a number'],
  ['21.5,'.repeat(140_000), 'more than 500'],
  ['x'.repeat(1_000_001), 'over 1 MB'],
])('refusal %#', (text, cause) => {
  expect(splitList(text)._unsafeUnwrapErr()).toContain(cause);
});
