import { router, useNavigation } from 'expo-router';
import { okAsync, type ResultAsync } from 'neverthrow';
import { memo, type ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { HStack, Section } from '@/core/components/layout';
import type { Fault } from '@/core/faults';
import { words } from '@/core/words';

import { buildReport, type Report } from '../../domain/report/report';
import { type Editor, useEditor } from '../editor/editor';
import { ReportActions } from '../report-actions';
import { useServices } from '../services';
import { type Slots, useSlots } from './_slots';

/** A report of the inputs as they stand, saved or not. */
function reportOf(editor: Editor, slots: Slots): ResultAsync<Report, Fault> {
  editor.pad.close();
  const unadded = editor.rowEntry?.commit(editor) ?? null;
  const { outcome, identity, dirty } = editor.store.getState();
  const now = new Date().toISOString();
  const inputs = editor.getInputs();
  return (slots.toDate?.(outcome, identity) ?? okAsync([])).map((toDate) =>
    buildReport({
      ...identity,
      ...{ tool: editor.tool, inputs, outcome, toDate, unadded, now },
      unsaved: dirty,
    })
  );
}

export const HandOver = memo(function HandOver(): ReactNode {
  const editor = useEditor();
  const { handoff } = useServices();
  const slots = useSlots();
  const navigation = useNavigation();

  function preview(report: Report): void {
    // A long job takes a moment to read, and the user may have left by then.
    if (!navigation.isFocused()) return;
    handoff.setState({ report });
    router.navigate('/report');
  }

  return (
    <Section title={words.editor.handOver}>
      <ReportActions makeReport={() => reportOf(editor, slots)}>
        <Button
          testID="report"
          label={words.editor.report}
          glyph="report"
          look="tinted"
          grow
          onPress={() =>
            void reportOf(editor, slots).match(
              preview,
              editor.feedback.showFault
            )
          }
        />
      </ReportActions>
      <HStack>
        {slots.actions}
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
    </Section>
  );
});
