// Takes the README's pictures from the web build in dist/.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { drive, enterNightShift } from '../tests/support/driver.mjs';
import { serveDist } from '../tests/support/server.mjs';
import { launchOptions } from './chromium.mjs';

const shift = JSON.parse(
  readFileSync('tests/fixtures/night-shift.json', 'utf8')
);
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

await app.launch();
await enterNightShift(app, shift, async (_check, number) => {
  if (number !== 3) return;
  await shoot('tickets');
  await app.tap('results-toggle');
  await shoot('results');
  await app.tap('results-toggle', 'ticket-quantity');
});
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
