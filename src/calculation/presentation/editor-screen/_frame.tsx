import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useFeedback } from '@/core/feedback/feedback-store';
import { PadContext } from '@/core/pad/pad-store';

import type { Tool } from '../../domain/tool';
import { createEditor } from '../editor/create-editor';
import { EditorContext, type RowEntry } from '../editor/editor';
import { watchFirstDensity } from '../editor/first-density';
import type { InitialState } from '../editor/initial-state';
import { createSaver, SaverContext } from '../editor/saver';
import { useServices } from '../services';
import { FormPage } from './_form-page';
import { Layout } from './_layout';
import { LeaveGuard } from './_leave-guard';
import { type Slots, SlotsContext } from './_slots';

export interface EditorScreenProps extends Slots {
  readonly tool: Tool;
  readonly rowEntry?: RowEntry;
}

export function Frame({
  initial,
  tool,
  rowEntry,
  ...given
}: EditorScreenProps & { readonly initial: InitialState }): ReactNode {
  const [slots] = useState(given);
  const feedback = useFeedback();
  const { repository, preferences } = useServices();
  const [editor] = useState(() =>
    createEditor({ tool, rowEntry }, initial, feedback)
  );
  const [saver] = useState(() =>
    createSaver(editor, repository, initial.draftId)
  );

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(
    () => watchFirstDensity(editor, preferences),
    [editor, preferences]
  );

  useEffect(() => {
    if (initial.focus) editor.pad.focus(initial.focus);
    const stopSaving = saver.watch();
    const appState = AppState.addEventListener('change', saver.flush);
    // New parameters render the whole navigator, so they are set only once.
    let named = initial.identity.savedAt !== null && !initial.resumed;
    const stopNaming = editor.store.subscribe(({ identity }, before) => {
      if (named || identity === before.identity) return;
      named = true;
      router.setParams({
        id: identity.id,
        draft: undefined,
        template: undefined,
      });
    });
    return () => {
      stopSaving();
      stopNaming();
      appState.remove();
      // A toast's action must not outlive the editor that it would change.
      if (feedback.store.getState().toast?.action) feedback.toast(null);
    };
  }, [editor, feedback, initial, saver]);

  return (
    <EditorContext value={editor}>
      <SaverContext value={saver}>
        <PadContext value={editor.pad}>
          <LeaveGuard />
          <SlotsContext value={slots}>
            <Layout
              form={<FormPage notice={initial.notice} />}
              entryBar={slots.entryBar}
            />
          </SlotsContext>
        </PadContext>
      </SaverContext>
    </EditorContext>
  );
}
