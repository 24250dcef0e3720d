import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { Section } from '@/core/components/layout';
import { Notice } from '@/core/components/notice';
import { PageScroll } from '@/core/components/page';
import { TitlePlate } from '@/core/components/title-plate';
import { dayOf, noonOn } from '@/core/helpers/dates';
import { goBack } from '@/core/helpers/go-back';
import { dotted } from '@/core/helpers/lists';
import { useViewport } from '@/core/tokens';
import { words } from '@/core/words';

import { filingOf, titleOf } from '../../domain/calculation';
import { useEditor, useEditorState } from '../editor/editor';
import { useFormValues } from '../editor/form';
import { useRestShown } from '../editor/use-rest-shown';
import { FieldRow } from '../form/field-row';
import { HandOver } from './_hand-over';
import { useSlots } from './_slots';

function TitleAndNotes(): ReactNode {
  const { tool, store, form } = useEditor();
  const { details } = useSlots();
  const { createdAt } = store.getState().identity;
  const placeholder = useFormValues(form, (values) =>
    titleOf(tool, { ...values, title: '' }, createdAt)
  );
  return (
    <Section title={words.editor.details}>
      <FieldRow names={['title']} options={{ title: { placeholder } }} />
      {details}
      <FieldRow names={['notes']} />
    </Section>
  );
}

/** The actions stand with the results whenever those are fully on show. */
function HandOverInForm(): ReactNode {
  const { wide } = useViewport();
  const expanded = useStore(useEditor().view.store, (view) => view.expanded);
  return wide || expanded ? null : <HandOver />;
}

function NoticeUntilSaved({ text }: { readonly text: string }): ReactNode {
  const { store } = useEditor();
  const [savedAt] = useState(store.getState().identity.savedAt);
  const current = useEditorState(
    ({ identity }) => identity.savedAt === savedAt
  );
  return current && <Notice testID="opening-notice" text={text} />;
}

/** The calculation's own title, once it has one, or else what it is filed under. */
function Title(): ReactNode {
  const { tool, form, store } = useEditor();
  const { createdAt } = store.getState().identity;
  const title = useFormValues(form, (values) => {
    const { name, date } = filingOf(tool, values, createdAt);
    return values.title.trim() || (name && dotted([name, dayOf(noonOn(date))]));
  });
  const name = words.common.tools[tool.id];
  return <TitlePlate title={name} subtitle={title} onBack={goBack} />;
}

function Foot(): ReactNode {
  return (
    useRestShown() && (
      <>
        <TitleAndNotes />
        <HandOverInForm />
      </>
    )
  );
}

export function FormPage({
  notice,
}: {
  readonly notice: string | null;
}): ReactNode {
  const { children } = useSlots();
  return (
    <PageScroll>
      <Title />
      {notice && <NoticeUntilSaved text={notice} />}
      {children}
      <Foot />
    </PageScroll>
  );
}
