import { router, useNavigation } from 'expo-router';
import { okAsync, type ResultAsync } from 'neverthrow';
import { memo, type ReactNode, useState } from 'react';

import { Button } from '@/core/components/button';
import { HStack, Section, VStack } from '@/core/components/layout';
import { BroughtIntoView } from '@/core/components/reveal-scroll';
import type { Fault } from '@/core/faults';
import { useViewport } from '@/core/tokens';
import { words } from '@/core/words';

import type { Issue } from '../../domain/outcome';
import { NO_ADDITIONS } from '../../domain/report/blocks';
import { buildReport, type Report } from '../../domain/report/report';
import { type Editor, useEditor } from '../editor/editor';
import { beforeHandOver } from '../editor/hand-over';
import { ReportActions, type WithReport } from '../report-actions';
import { useServices } from '../services';
import { type Slots, useSlots } from './_slots';

/** A report of the inputs as they stand, saved or not. */
function reportOf(
  editor: Editor,
  slots: Slots,
  unadded: Issue | null
): ResultAsync<Report, Fault> {
  const { outcome, identity, dirty } = editor.store.getState();
  const now = new Date().toISOString();
  const inputs = editor.getInputs();
  return (slots.reportBlocks?.(outcome, identity) ?? okAsync(NO_ADDITIONS)).map(
    (added) =>
      buildReport({
        ...identity,
        tool: editor.tool,
        inputs,
        outcome,
        added,
        unadded,
        now,
        unsaved: dirty,
      })
  );
}

export const HandOver = memo(function HandOver(): ReactNode {
  const editor = useEditor();
  const { handoff } = useServices();
  const slots = useSlots();
  const navigation = useNavigation();
  const { wide } = useViewport();
  const [more, setMore] = useState(false);

  const withReport: WithReport = (use) =>
    beforeHandOver(editor, (unadded) => use(reportOf(editor, slots, unadded)));

  function preview(report: Report): void {
    // Other records take a moment to read, and the user may have left by then.
    if (!navigation.isFocused()) return;
    handoff.setState({ report });
    router.navigate('/report');
  }

  return (
    <Section title={words.editor.handOver}>
      <ReportActions withReport={withReport} />
      {!wide && (
        <Button
          testID="more-hand-over"
          label={words.editor.moreWays}
          glyph={more ? 'expand' : 'collapse'}
          look="bare"
          aria-expanded={more}
          onPress={() => setMore(!more)}
        />
      )}
      {(wide || more) && (
        <BroughtIntoView when={more}>
          <VStack>
            <HStack>
              <Button
                testID="report"
                label={words.editor.report}
                glyph="report"
                grow
                onPress={() =>
                  withReport(
                    (made) =>
                      void made.match(preview, editor.feedback.showFault)
                  )
                }
              />
              <Button
                testID="open-methods"
                label={words.guide.title}
                glyph="methods"
                grow
                onPress={() => {
                  editor.pad.close();
                  router.navigate('/methods');
                }}
              />
            </HStack>
            {slots.actions}
          </VStack>
        </BroughtIntoView>
      )}
    </Section>
  );
});
