import { type ReactNode, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';

import { useFeedback } from '../feedback/feedback-store';
import { nameModal } from '../helpers/name-modal';
import { outOfReach } from '../helpers/out-of-reach';
import { usePad } from '../pad/pad-store';
import { GUARDS_CHILDREN } from '../taps/tap-guard';
import { tokenStyles, useTokens } from '../tokens';
import { words } from '../words';
import { useFieldStyles } from './field/field-styles';
import { Glyph } from './glyph';
import { Label } from './label';
import { Tappable } from './tappable';
import type { ChoiceProps } from './toggle';

/** A field that opens a list of options. */
export function Picker<Value extends string>({
  id,
  label,
  values,
  labelOf,
  listedAs = labelOf,
  value,
  onChange,
}: ChoiceProps<Value> & {
  /** An option's label in the list, which has more room than the field. */
  readonly listedAs?: (value: Value) => string;
}): ReactNode {
  const styles = useStyles();
  const field = useFieldStyles();
  const { color } = useTokens();
  const pad = usePad();
  const feedback = useFeedback();
  const list = useRef<IDropdownRef>(null);
  const options = useMemo(
    () => values.map((one) => ({ value: one, testID: `${id}-${one}` })),
    [id, values]
  );
  type Option = (typeof options)[number];

  function choose(option: Option): void {
    list.current?.close();
    onChange(option.value);
  }

  // VoiceOver reads the library's list as one element, so it gets a prompt.
  async function askInstead(): Promise<void> {
    pad.close();
    const answer = await feedback.ask({
      title: label,
      message: value === null ? '' : labelOf(value),
      answers: [
        ...options.map((one) => ({
          id: one.testID,
          label: listedAs(one.value),
        })),
        { id: 'dialog-cancel', label: words.common.cancel },
      ],
    });
    const chosen = options.find(({ testID }) => testID === answer);
    if (chosen) onChange(chosen.value);
  }

  return (
    <View>
      {/* The library's trigger has no role, so ours stands in front of it. */}
      <View
        style={[StyleSheet.absoluteFill, styles.unseen]}
        {...outOfReach(true)}
        {...GUARDS_CHILDREN}
      >
        <Dropdown
          ref={list}
          mode="modal"
          autoScroll={false}
          data={options}
          value={value}
          labelField="value"
          valueField="value"
          itemTestIDField="testID"
          activeColor={color.greenTint}
          backgroundColor={color.scrim}
          containerStyle={styles.list}
          flatListProps={{ role: 'radiogroup', accessibilityLabel: label }}
          // Left to itself, the list highlights a choice that is then refused.
          confirmSelectItem
          onConfirmSelectItem={choose}
          onChange={choose}
          renderItem={(option: Option) => (
            <View
              ref={(view) => nameModal(view, label)}
              accessible
              role="radio"
              aria-checked={option.value === value}
              style={styles.option}
            >
              <Label strong={option.value === value} style={field.text}>
                {listedAs(option.value)}
              </Label>
              {option.value === value && <Glyph name="tickMark" tone="green" />}
            </View>
          )}
        />
      </View>
      <Tappable
        testID={id}
        style={[field.box, field.line]}
        onAccessibilityTap={() => void askInstead()}
        onPress={() => {
          pad.close();
          list.current?.open();
        }}
      >
        <View style={field.text}>
          <Label size="caption" tone="muted">
            {label}
          </Label>
          <Label strong>{value === null ? '' : labelOf(value)}</Label>
        </View>
        <Glyph name="collapse" tone="muted" />
      </Tappable>
    </View>
  );
}

const useStyles = tokenStyles(({ color, corner, size, space }) => ({
  unseen: { opacity: 0 },
  list: {
    // The library takes a low-density phone for a tablet, and would start the list at its field.
    left: 0,
    alignSelf: 'center',
    width: size.prompt - 2 * space.gutter,
    borderRadius: corner.prompt,
    borderColor: color.hairline,
    backgroundColor: color.sheet,
    overflow: 'hidden',
    shadowOpacity: 0,
    elevation: 0,
  },
  option: {
    minHeight: size.key + space.s,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.l,
  },
}));
