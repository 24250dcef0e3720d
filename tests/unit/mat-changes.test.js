import fc from 'fast-check';

import { carriedOn } from '@/features/yield/domain/hand-over/next-day';
import { stoppedAt } from '@/features/yield/domain/hand-over/paving-point';
import { chooseSegment } from '@/features/yield/presentation/commands/move';
import { finishRow } from '@/features/yield/presentation/commands/rows';

import { insist } from '../support/crew';
import { inspect } from '../support/inspector';

// At 165 lb/sy and 12 ft, a 22-ton load goes 200 ft.
const LANE = { start: '0', end: '3000', width: '12' };
const planOf = (app) =>
  app
    .rows()
    .segment.map(({ startStaFt, endStaFt, widthFt }) => [
      startStaFt,
      endStaFt,
      widthFt,
    ]);
const change = (app, from, typed) =>
  app.add(
    { kind: 'move' },
    { 'move-segment': 'changed', 'change-from': String(from), ...typed }
  );

test('a new width cuts its segment in the plan, logs nothing, and is undone whole', async () => {
  const app = await inspect(LANE);
  app.loads(2);
  app.check(400);
  change(app, 400, { 'change-to': '1000', 'change-width': '24' });
  expect(planOf(app)).toEqual([
    [0, 400, 12],
    [400, 1000, 24],
    [1000, 3000, 12],
  ]);
  expect(app.rows().move).toEqual([]);
  expect(app.figures().order).toBe('352.00');
  expect(stoppedAt(app.analysis())).toMatchObject({
    widthFt: 24,
    changeFt: 1000,
  });
  app.undo();
  expect(app.figures().order).toBe('286.00');
});

test('a late one holds past a later skip, and a return to the lane', async () => {
  const app = await inspect(LANE);
  const [{ id }] = app.analysis().plan;
  app.loads(8);
  app.move(1500, id, 1600);
  app.loads(2);
  app.check(1900);
  app.move(1900, 'new', 0, { 'move-end': '1000' });
  app.loads(5);
  app.move(1000, id, 1900);
  app.loads(4);
  app.check(2500);
  change(app, 1200, { 'change-width': '16' });
  // 2,200 ft at 12 ft, and 1,200 ft at 16.
  expect(app.figures()).toMatchObject({
    'so-far-theoretical': '418.00',
    'so-far-yield': '100.0',
  });
});

test('one that is entered after the finish keeps the finish at the lane’s end', async () => {
  const app = await inspect({ ...LANE, end: '1800' });
  app.loads(5);
  app.check(1000);
  app.loads(5);
  await app.finish('run-end-planned');
  change(app, 1200, { 'change-width': '16' });
  expect(app.figures()).toMatchObject({
    theoretical: '220.00',
    yield: '100.0',
  });
});

test('one past the planned end goes on from there, into the next day', async () => {
  const app = await inspect({ ...LANE, end: '400' });
  app.loads(2);
  app.check(400);
  change(app, 600, { 'change-width': '24' });
  app.loads(3);
  app.check(800);
  expect(app.figures()['so-far-yield']).toBe('100.0');
  await app.finish();
  expect(carriedOn(app.analysis()).values).toMatchObject({
    start: 800,
    width: 24,
  });
});

test('its station is offered its zeros, and is corrected in both segments', async () => {
  const app = await inspect({ ...LANE, start: '10000', end: '13000' });
  app.loads(2);
  app.check(10400);
  change(app, 106, { 'change-width': '24' });
  await app.answer('station-meant');
  app.correct('segment', 1, { 'segment-start': '10500' });
  expect(planOf(app)).toEqual([
    [10000, 10500, 12],
    [10500, 13000, 24],
  ]);
});

test('one that a check’s loads speak against is asked about', async () => {
  const app = await inspect(LANE);
  app.loads(5);
  app.check(1000);
  change(app, 200, { 'change-width': '24' });
  expect(app.question().message).toContain('55.6 %');
});

test('a new rate may hold for what is left of a lane that the crew has been in', async () => {
  const app = await inspect({ ...LANE, end: '2000' });
  const [{ id }] = app.analysis().plan;
  app.loads(5);
  app.check(1000);
  app.move(1000, 'new', 0, { 'move-end': '2000' });
  app.loads(5);
  app.check(1000);
  change(app, 1000, { 'change-rate': '220' });
  await app.answer('rate-onward');
  app.loads(4);
  app.move(1600, id, 1000);
  app.loads(4);
  app.check(1600);
  expect(app.figures()['so-far-yield']).toBe('100.0');
});

test('changes in any order give the area of their widths, either way along the road', () =>
  fc.assert(
    fc.asyncProperty(
      fc.boolean(),
      fc.array(
        fc.record({
          from: fc.integer({ min: 0, max: 9 }),
          length: fc.integer({ min: 1, max: 4 }),
          width: fc.constantFrom(9, 12, 15),
        }),
        { minLength: 1, maxLength: 4 }
      ),
      async (up, changes) => {
        const at = (hundreds) => String(50000 + (up ? 100 : -100) * hundreds);
        const app = await inspect({ start: at(0), end: at(14), width: '12' });
        app.loads(7);
        app.check(at(14));
        const widths = Array(14).fill(12);
        for (const { from, length, width } of changes) {
          widths.fill(width, from, from + length);
          change(app, at(from), {
            'change-to': at(from + length),
            'change-width': String(width),
          });
          await insist(app);
        }
        expect(app.stretches()[0].areaSf).toBe(
          widths.reduce((sum, width) => sum + width * 100, 0)
        );
      }
    ),
    { numRuns: 25 }
  ));

test.each([{}, { 'change-to': '3000' }])(
  'a late width holds past a later rate, and leaves the rates alone: %j',
  async (typed) => {
    const app = await inspect(LANE);
    app.loads(5);
    app.check(1000);
    change(app, 1000, { 'change-rate': '220' });
    app.loads(4);
    app.check(1600);
    change(app, 600, { 'change-width': '14', ...typed });
    // 66 and 51.33 tons at the old rate, and 102.67 at the new.
    expect(app.figures()['so-far-theoretical']).toBe('220.00');
    expect(app.figures()['to-order']).toBe('239.56');
  }
);

test('a change back that is entered again, further on, moves the first', async () => {
  const app = await inspect(LANE);
  app.loads(5);
  app.check(1000);
  change(app, 1000, { 'change-to': '1400', 'change-width': '15' });
  app.loads(5);
  change(app, 1800, { 'change-width': '12' });
  await app.answer('change-later');
  expect(planOf(app)).toEqual([
    [0, 1000, 12],
    [1000, 1800, 15],
    [1800, 3000, 12],
  ]);
});

test('a change sets all that is typed, though the crew’s mat has some of it already', async () => {
  const app = await inspect({ start: '10000', end: '15000', width: '12' });
  app.loads(1);
  app.check(10200);
  change(app, 10200, { 'change-to': '11000', 'change-width': '15' });
  app.loads(3);
  change(app, 11200, {
    'change-to': '11600',
    'change-width': '15',
    'change-rate': '220',
  });
  app.loads(6);
  app.check(11600);
  // 22 + 110 + 22 tons at 165 lb/sy, and 400 ft by 15 at 220, which is 73.33.
  expect(app.figures()['so-far-yield']).toBe('96.8');
});

test('a change with nothing new stays open', async () => {
  const app = await inspect(LANE);
  app.loads(2);
  change(app, 400, {});
  expect(app.editor.barForm.getError('change-width').message).toBe(
    'Give what is new from there.'
  );
  expect(app.rows().segment).toEqual([]);
});

describe('the move bar’s picker', () => {
  const OPEN = { start: '10000', width: '12' };

  test('logs a typed skip before a change', async () => {
    const app = await inspect(OPEN);
    app.loads(3);
    app.check(10600);
    app.loads(1);
    app.openMove();
    app.type({ 'move-left': '10800', 'move-start': '10900' });
    chooseSegment(app.editor, 'changed');
    app.type({ 'change-width': '15' });
    finishRow(app.editor);
    app.loads(2, '27.5');
    app.check(11300);
    // 800 ft by 12 and 400 by 15 take 88 and 55 tons.
    expect(app.figures()['so-far-yield']).toBe('100.0');
  });

  test('changes the lane that was picked, and keeps a typed start', async () => {
    const app = await inspect(OPEN);
    app.loads(5);
    app.check(11000);
    app.move(11000, 'new', 10000);
    app.loads(2);
    app.check(10400);
    const [first] = app.rows().segment;
    app.openMove();
    app.type({ 'move-start': '11100' });
    chooseSegment(app.editor, first.id);
    expect(app.state().typed['move-start']).toBe('11100');
    app.type({ 'move-start': '' });
    chooseSegment(app.editor, 'changed');
    app.type({ 'change-from': '10600', 'change-width': '13' });
    finishRow(app.editor);
    // 154 tons, and 400 sf more, which take 3.67.
    expect(app.figures()['so-far-yield']).toBe('97.7');
  });
});

test.each([
  [
    'R1',
    600,
    '1600',
    [
      [0, 600, 12],
      [600, 1000, 15],
      [1200, 1600, 15],
      [1600, 2000, 12],
    ],
  ],
  [
    '',
    600,
    '1600',
    [
      [0, 600, 12],
      [600, 1000, 15],
      [1200, 1600, 15],
      [1600, 2000, 12],
    ],
  ],
  [
    'R1',
    600,
    '',
    [
      [0, 600, 12],
      [600, 1000, 15],
      [1200, 2000, 15],
    ],
  ],
  [
    '',
    600,
    '',
    [
      [0, 600, 12],
      [600, 1000, 15],
      [1200, 2000, 12],
    ],
  ],
  [
    'R1',
    1400,
    '',
    [
      [0, 1000, 12],
      [1200, 1400, 12],
      [1400, 2000, 15],
    ],
  ],
  [
    '',
    1400,
    '',
    [
      [0, 1000, 12],
      [1200, 1400, 12],
      [1400, 2000, 15],
    ],
  ],
])(
  'a change leaves a planned bridge unpaved: lane “%s”, %d to “%s”',
  async (label, from, to, plan) => {
    const app = await inspect({
      section: 'segments',
      segments: [
        { start: '0', end: '1000', width: '12', label },
        { start: '1200', end: '2000', width: '12', label },
      ],
    });
    app.loads(3);
    app.check(600);
    change(app, from, { 'change-to': to, 'change-width': '15' });
    await insist(app);
    expect(planOf(app)).toEqual(plan);
  }
);

describe('in a second open lane', () => {
  async function checkedAt(loads, station) {
    const app = await inspect({ start: '10000', width: '12' });
    app.loads(5);
    app.move(11000, 'new', 10000);
    app.loads(loads);
    app.check(station);
    return app;
  }

  test('a change ahead of the crew may be the first lane’s', async () => {
    const app = await checkedAt(3, 10600);
    change(app, 10800, { 'change-to': '11000', 'change-width': '18' });
    await app.answer('change-1');
    // 176 tons, where 200 ft by 6 more takes 11.
    expect(app.figures()['so-far-yield']).toBe('94.1');
  });

  test('removing the move takes the changes in its lane too', async () => {
    const app = await checkedAt(3, 10600);
    change(app, 10400, { 'change-width': '14' });
    if (app.question()) await app.answer('change-here');
    app.remove('move', 0);
    expect(planOf(app)).toEqual([[10000, null, 12]]);
    expect(app.state().undo.message).toMatch(/with its changes/);
  });

  test('the move, entered again, is offered its place before a check at its own station', async () => {
    const app = await checkedAt(5, 11000);
    app.remove('move', 0);
    app.move(11000, 'new', 10000);
    await app.answer(app.offered()[0]);
    expect(app.figures()['so-far-yield']).toBe('100.0');
  });
});

test('a rate that is entered late holds for the extra areas laid since, and no earlier one', async () => {
  const app = await inspect({ start: '10000', width: '12' });
  app.loads(2);
  app.add({ kind: 'area' }, { 'area-size': '10' });
  app.check(10400);
  app.loads(2);
  app.add({ kind: 'area' }, { 'area-size': '200' });
  app.loads(1);
  app.check(10700);
  change(app, 10400, { 'change-rate': '220' });
  // 44 tons, 0.825 for the first area, 44 for 300 ft at 220 lb/sy, and 22 for the second.
  expect(app.figures()['so-far-yield']).toBe('99.3');
});
