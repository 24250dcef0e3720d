import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { tokenStyles } from '../../tokens';
import { CELLS, type PadKey } from './_keys';
import { pressedWithoutTouch } from './_surface';

interface KeyProps {
  readonly padKey: PadKey | null;
  readonly row: number;
  readonly column: number;
  /** Its height, in rows. */
  readonly rows: number;
  readonly views: WeakMap<PadKey, View | null>;
  readonly onPress: (key: PadKey) => void;
}

function share(cells: number): `${number}%` {
  return `${(100 * cells) / CELLS}%`;
}

/**
 * A key as it is seen, clicked and spoken. The keypad takes its touches. Android
 * sends those to the view under the first finger, so that view stays when the
 * spare key changes or goes.
 */
export const Key = memo(function Key({
  padKey,
  row,
  column,
  rows,
  views,
  onPress,
}: KeyProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.cell,
        { top: share(row), left: share(column), height: share(rows) },
      ]}
    >
      <View
        ref={(view) => void (padKey && views.set(padKey, view))}
        collapsable={false}
        {...(padKey && {
          testID: `key-${padKey.id}`,
          accessible: true,
          role: 'button',
          'aria-label': padKey.spoken,
          ...pressedWithoutTouch(() => onPress(padKey), padKey),
        })}
        style={[styles.key, padKey && styles[padKey.look]]}
      >
        <View style={styles.face}>{padKey?.face}</View>
      </View>
    </View>
  );
});

const useStyles = tokenStyles(({ color, corner, space }) => ({
  cell: { position: 'absolute', width: share(1), padding: space.xs / 2 },
  key: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: corner.button,
  },
  face: { alignItems: 'center', pointerEvents: 'none' },
  digit: { backgroundColor: color.raised },
  command: { backgroundColor: color.hairline },
  next: { backgroundColor: color.brand },
}));
