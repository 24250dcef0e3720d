import { inputsOf } from '@/calculation/domain/form-values';
import { problemsOf } from '@/calculation/domain/outcome';
import { editWithUndo } from '@/calculation/presentation/editor/undoable';
import { sameSection } from '@/features/yield/domain/hand-over/templates';
import { logEntriesOf } from '@/features/yield/domain/kinds';
import { likelyStart } from '@/features/yield/domain/kinds/move';
import { CONSTANT_SEGMENT } from '@/features/yield/domain/record/segment';
import { leftOutText } from '@/features/yield/domain/wording/how-much-more';
import {
  finishRow,
  moveAcross,
  openRow,
} from '@/features/yield/presentation/commands/rows';
import {
  finishSection,
  moveSegment,
  resumeSection,
  turnSegment,
} from '@/features/yield/presentation/commands/section';

import { figuresIn } from '../support/cases';
import { inspect } from '../support/inspector';

// At 165 lb/sy and 12 ft, a 22-ton load goes 200 ft.
const lane = (label, start, end, more) => ({
  label,
  start,
  end,
  width: '12',
  ...more,
});
const OPEN = { start: '10000', width: '12' };
const LIFTS = {
  segments: [lane('Lift 1', '0', '600'), lane('Lift 2', '0', '600')],
};
const TWO_OPEN = { segments: [lane('Left', '10000'), lane('Right', '10000')] };

function expectBlocked(app) {
  const figures = app.figures();
  expect(`${figures.yield} ${figures['so-far-yield']}`).not.toMatch(/\d/);
  expect(problemsOf(app.state().outcome)).not.toEqual([]);
  expect(app.day()).toMatchObject({
    counted: null,
    problem: expect.any(String),
  });
}

describe('a station that does not fit its loads', () => {
  test('in the second lift is offered the move', async () => {
    const app = await inspect(LIFTS);
    app.loads(1);
    app.check(200);
    app.loads(4);
    app.check(400);
    expect(app.question().title).toBe('How did the crew get to 4+00?');
    expect(app.labelOf('station-move')).toBe(
      'Lift 1 to 6+00, then Lift 2 from 0+00'
    );
    await app.answer('station-move');
    expect(app.figures()).toMatchObject({
      'so-far-yield': '100.0',
      'since-last-yield': '100.0',
    });
    expect(app.state().bar.kind).toBe('ticket');
  });

  test('with a digit left out is asked about', async () => {
    const app = await inspect({ start: '25000', width: '12' });
    app.loads(3);
    app.check(2440);
    expect(app.labelOf('station-meant')).toBe('Use 244+00');
    await app.answer('station-meant');
    expect(app.figures()['so-far-yield']).toBe('100.0');
  });

  test.each(['finish', 'move'])(
    'is asked about as the stop of a %s',
    async (kind) => {
      const app = await inspect(TWO_OPEN);
      app.loads(6);
      if (kind === 'finish') await app.finish(112);
      else app.move(112, 's2', 10000);
      expect(app.labelOf('station-meant')).toBe('Use 112+00');
      await app.answer('station-meant');
      expect(app.rows()[kind][0].stationFt).toBe(11200);
    }
  );

  test('is asked about as the station that a move goes on from', async () => {
    const app = await inspect(OPEN);
    app.loads(2);
    app.move(10400, CONSTANT_SEGMENT, 106);
    await app.answer('station-meant');
    app.loads(1);
    app.check(10800);
    expect(app.figures()['so-far-yield']).toBe('100.0');
  });

  test('in the next segment, under another label, asks where the first was left', async () => {
    const app = await inspect({
      segments: [lane('R1', '0', '1000'), lane('Shoulder', '1000', '2000')],
    });
    app.loads(2);
    app.check(400);
    app.loads(1);
    app.check(1200);
    expect(app.labelOf('station-move')).toBe(
      'R1 to 4+00, then Shoulder from 10+00'
    );
    await app.answer('station-enter-move');
    app.move(500, 's2', 1100);
    expect(app.state().typed['check-station']).toBe('1200');
    finishRow(app.editor);
    expect(app.figures()).toMatchObject({
      'so-far-yield': '100.0',
      'so-far-area-sy': '800.00',
    });
  });

  test('carries straight on into a segment with the same label, or none', async () => {
    const app = await inspect({
      segments: [
        lane('R1', '0', '400'),
        lane('L1', '0', '400'),
        lane('R1', '400', '600'),
        lane('', '600', '900', { width: '24' }),
      ],
    });
    app.loads(5);
    app.check(800);
    expect(app.question()).toBeNull();
    expect(app.figures()['so-far-yield']).toBe('100.0');
  });

  test.each(['done', 'save', 'report', 'another row'])(
    'in a second open lane is asked about, committed by %s',
    async (way) => {
      const app = await inspect(TWO_OPEN);
      app.loads(4);
      app.check(10800);
      app.loads(6);
      app.check(11200, {}, way);
      await app.answer('station-move');
      expect(app.figures()['so-far-yield']).toBe('100.0');
    }
  );

  test('against the shown direction, with no load to judge by, is asked about', async () => {
    const app = await inspect(OPEN);
    app.check(9000);
    expect(app.offered()).toContain('station-keep');
    await app.answer('dialog-cancel');
    app.close();
    turnSegment(app.editor, 'down');
    app.check(9000);
    expect(app.rows().check).toHaveLength(1);
  });
});

describe('finishing', () => {
  test('offers a later lane that the loads reach', async () => {
    const app = await inspect({
      segments: [lane('R1', '0', '600'), lane('L1', '0', '600')],
    });
    app.loads(3);
    app.check(600);
    app.loads(3);
    finishSection(app.editor);
    expect(app.labelOf('run-end-planned')).toBe('At the end of L1, 6+00');
    await app.answer('run-end-planned');
    expect(app.figures()).toMatchObject({
      yield: '100.0',
      'area-sy': '1600.00',
    });
    resumeSection(app.editor);
    expect(app.rows()).toMatchObject({ move: [], finish: [] });
  });

  test('asks nothing when the last check covers every load of an open lane, and follows its correction', async () => {
    const app = await inspect(OPEN);
    app.loads(5);
    app.check(11050);
    finishSection(app.editor);
    expect(app.question()).toBeNull();
    app.correct('check', 0, { 'check-station': '11000' });
    expect(app.figures().yield).toBe('100.0');
    app.remove('check', 0);
    expect(app.rows().finish).toEqual([]);
  });

  test('at the planned end of a segment that a move made, counts to that end', async () => {
    const app = await inspect(OPEN);
    app.loads(2);
    app.move(10400, 'new', 10400, { 'move-end': '10600', 'move-width': '24' });
    await app.answer('change-none');
    app.loads(2);
    await app.finish('run-end-planned');
    expect(app.figures().yield).toBe('100.0');
  });

  test('is taken back, with the user’s word, by a check beyond it', async () => {
    const app = await inspect(OPEN);
    app.loads(5);
    await app.finish(11000);
    app.loads(2);
    app.check(11400);
    await app.answer('resume-paving');
    expect(app.figures()['so-far-yield']).toBe('100.0');
  });

  test.each([
    ['area', { 'area-size': '40' }, { net: 110, theoretical: 113.3 }],
    [
      'deduction',
      { 'deduction-quantity': '3.5' },
      { net: 106.5, theoretical: 110 },
    ],
  ])(
    'joins a last %s to the stretch before',
    async (kind, typed, { net, theoretical }) => {
      const app = await inspect(OPEN);
      app.loads(2);
      app.check(10400);
      app.loads(5);
      app.check(11400);
      app.add({ kind }, typed);
      await app.finish('run-end-check');
      const stretches = app.stretches();
      expect(stretches.map((one) => one.net)).toEqual([44, net]);
      expect(stretches[1].theoretical).toBeCloseTo(theoretical, 9);
    }
  );
});

describe('no yield until it is mended', () => {
  test('with a check behind the one before it, finished or not', async () => {
    const app = await inspect(OPEN);
    app.loads(2);
    app.check(10400);
    app.loads(3);
    app.check(15000);
    await app.answer('station-keep');
    app.loads(2);
    app.check(11400);
    expect(app.offered()).not.toContain('station-earlier');
    await app.answer('station-keep');
    expectBlocked(app);
    finishSection(app.editor);
    expectBlocked(app);
    app.correct('check', 1, { 'check-station': '11000' });
    await app.finish('run-end-check');
    expect(app.figures().yield).toBe('100.0');
    app.correct('check', 0, { 'check-station': '12000' });
    await app.answer('station-keep');
    expectBlocked(app);
  });

  test.each([true, false])(
    'without the only segment, beside an extra area (checked: %s)',
    async (checked) => {
      const app = await inspect({ segments: [lane('R1', '0', '600')] });
      app.loads(3);
      app.add({ kind: 'area' }, { 'area-size': '150' });
      if (checked) app.check(500);
      app.remove('segment', 0);
      expectBlocked(app);
    }
  );

  test('when the work ends at its own start', async () => {
    const app = await inspect(OPEN);
    app.loads(3);
    await app.finish(10000);
    await app.answer('station-keep');
    expectBlocked(app);
  });

  test('when the plan is shortened behind a check', async () => {
    const app = await inspect({ ...OPEN, end: '11000' });
    app.loads(4);
    app.check(10800);
    app.type({ end: '10600' });
    expectBlocked(app);
  });
});

describe('looking ahead', () => {
  test('never leaves an open lane', async () => {
    const app = await inspect(TWO_OPEN);
    app.loads(2);
    app.check(10400);
    app.loads(1);
    expect(app.state().outcome.headline.detail).toBe(
      'Loads should reach 106+00.00 in Left'
    );
  });

  test('three trucks stay three when a check steps back, or a late ticket takes its place', async () => {
    const app = await inspect({ ...OPEN, end: '14000' });
    for (const number of ['1', '2', '4', '5'])
      app.add(
        { kind: 'ticket' },
        { 'ticket-number': number, 'ticket-quantity': '22' }
      );
    app.onTheWay(3);
    const trucks = () => app.state().typed['more-trucks'];
    app.check(11000, { 'check-through': '3' });
    await app.answer('station-keep');
    expect(trucks()).toBe('3');
    app.correct('check', 0, { 'check-through': '4' });
    app.add(
      { kind: 'ticket' },
      { 'ticket-number': '3', 'ticket-quantity': '22' }
    );
    await app.answer('ticket-late');
    expect(
      app
        .rows()
        .ticket.map(({ ticketNo }) => ticketNo)
        .join('')
    ).toBe('12345');
    // 440 tons to the end, less 5 loads placed and 3 on the way.
    expect([trucks(), app.figures()['to-order']]).toEqual(['3', '264.00']);
  });

  test('an unnumbered ticket that goes before an older check was never on the way', async () => {
    const app = await inspect(OPEN);
    app.loads(4);
    app.check(11000);
    app.onTheWay(3);
    app.loads(1);
    moveAcross(
      app.editor,
      'ticket',
      app.rows().ticket.at(-1).id,
      app.rows().check[0].id
    );
    expect(app.state().typed['more-trucks']).toBe('3');
  });
});

describe('mending the log', () => {
  test('a check that steps back a load keeps the driveway and the waste', async () => {
    const app = await inspect({ ...OPEN, end: '14000' });
    for (const quantity of ['21.62', '22.05', '21.48', '22.31', '21.90'])
      app.loads(1, quantity);
    app.add({ kind: 'area' }, { 'area-size': '120' });
    app.add({ kind: 'deduction' }, { 'deduction-quantity': '2' });
    app.check(10690, { 'check-through': '4' });
    expect(app.figures()['so-far-yield']).toBe('99.6');
  });

  test.each([
    ['removed', (app) => app.remove('check', -1)],
    ['undone', (app) => app.undo()],
  ])(
    'a check that went to the wrong lane, %s, leaves no trace',
    async (_how, takeBack) => {
      const app = await inspect({
        segments: [lane('R1', '0', '4000'), lane('L1', '0', '4000')],
      });
      app.loads(5);
      app.check(1000);
      app.loads(5);
      const before = [app.rows(), app.figures()];
      app.check(900);
      await app.answer('station-move');
      takeBack(app);
      expect([app.rows(), app.figures()]).toEqual(before);
      expect(app.figures()['to-order']).toBe('660.00');
    }
  );

  test('a check that went to the wrong lane, corrected, takes its move back', async () => {
    const app = await inspect({
      segments: [lane('R1', '0', '4000'), lane('L1', '0', '4000')],
    });
    app.loads(5);
    app.check(1000);
    app.loads(5);
    app.check(900);
    await app.answer('station-move');
    app.correct('check', 1, { 'check-station': '2000' });
    expect(app.rows().move).toEqual([]);
    expect(app.figures()['so-far-yield']).toBe('100.0');
  });

  test('going on past the plan leaves the plan as it was', async () => {
    const app = await inspect({ ...OPEN, end: '12000' });
    app.loads(5);
    app.check(21000);
    await app.answer('run-extend');
    app.correct('check', 0, { 'check-station': '11000' });
    expect(app.state().typed.end).toBe('12000');
    expect(app.figures()['to-order']).toBe('110.00');
    app.loads(6);
    app.check(12200);
    await app.answer('run-extend');
    app.loads(1);
    app.check(12400);
    expect(app.figures()['so-far-yield']).toBe('100.0');
  });

  test('a forgotten check takes its place between two others', async () => {
    const app = await inspect(OPEN);
    app.loads(2);
    app.check(10400);
    app.loads(6);
    app.check(11600);
    app.check(11050);
    expect(app.labelOf('station-earlier')).toBe(
      'It came before 116+00, through Load 5'
    );
    await app.answer('station-earlier');
    expect(
      app.stretches().map(({ loads, pieces }) => [loads, pieces.at(-1).toFt])
    ).toEqual([
      [2, 10400],
      [3, 11050],
      [3, 11600],
    ]);
  });

  test('a skip that is remembered after the next check takes its place', async () => {
    const app = await inspect(OPEN);
    app.loads(5);
    app.check(11250);
    app.move(10500, CONSTANT_SEGMENT, 10750);
    expect(app.figures()['so-far-yield']).toBe('100.0');
    expect(
      logEntriesOf(app.analysis())
        .slice(0, 2)
        .map(({ kind }) => kind)
    ).toEqual(['check', 'move']);
  });

  test('what is not yet laid counts in the next stretch', async () => {
    const app = await inspect(OPEN);
    app.loads(5);
    app.check(10900, { 'check-unlaid': '11' });
    expect(app.figures()).toMatchObject({
      'so-far-yield': '100.0',
      'should-reach': '110+00.00',
    });
  });

  test('undoing a mend never removes what was added since', async () => {
    const app = await inspect({ segments: [lane('R1', '0', '6')] });
    editWithUndo(
      app.editor,
      { rows: { segment: [{ ...app.rows().segment[0], endStaFt: 600 }] } },
      () => ({ title: '' })
    );
    app.add({ kind: 'segment' }, { 'segment-end': '900' });
    app.undo();
    expect(app.rows().segment.map(({ endStaFt }) => endStaFt)).toEqual([600]);
    app.undo();
    expect(app.rows().segment.map(({ endStaFt }) => endStaFt)).toEqual([
      600, 900,
    ]);
  });
});

describe('an untidy night', () => {
  const PLANNED = { ...OPEN, end: '13000' };

  test('after a turn lane, the lane goes on from where that ended', async () => {
    const app = await inspect(PLANNED);
    app.loads(2);
    app.check(10400);
    app.move(10400, 'new', 10400, { 'move-end': '10600', 'move-width': '24' });
    await app.answer('change-none');
    expect(
      likelyStart(app.analysis(), null, CONSTANT_SEGMENT, 10600)
    ).toBeNull();
    expect(leftOutText(app.analysis())).toBe(
      'It leaves out the rest of Segment 1.'
    );
    app.loads(7);
    app.check(11600);
    await app.answer('station-move');
    expect(app.figures()['so-far-yield']).toBe('100.0');
  });

  test('a check ahead of its tickets is asked about, and then offered them', async () => {
    const app = await inspect(PLANNED);
    app.loads(2);
    app.check(10400);
    app.check(11000);
    await app.answer('station-keep');
    app.loads(2);
    expect(app.state().outcome.mistake).toBeNull();
    app.loads(2);
    const { mistake } = app.state().outcome;
    expect(mistake.text).toBe('Were the next 3 loads already down at 110+00?');
    app.editor.edit(mistake);
    expect(app.figures()).toMatchObject({
      'so-far-yield': '100.0',
      'should-reach': '112+00.00',
    });
  });

  test('a running total that has not grown is asked about', async () => {
    const app = await inspect({ ...PLANNED, mode: 'total' });
    app.check(11000, { 'check-total': '110' });
    app.check(12000, { 'check-total': '110' });
    expect(app.question().title).toBe('Are 120+00 and 110.00 tons right?');
  });

  test('finishing offers a lane that was left part-done', async () => {
    const app = await inspect({
      segments: [lane('R1', '0', '1000'), lane('L1', '0', '1000')],
    });
    app.loads(2);
    app.move(400, 's2', 0);
    app.loads(3);
    app.move(600, 's1', 400);
    app.loads(5);
    await app.finish('run-end-planned');
    expect(app.figures()).toMatchObject({
      yield: '100.0',
      theoretical: '220.00',
    });
  });

  test('a segment that is added after the whole plan was finished is not taken as placed', async () => {
    const app = await inspect({ segments: [lane('R1', '0', '1000')] });
    app.loads(5);
    await app.finish('run-end-planned');
    app.add({ kind: 'segment' }, { 'segment-end': '2000' });
    expect(app.state().outcome.choice).not.toBeNull();
    expect(app.day().counted).toBeNull();
  });

  test('an order goes past the planned end when asked, and never to a passed station in another lane', async () => {
    const app = await inspect({
      segments: [lane('R1', '0', '1000'), lane('L1', '0', '1000')],
    });
    app.loads(2);
    app.check(400);
    app.type({ 'more-station': '1400' });
    expect(app.figures()['to-order']).toBe('110.00');
    app.type({ 'more-station': '300' });
    expect(app.figures()['to-order']).toBe('176.00');
  });

  test('a deduction after the last check is said to be left out', async () => {
    const app = await inspect(PLANNED);
    app.loads(2);
    app.check(10400);
    app.add({ kind: 'deduction' }, { 'deduction-quantity': '11' });
    expect(app.state().outcome.headline.detail).toBe(
      'That leaves out 11.00 tons deducted.'
    );
  });
});

describe('the plan', () => {
  test('a segment with its own rate, moved to the top, changes no extra area', async () => {
    const app = await inspect({
      segments: [
        lane('R1', '0', '600'),
        lane('Shoulder', '0', '600', { rate: '110' }),
      ],
    });
    app.add({ kind: 'area' }, { 'area-size': '400' });
    moveSegment(app.editor, 1, 0);
    // 66 + 44 + 33
    expect(app.figures().theoretical).toBe('143.00');
  });

  test('a move that is opened from Constant and closed changes nothing, and loses nothing', async () => {
    const app = await inspect({
      ...OPEN,
      section: 'constant',
      segments: [lane('Hidden', '0', '600')],
    });
    app.loads(2);
    const before = app.editor.getInputs();
    openRow(app.editor, { kind: 'check' });
    app.type({ 'check-station': '10400' });
    app.openMove();
    app.type({ 'move-segment': 'new', 'move-left': '10200' });
    app.close();
    expect(app.editor.getInputs()).toEqual(before);
    finishRow(app.editor);
    expect(app.figures()['so-far-yield']).toBe('100.0');
  });

  test('a move makes its segment and names the old one, and Save adds the check that waited', async () => {
    const app = await inspect({
      ...OPEN,
      section: 'constant',
      segments: [lane('Hidden', '0', '600')],
    });
    app.loads(4);
    openRow(app.editor, { kind: 'check' });
    app.type({ 'check-station': '10200' });
    app.openMove();
    app.type({
      'move-left': '10400',
      'move-segment': 'new',
      'move-start': '10000',
      'move-width': '24',
      'move-label': 'L1',
      'move-oldLabel': 'R1',
    });
    const saving = app.saver.save();
    await app.answer('hidden-remove');
    expect(await saving).toBe(true);
    expect(app.rows().segment.map(({ label }) => label)).toEqual(['R1', 'L1']);
    expect(app.figures()['so-far-yield']).toBe('100.0');
  });

  test.each([true, false])(
    '"New from this" after a widening counts no road twice (finished: %s)',
    async (finished) => {
      const app = await inspect({ ...OPEN, end: '12000' });
      app.loads(5);
      app.move(11000, 'new', 11000, {
        'move-end': '12000',
        'move-width': '24',
      });
      await app.answer('change-here');
      app.loads(5);
      app.check(11500);
      app.loads(5);
      if (finished) await app.finish('run-end-planned');
      const { tool } = app.editor;
      const { values, rows } = sameSection(app.analysis());
      const empty = Object.fromEntries(
        Object.keys(tool.rowTables).map((kind) => [kind, []])
      );
      const inputs = inputsOf(
        tool,
        { inputs: values, rows: { ...empty, ...rows } },
        'autoPlus'
      );
      expect(figuresIn({ tool, ...inputs }).theoretical).toBe('330.00');
    }
  );
});

test.each([
  ['ticket-retyped', '2', '1'],
  ['ticket-arrived', '1', '0'],
])(
  'a ticket after one was removed is asked about once: %s',
  async (answer, ...trucks) => {
    const app = await inspect(OPEN);
    app.loads(3);
    app.onTheWay(2);
    app.remove('ticket', -1);
    app.loads(1);
    await app.answer(answer);
    const first = app.state().typed['more-trucks'];
    app.loads(1);
    expect([first, app.state().typed['more-trucks']]).toEqual(trucks);
  }
);
