import { problemsOf } from '@/calculation/domain/outcome';
import { barProblemOf } from '@/calculation/presentation/editor/editor';
import { goTo } from '@/calculation/presentation/editor/focus';
import {
  finishRow,
  openRow,
  removeRow,
} from '@/features/yield/presentation/commands/rows';

import { outcomeOf } from '../support/cases';
import { open, openCase } from '../support/editor';
import { inspect } from '../support/inspector';
import { valueOf } from '../support/records';

const RUN = { start: '0', end: '600', width: '12' };

test('a segment’s own rate is not copied into the next', async () => {
  const app = await openCase({ rate: '165', segments: [RUN] });
  app.add({ kind: 'segment' }, { 'segment-end': '900', 'segment-rate': '220' });
  app.add({ kind: 'segment' }, { 'segment-end': '1500' });
  expect(app.figures().theoretical).toBe('176.00');
});

test.each([
  [{ id: 's1' }, { 'segment-width': '1400' }],
  [{}, { 'segment-end': '30+5' }],
])(
  'an open row that is invalid is a problem for the results',
  async (target, typed) => {
    const app = await openCase({ rate: '165', segments: [RUN] });
    openRow(app.editor, { kind: 'segment', ...target });
    app.type(typed);
    app.editor.pad.close();
    expect(barProblemOf(app.state())).toMatchObject({
      field: Object.keys(typed)[0],
    });
  }
);

describe('every change to a row is announced, and can be undone', () => {
  const TICKETS = { tickets: ['20', '21'] };

  test('a half-typed ticket left by tapping another row', async () => {
    const app = await openCase(TICKETS);
    openRow(app.editor, { kind: 'ticket' });
    app.type({ 'ticket-quantity': '2' });
    openRow(app.editor, { kind: 'ticket', id: 't1' });
    expect(app.state().undo).toMatchObject({
      quiet: false,
      message: expect.stringMatching(/lighter.*43\.00/),
    });
  });

  test('an edit left by tapping another row', async () => {
    const app = await openCase(TICKETS);
    openRow(app.editor, { kind: 'ticket', id: 't1' });
    app.type({ 'ticket-quantity': '5' });
    openRow(app.editor, { kind: 'ticket', id: 't2' });
    expect(app.state().undo).toMatchObject({
      title: 'Ticket changed',
      message: 'Net 26.00 tons',
    });
    app.undo();
    expect(app.quantities('ticket')).toEqual([20, 21]);
  });

  test('"Not placed", left as it opened', async () => {
    const app = await openCase(TICKETS);
    openRow(app.editor, {
      kind: 'deduction',
      given: { 'deduction-ticket': 't1' },
    });
    openRow(app.editor, { kind: 'ticket' });
    expect(app.state().undo).toMatchObject({
      title: 'Deduction added',
      message: 'Net 21.00 tons',
    });
    app.undo();
    expect(app.quantities('deduction')).toEqual([]);
  });

  test('a ticket that takes its deduction with it', async () => {
    const app = await openCase({
      ...TICKETS,
      deductions: [{ ticket: 1, quantity: '3' }],
    });
    removeRow(app.editor, 'ticket', 't1');
    expect(app.state().undo.message).toBe(
      'Its deduction went too. Net 21.00 tons'
    );
  });
});

test('a segment with no depth opens at its depth', async () => {
  const app = await openCase({ material: 'concrete', segments: [RUN] });
  const focus = jest.spyOn(app.editor.pad, 'focus');
  goTo(app.editor, problemsOf(app.state().outcome)[0]);
  expect(focus).toHaveBeenLastCalledWith('segment-depth');
});

test.each([
  ['ticket-replace', [22, 21]],
  ['ticket-another', [20, 21, 22]],
  ['dialog-cancel', [20, 21]],
])(
  'a ticket number typed again asks, and %s gives %j',
  async (answer, quantities) => {
    const app = await openCase({ tickets: ['20', '21'] });
    app.add(
      { kind: 'ticket' },
      { 'ticket-number': ' 481001', 'ticket-quantity': '22' }
    );
    expect(app.quantities('ticket')).toEqual([20, 21]);
    await app.answer(answer);
    expect(app.quantities('ticket')).toEqual(quantities);
  }
);

test.each([
  [['21.62', '21.18'], '2162', 21.62],
  [[], '2162', 21.62],
  [[], '2190', 21.9],
  [['22', '22'], '1400', 14],
  [[], '80', 80],
  [['80'], '82', 82],
  [['21.62'], '2162', 21.62],
  [['22', '21.5'], '2162', 21.62],
  [['21.50', '22.10'], '2162', 21.62],
])('after %j, %s is %d', async (tickets, keys, quantity) => {
  const app = await openCase({ tickets });
  openRow(app.editor, { kind: 'ticket' });
  app.type({ 'ticket-quantity': keys });
  finishRow(app.editor);
  expect(app.quantities('ticket').at(-1)).toBe(quantity);
});

test.each([
  ['4324', 4324],
  ['2162.', 2162],
])(
  '%s takes no implied point, and is %d once it is kept',
  async (keys, quantity) => {
    const app = await openCase({ tickets: ['21.62', '21.18'] });
    app.add({ kind: 'ticket' }, { 'ticket-quantity': keys });
    expect(app.quantities('ticket')).toEqual([21.62, 21.18]);
    await app.answer('ticket-keep');
    expect(app.quantities('ticket')).toEqual([21.62, 21.18, quantity]);
  }
);

test.each([
  ['950', 'ticket-point', 9.5],
  ['43240', 'ticket-convert', 21.62],
  ['100', 'ticket-keep', 100],
])(
  '%s is asked about before it is added, and %s gives %d',
  async (keys, answer, quantity) => {
    const app = await openCase({ tickets: [] });
    app.add({ kind: 'ticket' }, { 'ticket-quantity': keys });
    expect(app.quantities('ticket')).toEqual([]);
    await app.answer(answer);
    expect(app.quantities('ticket')).toEqual([quantity]);
  }
);

test('a heavy ticket that was kept answers for others like it, and for no others', async () => {
  const app = await openCase({ tickets: ['120'] });
  app.add({ kind: 'ticket' }, { 'ticket-quantity': '135' });
  expect(app.question()).toBeNull();
  app.add({ kind: 'ticket' }, { 'ticket-quantity': '950' });
  expect(app.question()).not.toBeNull();
  expect(app.quantities('ticket')).toEqual([120, 135]);
});

test('ticket 99 is a repeat of 0099', async () => {
  const app = await openCase({ tickets: [] });
  app.add(
    { kind: 'ticket' },
    { 'ticket-number': '0099', 'ticket-quantity': '20' }
  );
  app.add(
    { kind: 'ticket' },
    { 'ticket-number': '99', 'ticket-quantity': '21' }
  );
  await app.answer('ticket-replace');
  expect(app.quantities('ticket')).toEqual([21]);
});

test.each([
  [
    {
      tool: 'turnout',
      width: '24',
      radius: '30',
      length: '20',
      typing: 'length',
    },
    /less than R, 30 ft/,
  ],
  [
    {
      tool: 'distance',
      start: '1000',
      width: '12',
      target: '5',
      typing: 'target',
    },
    /below the start/,
  ],
])('a filled field is not called missing', (values, cause) => {
  expect(problemsOf(outcomeOf({ rate: '165', ...values }))[0]).toMatchObject({
    filled: true,
    message: expect.stringMatching(cause),
  });
});

test('stations refused for want of a plus are still refused under Auto-plus', async () => {
  const app = await openCase({
    stationStyle: 'explicit',
    rate: '165',
    start: '100',
    end: '110',
    width: '12',
    total: '114',
  });
  expect(app.preferences.store.getState().stationEntryMode).toBe('autoPlus');
  expect(problemsOf(app.state().outcome).map(({ message }) => message)).toEqual(
    Array(2).fill('Type the plus, as in 12+50.')
  );
  expect(app.figures().yield).toBe('—');
});

test('Save leaves an untouched record as it is', async () => {
  const app = await openCase({ total: '5' });
  const before = await valueOf(app.repository.load('a'));
  await app.saver.save();
  expect(await valueOf(app.repository.load('a'))).toEqual(before);
});

test('a ticket is in the draft at once, and only once', async () => {
  const app = await openCase({ tickets: ['20'] });
  app.add({ kind: 'ticket' }, { 'ticket-quantity': '21' });
  await Promise.resolve();
  const [{ id }] = await valueOf(app.repository.listDrafts());
  const resumed = await open(app.repository, { draft: id });
  await resumed.saver.save();
  expect(resumed.quantities('ticket')).toEqual([20, 21]);
});

test.each([
  ['250', 'deduction-hundredths', 2.5],
  ['1250', 'deduction-point', 12.5],
  ['110', 'deduction-keep', 110],
])('a deduction of %s is asked about: %s', async (typed, answer, quantity) => {
  const app = await openCase({ total: '1500' });
  app.add({ kind: 'deduction' }, { 'deduction-quantity': typed });
  expect(app.quantities('deduction')).toEqual([]);
  await app.answer(answer);
  expect(app.quantities('deduction')).toEqual([quantity]);
});

// At 165 lb/sy and 12 ft, 100 ft takes 11 tons.
test.each([
  [{ 'more-station': '115' }, 'Use 115+00', '143.00'],
  [{ 'more-onTheWay': '4400' }, 'Use 44.00 tons', '154.00'],
])('How much more offers a mend for %j', async (typed, label, order) => {
  const app = await openCase({
    rate: '165',
    start: '10000',
    end: '12000',
    width: '12',
    tickets: ['22'],
  });
  app.type(typed);
  const { mistake } = app.state().outcome;
  expect(mistake.label).toBe(label);
  app.editor.edit(mistake);
  expect(app.figures()['to-order']).toBe(order);
  app.add({ kind: 'deduction' }, { 'deduction-quantity': '1' });
  expect(Number(app.figures()['to-order'])).toBe(Number(order) + 1);
});

describe('a rejected load comes off once', () => {
  const reject = (app) => {
    const given = { 'deduction-ticket': app.rows().ticket.at(-1).id };
    app.add({ kind: 'deduction', given }, {});
  };
  const deduct = (app) =>
    app.add({ kind: 'deduction' }, { 'deduction-quantity': '22' });

  test('where a check held it back as not yet laid', async () => {
    const app = await inspect({ start: '0', width: '12' });
    app.loads(6);
    app.check(1000, { 'check-unlaid': '22' });
    reject(app);
    await app.answer('deduction-same');
    expect(app.figures()['so-far-yield']).toBe('100.0');
  });

  test.each([
    [reject, deduct],
    [deduct, reject],
  ])('where it is also deducted by hand', async (first, second) => {
    const app = await inspect({ start: '0', width: '12' });
    app.loads(6);
    first(app);
    second(app);
    await app.answer('deduction-same');
    expect(app.figures().net).toBe('110.00');
  });
});
