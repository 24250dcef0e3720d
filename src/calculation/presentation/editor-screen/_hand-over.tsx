import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { HStack, Section } from '@/core/components/layout';
import { words } from '@/core/words';

import { buildReport, type Report } from '../../domain/report/report';
import { type Editor, useEditor } from '../editor/editor';
import { ReportActions } from '../report-actions';
import { useServices } from '../services';
import { useSlots } from './_slots';

/** A report of the inputs as they stand, saved or not. */
function reportOf(editor: Editor): Report {
  editor.pad.close();
  const unadded = editor.rowEntry?.commit(editor) ?? null;
  const { outcome, identity, dirty } = editor.store.getState();
  const now = new Date().toISOString();
  return buildReport({
    ...identity,
    tool: editor.tool,
    inputs: editor.getInputs(),
    outcome,
    unadded,
    unsaved: dirty,
    now,
  });
}

export const HandOver = memo(function HandOver(): ReactNode {
  const editor = useEditor();
  const { handoff } = useServices();
  const { actions } = useSlots();

  return (
    <Section title={words.editor.handOver}>
      <ReportActions makeReport={() => reportOf(editor)}>
        <Button
          testID="report"
          label={words.editor.report}
          glyph="report"
          look="tinted"
          grow
          onPress={() => {
            handoff.setState({ report: reportOf(editor) });
            router.navigate('/report');
          }}
        />
      </ReportActions>
      <HStack>
        {actions}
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
