import { readFileSync } from 'node:fs';

import { typedFrom } from '@/calculation/domain/typed';

import shift from '../fixtures/night-shift.json';
import cases from '../fixtures/worked.json';
import { figuresIn, prefixed } from '../support/cases';
import { sqliteRepository, valueOf } from '../support/records';

describe('a database of format 1', () => {
  let repository;
  beforeAll(async () => {
    repository = await sqliteRepository(
      readFileSync('tests/fixtures/format-1.sql', 'utf8')
    );
  });

  async function open(id) {
    const { tool, inputs, rows } = await valueOf(repository.load(id));
    return {
      tool,
      rows,
      typed: typedFrom(inputs, 'autoPlus'),
      stationStyle: 'autoPlus',
      typing: null,
    };
  }

  test.each([
    ...cases.map((one) => [one.name, one.expect]),
    [
      'night shift',
      { ...shift.expect, ...prefixed('since-last', shift.checks[7].sinceLast) },
    ],
    ['constant', { theoretical: '156.00', net: '156.00' }],
    // 150 needed, less 22 placed since the check and 22 still on the way.
    ['how much more', { 'atPlan-order': '106.00', 'atPlan-loads': '5' }],
    ['loads', { 'end-station': '23+40.00', short: '34.00' }],
  ])('opens "%s" with its figures', async (id, figures) => {
    expect(figuresIn(await open(id))).toMatchObject(figures);
  });

  test('keeps its text, its draft and its settings', async () => {
    expect((await open('unfinished')).typed).toMatchObject({
      start: '12+5',
      width: '12x',
    });
    expect((await open('night shift')).typed).toMatchObject({
      notes: 'Cold joint at the bridge',
      finished: true,
    });
    expect((await valueOf(repository.loadDraft('draft'))).body).toMatchObject({
      bar: { kind: 'ticket' },
      typed: { 'ticket-quantity': '21.' },
    });
    expect(await valueOf(repository.loadDefaultDensity())).toBe(92.5);
    const listed = await valueOf(repository.list(99));
    expect(listed.filter(({ summary }) => summary)).toHaveLength(
      cases.length + 5
    );
  });
});
