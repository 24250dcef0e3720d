import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useEditorState } from '@/calculation/presentation/editor/editor';
import { Button } from '@/core/components/button';
import { ListPanel } from '@/core/components/list-panel';
import { KeptInView } from '@/core/components/reveal-scroll';
import { indexesTo } from '@/core/helpers/lists';
import { useViewport } from '@/core/tokens';
import { words } from '@/core/words';

import { ROW_TEXTS } from '../../domain/row-kinds';
import type { RowKind } from '../../domain/rows';
import { openRow } from '../row-commands';
import { useDebouncedAnalysis, useYieldEditor } from '../use-yield';
import { EntryRow, lookOf } from './_rows';

/** The form shows this many of each. "Show all" has the rest. */
export const ROWS_IN_FORM = {
  segment: 10,
  ticket: 20,
  deduction: 10,
  check: 8,
};

interface ListProps {
  readonly kind: RowKind;
}

/** Segments stand in paving order, and everything else newest first. */
function indexesOf(kind: RowKind, count: number): number[] {
  const indexes = indexesTo(count);
  return kind === 'segment' ? indexes : indexes.reverse();
}

function AllRows({ kind }: ListProps): ReactNode {
  const editor = useYieldEditor();
  const analysis = useDebouncedAnalysis();
  return (
    <ListPanel
      onClose={editor.view.showForm}
      title={words.rows.heading[kind]}
      items={indexesOf(kind, ROW_TEXTS[kind].count(analysis))}
      renderItem={(index) => {
        const look = lookOf(kind, analysis, index);
        return look ? <EntryRow {...look} /> : <View />;
      }}
    />
  );
}

export function ShowAll({
  kind,
  count,
}: ListProps & { readonly count: number }): ReactNode {
  const editor = useYieldEditor();
  return (
    count > ROWS_IN_FORM[kind] && (
      <Button
        testID={`all-${kind}s`}
        label={words.common.showAll(count)}
        glyph="list"
        onPress={() => editor.view.showPanel(<AllRows kind={kind} />)}
      />
    )
  );
}

export function AddRow({ kind }: ListProps): ReactNode {
  const editor = useYieldEditor();
  // The ticket bar has its own "Paver is at", and an id must be unique.
  const inBar = useEditorState(
    ({ bar }) =>
      kind === 'check' && bar?.kind === 'ticket' && bar.rowId === null
  );
  return (
    <Button
      testID={inBar ? undefined : `add-${kind}`}
      label={words.rows.add[kind]}
      glyph={kind === 'check' ? 'check' : 'add'}
      look="tinted"
      grow
      onPress={() => openRow(editor, { kind })}
    />
  );
}

/** The newest rows. The one being edited, or the very newest, stays in view. */
export function RowList({ kind }: ListProps): ReactNode {
  const analysis = useDebouncedAnalysis();
  const open = useEditorState(({ bar }) =>
    bar?.kind === kind ? bar.rowId : undefined
  );
  const { largeText } = useViewport();
  const count = ROW_TEXTS[kind].count(analysis);
  if (count === 0) return null;

  const looks = indexesOf(kind, count)
    .slice(0, ROWS_IN_FORM[kind])
    .flatMap((index) => lookOf(kind, analysis, index) ?? []);
  const followed = open === null ? looks[0]?.id : open;
  return (
    <>
      <View>
        {looks.map((look) => (
          <KeptInView key={look.id} when={look.id === followed && !largeText}>
            <EntryRow {...look} />
          </KeptInView>
        ))}
      </View>
      <ShowAll kind={kind} count={count} />
    </>
  );
}
