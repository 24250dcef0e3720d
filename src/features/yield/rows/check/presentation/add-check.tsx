import { memo, type ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { tokenStyles } from '@/core/tokens';
import { words } from '@/core/words';

import { openRow } from '../../../presentation/row-commands';
import {
  useAnalysis,
  useTicketBarShown,
  useYieldEditor,
} from '../../../presentation/use-yield';

/** Opens a new check. The ticket bar has one too, which then takes the id. */
export const AddCheck = memo(function AddCheck({
  inBar = false,
}: {
  readonly inBar?: boolean;
}): ReactNode {
  const styles = useStyles();
  const editor = useYieldEditor();
  const [label] = useAnalysis(
    ({ inputs }) => words.checks.prompts[inputs.values.material]
  );
  return (
    <Button
      testID={useTicketBarShown() === inBar ? 'add-check' : undefined}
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

const useStyles = tokenStyles(({ space }) => ({
  inBar: { paddingHorizontal: space.s },
}));
