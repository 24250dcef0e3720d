import { memo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Glyph } from '@/core/components/glyph';
import { Row } from '@/core/components/row';
import { tokenStyles, useViewport } from '@/core/tokens';
import { words } from '@/core/words';

import { type FigureGroup, problemsOf } from '../../../domain/outcome';
import { barProblemOf, useEditor, useEditorState } from '../../editor/editor';
import { goTo } from '../../editor/focus';
import { FigureList } from '../../form/figure-list';
import { FigureTable } from '../../form/figure-table';
import { NoteCard } from '../../form/note-card';
import { HandOver } from '../_hand-over';
import { Working } from './_working';

const MOST_PROBLEMS = 8;

/** Runs of groups that are the columns of one table. Any other stands alone. */
function tablesOf(groups: readonly FigureGroup[]): FigureGroup[][] {
  const tables: FigureGroup[][] = [];
  for (const group of groups) {
    const last = tables.at(-1);
    if (group.column && last?.[0]?.column?.table === group.column.table)
      last.push(group);
    else tables.push([group]);
  }
  return tables;
}

function withoutFigures(group: FigureGroup): FigureGroup {
  const figures = group.figures.map(({ key, label }) => ({
    key,
    label,
    text: words.common.dash,
  }));
  return { ...group, figures };
}

function Figures(): ReactNode {
  const { largeText } = useViewport();
  const all = useEditorState(({ outcome }) => outcome.groups);
  // No figure is given with an invalid row left out.
  const withheld = useEditorState((state) => barProblemOf(state) !== undefined);
  const groups = withheld ? all.map(withoutFigures) : all;
  return (largeText ? groups.map((group) => [group]) : tablesOf(groups)).map(
    ([first, ...others]) =>
      first &&
      (others.length > 0 ? (
        <FigureTable
          key={first.key}
          groups={[first, ...others]}
          prefix="result"
        />
      ) : (
        <FigureList key={first.key} group={first} prefix="result" />
      ))
  );
}

function ProblemsAndNotes(): ReactNode {
  const editor = useEditor();
  const outcome = useEditorState((state) => state.outcome);
  const problems = problemsOf(outcome).slice(0, MOST_PROBLEMS);
  return (
    <>
      {outcome.notes.map((note) => (
        <NoteCard key={note.key} note={note} testID={`note-${note.key}`} />
      ))}
      <View>
        {problems.map((problem, index) => (
          <Row
            key={index}
            testID="problem-row"
            mark={problem.kind === 'invalid' ? 'error' : 'add'}
            tint="blue"
            title={problem.label}
            detail={
              problem.kind === 'invalid'
                ? undefined
                : problem.filled
                  ? problem.message
                  : words.editor.needed
            }
            error={problem.kind === 'invalid' ? problem.message : null}
            onPress={() => goTo(editor, problem)}
          >
            <Glyph name="onward" tone="muted" />
          </Row>
        ))}
      </View>
    </>
  );
}

/** Every figure, then the notes that apply, the math and the hand-over. */
export const Details = memo(function Details(): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.content}
    >
      <Figures />
      <ProblemsAndNotes />
      <Working />
      <HandOver />
    </ScrollView>
  );
});

const useStyles = tokenStyles(({ space }) => ({
  content: {
    gap: space.s,
    paddingHorizontal: space.gutter,
    paddingBottom: space.xl,
  },
}));
