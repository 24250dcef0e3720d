import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { ResultAsync } from 'neverthrow';
import { Platform, Share } from 'react-native';

import { type Fault, faultFrom } from '@/core/faults';
import { recordOf } from '@/core/helpers/records';
import { words } from '@/core/words';

import { PAPER } from '../domain/report/paper';
import type { Report } from '../domain/report/report';
import { reportHtml } from '../domain/report/report-html';

const LETTER_POINTS = { width: 612, height: 792 };
// Android takes its margins from the page's CSS alone. iOS takes them from here
// and, from 18.2, from the CSS as well, so there the CSS must have none.
const MARGINS = recordOf(
  ['top', 'right', 'bottom', 'left'],
  () => PAPER.margin
);
// Android passes a message between apps several times over, two bytes to a
// character, through a buffer of 1 MB.
const MOST_MESSAGE_CHARACTERS = 50_000;

const PLAIN = { mimeType: 'text/plain', UTI: 'public.plain-text' };
const CSV = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };

async function shareAsFile(
  fileName: string,
  text: string,
  options: SharingOptions
): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.write(text);
  await shareAsync(file.uri, options);
}

/**
 * Opens the share sheet; a text too long for a message goes as a file.
 * Cancelling resolves like sharing, but on iOS it may never resolve at all, so
 * nothing may wait for this.
 */
export function shareText(
  title: string,
  message: string
): ResultAsync<'shared' | 'copied', Fault> {
  return ResultAsync.fromPromise<unknown, Fault>(
    message.length > MOST_MESSAGE_CHARACTERS
      ? shareAsFile(words.report.textFileName, message, {
          ...PLAIN,
          dialogTitle: title,
        })
      : Share.share({ title, message }, { subject: title }),
    faultFrom('shareFailed')
  ).map(() => 'shared' as const);
}

export function shareCsv(
  fileName: string,
  csv: string
): ResultAsync<void, Fault> {
  return ResultAsync.fromPromise(
    shareAsFile(fileName, csv, { ...CSV, dialogTitle: fileName }),
    faultFrom('shareFailed')
  );
}

export function sharePdf(report: Report): ResultAsync<void, Fault> {
  const { fileName } = report;
  return ResultAsync.fromThrowable(async () => {
    const printed = await printToFileAsync({
      html: reportHtml(report, Platform.OS === 'ios' ? 'printer' : 'html'),
      ...LETTER_POINTS,
      margins: MARGINS,
      // Otherwise Android prints at the phone's font size.
      textZoom: 100,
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
