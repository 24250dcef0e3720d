import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { problemsOf } from '@/calculation/domain/outcome';
import { wholeOf } from '@/features/yield/domain/analysis';
import { soFarAt } from '@/features/yield/domain/analysis/tallies';
import { dayOf } from '@/features/yield/domain/hand-over/job/day';

import { open } from '../support/editor';
import { sqliteRepository } from '../support/records';

// Seeded random shifts that 2.0.0's own editor entered and saved, each with the
// figures that 2.0.0 showed on opening it again.
const unzipped = (name) =>
  gunzipSync(readFileSync(`tests/fixtures/format-2-random.${name}.gz`)).toString();
const OLD = JSON.parse(unzipped('json'));

const WHOLE = ['area-sy', 'theoretical', 'net', 'difference', 'yield'];
const SO_FAR = WHOLE.map((key) => `so-far-${key}`);
const AHEAD = ['should-reach', 'to-order'];
const pick = (figures, keys) =>
  Object.fromEntries(keys.map((key) => [key, figures[key]]));

let opened;
beforeAll(async () => {
  const repository = await sqliteRepository(unzipped('sql'));
  opened = [];
  for (const old of OLD) {
    const { id, draft } = old;
    const app = await open(repository, draft ? { draft } : { id });
    const { outcome, identity, bar, typed } = app.state();
    const day = dayOf(outcome.numbers, identity);
    const name = id ?? draft;
    opened.push({ name, old, outcome, day, bar, typed, now: app.figures() });
  }
});

const fitting = () =>
  opened.filter(({ old }) => old.misfits + old.unknownEnds + old.problems === 0);

test('a record whose rows all fitted has the same figures', () => {
  const failed = [];
  for (const { name, old, now, outcome } of fitting()) {
    const checked = 'so-far-net' in old.figures;
    const keys = !old.unfinished ? WHOLE : checked ? [...SO_FAR, 'net'] : ['net'];
    // A forecast no longer leaves an open lane.
    if (old.unfinished && !old.onOpenRunWithLater) keys.push(...AHEAD);
    if (JSON.stringify(pick(now, keys)) !== JSON.stringify(pick(old.figures, keys)))
      failed.push([name, keys.filter(k=>now[k]!==old.figures[k]).map(k=>`${k} ${old.figures[k]} ${now[k]}`).join(', '), problemsOf(outcome)[0]?.message].join(' | '));
  }
  expect(failed).toEqual([]);
  expect(fitting().length).toBeGreaterThan(300);
});

test('it keeps its job, its date and what it adds to the job', () => {
  const rounded = (counted) =>
    counted && Object.values(counted).map((value) => value.toFixed(6));
  const failed = [];
  for (const { name, old, day, typed } of fitting()) {
    const a = JSON.stringify([typed.job, typed.pavingDate, rounded(day.counted), day.problem !== null]);
    const b = JSON.stringify([old.job, old.pavingDate, rounded(old.counted), old.jobProblem]);
    if (a!==b) failed.push([name,a,b,day.problem].join(' '));
  }
  expect(failed).toEqual([]);
});

test('a check that did not fit, or a stop that was never given, blocks', () => {
  const unsettled = opened.filter(({ old }) => old.misfits + old.unknownEnds > 0);
  expect(unsettled.length).toBeGreaterThan(50);
  expect(
    unsettled.filter(({ day, now }) => day.counted !== null || /\d/.test(now.yield ?? '')).map(({ name }) => name)
  ).toEqual([]);
});

test('a draft keeps what was typed in its open row', () => {
  const drafts = opened.filter(({ old }) => old.bar);
  expect(drafts.length).toBeGreaterThan(40);
  for (const { old, bar, typed } of drafts) {
    const stop = bar.kind === 'move' ? 'move-left' : 'run-end-station';
    for (const [name, text] of Object.entries(old.barValues)) {
      if (/^(check-segment|segment-after)$/.test(name)) continue;
      expect(typed[name === 'run-end-station' ? stop : name]).toBe(text);
    }
  }
});
