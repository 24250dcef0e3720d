import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/core/components/button';
import { tokenStyles } from '@/core/tokens';
import { words } from '@/core/words';

import { useEditor, useEditorState } from '../../editor/editor';
import { useSaver } from '../../editor/saver';
import { Lead } from './_lead';

function SaveButton(): ReactNode {
  const saver = useSaver();
  const saved = useEditorState(
    ({ dirty, identity }) => !dirty && identity.savedAt !== null
  );
  return (
    <Button
      testID="save"
      label={saved ? words.editor.saved : words.editor.save}
      look={saved ? 'plain' : 'primary'}
      pinned
      style={useStyles().button}
      onPress={() => void saver.save()}
    />
  );
}

interface StripProps {
  readonly compact: boolean;
  /** Null where the results cannot be collapsed. */
  readonly expanded: boolean | null;
}

export const Strip = memo(function Strip({
  compact,
  expanded,
}: StripProps): ReactNode {
  const styles = useStyles();
  const editor = useEditor();
  const toggle =
    expanded === null ? undefined : () => editor.view.setExpanded(!expanded);

  return (
    <View style={[styles.strip, !compact && styles.roomy]}>
      <Lead compact={compact} onToggle={toggle} />
      <View style={styles.buttons}>
        {toggle && (
          <Button
            testID="results-toggle"
            label={words.editor[expanded ? 'hideResults' : 'showResults']}
            glyph={expanded ? 'collapse' : 'expand'}
            look="bare"
            round
            aria-expanded={expanded === true}
            onPress={toggle}
          />
        )}
        <SaveButton />
      </View>
    </View>
  );
});

const useStyles = tokenStyles(({ size, space }) => ({
  strip: {
    flexDirection: 'row',
    gap: space.s,
    paddingHorizontal: space.gutter,
    paddingBottom: space.xs,
  },
  roomy: { paddingTop: space.s, paddingBottom: space.m },
  buttons: { justifyContent: 'space-between' },
  button: { minWidth: size.target + space.l, paddingHorizontal: space.xs },
}));
