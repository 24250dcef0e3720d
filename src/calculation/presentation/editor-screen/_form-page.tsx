import { type ReactNode, useState } from 'react';

import { Section } from '@/core/components/layout';
import { Notice } from '@/core/components/notice';
import { PageScroll } from '@/core/components/page';
import { TitlePlate } from '@/core/components/title-plate';
import { goBack } from '@/core/helpers/go-back';
import { useViewport } from '@/core/tokens';
import { words } from '@/core/words';

import { titleOf } from '../../domain/calculation';
import { useEditor, useEditorState, useTyped } from '../editor/editor';
import { FieldRow } from '../form/field-row';
import { MaterialFields } from '../form/material-fields';
import { HandOver } from './_hand-over';

function TitleAndNotes(): ReactNode {
  const { tool, store } = useEditor();
  const material = useTyped('material');
  const { createdAt } = store.getState().identity;
  const placeholder = titleOf({
    title: '',
    material,
    tool: tool.id,
    createdAt,
  });
  return (
    <Section title={words.editor.details}>
      <FieldRow names={['title']} options={{ title: { placeholder } }} />
      <FieldRow names={['notes']} />
    </Section>
  );
}

/** The actions stand with the results whenever those are fully on show. */
function HandOverInForm(): ReactNode {
  const { wide } = useViewport();
  const expanded = useEditorState((state) => state.expanded);
  return wide || expanded ? null : <HandOver />;
}

function OpeningNotice({ text }: { readonly text: string }): ReactNode {
  const { store } = useEditor();
  const [savedAt] = useState(store.getState().identity.savedAt);
  const current = useEditorState(
    ({ identity }) => identity.savedAt === savedAt
  );
  return current && <Notice testID="opening-notice" text={text} />;
}

interface FormPageProps {
  readonly notice: string | null;
  readonly children: ReactNode;
}

export function FormPage({ notice, children }: FormPageProps): ReactNode {
  const { tool } = useEditor();
  return (
    <PageScroll>
      <TitlePlate title={words.common.tools[tool.id]} onBack={goBack} />
      {notice && <OpeningNotice text={notice} />}
      <MaterialFields />
      {children}
      <TitleAndNotes />
      <HandOverInForm />
    </PageScroll>
  );
}
