import { readFileSync } from 'node:fs';

import { openDatabase } from '@/calculation/data/database';
import { inputsOf } from '@/calculation/domain/form-values';
import { toolWithId } from '@/calculation/domain/tool';
import { stretchesOf } from '@/features/yield/domain/analysis/stretches';
import { finishSection } from '@/features/yield/presentation/commands/section';
import { TOOLS } from '@/wiring/tools';

import shift from '../fixtures/night-shift.json';
import job from '../fixtures/real-night.json';
import cases from '../fixtures/worked.json';
import { figuresIn, prefixed } from '../support/cases';
import { open as openEditor } from '../support/editor';
import { sqliteRepository, valueOf } from '../support/records';
import { disk, failStatement, query, resetDisk } from '../support/sqlite';

const FORMAT_1 = readFileSync('tests/fixtures/format-1.sql', 'utf8');
/** Tickets far short of their plan, with no check: a shift in progress. */
const SHORT = cases.find(({ name }) => name.startsWith('fully deducted'));

describe('a database of format 1', () => {
  let repository;
  beforeAll(async () => {
    repository = await sqliteRepository(FORMAT_1);
  });

  async function open(id) {
    const record = await valueOf(repository.load(id));
    const tool = toolWithId(TOOLS, record.tool);
    return { tool, ...inputsOf(tool, record, 'autoPlus') };
  }

  test.each([
    ...cases
      .filter((one) => one !== SHORT)
      .map((one) => [one.name, one.expect]),
    ['night shift', shift.expect],
    ['constant', { theoretical: '156.00', net: '156.00' }],
    // 150 needed, less 22 placed since the check and 22 still on the way:
    // 4 full loads and 18 tons.
    ['how much more', { 'to-order': '106.00', 'atPlan-loads': '4' }],
    ['loads', { 'end-station': '23+40.00', short: '34.00' }],
  ])('opens "%s" with its figures', async (id, figures) => {
    expect(figuresIn(await open(id))).toMatchObject(figures);
  });

  test('opens "night shift" with the stretch of each check', async () => {
    const { tool, ...inputs } = await open('night shift');
    const stretches = stretchesOf(tool.evaluate(inputs).numbers);
    // The last check's stretch is joined by the end of the taper, which has no load.
    expect(stretches.slice(0, -1).map(({ net }) => net.toFixed(2))).toEqual(
      shift.checks.slice(0, -1).map(({ sinceLast }) => sinceLast.net)
    );
    expect(stretches).toHaveLength(shift.checks.length);
  });

  test('opens short tickets as still paving, with their yield once finished', async () => {
    const app = await openEditor(repository, { id: SHORT.name });
    const { net, theoretical } = SHORT.expect;
    expect(app.figures()).toMatchObject({ net, theoretical });
    expect(app.figures().yield).toBeUndefined();
    finishSection(app.editor);
    await app.answer('run-end-planned');
    expect(app.figures()).toMatchObject(SHORT.expect);
    await app.saver.discard();
  });

  test('keeps its text, its draft and its settings', async () => {
    expect((await open('unfinished')).values).toMatchObject({
      start: '12+5',
      width: '12x',
    });
    expect(await open('night shift')).toMatchObject({
      values: { notes: 'Cold joint at the bridge' },
      rows: { finish: [expect.anything()] },
    });
    expect((await valueOf(repository.loadDraft('draft'))).body).toMatchObject({
      bar: { kind: 'ticket' },
      barValues: { 'ticket-quantity': '21.' },
    });
    expect(await valueOf(repository.loadDefaultDensity())).toBe(92.5);
    const listed = await valueOf(repository.list(99));
    expect(listed.filter(({ summary }) => summary)).toHaveLength(
      cases.length + 5
    );
  });
});

describe('a database of format 2', () => {
  let repository;
  beforeAll(async () => {
    repository = await sqliteRepository(
      readFileSync('tests/fixtures/format-2.sql', 'utf8')
    );
  });

  test.each([
    ['first night', job.nights[0].expect],
    ['second night', { theoretical: '168.90', yield: '104.0' }],
    // 280 needed from the check, less 23 placed since and 3 × 22 on the way.
    ['mid-shift', { 'so-far-yield': '105.0', 'to-order': '191.00' }],
    ['per inch', { theoretical: '88.00' }],
    ['unchosen density', { yield: '92.5' }],
    ['distance', { 'end-station': '11+06.29' }],
    ['turnout', { quantity: '18.30' }],
  ])('opens "%s" with its figures', async (id, figures) => {
    expect(
      (
        await openEditor(
          repository,
          { id },
          TOOLS.find((tool) => tool.id === id)
        )
      ).figures()
    ).toMatchObject(figures);
  });

  test('keeps its job, its draft and its settings', async () => {
    expect(await valueOf(repository.listValuesOf('job'))).toEqual([job.job]);
    const resumed = await openEditor(repository, { draft: 'draft' });
    expect(resumed.state().typed).toMatchObject({
      'ticket-quantity': '22.',
      'more-trucks': '3',
    });
    expect(await valueOf(repository.loadDefaultDensity())).toBe(93);
  });
});

describe('a database of format 3', () => {
  let repository;
  beforeAll(async () => {
    repository = await sqliteRepository(
      readFileSync('tests/fixtures/format-3.sql', 'utf8')
    );
  });

  test.each([
    // 1500 ft at 0.11 tons, and 90 sy. Eight loads of 22, less 2 unused.
    ['two lanes', { theoretical: '172.43', net: '174.00', yield: '100.9' }],
    // Two lanes of 2000 ft, each less a bridge of 200.
    ['bridge', { theoretical: '396.00', yield: '100.0' }],
    ['mid-shift', { 'so-far-yield': '101.8' }],
    ['distance', { 'end-station': '11+06.29' }],
    ['turnout', { quantity: '18.30' }],
  ])('opens "%s" with its figures', async (title, figures) => {
    const listed = await valueOf(repository.list(99));
    const { id, summary } = listed.find((one) => one.summary.title === title);
    const tool = toolWithId(TOOLS, summary.tool);
    const app = await openEditor(repository, { id }, tool);
    expect(app.figures()).toMatchObject(figures);
  });

  test('keeps its courses, its draft and its settings', async () => {
    const courses = await valueOf(repository.listValuesOf('course'));
    expect(courses.sort()).toEqual(['Leveling', 'SP-12.5']);
    const [{ id: draft }] = query('SELECT id FROM Draft');
    const resumed = await openEditor(repository, { draft });
    expect(resumed.quantities('ticket')).toEqual([22, 22]);
    expect(resumed.state().typed['ticket-quantity']).toBe('21.');
    expect(await valueOf(repository.loadDefaultDensity())).toBe(93);
  });
});

test('a conversion that fails at any statement leaves the old file whole', async () => {
  const contents = () => [
    query('PRAGMA user_version'),
    ...query(`SELECT name, sql FROM sqlite_master WHERE type = 'table'`).map(
      ({ name, sql }) => [sql, query(`SELECT * FROM ${name}`)]
    ),
  ];
  await resetDisk(FORMAT_1);
  const before = contents();
  let nth = 1;
  for (; ; nth++) {
    failStatement(nth);
    if ((await openDatabase()).isOk()) break;
    expect(contents()).toEqual(before);
  }
  disk.failAt = null;
  expect(nth).toBeGreaterThan(4);
  expect(query('PRAGMA user_version')).toEqual([{ user_version: 3 }]);
});

test('a format 1 shift that had moved to another lane is not asked where the first stopped', async () => {
  const repository = await sqliteRepository(`${FORMAT_1}
    DELETE FROM RunningCheck WHERE id > 'c5';
    UPDATE Calculation SET yieldInput = json_set(yieldInput, '$.finished', json('false'));`);
  const record = await valueOf(repository.load('night shift'));
  const inputs = { tool: TOOLS[0], ...inputsOf(TOOLS[0], record, 'autoPlus') };
  expect(figuresIn(inputs)).toMatchObject(
    prefixed('so-far', shift.checks[4].soFar)
  );
});

test('Home gives a format 1 record its yield only if the section was finished', async () => {
  const repository = await sqliteRepository(FORMAT_1);
  const listed = await valueOf(repository.list(99));
  const shown = (id) => {
    const { summary } = listed.find((one) => one.id === id);
    return toolWithId(TOOLS, summary.tool).summarize(summary);
  };
  expect(shown('night shift')).toBe(
    `${shift.expect.net} tons · ${shift.expect.yield} %`
  );
  expect(shown('how much more')).toMatch(/^[\d.]+ tons$/);
});

test('a format 1 record’s paving date is written for good, as the day it was made', async () => {
  const madeAt = (time) =>
    `UPDATE Calculation SET createdAt = '${time.toISOString()}';`;
  const repository = await sqliteRepository(
    `${FORMAT_1} ${madeAt(new Date(2026, 11, 31, 23, 59))}`
  );
  expect(
    query(`SELECT DISTINCT pavingDate FROM Calculation WHERE tool = 'yield'`)
  ).toEqual([{ pavingDate: '2026-12-31' }]);

  // What the clock would say of that moment one time zone to the east.
  query(madeAt(new Date(2027, 0, 1, 0, 59)));
  const app = await openEditor(repository, { id: 'night shift' });
  expect(app.state().typed.pavingDate).toBe('2026-12-31');
});
