import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import {
  useEditor,
  useEditorState,
} from '@/calculation/presentation/editor/editor';
import { Button } from '@/core/components/button';
import { words } from '@/core/words';
import { parseStation } from '@/roadway/stations';

import { analyse } from '../domain/analysis';
import { chooseSpot, type Spot, spotsAt } from '../domain/section';

interface SegmentChoiceProps {
  readonly of: 'check' | 'finish';
  /** The suggestion is the first segment with the station ahead of this. */
  readonly after: Spot | null;
  readonly style?: ViewStyle;
}

/** Names the segment that a station is in. A tap moves to the next that has it. */
export function SegmentChoice({
  of,
  after,
  style,
}: SegmentChoiceProps): ReactNode {
  const editor = useEditor();
  const work = useEditorState((state) => state.work);
  const keys = useEditorState(({ typed }) => typed[`${of}-station`]);
  const chosen = useEditorState(({ typed }) => typed[`${of}-segment`]);
  if (work.typed.section === 'constant') return null;

  const spots = parseStation(keys, work.stationStyle)
    .map((station) => spotsAt(analyse(work).pieces, station))
    .unwrapOr<Spot[]>([]);
  const spot = chooseSpot(spots, chosen, after);
  const following = spot && spots[(spots.indexOf(spot) + 1) % spots.length];
  const { inSegment, change, segment } = words.checks;
  const named = spot ? inSegment(spot.piece.name) : segment;

  return (
    <Button
      testID={`${of}-segment`}
      label={spots.length > 1 ? change(named) : named}
      look={spots.length > 1 ? 'tinted' : 'bare'}
      pinned
      style={style}
      disabled={!following}
      onPress={() =>
        editor.edit({
          typed: { [`${of}-segment`]: following?.piece.segment.id },
        })
      }
    />
  );
}
