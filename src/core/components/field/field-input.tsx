import { type ReactNode, useRef } from 'react';
import { TextInput } from 'react-native';

import { present } from '../../helpers/lists';
import { useTokens } from '../../tokens';
import { TYPE_SCALE } from '../../tokens/type-scale';
import { type Typing, usePadTarget } from './_use-pad-target';
import type { FieldBoxProps } from './field-box';
import { useFieldStyles } from './field-styles';

export interface FieldProps extends FieldBoxProps, Typing {
  readonly placeholder?: string;
  /** The field's `id`, unless it is given. */
  readonly testID?: string;
}

/** The part of a field that a key changes. It stands in a `FieldBox`. */
export function FieldInput(props: FieldProps): ReactNode {
  const styles = useFieldStyles();
  const { color } = useTokens();
  const input = useRef<TextInput>(null);
  const wired = usePadTarget(input, props);
  const { id, label, unit, placeholder, invalid, multiline, keypad, onNext } =
    props;
  return (
    <TextInput
      ref={input}
      testID={props.testID ?? id}
      aria-label={present([label, unit]).join(', ')}
      aria-invalid={invalid}
      value={wired.shown}
      placeholder={placeholder}
      placeholderTextColor={color.muted}
      inputMode={wired.systemKeyboard ? 'text' : 'none'}
      autoCapitalize={keypad ? 'characters' : 'sentences'}
      autoComplete="off"
      autoCorrect={!keypad}
      multiline={multiline}
      enterKeyHint={multiline ? 'enter' : 'next'}
      blurOnSubmit={false}
      maxFontSizeMultiplier={TYPE_SCALE.body.maxScale}
      style={[
        styles.input,
        keypad && wired.shown !== '' && styles.figure,
        multiline ? styles.tall : styles.overlaid,
      ]}
      onPress={keypad ? wired.focus : undefined}
      onFocus={wired.onFocus}
      onBlur={wired.onBlur}
      onChangeText={wired.onChangeText}
      onSubmitEditing={onNext}
    />
  );
}
