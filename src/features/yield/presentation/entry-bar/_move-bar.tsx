import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FieldRow } from '@/calculation/presentation/form/field-row';
import { Picker } from '@/core/components/picker';
import { words } from '@/core/words';
import { parseStation, stationKeys } from '@/roadway/stations';

import { crewBefore, likelyStart } from '../../domain/kinds/move';
import { NEW_SEGMENT } from '../../domain/record/move';
import { rowWithId } from '../../domain/record/rows';
import {
  analysisOf,
  useAnalysis,
  useBarValues,
  useYieldEditor,
} from '../use-yield';
import { AcrossCheck } from './_across-check';
import { DoneButton, useRowId } from './_bar-parts';
import { CrewHead } from './_crew-head';

const text = words.road;
const HALF = { flexGrow: 1, flexBasis: 0 };
const OPEN_END = { 'move-end': { placeholder: words.fields.open } };

/** The segments by their number, and then a new one. A choice fills in where it starts. */
function SegmentPicker(): ReactNode {
  const editor = useYieldEditor();
  const rowId = useRowId();
  const plan = useAnalysis((analysis) => analysis.plan);
  const chosen = useBarValues((values) => values['move-segment']);
  const segmentAt = (value: string) => plan[Number(value) - 1];
  const index = rowWithId(plan, chosen)?.index;

  function choose(value: string): void {
    const id = segmentAt(value)?.id ?? NEW_SEGMENT;
    const { 'move-left': left, 'move-start': typed } =
      editor.barForm.getValues();
    const leftFt = parseStation(left, editor.stationStyle).unwrapOr(null);
    const startFt = likelyStart(analysisOf(editor), rowId, id, leftFt);
    const offered = id === NEW_SEGMENT ? typed || left : '';
    const start =
      startFt === null ? offered : stationKeys(startFt, editor.stationStyle);
    editor.edit({ barValues: { 'move-segment': id, 'move-start': start } });
    editor.pad.focus(left === '' ? 'move-left' : 'move-start');
  }

  return (
    <Picker
      id="move-segment"
      label={text.wentOnIn}
      values={[...plan.map((one) => String(one.index + 1)), NEW_SEGMENT]}
      labelOf={(value) => {
        const segment = segmentAt(value);
        if (!segment) return text.newSegment;
        return plan.length > 1 || segment.label ? segment.name : text.sameLane;
      }}
      value={index === undefined ? chosen || null : String(index + 1)}
      onChange={choose}
    />
  );
}

/** In the order that it happened: left off at, went on in, from. */
export function MoveBar(): ReactNode {
  const editor = useYieldEditor();
  const id = useRowId();
  const isNew = useBarValues(
    (values) => values['move-segment'] === NEW_SEGMENT
  );
  const unnamed = useAnalysis(
    (analysis) => crewBefore(analysis, id)?.segment.lane[0]?.label === ''
  );
  // A change of width goes on from where it left off, and still does after a correction.
  const onChange = (keys: string): void => {
    const { 'move-left': left, 'move-start': start } =
      editor.barForm.getValues();
    const follows = start === left && (left !== '' || id !== null);
    editor.edit({
      barValues: { 'move-left': keys, ...(follows && { 'move-start': keys }) },
    });
  };
  const done = <DoneButton testID="move-done" />;
  return (
    <>
      <CrewHead kind="move" />
      <FieldRow
        names={['move-left']}
        options={{ 'move-left': { onChange } }}
        beside={
          <View style={HALF}>
            <SegmentPicker />
          </View>
        }
      />
      <FieldRow
        names={['move-start', 'move-end']}
        options={OPEN_END}
        trailing={!isNew && done}
      />
      {isNew && (
        <>
          <FieldRow names={['move-width', 'move-depth']} trailing={done} />
          <FieldRow
            names={unnamed ? ['move-oldLabel', 'move-label'] : ['move-label']}
          />
        </>
      )}
      <AcrossCheck kind="move" />
    </>
  );
}
