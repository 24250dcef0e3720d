import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/core/components/button';
import { Label } from '@/core/components/label';
import { useColumnStyle } from '@/core/components/page';
import { KEEPS_FOCUS } from '@/core/helpers/keeps-focus';
import { dotted } from '@/core/helpers/lists';
import { useAnnouncement } from '@/core/helpers/use-announcement';
import { tokenStyles, useViewport } from '@/core/tokens';
import { words } from '@/core/words';

import { useEditor, useEditorState } from '../editor/editor';
import { undoTitleOf } from '../editor/undoable';

/** Says what was last changed, with Undo. A quiet change, or large text, leaves its room to the keypad. */
export function LastChange(): ReactNode {
  const styles = useStyles();
  const column = useColumnStyle();
  const { largeText } = useViewport();
  const typing = useStore(
    useEditor().pad.store,
    ({ active }) => active !== null
  );
  const undo = useEditorState((state) =>
    typing && (largeText || state.undo?.quiet) ? null : state.undo
  );
  const title = undo ? undoTitleOf(undo) : '';
  useAnnouncement(undo?.quiet ? '' : dotted([title, undo?.message]));
  if (!undo) return null;
  return (
    <View testID="last-change" {...KEEPS_FOCUS} style={styles.band}>
      <View style={[column, styles.line]}>
        <View style={styles.text}>
          <Label size="pinnedSmall" strong>
            {title}
          </Label>
          {undo.message ? (
            <Label size="pinnedCaption">{undo.message}</Label>
          ) : null}
        </View>
        <Button
          testID="undo"
          label={words.common[undo.undone ? 'redo' : 'undo']}
          glyph={undo.undone ? 'redo' : 'undo'}
          look="link"
          pinned
          onPress={undo.run}
        />
      </View>
    </View>
  );
}

const useStyles = tokenStyles(({ color, space }) => ({
  band: {
    backgroundColor: color.background,
    borderTopWidth: 1,
    borderColor: color.hairline,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  text: { flex: 1 },
}));
