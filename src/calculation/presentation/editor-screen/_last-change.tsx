import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/core/components/button';
import { Label } from '@/core/components/label';
import { useColumnStyle } from '@/core/components/page';
import { useHostedToast } from '@/core/feedback/use-toast';
import { KEEPS_FOCUS } from '@/core/helpers/keeps-focus';
import { dotted } from '@/core/helpers/lists';
import { useAnnouncement } from '@/core/helpers/use-announcement';
import { tokenStyles, useViewport } from '@/core/tokens';
import { words } from '@/core/words';

import { useEditor, useEditorState } from '../editor/editor';
import { undoTitleOf } from '../editor/undoable';

/** Says what was last changed, with Undo, or else a toast. A quiet change, or large text, leaves its room to the keypad. */
export function LastChange(): ReactNode {
  const styles = useStyles();
  const column = useColumnStyle();
  const { largeText } = useViewport();
  const { pad, view } = useEditor();
  const typing = useStore(pad.store, ({ active }) => active !== null);
  const onTop = useIsFocused();
  const toast = useHostedToast(
    useStore(view.store, ({ panel }) => onTop && !panel)
  );
  const undo = useEditorState((state) =>
    typing && (largeText || state.undo?.quiet) ? null : state.undo
  );
  const title = undo ? undoTitleOf(undo) : '';
  useAnnouncement(undo?.quiet ? '' : dotted([title, undo?.message]));
  if (!undo && !toast) return null;
  const { message } = toast ?? undo ?? {};
  return (
    <View
      testID={toast ? 'toast' : 'last-change'}
      {...KEEPS_FOCUS}
      style={styles.band}
    >
      <View style={[column, styles.line]}>
        <View role={toast ? 'alert' : undefined} style={styles.text}>
          <Label
            size="pinnedSmall"
            strong
            tone={toast?.tone === 'error' ? 'error' : 'text'}
          >
            {toast?.title ?? title}
          </Label>
          {message ? <Label size="pinnedCaption">{message}</Label> : null}
        </View>
        {undo && !toast && (
          <Button
            testID="undo"
            label={words.common[undo.undone ? 'redo' : 'undo']}
            glyph={undo.undone ? 'redo' : 'undo'}
            look="link"
            pinned
            onPress={undo.run}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = tokenStyles(({ color, size, space }) => ({
  band: {
    backgroundColor: color.background,
    borderTopWidth: 1,
    borderColor: color.hairline,
  },
  line: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
  },
  text: { flex: 1 },
}));
