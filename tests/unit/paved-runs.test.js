import { problemsOf } from '@/calculation/domain/outcome';
import {
  dismissRow,
  finishRow,
  openRow,
  removeRow,
} from '@/features/yield/presentation/row-commands';
import {
  finishSection,
  resumeSection,
  startNewRun,
} from '@/features/yield/presentation/section-commands';

import { figuresOf, outcomeOf } from '../support/cases';
import { openCase } from '../support/editor';

// 12 ft at 150 lb/sy is 0.1 ton for each foot.
const RATE = { rate: '150', mode: 'tickets' };
const lane = (label, start, end) => ({ label, start, end, width: '12' });
const TWO_LANES = {
  ...RATE,
  segments: [lane('R1', '0', '4000'), lane('L1', '0', '4000')],
};

async function night(values) {
  const app = await openCase(values);
  return {
    ...app,
    load: (tons) => app.add({ kind: 'ticket' }, { 'ticket-quantity': tons }),
    check: (station, more) =>
      app.add({ kind: 'check' }, { 'check-station': station, ...more }),
    finish: () => void finishSection(app.editor),
  };
}

describe('an open run', () => {
  const OPEN = { ...RATE, start: '10000', width: '12' };

  test('shows where the loads should reach, and ends at its latest check', async () => {
    const app = await night(OPEN);
    app.load('50');
    expect(app.figures()).toMatchObject({
      'should-reach': '105+00.00',
      yield: '—',
    });
    expect(problemsOf(app.state().outcome)).toEqual([]);
    app.check('10400');
    app.finish();
    expect(app.question()).toBeNull();
    expect(app.figures()).toMatchObject({
      theoretical: '40.00',
      yield: '125.0',
    });
  });

  test('takes its direction from its first check', async () => {
    const app = await night(OPEN);
    app.load('50');
    app.check('9500');
    app.load('20');
    expect(app.figures()).toMatchObject({
      'so-far-yield': '100.0',
      'should-reach': '93+00.00',
    });
  });

  test('is asked about when loads follow its last check', async () => {
    const app = await night(OPEN);
    app.load('50');
    app.check('10500');
    app.load('20');
    app.finish();
    await app.answer('run-end-other');
    app.type({ 'run-end-station': '10400' });
    finishRow(app.editor);
    expect(app.editor.barForm.getError('run-end-station').message).toMatch(
      'behind its last check'
    );
    app.type({ 'run-end-station': '10700' });
    finishRow(app.editor);
    expect(app.figures()).toMatchObject({
      theoretical: '70.00',
      yield: '100.0',
    });
  });

  test('gives way to a new width from the check bar', async () => {
    const app = await night(OPEN);
    app.load('50');
    app.check('10500');
    app.load('30');
    startNewRun(app.editor);
    app.type({ 'segment-start': '10600', 'segment-width': '24' });
    finishRow(app.editor);
    await app.answer('run-end-next');
    app.type({ 'check-station': '10700' });
    finishRow(app.editor);
    expect(app.figures()['since-last-yield']).toBe('100.0');
    expect(app.state().bar.kind).toBe('ticket');
  });
});

describe('when the crew moves to another lane', () => {
  async function movedOver() {
    const app = await night(TWO_LANES);
    app.load('300');
    app.check('3000');
    app.load('100');
    app.check('1000');
    return app;
  }

  test('no figure stands until it says where the first stopped', async () => {
    const app = await movedOver();
    expect(app.question().title).toBe('R1: where did it stop?');
    expect(app.figures()['so-far-yield']).toBe('—');
  });

  test.each([
    ['run-end-check', '400.00'],
    ['run-end-planned', '500.00'],
  ])('%s gives %s tons so far', async (answer, theoretical) => {
    const app = await movedOver();
    await app.answer(answer);
    expect(app.figures()['so-far-theoretical']).toBe(theoretical);
    app.load('10');
    app.check('1100');
    expect(app.question()).toBeNull();
  });

  test('the answer can be changed, and that undone', async () => {
    const app = await movedOver();
    await app.answer('run-end-planned');
    openRow(app.editor, { kind: 'runEnd', id: 's1' });
    await app.answer('run-end-check');
    expect(app.figures()['so-far-yield']).toBe('100.0');
    app.undo();
    expect(app.figures()['so-far-yield']).toBe('80.0');
  });

  test('Cancel takes the check back to the bar', async () => {
    const app = await movedOver();
    await app.answer('dialog-cancel');
    expect(app.state().rows.check).toHaveLength(1);
    expect(app.state().typed['check-station']).toBe('1000');
  });

  test('lanes paved against the order of their list still add up', async () => {
    const app = await night(TWO_LANES);
    app.load('100');
    app.check('1000', { 'check-segment': 's2' });
    await app.answer('run-end-none');
    expect(app.figures()['so-far-yield']).toBe('100.0');
    app.load('50');
    app.check('500');
    await app.answer('run-end-check');
    expect(app.figures()).toMatchObject({
      'so-far-theoretical': '150.00',
      'since-last-yield': '100.0',
    });
  });
});

describe('a night that stops short', () => {
  test('counts nothing that was never reached, and can resume', async () => {
    const app = await night(TWO_LANES);
    app.load('100');
    app.check('1000');
    app.finish();
    await app.answer('run-end-check');
    expect(app.question()).toBeNull();
    expect(app.figures()).toMatchObject({
      theoretical: '100.00',
      yield: '100.0',
    });
    resumeSection(app.editor);
    expect(app.figures()['to-order']).toBe('700.00');
  });

  test('takes one answer for a lane in several segments', async () => {
    const segments = [
      lane('', '0', '500'),
      { ...lane('', '500', '1000'), width: '24' },
    ];
    const app = await night({
      ...RATE,
      segments,
      tickets: ['30'],
      checks: [{ afterTicket: 1, station: '300' }],
    });
    app.finish();
    expect(app.question().answers[1].label).toMatch('10+00.00');
    await app.answer('run-end-other');
    app.type({ 'run-end-station': '600' });
    finishRow(app.editor);
    expect(app.figures().theoretical).toBe('70.00');
  });

  test('is asked about with no check at all, and Cancel leaves it unfinished', async () => {
    const app = await night({
      ...RATE,
      start: '0',
      end: '1000',
      width: '12',
      tickets: ['50'],
    });
    expect(app.state().outcome.headline).toMatchObject({
      lead: '1 load should reach',
      figure: '5+00.00',
    });
    app.finish();
    await app.answer('dialog-cancel');
    expect(app.state().typed.finished).toBe(false);
    app.finish();
    await app.answer('run-end-planned');
    expect(app.state().outcome.headline.figure).toBe('50.00 tons less');
  });
});

test('a station past the planned end offers to extend, and jumps to no other lane', async () => {
  const app = await night({
    ...RATE,
    segments: [lane('R1', '0', '1000'), lane('L1', '0', '4000')],
    tickets: ['110'],
  });
  app.check('1100');
  expect(app.state().rows.check).toEqual([]);
  expect(app.editor.barForm.getError('check-station').message).toMatch(
    'past the planned end'
  );
  app.type({ 'check-extend': '1100' });
  finishRow(app.editor, true);
  expect(app.figures()['so-far-yield']).toBe('100.0');
  app.undo();
  expect(app.state().rows.segment[0].endStaFt).toBe(1000);
});

describe('an extra area', () => {
  const values = {
    ...RATE,
    segments: [lane('', '0', '3000')],
    tickets: ['20', '35'],
    checks: [
      { afterTicket: 1, station: '200' },
      { afterTicket: 2, station: '400' },
    ],
  };

  test('counts from where it stands in the log', () => {
    // 200 sy at 150 lb/sy is 15 tons.
    expect(
      figuresOf({ ...values, areas: [{ afterTicket: 2, sy: '200' }] })
    ).toMatchObject({
      'since-last-yield': '100.0',
      'so-far-area-sy': '733.33',
    });
    expect(
      figuresOf({ ...values, areas: [{ afterTicket: 1, sy: '200' }] })[
        'since-last-yield'
      ]
    ).toBe('175.0');
  });

  test('may have sides and a rate of its own', () => {
    // 30 × 30 ft is 100 sy, and at 300 lb/sy 15 tons.
    expect(
      figuresOf({
        ...values,
        areas: [{ afterTicket: 2, length: '30', width: '30', rate: '300' }],
      })['since-last-yield']
    ).toBe('100.0');
  });

  test('may be all that a calculation holds', () => {
    // 120 sy is 1080 sf: 20 cy at 6 in, and 10 cy at 3 in.
    const lots = {
      material: 'concrete',
      total: '30',
      depth: '6',
      areas: [{ sy: '120' }, { sy: '120', depth: '3' }],
    };
    expect(problemsOf(outcomeOf(lots))).toEqual([]);
    expect(figuresOf(lots)).toMatchObject({
      theoretical: '30.00',
      yield: '100.0',
    });
    expect(figuresOf({ ...lots, start: '0' }).theoretical).toBe('—');
  });
});

describe('a run begun from the check bar', () => {
  async function begun(typed, answer) {
    const app = await night({
      ...RATE,
      start: '10000',
      end: '14000',
      width: '12',
    });
    app.load('40');
    app.check('10400');
    startNewRun(app.editor);
    app.type(typed);
    finishRow(app.editor);
    await app.answer(answer);
    dismissRow(app.editor);
    return app;
  }

  test('ends the one before it, so a later check and the order follow the new width', async () => {
    const app = await begun(
      { 'segment-end': '14000', 'segment-width': '24' },
      'run-end-check'
    );
    expect(app.figures()['to-order']).toBe('720.00');
    app.load('40');
    app.check('10600');
    expect(app.question()).toBeNull();
    expect(app.figures()['so-far-yield']).toBe('100.0');
  });

  test('is taken back by Cancel', async () => {
    const app = await begun({ 'segment-width': '24' }, 'dialog-cancel');
    expect(app.state().rows.segment).toHaveLength(1);
  });

  test('can be left again for the first lane, which goes on from where it stopped', async () => {
    const app = await begun(
      { 'segment-start': '10000', 'segment-label': 'L2' },
      'run-end-check'
    );
    app.load('20');
    expect(app.figures()['should-reach']).toBe('102+00.00');
    app.check('10200');
    app.load('30');
    app.check('10700', { 'check-segment': app.state().rows.segment[0].id });
    expect(app.question().title).toMatch('L2');
    await app.answer('run-end-check');
    app.load('10');
    app.check('10800');
    expect(app.figures()).toMatchObject({
      'so-far-theoretical': '100.00',
      'so-far-yield': '100.0',
      'to-order': '320.00',
    });
  });
});

describe('an answer that no longer fits is asked for again', () => {
  const needsAnswer = (app) => {
    expect(app.figures().yield).toBe('—');
    expect(problemsOf(app.state().outcome)[0].message).toBe(
      'Say where it stopped.'
    );
  };

  test.each([[['1000']], [['400', '1000']]])(
    'once the last of %j is removed',
    async (stations) => {
      const app = await night({
        ...RATE,
        start: '0',
        end: '4000',
        width: '12',
        tickets: ['100'],
      });
      stations.forEach((station) => app.check(station));
      app.finish();
      await app.answer('run-end-check');
      removeRow(app.editor, {
        kind: 'check',
        id: app.state().rows.check.at(-1).id,
      });
      needsAnswer(app);
    }
  );

  test('when "another station" is never typed', async () => {
    const app = await night({
      ...RATE,
      start: '0',
      width: '12',
      tickets: ['100'],
    });
    app.check('1000');
    app.load('40');
    app.finish();
    await app.answer('run-end-other');
    dismissRow(app.editor);
    needsAnswer(app);
  });
});

test.each([
  ['station-meant', '100.0'],
  ['station-typed', '10.1'],
])(
  'a check typed as 110 on a run from 100+00 asks, and %s reads %s',
  async (answer, percent) => {
    const app = await night({
      ...RATE,
      start: '10000',
      width: '12',
      tickets: ['100'],
    });
    app.check('110');
    await app.answer(answer);
    expect(app.figures()['so-far-yield']).toBe(percent);
  }
);

test('a removed check takes its running total with it', async () => {
  const app = await night({
    rate: '150',
    start: '0',
    end: '4000',
    width: '12',
  });
  app.check('1000', { 'check-total': '100' });
  app.check('2200', { 'check-total': '2200' });
  removeRow(app.editor, { kind: 'check', id: app.state().rows.check[1].id });
  expect(app.state().typed.total).toBe('100');
  app.undo();
  expect(app.state().typed.total).toBe('2200');
});

test('a check whose segment is gone stops the result, wherever it stands', () => {
  const checks = [
    { afterTicket: 1, segment: 9, station: '500' },
    { afterTicket: 2, station: '500' },
  ];
  expect(
    problemsOf(
      outcomeOf({
        ...RATE,
        segments: [lane('', '0', '1000')],
        tickets: ['50', '50'],
        checks,
      })
    )[0]
  ).toMatchObject({ kind: 'invalid' });
});

test('the first ticket on a lot is no shortfall', () => {
  const { headline } = outcomeOf({
    ...RATE,
    tickets: ['20'],
    areas: [{ sy: '800' }],
  });
  expect(headline).toMatchObject({
    figure: '20.00 tons',
    rest: 'placed, of 60.00 tons',
  });
});

test.each([
  [14, '28+00.00', true],
  [15, 'The same', false],
])('%d of 15 loads, with no check', (count, figure, unfinished) => {
  const { numbers, headline } = outcomeOf({
    ...RATE,
    start: '0',
    end: '3000',
    width: '12',
    tickets: Array(count).fill('20'),
  });
  expect([numbers.unfinished, headline.figure]).toEqual([unfinished, figure]);
});

test('while it is asked where an open run stopped, there is no yield', async () => {
  const app = await night({
    ...RATE,
    start: '0',
    width: '12',
    tickets: ['100'],
  });
  app.check('1000');
  app.load('40');
  app.finish();
  expect(app.question().message).toMatch(
    '40.00 tons came after its last check'
  );
  expect(app.figures().yield).toBe('—');
});

test('"at its last check" follows a correction of that check', async () => {
  const app = await night({
    ...RATE,
    start: '0',
    end: '4000',
    width: '12',
    tickets: ['100'],
  });
  app.check('1100');
  app.finish();
  await app.answer('run-end-check');
  app.add(
    { kind: 'check', id: app.state().rows.check[0].id },
    { 'check-station': '1000' }
  );
  expect(app.figures().yield).toBe('100.0');
});

test('an extra area beside several depths is asked for its own', async () => {
  const segments = [
    { ...lane('', '0', '100'), depth: '6' },
    { ...lane('', '100', '200'), depth: '4' },
  ];
  const app = await night({ material: 'concrete', segments });
  app.add({ kind: 'area' }, { 'area-size': '100' });
  expect(app.state().rows.area).toEqual([]);
  expect(app.editor.barForm.getError('area-depth').message).toBe(
    'Enter a value.'
  );
});
