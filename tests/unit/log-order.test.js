import fc from 'fast-check';

import { wholeOf } from '@/features/yield/domain/analysis';
import { stretchesOf } from '@/features/yield/domain/analysis/stretches';
import {
  changeRows,
  stampOf,
} from '@/features/yield/presentation/commands/commit';
import {
  finishRow,
  moveAcross,
} from '@/features/yield/presentation/commands/rows';

import { openCase } from '../support/editor';
import { inspect } from '../support/inspector';

// 12 ft at 150 lb/sy is 0.1 ton for each foot.
const LANE = {
  rate: '150',
  mode: 'tickets',
  segments: [{ start: '0', end: '9000', width: '12' }],
};

const ticket = (app, quantity, number = '') =>
  app.add(
    { kind: 'ticket' },
    { 'ticket-number': number, 'ticket-quantity': quantity }
  );

test('a late ticket is offered to its stretch, with Undo, and the numbers go on', async () => {
  const app = await openCase(LANE);
  for (const number of ['5007', '5009']) ticket(app, '20', number);
  app.add({ kind: 'check' }, { 'check-station': '600' });
  ticket(app, '20', '5008');
  await app.answer('ticket-late');
  expect(app.state().typed['ticket-number']).toBe('5010');
  expect(app.figures()['so-far-yield']).toBe('100.0');
  app.undo();
  ticket(app, '20', '5008');
  await app.answer('ticket-on-time');
  expect(app.figures()['so-far-yield']).toBe('66.7');
});

test('a night’s first ticket, entered late, is offered the first stretch', async () => {
  const app = await openCase(LANE);
  ticket(app, '20', '101');
  app.add({ kind: 'check' }, { 'check-station': '400' });
  ticket(app, '20', '100');
  await app.answer('ticket-late');
  expect(app.figures()['so-far-yield']).toBe('100.0');
});

test('a late ticket between two stretches is offered to each', async () => {
  const app = await openCase(LANE);
  ticket(app, '20', '104');
  app.add({ kind: 'check' }, { 'check-station': '400' });
  ticket(app, '20', '106');
  app.add({ kind: 'check' }, { 'check-station': '600' });
  ticket(app, '20', '105');
  await app.answer('ticket-earlier');
  expect(app.figures()).toMatchObject({
    'so-far-yield': '100.0',
    'since-last-yield': '100.0',
  });
});

test('a check steps to another last load, and keeps its time', async () => {
  const app = await openCase({
    ...LANE,
    tickets: ['20', '20', '20'],
    checks: [{ afterTicket: 1, station: '400' }],
  });
  const [{ loggedAt }] = app.state().rows.check;
  app.add({ kind: 'check', id: 'c1' }, { 'check-through': '2' });
  expect(app.figures()['so-far-yield']).toBe('100.0');
  expect(app.state().rows.check[0].loggedAt).toBe(loggedAt);
});

test('after a paste, a check waits to be told its last load', async () => {
  const app = await openCase(LANE);
  const stamp = stampOf(app.editor);
  const pasted = [stamp(), stamp(), stamp()].map(({ id, order }) => ({
    id,
    order,
    entered: order,
    ticketNo: '',
    quantity: 20,
    note: '',
    source: 'pasted',
  }));
  changeRows(app.editor, { rows: { ticket: pasted } }, 'Pasted');
  app.add({ kind: 'check' }, { 'check-station': '200' });
  expect(app.state().rows.check).toEqual([]);
  app.type({ 'check-through': '1' });
  finishRow(app.editor);
  expect(app.figures()['so-far-yield']).toBe('100.0');
});

const hundredths = (min, max) =>
  fc
    .integer({ min: min * 100, max: max * 100 })
    .map((value) => (value / 100).toFixed(2));
const anyRow = fc.record({
  typed: fc.oneof(
    {
      weight: 4,
      arbitrary: hundredths(15, 25).map((tons) => [
        'ticket',
        'ticket-quantity',
        tons,
      ]),
    },
    hundredths(5, 200).map((sy) => ['area', 'area-size', sy]),
    hundredths(1, 2).map((tons) => ['deduction', 'deduction-quantity', tons])
  ),
  /** How many checks later it is entered than it belongs, or earlier. */
  lateBy: fc.constantFrom(0, 0, 0, 1, 2, -1),
});
const anyNight = fc.array(
  fc.record({
    feet: fc.integer({ min: 50, max: 900 }),
    rows: fc.array(anyRow, { maxLength: 4 }),
  }),
  { minLength: 2, maxLength: 5 }
);

/** Keeps a station that the gate doubts, since the loads here are random. */
async function keepStation(app) {
  if (app.question()) await app.answer('station-keep');
}

/** Enters the stretches, the last with the finish, then moves each row to its own. */
async function enter(night, outOfOrder) {
  const app = await openCase({ ...LANE, tickets: ['30'] });
  const entered = [];
  let station = 0;
  for (const [index, { feet }] of night.entries()) {
    for (const [home, { rows }] of night.entries()) {
      for (const {
        typed: [kind, field, keys],
        lateBy,
      } of rows) {
        const at = outOfOrder
          ? Math.max(0, Math.min(night.length - 1, home + lateBy))
          : home;
        if (at !== index) continue;
        app.add(
          { kind },
          { [field]: keys, ...(kind === 'ticket' && { 'ticket-number': '' }) }
        );
        entered.push({ kind, home, at, id: app.state().rows[kind].at(-1).id });
      }
    }
    const keys = String((station += feet));
    if (index < night.length - 1)
      app.add({ kind: 'check' }, { 'check-station': keys });
    else app.add({ kind: 'finish' }, { 'run-end-station': keys });
    await keepStation(app);
  }
  const checks = app.state().rows.check;
  for (const { kind, id, home, at } of entered) {
    for (let now = at; now !== home; now += Math.sign(home - at)) {
      moveAcross(app.editor, kind, id, checks[home > at ? now : now - 1].id);
    }
  }
  return app.state().outcome.numbers;
}

test('a night entered out of order and mended is the same night, and its stretches add up', () =>
  fc.assert(
    fc.asyncProperty(anyNight, async (night) => {
      const sumOf = (rows, wanted) =>
        rows.reduce(
          (sum, { typed: [kind, , keys] }) =>
            sum + (kind === wanted ? Number(keys) : 0),
          0
        );
      const expected = [];
      for (const [index, { feet, rows }] of night.entries()) {
        const net =
          (index ? 0 : 30) + sumOf(rows, 'ticket') - sumOf(rows, 'deduction');
        const theoretical = feet * 0.1 + sumOf(rows, 'area') * 0.075;
        // With no load of its own, a stretch joins the one before.
        if (net > 0) expected.push({ net: 0, theoretical: 0 });
        expected.at(-1).net += net;
        expected.at(-1).theoretical += theoretical;
      }
      for (const outOfOrder of [false, true]) {
        const analysis = await enter(night, outOfOrder);
        const stretches = stretchesOf(analysis);
        expect(stretches).toMatchObject(
          expected.map(({ net, theoretical }) => ({
            net: expect.closeTo(net, 6),
            theoretical: expect.closeTo(theoretical, 6),
          }))
        );
        for (const key of ['areaSf', 'theoretical', 'net']) {
          expect(stretches.reduce((sum, one) => sum + one[key], 0)).toBeCloseTo(
            wholeOf(analysis)[key],
            6
          );
        }
      }
    }),
    { numRuns: 40 }
  ));

describe('at 22 tons to 200 ft', () => {
  const LANE = { start: '1000', end: '4000', width: '12' };

  test.each([
    [1900, 'Was that area already done at 19+00?'],
    [2000, 'Was that area already done at 20+00?'],
  ])(
    'an area of 11 tons, entered just after five loads and a check at %d',
    async (station, question) => {
      const app = await inspect(LANE);
      app.loads(5);
      app.check(station);
      app.add({ kind: 'area' }, { 'area-size': '133.33' });
      const { mistake } = app.state().outcome;
      expect(mistake?.text).toBe(question);
      if (station < 2000) app.editor.edit(mistake);
      expect(app.figures()['so-far-yield']).toBe('100.0');
    }
  );

  test('the strip says that an area is taken as done', async () => {
    const app = await inspect(LANE);
    app.add({ kind: 'area' }, { 'area-size': '200' });
    app.loads(1);
    expect(app.state().outcome.barHeadline().rest).toContain(
      '1 extra area done'
    );
  });

  test('a finish beyond the last check says that it has no load', async () => {
    const app = await inspect({ ...LANE, mode: 'total' });
    app.check(3800, { 'check-total': '308' });
    await app.finish('run-end-planned');
    expect(app.state().outcome.headline.detail).toContain('No load');
  });
});
