import { createMemoryRepository } from '@/calculation/data/memory-repository';
import { TOOLS } from '@/wiring/tools';

import cases from '../fixtures/worked.json';
import { WHOLE_SHIFT } from '../support/nights';
import {
  draftOf,
  faultOf,
  recordOf,
  sqliteRepository,
  valueOf,
} from '../support/records';
import { failStatement } from '../support/sqlite';

const ids = async (listing) => (await valueOf(listing)).map(({ id }) => id);

describe.each([
  ['SQLite', sqliteRepository, () => failStatement(2)],
  [
    'memory',
    () => createMemoryRepository(TOOLS),
    (repository) => repository.throwOnWrite(true),
  ],
])('the %s repository', (_name, create, breakWrites) => {
  let repository;
  beforeEach(async () => {
    repository = await create();
  });

  test('gives back what was saved, for every tool', async () => {
    const title = `'); DROP TABLE Ticket; -- "é" 🚧`;
    for (const values of [
      { ...WHOLE_SHIFT, title },
      { width: '12x', start: '12+5', depth: '1.50' },
      ...cases,
    ]) {
      const record = recordOf('a', values);
      await valueOf(repository.save(record, 'none'));
      expect(await valueOf(repository.load('a'))).toEqual(record);
    }
  });

  test('keeps a list as it grows, shrinks and changes between saves', async () => {
    const whole = recordOf('a', WHOLE_SHIFT);
    const { ticket, segment } = whole.rows;
    const reweighed = [{ ...ticket[0], quantity: 9 }, ...ticket.slice(1)];
    for (const lists of [
      [{ ticket: ticket.slice(0, 2), segment: segment.slice(0, 1) }, {}],
      [{}, { ticket: ticket.slice(0, 3), segment: [] }],
      [{}, { ticket: reweighed, segment: [...segment].reverse() }],
    ]) {
      const records = lists.map((rows) => ({
        ...whole,
        rows: { ...whole.rows, ...rows },
      }));
      for (const record of records)
        await valueOf(repository.save(record, 'none'));
      expect(await valueOf(repository.load('a'))).toEqual(records[1]);
    }
  });

  test('lists the newest first, up to a limit', async () => {
    for (const day of ['02', '03', '01']) {
      await repository.save(
        recordOf(day, { title: day }, `2027-01-${day}T00:00:00.000Z`),
        'none'
      );
    }
    expect(await ids(repository.list(9))).toEqual(['03', '02', '01']);
    expect(await valueOf(repository.list(1))).toMatchObject([
      {
        summary: {
          title: '03',
          tool: 'yield',
          material: 'asphalt',
          result: { complete: true },
        },
      },
    ]);
  });

  test('a draft changes no record, and Save clears only its own', async () => {
    const record = recordOf('a', { tickets: ['1'] });
    const draft = draftOf('mine', 'a', WHOLE_SHIFT);
    await repository.save(record, 'none');
    await repository.saveDraft(draft);
    await repository.saveDraft(draftOf('other', 'a', {}));
    expect(await valueOf(repository.load('a'))).toEqual(record);
    expect(await valueOf(repository.loadDraft('mine'))).toEqual(draft);

    await repository.save(record, 'mine');
    expect(await ids(repository.listDrafts())).toEqual(['other']);
    await repository.removeDraft('other');
    expect(await faultOf(repository.loadDraft('other'))).toBe('recordMissing');
  });

  test('deleting takes the record, and leaves unsaved work', async () => {
    for (const id of ['a', 'b']) {
      await repository.save(recordOf(id, WHOLE_SHIFT), 'none');
      await repository.saveDraft(draftOf(`draft-${id}`, id, {}));
    }
    await valueOf(repository.remove('a'));
    expect(await faultOf(repository.load('a'))).toBe('recordMissing');
    expect(await valueOf(repository.load('b'))).toEqual(
      recordOf('b', WHOLE_SHIFT)
    );
    expect((await ids(repository.listDrafts())).sort()).toEqual([
      'draft-a',
      'draft-b',
    ]);
  });

  test('setting a column changes only that, in the records named', async () => {
    for (const id of ['a', 'b'])
      await repository.save(recordOf(id, WHOLE_SHIFT), 'none');
    await valueOf(repository.setValueOf('course', ['a'], "1'; --"));
    expect(await valueOf(repository.load('a'))).toEqual(
      recordOf('a', { ...WHOLE_SHIFT, course: "1'; --" })
    );
    expect(await valueOf(repository.load('b'))).toEqual(
      recordOf('b', WHOLE_SHIFT)
    );
  });

  test('overlapping writes land in the order asked', async () => {
    await Promise.all([
      repository.saveDraft(draftOf('d', 'a', {})),
      repository.save(recordOf('a', WHOLE_SHIFT), 'd'),
      repository.save(recordOf('a', { total: '7' }), 'd'),
    ]);
    expect(await valueOf(repository.load('a'))).toEqual(
      recordOf('a', { total: '7' })
    );
    expect(await ids(repository.listDrafts())).toEqual([]);
  });

  test('a failed write is a fault, and leaves the old record', async () => {
    await repository.save(recordOf('a', WHOLE_SHIFT), 'none');
    breakWrites(repository);
    expect(await faultOf(repository.save(recordOf('a', {}), 'none'))).toBe(
      'saveFailed'
    );
    expect(await valueOf(repository.load('a'))).toEqual(
      recordOf('a', WHOLE_SHIFT)
    );
  });

  test('the default density ships at 100 and can be changed', async () => {
    expect(await valueOf(repository.loadDefaultDensity())).toBeNull();
    await repository.saveDefaultDensity(92.5);
    expect(await valueOf(repository.loadDefaultDensity())).toBe(92.5);
  });
});
