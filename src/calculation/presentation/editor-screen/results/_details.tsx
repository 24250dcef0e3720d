import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Glyph } from '@/core/components/glyph';
import { RevealScroll } from '@/core/components/reveal-scroll';
import { Row } from '@/core/components/row';
import { tokenStyles } from '@/core/tokens';
import { words } from '@/core/words';

import { problemsOf } from '../../../domain/outcome';
import { useEditor, useEditorState } from '../../editor/editor';
import { goTo } from '../../editor/focus';
import { FigureGroups } from '../../form/figure-groups';
import { NoteCard } from '../../form/note-card';
import { HandOver } from '../_hand-over';
import { useSlots } from '../_slots';
import { Working } from './_working';

const MOST_PROBLEMS = 8;

function Figures(): ReactNode {
  return (
    <FigureGroups groups={useEditorState(({ outcome }) => outcome.groups)} />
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
  const { results } = useSlots();
  return (
    <RevealScroll contentContainerStyle={styles.content}>
      <Figures />
      <ProblemsAndNotes />
      {results}
      <Working />
      <HandOver />
    </RevealScroll>
  );
});

const useStyles = tokenStyles(({ space }) => ({
  content: {
    gap: space.s,
    paddingHorizontal: space.gutter,
    paddingBottom: space.xl,
  },
}));
