import { expect } from '@playwright/test';

import { SMALL_PHONE, test } from '../support/browser-test.mjs';

test.use(SMALL_PHONE);

async function gmmSection(app) {
  await app.tap('new-yield', 'method-thicknessGmm', 'gmm');
  await app.keys('2.5 100 0 1000 12 2');
}

/** The spec's checks on a fresh install. Each limit is the count in 2.0.0. */
const CHECKS = {
  '3. spread rate by Gmm': {
    limit: 22,
    enter: gmmSection,
    shows: '156.00 tons',
  },
  '4. tickets with a deduction': {
    limit: 33,
    async enter(app) {
      await gmmSection(app);
      await app.tap('mode-tickets', 'add-ticket');
      await app.keys('80 82');
      await app.tap('add-deduction', 'reason-returned');
      await app.keys('6 ');
    },
    shows: '100.0 %',
  },
  '5. negative net': {
    limit: 9,
    async enter(app) {
      await app.tap('new-yield', 'mode-tickets', 'add-ticket');
      await app.keys('5');
      await app.tap('add-deduction', 'reason-returned');
      await app.keys('10 ');
    },
    shows: /Check inputs.*negative/,
  },
  '6. segments total': {
    limit: 25,
    async enter(app) {
      await app.start('yield', { material: 'concrete' });
      await app.tap('section-segments', 'add-segment');
      await app.keys('0 500 12 6');
      await app.tap('segment-done', 'add-segment');
      await app.keys('1000 14');
      await app.tap('segment-done');
    },
    shows: '240.74 cy',
  },
  '7. limerock distance': {
    limit: 25,
    async enter(app) {
      await app.start('distance', { material: 'limerock' });
      await app.tap('mdd');
      await app.keys('120 98  100 1000 24 8');
    },
    shows: '11+06.29',
  },
};

for (const [name, { limit, enter, shows }] of Object.entries(CHECKS)) {
  test(`${name}, in ${limit} taps or fewer`, async ({ app }) => {
    await enter(app);
    await expect(app.id('headline')).toContainText(shows);
    expect(app.taps).toBeLessThanOrEqual(limit);
  });
}
