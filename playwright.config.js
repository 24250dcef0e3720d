const { availableParallelism } = require('node:os');

const { defineConfig } = require('@playwright/test');

module.exports = defineConfig({
  testDir: 'tests/browser',
  outputDir: '.build/browser-tests',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(3, availableParallelism()),
  timeout: 120_000,
  reporter: 'dot',
  use: {
    viewport: { width: 1200, height: 900 },
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 15_000,
  },
  expect: { timeout: 10_000 },
  globalSetup: './tests/support/find-browser.mjs',
});
