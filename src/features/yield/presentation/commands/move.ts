import { parseStation, stationKeys } from '@/roadway/stations';

import { likelyStart } from '../../domain/kinds/move';
import { CHANGED, NEW_SEGMENT } from '../../domain/record/move';
import { rowWithId } from '../../domain/record/rows';
import { isOneLane } from '../../domain/road/plan';
import { analysisOf, type YieldEditor } from '../use-yield';
import { openRow } from './rows';

/** The move bar's picker. A choice fills in where it starts, and loses nothing that was typed or picked. */
export function chooseSegment(editor: YieldEditor, id: string): void {
  const {
    'move-left': left,
    'move-start': start,
    'move-segment': chosen,
  } = editor.barForm.getValues();
  const { bar } = editor.store.getState();
  const analysis = analysisOf(editor);
  const leftFt = parseStation(left, editor.stationStyle).unwrapOr(null);
  const offerFor = (segmentId: string): string => {
    const startFt = likelyStart(
      analysis,
      bar?.rowId ?? null,
      segmentId,
      leftFt
    );
    if (startFt !== null) return stationKeys(startFt, editor.stationStyle);
    return segmentId === NEW_SEGMENT ? start || left : '';
  };
  const typed = ![
    '',
    left,
    bar?.prefill['move-start'],
    offerFor(chosen),
  ].includes(start);

  if (id !== CHANGED) {
    editor.edit({
      barValues: {
        'move-segment': id,
        'move-start': typed ? start : offerFor(id),
      },
    });
    return editor.pad.focus(left === '' ? 'move-left' : 'move-start');
  }
  if (chosen === CHANGED) return editor.pad.focus('change-from');
  // The move goes into the log first, and the change follows from its start.
  if (typed && left !== '')
    return openRow(editor, {
      kind: 'move',
      given: { 'move-segment': id, 'change-from': start },
    });
  const picked = rowWithId(analysis.plan, chosen);
  const own = !picked || isOneLane(picked, analysis.path.crew?.segment);
  editor.edit({
    barValues: {
      'move-segment': id,
      'change-in': own ? '' : chosen,
      'change-from': typed ? start : own ? left : '',
    },
  });
  editor.pad.focus('change-from');
}
