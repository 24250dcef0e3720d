import { typedOnTheWay } from '@/features/yield/domain/record/on-the-way';
import { removeRow } from '@/features/yield/presentation/commands/rows';

import shift from '../fixtures/night-shift.json';
import { figuresOf, outcomeOf } from '../support/cases';
import { openCase } from '../support/editor';
import { shiftToCheck } from '../support/nights';

// 12 ft at 150 lb/sy is 0.1 ton for each foot.
const LANE = {
  rate: '150',
  segments: [{ start: '0', end: '3000', width: '12' }],
};
const textsOf = (values) =>
  Object.fromEntries(
    outcomeOf(values)
      .groups.flatMap((group) => group.figures)
      .map(({ key, text }) => [key, text])
  );
/** From the latest check to the target, at the plan rate and the rate so far. */
const neededOf = (values) =>
  outcomeOf(values).numbers.forecast.orders.map(({ needed }) =>
    needed.toFixed(2)
  );

describe('at the night shift’s third check', () => {
  const { toFinish } = shift;
  const asked = {
    ...shiftToCheck(toFinish.afterCheck),
    tickets: shift.tickets.slice(0, 15),
    deductions: [],
    'more-station': toFinish.station,
    'more-onTheWay': toFinish.onTheWay,
    'more-loadSize': toFinish.loadSize,
  };

  test('both questions are answered at both rates', () => {
    expect(neededOf(asked)).toEqual([
      toFinish.expect.atPlan,
      toFinish.expect.atActual,
    ]);
    expect(textsOf(asked)).toMatchObject({
      'to-order': `${toFinish.expect.toOrderAtPlan} tons`,
      'atActual-order': `${toFinish.expect.toOrderAtActual} tons`,
      // 71.45 − 3 × 22
      'atActual-loads': '3 full loads and 5.45 tons',
      // 129+50, and 412.63 ft or 400.17 ft more
      'atPlan-reach': '133+62.63 in Lane 1',
      'atActual-reach': '133+50.17 in Lane 1',
    });
  });

  test('what was placed since the check is not ordered again', () => {
    // 67.97 − 21.02
    expect(
      figuresOf({ ...asked, tickets: shift.tickets.slice(0, 16) })['to-order']
    ).toBe('46.95');
  });

  test('by default it runs through the planned lanes to the end', () => {
    // 837.08 − 314.57
    expect(neededOf({ ...asked, 'more-station': '' })[0]).toBe('522.51');
  });

  test('more on the way than is needed is a surplus', () => {
    expect(figuresOf({ ...asked, 'more-onTheWay': '120' })).toMatchObject({
      'to-order': '0.00',
      'atPlan-surplus': '8.03',
    });
  });
});

test('what is on the way reaches into a taper by its area', () => {
  // The first 150 ft of the taper is 150 sy, which at 160 lb/sy is 12 tons.
  const taper = {
    rate: '160',
    segments: [
      { start: '0', end: '100', width: '12' },
      { start: '100', end: '400', width: '12', endWidth: '0' },
    ],
    tickets: ['10'],
    checks: [{ afterTicket: 1, station: '100' }],
  };
  expect(figuresOf({ ...taper, 'more-onTheWay': '12' })['atPlan-reach']).toBe(
    '2+50.00'
  );
});

test('it needs no check, and a truck carries the average load', () => {
  // 44 placed and 3 × 22 on the way, of 300.
  expect(
    textsOf({ ...LANE, tickets: ['21', '23'], 'more-trucks': '3' })
  ).toMatchObject({
    'atPlan-reach': '11+00.00',
    'to-order': '190.00 tons',
    'atPlan-loads': '8 full loads and 14.00 tons',
  });
});

test('an extra area after the check takes its share first', () => {
  // 40 sy at 150 lb/sy is 3 tons.
  const values = {
    ...LANE,
    tickets: ['20', '23'],
    checks: [{ afterTicket: 1, station: '200' }],
    areas: [{ afterTicket: 2, sy: '40' }],
  };
  expect(figuresOf(values)).toMatchObject({
    'should-reach': '4+00.00',
    'to-order': '260.00',
  });
});

test('an open segment has a reach, and an order only to a station', () => {
  const open = {
    rate: '150',
    segments: [{ start: '1000', width: '12' }],
    tickets: ['20'],
    checks: [{ afterTicket: 1, station: '800' }],
    'more-trucks': '2',
  };
  expect(figuresOf(open)['atPlan-reach']).toBe('4+00.00');
  expect(figuresOf(open)['to-order']).toBeUndefined();
  expect(figuresOf({ ...open, 'more-station': '100' })['to-order']).toBe(
    '30.00'
  );
});

describe('only a new ticket is a truck arriving', () => {
  async function asking(name, keys, tickets) {
    const app = await openCase({
      ...LANE,
      rate: '165',
      tickets,
      checks: [{ afterTicket: tickets.length, station: '950' }],
    });
    app.editor.edit({
      values: typedOnTheWay(name, keys, app.editor.getInputs()),
    });
    return {
      ...app,
      left: () => app.state().typed[name],
      arrive: (tons) =>
        app.add({ kind: 'ticket' }, { 'ticket-quantity': tons }),
    };
  }

  // 2050 ft at 0.11 ton is 225.50, less 66 on the way.
  test('a correction is not', async () => {
    const app = await asking('more-onTheWay', '66', [
      '22',
      '2.2',
      '22',
      '22',
      '22',
    ]);
    app.add({ kind: 'ticket', id: 't2' }, { 'ticket-quantity': '22' });
    expect(app.figures()['to-order']).toBe('159.50');
  });

  test('nor is the removal of a duplicate, before or after asking', async () => {
    const app = await asking('more-onTheWay', '66', Array(6).fill('22'));
    removeRow(app.editor, 'ticket', 't2');
    app.arrive('22');
    await app.answer('ticket-arrived');
    expect([app.left(), app.figures()['to-order']]).toEqual(['44', '159.50']);
    removeRow(app.editor, 'ticket', app.state().rows.ticket.at(-1).id);
    expect([app.left(), app.figures()['to-order']]).toEqual(['66', '159.50']);
  });

  test('light trucks leave nothing on the way', async () => {
    const app = await asking('more-onTheWay', '66', ['22']);
    ['22', '20.5', '21'].forEach(app.arrive);
    expect([app.left(), app.figures()['to-order']]).toEqual(['0', '162.00']);
  });

  test('each takes one truck off', async () => {
    const app = await asking('more-trucks', '2', ['22']);
    const left = ['22', '22', '22'].map(
      (tons) => (app.arrive(tons), app.left())
    );
    expect(left).toEqual(['1', '0', '0']);
  });
});

test('in Total mode, trucks that a new running total may hold are not counted again', async () => {
  const app = await openCase({
    ...LANE,
    total: '100',
    checks: [{ afterTicket: 1, station: '1000', runningTotal: '100' }],
  });
  app.editor.edit({
    values: typedOnTheWay('more-onTheWay', '44', app.editor.getInputs()),
  });
  expect(app.figures()['to-order']).toBe('156.00');
  app.add({ kind: 'check' }, { 'check-station': '1440', 'check-total': '144' });
  expect([
    app.state().typed['more-onTheWay'],
    app.figures()['to-order'],
  ]).toEqual(['0', '156.00']);
});

test('in Total mode, a truck that arrives comes off those on the way', async () => {
  const app = await openCase({ ...LANE, total: '100', 'more-loadSize': '20' });
  app.editor.edit({
    values: typedOnTheWay('more-trucks', '3', app.editor.getInputs()),
  });
  for (const total of ['1', '12', '120']) app.type({ total });
  expect(app.state().typed['more-trucks']).toBe('2');
  expect(app.figures()['to-order']).toBe('140.00');
});

test('less than a load is called a part load, and its quantity stands once', () => {
  // 500 ft takes 50 tons, and 44 are placed.
  const segments = [{ start: '0', end: '500', width: '12' }];
  expect(textsOf({ ...LANE, segments, tickets: ['22', '22'] })).toMatchObject({
    'to-order': '6.00 tons',
    'atPlan-loads': 'A part load',
  });
});

test.each(['total', 'tickets'])(
  'a quantity on the way keeps its point as it is typed, in %s',
  async (mode) => {
    const app = await openCase({ ...LANE, mode });
    app.editor.edit({
      values: typedOnTheWay('more-onTheWay', '21.', app.editor.getInputs()),
    });
    expect(app.state().typed['more-onTheWay']).toBe('21.');
  }
);
