import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { dotted } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { shortStation } from '@/roadway/stations';

import { crewBefore } from '../../domain/kinds/move';
import { laneName } from '../../domain/wording/places';
import { openMove } from '../commands/bar';
import { useAnalysis, useYieldEditor } from '../use-yield';
import { BarHead, useRowId } from './_bar-parts';

const text = words.road;

/** Names the lane and the last point, which the row's station is read from. */
export function CrewHead({
  kind,
}: {
  readonly kind: 'check' | 'move' | 'finish';
}): ReactNode {
  const editor = useYieldEditor();
  const id = useRowId();
  const lane = useAnalysis((analysis) => {
    const crew = crewBefore(analysis, id);
    return crew && laneName(crew.segment, analysis);
  });
  const from = useAnalysis((analysis) => {
    const crew = crewBefore(analysis, id);
    return crew ? text.crewAt(shortStation(crew.stationFt)) : undefined;
  });
  if (kind === 'move')
    return (
      <BarHead
        kind={kind}
        title={text.moveOrSkip}
        detail={dotted([lane, from])}
      />
    );
  return (
    <BarHead kind={kind} title={lane || words.rows.name[kind]} detail={from}>
      {id === null && (
        <Button
          testID="add-move"
          label={text.moveOrSkip}
          pinned
          onPress={() => openMove(editor)}
        />
      )}
    </BarHead>
  );
}
