import fc from 'fast-check';

import { nextTicketNumber } from '@/features/yield/domain/record/ticket-numbers';
import {
  dismissRow,
  finishRow,
  openRow,
  removeRow,
} from '@/features/yield/presentation/commands/rows';

import { open, openCase } from '../support/editor';
import { sqliteRepository, valueOf } from '../support/records';

beforeEach(() =>
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] })
);
afterEach(() => jest.useRealTimers());

const withTickets = (tickets, repository) => openCase({ tickets }, repository);
const draftsIn = (repository) => valueOf(repository.listDrafts());

test.each([
  ['481001', '481002'],
  ['0099', '0100'],
  ['A-9', 'A-10'],
  ['27-014B', '27-015B'],
  ['99999999999999999999', '100000000000000000000'],
  ['ABC', ''],
])('after ticket "%s" comes "%s"', (last, next) =>
  expect(nextTicketNumber(last)).toBe(next)
);

describe('a row typed but not added', () => {
  test('is added by Save when it is valid', async () => {
    const app = await withTickets(['20']);
    openRow(app.editor, { kind: 'ticket' });
    expect(app.state().dirty).toBe(false);
    app.type({ 'ticket-quantity': '21' });
    expect(await app.saver.save()).toBe(true);
    expect((await valueOf(app.repository.load('a'))).rows.ticket).toMatchObject(
      [{ quantity: 20 }, { quantity: 21, ticketNo: '481002' }]
    );
  });

  test('is named by Save when it is not, and stays unsaved', async () => {
    const app = await withTickets(['20']);
    openRow(app.editor, { kind: 'ticket' });
    app.type({ 'ticket-quantity': '2,1' });
    expect(await app.saver.save()).toBe(false);
    expect(app.toast().message).toMatch(/Ticket not added: Quantity/);
    expect(app.state().typed['ticket-quantity']).toBe('2,1');
  });

  test('includes a whole load marked "Not placed"', async () => {
    const app = await withTickets(['20']);
    openRow(app.editor, {
      kind: 'deduction',
      given: { 'deduction-ticket': 't1' },
    });
    await app.saver.save();
    expect(app.quantities('deduction')).toEqual([20]);
  });

  test('can be brought back after the bar is closed', async () => {
    const app = await withTickets([]);
    openRow(app.editor, { kind: 'ticket' });
    app.type({ 'ticket-quantity': '21' });
    dismissRow(app.editor);
    app.undo();
    finishRow(app.editor);
    expect(app.quantities('ticket')).toEqual([21]);
  });
});

test('a linked deduction cannot exceed its ticket, and goes and returns with it', async () => {
  const app = await withTickets(['20', '21', '22']);
  app.add(
    { kind: 'deduction', given: { 'deduction-ticket': 't2' } },
    { 'deduction-quantity': '21.01' }
  );
  expect(app.quantities('deduction')).toEqual([]);
  app.type({ 'deduction-quantity': '5' });
  finishRow(app.editor);
  app.add({ kind: 'ticket', id: 't2' }, { 'ticket-quantity': '4' });
  expect(app.quantities('ticket')).toEqual([20, 21, 22]);

  removeRow(app.editor, 'ticket', 't2');
  expect(app.quantities('deduction')).toEqual([]);
  app.undo();
  expect([app.quantities('ticket'), app.quantities('deduction')]).toEqual([
    [20, 21, 22],
    [5],
  ]);
});

test('an edit to a row can be undone', async () => {
  const app = await withTickets(['20']);
  app.add({ kind: 'ticket', id: 't1' }, { 'ticket-quantity': '2' });
  expect(app.quantities('ticket')).toEqual([2]);
  app.undo();
  expect(app.quantities('ticket')).toEqual([20]);
});

test('adding stops at 500 tickets, and says why', async () => {
  const app = await withTickets(Array(499).fill('20'));
  app.add({ kind: 'ticket' }, { 'ticket-quantity': '21' });
  app.type({ 'ticket-quantity': '22' });
  finishRow(app.editor);
  expect(app.quantities('ticket')).toHaveLength(500);
  expect(app.toast().title).toMatch('500 tickets at most');
});

test('a check after the last ticket that fits is added once', async () => {
  const app = await openCase({
    ...{ start: '0', end: '90000', width: '12' },
    tickets: Array(500).fill('20'),
  });
  app.add({ kind: 'check' }, { 'check-station': '80000' });
  await app.saver.save();
  expect(app.state().bar).toBeNull();
  expect(app.state().rows.check).toHaveLength(1);
});

describe('saving', () => {
  test('a double tap makes one record, and edits made meanwhile stay unsaved', async () => {
    const repository = await sqliteRepository();
    const app = await open(repository);
    app.type({ width: '12' });
    const saves = [app.saver.save(), app.saver.save()];
    app.type({ width: '14' });
    await Promise.all(saves);
    const listed = await valueOf(repository.list(9));
    expect(listed).toHaveLength(1);
    expect((await valueOf(repository.load(listed[0].id))).inputs.width).toBe(
      12
    );
    expect(app.state().dirty).toBe(true);
  });

  test('a failed write says so and keeps the inputs', async () => {
    const app = await withTickets(['20']);
    app.type({ width: '12' });
    app.repository.throwOnWrite(true);
    expect(await app.saver.save()).toBe(false);
    await jest.advanceTimersByTimeAsync(500);
    expect(app.toast().title).toBe('Could not save');
    expect(app.state()).toMatchObject({ dirty: true, typed: { width: '12' } });
  });
});

describe('the draft', () => {
  test('is written within half a second, even during steady typing', async () => {
    const app = await withTickets([]);
    for (const title of 'abcde') {
      app.type({ title });
      await jest.advanceTimersByTimeAsync(100);
    }
    expect(await draftsIn(app.repository)).toHaveLength(1);
  });

  test.each(['save', 'discard'])('cannot come back after %s', async (way) => {
    const app = await withTickets([], await sqliteRepository());
    app.type({ width: '1' });
    await jest.advanceTimersByTimeAsync(500);
    app.type({ width: '12' });
    await app.saver[way]();
    app.saver.flush();
    await jest.advanceTimersByTimeAsync(2000);
    expect(await draftsIn(app.repository)).toEqual([]);
  });

  test('goes when the edit is taken back', async () => {
    const app = await withTickets([]);
    for (const width of ['1', '']) {
      app.type({ width });
      await jest.advanceTimersByTimeAsync(500);
    }
    expect(await draftsIn(app.repository)).toEqual([]);
  });

  test('outlives other work, and then never overwrites it', async () => {
    const killed = await withTickets(['20']);
    const { repository } = killed;
    openRow(killed.editor, { kind: 'ticket' });
    killed.type({ 'ticket-quantity': '21' });
    await jest.advanceTimersByTimeAsync(500);

    const later = await open(repository, { id: 'a' });
    later.type({ title: 'newer' });
    await later.saver.save();

    const [{ id }] = await draftsIn(repository);
    const resumed = await open(repository, { draft: id });
    await resumed.saver.save();
    expect(resumed.quantities('ticket')).toEqual([20, 21]);
    expect((await valueOf(repository.load('a'))).inputs.title).toBe('newer');
    expect(await valueOf(repository.list(9))).toHaveLength(2);
  });
});

test('any sequence of edits survives save and reopen', async () => {
  const number = fc
    .integer({ min: 1, max: 99_999 })
    .map((value) => String(value / 1000));
  const station = fc
    .integer({ min: 0, max: 300_000 })
    .map((value) => String(value / 100));
  const text = fc
    .string({ unit: 'grapheme', maxLength: 6 })
    .map((one) => one.replaceAll('\0', ''));
  const adding = (kind, fields) =>
    fc.record(fields).map((typed) => (app) => app.add({ kind }, typed));
  const edit = fc.oneof(
    fc
      .record(
        {
          ...{
            title: text,
            notes: text,
            gmm: fc.oneof(number, text),
            width: number,
            total: number,
            end: station,
          },
          method: fc.constantFrom('spreadRate', 'thicknessGmm'),
          section: fc.constantFrom('constant', 'segments'),
          mode: fc.constantFrom('total', 'tickets'),
        },
        { requiredKeys: [] }
      )
      .map((typed) => (app) => app.type(typed)),
    adding('ticket', {
      'ticket-number': text,
      'ticket-quantity': number,
      'ticket-note': text,
    }),
    adding('deduction', {
      'deduction-quantity': number,
      reason: fc.constantFrom('unused', 'diverted'),
    }),
    adding('segment', {
      'segment-start': station,
      'segment-end': station,
      'segment-width': number,
      'segment-depth': number,
      'segment-label': text,
    }),
    adding('check', { 'check-station': station, 'check-total': number }),
    fc.constantFrom('ticket', 'segment').map((kind) => (app) => {
      const [row] = app.state().rows[kind];
      if (row) removeRow(app.editor, kind, row.id);
    }),
    fc.constant((app) => app.state().undo?.run())
  );

  await fc.assert(
    fc.asyncProperty(
      fc.array(edit, { minLength: 5, maxLength: 25 }),
      async (edits) => {
        const repository = await sqliteRepository();
        const app = await open(repository);
        for (const apply of edits) {
          apply(app);
          // The last answer before Cancel keeps what was typed.
          while (app.question())
            await app.answer(app.question().answers.at(-2).id);
        }
        dismissRow(app.editor);
        await app.saver.save();
        const reopened = await open(repository, {
          id: app.state().identity.id,
        });
        expect(reopened.state().typed).toEqual(app.state().typed);
        expect(reopened.state().rows).toEqual(app.state().rows);
      }
    ),
    { numRuns: 40 }
  );
});
