import { err, ok, ResultAsync } from 'neverthrow';

import { type Fault, faultFrom } from '@/core/faults';

import type { Report } from '../domain/report/report';
import { reportHtml } from '../domain/report/report-html';
import { copyText } from './clipboard';

const FRAME_ID = 'printed-report';

/** Opens the share sheet or, in a browser that has none, copies. */
export function shareText(
  title: string,
  text: string
): ResultAsync<'shared' | 'copied', Fault> {
  if (!('share' in navigator))
    return copyText(text).map(() => 'copied' as const);
  return ResultAsync.fromPromise(
    navigator.share({ title, text }),
    (error) => error
  )
    .orElse((error) =>
      error instanceof DOMException && error.name === 'AbortError'
        ? ok()
        : err<never, Fault>({ kind: 'shareFailed', cause: error })
    )
    .map(() => 'shared' as const);
}

/** A browser takes the file as a download. */
export function shareCsv(
  fileName: string,
  csv: string
): ResultAsync<void, Fault> {
  return ResultAsync.fromThrowable(async () => {
    const link = document.createElement('a');
    link.download = fileName;
    link.href = URL.createObjectURL(new Blob([csv], { type: 'text/csv' }));
    link.click();
    URL.revokeObjectURL(link.href);
  }, faultFrom('shareFailed'))();
}

/** expo-print would print the app's own page, so a frame prints the report. */
export function sharePdf(report: Report): ResultAsync<void, Fault> {
  return ResultAsync.fromThrowable(async () => {
    document.getElementById(FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    frame.id = FRAME_ID;
    frame.inert = true;
    frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
    frame.srcdoc = reportHtml(report);
    await new Promise((loaded) => {
      frame.onload = loaded;
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  }, faultFrom('pdfFailed'))();
}
