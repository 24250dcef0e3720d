import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/core/components/button';
import { Label } from '@/core/components/label';
import { tokenStyles } from '@/core/tokens';
import { words } from '@/core/words';

import { useEditor, useEditorState } from '../../editor/editor';
import { useSaver } from '../../editor/saver';
import { UnitMistakeOffer } from '../../form/unit-mistake-offer';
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
  /** The keypad or the keyboard is open beneath it. */
  readonly typing: boolean;
  /** Null where the results cannot be collapsed. */
  readonly expanded: boolean | null;
}

export const Strip = memo(function Strip({
  compact,
  typing,
  expanded,
}: StripProps): ReactNode {
  const styles = useStyles();
  const editor = useEditor();
  const toggle =
    expanded === null ? undefined : () => editor.view.setExpanded(!expanded);

  const disclaimer = (
    <Label
      testID="disclaimer"
      size="pinnedCaption"
      tone="muted"
      style={styles.disclaimer}
    >
      {words.disclaimer.short}
    </Label>
  );

  // With the keypad gone the strip drops to where Next was, so Save goes to the left.
  return (
    <View style={[styles.strip, !compact && styles.roomy]}>
      <View style={styles.line}>
        <Lead compact={compact} typing={typing} onToggle={toggle}>
          {typing && disclaimer}
        </Lead>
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
          {typing && <SaveButton />}
        </View>
      </View>
      <UnitMistakeOffer />
      {!typing && (
        <View style={[styles.line, styles.footer]}>
          <SaveButton />
          {disclaimer}
        </View>
      )}
    </View>
  );
});

const useStyles = tokenStyles(({ size, space }) => ({
  strip: { paddingHorizontal: space.gutter, paddingBottom: space.xs },
  roomy: { paddingTop: space.xs, paddingBottom: space.s },
  line: { flexDirection: 'row', gap: space.s },
  footer: { alignItems: 'center', marginTop: space.xs },
  disclaimer: { flexShrink: 1 },
  buttons: { justifyContent: 'space-between' },
  button: { minWidth: size.target + space.l, paddingHorizontal: space.xs },
}));
