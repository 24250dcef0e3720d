import { installIfStale, run } from './run.mjs';

installIfStale();
run('npx prettier --check .');
run('npx eslint . --max-warnings 0');
run('npx tsc');
run('npx knip --no-config-hints');
run('node scripts/licences.mjs --check');
run('npx jest');
run('node scripts/build-web.mjs');
run('npx playwright test');
run('node scripts/bundle-phones.mjs');
console.log('\nAll checks passed.');
