import type { ReactNode } from 'react';
import { View } from 'react-native';

import { format } from '@/calculation/domain/format';
import { OPTIONAL } from '@/calculation/presentation/form/form-field';
import { Button } from '@/core/components/button';
import { HStack } from '@/core/components/layout';
import { Picker } from '@/core/components/picker';
import { dotted } from '@/core/helpers/lists';
import { recordOf } from '@/core/helpers/records';
import { words } from '@/core/words';
import { shortStation } from '@/roadway/stations';

import { lanesAsked } from '../../domain/kinds/move';
import { crewBefore } from '../../domain/kinds/waypoint-text';
import { CHANGE_FIELDS, CHANGED, NEW_SEGMENT } from '../../domain/record/move';
import { rowWithId } from '../../domain/record/rows';
import { withSkip } from '../../domain/record/skips';
import { openMove } from '../commands/bar';
import { chooseSegment } from '../commands/move';
import {
  analysisOf,
  useBar,
  useRowId,
  useYieldEditor,
  type YieldEditor,
} from '../use-yield';
import type { BarLayout } from './_layout';

const text = words.road;
const HALF = { flexGrow: 1, flexBasis: 0 };

export function AddMove(): ReactNode {
  const editor = useYieldEditor();
  return (
    useRowId() === null && (
      <Button
        testID="add-move"
        label={text.moveOrSkip}
        pinned
        onPress={() => openMove(editor)}
      />
    )
  );
}

/** The segments by their number, and then a new one. */
function SegmentPicker(): ReactNode {
  const editor = useYieldEditor();
  const rowId = useRowId();
  const plan = useBar((analysis) => analysis.plan);
  const chosen = useBar((_analysis, _id, values) => values['move-segment']);
  const changing = useBar((_analysis, _id, values) =>
    rowWithId(plan, values['change-in'])
  );
  const segmentAt = (value: string) => plan[Number(value) - 1];
  const index = rowWithId(plan, chosen)?.index;

  function labelOf(value: string): string {
    const segment = segmentAt(value);
    if (value === CHANGED) return changing?.name ?? text.change.short;
    if (!segment) return text.newSegment;
    return plan.length > 1 || segment.label ? segment.name : text.sameLane;
  }

  function listedAs(value: string): string {
    const segment = segmentAt(value);
    if (!segment)
      return value === CHANGED ? text.change.inList : text.newSegmentInList;
    const detail = dotted([
      text.crewAt(shortStation(segment.startStaFt)),
      format.input(segment.widthFt, words.units.ft),
    ]);
    return plan.length > 1 ? `${segment.name}\n${detail}` : labelOf(value);
  }

  return (
    <Picker
      id="move-segment"
      label={text.wentOnIn}
      values={[
        ...plan.map((one) => String(one.index + 1)),
        ...(rowId ? [] : [CHANGED]),
        NEW_SEGMENT,
      ]}
      labelOf={labelOf}
      listedAs={listedAs}
      value={index === undefined ? chosen || null : String(index + 1)}
      onChange={(value) => chooseSegment(editor, segmentAt(value)?.id ?? value)}
    />
  );
}

/** Whether each other lane skips this gap too, where that has been asked. */
function Skips(): ReactNode {
  const editor = useYieldEditor();
  const skips = useBar((_analysis, _id, values) => values['move-skips']);
  if (skips === '') return null;
  return (
    <HStack>
      {lanesAsked(skips, analysisOf(editor)).map(({ id, name, skipped }) => (
        <Button
          key={id}
          testID="move-skipped-too"
          role="checkbox"
          aria-checked={skipped}
          label={text.skippedToo(name)}
          glyph={skipped ? 'tickMark' : 'unticked'}
          look={skipped ? 'tinted' : 'plain'}
          pinned
          grow
          onPress={() =>
            editor.edit({
              barValues: { 'move-skips': withSkip(skips, id, !skipped) },
            })
          }
        />
      ))}
    </HStack>
  );
}

/** A move that goes on from where it left off still does after a correction. */
function leaveOffAt(editor: YieldEditor, keys: string): void {
  const {
    'move-left': left,
    'move-start': start,
    'move-segment': chosen,
  } = editor.barForm.getValues();
  const follows =
    start === left &&
    (left || chosen === NEW_SEGMENT || editor.store.getState().bar?.rowId);
  editor.edit({
    barValues: { 'move-left': keys, ...(follows && { 'move-start': keys }) },
  });
}

/** In the order that it happened: left off at, went on in, from. */
export const MOVE_BAR: BarLayout = {
  lines(analysis, id, values) {
    const stations = [['move-left'], ['move-start', 'move-end']] as const;
    const mat = ['move-width', 'move-depth', 'move-rate'] as const;
    if (values['move-segment'] === CHANGED)
      return [['change-from'], ['change-to'], CHANGE_FIELDS];
    if (values['move-segment'] !== NEW_SEGMENT) return stations;
    const unnamed = crewBefore(analysis, id)?.segment.lane[0]?.label === '';
    return [
      ...stations,
      mat,
      unnamed ? ['move-oldLabel', 'move-label'] : ['move-label'],
    ];
  },
  lead: <Skips />,
  options: (editor) => ({
    'move-left': { onChange: (keys) => leaveOffAt(editor, keys) },
    'move-end': { placeholder: words.fields.open },
    'change-to': { placeholder: text.change.untilNext },
    ...recordOf(CHANGE_FIELDS, () => ({ placeholder: text.change.same })),
    'move-rate': OPTIONAL,
  }),
  beside: (
    <View style={HALF}>
      <SegmentPicker />
    </View>
  ),
  doneAt: 1,
};
