import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { err, ok, ResultAsync } from 'neverthrow';

import { type Fault, faultFrom } from '@/core/faults';

export function copyText(text: string): ResultAsync<void, Fault> {
  return ResultAsync.fromPromise(
    setStringAsync(text),
    faultFrom('copyFailed')
  ).andThen((copied) =>
    copied ? ok() : err<never, Fault>({ kind: 'copyFailed' })
  );
}

export function readClipboard(): ResultAsync<string, Fault> {
  return ResultAsync.fromPromise(
    getStringAsync(),
    faultFrom('clipboardFailed')
  );
}
