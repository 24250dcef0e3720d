import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { format } from '@/calculation/domain/format';
import { useEditorState } from '@/calculation/presentation/editor/editor';
import { useRestShown } from '@/calculation/presentation/editor/use-rest-shown';
import { Button } from '@/core/components/button';
import { Section } from '@/core/components/layout';
import { ListPanel } from '@/core/components/list-panel';
import { KeptInView } from '@/core/components/reveal-scroll';
import { dotted } from '@/core/helpers/lists';
import { useViewport } from '@/core/tokens';
import { words } from '@/core/words';

import type { Analysis } from '../../domain/analysis';
import { logEntriesOf, type LogEntry } from '../../domain/kinds';
import {
  useAnalysis,
  useDebouncedAnalysis,
  useYieldEditor,
} from '../use-yield';
import { EntryRow, type ListedRow, listedRow } from './_entry-row';
import { StretchChart } from './_stretch-chart';

/** The form shows the newest entries, then only checks. "Show all" has the rest. */
const NEWEST_IN_FORM = 15;
const CHECKS_IN_FORM = 8;
const { rows } = words;

interface AllRowsProps {
  readonly title: string;
  readonly entriesOf: (
    analysis: Analysis
  ) => readonly Pick<LogEntry, 'kind' | 'index'>[];
}

function AllRows({ title, entriesOf }: AllRowsProps): ReactNode {
  const { view } = useYieldEditor();
  const analysis = useAnalysis((all) => all);
  return (
    <ListPanel
      title={title}
      onClose={view.showForm}
      items={entriesOf(analysis)}
      renderItem={({ kind, index }) => {
        const row = listedRow(kind, analysis, index);
        return row ? <EntryRow {...row} /> : <View />;
      }}
    />
  );
}

export function ShowAll({
  testID,
  count,
  ...list
}: AllRowsProps & {
  readonly testID: string;
  readonly count: number;
}): ReactNode {
  const { view } = useYieldEditor();
  return (
    <Button
      testID={testID}
      label={words.common.showAll(count)}
      glyph="list"
      onPress={() => view.showPanel(<AllRows {...list} />)}
    />
  );
}

/** While the keypad has the room, a row that was just added has its Undo beside it. */
function UndoNewest(): ReactNode {
  const { pad, store } = useYieldEditor();
  const typing = useStore(pad.store, ({ active }) => active !== null);
  const title = useEditorState(({ undo }) =>
    undo?.quiet ? undo.title : undefined
  );
  return (
    typing &&
    title !== undefined && (
      <Button
        testID="undo"
        label={words.common.named(words.common.undo, title)}
        glyph="undo"
        look="link"
        round
        onPress={() => store.getState().undo?.run()}
      />
    )
  );
}

const LINE = { flexDirection: 'row', alignItems: 'center' } as const;
const FILL = { flex: 1 };

const LogRow = memo(function LogRow({
  followed,
  newest,
  ...row
}: ListedRow & {
  readonly followed: boolean;
  readonly newest: boolean;
}): ReactNode {
  return (
    <KeptInView when={followed} style={LINE}>
      <View style={FILL}>
        <EntryRow {...row} />
      </View>
      {newest && <UndoNewest />}
    </KeptInView>
  );
});

/** Everything that happened. The open row, or the newest, stays in view. */
export function Log(): ReactNode {
  const analysis = useDebouncedAnalysis();
  const open = useEditorState(({ bar }) =>
    bar && bar.kind !== 'segment' ? bar.rowId : undefined
  );
  const { largeText } = useViewport();
  const entries = useRestShown() ? logEntriesOf(analysis) : [];
  if (entries.length === 0) return null;

  const { tickets, ticketed } = analysis.placed.totals;
  const firstCheck = analysis.inputs.rows.check.length - CHECKS_IN_FORM;
  const listed = entries
    .filter(
      ({ kind, index }, at) =>
        at < NEWEST_IN_FORM || (kind === 'check' && index >= firstCheck)
    )
    .flatMap(({ kind, index }) => listedRow(kind, analysis, index) ?? []);
  const newest = listed.find(({ kind }) => kind !== 'finish');
  const followed = largeText ? undefined : open === null ? newest?.id : open;
  const aside =
    tickets.length > 0
      ? dotted([
          rows.count(tickets.length, rows.noun.ticket),
          format.quantity(ticketed, analysis.unit),
        ])
      : null;

  return (
    <Section title={rows.log} aside={aside}>
      <View>
        {listed.map((row) => (
          <LogRow
            key={`${row.kind}-${row.id}`}
            {...row}
            followed={row.id === followed}
            newest={row === newest}
          />
        ))}
      </View>
      {listed.length < entries.length && (
        <ShowAll
          testID="all-tickets"
          count={entries.length}
          title={rows.log}
          entriesOf={logEntriesOf}
        />
      )}
      <StretchChart
        counted={analysis.counted}
        theory={analysis.theory}
        road={analysis.road}
      />
    </Section>
  );
}
