import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Label } from '@/core/components/label';
import { Tappable } from '@/core/components/tappable';
import { dotted } from '@/core/helpers/lists';
import { useAnnouncement } from '@/core/helpers/use-announcement';
import { tokenStyles } from '@/core/tokens';
import { words } from '@/core/words';

import { type Headline, problemsOf } from '../../../domain/outcome';
import { useEditor, useEditorState } from '../../editor/editor';
import { goTo } from '../../editor/focus';
import { RatioBar } from './_ratio-bar';

/** The largest type holds this many characters on a phone's line. */
const DISPLAY_CHARACTERS = 13;

const NOTHING: Headline = { figure: words.editor.nothingYet, rest: '' };

interface LeadProps {
  readonly compact: boolean;
  readonly onToggle: (() => void) | undefined;
}

/** The answer in words or, in its place, the first thing to mend. */
export function Lead({ compact, onToggle }: LeadProps): ReactNode {
  const styles = useStyles();
  const editor = useEditor();
  const outcome = useEditorState((state) => state.outcome);
  const [problem] = problemsOf(outcome);
  const invalid = problem?.kind === 'invalid';

  const { figure, rest, caption, caveat, ratio }: Headline = invalid
    ? {
        figure: words.editor.checkInputs,
        rest: words.common.named(problem.label, problem.message),
      }
    : (outcome.headline ?? NOTHING);
  const needed = problem && !invalid ? words.editor.enter(problem.label) : null;
  const below = needed ?? caption;
  useAnnouncement(dotted([`${figure} ${rest}`, below]));

  const large = figure.length > DISPLAY_CHARACTERS ? 'title' : 'display';
  const small = compact ? 'pinnedCaption' : 'pinnedSmall';
  const onPress = problem ? () => goTo(editor, problem) : onToggle;
  const Frame = onPress ? Tappable : View;

  return (
    <Frame
      testID={invalid ? 'results-error' : needed ? 'results-needed' : undefined}
      {...(onPress && { onPress })}
      style={styles.lead}
    >
      <View testID="headline" role="status">
        <Label
          size={compact ? 'pinnedHeading' : large}
          tone={invalid ? 'error' : 'text'}
          strong
        >
          {rest ? `${figure} ` : figure}
        </Label>
        {rest ? <Label size={small}>{rest}</Label> : null}
        {below ? (
          <Label size={small} tone="blue" strong>
            {below}
          </Label>
        ) : null}
      </View>
      {!compact && caveat ? (
        <Label testID="caveat" size="pinnedCaption">
          {caveat}
        </Label>
      ) : null}
      {!compact && ratio !== undefined && <RatioBar ratio={ratio} />}
      <Label testID="disclaimer" size="pinnedCaption" tone="muted">
        {words.disclaimer.short}
      </Label>
    </Frame>
  );
}

const useStyles = tokenStyles(({ space }) => ({
  lead: { flex: 1, justifyContent: 'center', paddingTop: space.s },
}));
