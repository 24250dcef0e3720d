import { type ReactNode, useState } from 'react';
import Sortable from 'react-native-sortables';

import { useEditorState } from '@/calculation/presentation/editor/editor';
import { Label } from '@/core/components/label';
import { tick } from '@/core/helpers/tick';
import { words } from '@/core/words';

import { moved } from '../../domain/row-changes';
import { useDebouncedAnalysis, useYieldEditor } from '../use-yield';
import { PlanStrip } from './_plan-strip';
import { ROWS_IN_FORM, ShowAll } from './_row-list';
import { EntryRow, lookOf, type RowLook } from './_rows';

const SHOWN = ROWS_IN_FORM.segment;

function renderSegment({ item }: { readonly item: RowLook }): ReactNode {
  return <EntryRow {...item} draggable />;
}

/**
 * Segments that can be dragged. The sortable list is not virtualised, so it
 * holds a window: the last few, or those around the one last opened.
 */
export function SegmentList(): ReactNode {
  const editor = useYieldEditor();
  const analysis = useDebouncedAnalysis();
  const { runs } = analysis;
  const opened = useEditorState(({ bar }) =>
    bar?.kind === 'segment' ? bar.rowId : undefined
  );
  const [centreId, setCentreId] = useState<string | null>(null);
  if (opened !== undefined && opened !== centreId) setCentreId(opened);
  if (runs.length === 0) return null;

  const centre =
    runs.find(({ segment }) => segment.id === centreId)?.index ?? Infinity;
  const first = Math.max(0, Math.min(centre - SHOWN / 2, runs.length - SHOWN));
  const looks = runs
    .slice(first, first + SHOWN)
    .flatMap(({ index }) => lookOf('segment', analysis, index) ?? []);

  return (
    <>
      <PlanStrip runs={runs} paver={analysis.latest?.position ?? null} />
      <Sortable.Grid
        columns={1}
        data={looks}
        renderItem={renderSegment}
        overDrag="vertical"
        activeItemScale={1.02}
        itemEntering={null}
        itemExiting={null}
        onDragStart={tick}
        onDragEnd={({ fromIndex, toIndex }) => {
          if (fromIndex === toIndex) return;
          const { segment } = editor.store.getState().rows;
          editor.edit({
            rows: {
              segment: moved(segment, first + fromIndex, first + toIndex),
            },
          });
        }}
      />
      {runs.length > 1 && (
        <Label size="caption" tone="muted">
          {words.rows.reorder}
        </Label>
      )}
      <ShowAll kind="segment" count={runs.length} />
    </>
  );
}
