import fc from 'fast-check';

import { splitList } from '@/features/yield/paste/domain/split';

import { paste } from '../support/pasting';

const SEED = 20_270_106;
const rarely = (...values) =>
  fc.oneof(
    { weight: 4, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary: fc.constantFrom(...values) }
  );
const tons = (hundredths) => (hundredths / 100).toFixed(2);

const loads = fc.array(
  fc.record({
    hundredths: fc.integer({ min: 1800, max: 2600 }),
    truck: fc.integer({ min: 1, max: 60 }),
    fate: fc.oneof(
      { weight: 14, arbitrary: fc.constant(null) },
      {
        weight: 1,
        arbitrary: fc.constantFrom(
          'Void',
          'Refused',
          'In Transit',
          'Credit',
          'Other mix'
        ),
      }
    ),
  }),
  { minLength: 1, maxLength: 8 }
);

const COLUMNS = {
  Ticket: (_load, at) => 48_100 + at,
  Date: () => '1/6/2027',
  Time: (_load, at) => `9:${10 + at} PM`,
  Truck: ({ truck }) => truck,
  'Load No': (_load, at) => at + 1,
  Hauler: ({ truck }) => (truck % 2 ? 'Total Trucking' : 'Ace'),
  Gross: ({ hundredths }) => tons(hundredths + 1350),
  Tare: () => '13.50',
  Temp: ({ truck }) => 280 + truck,
  Price: () => '35.00',
  Depth: () => '1.5',
};

const QUANTITIES = {
  Tons: tons,
  'Net Tons': (hundredths) => hundredths / 100,
  Qty: (hundredths) => `${tons(hundredths)} t`,
  'Net Weight': (hundredths) => hundredths * 20,
};

const form = fc.record({
  others: fc.shuffledSubarray(Object.keys(COLUMNS), { maxLength: 4 }),
  quantity: fc.constantFrom(...Object.keys(QUANTITIES)),
  place: fc.nat(4),
  separator: fc.constantFrom(',', ', ', ';', '\t', ' | ', '   ', ' ', ' - '),
  naming: fc.constantFrom('header', 'header', 'labels', 'none'),
  end: fc.constantFrom('\n', '\r\n', '\n\n'),
  title: rarely(
    'SP 12.5',
    'SR 20 resurfacing',
    'Plant 3',
    'Night of Jan 6',
    '19 mm base',
    '12 trucks tonight'
  ),
  chatter: rarely(
    '2 more coming',
    'plant down 20 min',
    'need 15.5 more',
    'call me',
    'paver at 22+10'
  ),
  footer: rarely('Total', 'Remaining', 'Average', 'Loads', 'Left to haul', ''),
});

/** The list's text, and the net that it holds in hundredths of a ton. */
function layOut(
  all,
  { others, quantity, place, separator, naming, end, title, chatter, footer }
) {
  const columns = others.map((name) => [name, COLUMNS[name]]);
  columns.splice(place, 0, [
    quantity,
    ({ hundredths }) => QUANTITIES[quantity](hundredths),
  ]);
  const mixed =
    all.some(({ fate }) => fate === 'Other mix') &&
    all.some(({ fate }) => !fate);
  if (mixed)
    columns.push([
      'Mix',
      ({ fate }) => (fate === 'Other mix' ? 'FC-9.5' : 'SP-12.5'),
    ]);
  const statusOf = ({ fate }) =>
    fate && fate !== 'Other mix' ? fate : 'Delivered';
  if (all.some((load) => statusOf(load) !== 'Delivered'))
    columns.push(['Status', statusOf]);

  const lines = all.map((load, at) =>
    columns
      .map(
        ([name, of]) =>
          `${naming === 'labels' ? `${name} ` : ''}${of(load, at)}`
      )
      .join(separator)
  );
  const signOf = (load) => {
    if (load.fate === 'Credit') return -1;
    return statusOf(load) !== 'Delivered' || (mixed && load.fate) ? 0 : 1;
  };
  const net = all.reduce(
    (sum, load) => sum + signOf(load) * load.hundredths,
    0
  );
  if (chatter) lines.splice(1, 0, chatter);
  if (naming === 'header')
    lines.unshift(columns.map(([name]) => name).join(separator));
  if (title) lines.unshift(title);
  // A bare total under one load cannot be told from a second load.
  if (footer || (footer === '' && all.length > 1)) {
    const figure =
      { Total: tons(net), '': tons(net), Loads: all.length }[footer] ?? '18.40';
    if (footer === 'Left to haul')
      lines.push(['Total', tons(net)].join(separator));
    lines.push([footer, figure].join(separator));
  }
  return { text: lines.join(end), net };
}

test('known loads in a random form never give a wrong sum unasked', () => {
  let unasked = 0;
  fc.assert(
    fc.property(loads, form, (all, chosen) => {
      // One bare row of like-sized numbers is the same text as a run of loads.
      fc.pre(all.length > 1 || chosen.naming !== 'none');
      const { text, net } = layOut(all, chosen);
      const preview = paste(text);
      if (preview.step || preview.added.length === 0) return;
      unasked += 1;
      expect([text, preview.net]).toEqual([text, net / 100]);
    }),
    { seed: SEED, numRuns: 2000 }
  );
  expect(unasked).toBeGreaterThan(300);
});

test('any text is read without throwing, and adds the valid rows that are ticked', () => {
  const pieces = [
    '21.62',
    '481001',
    '7',
    '0',
    ',',
    ';',
    '\t',
    ' ',
    '  ',
    '\n',
    '\n',
    '"',
    'tons',
    'lb',
    'Ticket',
    'Total',
    '-',
    'x',
    'é',
  ];
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...pieces), maxLength: 30 }),
      (text) => {
        if (splitList(text).isErr()) return;
        const { step, quantities, lines, added } = paste(text);
        const ticked = lines
          .flatMap(({ cells }) => cells)
          .filter((one) => one.ticked);
        expect(ticked.map(({ id }) => id)).toEqual(
          added.map(({ cell }) => cell.id)
        );
        for (const quantity of step ? [] : quantities) {
          expect(Math.abs(quantity)).toBeGreaterThan(0);
          expect(Math.abs(quantity)).toBeLessThanOrEqual(40);
        }
      }
    ),
    { seed: SEED, numRuns: 1000 }
  );
});
