import { installIfStale, run } from './run.mjs';

installIfStale();
// Not offline, which would stop Expo Go on an iPhone. With the version check
// off, a browser still needs no network.
run(['npx expo start --web', ...process.argv.slice(2)].join(' '), {
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
});
