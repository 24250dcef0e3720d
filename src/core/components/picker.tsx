import { type ReactNode, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';

import { nameModal } from '../helpers/name-modal';
import { outOfReach } from '../helpers/out-of-reach';
import { usePad } from '../pad/pad-store';
import { tokenStyles, useTokens } from '../tokens';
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
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  const field = useFieldStyles();
  const { color } = useTokens();
  const pad = usePad();
  const list = useRef<IDropdownRef>(null);
  const options = useMemo(
    () => values.map((one) => ({ value: one, testID: `${id}-${one}` })),
    [id, values]
  );
  type Option = (typeof options)[number];

  return (
    <View>
      {/* The library's trigger has no role, so ours stands in front of it. */}
      <View
        style={[StyleSheet.absoluteFill, styles.unseen]}
        {...outOfReach(true)}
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
          onChange={(option: Option) => onChange(option.value)}
          renderItem={(option: Option) => (
            <View
              ref={(view) => nameModal(view, label)}
              accessible
              role="radio"
              aria-checked={option.value === value}
              style={styles.option}
            >
              <Label strong={option.value === value} style={field.text}>
                {labelOf(option.value)}
              </Label>
              {option.value === value && <Glyph name="tickMark" tone="green" />}
            </View>
          )}
        />
      </View>
      <Tappable
        testID={id}
        style={field.box}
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
