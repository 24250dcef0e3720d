import { installIfStale, run } from './run.mjs';

installIfStale();
run(['npx expo start --web', ...process.argv.slice(2)].join(' '));
