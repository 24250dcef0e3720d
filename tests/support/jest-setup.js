import fc from 'fast-check';

fc.configureGlobal({
  seed: Number(process.env.SEED ?? 20270106),
  numRuns: 200,
});

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
// The router's test library swaps in Reanimated's mock, which has too little
// in it for the sortable list.
jest.mock('react-native-reanimated/mock', () =>
  jest.requireActual('react-native-reanimated')
);
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock')
);
jest.mock('react-native-get-random-values', () => ({}));
