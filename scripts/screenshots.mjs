// Takes the docs' pictures from the web build in dist/.
import { chromium } from '@playwright/test';

import { drive } from '../tests/support/driver.mjs';
import { serveDist } from '../tests/support/server.mjs';
import { launchOptions } from './chromium.mjs';

const server = await serveDist();
const browser = await chromium.launch(launchOptions());
const page = await browser.newPage({
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 1.5,
});
const app = drive(page, server.origin);

async function shoot(name) {
  await page.waitForTimeout(1000);
  await app.id('toast').waitFor({ state: 'hidden' });
  await page.screenshot({ path: `docs/images/${name}.png` });
}

// The guide's worked night.
await app.launch();
await app.tap('new-yield', 'rate');
await app.keys('165');
await app.tap('start');
await app.keys('10000');
await app.tap('width');
await app.keys('12');
await app.tap('mode-tickets', 'add-ticket', 'ticket-number');
await app.keys('4801 2162 2118 2181 2246 2190 ');
await shoot('tickets');
await app.tap('add-check');
await app.keys('10975 ');
await shoot('check');
await app.tap('add-check', 'add-move');
await app.pick('move-segment', 'new');
await app.keys('10000');
await app.fill({ 'move-oldLabel': 'R1', 'move-label': 'R2' });
await app.tap('move-width');
await shoot('move');
await app.tap('move-done');
await app.keys('2210 2175 2140 ');
await app.tap('close-bar', 'section-finished', 'run-end-other');
await app.keys('10590 ');
await app.tap('results-toggle');
await shoot('results');
await app.tap('results-toggle');
await app.fill({ title: 'SR 99, northbound' });
await app.tap('back', 'leave-save');
await shoot('home');

await app.start('distance', {
  material: 'limerock',
  mdd: '120',
  compaction: '98',
  moisture: '10',
});
await app.fill({
  available: '100',
  start: '1000',
  width: '24',
  depth: '8',
  loadSize: '22',
  target: '1150',
});
await app.tap('key-hide');
await app
  .id('road-strip')
  .evaluate((strip) => strip.parentElement.scrollIntoView());
await shoot('distance');

await browser.close();
server.close();
