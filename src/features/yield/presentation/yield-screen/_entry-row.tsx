import { memo, type ReactNode } from 'react';

import { Glyph } from '@/core/components/glyph';
import { Row } from '@/core/components/row';

import type { Analysis } from '../../domain/analysis';
import { KINDS } from '../../domain/kinds';
import type { RowText } from '../../domain/kinds/kind';
import type { RowKind } from '../../domain/record/rows';
import { openRow } from '../commands/rows';
import { useYieldEditor } from '../use-yield';

export type ListedRow = RowText & { readonly kind: RowKind };

export function listedRow(
  kind: RowKind,
  analysis: Analysis,
  index: number
): ListedRow | undefined {
  const text = KINDS[kind].listText(analysis, index);
  return text && { ...text, kind };
}

/** A row of plain text. Its props are strings, so it renders only on change. */
export const EntryRow = memo(function EntryRow({
  kind,
  id,
  draggable,
  ...text
}: ListedRow & { readonly draggable?: boolean }): ReactNode {
  const editor = useYieldEditor();
  return (
    <Row
      {...text}
      mark={text.error ? 'error' : text.mark}
      testID={`${kind}-row`}
      onPress={() => openRow(editor, { kind, id })}
    >
      {draggable && <Glyph name="grip" tone="muted" />}
    </Row>
  );
});
