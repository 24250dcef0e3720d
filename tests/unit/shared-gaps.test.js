import fc from 'fast-check';

import { carriedOn } from '@/features/yield/domain/hand-over/next-day';
import { stoppedAt } from '@/features/yield/domain/hand-over/paving-point';
import { sameSection } from '@/features/yield/domain/hand-over/templates';

import { inspect } from '../support/inspector';

// At 165 lb/sy and 12 ft, a 22-ton load goes 200 ft.
const LANE = { start: '0', end: '2000', width: '12' };
const spansOf = ({ rows }) =>
  rows.segment.map(({ startStaFt, endStaFt }) => [startStaFt, endStaFt]);

/** One lane of 2,000 ft with a bridge from 8+00 to 10+00, and the move to another. */
async function afterOneLane(start = 0, end = 2000) {
  const app = await inspect(LANE);
  app.loads(4);
  app.move(800, app.analysis().plan[0].id, 1000);
  expect(app.question()).toBeNull();
  app.loads(5);
  app.check(2000);
  app.move(2000, 'new', start, { 'move-end': String(end), 'move-width': '12' });
  return app;
}

describe('a bridge that one lane skipped', () => {
  test('is asked about once another lane goes over it', async () => {
    const app = await afterOneLane();
    expect(app.question().title).toBe(
      'Is 8+00 to 10+00 skipped in Segment 2 too?'
    );
    await app.answer('skipped-too');
    expect(app.analysis().forecast.leading.toOrder).toBeCloseTo(198);
    app.loads(5);
    expect(app.analysis().forecast.shouldReach.stationFt).toBeCloseTo(1200);
    app.check(1200);
    expect(app.question()).toBeNull();
    expect(app.figures()['so-far-theoretical']).toBe('308.00');
    expect(app.figures()['so-far-yield']).toBe('100.0');
  });

  test('is not asked about by a lane that stops short of it', async () => {
    expect((await afterOneLane(0, 800)).question()).toBeNull();
  });

  test('is paved in the other lane, if the user says so, until that is corrected', async () => {
    const app = await afterOneLane();
    await app.answer('paved-there');
    app.loads(6);
    app.check(1200);
    expect(app.question()).toBeNull();
    expect(app.figures()['so-far-theoretical']).toBe('330.00');
    app.correct('move', 0, { 'move-skips': `+${app.rows().segment[1].id}` });
    expect(app.figures()['so-far-theoretical']).toBe('308.00');
  });

  test('follows its correction, and its removal, in every lane', async () => {
    const app = await afterOneLane(2000, 0);
    await app.answer('skipped-too');
    app.loads(9);
    app.check(0);
    app.correct('move', 0, { 'move-start': '1100' });
    expect(app.figures()['so-far-theoretical']).toBe('374.00');
    app.remove('move', 0);
    expect(app.figures()['so-far-theoretical']).toBe('440.00');
  });

  test('counts where the crew goes back to pave it', async () => {
    const app = await afterOneLane();
    await app.answer('skipped-too');
    app.loads(9);
    app.check(2000);
    app.move(2000, app.rows().segment[1].id, 800);
    app.loads(1);
    app.check(1000);
    expect(app.question()).toBeNull();
    expect(app.figures()['so-far-theoretical']).toBe('418.00');
  });

  test('stays out of the next day, another lift and a Distance', async () => {
    const app = await afterOneLane();
    await app.answer('skipped-too');
    app.loads(2);
    app.check(400);
    expect(stoppedAt(app.analysis()).changeFt).toBe(800);
    expect(spansOf(sameSection(app.analysis()))).toEqual([
      [0, 800],
      [1000, 2000],
      [0, 800],
      [1000, 2000],
    ]);
    await app.finish('run-end-check');
    expect(spansOf(carriedOn(app.analysis()))).toEqual([
      [400, 800],
      [1000, null],
    ]);
  });

  test('is asked about again by a later lane, which may have stations of its own', async () => {
    const app = await afterOneLane();
    await app.answer('skipped-too');
    app.loads(9);
    app.check(2000);
    app.move(2000, 'new', 0, { 'move-end': '1200', 'move-label': 'Ramp' });
    expect(app.question().title).toContain('in Ramp too');
    await app.answer('paved-there');
    expect(app.analysis().forecast.leading.toOrder).toBeCloseTo(132);
  });

  test('gives way to a lane’s own skip, where it is skewed', async () => {
    const app = await afterOneLane();
    await app.answer('skipped-too');
    app.loads(4);
    app.move(830, app.rows().segment[1].id, 1030);
    app.loads(5);
    app.check(2000);
    expect(app.question()).toBeNull();
    expect(app.figures()['so-far-theoretical']).toBe('396.00');
  });

  test('can be skipped in only some of the planned lanes', async () => {
    const segments = ['R1', 'R2', 'Ramp'].map((label) => ({ ...LANE, label }));
    const app = await inspect({ segments });
    app.loads(4);
    app.move(800, 's1', 1000);
    expect(app.question().title).toContain('in R2 and Ramp too');
    for (const id of ['skipped-some', 'skipped-too', 'paved-there'])
      await app.answer(id);
    // 1,000 ft of R1, 1,800 of R2 and 2,000 of the ramp.
    expect(app.analysis().forecast.leading.toOrder).toBeCloseTo(528);
    app.loads(1);
    await app.finish(1200);
    expect(spansOf(carriedOn(app.analysis()))).toEqual([
      [1200, 2000],
      [0, 800],
      [1000, 2000],
      [0, 2000],
    ]);
  });

  test('is one too where the width changes at it', async () => {
    const app = await inspect(LANE);
    app.loads(4);
    app.move(800, 'new', 1000, { 'move-end': '2000', 'move-width': '24' });
    app.loads(10);
    app.move(2000, 'new', 0, { 'move-end': '2000' });
    expect(app.offered()).toContain('skipped-too');
  });

  test('comes out of each lane once, whichever lane it is entered in', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.boolean(), { minLength: 2, maxLength: 4 }),
        fc.nat(),
        fc.integer({ min: 1, max: 8 }),
        async (ups, pick, at) => {
          const ends = (up, low, high) => (up ? [low, high] : [high, low]);
          const app = await inspect({
            segments: ups.map((up, index) => {
              const [start, end] = ends(up, '0', '2000');
              return { start, end, width: '12', label: `Lane ${index}` };
            }),
          });
          for (const [index, up] of ups.entries()) {
            const { id } = app.rows().segment[index];
            const [start, end] = ends(up, 0, 2000);
            if (index > 0) app.move(ups[index - 1] ? 2000 : 0, id, start);
            app.loads(9);
            if (index === pick % ups.length) {
              const [left, on] = ends(up, at * 200, at * 200 + 200);
              app.move(left, id, on);
              await app.answer('skipped-too');
            }
            app.check(end);
          }
          expect(app.question()).toBeNull();
          expect(Number(app.figures()['so-far-theoretical'])).toBe(
            ups.length * 198
          );
        }
      ),
      { numRuns: 20 }
    ));
});

test('a check with no load since the last is offered its place in the lane before', async () => {
  const app = await inspect({ start: '10000', end: '15000', width: '12' });
  app.loads(4);
  app.move(10800, 'new', 10000, { 'move-width': '12' });
  app.loads(1);
  app.check(10200);
  app.check(10600);
  await app.answer('station-earlier');
  expect(app.figures()['so-far-yield']).toBe('100.0');
  expect(app.stretches().map(({ net }) => net)).toEqual([66, 44]);
});

test.each([
  [8, 1200],
  [7, 960],
])(
  'a forgotten move back to the first lane, after %d loads, is no skip in it',
  async (loads, left) => {
    const app = await inspect(LANE);
    app.loads(6);
    app.move(1200, 'new', 0, { 'move-end': '2000', 'move-width': '10' });
    app.loads(loads);
    app.check(1800);
    app.move(left, app.rows().segment[0].id, 1200);
    const offers = app.offered().filter((id) => id.endsWith('earlier'));
    await app.answer(offers.find((id) => app.labelOf(id).includes('18+00')));
    expect(app.figures()['so-far-yield']).toBe('100.0');
  }
);

test('work that ends in filling a gap is offered that gap’s end', async () => {
  const app = await inspect(LANE);
  const [{ id }] = app.analysis().plan;
  app.loads(4);
  app.move(800, id, 1200);
  app.loads(4);
  app.move(2000, id, 800);
  app.loads(2);
  await app.finish('run-end-planned');
  expect(app.figures()).toMatchObject({
    theoretical: '220.00',
    yield: '100.0',
  });
});

test('a late driveway is offered the earlier stretch that has its load', async () => {
  const app = await inspect(LANE);
  app.loads(4);
  app.check(600);
  app.loads(3);
  app.check(1200);
  app.add({ kind: 'area' }, { 'area-size': '267' });
  const { text, rows } = app.state().outcome.mistake;
  expect(text).toContain('6+00');
  app.editor.edit({ rows });
  expect(app.analysis().forecast.leading.toOrder).toBeCloseTo(88);
});

test('a new planned end takes the place of the station to order up to', async () => {
  const app = await inspect({ segments: [{ ...LANE, end: undefined }] });
  app.type({ 'more-station': '1000' });
  app.correct('segment', 0, { 'segment-end': '3000' });
  expect(app.analysis().forecast.leading.toOrder).toBeCloseTo(330);
});

test('an open lane from another’s end is asked its way, and then about the bridge', async () => {
  const app = await afterOneLane(2000, '');
  await app.answer('way-back');
  await app.answer('skipped-too');
  app.loads(9);
  app.check(0);
  expect(app.figures()['so-far-yield']).toBe('100.0');
});

test('a check from a filled gap is offered the way past the road that is done', async () => {
  const app = await inspect(LANE);
  const [{ id }] = app.analysis().plan;
  app.loads(2);
  app.move(400, id, 600);
  app.loads(2);
  app.move(1000, id, 400);
  app.loads(1);
  app.check(600);
  app.loads(5);
  app.check(2000);
  expect(app.labelOf('station-move')).toBe('To 6+00, then on from 10+00');
  await app.answer('station-move');
  expect(app.figures()['so-far-yield']).toBe('100.0');
});

test('a late deduction is offered the earlier stretch that has its load', async () => {
  const app = await inspect(LANE);
  app.loads(5);
  app.check(800);
  app.loads(5);
  app.check(1800);
  app.add({ kind: 'deduction' }, { 'deduction-quantity': '22' });
  app.editor.edit({ rows: app.state().outcome.mistake.rows });
  expect(app.stretches().map(({ net }) => net)).toEqual([88, 110]);
});
