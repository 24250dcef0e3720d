import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { usePad } from '../../pad/pad-store';
import { words } from '../../words';
import { Label } from '../label';
import { Key } from './_key';

/** Plus for a station, ABC for a number with letters, or a value to use again. */
export function SpareKeySlot(): ReactNode {
  const pad = usePad();
  const spare = useStore(pad.store, (state) => state.spareKey);
  if (spare === null) return <View style={EMPTY.slot} />;

  if (spare.kind === 'fill') {
    return (
      <Key
        id="same"
        spoken={`${words.keypad.sameAgain}, ${spare.text}`}
        look="command"
        onPress={() => pad.target()?.fill(spare.text)}
      >
        <Label size="pinnedCaption">{spare.label}</Label>
        <Label size="pinnedRow" strong>
          {spare.text}
        </Label>
      </Key>
    );
  }
  return spare.kind === 'plus' ? (
    <Key id="plus" look="command" onPress={() => pad.target()?.type('+')}>
      <Label size="key">+</Label>
    </Key>
  ) : (
    <Key
      id="letters"
      look="command"
      onPress={() => pad.target()?.switchToLetters()}
    >
      <Label size="pinnedRow" strong>
        {words.keypad.letters}
      </Label>
    </Key>
  );
}

const EMPTY = StyleSheet.create({ slot: { flex: 1 } });
