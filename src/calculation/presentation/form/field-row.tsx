import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { FieldMessage } from '@/core/components/field/field-message';
import { KeptInView } from '@/core/components/reveal-scroll';
import { tokenStyles, useViewport } from '@/core/tokens';
import { words } from '@/core/words';

import { labelOf } from '../../domain/fields';
import { fieldIn, isShown, useEditor, useEditorState } from '../editor/editor';
import { useField } from '../editor/form';
import { type FieldOptions, FormField } from './form-field';

interface MessageProps {
  readonly name: string;
  readonly testID?: string;
  /** Says which field it is about, where several share the row. */
  readonly named: boolean;
}

function Message({ name, testID, named }: MessageProps): ReactNode {
  const { field, form } = fieldIn(useEditor(), name);
  const error = useField(form, name, () => form.getError(name));
  if (error?.message === undefined) return null;
  const { message, type } = error;
  return (
    <FieldMessage
      id={testID ?? name}
      kind={type === 'warning' ? 'warning' : 'error'}
      text={named ? words.common.named(labelOf(field), message) : message}
    />
  );
}

/** Apart from the row, so that a change of focus renders none of its fields. */
function InViewWhileTyping({
  names,
  children,
}: Pick<FieldRowProps, 'names' | 'children'>): ReactNode {
  const active = useStore(useEditor().pad.store, (state) =>
    names.some((name) => name === state.active)
  );
  return (
    <KeptInView when={active} style={useStyles().block}>
      {children}
    </KeptInView>
  );
}

interface FieldRowProps {
  readonly names: readonly string[];
  readonly options?: Partial<Record<string, FieldOptions>>;
  /** A control beside the fields or, with large text, under them. */
  readonly beside?: ReactNode;
  /** A button at the row's end. */
  readonly trailing?: ReactNode;
  /** Shown under the messages, and kept in view with them. */
  readonly children?: ReactNode;
}

/** Those of the fields that show, side by side, with their messages at full width beneath. */
export function FieldRow({
  names: offered,
  options,
  beside,
  trailing,
  children,
}: FieldRowProps): ReactNode {
  const styles = useStyles();
  const { largeText } = useViewport();
  const { tool } = useEditor();
  // Free text is never validated, so it always shows.
  const names = useEditorState(
    useShallow((state) =>
      offered.filter(
        (name) =>
          isShown(state, name) ||
          (tool.fields[name] ?? tool.barFields[name])?.kind === 'text'
      )
    )
  );
  if (names.length === 0) return null;

  const messages = names.map((name) => (
    <Message
      key={name}
      name={name}
      testID={options?.[name]?.testID}
      named={names.length > 1}
    />
  ));
  const field = (name: string): ReactNode => (
    <FormField key={name} name={name} {...options?.[name]} />
  );

  if (largeText && names.length > 1) {
    return (
      <View style={styles.stack}>
        {names.map((name) => (
          <FieldRow key={name} names={[name]} options={options} />
        ))}
        {beside}
        {children}
        {trailing}
      </View>
    );
  }
  return (
    <>
      <InViewWhileTyping names={names}>
        <View style={styles.row}>
          {names.map(field)}
          {!largeText && beside}
          {trailing}
        </View>
        {messages}
        {children}
      </InViewWhileTyping>
      {largeText && beside && <View style={styles.row}>{beside}</View>}
    </>
  );
}

const useStyles = tokenStyles(({ space }) => ({
  stack: { gap: space.s },
  block: { gap: space.xs },
  row: { flexDirection: 'row', gap: space.s },
}));
