import { type ReactNode, useRef } from 'react';
import {
  Pressable,
  type StyleProp,
  TextInput,
  View,
  type ViewStyle,
} from 'react-native';

import { KEEPS_FOCUS } from '../../helpers/keeps-focus';
import { present } from '../../helpers/lists';
import { usePress } from '../../taps/use-press';
import { useTokens } from '../../tokens';
import { TYPE_SCALE } from '../../tokens/type-scale';
import { words } from '../../words';
import { Button } from '../button';
import { Label } from '../label';
import { IDLE_INPUT } from './_idle-input';
import { type Typing, usePadTarget } from './_use-pad-target';
import { useFieldStyles } from './field-styles';

/** Holds the line's height open under the input, at any text size. */
const ONE_LINE = '\u00a0';

interface FieldProps extends Typing {
  readonly label: string;
  readonly unit?: string;
  readonly placeholder?: string;
  readonly invalid?: boolean;
  readonly multiline?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** A labelled text input. The whole box takes the tap. */
export function Field({
  label,
  unit,
  placeholder,
  invalid,
  multiline,
  style,
  ...typing
}: FieldProps): ReactNode {
  const styles = useFieldStyles();
  const { color } = useTokens();
  const input = useRef<TextInput>(null);
  const wired = usePadTarget(input, typing);
  const { keypad } = typing;
  // In text, a double tap selects a word.
  const press = usePress({ onPress: wired.focus, repeats: !keypad });

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      {...KEEPS_FOCUS}
      {...press}
      style={[
        styles.box,
        (wired.active || invalid) && styles.active,
        invalid && styles.invalid,
        style,
      ]}
    >
      <View style={styles.text}>
        <Label aria-hidden size="caption" tone={invalid ? 'error' : 'muted'}>
          {label}
        </Label>
        <View style={styles.line}>
          <View style={[styles.text, !wired.active && IDLE_INPUT]}>
            {!multiline && <Label aria-hidden>{ONE_LINE}</Label>}
            <TextInput
              ref={input}
              testID={typing.id}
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
              onSubmitEditing={typing.onNext}
            />
          </View>
          {unit ? (
            <Label aria-hidden size="small" tone="muted">
              {unit}
            </Label>
          ) : null}
        </View>
      </View>
      {/* Here Return starts a new line, and an iPhone has no other way out. */}
      {multiline && wired.active && (
        <Button
          testID={`${typing.id}-done`}
          label={words.keypad.hideKeyboard}
          glyph="hideKeys"
          look="raised"
          round
          style={styles.done}
          onPress={wired.close}
        />
      )}
    </Pressable>
  );
}
