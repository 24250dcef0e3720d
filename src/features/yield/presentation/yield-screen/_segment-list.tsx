import { type ReactNode, useState } from 'react';
import Sortable from 'react-native-sortables';

import { useEditorState } from '@/calculation/presentation/editor/editor';
import { Label } from '@/core/components/label';
import { tick } from '@/core/helpers/tick';
import { words } from '@/core/words';

import type { Analysis } from '../../domain/analysis';
import { rowWithId } from '../../domain/record/rows';
import { moveSegment } from '../commands/section';
import { useDebouncedAnalysis, useYieldEditor } from '../use-yield';
import { EntryRow, type ListedRow, listedRow } from './_entry-row';
import { ShowAll } from './_log';
import { PlanStrip } from './_plan-strip';

const SHOWN = 10;

function allSegments({ plan }: Analysis): { kind: 'segment'; index: number }[] {
  return plan.map(({ index }) => ({ kind: 'segment', index }));
}

function renderSegment({ item }: { readonly item: ListedRow }): ReactNode {
  return <EntryRow {...item} draggable />;
}

/**
 * Segments that can be dragged. The sortable list is not virtualised, so it
 * holds a window: the last few, or those around the one last opened.
 */
export function SegmentList(): ReactNode {
  const editor = useYieldEditor();
  const analysis = useDebouncedAnalysis();
  const { plan } = analysis;
  const opened = useEditorState(({ bar }) =>
    bar?.kind === 'segment' ? bar.rowId : undefined
  );
  const [centreId, setCentreId] = useState<string | null>(null);
  if (opened !== undefined && opened !== centreId) setCentreId(opened);
  if (plan.length === 0) return null;

  const centre = rowWithId(plan, centreId)?.index ?? Infinity;
  const first = Math.max(0, Math.min(centre - SHOWN / 2, plan.length - SHOWN));
  const listed = plan
    .slice(first, first + SHOWN)
    .flatMap(({ index }) => listedRow('segment', analysis, index) ?? []);

  return (
    <>
      <PlanStrip plan={plan} path={analysis.path} />
      <Sortable.Grid
        columns={1}
        data={listed}
        renderItem={renderSegment}
        overDrag="vertical"
        activeItemScale={1.02}
        itemEntering={null}
        itemExiting={null}
        onDragStart={tick}
        onDragEnd={({ fromIndex, toIndex }) => {
          if (fromIndex !== toIndex)
            moveSegment(editor, first + fromIndex, first + toIndex);
        }}
      />
      {plan.length > 1 && (
        <Label size="caption" tone="muted">
          {words.rows.reorder}
        </Label>
      )}
      {plan.length > SHOWN && (
        <ShowAll
          testID="all-segments"
          count={plan.length}
          title={words.rows.heading.segment}
          entriesOf={allSegments}
        />
      )}
    </>
  );
}
