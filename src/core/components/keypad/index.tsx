import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { KEEPS_FOCUS } from '../../helpers/keeps-focus';
import { useBackPress } from '../../helpers/use-back-press';
import { usePad } from '../../pad/pad-store';
import { tokenStyles, useViewport } from '../../tokens';
import { words } from '../../words';
import { Glyph } from '../glyph';
import { Label } from '../label';
import { HomeBarRoom } from '../page';
import { Key } from './_key';
import { SpareKeySlot } from './_spare-key';

/** The app's own number pad, shown while a number field has focus. */
export const Keypad = memo(function Keypad(): ReactNode {
  const styles = useStyles();
  const { short } = useViewport();
  const pad = usePad();
  const open = useStore(pad.store, (state) => state.keypadOpen);
  useBackPress(open, pad.close);
  if (!open) return null;

  const digit = (character: string): ReactNode => (
    <Key
      id={character === '.' ? 'point' : character}
      spoken={character === '.' ? words.keypad.point : undefined}
      onPress={() => pad.target()?.type(character)}
    >
      <Label size="key">{character}</Label>
    </Key>
  );

  return (
    <View testID="keypad" style={styles.tray} {...KEEPS_FOCUS}>
      <View style={[styles.keys, short && styles.shortKeys]}>
        <View style={styles.digits}>
          {['123', '456', '789'].map((line) => (
            <View key={line} style={styles.line}>
              {digit(line.charAt(0))}
              {digit(line.charAt(1))}
              {digit(line.charAt(2))}
            </View>
          ))}
          <View style={styles.line}>
            {digit('.')}
            {digit('0')}
            <SpareKeySlot />
          </View>
        </View>
        <View style={styles.commands}>
          <View style={styles.half}>
            <Key
              id="hide"
              look="command"
              spoken={words.keypad.hide}
              onPress={pad.close}
            >
              <Glyph name="hideKeys" />
            </Key>
            <Key
              id="back"
              look="command"
              spoken={words.keypad.erase}
              onPress={() => pad.target()?.erase()}
            >
              <Glyph name="erase" size="l" />
            </Key>
          </View>
          <Key id="next" look="next" onPress={() => pad.target()?.next()}>
            <Label size="pinnedRow" tone="onBrand" strong>
              {words.keypad.next}
            </Label>
          </Key>
        </View>
      </View>
      <HomeBarRoom />
    </View>
  );
});

const useStyles = tokenStyles(({ color, size, space }) => ({
  tray: { backgroundColor: color.plate },
  keys: {
    width: '100%',
    maxWidth: size.page,
    height: 4 * size.key + 5 * space.xs,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: space.xs,
    padding: space.xs,
  },
  shortKeys: { height: 4 * size.target + 5 * space.xs },
  digits: { flex: 3, gap: space.xs },
  line: { flex: 1, flexDirection: 'row', gap: space.xs },
  commands: { flex: 1, gap: space.xs },
  half: { flex: 1, gap: space.xs },
}));
