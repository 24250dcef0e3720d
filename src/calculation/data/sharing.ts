import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { ResultAsync } from 'neverthrow';
import { Share } from 'react-native';

import { type Fault, faultFrom } from '@/core/faults';

const LETTER_POINTS = { width: 612, height: 792 };
// iOS takes its margins from here, and Android from the page's CSS.
const MARGINS = { top: 43, right: 43, bottom: 43, left: 43 };

/** Opens the share sheet. Cancelling it resolves like sharing. */
export function shareText(
  title: string,
  message: string
): ResultAsync<'shared' | 'copied', Fault> {
  return ResultAsync.fromPromise(
    Share.share({ title, message }, { subject: title }),
    faultFrom('shareFailed')
  ).map(() => 'shared' as const);
}

export function sharePdf(
  fileName: string,
  html: string
): ResultAsync<void, Fault> {
  return ResultAsync.fromThrowable(async () => {
    const printed = await printToFileAsync({
      html,
      ...LETTER_POINTS,
      margins: MARGINS,
    });
    // The printed file is named with a UUID.
    const named = new File(Paths.cache, fileName);
    await new File(printed.uri).move(named, { overwrite: true });
    await shareAsync(named.uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      dialogTitle: fileName,
    });
  }, faultFrom('pdfFailed'))();
}
