import { memo, type ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { tokenStyles } from '@/core/tokens';
import { words } from '@/core/words';

import { isFinished } from '../domain/analysis';
import { openHowMuchMore } from './commands/how-much-more';
import { openRow } from './commands/rows';
import { useAnalysis, useYieldEditor } from './use-yield';

interface Props {
  /** It stands in the ticket bar, where there is less room. */
  readonly inBar?: boolean;
}

export const AddCheck = memo(function AddCheck({ inBar }: Props): ReactNode {
  const styles = useStyles();
  const editor = useYieldEditor();
  const [label] = useAnalysis(
    ({ inputs }) => words.checks.prompts[inputs.values.material]
  );
  return (
    <Button
      testID="add-check"
      label={label}
      glyph={inBar ? undefined : 'check'}
      look="tinted"
      grow={!inBar}
      pinned={inBar}
      style={inBar && styles.inBar}
      onPress={() => openRow(editor, { kind: 'check' })}
    />
  );
});

export const HowMuchMoreButton = memo(function HowMuchMoreButton({
  inBar,
}: Props): ReactNode {
  const editor = useYieldEditor();
  // Extra areas alone have no road ahead, and the strip says what they lack.
  const ahead = useAnalysis(
    (analysis) =>
      !isFinished(analysis) && (analysis.plan.length > 0 || !analysis.theory)
  );
  return (
    ahead && (
      <Button
        testID="open-to-finish"
        label={words.more.title}
        glyph="truck"
        look="tinted"
        round={inBar}
        grow={!inBar}
        onPress={() => openHowMuchMore(editor)}
      />
    )
  );
});

const useStyles = tokenStyles(({ space }) => ({
  inBar: { paddingHorizontal: space.s },
}));
