import { type ReactNode, useMemo, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';

import { Label } from '@/core/components/label';
import { ListPanel } from '@/core/components/list-panel';
import { Notice } from '@/core/components/notice';
import { indexesTo } from '@/core/helpers/lists';
import { useAnnouncement } from '@/core/helpers/use-announcement';
import { words } from '@/core/words';

import { cellsOf, type Known } from '../../domain/list';
import { isDoubted, previewOf } from '../../domain/preview';
import type { List } from '../../domain/split';
import { withAnswers } from '../taps';
import { AnswerContext } from './_answer';
import { ChoicePlate } from './_choice';
import { type Adding, Footer } from './_footer';
import { CELLS_PER_PART, LineView } from './_line';

const { paste } = words;
/** The lines that are shown with a remark: those before it, and those that it may head. */
const AROUND = { before: 4, after: 6 };

interface PastePanelProps extends Adding {
  readonly list: List;
  readonly known: Known[];
  readonly onClose: () => void;
}

/** Shows what a pasted list would add, after its choices and its lines in doubt. */
export function PastePanel(props: PastePanelProps): ReactNode {
  const { list, record, known, onClose } = props;
  const [answers, answer] = useReducer(withAnswers, {});
  const preview = useMemo(
    () => previewOf(list, known, { ...record, answers }),
    [answers, known, list, record]
  );
  const { lines, step } = preview;
  const reviewing = step === 'review';
  const doubted = lines.filter(isDoubted);
  // Words with no load may be about the loads above them, or head those below.
  const wordy = lines.map(
    (line) =>
      isDoubted(line) &&
      line.form === 'odd' &&
      !line.cells.some(({ value, whole }) => value && !(whole && list.table))
  );
  const toCheck = lines.filter(
    (line, at) =>
      isDoubted(line) ||
      wordy
        .slice(Math.max(0, at - AROUND.after), at + 1 + AROUND.before)
        .includes(true)
  );
  const items = (reviewing ? toCheck : lines).flatMap((line) =>
    indexesTo(Math.ceil(line.cells.length / CELLS_PER_PART) || 1).map(
      (part) => ({ line, from: part * CELLS_PER_PART })
    )
  );
  const review = paste.review(doubted.length, cellsOf(doubted).length > 0);
  useAnnouncement(reviewing ? review : (step?.text ?? ''));

  const header = reviewing ? (
    <Notice testID="paste-question" kind="warning" text={review} />
  ) : (
    <Label size="small" tone="muted">
      {!step && paste.hint}
    </Label>
  );
  const footer =
    step && !reviewing ? (
      <ChoicePlate {...step} />
    ) : (
      <Footer {...props} preview={preview} tapped={answers.tapped} />
    );

  return (
    <View testID="paste-preview" style={StyleSheet.absoluteFill}>
      <AnswerContext value={answer}>
        <ListPanel
          key={reviewing ? 'doubted' : 'all'}
          title={paste.title}
          header={header}
          items={items}
          footer={footer}
          onClose={onClose}
          renderItem={(item) => <LineView {...item} />}
        />
      </AnswerContext>
    </View>
  );
}
