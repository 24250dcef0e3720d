import { openDatabase } from '@/calculation/data/database';
import { inputsOf } from '@/calculation/domain/form-values';
import { DISTANCE_TOOL } from '@/features/distance/domain/tool';

import { WHOLE_SHIFT } from '../support/nights';
import {
  draftOf,
  faultOf,
  recordOf,
  sqliteRepository,
  valueOf,
} from '../support/records';
import { disk, failStatement, query, resetDisk } from '../support/sqlite';

const TABLES = [
  'Calculation',
  'Segment',
  'Ticket',
  'Deduction',
  'RunningCheck',
  'Move',
  'Finish',
  'Draft',
];
const contents = () => TABLES.map((table) => query(`SELECT * FROM ${table}`));

async function stocked() {
  const repository = await sqliteRepository();
  await repository.save(recordOf('a', WHOLE_SHIFT), 'none');
  await repository.saveDraft(draftOf('d', 'a', WHOLE_SHIFT));
  return repository;
}

test.each([
  [
    'a save',
    'saveFailed',
    (repository) =>
      repository.save(recordOf('a', { ...WHOLE_SHIFT, gmm: '2.5' }), 'd'),
  ],
  ['a delete', 'deleteFailed', (repository) => repository.remove('a')],
  [
    'a draft',
    'draftFailed',
    (repository) => repository.saveDraft(draftOf('d', 'a', {})),
  ],
])(
  '%s that fails at any statement changes nothing',
  async (_name, fault, write) => {
    const repository = await stocked();
    const before = contents();
    let nth = 1;
    for (; ; nth++) {
      failStatement(nth);
      const result = await write(repository);
      if (result.isOk()) break;
      expect(result.error.kind).toBe(fault);
      expect(contents()).toEqual(before);
    }
    expect(nth).toBeGreaterThan(3);
    expect(contents()).not.toEqual(before);
  }
);

describe('a save of a record that was just read', () => {
  let repository, record, shorter;
  beforeEach(async () => {
    repository = await stocked();
    record = await valueOf(repository.load('a'));
    const rows = { ...record.rows, ticket: record.rows.ticket.slice(1) };
    shorter = { ...record, rows };
  });
  const changes = () => query('SELECT total_changes() AS rows')[0].rows;

  test('writes no list that is unchanged', async () => {
    const before = changes();
    await valueOf(repository.save(record, 'none'));
    expect(changes() - before).toBe(1);
  });

  test.each([
    [
      'a save that failed',
      () => (failStatement(4), repository.save(shorter, 'd')),
    ],
    ['a delete', () => repository.remove('a')],
    ['a copy', () => repository.save({ ...shorter, id: 'b' }, 'd')],
  ])('is whole after %s', async (_name, meanwhile) => {
    await meanwhile();
    await valueOf(repository.save(shorter, 'd'));
    expect(await valueOf(repository.load('a'))).toEqual(shorter);
  });
});

test('a delete leaves no row behind, other than its draft', async () => {
  await (await stocked()).remove('a');
  expect(contents().flat()).toMatchObject([{ id: 'd', calcId: 'a' }]);
});

test('stations are stored as feet, whatever the entry style', async () => {
  const repository = await sqliteRepository();
  await repository.save(
    recordOf('a', { tool: 'distance', start: '12+50' }),
    'none'
  );
  expect(
    query(`SELECT distanceInput ->> 'startStaFt' AS feet FROM Calculation`)
  ).toEqual([{ feet: 1250 }]);
  const record = await valueOf(repository.load('a'));
  expect([
    inputsOf(DISTANCE_TOOL, record, 'autoPlus').values.start,
    inputsOf(DISTANCE_TOOL, record, 'explicit').values.start,
  ]).toEqual(['1250', '12+50']);
});

test.each([
  `UPDATE Calculation SET materialParams = '{' WHERE id = 'a'`,
  `UPDATE Calculation SET material = 'cheese' WHERE id = 'a'`,
  `UPDATE Calculation SET updatedAt = 'soon' WHERE id = 'a'`,
  `UPDATE Ticket SET quantity = 'lots' WHERE id = 't7'`,
])(
  'after %s the record is damaged, kept, and hides no other',
  async (damage) => {
    const repository = await stocked();
    await repository.save(recordOf('b', {}), 'none');
    query(damage);
    const before = contents();
    expect(await faultOf(repository.load('a'))).toBe('recordDamaged');
    expect(await valueOf(repository.list(9))).toHaveLength(2);
    expect(await valueOf(repository.load('b'))).toEqual(recordOf('b', {}));
    expect(contents()).toEqual(before);
  }
);

test('a newer database is refused and left untouched', async () => {
  await resetDisk('CREATE TABLE Future (x); PRAGMA user_version = 99;');
  const before = disk.database.export();
  expect(await faultOf(openDatabase())).toBe('storageTooNew');
  expect(disk.database.export()).toEqual(before);
});

test('a migration that fails is rolled back, and runs at the next start', async () => {
  await resetDisk();
  failStatement(4);
  expect(await faultOf(openDatabase())).toBe('storageUnavailable');
  expect(query('SELECT name FROM sqlite_master')).toEqual([]);
  await valueOf(openDatabase());
  expect(query('PRAGMA user_version')).toEqual([{ user_version: 3 }]);
});
