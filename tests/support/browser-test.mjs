import { readFileSync } from 'node:fs';

import { expect, test as base } from '@playwright/test';

import { launchOptions } from '../../scripts/chromium.mjs';
import { drive } from './driver.mjs';
import { serveDist } from './server.mjs';

export const PHONE = { viewport: { width: 390, height: 844 } };
export const SMALL_PHONE = { viewport: { width: 360, height: 640 } };

export const fixture = (name) => readFileSync(`tests/fixtures/${name}`, 'utf8');
export const shift = JSON.parse(fixture('night-shift.json'));

/** Collects each request that leaves the app's origin, and each uncaught error. */
function watch(context, origin, offences) {
  context.on('request', (request) => {
    const url = request.url();
    if (!url.startsWith(`${origin}/`) && !/^(data|blob|about):/.test(url))
      offences.push(url);
  });
  context.on('weberror', (error) => offences.push(error.error().stack));
}

export const test = base.extend({
  launchOptions: [
    ({ launchOptions: given }, provide) =>
      provide({ ...given, ...launchOptions() }),
    { scope: 'worker' },
  ],

  origin: [
    async ({ browserName: _any }, provide) => {
      const server = await serveDist();
      await provide(server.origin);
      server.close();
    },
    { scope: 'worker' },
  ],

  offences: async ({ origin: _any }, provide) => {
    const offences = [];
    await provide(offences);
    expect(offences).toEqual([]);
  },

  /** The app on Home, freshly installed. */
  app: async ({ page, origin, offences }, provide) => {
    watch(page.context(), origin, offences);
    const app = drive(page, origin);
    await app.launch();
    await provide(app);
  },

  /** Each call ends the browser and starts another on the same profile. */
  relaunch: async (
    { playwright, origin, offences, viewport, permissions },
    provide,
    info
  ) => {
    let context;
    await provide(async () => {
      await context?.close();
      context = await playwright.chromium.launchPersistentContext(
        info.outputPath('profile'),
        {
          ...launchOptions(),
          ...{ viewport, permissions },
        }
      );
      watch(context, origin, offences);
      const app = drive(context.pages()[0], origin);
      await app.launch();
      return app;
    });
    await context?.close();
  },
});

/** Each figure's number, exactly, whatever unit follows it. */
export async function expectFigures(app, figures, prefix = 'result') {
  for (const [key, figure] of Object.entries(figures)) {
    const exactly = String(figure).replace(/[+.]/g, '\\$&');
    await expect(app.id(`${prefix}-${key}`)).toHaveText(
      new RegExp(`^${exactly}( |$)`)
    );
  }
}

/** The same on a phone, where the figures are in the sheet. */
export async function expectInSheet(app, figures) {
  await app.tap('results-toggle');
  await expectFigures(app, figures);
  await app.tap('results-toggle');
}

export const GMM = { method: 'thicknessGmm', gmm: '2.5', density: '100' };
export const RUN = { start: '0', end: '1000', width: '12', depth: '2' };

/** A list of tickets as a spreadsheet would copy it. */
export function ticketList(count) {
  return Array.from(
    { length: count },
    (_, index) => `${7001 + index}\t21.5`
  ).join('\n');
}

/** A spreadsheet's one table, each row by its headers. No row may be ragged. */
export function rowsOf(text, delimiter) {
  const outsideQuotes = new RegExp(`${delimiter}(?=(?:[^"]*"[^"]*")*[^"]*$)`);
  const [header, ...rows] = text
    .replace(/^\ufeff/, '')
    .split(/\r?\n/)
    .map((line) => line.split(outsideQuotes));
  return rows.map((row) => {
    expect(row).toHaveLength(header.length);
    return Object.fromEntries(header.map((name, at) => [name, row[at]]));
  });
}
