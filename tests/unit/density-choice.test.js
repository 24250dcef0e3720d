import { createMemoryRepository } from '@/calculation/data/memory-repository';
import {
  chosenDensity,
  isDensityUnchosen,
} from '@/calculation/domain/material/density';
import { watchFirstDensity } from '@/calculation/presentation/editor/first-density';
import { DISTANCE_TOOL } from '@/features/distance/domain/tool';
import { TOOLS } from '@/wiring/tools';

import { reportOf } from '../support/cases';
import { open } from '../support/editor';
import { valueOf } from '../support/records';

// 234 lb/sy at 100 %, and 216.45 at 92.5 %.
const MAT = { method: 'thicknessGmm', gmm: '2.5', width: '12', depth: '2' };
const UNCHOSEN = { ...MAT, density: '100', densityUnchosen: true };
const DISTANCE = { start: '0', available: '144.3' };

test.each([
  [{ tool: 'distance', ...DISTANCE }, '9+25.00', '10+00.00'],
  [
    { tool: 'turnout', geometry: 'rect', length: '1000' },
    '156.00 tons',
    '144.30 tons',
  ],
  [{ start: '0', end: '1000', total: '144.3' }, '11.70 tons under', 'the same'],
  [
    {
      segments: [{ start: '0', end: '3000', width: '12', depth: '2' }],
      tickets: ['144.3'],
      checks: [{ station: '1000', afterTicket: 1 }],
    },
    'yield 92.5 %',
    'yield 100.0 %',
  ],
])('the report of %j leads with %s and %s', (work, full, typical) => {
  const values = { ...UNCHOSEN, ...work };
  const { headline } = reportOf(values);
  expect(headline[0]).toContain(full);
  expect(headline[0]).toContain('at 100 % density');
  expect(headline.find((line) => line.includes('at 92.5 % density'))).toContain(
    typical
  );

  const chosen = reportOf({ ...values, densityUnchosen: false });
  expect(chosen.headline.join()).not.toContain('92.5 % density');
});

describe('in an editor', () => {
  async function openMat(repository = createMemoryRepository(TOOLS)) {
    const app = await open(repository, {}, DISTANCE_TOOL);
    watchFirstDensity(app.editor, app.preferences);
    app.type({ ...MAT, ...DISTANCE });
    return {
      ...app,
      choose: (keys) => app.editor.edit({ values: chosenDensity(keys) }),
      isAsked: () => isDensityUnchosen(app.editor.form.getValues()),
      storedDefault: () => valueOf(repository.loadDefaultDensity()),
    };
  }

  test('passing through the field is no choice', async () => {
    const app = await openMat();
    app.editor.pad.entered('density', true);
    app.editor.pad.entered('start', true);
    expect(app.isAsked()).toBe(true);
    expect(await app.storedDefault()).toBeNull();
  });

  test('a typed density becomes the default once it is left', async () => {
    const app = await openMat();
    app.editor.pad.entered('density', true);
    for (const keys of ['9', '93', '93.', '93.5']) app.choose(keys);
    expect(await app.storedDefault()).toBeNull();
    app.editor.pad.close();
    expect(await app.storedDefault()).toBe(93.5);
  });

  test.each(['100', '92.5'])('choosing %s ends the question', async (keys) => {
    const first = await openMat();
    first.choose(keys);
    first.choose('95');
    expect(first.isAsked()).toBe(false);

    const second = await openMat(first.repository);
    expect(first.toast().title).toBe(`${keys} % is now your default density`);
    expect(second.state().typed.density).toBe(keys);
    expect(second.isAsked()).toBe(false);
  });
});
