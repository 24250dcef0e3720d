import { installIfStale, run } from './run.mjs';

installIfStale();

// The Hermes compiler ships no build for Linux on Arm.
const noCompiler = process.platform === 'linux' && process.arch === 'arm64';
run(
  `npx expo export --platform ios --platform android --output-dir .build/phones${noCompiler ? ' --no-bytecode' : ''}`
);
