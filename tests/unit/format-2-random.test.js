import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { dayOf } from '@/features/yield/domain/hand-over/job/day';

import { open } from '../support/editor';
import { sqliteRepository } from '../support/records';

// Seeded random shifts that 2.0.0's own editor entered and saved, each with the
// figures that 2.0.0 showed on opening it again.
const unzipped = (name) =>
  gunzipSync(
    readFileSync(`tests/fixtures/format-2-random.${name}.gz`)
  ).toString();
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

/** 2.0.0 let a run stop at its own start, which left its loads on no area. */
const isUnsettled = ({ old }) =>
  old.misfits + old.unknownEnds > 0 || old.counted?.areaSf === 0;
const fitting = () =>
  opened.filter((one) => one.old.problems === 0 && !isUnsettled(one));

test('a record whose rows all fitted has the same figures', () => {
  expect(fitting().length).toBeGreaterThan(300);
  for (const { name, old, now, outcome } of fitting()) {
    const { figures, unfinished } = old;
    const soFar = 'so-far-net' in figures ? SO_FAR : [];
    // A forecast stops at an open segment, and waits where it must ask.
    const ahead =
      old.onOpenRunWithLater ||
      outcome.numbers.road.endless ||
      outcome.numbers.forecast?.unsettled
        ? []
        : AHEAD.filter((key) => key in figures);
    const keys = unfinished ? ['net', ...soFar, ...ahead] : WHOLE;
    expect([name, pick(now, keys)]).toEqual([name, pick(figures, keys)]);
  }
});

test('it keeps its job, its date and what it adds to the job', () => {
  const rounded = (counted) =>
    counted && Object.values(counted).map((value) => value.toFixed(6));
  for (const { name, old, day, typed } of fitting()) {
    expect([
      name,
      typed.job,
      day.date,
      rounded(day.counted),
      day.problem,
    ]).toEqual([name, old.job, old.pavingDate, rounded(old.counted), null]);
  }
});

test('a row that did not fit, or a stop that was never given, blocks', () => {
  const unsettled = opened.filter(isUnsettled);
  expect(unsettled.length).toBeGreaterThan(50);
  for (const { name, day, now } of unsettled) {
    const yields = `${now.yield} ${now['so-far-yield']}`;
    expect([name, day.counted, /\d/.test(yields)]).toEqual([name, null, false]);
  }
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
