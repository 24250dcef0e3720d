import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import { fieldIn } from '@/calculation/presentation/editor/editor';
import { Button } from '@/core/components/button';
import { words } from '@/core/words';
import { parseStation } from '@/roadway/stations';

import { choosePosition, type Position, positionsAt } from '../domain/section';
import { useAnalysis, useBarValues, useYieldEditor } from './use-yield';

interface SegmentChoiceProps {
  readonly of: 'check' | 'finish';
  /** The suggestion is the first segment with the station ahead of this. */
  readonly after: Position | null;
  readonly style?: ViewStyle;
}

/** Names the segment that a station is in. A tap moves to the next that has it. */
export function SegmentChoice({
  of,
  after,
  style,
}: SegmentChoiceProps): ReactNode {
  const editor = useYieldEditor();
  const { inputs, runs } = useAnalysis((analysis) => analysis);
  const barValues = useBarValues((values) => values[`check-station`]);
  const keys = of === 'check' ? barValues : inputs.values['finish-station'];
  const inBar = useBarValues((values) => values['check-segment']);
  const chosen = of === 'check' ? inBar : inputs.values['finish-segment'];
  if (inputs.values.section === 'constant') return null;

  const positions = parseStation(keys, inputs.stationStyle)
    .map((station) => positionsAt(runs, station))
    .unwrapOr<Position[]>([]);
  const position = choosePosition(positions, chosen, after);
  const following =
    position && positions[(positions.indexOf(position) + 1) % positions.length];
  const { inSegment, change, segment } = words.checks;
  const named = position ? inSegment(position.run.name) : segment;

  return (
    <Button
      testID={`${of}-segment`}
      label={positions.length > 1 ? change(named) : named}
      look={positions.length > 1 ? 'tinted' : 'bare'}
      pinned
      style={style}
      disabled={!following}
      onPress={() =>
        fieldIn(editor, `${of}-segment`).setValue(
          following?.run.segment.id ?? ''
        )
      }
    />
  );
}
