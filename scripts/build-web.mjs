import { cpSync, readdirSync } from 'node:fs';

import { installIfStale, run } from './run.mjs';

installIfStale();
run('npx expo export --platform web');

// A plain static server has no fallback, so each screen gets its own page.
for (const file of readdirSync('src/app')) {
  const route = /^([a-z]+)\.tsx$/.exec(file)?.[1];
  if (route && route !== 'index')
    cpSync('dist/index.html', `dist/${route}/index.html`);
}
