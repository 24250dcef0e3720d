import { memo, type ReactNode, useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { KEEPS_FOCUS } from '../../helpers/keeps-focus';
import { tick } from '../../helpers/tick';
import { useBackPress } from '../../helpers/use-back-press';
import { usePad } from '../../pad/pad-store';
import { tokenStyles, useViewport } from '../../tokens';
import { HomeBarRoom } from '../page';
import { Key } from './_key';
import { gridWith, type PadKey, type SpareKey } from './_keys';
import { useTouches } from './_use-touches';
import { useTurns } from './_use-turns';

interface KeypadProps {
  readonly spare?: SpareKey;
}

const Keys = memo(function Keys({
  spare,
  onPress,
}: KeypadProps & {
  readonly onPress: (key: PadKey) => void;
}): ReactNode {
  const styles = useStyles();
  const grid = useMemo(() => gridWith(spare), [spare]);
  const { views, surfaceProps } = useTouches(grid, onPress);

  return (
    <View testID="keys" style={styles.keys} {...surfaceProps}>
      {grid.flatMap((cells, row) =>
        cells.map(
          (key, column) =>
            key !== grid[row - 1]?.[column] && (
              <Key
                key={`${row} ${column}`}
                padKey={key}
                row={row}
                column={column}
                rows={key === grid[row + 1]?.[column] ? 2 : 1}
                views={views}
                onPress={onPress}
              />
            )
        )
      )}
    </View>
  );
});

/** Apart from the keys, so that a turn renders none of them. */
function KeysInTurn({ spare }: KeypadProps): ReactNode {
  const pad = usePad();
  const inTurn = useTurns();
  const press = useCallback(
    (key: PadKey) => {
      tick();
      inTurn(() => key.act(pad));
    },
    [inTurn, pad]
  );
  return <Keys spare={spare} onPress={press} />;
}

/** The app's own number pad, shown while a number field has focus. */
export const Keypad = memo(function Keypad({ spare }: KeypadProps): ReactNode {
  const styles = useStyles();
  const { short } = useViewport();
  const pad = usePad();
  const open = useStore(pad.store, (state) => state.keypadOpen);
  useBackPress(open, pad.close);
  if (!open) return null;

  return (
    <View testID="keypad" style={styles.tray} {...KEEPS_FOCUS}>
      <View style={[styles.room, short && styles.shortRoom]}>
        <KeysInTurn spare={spare} />
      </View>
      <HomeBarRoom />
    </View>
  );
});

const useStyles = tokenStyles(({ color, size, space }) => ({
  tray: { backgroundColor: color.plate },
  room: {
    width: '100%',
    maxWidth: size.page,
    height: 4 * size.key + 5 * space.xs,
    alignSelf: 'center',
    padding: space.xs / 2,
  },
  shortRoom: { height: 4 * size.target + 5 * space.xs },
  keys: { flex: 1 },
}));
