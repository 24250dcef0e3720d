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
const quantitiesOf = ({ ticket }) => ticket.map(({ quantity }) => quantity);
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
    if (!unanswered.step) expect(unanswered.net.toFixed(2)).toBe(sum);
    if (!mayAsk) expect(unanswered.step).toBeUndefined();
    if (sum === null) return;
    const { step, steps, net } = paste(text, { unit, taps });
    expect([step, net.toFixed(2)]).toEqual([undefined, sum]);
    expect(steps.filter((one) => one !== 'review').length).toBeLessThan(3);
  }
);

test.each(
  Object.entries({
    'a truck and a ticket': list(
      (no, tons, at) => `Tkt ${no} Trk ${12 + at} ${tons} tn`
    ),
    'a truck first': list(
      (no, tons, at) => `Truck ${12 + at} ticket ${no} ${tons}`
    ),
    'a truck alone': list((_, tons, at) => `Truck ${20 + at} - ${tons}`),
    'numbered loads': list((_, tons, at) => `Load ${at + 1} ${tons}`),
    'one weight in three units': list(
      (no, tons) =>
        `${no},${pounds(tons)},${tons},${(tons * 0.90718474).toFixed(2)}`,
      'Ticket,Net lb,Net tons,Net Mg\n'
    ),
    'a date with no year': list((_, tons, at) => `1/11 9:1${at} PM ${tons}`),
    'an unlabelled sum': list(
      (no, tons) => `${no},1/12/27,${tons}`,
      'Ticket,Date,Tons\n',
      '\n,,128.97'
    ),
    'a mix with a space': list((no, tons) => `${no} SP 12.5 ${tons}`),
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
  expect(paste(text)).toMatchObject({ step: undefined, quantities: LOADS });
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
  expect(paste(tonnes).step.text).toContain('metric tons');
  expect(paste(tonnes, { taps: ['Metric tons'] }).quantities).toEqual([22.046]);
  expect(
    paste('7 m3', { unit: 'cy', taps: ['Cubic meters'] }).quantities
  ).toEqual([9.156]);
});

test('a decimal comma with three places is asked about', () => {
  const text = 'Ticket;Tons\n501;21,620';
  expect(paste(text, { taps: ['Pounds'] }).quantities).toEqual([10.81]);
  expect(paste(text, { taps: ['It is 21.620'] }).quantities).toEqual([21.62]);
});

test('a total that the loads do not add up to is shown', () => {
  expect(paste('20.10\n20.20\nTotal 60.60')).toMatchObject({
    step: 'review',
    doubted: [3],
    net: 40.3,
  });
});

test('the column and its unit are one choice, and the rows another', () => {
  const text =
    'Ticket,Net kg,Billed kg,Mix\n7001,20000,20100,A\n7002,21000,21100,B\nthanks';
  const taps = ['Net kg (20000) · Kilograms', 'Mix: A', 'Count the', 'Done'];
  expect(paste(text, { taps })).toMatchObject({
    steps: ['quantity', 'kind', 'review'],
    net: 22.046,
  });
});

test('two taps settle 500 lines, or 100 tickets on one line', () => {
  const taps = [{ tap: '21.50' }, 'Same', 'Done'];
  const lines = Array.from({ length: 500 }, (_, at) => `Silo ${at % 9} 21.50`);
  expect(paste(lines.join('\n'), { taps }).net).toBe(10_750);
  const run = Array.from(
    { length: 100 },
    (_, at) => `Joe ${481_001 + at} 21.50`
  );
  expect(paste(run.join(' '), { taps }).confirm().ticket).toHaveLength(100);
});

describe('other words', () => {
  const five =
    '48101 21.62\n48102 22.10\n48103 20.95\n48104 21.48\n48105 22.31';

  test.each(['48104 was rejected', 'the 21.48 went to Bob'])(
    '“%s” unticks the load that it names',
    (remark) => {
      const text = `${five}\n${remark}`;
      expect(paste(text)).toMatchObject({
        step: 'review',
        doubted: [4, 6],
        net: 86.98,
      });
      expect(paste(text, { taps: [{ tap: '21.48' }] }).net).toBe(108.46);
    }
  );

  test('a count of loads adds nothing until it is tapped', () => {
    const [text, unit] = ['3 loads of 10 yds', 'cy'];
    expect(paste(text, { unit })).toMatchObject({ step: 'review', net: 0 });
    const taps = [{ tap: '10 yds' }, '3 × 10'];
    expect(paste(text, { unit, taps }).quantities).toEqual([10, 10, 10]);
  });

  test('one answer covers only the lines with the same words', () => {
    const text = five
      .replace(/$/gm, ' ok')
      .replace('21.48 ok', '21.48 too cold turned away');
    expect(
      paste(text, { taps: [{ tap: '21.62' }, 'Same for 3'] })
    ).toMatchObject({ doubted: [1, 2, 3, 4, 5], net: 86.98 });
  });

  test('one answer leaves out a load that another line names', () => {
    const text = `${five.replace(/ /g, ' Joe ')}\n48104 21.48 was rejected`;
    expect(paste(text, { taps: [{ tap: '21.62' }, 'Same'] }).net).toBe(86.98);
  });

  test('one answer unticks the loads under a heading', () => {
    const text = 'Base\n20.10\n20.20\nSurface\n20.30\n20.40';
    expect(
      paste(text, { taps: ['Done', { tap: '20.30' }, 'Same for 1'] }).net
    ).toBe(40.3);
  });

  test('a scale printout takes one step, and keeps its ticket numbers', () => {
    const text =
      'Ticket 48101\nGross 70640 lb\nTare 27400 lb\nNet 43240 lb\n\nTicket 48102\nGross 69760 lb\nTare 27400 lb\nNet 42360 lb';
    const preview = paste(text, {
      taps: [{ tap: '43240 lb' }, 'Same', 'Done'],
    });
    expect(preview).toMatchObject({
      steps: ['review'],
      doubted: [2, 3, 4, 7, 8, 9],
      net: 42.8,
    });
    expect(numbersOf(preview.confirm())).toEqual(['48101', '48102']);
  });

  test('a weight twice by chance counts, and a list twice does not', () => {
    expect(paste('21.62\n21.48\n21.48\n21.62\n21.48\n20.01')).toMatchObject({
      step: undefined,
      net: 127.69,
    });
    const { lines, net } = paste('21.62\n21.48\n20.01\n'.repeat(2));
    expect(net).toBe(63.11);
    expect(lines.map(({ cells }) => cells[0].ticked)).toEqual([
      true,
      true,
      true,
      false,
      false,
      false,
    ]);
  });
});

describe('a number among words', () => {
  test('does not take the place of the ticket’s', () => {
    const text =
      'Ticket 771201 Truck 114 21.51 tons of 550\nTicket 771204 Truck 88 22.10 tons of 550';
    const preview = paste(text, {
      taps: [{ tap: '21.51 tons' }, 'Same', 'Done'],
    });
    expect(preview.net).toBe(43.61);
    expect(numbersOf(preview.confirm())).toEqual(['771201', '771204']);
  });

  test('is like the others on its line only at about their size', () => {
    const text = '21.51, 22.10, 20.95 = 64.56';
    const taps = [{ tap: '21.51' }, 'Same for 2', 'Done'];
    expect(paste(text, { taps }).net).toBe(64.56);
  });

  test.each([
    ['Truck 12 10 yds\nTruck 15 10 yds\nTruck 9 brought 8 yds', '8 yds', 'cy'],
    ['21.62\n48104 weighed 43,560', '43,560', 'tons'],
  ])('is not like a truck’s or a ticket’s: %j', (text, tap, unit) => {
    expect(paste(text, { unit, taps: [{ tap }] }).buttons.join()).not.toMatch(
      /Same/
    );
  });

  test.each([
    ['Truck 14 46,200 lbs\nTruck 9 44,000 lbs', 'tons', 45.1],
    ['Truck 38 7 1/2 yds\nTruck 9 10 yds', 'cy', 17.5],
    ['Load 2 10 yds\nLoad 3 9 1/2 yds', 'cy', 19.5],
  ])('counts after a truck’s or a load’s: %j', (text, unit, net) => {
    expect(paste(text, { unit })).toMatchObject({ step: undefined, net });
  });

  test('is not offered as a deduction where its load is not counted', () => {
    const text = '48101 21.62\n48102 22.10 rejected\n48103 21.02';
    expect(paste(text, { taps: [{ tap: '22.10' }] }).buttons).not.toContain(
      'Deduct it'
    );
  });

  test('comes off the ticket that it names, and doubts no other', () => {
    const text = '9001 10\n9002 10\n9002 returned 2 yds';
    const taps = [
      { tap: '10', line: 2 },
      { tap: '2 yds' },
      'Deduct it',
      'Done',
    ];
    expect(paste(text, { unit: 'cy', taps }).net).toBe(18);
    expect(
      paste('9001 10\n9002 10\n9003 10 cold joint', { unit: 'cy' })
    ).toMatchObject({ doubted: [3], net: 20 });
  });

  test('counts as a load where its dash was a bullet', () => {
    const taps = [{ tap: '-21.51' }, 'Count it as a load', 'Same', 'Done'];
    expect(paste('-21.51\n-22.10\n-20.95', { taps }).net).toBe(64.56);
  });
});

describe('a table', () => {
  test.each([
    [
      'Ticket,Tons,Waste,Net Tons\n7001,21.51,0,21.51\n7002,21.40,5.00,16.40',
      { taps: ['Net Tons (16.40)'] },
      37.91,
    ],
    [
      'Ticket,Tons Wasted,Tons Placed\n7001,0,21.51\n7002,0.50,21.90',
      {},
      43.41,
    ],
    [
      'Ticket,Returned,Net CY\n7001,0,10\n7002,0,10\n7003,3,7',
      { unit: 'cy' },
      27,
    ],
  ])('asks before it takes waste off what may be net: %j', (text, how, net) => {
    expect(paste(text, how)).toMatchObject({ step: 'review', net });
  });

  test.each([
    ['wrong lane', 21.62],
    ['dumped shoulder', 21.62],
    ['left lane', 43.1],
    ['NB ramp', 43.1],
  ])('with the note %j counts %d', (note, net) => {
    const text = `Ticket,Tons,Comments\n7001,21.62,\n7002,21.48,${note}`;
    expect(paste(text).net).toBe(net);
  });

  test('takes no load numbers for loads, with a total under them', () => {
    const text =
      'Load,Ticket,Tons\n1,7001,21.62\n2,7002,22.10\n3,7003,21.48\n,Total,65.20';
    expect(paste(text)).toMatchObject({ step: undefined, net: 65.2 });
  });

  test('takes off waste that is given in pounds', () => {
    const text = 'Ticket,Tons,Waste (lbs)\n7001,21.51,0\n7002,22.00,1000';
    expect(paste(text, { taps: ['Pounds'] }).net).toBe(43.01);
  });

  test('asks between the net and what was placed', () => {
    const text = 'Ticket,Net Tons,Placed\n7001,21.51,21.51\n7002,22.00,11.00';
    expect(paste(text).buttons).toEqual(['Net Tons (22.00)', 'Placed (11.00)']);
    expect(paste(text, { taps: ['Placed'] }).net).toBe(32.51);
  });

  test.each([
    ['Tons Placed', ''],
    ['Accepted', '0'],
  ])('asks about a column %s that has %j for a load', (name, field) => {
    const text = `Ticket,Net Tons,${name}\n7001,21.72,21.72\n7002,21.98,21.98\n7003,21.38,${field}`;
    expect(paste(text).steps).toEqual(['quantity']);
    expect(paste(text, { taps: [name] }).net).toBe(43.7);
  });

  test('asks which of a scale’s G, T and N is the load', () => {
    const text =
      '90311  35.62 G  14.00 T  21.62 N\n90312  36.05 G  14.05 T  22.00 N';
    expect(paste(text, { taps: ['Column 4'] })).toMatchObject({
      steps: ['quantity'],
      net: 43.62,
    });
  });

  test.each(['US Tons', 'short tons', 'NT'])('reads a weight in %s', (unit) => {
    const text = `Ticket\tNet\n90311\t21.62 ${unit}\n90312\t22.00 ${unit}`;
    expect(paste(text)).toMatchObject({ step: undefined, net: 43.62 });
  });

  test('asks about a flag headed Truck Rejected', () => {
    const text = 'Ticket,Tons,Truck Rejected\n90311,21.62,No\n90312,22.00,Yes';
    expect(paste(text, { taps: ['Truck Rejected: No', 'Count the'] }).net).toBe(
      21.62
    );
  });

  test('offers a column of tons that is too heavy for one truck', () => {
    const text = 'Truck,Loads,Tons\n114,3,68.70\n88,3,69.30\n90,3,69.90';
    expect(paste(text).buttons).toContain('Tons (68.70)');
  });

  test('names each kind whole, however long its first parts', () => {
    const kind =
      'E4U21 SR 710 Widening from the county line,SP-12.5 TL-C PG 76-22';
    const text = `Ticket,Job,Mix,Status,Sublot,Tons\n7001,${kind},Delivered,1,21.5\n7002,${kind},Rejected,1,21.6\n7003,I-95,SP-12.5 TL-C PG 76-22,Delivered,2,21.7\n7004,I-95,FC-5,Delivered,3,21.8`;
    expect(paste(text).buttons[1]).toMatch(
      /^E4U21.*… · SP-12.5 TL-C PG 76-22 · Rejected \(1\)$/
    );
  });

  test('takes no load numbers for yards, though one is missing', () => {
    const text =
      'Ticket,Load,Batch Size\n771201,1,10\n771202,2,10\n771204,4,10';
    expect(paste(text, { unit: 'cy', taps: ['Batch Size'] })).toMatchObject({
      step: undefined,
      net: 30,
    });
  });

  test('asks about a job’s code with no header', () => {
    const text = '48101\tT5741\t21.5\n48102\tT5741\t22.1\n48103\tT5802\t21.8';
    expect(paste(text, { taps: ['T5741', 'Count the'] }).net).toBe(43.6);
  });

  test.each([
    ['Truck Type', 'Quad', 'Tri-axle'],
    ['Inspector', 'KL', 'JD'],
    ['Plate', 'KX 101', 'KX 207'],
    ['Fee', '0', '12.50'],
    ['Remarks', 'checked', 'checked'],
    ['Running Total', '21.62', '42.80'],
    ['Loaded', '6/30/2026 23:40', '7/1/2026 00:02'],
  ])('does not ask about %s', (name, one, other) => {
    const text = `Ticket,Tons,${name}\n7001,21.62,${one}\n7002,21.18,${other}`;
    expect(paste(text)).toMatchObject({ step: undefined, net: 42.8 });
  });

  test('takes Load beside Order Qty, and gross less tare', () => {
    const order =
      'Ticket,Load,Order Qty\n601,10,38\n602,10,38\n603,10,38\n604,8,38';
    expect(paste(order, { unit: 'cy' })).toMatchObject({
      step: undefined,
      net: 38,
    });
    expect(
      paste('Ticket,Gross,Tare\n501,36.20,14.10\n502,35.50,14.00')
    ).toMatchObject({ step: undefined, quantities: [22.1, 21.5] });
  });

  test('asks once about columns that split the rows alike', () => {
    const text =
      'Ticket,Mix Code,Description,Formula,Tons\n1,S95,Surface,F1,20\n2,B25,Base,F2,21\n3,S95,Surface,F1,22';
    expect(paste(text).buttons).toEqual(['S95 (2)', 'B25 (1)', 'Count all']);
    expect(paste(text, { taps: ['S95', 'Count the'] })).toMatchObject({
      steps: ['kind'],
      net: 42,
    });
  });

  test('asks about another shift, and keeps each night whole', () => {
    const text =
      'Ticket,Loaded,Tons\n1,6/14/26 23:40,20\n2,6/15/26 00:10,21\n3,6/15/26 22:00,22';
    expect(paste(text).buttons).toEqual([
      '6/14/26 23:40 (2)',
      '6/15/26 22:00 (1)',
      'Count all',
    ]);
  });
});

test.each([
  ['ticket numbers', '7003 22.46\n7002 21.18\n7001 21.62'],
  ['times, over midnight', '12:10 AM 22.46\n11:55 PM 21.18\n11:40 PM 21.62'],
  [
    'times, against the numbers',
    'Ticket,Time,Tons\n7001,21:30,22.46\n7002,21:20,21.18\n7003,21:10,21.62',
  ],
  [
    'times, sorted by truck',
    'Truck,Time,Tons\n1,12:55,21.18\n2,11:40,21.62\n2,1:20,22.46',
  ],
  [
    'numbers, sorted by truck',
    'Truck,Ticket,Tons\n1,502,21.18\n2,501,21.62\n2,503,22.46',
  ],
  ['nothing, over midnight', '23:40 21.62\n23:55 21.18\n00:10 22.46'],
])('puts the oldest first, going by %s', (_name, text) => {
  expect(quantitiesOf(paste(text).confirm())).toEqual([21.62, 21.18, 22.46]);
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
      'Ticket,Tons\n7001,21\n7002,15\n7002,-16'
    ).confirm();
    expect(deduction).toMatchObject([{ quantity: 16, ticketId: null }]);
  });

  test('an exported spreadsheet comes back with its reasons and notes', () => {
    const { text, taps } = LISTS.find(({ name }) => name === 'export');
    const { ticket, deduction } = paste(text, { taps }).confirm();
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
        note: 'Returned · rejected, cold',
      },
      { quantity: 1, reason: 'unused', ticketId: null },
    ]);
  });
});

test.each([
  [' \n', 'no text'],
  ['see you at six', 'with a number'],
  ['21.5,'.repeat(140_000), 'more than 500'],
  ['21.5 '.repeat(48_000), 'more than 500'],
  ['x'.repeat(1_000_001), 'over 1 MB'],
])('refusal %#', (text, cause) => {
  expect(splitList(text)._unsafeUnwrapErr()).toContain(cause);
});

test.each([
  ['FPN', '437341-1-52-01', '440900-1-52-01'],
  ['Control', '0015-01-123', '0015-01-124'],
  ['Proj No', 'T5712', 'T5800'],
  ['Acct #', '2201', '2207'],
  ['Prod', '125', '95'],
])('a column of codes headed %s asks which rows count', (name, ours, other) => {
  const text = `Ticket,Net Tons,${name}\n48101,21.50,${ours}\n48102,22.10,${other}\n48103,21.83,${ours}`;
  const own = paste(text).buttons.find((label) => label.includes(ours));
  expect(paste(text, { taps: [own, 'Count the ticked'] }).net).toBe(43.33);
});

test('one sender’s remark puts only itself in doubt, and what it names', () => {
  const { doubted, net } = paste(
    ['Load 1 21.62', 'Load 2 21.18', 'Load 3 21.81', 'load 2 was too cold']
      .map((text, at) => `[1/6/27, 9:1${at} PM] Plant: ${text}`)
      .join('\n')
  );
  expect([doubted, net]).toEqual([[2, 4], 43.43]);
});

test.each([
  ['22\n22.1\n22.2\n22.3\n21', 'tons', 109.6],
  ['3/2 sidewalk\n10\n10\n3', 'cy', 23],
])('%j needs no question', (text, unit, net) => {
  expect(paste(text, { unit })).toMatchObject({ step: undefined, net });
});

test('a name before every line leaves the plain ones plain', () => {
  const text =
    'Plant: 48104 21.48\nPlant: 48105 22.05\nPlant: void 48102 wrong mix';
  expect(paste(text)).toMatchObject({ doubted: [3], net: 43.53 });
});

test.each([
  ['Correction: 21.50', ['Done'], 0],
  ['14 loads @ 22 tons', [{ tap: '22 tons' }, '14 ×', 'Done'], 308],
])('%j waits, and gives its sum', (text, taps, net) => {
  expect(paste(text, { taps })).toMatchObject({ steps: ['review'], net });
});

test('a night sorted by its clock times is one shift, in its tickets’ order', () => {
  const text =
    'Ticket,Time,Tons\n48103,12:00 AM,21.5\n48104,12:20 AM,21.6\n48101,11:20 PM,21.7\n48102,11:40 PM,21.8';
  expect(numbersOf(paste(text).confirm())).toEqual([
    '48101',
    '48102',
    '48103',
    '48104',
  ]);
});

test.each([
  ['Returned', ['0', '0', '1'], [{ tap: '1' }, 'Done'], 27],
  ['Direction', ['Outbound', 'Inbound', 'Outbound'], ['Done'], 18],
  ['Extended', ['$945.00', '$945.00', '$756.00'], [], 28],
  ['Temp', ['78', '80', 'N/A'], [], 28],
  ['Water Added', ['0', '5 gal', 'none'], [], 28],
])('a column of %s holding %j', (name, [a, b, c], taps, net) => {
  const text = `Ticket,CY,${name}\n7001,10,${a}\n7002,10,${b}\n7003,8,${c}`;
  expect(paste(text, { unit: 'cy', taps })).toMatchObject({
    step: undefined,
    net,
  });
});

test('a first ticket with no weight is no title', () => {
  expect(
    paste('Ticket,Tons\n48101,n/a\n48102,21.5\n48103,21.6').doubted
  ).toEqual([2]);
});

test.each([
  [['9', '14'], 14],
  [['10', '20', '30', '34.5'], 34.5],
])('%j may be a running total, and is asked about', (totals, net) => {
  const text = [
    'Ticket,Truck,Qty Ordered,Qty Delivered',
    ...totals.map((one, at) => `77010${at},21${at * 2},${net},${one}`),
  ].join('\n');
  expect(paste(text, { unit: 'cy' }).step.id).toBe('quantity');
  expect(
    paste(text, { unit: 'cy', taps: ['Qty Delivered as a running'] })
  ).toMatchObject({ step: undefined, net });
});

test('with no header, a number that most rows share may be their job', () => {
  const text =
    '48211\t2417\tT12\t21.45\n48212\t2417\tT7\t22.10\n48213\t2388\tT9\t20.98\n48214\t2417\tT3\t21.77';
  expect(paste(text).step.id).toBe('kind');
  expect(paste(text, { taps: ['2417', 'Count the'] }).net).toBe(65.32);
});

test('a ticket printed again under the next number starts unticked', () => {
  const text =
    'Ticket,Time,Truck,Net\n48213,7:31,9,20.98\n48214,7:32,9,20.98\n48215,7:44,3,20.98';
  expect(paste(text)).toMatchObject({ doubted: [3], net: 41.96 });
});

test('a slump is no count of loads', () => {
  const { buttons } = paste('Load 1 10 yd slump 4 air 5.5', {
    unit: 'cy',
    taps: [{ tap: '10 yd' }],
  });
  expect(buttons).toEqual(['Deduct it', 'Done']);
});

test.each([
  ['% Used', '100', '50'],
  ['Percent Placed', '100', '50'],
  ['Waste %', '0', '10'],
])('a column of %s doubts its part load, and is no tons', (name, all, part) => {
  const text = `Ticket,Net Tons,${name}\n70011,21.45,${all}\n70012,22.10,${all}\n70013,20.87,${part}`;
  const { doubted, net, lines } = paste(text);
  expect([doubted, net]).toEqual([[4], 43.55]);
  expect(lines.at(-1)).toMatchObject({
    text: `70013 · ${name}: ${part}`,
    cells: [{ value: 20.87 }],
  });
});

test('a ticket that another row replaces starts unticked', () => {
  const text =
    'Ticket,Truck,Net Tons,Replaces Ticket\n70011,12,21.45,\n70012,7,21.10,\n70013,7,22.10,70012';
  expect(paste(text)).toMatchObject({ doubted: [3], net: 43.55 });
});

test('tables side by side are refused, by name', () => {
  const text = 'Ticket\tTons\tTicket\tTons\n7701\t22.15\t7704\t21.95';
  expect(splitList(text)._unsafeUnwrapErr()).toMatch(/side by side/);
});

test('a remark names a load of a numbered list', () => {
  const text = '1) 21.35\n2) 22.10\n3) 20.88\nload 3 never got dumped';
  expect(paste(text)).toMatchObject({ doubted: [3, 4], net: 43.45 });
});

test('“Same” passes over a printed ticket that is marked void', () => {
  const text = [
    'Ticket 7001\nTruck 4\nGross 35.44\nNet 21.44',
    'Ticket 7002\nTruck 5\n*** VOID ***\nGross 36.04\nNet 22.04',
    'Ticket 7003\nTruck 6\nGross 35.17\nNet 21.17',
  ].join('\n\n');
  const taps = [{ tap: '21.44' }, 'Same', 'Done'];
  expect(paste(text, { taps }).net).toBe(42.61);
});

test.each([
  'Ticket,Truck,Net Tons\n1001,14,21.84\n1002,22,22.10\nTotal,,43.94\n\nVoided Tickets\nTicket,Truck,Net Tons\n1003,9,21.58',
  '21.84\n22.10\nRejected:\n21.58',
  '21.84\n\nRejected\n21.58\n\nPlaced\n22.10',
])('the loads under a heading that may void them start unticked', (text) => {
  expect(paste(text, { taps: ['Done'] }).net).toBe(43.94);
});

test('a ticket that was weighed twice counts at the weight that is ticked', () => {
  const text =
    'Ticket,Truck,Net Tons\n1001,14,21.84\n1002,22,23.10\n1002,22,22.10\n1003,9,21.58';
  expect(paste(text)).toMatchObject({ doubted: [3, 4], net: 43.42 });
  expect(paste(text, { taps: [{ tap: '22.10' }, 'Done'] }).net).toBe(65.52);
});

test.each([
  [
    'Ticket,Truck,Total CY\n501,14,5\n502,22,8.5\n503,9,10',
    'cy',
    'Total CY (',
    23.5,
  ],
  [
    'Ticket,Plant Wt,Site Wt\n1001,43680,43600\n1002,44200,44180',
    'tons',
    'Plant Wt',
    43.94,
  ],
])('each column of quantities can be chosen', (text, unit, column, net) => {
  expect(paste(text, { unit, taps: [column] }).net).toBe(net);
});

test('a total that the loads miss says so', () => {
  const text = 'Ticket,Net Tons\n1001,21.84\n1002,22.10\nTotal,65.52';
  const { lines, net } = paste(text);
  expect([lines.at(-1).cells[0].doubt, net]).toEqual(['total', 43.94]);
});

test('a title with a plant’s number passes', () => {
  const text =
    'Granite Ridge Asphalt - Plant 4\nTicket,Truck,Net Tons\n1001,14,21.84\n1002,22,22.10';
  expect(paste(text)).toMatchObject({ steps: [], net: 43.94 });
});

test.each([
  'Ticket,Direction,Net\n50121,OUT,21.90\n50122,OUT,22.45\n50123,IN,21.30',
  'Ticket,Lane,Net\n50121,Left,21.90\n50122,Mainline,22.45\n50123,Waste,21.30',
  'Ticket,Net,Amount\n50121,21.90,1500.15\n50122,22.45,1537.83\n50123,21.30,-1459.05',
  'Ticket,Net,Amount\n50121,21.90,$1500.15\n50122,22.45,$1537.83\n50123,21.30,($1459.05)',
  'Ticket,Gross,Tare,Net\n50121,36.10,14.20,21.90\n50122,36.55,14.10,22.45\n50123,35.40,14.10,23.30',
])('a row that speaks against its own load is in doubt', (text) => {
  expect(paste(text)).toMatchObject({ doubted: [4], net: 44.35 });
});

test('mixes with no heading are asked about', () => {
  const text =
    '50121\t14\t12.5\t21.90\n50122\t22\t12.5\t22.45\n50123\t9\t19.0\t21.30\n50124\t31\t19.0\t22.15';
  const taps = ['Column 4', '12.5', 'Count the ticked'];
  expect(paste(text, { taps }).net).toBe(44.35);
});

test('batch numbers that start again are asked about', () => {
  const unit = 'cy';
  const rows = paste('Ticket,Time,Qty\n1,07:02,10\n2,07:20,10', {
    unit,
  }).confirm();
  const later = 'Ticket,Time,Qty\n1,13:02,10\n2,13:20,10\n3,13:41,10';
  expect(paste(later, { unit, rows }).doubted).toEqual([2, 3]);
});

test('loads times their size can be counted', () => {
  const taps = [{ tap: '10' }, '3 ×', { tap: '7.5' }, 'Done'];
  expect(paste('3 x 10\n1 x 7.5', { unit: 'cy', taps }).net).toBe(37.5);
});

test.each(['Joe (sent back)', 'no show', 'Luis - went to county job'])(
  'a remark among the drivers, %s, doubts its row',
  (driver) => {
    const text = `Ticket,Driver,Tons\n301,Bob,22.10\n302,Ann Lee,21.90\n303,${driver},22.40\n304,Ann,21.00\n305,Sam,21.00`;
    expect(paste(text)).toMatchObject({ doubted: [4], net: 86 });
  }
);

test('a message that rounds the loads already here is asked about', () => {
  const rows = paste('Ticket,Tons\n301,22.14\n302,21.87\n303,22.41').confirm();
  expect(paste('22.1\n21.9\n22.4\n21.0', { rows })).toMatchObject({
    doubted: [1, 2, 3],
    net: 21,
  });
});

test.each([
  ['Time,Truck,CY\n7:00,41,10\n7:20,37,10\n7:20,37,10\n7:45,44,9', 'cy', 29],
  [
    '[7:02 AM] Dave: 22.1\n[7:20 AM] Dave: 21.8\n[7:20 AM] Dave: 21.8',
    'tons',
    43.9,
  ],
])('a line that comes twice in one minute is in doubt', (text, unit, net) => {
  expect(paste(text, { unit })).toMatchObject({ step: 'review', net });
});

test('“Same” passes over the load that a line calls rejected', () => {
  const taps = [{ tap: '22.1' }, 'Same', 'Done'];
  expect(paste('22.1, 21.8, 22.4 rejected, 23.0, 19.6', { taps }).net).toBe(
    86.5
  );
});

test.each([
  'Ticket 502 never showed up',
  'Last one went to the Elm St job',
  'Take off 3 for the driveway',
])('“%s” above a table is no title', (remark) => {
  const text = `${remark}\nTicket,Tons\n501,21.52\n502,22.10\n503,20.88`;
  expect(paste(text).doubted).toContain(1);
});

test('a delivered column may be a running total', () => {
  const text =
    'Ticket,Truck,Ordered,Delivered\n8801,41,30,10\n8802,43,30,20\n8803,44,30,28.5';
  expect(paste(text, { unit: 'cy', taps: ['Delivered as'] }).net).toBe(28.5);
});

test('a list of voids alone can count for nothing, and take its ticket out', () => {
  const rows = paste('Ticket,Tons\n501,21.52\n502,22.10').confirm();
  const text = 'Ticket,Truck,Tons,Status\n502,15,22.10,Voided';
  const { dropped, net } = paste(text, { rows, taps: ['Count none'] });
  expect([dropped.map(({ ticketNo }) => ticketNo), net]).toEqual([['502'], 0]);
});

test('a count of loads at a weight can be counted', () => {
  const taps = [{ tap: '22 tons' }, '5 ×', 'Done'];
  expect(paste('5 loads at 22 tons', { taps }).net).toBe(110);
});

test.each([
  ['36.50\n14.20\n22.30\n\n35.90\n14.10\n21.80', 44.1],
  ['21\n22.30\n24\n21.80\n19\n22.10', 66.2],
])('columns that have come down the page are in doubt', (text, net) => {
  expect(paste(text)).toMatchObject({ step: 'review', net });
});

test('a count that was ticked is no load once it multiplies', () => {
  const taps = [{ tap: '4' }, { tap: '22 tons' }, '4 ×', 'Done'];
  expect(paste('4 loads @ 22 tons', { taps }).net).toBe(88);
});

test('a table’s count of loads can multiply its quantity', () => {
  const text =
    'Truck,Loads,Tons per load\nT14,4,22\nT22,5,21\nT09,1,24\nT11,2,20';
  expect(paste(text, { taps: ['Tons per'] }).doubted).toEqual([2, 3, 5]);
  const taps = ['Tons per', { tap: '22' }, '4 ×', 'Same for', 'Done'];
  expect(paste(text, { taps }).net).toBe(4 * 22 + 5 * 21 + 24 + 2 * 20);
});

test('jobs that look like trucks are asked about', () => {
  const text = 'Ticket,Job,Tons\n7001,T1,21.4\n7002,T1,22.3\n7003,T2,21.7';
  expect(paste(text, { taps: ['T1', 'Count the'] }).net).toBe(43.7);
});

test('a lone column headed as placed is not asked about', () => {
  expect(paste('Ticket,Placed\n7001,21.4\n7002,22.3')).toMatchObject({
    steps: [],
    net: 43.7,
  });
});

test('thousands marks among words split no columns', () => {
  const text = [
    '30011 gross 72,400 tare 26,100 net 46,300',
    '30012 gross 71,900 tare 25,800 net 46,100',
    '30013 gross 72,300 tare 26,100 net 46,200',
  ].join('\n');
  const taps = [{ tap: '46,300' }, 'Same for', 'Done'];
  expect(paste(text, { taps }).net).toBe(69.3);
});

test.each(['Accepted Tons', 'Pay Tons'])(
  '%s that differ from the net are asked about',
  (heading) => {
    const text = `Ticket,Net Tons,${heading}\n48211,21.50,21.50\n48212,22.11,0\n48213,20.87,15.00`;
    expect(paste(text, { taps: [heading] }).net).toBe(36.5);
  }
);

test.each(['ALL', 'Yes', 'half', '~3', '50%', '1/2', '2-3'])(
  '“%s” among a column’s deductions is shown, and in doubt',
  (said) => {
    for (const heading of ['Waste', 'Returned', 'Rejected Tons', 'Dock']) {
      const { doubted, lines } = paste(
        `Ticket,Net Tons,${heading}\n7001,21.50,\n7002,22.10,${said}\n7003,20.85,2.0\n7004,21.00,`
      );
      expect(doubted).toContain(3);
      expect(doubted).not.toContain(5);
      expect(lines.find(({ number }) => number === 3).text).toContain(said);
    }
  }
);

test('a subtotal of one load is no ticket', () => {
  const text =
    'Ticket,Net Tons\n601,21.50\n602,22.00\nSubtotal day,43.50\n603,20.10\nSubtotal night,20.10\nGrand total,63.60';
  const { doubted, quantities } = paste(text);
  expect(doubted).toContain(6);
  expect(quantities.filter((tons) => tons === 20.1).length).toBeLessThan(2);
});
