import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/core/components/button';
import { Label } from '@/core/components/label';
import { useAnnouncement } from '@/core/helpers/use-announcement';
import { tokenStyles } from '@/core/tokens';

import { problemsOf, type UnitMistake } from '../../domain/outcome';
import { type Editor, useEditor, useEditorState } from '../editor/editor';
import { goTo } from '../editor/focus';
import { editWithUndo } from '../editor/undoable';

function mend(editor: Editor, mistake: UnitMistake): void {
  editor.pad.close();
  editWithUndo(editor, mistake, () => ({ title: mistake.done }));
  // A rate per inch needs a depth, which only the user knows.
  const [problem] = problemsOf(editor.store.getState().outcome);
  if (problem) goTo(editor, problem);
}

/** The unit slip that would explain the result, and one tap to mend it. */
export function UnitMistakeOffer(): ReactNode {
  const styles = useStyles();
  const editor = useEditor();
  // An old row needs the room, but new ones are typed all night.
  const mistake = useEditorState(
    ({ outcome, bar }) => !bar?.rowId && outcome.mistake
  );
  useAnnouncement(mistake ? mistake.text : '');
  if (!mistake) return null;
  return (
    <View testID="slip" style={styles.mistake}>
      <Label size="pinnedCaption" strong style={styles.text}>
        {mistake.text}
      </Label>
      <Button
        testID="slip-mend"
        label={mistake.label}
        look="raised"
        pinned
        style={styles.button}
        onPress={() => mend(editor, mistake)}
      />
    </View>
  );
}

const useStyles = tokenStyles(({ color, corner, space }) => ({
  mistake: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    marginTop: space.xs,
    padding: space.xs,
    paddingLeft: space.s,
    borderRadius: corner.plate,
    backgroundColor: color.warningTint,
  },
  text: { flex: 1 },
  button: { maxWidth: '55%', paddingHorizontal: space.s },
}));
