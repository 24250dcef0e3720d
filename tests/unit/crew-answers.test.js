import { createMemoryRepository } from '@/calculation/data/memory-repository';
import { problemsOf } from '@/calculation/domain/outcome';
import {
  beforeHandOver,
  choose,
} from '@/calculation/presentation/editor/hand-over';
import { DISTANCE_TOOL } from '@/features/distance/domain/tool';
import { otherOrderGroups } from '@/features/yield/domain/wording/how-much-more';
import { setUpLine } from '@/features/yield/domain/wording/set-up-line';
import { finishSection } from '@/features/yield/presentation/commands/section';
import { TOOLS } from '@/wiring/tools';

import { figuresOf, outcomeOf } from '../support/cases';
import { open } from '../support/editor';
import { inspect } from '../support/inspector';
import { valueOf } from '../support/records';

// A foot takes 0.11 ton.
const LANE = { rate: '165', start: '0', width: '12' };
const THIN = { ...LANE, end: '1000', tickets: Array(5).fill('19.6') };
const RUNNING = { ...LANE, end: '3000', mode: 'total', total: '126' };
const said = ({ lead, figure, rest }) => [lead, figure, rest].join(' ').trim();
const shown = (values) => JSON.stringify(outcomeOf(values).groups);

test.each([
  ['116', '6.00 tons over'],
  ['104', '6.00 tons under'],
])('%s tons on 110 is %s', (total, figure) => {
  expect(outcomeOf({ ...LANE, end: '1000', total }).headline.figure).toBe(
    figure
  );
});

test.each([
  ['720', 'Last 4 loads 182.5 lb/sy, 10.6 % over 165.0', 180],
  ['876', 'Last 4 loads 150.0 lb/sy, 9.1 % under 165.0', 219],
])(
  'a check at %s ft says "%s", and how far a load goes',
  (station, sentence, feet) => {
    const { headline } = outcomeOf({
      ...LANE,
      tickets: Array(4).fill('21.9'),
      checks: [{ afterTicket: 4, station }],
    });
    expect(said(headline)).toBe(sentence);
    expect(headline.detail).toBe(
      `A load goes ${feet} ft, and should go 199 ft`
    );
  }
);

describe.each([
  ['tickets', THIN, '89.1 %', '8+90.91'],
  ['a total', RUNNING, '38.2 %', '11+45.45'],
])(
  'a short result from %s, with no check',
  (_name, values, percent, station) => {
    test.each([
      [0, percent],
      [1, station],
    ])(
      'has two readings, and choosing %d leaves %s',
      async (index, reading) => {
        const app = await inspect(values);
        const option = app.state().outcome.choice.options[index];
        expect(JSON.stringify(option.reading)).toContain(reading);
        choose(app.editor, option);
        const { choice, headline } = app.state().outcome;
        expect(choice).toBeNull();
        expect(JSON.stringify(headline)).toContain(reading);
      }
    );

    test('is asked about before a report', async () => {
      const app = await inspect(values);
      const handOver = jest.fn();
      beforeHandOver(app.editor, handOver);
      await app.answer('dialog-cancel');
      expect(handOver).not.toHaveBeenCalled();
      beforeHandOver(app.editor, handOver);
      await app.answer('progress-finished');
      expect(handOver).toHaveBeenCalledTimes(1);
    });

    test('is in no job’s total until it is answered', async () => {
      expect((await inspect(values)).day()).toMatchObject({
        counted: null,
        problem: expect.stringContaining('whether it is finished'),
      });
    });
  }
);

test.each([
  { ...THIN, tickets: Array(5).fill('21.5') },
  { ...RUNNING, total: '320' },
])('a result near the plan asks nothing, %#', (values) => {
  expect(outcomeOf(values).choice).toBeNull();
});

describe('each figure means what its heading says', () => {
  const CHECKED = {
    ...LANE,
    tickets: Array(7).fill('22'),
    checks: [
      { afterTicket: 2, station: '400' },
      { afterTicket: 5, station: '1000' },
    ],
  };

  test('with 98 of 110 tons placed, 12 are still needed', () => {
    const values = { ...THIN, stillPaving: true };
    expect(figuresOf(values).order).toBe('12.00');
    expect(shown(values)).not.toMatch(/needed/i);
  });

  test('work that is said to go on stays so, though its tons fill the plan', () => {
    const total = (tons) =>
      outcomeOf({
        ...{ rate: '165', start: '10000', end: '20000', width: '12' },
        ...{ total: tons, stillPaving: true },
      });
    expect(total('1056').headline.figure).toBe('196+00.00');
    expect(total('1100').headline.figure).toBe('200+00.00');
    expect(total('1111').headline.figure).toBe('201+00.00');
    expect(total('1111').result.yieldPct).toBeNull();
  });

  test('a part load changes neither how far a load goes nor what a truck carries', () => {
    // 10 cy of a 5 ft by 4 in walk go 162 ft.
    const { headline, sideHeadline, groups } = outcomeOf({
      ...{ material: 'concrete', start: '0', end: '1000', width: '5' },
      ...{ depth: '4', tickets: ['10', '10', '4'], 'more-trucks': '2' },
      checks: [{ afterTicket: 2, station: '300' }],
    });
    const { figures } = groups.find(({ key }) => key === 'ahead');
    expect(figures.slice(0, 2).map(({ text }) => text)).toEqual([
      '150 ft',
      '162 ft',
    ]);
    // 700 ft at 20 cy to 300 ft, less 4 placed and 20 on the way.
    expect(sideHeadline().figure).toBe('22.67 cy');
    expect(headline.lead).toBe('Last stretch');
  });

  test('an open lane has no plan, and no yield as a whole', () => {
    expect(shown(CHECKED)).not.toMatch(/Whole|The plan|140\.0/);
    expect(figuresOf(CHECKED).yield).toBeUndefined();
  });

  test('mid-shift shows so far and the last stretch, and finished shows the whole', () => {
    expect(figuresOf(CHECKED)).toMatchObject({
      'so-far-net': '110.00',
      'since-last-net': '66.00',
    });
    const { groups } = outcomeOf({ ...CHECKED, finish: '1400' });
    expect(groups.map(({ title }) => title)).toEqual(['Whole section']);
  });
});

// A foot of this sidewalk is 1/12 cy, so each half is 20. Of the second, 18.4 have come.
test.each([
  ['11.5', 'Order 3.10 cy to 4+80.00, at the rate so far', '1.60 cy'],
  ['9', 'Order 1.60 cy to 4+80.00, at the plan rate', '0.60 cy'],
])(
  'after loads of 10 and %s cy, the larger order leads, once: %s',
  (second, sentence, other) => {
    const { sideHeadline, numbers } = outcomeOf({
      ...{
        material: 'concrete',
        start: '0',
        end: '480',
        width: '6',
        depth: '4.5',
      },
      tickets: ['10', second, '9.2', '9.2'],
      checks: [{ afterTicket: 2, station: '240' }],
    });
    expect(said(sideHeadline())).toBe(sentence);
    expect(
      otherOrderGroups(numbers).map(({ figures }) => figures[0].text)
    ).toEqual([other]);
  }
);

test('a long label leaves the set-up line room for the width and rate', () => {
  const label = 'Northbound outside travel lane at the mall';
  const segments = [{ start: '0', end: '500', width: '12', label }];
  expect(setUpLine(outcomeOf({ rate: '165', segments }).numbers)).toMatch(
    /^Northbound.{0,10}… · 12 ft · 165\.0 lb\/sy$/
  );
});

test('two drafts are told apart by their job and figures', async () => {
  const repository = createMemoryRepository(TOOLS);
  for (const typed of [{ job: 'SR 50', total: '116' }, { total: '104' }]) {
    const app = await open(repository);
    app.type({ ...LANE, end: '1000', ...typed });
    await app.saver.flush();
  }
  const drafts = await valueOf(repository.listDrafts());
  expect(drafts.map(({ summary }) => summary.gist).sort()).toEqual([
    '104.00 tons · 94.5 %',
    'SR 50 · 116.00 tons · 105.5 %',
  ]);
});

test('a Distance with only a target has a figure on Home', async () => {
  const app = await open(createMemoryRepository(TOOLS), {}, DISTANCE_TOOL);
  app.type({ ...LANE, target: '1000' });
  await app.saver.save();
  const [{ summary }] = await valueOf(app.repository.list(1));
  expect(DISTANCE_TOOL.summarize(summary)).toBe('110.00 tons to 10+00.00');
});

test('85 among concrete loads is asked about, with 8.5 first', async () => {
  const app = await inspect({
    material: 'concrete',
    ...{ start: '0', end: '1000', width: '5', depth: '4' },
  });
  app.loads(4, '10');
  app.loads(1, '85');
  await app.answer('ticket-point');
  expect(app.figures().net).toBe('48.50');
});

test('a running total that did not rise is asked about', async () => {
  const app = await inspect({
    ...{ material: 'concrete', mode: 'total' },
    ...{ start: '0', end: '810', width: '5', depth: '4' },
  });
  app.check(160, { 'check-total': '10' });
  app.check(320, { 'check-total': '10' });
  expect(app.question().title).toBe('Are 3+20 and 10.00 cy right?');
});

test.each([
  [{ available: '2162' }, { available: '21.62' }],
  [{ available: '66', loadSize: '2200' }, { loadSize: '22.00' }],
  [{ available: '2000' }, undefined],
])('Distance offers the point that %j lacks', (typed, values) => {
  const lane = { tool: 'distance', rate: '165', start: '0', width: '12' };
  expect(outcomeOf({ ...lane, ...typed }).mistake?.values).toEqual(values);
});

test.each(['21.80', '10.00'])(
  'a rejected truck stays rejected when its ticket becomes %s',
  async (quantity) => {
    const app = await inspect({ start: '0', end: '1000', width: '12' });
    app.loads(5);
    app.loads(1, '12.80');
    const given = { 'deduction-ticket': app.rows().ticket[5].id };
    app.add({ kind: 'deduction', given }, {});
    app.correct('ticket', 5, { 'ticket-quantity': quantity });
    expect(app.figures()).toMatchObject({
      gross: (110 + +quantity).toFixed(2),
      net: '110.00',
    });
  }
);

test('how far a load goes is for the width being paved', async () => {
  const app = await inspect({ start: '10000', end: '11000', width: '12' });
  app.loads(6);
  app.move(11000, 'new', 10000, { 'move-width': '4' });
  app.check(10600);
  // 22 tons cover 2400 sf.
  expect(app.figures()).toMatchObject({
    'load-goes': '600',
    'load-should': '600',
  });
});

test.each([
  ['9800', '98.00'],
  ['1162', '116.20'],
])('a total of %s on 110 tons is offered as %s', (total, meant) => {
  const lane = { rate: '165', start: '10000', end: '11000', width: '12' };
  expect(outcomeOf({ ...lane, total }).mistake.values).toEqual({
    total: meant,
  });
});

test('a slip in “How much more” holds up the order, and not the yield', async () => {
  const app = await inspect({
    ...{ start: '0', end: '1000', width: '12', tickets: ['22', '22'] },
    checks: [{ afterTicket: 2, station: '400' }],
    'more-trucks': '12000',
  });
  expect(problemsOf(app.state().outcome)).toEqual([]);
  expect(app.day().problem).toBeNull();
  expect(app.figures()['so-far-yield']).toBe('100.0');
  expect(app.figures().order).toBeUndefined();
});

test('a whole result that is very far off says so', () => {
  const caveatOf = (width) =>
    outcomeOf({ rate: '165', start: '0', end: '3000', width, total: '330' })
      .headline.caveat;
  expect(caveatOf('2')).toMatch(/far off/);
  expect(caveatOf('12')).toBeUndefined();
});

test('a reach says that it counts the extra areas since the check', async () => {
  const app = await inspect({
    ...{ start: '0', width: '12', tickets: ['22', '22', '22'] },
    checks: [{ afterTicket: 2, station: '400' }],
  });
  // 100 sy take 8.25 tons, which leaves 13.75 for 125 ft.
  app.add({ kind: 'area' }, { 'area-size': '100' });
  expect(app.state().outcome.headline.detail).toBe(
    'Loads should reach 5+25.00, with 1 extra area done'
  );
});

test.each([
  [{ rate: '1655' }, 'rate'],
  [{ method: 'thicknessGmm', gmm: '2.5', density: '93', depth: '15' }, 'depth'],
])('%j is thicker than any lift of asphalt', (values, field) => {
  const { issues } = outcomeOf({ start: '0', width: '12', ...values });
  expect(issues).toContainEqual(
    expect.objectContaining({ kind: 'warning', field })
  );
});

test.each([
  [{ end: '11000' }, 'run-end-planned', '100+00 to 110+00'],
  [{}, 10980, '100+00 to 109+80'],
])('the set-up line of %j, finished at %s', async (plan, where, span) => {
  const app = await inspect({ start: '10000', width: '12', ...plan });
  app.loads(5);
  await app.finish(where);
  expect(setUpLine(app.analysis())).toBe(`${span} · 12 ft · 165.0 lb/sy`);
});

test('a reach in the next lane names it', async () => {
  const app = await inspect({
    segments: [
      { label: 'R1', start: '11000', end: '12000', width: '12' },
      { label: 'R2', start: '10000', end: '12000', width: '12' },
    ],
    ...{ tickets: Array(9).fill('22'), stillPaving: true },
  });
  expect(app.state().outcome.headline.figure).toBe('108+00.00 in R2');
});

test('where most loads are batched alike, that is the full load', async () => {
  const app = await inspect({
    ...{ material: 'concrete', start: '0', width: '12', depth: '9' },
    tickets: ['10', '10', '9.5', '10', '9'],
  });
  expect(app.analysis().forecast.loadSize).toBe(10);
});

test('ending at a check that a load has passed says its yield', async () => {
  const app = await inspect({
    ...{ start: '0', width: '12', tickets: Array(7).fill('22') },
    checks: [{ afterTicket: 6, station: '1200' }],
  });
  finishSection(app.editor);
  expect(app.labelOf('run-end-check')).toContain('116.7 %');
});

// A foot of this sidewalk is 1/12 cy.
const WALK = {
  material: 'concrete',
  start: '0',
  end: '480',
  width: '4.5',
  depth: '6',
};

test('a concrete check leads with how far over it is', () => {
  const checks = [{ afterTicket: 2, station: '200' }];
  const { headline } = outcomeOf({ ...WALK, tickets: ['9', '9'], checks });
  expect(headline).toMatchObject({
    figure: '8.0 % over,',
    rest: '18.00 cy for a theoretical 16.67',
  });
});

test.each([
  ['885', 'Use 88.50 tons'],
  ['176000', 'Use 88.00 tons'],
  ['176', undefined],
])('a total of %s after a check of 66 offers: %s', (total, label) => {
  const checks = [{ afterTicket: 1, station: '600', runningTotal: '66' }];
  const { mistake } = outcomeOf({ ...LANE, end: '2000', total, checks });
  expect(mistake?.label.replace(/\s/g, ' ')).toBe(label);
});

test('a width of 125 is taken with a warning', () => {
  const { issues } = outcomeOf({ ...LANE, tool: 'distance', width: '125' });
  expect(issues).toContainEqual(
    expect.objectContaining({ kind: 'warning', field: 'width' })
  );
});

test('an order at the plan rate says that it is in dry tons', () => {
  const base = {
    material: 'limerock',
    mdd: '120',
    compaction: '98',
    depth: '5',
  };
  const road = { start: '0', end: '1000', width: '24', tickets: ['22'] };
  expect(outcomeOf({ ...base, ...road }).sideHeadline().rest).toContain(
    'dry tons'
  );
});

test('an area with no load since the check is asked about, however large', async () => {
  const checks = [{ afterTicket: 2, station: '400' }];
  const app = await inspect({ ...LANE, tickets: ['22', '22'], checks });
  app.add({ kind: 'area' }, { 'area-size': '300' });
  expect(app.state().outcome.mistake.text).toContain('already done at 4+00');
});
