import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { FieldMessage } from '@/core/components/field/field-message';
import { KeptInView } from '@/core/components/reveal-scroll';
import { tokenStyles, useViewport } from '@/core/tokens';
import { words } from '@/core/words';

import { fieldLabel, type FieldName, isBarValue } from '../../domain/fields';
import { useEditor, useEditorState } from '../editor/editor';
import { type FieldOptions, FormField } from './form-field';

interface MessageProps {
  readonly name: FieldName;
  /** Says which field it is about, where several share the row. */
  readonly named: boolean;
}

function Message({ name, named }: MessageProps): ReactNode {
  const { control, tool } = useEditor();
  const { errors } = useFormState({ control, name, exact: true });
  const error = errors[name]?.message;
  const warning = useEditorState(
    ({ outcome, barReading }) =>
      (isBarValue(name) ? barReading : outcome)?.issues.find(
        ({ field, kind }) => field === name && kind === 'warning'
      )?.message
  );
  const text = error ?? warning;
  if (text === undefined) return null;
  return (
    <FieldMessage
      id={name}
      kind={error === undefined ? 'warning' : 'error'}
      text={named ? words.common.named(fieldLabel(name, tool.id), text) : text}
    />
  );
}

interface FieldRowProps {
  readonly names: readonly FieldName[];
  readonly options?: Partial<Record<FieldName, FieldOptions>>;
  /** A button at the row's end. */
  readonly trailing?: ReactNode;
  /** Shown under the messages, and kept in view with them. */
  readonly children?: ReactNode;
}

/** Fields side by side, with their messages at full width beneath. */
export function FieldRow({
  names,
  options,
  trailing,
  children,
}: FieldRowProps): ReactNode {
  const styles = useStyles();
  const { largeText } = useViewport();
  const active = useStore(useEditor().pad.store, (state) =>
    names.some((name) => name === state.active)
  );

  const messages = names.map((name) => (
    <Message key={name} name={name} named={names.length > 1} />
  ));
  const field = (name: FieldName): ReactNode => (
    <FormField
      key={name}
      name={name}
      {...options?.[name]}
      style={[styles.field, options?.[name]?.style]}
    />
  );

  if (largeText && names.length > 1) {
    return (
      <View style={styles.stack}>
        {names.map((name) => (
          <FieldRow key={name} names={[name]} options={options} />
        ))}
        {children}
        {trailing}
      </View>
    );
  }
  return (
    <KeptInView when={active} style={styles.block}>
      <View style={styles.row}>
        {names.map(field)}
        {trailing}
      </View>
      {messages}
      {children}
    </KeptInView>
  );
}

const useStyles = tokenStyles(({ space }) => ({
  stack: { gap: space.s },
  block: { gap: space.xs },
  row: { flexDirection: 'row', gap: space.s },
  field: { flex: 1 },
}));
