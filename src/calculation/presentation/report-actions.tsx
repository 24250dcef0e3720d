import { useIsFocused } from 'expo-router';
import type { ResultAsync } from 'neverthrow';
import { type ReactNode, useRef } from 'react';

import { Button } from '@/core/components/button';
import { HStack } from '@/core/components/layout';
import type { Fault } from '@/core/faults';
import { type Feedback, useFeedback } from '@/core/feedback/feedback-store';
import { words } from '@/core/words';

import { copyText } from '../data/clipboard';
import { sharePdf, shareText } from '../data/sharing';
import { type Report, signedBy } from '../domain/report/report';
import { reportText } from '../domain/report/report-text';
import { useServices } from './services';

type Send = (report: Report, feedback: Feedback) => Promise<void>;

const { editor } = words;

const share: Send = (report, feedback) =>
  shareText(report.title, reportText(report)).match((how) => {
    if (how === 'shared') return;
    const message = editor.copiedInstead;
    feedback.toast({ tone: 'done', title: editor.copied, message });
  }, feedback.showFault);

const copy: Send = (report, feedback) =>
  copyText(reportText(report)).match(
    () => feedback.toast({ tone: 'done', title: editor.copied }),
    feedback.showFault
  );

const pdf: Send = (report, feedback) =>
  sharePdf(report).match(
    () => {},
    (fault) =>
      feedback.showFault(fault, {
        label: editor.share,
        run: () => void share(report, feedback),
      })
  );

const WAYS = [
  ['share', share],
  ['copy', copy],
  ['pdf', pdf],
] as const;

/** Makes a report and passes it on, unless the user backs out of a question first. */
export type WithReport = (
  use: (made: ResultAsync<Report, Fault>) => void
) => void;

interface ReportActionsProps {
  readonly withReport: WithReport;
  readonly pinned?: boolean;
}

/** Share text, Copy and PDF. */
export function ReportActions({
  withReport,
  pinned,
}: ReportActionsProps): ReactNode {
  const feedback = useFeedback();
  const { preferences } = useServices();
  const onTop = useIsFocused();
  // Other records can take seconds to read. So does a PDF, and Android refuses a
  // second one while the first is under way.
  const busy = useRef(false);

  async function run(
    send: Send,
    making: ResultAsync<Report, Fault>
  ): Promise<void> {
    busy.current = true;
    const made = await making;
    busy.current = send === pdf;
    const { preparedBy } = preferences.store.getState();
    await made.match(
      (report) => send(signedBy(preparedBy, report), feedback),
      feedback.showFault
    );
    if (send === pdf) busy.current = false;
  }

  return (
    <HStack>
      {WAYS.map(([way, send]) => (
        <Button
          key={way}
          testID={onTop ? way : undefined}
          label={editor[way]}
          glyph={pinned ? undefined : way}
          look="tinted"
          grow
          pinned={pinned}
          onPress={() =>
            busy.current || withReport((making) => void run(send, making))
          }
        />
      ))}
    </HStack>
  );
}
