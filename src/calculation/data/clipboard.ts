import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { err, ok, ResultAsync } from 'neverthrow';

import type { Fault } from '@/core/faults';

export function copyText(text: string): ResultAsync<void, Fault> {
  return ResultAsync.fromPromise(
    setStringAsync(text),
    (): Fault => 'copyFailed'
  ).andThen((copied) => (copied ? ok() : err<never, Fault>('copyFailed')));
}

export function readClipboard(): ResultAsync<string, Fault> {
  return ResultAsync.fromPromise(
    getStringAsync(),
    (): Fault => 'clipboardFailed'
  );
}
