import { getStringAsync } from 'expo-clipboard';
import { ResultAsync } from 'neverthrow';

import { type Fault, faultFrom } from '@/core/faults';
import { writeClipboard } from '@/core/helpers/write-clipboard';

export function copyText(text: string): ResultAsync<void, Fault> {
  return ResultAsync.fromPromise(writeClipboard(text), faultFrom('copyFailed'));
}

export function readClipboard(): ResultAsync<string, Fault> {
  return ResultAsync.fromPromise(
    getStringAsync(),
    faultFrom('clipboardFailed')
  );
}
