import type { ReactNode } from 'react';

import { SKIPPED_BY_TAB } from '../../helpers/keeps-focus';
import { tick } from '../../helpers/tick';
import { tokenStyles } from '../../tokens';
import { Tappable } from '../tappable';

interface KeyProps {
  readonly id: string;
  readonly spoken?: string;
  readonly look?: 'digit' | 'command' | 'next';
  readonly onPress: () => void;
  readonly children: ReactNode;
}

export function Key({
  id,
  spoken,
  look = 'digit',
  onPress,
  children,
}: KeyProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      testID={`key-${id}`}
      aria-label={spoken}
      repeats="keypad"
      {...SKIPPED_BY_TAB}
      style={[styles.key, styles[look]]}
      onPress={() => {
        tick();
        onPress();
      }}
    >
      {children}
    </Tappable>
  );
}

const useStyles = tokenStyles(({ color, corner }) => ({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.button,
  },
  digit: { backgroundColor: color.raised },
  command: { backgroundColor: color.hairline },
  next: { backgroundColor: color.brand },
}));
