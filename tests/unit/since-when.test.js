import { mayLeave } from '@/calculation/presentation/editor/leaving';
import { leftOutText } from '@/features/yield/domain/wording/how-much-more';
import { orderUpTo } from '@/features/yield/presentation/commands/how-much-more';
import { finishRow } from '@/features/yield/presentation/commands/rows';
import { watchSetUp } from '@/features/yield/presentation/commands/set-up';

import { inspect, WAYS } from '../support/inspector';

/** Two loads of 22 tons, checked at 4+00: 165 lb/sy on 12 ft. */
const CHECKED = {
  tickets: ['22', '22'],
  checks: [{ afterTicket: 2, station: '400' }],
};
const LANE = { start: '0', width: '12' };

async function retyped(values, name, keys) {
  const app = await inspect(values);
  watchSetUp(app.editor);
  app.editor.pad.entered(name, true);
  app.type({ [name]: keys });
  app.editor.pad.close();
  await Promise.resolve();
  return app;
}

describe.each([
  ['width', '15', 'Was it 15 ft from the start?', 'change-width'],
  ['rate', '206.25', 'Was it 206.25 lb/sy from the start?', 'change-rate'],
])('a %s retyped after a check', (name, keys, title, field) => {
  test('corrects the road so far, if the user says so', async () => {
    const app = await retyped({ ...LANE, ...CHECKED }, name, keys);
    expect(app.question().title).toBe(title);
    await app.answer('since-start');
    expect(app.figures()['so-far-yield']).toBe('80.0');
  });

  test('otherwise holds from a station on', async () => {
    const app = await retyped({ ...LANE, ...CHECKED }, name, keys);
    await app.answer('since-station');
    expect(app.state().typed).toMatchObject({
      [field]: keys,
      'change-from': '400',
    });
    finishRow(app.editor);
    app.loads(2, '27.5');
    app.check(800);
    expect(app.figures()['so-far-theoretical']).toBe('99.00');
    expect(app.figures()['so-far-yield']).toBe('100.0');
  });

  test('is put back if the question is dismissed', async () => {
    const app = await retyped({ ...LANE, ...CHECKED }, name, keys);
    await app.answer('dialog-cancel');
    expect(app.figures()['so-far-yield']).toBe('100.0');
  });

  test.each(Object.keys(WAYS).slice(1))(
    'is asked about by %s, with its field still open',
    async (way) => {
      const app = await inspect({ ...LANE, ...CHECKED });
      watchSetUp(app.editor);
      app.editor.pad.entered(name, true);
      app.type({ [name]: keys });
      WAYS[way](app);
      await Promise.resolve();
      await app.answer('since-station');
      expect(app.state().bar.kind).toBe('move');
      expect(app.figures()['so-far-yield']).toBe('100.0');
    }
  );

  test('is in the draft only once it is answered for', async () => {
    const app = await retyped({ ...LANE, ...CHECKED }, name, keys);
    const saveDraft = jest.spyOn(app.repository, 'saveDraft');
    const drafted = () => {
      app.saver.flush();
      return saveDraft.mock.lastCall[0].body.values[name];
    };
    expect(drafted()).toBe({ rate: '165', width: '12' }[name]);
    await app.answer('since-start');
    expect(drafted()).toBe(keys);
  });

  test('is asked about by the Save of leaving', async () => {
    const app = await retyped({ ...LANE, ...CHECKED }, name, keys);
    void mayLeave(app.editor, app.saver);
    for (let turn = 0; turn < 10; turn++) await Promise.resolve();
    await app.answer('leave-save');
    await app.answer('since-start');
    expect(app.figures()['so-far-yield']).toBe('80.0');
  });

  test('is asked about from the first load of a shift', async () => {
    const askedOf = async (values) =>
      (await retyped({ ...LANE, ...values }, name, keys)).question()?.title;
    expect(await askedOf({ tickets: ['22'] })).toBe(title);
    expect(await askedOf({})).toBeUndefined();
    expect(await askedOf({ end: '200', tickets: ['22'] })).toBeUndefined();
  });
});

test('a widening keeps the planned end, and its order leaves nothing out', async () => {
  const app = await retyped(
    { ...LANE, end: '1000', ...CHECKED },
    'width',
    '15'
  );
  await app.answer('since-station');
  finishRow(app.editor);
  // 600 ft by 15 ft is 1000 sy.
  expect(app.figures().order).toBe('82.50');
  expect(leftOutText(app.analysis())).toBeNull();
});

test('the crew’s segment is asked about too', async () => {
  const app = await inspect({ segments: [LANE], ...CHECKED });
  app.correct('segment', 0, { 'segment-width': '15' });
  await app.answer('since-station');
  expect(app.rows().segment[0].widthFt).toBe(12);
  expect(app.state().typed['change-width']).toBe('15');
  app.close();
  app.correct('segment', 0, { 'segment-width': '15' });
  await app.answer('since-start');
  expect(app.figures()['so-far-yield']).toBe('80.0');
});

test.each([
  ['open-ends', '99.00'],
  ['open-stays', '88.00'],
])('a segment added along an open one asks: %s', async (answer, tons) => {
  const app = await inspect({ segments: [LANE], ...CHECKED });
  app.add({ kind: 'segment' }, { 'segment-width': '15' });
  await app.answer(answer);
  app.close();
  app.loads(2, '25');
  app.check(800);
  expect(app.figures()['so-far-theoretical']).toBe(tons);
});

test('a second change of rate leaves the road at the first two alone', async () => {
  const app = await retyped({ ...LANE, ...CHECKED }, 'rate', '330');
  await app.answer('since-station');
  finishRow(app.editor);
  app.loads(2);
  app.check(600);
  app.close();
  app.editor.pad.entered('rate', true);
  app.type({ rate: '82.5' });
  app.editor.pad.close();
  await Promise.resolve();
  await app.answer('since-station');
  finishRow(app.editor);
  app.loads(1);
  app.check(1000);
  expect(app.figures()['so-far-theoretical']).toBe('110.00');
});

test.each([
  ['rate-onward', '220.00'],
  ['rate-here', '176.00'],
])('a change of rate with more segments to come: %s', async (answer, order) => {
  const segments = [
    { ...LANE, end: '1000' },
    { ...LANE, start: '1200', end: '1600' },
  ];
  const app = await retyped({ segments, ...CHECKED }, 'rate', '330');
  await app.answer('since-station');
  finishRow(app.editor);
  await app.answer(answer);
  expect(app.figures().order).toBe(order);
});

test('a widening added along the segment being paved takes its place there', async () => {
  const segments = [{ ...LANE, end: '2000' }];
  const app = await inspect({ segments, ...CHECKED });
  app.add(
    { kind: 'segment' },
    { 'segment-start': '400', 'segment-end': '800', 'segment-width': '15' }
  );
  await app.answer('open-ends');
  // 400 ft by 15 ft, and 1200 ft by 12 ft.
  expect(app.figures().order).toBe('187.00');
});

test('a later segment’s correction is from its own start', async () => {
  const app = await inspect({
    segments: [
      { ...LANE, end: '200' },
      { ...LANE, start: '200' },
    ],
    ...CHECKED,
  });
  app.correct('segment', 1, { 'segment-width': '15' });
  expect(app.question().title).toBe('Was it 15 ft from 2+00?');
});

test('a typed station that the crew’s lane has passed is in the next lane', async () => {
  const lane = { ...LANE, end: '1000' };
  const app = await inspect({ segments: [lane, lane], ...CHECKED });
  orderUpTo(app.editor, '200');
  expect(app.figures().order).toBe('88.00');
});

describe('after a change of rate at 4+00, and two more loads to 6+00', () => {
  async function changed() {
    const app = await retyped({ ...LANE, ...CHECKED }, 'rate', '330');
    await app.answer('since-station');
    finishRow(app.editor);
    app.loads(2);
    app.check(600);
    return app;
  }

  test('an extra area is offered the new rate', async () => {
    const app = await changed();
    app.add({ kind: 'area' }, { 'area-size': '200' });
    app.loads(3, '25.67');
    app.check(800);
    // 44 tons at the old rate, 88 at the new, and 33 on the area.
    expect(app.figures()['so-far-theoretical']).toBe('165.00');
  });

  test('the later segment’s start is where the earlier was left', async () => {
    const app = await changed();
    app.correct('segment', 1, { 'segment-start': '500' });
    // 500 ft at 0.11 tons a foot, and 100 ft at 0.22.
    expect(app.figures()['so-far-theoretical']).toBe('77.00');
  });

  test.each([
    ['copies-too', '110.00'],
    ['copies-stay', '99.00'],
  ])('a corrected width asks about its copy: %s', async (answer, tons) => {
    const app = await changed();
    app.correct('segment', 0, { 'segment-width': '15' });
    await app.answer(answer);
    expect(app.figures()['so-far-theoretical']).toBe(tons);
  });
});

test('lanes that are pulled even are no change of width', async () => {
  const lane = { ...LANE, end: '2000' };
  const app = await inspect({ segments: [lane, lane] });
  const [first, second] = app.rows().segment;
  app.loads(4);
  app.move(800, second.id, 0);
  app.loads(4);
  app.move(800, first.id, 800);
  expect(leftOutText(app.analysis())).toContain('Segment 2');
});

test('two lanes that skip one bridge overlap on both sides of it', async () => {
  const lane = { ...LANE, end: '1000' };
  const app = await inspect({ segments: [lane, lane] });
  const [first, second] = app.rows().segment;
  app.loads(2);
  app.move(400, first.id, 600);
  await app.answer('paved-there');
  app.loads(2);
  app.move(1000, second.id, 0);
  app.loads(2);
  app.move(400, second.id, 600);
  app.loads(2);
  app.check(1000);
  const { text } = app
    .state()
    .outcome.notes.find((one) => one.key === 'overlap');
  expect(text).toContain('800.00 ft');
});

test('a change inside a planned segment keeps the lane’s later ones', async () => {
  const segments = [
    { ...LANE, end: '1000' },
    { start: '1000', end: '1600', width: '15' },
  ];
  const app = await retyped({ segments, ...CHECKED }, 'rate', '330');
  await app.answer('since-station');
  finishRow(app.editor);
  // 800 sy and 1000 sy, at 330 lb/sy.
  expect(app.figures().order).toBe('297.00');
  expect(leftOutText(app.analysis())).toBeNull();
  app.loads(6);
  app.loads(2, '27.5');
  app.check(1200);
  expect(app.question()).toBeNull();
  expect(app.figures()['so-far-yield']).toBe('100.0');
});
