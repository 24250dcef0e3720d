import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { HStack } from '@/core/components/layout';
import { words } from '@/core/words';

import type { Question } from '../../domain/list';
import { type Answers, kindId } from '../answers';

/** As many as a table can have columns, with None. */
const MOST_OPTIONS = 101;

interface OptionsProps {
  readonly question: Question;
  readonly answers: Answers;
  readonly onAnswer: (id: string, value: string) => void;
}

/** The answers to a question: one of them, or several to tick. */
export function Options({
  question,
  answers,
  onAnswer,
}: OptionsProps): ReactNode {
  const { id, options, several, answer } = question;
  const name = /^(layout|quantity|ticket|unit|kind)\b(?![|,])/.exec(id)?.[0];
  return (
    <HStack role={several ? 'group' : 'radiogroup'} aria-label={question.text}>
      {Object.entries(options)
        .slice(0, MOST_OPTIONS)
        .map(([value, label]) => {
          const key = kindId(question, value);
          const on = several ? Boolean(answers[key]) : answer === value;
          return (
            <Button
              key={value}
              testID={`paste-${name ?? 'answer'}-${value}`}
              role={several ? 'checkbox' : 'radio'}
              aria-checked={on}
              label={label}
              glyph={on ? 'tickMark' : several && 'unticked'}
              look={on ? 'tinted' : 'raised'}
              grow
              pinned
              onPress={() =>
                several ? onAnswer(key, on ? '' : 'yes') : onAnswer(id, value)
              }
            />
          );
        })}
    </HStack>
  );
}

/** Ends a question with several answers: those ticked, or else all of them. */
export function KindsDone({
  question,
  answers,
  onAnswer,
}: OptionsProps): ReactNode {
  const keys = Object.keys(question.options).map((kind) =>
    kindId(question, kind)
  );
  const some = keys.some((key) => answers[key]);
  return (
    <Button
      testID="paste-kinds-done"
      label={some ? words.paste.kindsDone : words.paste.allKinds}
      look={some ? 'primary' : 'plain'}
      pinned
      onPress={() => {
        for (const key of some ? [] : keys) onAnswer(key, 'yes');
        onAnswer(question.id, 'yes');
      }}
    />
  );
}
