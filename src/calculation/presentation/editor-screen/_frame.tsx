import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useFeedback } from '@/core/feedback/feedback-store';
import { PadContext } from '@/core/pad/pad-store';

import { createEditor, type Opening } from '../editor/create-editor';
import { EditorContext, type Tool } from '../editor/editor';
import { createKeeper, KeeperContext } from '../editor/keeper';
import { useServices } from '../services';
import { FormPage } from './_form-page';
import { Layout } from './_layout';
import { LeaveGuard } from './_leave-guard';

export interface FrameParts {
  readonly tool: Tool;
  /** The tool's own fields. */
  readonly children: ReactNode;
  readonly entryBar?: ReactNode;
}

export function Frame({
  tool,
  opening,
  children,
  entryBar,
}: FrameParts & { readonly opening: Opening }): ReactNode {
  const feedback = useFeedback();
  const { repository } = useServices();
  const [editor] = useState(() => createEditor(tool, opening, feedback));
  const [keeper] = useState(() =>
    createKeeper(editor, repository, opening.draftId)
  );

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    const stopKeeping = keeper.watch();
    const appState = AppState.addEventListener('change', keeper.flush);
    const stopNaming = editor.store.subscribe(({ identity }, before) => {
      if (identity === before.identity) return;
      router.setParams({
        id: identity.id,
        draft: undefined,
        template: undefined,
      });
    });
    return () => {
      stopKeeping();
      stopNaming();
      appState.remove();
      // An Undo must not outlive the editor that it would change.
      if (feedback.store.getState().toast?.action) feedback.toast(null);
    };
  }, [editor, feedback, keeper]);

  return (
    <EditorContext value={editor}>
      <KeeperContext value={keeper}>
        <PadContext value={editor.pad}>
          <LeaveGuard />
          <Layout
            form={<FormPage notice={opening.notice}>{children}</FormPage>}
            entryBar={entryBar}
          />
        </PadContext>
      </KeeperContext>
    </EditorContext>
  );
}
