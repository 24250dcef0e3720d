import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { words } from '@/core/words';

import type { Run } from '../domain/runs';

interface RunChoiceProps {
  readonly testID: string;
  readonly run: Run | null;
  /** Every run that has the station. */
  readonly options: readonly Run[];
  readonly onChange: (segmentId: string) => void;
}

/** Names the run that a station is in. A tap moves to the next that has it. */
export function RunChoice({
  testID,
  run,
  options,
  onChange,
}: RunChoiceProps): ReactNode {
  const { inSegment, change, switchTo, nowhere } = words.checks;
  const following =
    options[(options.findIndex((one) => one === run) + 1) % options.length];
  const changeable = following !== undefined && following !== run;
  const named = run && inSegment(run.name);
  return (
    <Button
      testID={testID}
      label={
        named
          ? changeable
            ? change(named)
            : named
          : following
            ? switchTo(following.name)
            : nowhere
      }
      look={changeable ? 'plain' : 'bare'}
      pinned
      grow
      disabled={!changeable}
      onPress={() => following && onChange(following.segment.id)}
    />
  );
}
