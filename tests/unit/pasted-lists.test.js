import { readdirSync, readFileSync } from 'node:fs';

import fc from 'fast-check';

import { shapeOf } from '@/features/yield/domain/paste/list-shape';
import { previewOf } from '@/features/yield/domain/paste/preview';

const FOLDER = 'tests/fixtures/ticket-lists';
const LOADS = [21.62, 21.18, 21.81, 22.46, 20.92, 20.98];
const NUMBERS = ['481001', '481002', '481004', '481005', '481007', '481008'];

const read = (text, unit = 'tons', picks = {}) =>
  shapeOf(text).match(
    (shape) => previewOf(shape, unit, picks),
    (refusal) => ({ refusal })
  );
const quantities = (preview) =>
  preview.tickets?.map(({ quantity }) => quantity);
const unread = ({ leftOut }) =>
  leftOut.filter(({ expected }) => !expected).map(({ line }) => line.number);
const list = (line, above = '', below = '') =>
  above +
  LOADS.map((tons, index) => line(NUMBERS[index], String(tons), index)).join(
    '\n'
  ) +
  below;
const pounds = (tons) => Math.round(tons * 2000);
const grouped = (tons) => pounds(tons).toLocaleString('en-US');
const comma = (tons) => tons.replace('.', ',');

test.each(readdirSync(FOLDER))('%s gives six loads and 128.97 tons', (name) => {
  const preview = read(readFileSync(`${FOLDER}/${name}`, 'utf8'));
  expect(quantities(preview)).toEqual(LOADS);
  expect(preview.sum).toBe(128.97);
  expect(unread(preview)).toEqual(name === 'one-bad-line.csv' ? [4] : []);
  if (name !== 'quantities-only.txt') {
    expect(preview.tickets.map(({ ticketNo }) => ticketNo)).toEqual(NUMBERS);
  }
});

test.each(
  Object.entries({
    'no header': list((no, tons) => `${no},${tons}`),
    'quantity first': list((no, tons) => `${tons}\t${no}`),
    'a comma and a space': list((no, tons) => `${no}, ${tons}`),
    pipes: list(
      (no, tons) => `| ${no} | ${tons} |`,
      '| Ticket | Tons |\n|---|---|\n'
    ),
    'every cell quoted': list(
      (no, tons) => `"${no}","${tons}"`,
      '"TICKET","NET_TONS"\n'
    ),
    'an unclosed quote': list(
      (no, tons, at) => `${no},${tons},${at ? '' : '"cold'}`,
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
    'a header in a message': list(
      (no, tons) => `${no}   ${tons}`,
      'Ticket No.  Net Tons\n'
    ),
    'a chatty message': list(
      (no, tons) => `Ticket #${no}: ${tons} tons`,
      'Here are the loads:\n',
      '\nTotal 128.97 tons'
    ),
    bullets: list((no, tons, at) => `${at + 1}. ${no} - ${tons}t`),
    'decimal commas in a message': list((no, tons) => `${no} ${comma(tons)}`),
    'decimal commas alone': list((_, tons) => comma(tons)),
    'three decimals after a comma': list(
      (no, tons) => `${no};${comma(tons)}0`,
      'ticket;tons\n'
    ),
    'a wrapped line': '21.62 21.18 21.81 22.46 20.92\n20.98',
    'two even lines': '21.62, 21.18, 21.81\n22.46, 20.92, 20.98',
    'a sentence':
      'Tickets tonight: 21.62, 21.18, 21.81, 22.46, 20.92 and 20.98',
    'a sum': `${LOADS.join('+')}\nTotal 128.97`,
    'words before the first load': list(
      (_, tons) => tons,
      'Here are the tickets: '
    ),
    'a dash with no spaces': list((no, tons) => `${no}-${tons}`),
    brackets: list((no, tons) => `#${no} (${tons} tons)`),
    'copied chat messages': list(
      (no, tons) => `[1/6/27, 9:15 PM] Joe: ${no} ${tons}`
    ),
    'a job total and a count': list(
      (no, tons) => `${no}\t${tons}`,
      '',
      '\nJob Total\t128.97\n6 loads\t128.97'
    ),
    'this load beside an accumulated one': list(
      (no, tons, at) => `${no},${tons},${21 * (at + 1)}`,
      'Ticket,This Load,Acc. Tons\n'
    ),
    'one line': LOADS.join(', '),
    'an unlabelled total': list((_, tons) => tons, '', '\n128.97'),
    'a total with no ticket number': list(
      (no, tons) => `${no}\t${tons}`,
      '',
      '\n\t128.97'
    ),
    'a subtotal and a repeated header': list(
      (no, tons, at) =>
        `${no},${tons}${at === 2 ? '\nSubtotal,64.61\nTicket,Tons' : ''}`,
      'Ticket,Tons\n'
    ),
    'a total under another name': list(
      (no, tons) => `${no},${tons}`,
      '',
      '\nSuma,128.97'
    ),
    'float noise': list(
      (no, tons) => `${no},${tons}0000000000001`,
      'Ticket,Tons\n'
    ),
    'pounds by suffix': list((no, tons) => `${no} ${grouped(tons)} lbs`),
    'pounds by a unit column': list(
      (no, tons) => `${no},${pounds(tons)},LB`,
      'Ticket,Qty,UOM\n'
    ),
    'net in both units': list(
      (no, tons) => `${no},${pounds(tons)},${tons}`,
      'Ticket,Net lb,Net tons\n'
    ),
    'load numbers and times': list(
      (no, tons, at) => `${at + 1}\t${no}\t9:${at}5 PM\t${tons}`
    ),
    'old Mac line ends': list((no, tons) => `${no},${tons}`).replaceAll(
      '\n',
      '\r'
    ),
  })
)('reads %s', (_name, text) => {
  expect(quantities(read(text))).toEqual(LOADS);
  expect(unread(read(text))).toEqual([]);
});

test('keeps leading zeros and notes', () => {
  expect(read('Ticket\tTons\tNote\n00412\t21.62\tcold edge').tickets).toEqual([
    { ticketNo: '00412', quantity: 21.62, note: 'cold edge' },
  ]);
});

test('a count of trucks, a gross and a tare are not loads', () => {
  expect(quantities(read('3 trucks\n10\n10\n9', 'cy'))).toEqual([10, 10, 9]);
  expect(
    quantities(read('Ticket 481001\nGross 35.12\nTare 13.50\nNet 21.62'))
  ).toEqual([21.62]);
});

test('a last concrete load that happens to equal the others is a load', () => {
  expect(quantities(read('5\n5\n10', 'cy'))).toEqual([5, 5, 10]);
});

describe('asks, and reads nothing, when', () => {
  test('unlabelled figures look like pounds', () => {
    const text = list((no, tons) => `${no} ${pounds(tons)}`);
    expect(read(text)).toMatchObject({ question: 'unit', tickets: [] });
    expect(quantities(read(text, 'tons', { unit: 'lb' }))).toEqual(LOADS);
  });

  test('two columns could be the load', () => {
    const text = list((no, tons) => `${no},${tons},13.7`);
    expect(read(text)).toMatchObject({ question: 'column', tickets: [] });
    expect(quantities(read(text, 'tons', { column: 1 }))).toEqual(LOADS);
  });

  test.each([
    ['Ticket,Gross tons\n1,35.32\n2,34.99', 'tons', 'column'],
    ['Ticket,Running tons\n1,21.62\n2,42.80', 'tons', 'column'],
    ['5501 10 4.5\n5502 10 5.0\n5503 9 4.5', 'cy', 'column'],
    ['Ticket,Load,Delivered CY\n1,4,4\n2,4,8\n3,4,12', 'cy', 'column'],
    ['Ticket,Net (MT)\n1,19.6\n2,19.2', 'tons', 'otherUnit'],
    ['Ticket,CY\n1,9\n2,9', 'tons', 'otherUnit'],
    ['Ticket,Tons\n1,9\n2,9', 'cy', 'otherUnit'],
    ['Ticket,Net kg\n1,19613\n2,19214', 'tons', 'otherUnit'],
    ['Ticket;Net lb\n1;43.240\n2;42.360', 'tons', 'unit'],
  ])('%j is pasted for %s', (text, unit, question) => {
    expect(read(text, unit)).toMatchObject({ question, tickets: [] });
  });
});

test.each([
  [
    'a voided ticket with a weight',
    'Ticket,Tons,Status\n1,21.62,\n2,21.18,Void\n3,20,',
  ],
  [
    'a rejected load',
    'Ticket,Tons,Note\n1,21.62,\n2,21.18,Rejected - cold\n3,20,',
  ],
  [
    'a load ticked as void',
    'Ticket,Net Tons,Void\n1,21.62,N\n2,21.18,Y\n3,20,N',
  ],
  ['a fraction', '21.62\n20\n9 1/2'],
  ['a decimal comma cut in two', 'Ticket,Tons\n1,21.62\n2,21,18\n3,20'],
  [
    'a quoted decimal comma between commas',
    'Ticket,Tons\n1,21.62\n2,"21,18"\n3,20',
  ],
  ['a negative quantity', 'Ticket,Tons\n1,21.62\n2,-21.18\n3,20'],
  ['a blank quantity', 'Ticket,Tons\n1,21.62\n2,\n3,20'],
  ['a line in another unit', 'Tons\n21.62\n42360 lb\n20'],
])('names %s as not read', (_name, text) => {
  expect(unread(read(text))).toEqual([3]);
  expect(quantities(read(text))).toEqual([21.62, 20]);
});

test.each([
  [' \n', 'empty'],
  ['see you at six', 'noQuantities'],
  ['1,9\n2,9\n3,10', 'commas'],
  ['21.62\n'.repeat(5000), 'tooMany'],
  ['x'.repeat(1_000_001), 'tooLarge'],
])('refusal %#', (text, refusal) => expect(read(text)).toEqual({ refusal }));

test('any ordinary table gives its own loads', () => {
  const loads = fc.array(fc.integer({ min: 500, max: 3000 }), {
    minLength: 1,
    maxLength: 30,
  });
  const form = fc.record({
    separator: fc.constantFrom(',', ';', '\t', ' ', ' | '),
    end: fc.constantFrom('\n', '\r\n', '\n\n'),
    title: fc.boolean(),
    header: fc.boolean(),
    total: fc.boolean(),
  });
  fc.assert(
    fc.property(
      loads,
      form,
      (hundredths, { separator, end, title, header, total }) => {
        const rows = hundredths.map((load, index) => [
          7001 + index,
          (load / 100).toFixed(2),
        ]);
        const lines = [
          title && ['Night paving'],
          header && ['Ticket', 'Tons'],
          ...rows,
          total && ['TOTAL', '999.00'],
        ];
        const text = lines
          .filter(Boolean)
          .map((cells) => cells.join(separator))
          .join(end);
        expect(quantities(read(text))).toEqual(
          hundredths.map((load) => load / 100)
        );
      }
    )
  );
});

test('any text is read without throwing, and every line is accounted for', () => {
  const piece = fc.constantFrom(
    '21.62',
    '481001',
    '7',
    ',',
    ';',
    '\t',
    ' ',
    '\n',
    '\n',
    '"',
    'tons',
    'lb',
    'Ticket',
    'Total',
    '-',
    'é'
  );
  fc.assert(
    fc.property(fc.string({ unit: piece, maxLength: 30 }), (text) => {
      const shape = shapeOf(text).unwrapOr(null);
      const preview = shape && previewOf(shape, 'tons');
      if (!preview || preview.question) return;
      expect(preview.tickets.length + preview.leftOut.length).toBe(
        shape.lines.length
      );
      expect(
        preview.tickets.every(({ quantity }) => quantity > 0 && quantity <= 1e6)
      ).toBe(true);
    }),
    { numRuns: 1500 }
  );
});
