import type { ReactNode } from 'react';
import { View } from 'react-native';

import { tokenStyles } from '../tokens';
import { Label } from './label';
import { Tappable } from './tappable';

export interface ChoiceProps<Value extends string> {
  /** Each option's `testID` is this, a hyphen and its value. */
  readonly id: string;
  readonly label: string;
  readonly values: readonly Value[];
  readonly labelOf: (value: Value) => string;
  readonly value: Value | null;
  readonly onChange: (value: Value) => void;
}

/** A few options side by side, one of them chosen. */
export function Toggle<Value extends string>({
  id,
  label,
  values,
  labelOf,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {values.map((option) => (
        <Tappable
          key={option}
          testID={`${id}-${option}`}
          role="radio"
          aria-checked={option === value}
          style={[styles.option, option === value && styles.chosen]}
          onPress={() => option !== value && onChange(option)}
        >
          <Label
            size="row"
            strong={option === value}
            tone={option === value ? 'text' : 'muted'}
            centered
            style={styles.label}
          >
            {labelOf(option)}
          </Label>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = tokenStyles(({ color, corner, size, space }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: corner.field,
    backgroundColor: color.plate,
  },
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.s,
    borderRadius: corner.field,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  label: { fontVariant: ['proportional-nums'] },
  chosen: { backgroundColor: color.greenTint, borderColor: color.green },
}));
