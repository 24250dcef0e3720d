import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { Label } from '@/core/components/label';
import { ListPanel } from '@/core/components/list-panel';
import { Notice } from '@/core/components/notice';
import { indexesTo } from '@/core/helpers/lists';
import { useAnnouncement } from '@/core/helpers/use-announcement';
import { words } from '@/core/words';

import type { Answers, Context } from '../../domain/list';
import {
  type Changes,
  previewOf,
  type ShownCell,
  type ShownLine,
} from '../../domain/preview';
import type { Known } from '../../domain/repeats';
import type { List } from '../../domain/split';
import { offersFor, toggled, withAnswers } from '../taps';
import { ChoicePlate } from './_choice';
import { Footer } from './_footer';
import { CELLS_PER_PART, LineView } from './_line';

const { paste } = words;

interface PastePanelProps {
  readonly list: List;
  readonly record: Omit<Context, 'answers'>;
  readonly known: readonly Known[];
  /** Why the calculation cannot take these changes, if it cannot. */
  readonly refusalOf: (changes: Changes) => string | null;
  readonly onConfirm: (changes: Changes) => void;
  readonly onClose: () => void;
}

/** Shows what a pasted list would add, after its choices and its lines in doubt. */
export function PastePanel(props: PastePanelProps): ReactNode {
  const { list, record, known, refusalOf, onConfirm, onClose } = props;
  const [answers, setAnswers] = useState<Answers>({});
  const [tapped, setTapped] = useState<string>();
  const [unfolded, setUnfolded] = useState(false);
  const preview = useMemo(
    () => previewOf(list, known, { ...record, answers }),
    [answers, known, list, record]
  );
  const { lines, step } = preview;
  const reviewing = step === 'review';
  const doubted = lines.filter((line) => line.doubted);
  // Words with no number may be about the load above them, or below.
  const wordy = (line?: ShownLine) => line?.doubted && !line.cells[0];
  const toCheck = lines.filter(
    (line, at) => line.doubted || wordy(lines[at - 1]) || wordy(lines[at + 1])
  );
  const items = (reviewing && !unfolded ? toCheck : lines).flatMap((line) =>
    indexesTo(Math.ceil(line.cells.length / CELLS_PER_PART) || 1).map(
      (part) => ({ line, from: part * CELLS_PER_PART })
    )
  );
  const question = reviewing
    ? paste.review(
        doubted.length,
        doubted.some(({ cells }) => cells[0])
      )
    : step?.text;
  useAnnouncement(question ?? '');

  const onAnswer = (sets: Answers): void => {
    setAnswers((before) => withAnswers(before, sets));
    if (sets.seen) setTapped(undefined);
  };
  const onTap = (cell: ShownCell): void => {
    onAnswer(toggled(cell));
    setTapped(cell.id);
  };

  const header = reviewing ? (
    <Notice testID="paste-question" kind="warning" text={question ?? ''}>
      {doubted.length < lines.length && (
        <Button
          testID="paste-narrow"
          label={unfolded ? paste.onlyDoubted : paste.everyLine}
          look="raised"
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
    </Notice>
  ) : (
    <Label size="small" tone="muted">
      {!step && paste.hint}
    </Label>
  );
  const footer =
    step && !reviewing ? (
      <ChoicePlate choice={step} onAnswer={onAnswer} />
    ) : (
      <Footer
        preview={preview}
        unit={record.unit}
        onAnswer={onAnswer}
        offers={offersFor(lines, tapped)}
        refusal={refusalOf(preview)}
        onConfirm={() => onConfirm(preview)}
      />
    );

  return (
    <View testID="paste-preview" style={StyleSheet.absoluteFill}>
      <ListPanel
        title={paste.title}
        header={header}
        items={items}
        footer={footer}
        onClose={onClose}
        renderItem={(item) => <LineView {...item} onTap={onTap} />}
      />
    </View>
  );
}
