import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { RowKind } from '@/calculation/domain/rows';
import {
  useEditor,
  useEditorState,
} from '@/calculation/presentation/editor/editor';
import {
  ListPanel,
  showPanel,
} from '@/calculation/presentation/form/editor-panel';
import { Button } from '@/core/components/button';
import { KeptInView } from '@/core/components/reveal-scroll';
import { useViewport } from '@/core/tokens';
import { words } from '@/core/words';

import { openRow } from '../row-commands';
import { useSettledAnalysis } from '../use-analysis';
import { countOf, EntryRow, lookOf } from './_rows';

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
  const indexes = [...Array(count).keys()];
  return kind === 'segment' ? indexes : indexes.reverse();
}

function AllRows({ kind }: ListProps): ReactNode {
  const analysis = useSettledAnalysis(kind);
  return (
    <ListPanel
      title={words.rows.heading[kind]}
      items={indexesOf(kind, countOf(kind, analysis))}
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
  const editor = useEditor();
  return (
    count > ROWS_IN_FORM[kind] && (
      <Button
        testID={`all-${kind}s`}
        label={words.common.showAll(count)}
        glyph="list"
        onPress={() => showPanel(editor, <AllRows kind={kind} />)}
      />
    )
  );
}

export function AddRow({ kind }: ListProps): ReactNode {
  const editor = useEditor();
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
  const analysis = useSettledAnalysis(kind);
  const open = useEditorState(({ bar }) =>
    bar?.kind === kind ? bar.rowId : undefined
  );
  const { largeText } = useViewport();
  const count = countOf(kind, analysis);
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
