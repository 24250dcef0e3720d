// A pasted list, set beside what its record and its job already hold.
import { ticketKey } from '@/features/yield/domain/record/ticket-numbers';

import { paste } from '../support/pasting';

const quantitiesOf = ({ ticket }) => ticket.map(({ quantity }) => quantity);
const asTyped = (rows) => ({
  ...rows,
  ticket: rows.ticket.map((one) => ({ ...one, source: 'typed' })),
});
const numbersOf = ({ ticket }) => ticket.map(({ ticketNo }) => ticketNo);

describe('a longer list of the same day', () => {
  const early = 'Ticket,Tons,Waste\n0701,21.62,1.5\n0702,21.18,';
  const rows = () => paste(early).confirm();

  test('adds only its new tickets and deductions', () => {
    const later = paste(`${early.replaceAll('\n0', '\n')}\n703,21.81,0.5`, {
      rows: rows(),
    });
    expect(later).toMatchObject({
      step: undefined,
      quantities: [21.81, -0.5],
      net: 21.31,
    });
  });

  test.each(['Ticket', 'Load #', 'Receipt', 'Doc'])(
    'asks about a changed or zeroed weight under %s',
    (name) => {
      const list = (tons) => `${name},Tons\n5001,21.62\n5002,${tons}`;
      const given = { rows: paste(list('21.18')).confirm() };
      for (const [tap, net, quantities] of [
        ['20.00', -1.18, [21.62, 20]],
        ['0.00', -21.18, [21.62]],
        ['VOID', -21.18, [21.62]],
      ]) {
        expect(paste(list(tap), given)).toMatchObject({
          step: 'review',
          doubted: [3],
          net: 0,
        });
        const later = paste(list(tap), { ...given, taps: [{ tap }, 'Done'] });
        expect([later.net, quantitiesOf(later.confirm())]).toEqual([
          net,
          quantities,
        ]);
      }
    }
  );

  test('asks about a ticket typed by its last digits, with another weight', () => {
    const given = { rows: asTyped(paste('Ticket,Tons\n204,22.01').confirm()) };
    const text = 'Ticket,Tons\n771204,22.10\n771208,20.50';
    expect(paste(text, given).doubted).toEqual([2]);
    const later = paste(text, { ...given, taps: [{ tap: '22.10' }, 'Done'] });
    expect(quantitiesOf(later.confirm())).toEqual([22.1, 20.5]);
  });

  test('does not take off twice what the plant has now corrected', () => {
    const later = paste('Ticket,Tons\n701,20.12\n702,21.18', { rows: rows() });
    expect(later).toMatchObject({ step: undefined, changed: [], net: 0 });

    const given = {
      rows: paste('Ticket,Tons\n701,21.62\n702,21.18').confirm(),
    };
    given.rows.deduction = [
      { id: 'd', order: 9, quantity: 21.18, ticketId: null },
    ];
    const taps = [{ tap: '0' }, 'Done'];
    expect(
      paste('Ticket,Tons\n701,21.62\n702,0', { ...given, taps }).dropped
    ).toMatchObject([{ id: 'd' }]);
  });

  test('asks about tickets typed as whole tons', () => {
    const given = { rows: asTyped(paste('22\n22\n21').confirm()) };
    const text = 'Ticket,Tons\n701,21.62\n702,22.10\n703,21.48\n704,21.78';
    expect(paste(text, given)).toMatchObject({
      step: 'review',
      quantities: [21.78],
    });
  });

  test('names typed tickets that an export may hold under other weights', () => {
    const text = 'Ticket,Tons\n48101,21.62\n48102,22.10\n48103,21.02';
    const over = (typed) =>
      paste(text, { rows: asTyped(paste(typed).confirm()) });
    expect(over('21.62\n21.2').dropped).toMatchObject([{ quantity: 21.2 }]);
    expect(over('21.5\n22.5').mismatch).toContain('2 tickets with no number');
  });

  test('takes nothing back by words that a ticked line has too', () => {
    const lines = ['48101 21.62', '48102 22.10', '48103 21.02'];
    const given = { rows: paste(lines.slice(0, 2).join('\n')).confirm() };
    const text = lines.map((one) => `Ticket ${one} TN left plant`).join('\n');
    const taps = [{ tap: '21.02 TN' }, 'Done'];
    expect(paste(text, { ...given, taps })).toMatchObject({
      net: 21.02,
      dropped: [],
    });
  });

  test('a whole list with no header names the ticket that it drops, with a deduction for it', () => {
    const given = {
      rows: paste('7001 21.72\n7002 21.98\n7003 21.38').confirm(),
    };
    const text = '7001 21.72\n7003 21.38\n7004 21.00';
    expect(paste(text, given).dropped).toMatchObject([{ ticketNo: '7002' }]);
    given.rows.deduction = [
      { id: 'd', order: 9, quantity: 21.98, ticketId: null },
    ];
    expect(paste(text, given).dropped.map(({ quantity }) => quantity)).toEqual([
      21.98, -21.98,
    ]);
  });

  test('knows a ticket in tons that came in pounds', () => {
    const given = { rows: paste('Ticket,Net Lbs\n701,43250').confirm() };
    expect(paste('Ticket,Tons\n701,21.63', given)).toMatchObject({
      step: undefined,
      net: 0,
    });
  });

  test('offers to remove nothing once like loads are said to be others', () => {
    const given = {
      unit: 'cy',
      rows: asTyped(paste('10\n10\n10', { unit: 'cy' }).confirm()),
    };
    const taps = [{ tap: '10' }, 'Same', 'Done'];
    expect(
      paste('Ticket,Yards\n30014,10\n30015,10\n30016,6', { ...given, taps })
    ).toMatchObject({ net: 26, dropped: [] });
  });

  test('adds other loads under numbers that come round again', () => {
    const given = { rows: paste('1142 21.51\n2088 22.10').confirm() };
    const taps = [{ tap: '20.95' }, 'It is another', 'Same for 1'];
    const later = paste('1142 20.95\n2088 21.40', { ...given, taps });
    expect(quantitiesOf(later.confirm())).toEqual([21.51, 22.1, 20.95, 21.4]);
  });

  const WEIGHTS = ['21.62', '22.07', '21.93', '21.48', '22.13', '22.41'];
  const listOf = (head, numbers) =>
    [head, ...numbers.map((one, at) => `${one},${WEIGHTS[at]}`)].join('\n');
  const EXPORT = listOf(
    'Ticket,Tons',
    [48101, 48102, 48104, 48109, 48113, 48116]
  );

  test.each([
    ['offered numbers', [48101, 48102, 48104, 48105, 48106], [22.41]],
    ['a skipped number', [48101, 48102, 48103, 48104, 48105], [22.41]],
    ['last digits', [101, 102, 104], [21.48, 22.13, 22.41]],
  ])('does not add again loads logged under %s', (_how, numbers, fresh) => {
    const given = asTyped(paste(listOf('Ticket,Tons', numbers)).confirm());
    expect(paste(EXPORT, { rows: given })).toMatchObject({
      step: 'review',
      quantities: fresh,
      changed: [],
    });
  });

  test.each([
    ['passes over', 'Ticket,Tons,Waste\n0701,21.62,1.5\n0703,21.81,', '0702'],
    ['remarks on', '0703 21.81\n0704 22.46\n0702 was rejected', '0702'],
    [
      'deducts elsewhere',
      'Ticket,Tons,Waste\n0701,21.62,\n0702,21.18,2',
      '0701',
    ],
  ])('names a logged row that it %s', (_how, text, ticketNo) => {
    expect(paste(text, { rows: rows() }).dropped).toMatchObject([{ ticketNo }]);
  });

  test.each([
    ['mistyped', '21.62\n22.70\n21.93', { dropped: [{ quantity: 22.7 }] }],
    [
      'typed to tenths',
      '21.6\n22.1\n21.9',
      { quantities: [21.48, 22.13, 22.41] },
    ],
  ])('sees through tickets with no number that were %s', (_how, text, seen) => {
    const given = paste(text).confirm();
    expect(paste(EXPORT, { rows: given })).toMatchObject(seen);
  });

  test.each([[401], [61401]])(
    'knows round weights that were numbered on from %i',
    (first) => {
      const tons = ['22.10', '21.90', '22.25', '21.75', '22.00'];
      const lines = (numbers) =>
        numbers.map((one, at) => `${one} ${tons[at]}`).join('\n');
      const given = paste(lines([0, 1, 2, 3].map((at) => first + at)));
      const later = lines([61401, 61403, 61406, 61407, 61410]);
      expect(
        paste(later, { rows: asTyped(given.confirm()) }).quantities
      ).toEqual([22]);
    }
  );

  test('puts a missed ticket among those typed with no number', () => {
    const given = paste('21.62\n21.90').confirm();
    const later = 'Ticket,Tons\n48101,21.62\n48102,22.31\n48103,21.90';
    const both = paste(later, { rows: given, taps: ['Done'] }).confirm();
    expect(quantitiesOf(both)).toEqual([21.62, 22.31, 21.9]);
  });

  test('asks about a truck on its second round', () => {
    const given = {
      unit: 'cy',
      rows: paste('#41 10 yd', { unit: 'cy' }).confirm(),
    };
    const taps = [{ tap: '10 yd' }, 'Done'];
    expect(paste('#41 10 yd', given).step).toBe('review');
    expect(paste('#41 10 yd', { ...given, taps }).net).toBe(10);
  });

  test('doubts a row with words after a figure in another column', () => {
    const text =
      'Ticket,Tons,Temp\n501,21.62,300\n502,22.07,240 too cold\n503,21.93,305';
    expect(paste(text)).toMatchObject({ doubted: [3], net: 43.55 });
  });

  test('keeps the order of a message whose numbers are times', () => {
    const first = '2302 21.62\n2315 22.07';
    const given = paste(first).confirm();
    const later = paste(`${first}\n2351 21.48\n0012 22.13`, { rows: given });
    expect(quantitiesOf(later.confirm())).toEqual([21.62, 22.07, 21.48, 22.13]);
  });

  test('asks which night counts where one date holds two', () => {
    const text = ['12:15 AM', '1:05 AM', '9:02 PM', '9:15 PM']
      .map((time, at) => `4810${at},1/6/2027,${time},${WEIGHTS[at]}`)
      .join('\n');
    const list = `Ticket,Date,Time,Net Tons\n${text}`;
    const taps = ['1/6/2027 9:02 PM', 'Count the ticked'];
    expect(paste(list).steps).toEqual(['kind']);
    expect(paste(list, { taps }).net).toBe(43.41);
  });

  test('asks the same of a calendar day with no date', () => {
    const list = `Ticket,Time,Net Tons\n${[
      '1:15 AM',
      '1:50 AM',
      '10:41 PM',
      '11:05 PM',
    ]
      .map((time, at) => `7022${at},${time},${WEIGHTS[at]}`)
      .join('\n')}`;
    const taps = ['10:41 PM', 'Count the ticked'];
    expect(paste(list, { taps }).net).toBe(43.41);
  });

  test('a running total does not hide a printout’s first load', () => {
    const text = [
      [21.62, 21.62],
      [22.07, 43.69],
    ]
      .map(
        ([net, sum], at) =>
          `Ticket 4810${at}\nNet Tons ${net}\nTons Today ${sum}`
      )
      .join('\n');
    const taps = [{ tap: '22.07' }, 'Same for', 'Done'];
    expect(paste(text, { taps }).net).toBe(43.69);
  });

  test('a zeroed ticket takes its waste with it', () => {
    const later = paste(early.replace('21.62,1.5', '0,'), {
      rows: rows(),
      taps: [{ tap: '0' }, 'Done'],
    });
    expect([later.net, later.confirm().deduction]).toEqual([-20.12, []]);
  });

  test('replaces waste that has grown, when told to', () => {
    const later = paste(early.replace('1.5', '2'), {
      rows: rows(),
      taps: [{ tap: '2' }, 'Done'],
    });
    expect(later.net).toBe(-0.5);
    expect(later.confirm().deduction).toMatchObject([{ quantity: 2 }]);
  });

  test('lines that are tapped on are still not added twice', () => {
    const taps = [{ tap: '21.81' }, 'Same', 'Done'];
    const text = '701 silo 4 21.62\n702 silo 5 21.18\n703 silo 6 21.81';
    expect(paste(text, { rows: rows(), taps }).quantities).toEqual([21.81]);
  });

  test.each([
    ['a longer list', '501 20\n502 21\n503 22\n504 23\n505 24'],
    ['a list of new ones', '502 21\n505 24'],
  ])('a late ticket in %s goes into its own stretch', (_name, text) => {
    const first = paste('501 20\n503 22\n504 23').confirm();
    const checked = { ...first, check: [{ id: 'check', order: 4 }] };
    const { ticket, check } = paste(text, { rows: checked }).confirm();
    expect(
      ticket.map(({ ticketNo, order, entered }) => [
        ticketNo,
        order < check[0].order,
        entered > 0,
      ])
    ).toEqual([
      ['501', true, true],
      ['502', true, false],
      ['503', true, true],
      ['504', true, true],
      ['505', false, true],
    ]);
  });

  test.each([
    [['Done'], [10, 9]],
    [
      [{ tap: '10' }, 'Same', 'Done'],
      [10, 10, 10, 9],
    ],
  ])('asks about loads with no numbers: %j', (taps, quantities) => {
    const given = {
      unit: 'cy',
      rows: paste('10\n10', { unit: 'cy' }).confirm(),
    };
    expect(paste('10\n10\n10\n9', { ...given, taps }).quantities).toEqual(
      quantities
    );
  });
});

test('a ticket that another record of the job has starts unticked', () => {
  const otherDays = new Set([ticketKey({ ticketNo: '048104' })]);
  const text = '48104 22.40\n48201 22.05\n48202 21.95';
  expect(paste(text, { otherDays })).toMatchObject({ doubted: [1], net: 44 });
  expect(paste(text, { otherDays, taps: [{ tap: '22.40' }] }).net).toBe(66.4);
});

test.each([
  ['01/11/2027,9:20 PM', '01/11/2027'],
  ['01/12/2027,9:20 PM', undefined],
  ['01/13/2027,12:00 AM', undefined],
  ['2027-01-13,21:20', '2027-01-13'],
])('in a record of Jan 12, a list of %s names the date %s', (when, named) => {
  const text = `Ticket,Date,Time,Net Tons\n48101,${when},21.62`;
  expect(/dated (.*),/.exec(paste(text).mismatch)?.[1]).toBe(named);
});

describe('ready-mix', () => {
  const unit = 'cy';
  const returning = (cy) =>
    `Ticket,Qty,Returned\n7710231,10,0\n7710236,10,${cy}`;

  test('a return is set beside a deduction that has no ticket', () => {
    const rows = {
      ...paste(returning(0), { unit }).confirm(),
      deduction: [{ id: 'd', order: 9, quantity: 2, ticketId: null }],
    };
    expect(paste(returning(2.5), { unit, rows })).toMatchObject({
      step: 'review',
      net: 0,
    });
  });

  test('a return that a later list drops is named', () => {
    const rows = paste(returning(3), { unit }).confirm();
    expect(paste(returning(0), { unit, rows }).dropped).toMatchObject([
      { quantity: -3 },
    ]);
  });

  test('a truck’s second round is asked about', () => {
    const rows = paste('7:05 412 10 cy\n7:25 388 10 cy', { unit }).confirm();
    expect(
      paste('8:30 412 10 cy\n9:10 401 7 cy', { unit, rows }).doubted
    ).toEqual([1]);
  });

  test('what was placed is offered beside what was batched', () => {
    const text = 'Ticket,Batched CY,Placed\n9001,10,10\n9002,10,10\n9003,6.5,4';
    expect(paste(text, { unit, taps: ['Placed'] }).net).toBe(24);
  });
});

test.each([
  ['SP-9.5', 'The list is of SP-9.5, and this record of SP 12.5.'],
  ['SP-12.5 TL-C', ''],
])('a list that is all %s', (mix, said) => {
  expect(paste(`Ticket,Mix,Tons\n48101,${mix},21.62`).mismatch).toBe(said);
});

test('a voided ticket is named, though its reissue weighs the same', () => {
  const rows = paste('48102 22.10\n48103 21.80').confirm();
  const text =
    'Ticket,Tons,Status\n48102,22.10,Delivered\n48103,21.80,Voided\n48104,21.80,Delivered';
  expect(paste(text, { rows, taps: ['Delivered', 'Count the'] })).toMatchObject(
    {
      net: 21.8,
      dropped: [{ ticketNo: '48103' }],
    }
  );
});

test('texted loads take an export’s numbers, and are asked about once', () => {
  const texted = paste('Load 1 21.80\nLoad 2 21.48').confirm();
  const text = '48101 21.80\n48102 21.48\n48103 22.05';
  const rows = paste(text, { rows: texted, taps: ['Done'] }).confirm();
  expect(numbersOf(rows)).toEqual(['48101', '48102', '48103']);
});

test('a reversal of another record’s ticket is in doubt', () => {
  const text = 'Ticket,Net\n48102,-22.00\n48201,21.10';
  expect(paste(text, { otherDays: new Set(['48102']) })).toMatchObject({
    doubted: [2],
    net: 21.1,
  });
});

test('a late deduction goes into its own stretch', () => {
  const rows = ['48101,22:00,22.00', '48103,22:50,-11.00', '48104,23:30,16.50'];
  const listOf = (some) => `Ticket,Time,Net\n${some.join('\n')}`;
  const first = paste(listOf([rows[0], rows[2]])).confirm();
  const checked = { ...first, check: [{ id: 'check', order: 3 }] };
  const { deduction, check } = paste(listOf(rows), { rows: checked }).confirm();
  expect(deduction[0].order).toBeLessThan(check[0].order);
});

test.each([
  ['Load 2 21.00', [{ tap: '21.00' }, 'Done'], [21.5, 21, 20.8]],
  ['Load 4 22.00', [], [21.5, 22, 20.8, 22]],
])('a texted load goes by its number: %s', (text, taps, quantities) => {
  const rows = paste('Load 1 21.50\nLoad 2 22.00\nLoad 3 20.80').confirm();
  expect(quantitiesOf(paste(text, { rows, taps }).confirm())).toEqual(
    quantities
  );
});

test('a ticket that an earlier list left out is named', () => {
  const text = '48601 22.00\n48603 21.50\n48604 22.30\n48606 22.05';
  const rows = paste('48601 22.00\n48604 22.30').confirm();
  for (const given of [{ rows }, { otherDays: new Set(['48601', '48604']) }])
    expect(paste(text, given).mismatch).toContain('entered: 48603.');
});

test.each([
  [
    'Mixer,Delivery No,CY',
    '4121,770101,10\n4135,770105,10',
    '4121,770111,10\n4188,770119,8',
    [],
  ],
  ['Ticket,CY', '770101,10\n770103,10', '770103,10\n770104,10', []],
  [
    'Load #,Time,CY',
    '1,7:10,10\n2,7:40,10',
    '1,13:10,10\n2,13:40,10\n3,14:30,5',
    [2, 3],
  ],
  ['Ticket,CY', '5501,9\n5502,10', '5502,-10\n5502,10\n5503,8', [3]],
])(
  'under %s, %j and then %j doubt the lines %j',
  (header, first, second, doubted) => {
    const rows = paste(`${header}\n${first}`, { unit: 'cy' }).confirm();
    const next = paste(`${header}\n${second}`, { unit: 'cy', rows });
    expect(next.doubted).toEqual(doubted);
    expect(
      next.repeats
        .map(({ cell }) => cell.repeat)
        .filter(({ why }) => why === 'already')
        .map(({ row }) => row.ticketNo)
    ).toEqual(second.startsWith('770103') ? ['770103'] : []);
  }
);

test('a remark on an earlier list’s weight names that ticket', () => {
  const rows = paste('48101 21.62\n48102 22.10').confirm();
  expect(
    paste('48103 21.85\nthe 22.10 was rejected', { rows }).dropped
  ).toMatchObject([{ ticketNo: '48102' }]);
});

test('a weight that comes again in an overlapping export is another load', () => {
  const rows = paste('48102 21.20\n48104 21.40').confirm();
  const { ticket } = paste('48104 21.40\n48105 21.50\n48107 21.20', {
    rows,
  }).confirm();
  expect(numbersOf({ ticket })).toEqual(['48102', '48104', '48105', '48107']);
});

test('a texted correction moves no other load, and drops none', () => {
  const rows = paste('7711 22.50\n7712 22.30\n7713 21.10').confirm();
  const text =
    '9:00 7714 21.15\n9:20 7715 21.25\n9:40 correction 7711 should be 20.50';
  const next = paste(text, {
    rows,
    taps: ['Done', { tap: '20.50' }, { tap: '20.50' }],
  });
  expect(next.dropped).toEqual([]);
  expect(quantitiesOf(next.confirm())).toEqual([
    20.5, 22.3, 21.1, 21.15, 21.25,
  ]);
});

test('a message that skips a logged ticket does not drop it', () => {
  const rows = paste('48111 21.79\n48113 22.22').confirm();
  expect(paste('48113 22.22\n48109 22.09', { rows }).dropped).toEqual([]);
});

test('another source’s prefix does not make a ticket new', () => {
  const unit = 'cy';
  const rows = paste('854089 9\n854091 9', { unit }).confirm();
  const text = 'eTicket,CY\nP2-854089,9\nP2-854091,9\nP2-854094,9';
  expect(paste(text, { unit, rows })).toMatchObject({
    doubted: [2, 3],
    net: 9,
  });
});

test('an export that starts halfway through the log drops nothing', () => {
  const rows = paste(
    '9492 20.51\n9494 19.46\n9500 22.55\n9506 23.10'
  ).confirm();
  const text = 'Ticket,Tons\n9500,22.55\n9506,23.10\n9509,19.82\n9511,21.69';
  expect(paste(text, { rows })).toMatchObject({ dropped: [], net: 41.51 });
});

test('one round load under a number that may be a truck’s is asked about', () => {
  const rows = paste('7:05 1412 22.4\n7:30 1398 21.9').confirm();
  expect(paste('9:10 1398 21.9\n9:40 1420 22.1', { rows }).doubted).toEqual([
    1,
  ]);
});

test('another day’s short ticket number is known by its weight', () => {
  const otherDays = new Set(['103 (21.10)']);
  expect(
    paste('Ticket,Tons\n103,21.10\n104,22.00', { otherDays })
  ).toMatchObject({ doubted: [2], net: 22 });
});

test('a newest-first list matches a typed load with its oldest', () => {
  const rows = paste('21.5\n22.1\n20.9').confirm();
  const { added } = paste(
    'Ticket,Tons\n104,21.5\n103,20.9\n102,22.1\n101,21.5',
    { rows }
  );
  expect(added.map(({ cell }) => cell.ticketNo)).toEqual(['104']);
});

test('a return does not come off a load that is net of it here', () => {
  const unit = 'cy';
  const rows = paste('Ticket,Qty\n9001,10\n9002,7', { unit }).confirm();
  const text = 'Ticket,Qty,Returned\n9001,10,0\n9002,10,3\n9003,9,0';
  expect(paste(text, { unit, rows }).net).toBe(9);
  expect(paste(text, { unit, rows, taps: [{ tap: '10', line: 3 }] }).net).toBe(
    9
  );
});

test('a ticket that was left out stays out of a longer list, until it is ticked', () => {
  const text = 'Ticket,Tons\n9001,21.50\n9002,22.10\n9003,20.95';
  const first = paste(text, { taps: [{ tap: '20.95' }] });
  const earlier = { rows: first.confirm(), leftOut: first.leftOut };
  const longer = `${text}\n9004,20.00`;
  expect(paste(longer, earlier)).toMatchObject({ doubted: [4], net: 20 });
  expect(paste(longer, { ...earlier, taps: [{ tap: '20.95' }] })).toMatchObject(
    { net: 40.95, leftOut: new Set() }
  );
});

test('a mix that was left out is in doubt in a list of its own', () => {
  const first = paste('Ticket,Mix,Tons\n9001,SP-12.5,21.50\n9002,FC-5,22.10', {
    taps: ['SP-12.5', 'Count the'],
  });
  const earlier = { rows: first.confirm(), leftOut: first.leftOut };
  const next = (mix) =>
    paste(`Ticket,Mix,Tons\n9004,${mix},20.00\n9005,${mix},21.00`, earlier);
  expect(next('FC-5')).toMatchObject({ step: 'review', net: 0 });
  expect(next('SP-12.5')).toMatchObject({ step: undefined, net: 41 });
});

test('a ticket that was left out by its status stays out of a list with none', () => {
  const first = paste(
    'Ticket,Tons,Status\n8801,21.50,Delivered\n8803,20.00,Rejected',
    { taps: ['Delivered', 'Count the'] }
  );
  const earlier = { rows: first.confirm(), leftOut: first.leftOut };
  expect(
    paste('Ticket,Tons\n8801,21.50\n8803,20.00\n8804,21.00', earlier)
  ).toMatchObject({ doubted: [3], net: 21 });
});

test('a ticket that is both delivered and voided is in doubt', () => {
  const text =
    'Ticket,Tons,Status\n8804,21.00,Delivered\n8804,21.00,Voided\n8805,21.50,Delivered';
  expect(paste(text, { taps: ['Delivered', 'Count the'] })).toMatchObject({
    doubted: [2],
    net: 21.5,
  });
});

test('a reversal goes when its load is unticked', () => {
  const text = 'Ticket,Net Tons\n201,21.50\n202,22.10\n202,-22.10\n203,20.00';
  expect(paste(text, { taps: [{ tap: '22.10', line: 3 }] }).quantities).toEqual(
    [21.5, 20]
  );
});

test('a void has nothing to deduct', () => {
  const rows = paste('Ticket,Net Tons\n101,21.50\n102,22.10').confirm();
  const text = 'Ticket,Net Tons\n101,21.50\n102,VOID\n103,20.80';
  const { buttons, net } = paste(text, { rows, taps: [{ tap: 'VOID' }] });
  expect([buttons.includes('Deduct it'), net]).toEqual([false, -1.3]);
});
