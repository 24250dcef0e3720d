import { memo, type ReactNode } from 'react';

import { Glyph } from '@/core/components/glyph';
import { Row } from '@/core/components/row';
import { TimelineRow } from '@/core/components/timeline-row';

import type { Analysis } from '../../domain/analysis';
import type { RowText } from '../../domain/row-kind';
import { ROW_TEXTS } from '../../domain/row-kinds';
import type { RowKind } from '../../domain/rows';
import { openRow } from '../row-commands';
import { useYieldEditor } from '../use-yield';

export type RowLook = RowText & { readonly kind: RowKind };

export function lookOf(
  kind: RowKind,
  analysis: Analysis,
  index: number
): RowLook | undefined {
  const look = ROW_TEXTS[kind].listText(analysis, index);
  return look && { ...look, kind };
}

/** A row of plain text. Its props are strings, so it renders only on change. */
export const EntryRow = memo(function EntryRow({
  kind,
  id,
  between,
  draggable,
  ...look
}: RowLook & { readonly draggable?: boolean }): ReactNode {
  const editor = useYieldEditor();
  const row = {
    ...look,
    testID: `${kind}-row`,
    onPress: () => openRow(editor, { kind, id }),
  };
  return between === undefined ? (
    <Row {...row}>{draggable && <Glyph name="grip" tone="muted" />}</Row>
  ) : (
    <TimelineRow {...row} between={between} />
  );
});
