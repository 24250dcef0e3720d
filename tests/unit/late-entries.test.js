// Rows that are corrected, or entered before or after their time.
import { focusNext } from '@/calculation/presentation/editor/focus';
import { finishSection } from '@/features/yield/presentation/commands/section';

import { inspect } from '../support/inspector';

// At 165 lb/sy and 12 ft, a 22-ton load goes 200 ft.
const OPEN = { start: '10000', width: '12' };
const PLANNED = { ...OPEN, end: '13000' };
const skip = (app, left, start) =>
  app.move(left, app.analysis().path.crew.segment.id, start);

describe('a correction that would spoil a stretch', () => {
  test.each([
    [{ 'move-left': '10100' }, '181.8 %'],
    [{ 'move-start': '12050' }, '181.8 %'],
  ])('is asked about in a move: %j', async (typed, percent) => {
    const app = await inspect(OPEN);
    app.loads(10);
    app.check(12150);
    skip(app, 11000, 11150);
    expect(app.figures()['so-far-yield']).toBe('100.0');
    app.correct('move', 0, typed);
    expect(app.question().message).toContain(
      `to 121+50 would then be a yield of ${percent}`
    );
    await app.answer('dialog-cancel');
    expect(app.figures()['so-far-yield']).toBe('100.0');
  });

  test('is asked about in a running total, once', async () => {
    const app = await inspect({ ...PLANNED, mode: 'total' });
    app.check(11000, { 'check-total': '110' });
    app.correct('check', 0, { 'check-total': '1110' });
    expect(app.question().title).toBe('Are 110+00 and 1110.00 tons right?');
    await app.answer('station-keep');
    app.correct('check', 0, { 'check-unlaid': '5' });
    expect(app.question()).toBeNull();
  });
});

describe('after three loads to 106+00', () => {
  async function begun(section = OPEN) {
    const app = await inspect(section);
    app.loads(3);
    app.check(10600);
    return app;
  }

  test('a new lane with a planned end can be corrected to begin sooner', async () => {
    const app = await begun();
    app.move(10700, 'new', 10700, { 'move-width': '18', 'move-end': '11200' });
    await app.answer('change-none');
    app.loads(3);
    app.check(11000);
    app.correct('move', 0, { 'move-left': '10600', 'move-start': '10600' });
    // 400 ft at 18 ft take three loads.
    expect(app.figures()['so-far-yield']).toBe('100.0');
    expect(app.rows().segment[1]).toMatchObject({
      startStaFt: 10600,
      endStaFt: 11200,
    });
  });

  test('a new lift can be given its own rate', async () => {
    const app = await begun();
    app.move(10600, 'new', 10000, { 'move-rate': '110' });
    app.loads(2);
    // At 110 lb/sy a load goes 300 ft.
    app.check(10600);
    expect(app.figures()).toMatchObject({
      'so-far-net': '110.00',
      'so-far-yield': '100.0',
    });
  });

  test('a new lane’s end of `114` is offered as 114+00', async () => {
    const app = await begun();
    app.move(10600, 'new', 10600, { 'move-end': '114' });
    expect(app.state().outcome.mistake.label).toBe('Use 114+00');
  });

  test('a slip in where it left off is not blamed on where it went on', async () => {
    const app = await begun();
    app.loads(1);
    skip(app, 1080, 10950);
    expect(app.labelOf('station-meant')).toBe('Use 108+00');
  });

  test('a turn lane that is remembered late goes in with its return, and out with it', async () => {
    const app = await begun(PLANNED);
    // 200 ft at 24 ft take two loads, and the other 400 ft two more.
    app.loads(4);
    app.check(11200);
    app.move(10800, 'new', 10800, { 'move-width': '24', 'move-end': '11000' });
    await app.answer('change-none');
    await app.answer('station-earlier');
    expect(app.figures()).toMatchObject({
      'so-far-yield': '100.0',
      'to-order': '198.00',
    });
    app.remove('move', 0);
    expect(app.rows().move).toEqual([]);
  });

  test.each([
    ['end-stays', '100.0'],
    ['end-follows', '60.0'],
  ])(
    'a lane that is lengthened after its finish asks: %s',
    async (answer, percent) => {
      const app = await inspect({ segments: [{ ...OPEN, end: '10600' }] });
      app.loads(1);
      app.check(10200);
      app.loads(2);
      await app.finish('run-end-planned');
      app.correct('segment', 0, { 'segment-end': '11000' });
      await app.answer(answer);
      expect(app.figures().yield).toBe(percent);
    }
  );

  test('finishing says that what was not yet laid will count', async () => {
    const app = await begun();
    app.correct('check', 0, { 'check-unlaid': '11' });
    finishSection(app.editor);
    expect(app.question().message).toMatch(
      /^The 11.00 tons not yet laid.*107\+00.00. Deduct/
    );
  });

  test('a skip with its ends swapped is asked about', async () => {
    const app = await begun();
    app.loads(1);
    skip(app, 10900, 10765);
    expect(app.question().message).toMatch(/count twice/);
  });

  test('loads that outrun the finish are asked about, once', async () => {
    const app = await begun();
    await app.finish();
    app.loads(1);
    expect(app.question()).toBeNull();
    app.loads(1);
    expect(app.question().message).toContain('166.7 %');
    await app.answer('stay-finished');
    app.loads(1);
    expect(app.question()).toBeNull();
  });

  test('they can resume the work instead', async () => {
    const app = await begun();
    await app.finish();
    app.loads(2);
    await app.answer('resume-paving');
    expect(app.figures()).toMatchObject({
      'so-far-yield': '100.0',
      'should-reach': '110+00.00',
    });
  });

  test('an end that its loads do not reach shows its yield', async () => {
    const app = await begun({ ...OPEN, end: '12000' });
    app.loads(1);
    finishSection(app.editor);
    expect(app.labelOf('run-end-planned')).toBe(
      'At the planned end, 120+00: a yield of 40.0 %'
    );
  });
});

test.each([
  ['down', 10930, true],
  ['up', 10170, true],
  ['up', 9910, false],
])(
  'set %s from 105+00, a first check at %d asks: %s',
  async (direction, station, asks) => {
    const app = await inspect({ ...OPEN, start: '10500', direction });
    app.loads(3);
    app.check(station);
    expect(/is set to go/.test(app.question()?.message)).toBe(asks);
  }
);

test('a running total that Tickets hides blocks the yield until its loads are in', async () => {
  const app = await inspect({ ...OPEN, mode: 'total' });
  app.check(10600, { 'check-total': '66' });
  app.type({ mode: 'tickets' });
  app.loads(6);
  app.check(11200);
  expect(app.day().problem).toMatch(/106\+00.*running total/);
  app.correct('check', 0, { 'check-through': '3' });
  expect(app.stretches().map(({ net }) => net)).toEqual([66, 66]);
});

test('a widening is offered the own rate of the lane that it leaves', async () => {
  const app = await inspect({ segments: [{ ...OPEN, rate: '110' }] });
  app.loads(1);
  app.move(10300, 'new', 10300, { 'move-width': '18' });
  await app.answer('change-here');
  app.loads(1);
  app.check(10500);
  expect(app.figures()['so-far-yield']).toBe('100.0');
});

test('a truck that is deducted just after its check is offered its place', async () => {
  const app = await inspect(PLANNED);
  app.loads(5);
  app.check(10800);
  app.add({ kind: 'deduction' }, { 'deduction-quantity': '22' });
  app.loads(2);
  app.editor.edit(app.state().outcome.mistake);
  // 2200 ft take 11 loads, of which 2 have come.
  expect(app.figures()).toMatchObject({
    'so-far-yield': '100.0',
    'to-order': '198.00',
  });
});

test('a running total with no point is offered one', async () => {
  const app = await inspect({ ...OPEN, mode: 'total' });
  app.check(11000, { 'check-total': '11255' });
  await app.answer('check-point');
  expect(app.figures()['so-far-net']).toBe('112.55');
});

test('Next goes from a new lane’s end to its width', async () => {
  const app = await inspect(OPEN);
  app.openMove();
  app.type({
    'move-left': '10200',
    'move-segment': 'new',
    'move-start': '10200',
  });
  const focus = jest.spyOn(app.editor.pad, 'focus');
  focusNext(app.editor, 'move-end');
  expect(focus.mock.calls).toEqual([['move-width']]);
});

test('a slipped rate brings no offer to turn the lane round', async () => {
  const app = await inspect({ ...OPEN, rate: '16' });
  app.loads(4);
  app.check(10780);
  expect(app.offered()).toEqual([
    'station-enter-move',
    'station-keep',
    'dialog-cancel',
  ]);
});

test('a doubled key is not offered as pounds', async () => {
  const app = await inspect(OPEN);
  app.loads(1, '22188');
  expect(app.offered()).toEqual(['ticket-keep', 'dialog-cancel']);
});

test('a ticket whose point is one place out is offered its mend', async () => {
  const app = await inspect(OPEN);
  app.loads(1, '216.2');
  await app.answer('ticket-point');
  expect(app.figures().net).toBe('21.62');
});

test('a bridge that is entered ahead of the crew waits for it', async () => {
  const app = await inspect(PLANNED);
  skip(app, 11400, 11550);
  app.close();
  app.loads(3);
  expect(app.figures()['should-reach']).toBe('106+00.00');
  for (const [station, loads] of [
    [10600, 3],
    [11200, 3],
  ]) {
    app.check(station);
    await app.answer('station-earlier');
    expect(app.figures()['so-far-yield']).toBe('100.0');
    app.loads(loads);
  }
  app.check(11950);
  expect(app.figures()).toMatchObject({
    'so-far-net': '198.00',
    'so-far-yield': '100.0',
  });
});

describe('with two lanes over the same stations', () => {
  async function inSecondLane(lastOfFirst) {
    const lane = { start: '10000', end: '11550', width: '12' };
    const app = await inspect({
      segments: ['R1', 'L1'].map((label) => ({ ...lane, label })),
    });
    app.loads(7);
    if (lastOfFirst) app.loads(1, lastOfFirst);
    app.check(11550);
    app.move(11550, app.rows().segment[1].id, 10000);
    app.loads(6);
    app.check(11200);
    return app;
  }

  test('a forgotten check is offered a place in each', async () => {
    const app = await inSecondLane('16.5');
    app.check(10600);
    expect(
      ['station-earlier', 'station-other-earlier'].map(app.labelOf)
    ).toEqual([
      'It came before 112+00 in L1, through Load 11',
      'It came before 115+50 in R1, through Load 3',
    ]);
    await app.answer('station-other-earlier');
    expect(app.stretches().map(({ net }) => net)).toEqual([66, 104.5, 132]);
  });

  test('a forgotten skip in the first leaves the later move where it was', async () => {
    const app = await inSecondLane();
    app.move(11000, app.rows().segment[0].id, 11150);
    await app.answer('station-earlier');
    await app.answer('paved-there');
    expect(app.figures()['so-far-yield']).toBe('100.0');
  });

  test('a forgotten widening can go in the first', async () => {
    // 1000 ft at 12 ft and 550 ft at 14 ft take 180.58 tons.
    const app = await inSecondLane('26.58');
    app.move(11000, 'new', 11000, { 'move-width': '14' });
    expect(app.labelOf('change-1')).toBe('R1 changed there');
    await app.answer('change-1');
    expect(app.figures()['so-far-yield']).toBe('100.0');
  });
});

describe('after a check that covers three loads', () => {
  async function checked() {
    const app = await inspect({ start: '0', end: '2000', width: '12' });
    app.loads(3);
    app.check(600);
    return app;
  }

  test.each([
    ['ticket-retyped', '100.0'],
    ['ticket-arrived', '66.7'],
  ])(
    'a ticket with no number may replace one that was removed: %s',
    async (answer, percent) => {
      const app = await checked();
      app.remove('ticket', 1);
      app.loads(1);
      await app.answer(answer);
      app.loads(1);
      expect(app.question()).toBeNull();
      expect(app.figures()['so-far-yield']).toBe(percent);
    }
  );

  test.each([
    ['deduction', { 'deduction-quantity': '3.3' }, '95.0'],
    // 80 sy take 6.6 tons.
    ['area', { 'area-size': '80' }, '90.9'],
  ])('a new %s can go before it', async (kind, typed, percent) => {
    const app = await checked();
    app.loads(1);
    app.add({ kind }, typed);
    expect(app.figures()['so-far-yield']).toBe('100.0');
    app.add({ kind }, { ...typed, 'row-side': 'before' });
    expect(app.figures()['so-far-yield']).toBe(percent);
  });
});

test('the math takes the loads since the check off the net', async () => {
  const app = await inspect({ start: '0', end: '2000', width: '12' });
  app.loads(3);
  app.check(600);
  app.loads(1);
  const steps = app.state().outcome.working();
  expect(steps.find(({ label }) => label === 'Net so far').result).toBe(
    '66.00 tons'
  );
});

test('a check that is one load short offers the ticket entered after it', async () => {
  const app = await inspect({ start: '0', end: '2000', width: '12' });
  app.loads(2);
  app.check(590);
  app.loads(1);
  expect(app.state().outcome.mistake.text).toMatch(/5\+90/);
});

test('with a truck on the way, a short section is not asked whether it is finished', async () => {
  const app = await inspect({ start: '0', end: '2000', width: '12' });
  app.loads(3);
  expect(app.state().outcome.choice).toBeTruthy();
  app.onTheWay(1);
  expect(app.state().outcome.choice).toBeFalsy();
});

test.each([
  ['check', 1100, { 'check-station': '1000' }],
  ['move', 900, { 'move-left': '1000' }],
])(
  'a return follows the correction of the %s where its lane was left',
  async (kind, slip, typed) => {
    const app = await inspect({ start: '0', end: '2000', width: '12' });
    app.loads(5);
    if (kind === 'check') app.check(slip);
    app.move(slip, 'new', 0);
    app.loads(4);
    app.move(800, app.rows().segment[0].id, slip);
    app.loads(3);
    app.check(1600);
    app.correct(kind, 0, typed);
    expect(app.question()).toBeNull();
    expect(app.figures()['so-far-yield']).toBe('100.0');
  }
);

test('a forgotten ticket with no check is no truck that has come', async () => {
  const app = await inspect({ start: '0', end: '2000', width: '12' });
  const add = (number) =>
    app.add(
      { kind: 'ticket' },
      { 'ticket-number': number, 'ticket-quantity': '22' }
    );
  for (const number of ['501', '502', '504']) add(number);
  app.onTheWay(2);
  add('503');
  await app.answer('ticket-late');
  expect(app.state().typed['more-trucks']).toBe('2');
});

test('a total that takes trucks off says so', async () => {
  const app = await inspect({
    start: '0',
    end: '4000',
    width: '12',
    mode: 'total',
    total: '100',
    'more-loadSize': '22',
  });
  app.onTheWay(2);
  app.type({ total: '144' });
  expect(app.state().outcome.sideHeadline().detail).toMatch(/rise came off/);
});

test('a return after a check at the plan’s end counts in that check, unasked', async () => {
  const app = await inspect({ start: '0', end: '600', width: '12' });
  app.loads(3);
  app.check(600);
  app.add({ kind: 'deduction' }, { 'deduction-quantity': '3.3' });
  expect(app.figures()['so-far-yield']).toBe('95.0');
  expect(app.state().outcome.mistake).toBeNull();
});

test('a segment that follows its neighbour’s station is named', async () => {
  const app = await inspect({ start: '0', end: '2000', width: '12' });
  app.loads(3);
  app.check(600);
  app.add(
    { kind: 'move' },
    { 'move-segment': 'changed', 'change-from': '1000', 'change-width': '14' }
  );
  app.correct('segment', 1, { 'segment-start': '1030' });
  expect(app.state().undo.message).toMatch(/^Segment 1 still meets it/);
});
