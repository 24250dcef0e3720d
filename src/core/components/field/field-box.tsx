import type { ReactNode } from 'react';
import { Pressable, type StyleProp, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { KEEPS_FOCUS } from '../../helpers/keeps-focus';
import { usePad } from '../../pad/pad-store';
import { usePress } from '../../taps/use-press';
import { words } from '../../words';
import { Button } from '../button';
import { Label } from '../label';
import { Cover } from './_cover';
import type { Typing } from './_use-pad-target';
import { useFieldStyles } from './field-styles';

/** Holds the line's height open under the input, at any text size. */
const ONE_LINE = '\u00a0';

export interface FieldBoxProps extends Pick<Typing, 'id' | 'keypad'> {
  readonly label: string;
  readonly unit?: string;
  readonly invalid?: boolean;
  readonly multiline?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  /** While it is typed in. */
  readonly activeStyle?: ViewStyle;
}

/** The label and unit around an input. The whole box takes the tap. */
export function FieldBox({
  id,
  keypad,
  label,
  unit,
  invalid,
  multiline,
  style,
  activeStyle,
  children,
}: FieldBoxProps & { readonly children: ReactNode }): ReactNode {
  const styles = useFieldStyles();
  const pad = usePad();
  const active = useStore(pad.store, (state) => state.active === id);
  // In text, a double tap selects a word.
  const press = usePress({ onPress: () => pad.focus(id), repeats: !keypad });

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      {...KEEPS_FOCUS}
      {...press}
      style={[
        styles.box,
        (active || invalid) && styles.active,
        invalid && styles.invalid,
        style,
        active && activeStyle,
      ]}
    >
      <Label aria-hidden size="caption" tone={invalid ? 'error' : 'muted'}>
        {label}
      </Label>
      <View style={styles.line}>
        <View style={styles.text}>
          {!multiline && <Label aria-hidden>{ONE_LINE}</Label>}
          {children}
          {!active && <Cover />}
        </View>
        {unit ? (
          <Label aria-hidden size="small" tone="muted">
            {unit}
          </Label>
        ) : null}
        {/* Here Return starts a new line, and an iPhone has no other way out. */}
        {multiline && active && (
          <Button
            testID={`${id}-done`}
            label={words.keypad.hideKeyboard}
            glyph="hideKeys"
            look="raised"
            round
            style={styles.done}
            onPress={pad.close}
          />
        )}
      </View>
    </Pressable>
  );
}
