import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '@/core/components/button';
import { Label } from '@/core/components/label';
import { HStack, Plate } from '@/core/components/layout';
import { tokenStyles, useViewport } from '@/core/tokens';

import type { Answers, Choice } from '../../domain/list';

const SHARE_OF_SCREEN = 0.75;

interface ChoicePlateProps {
  readonly choice: Choice;
  readonly onAnswer: (sets: Answers) => void;
}

/** A question with its answers: one of them, or several to tick. */
export function ChoicePlate({ choice, onAnswer }: ChoicePlateProps): ReactNode {
  const { id, text, options, done } = choice;
  const styles = useStyles();
  const maxHeight = useViewport().height * SHARE_OF_SCREEN;
  return (
    <Plate testID="paste-question" style={{ maxHeight }}>
      <Label size="pinnedRow" strong>
        {text}
      </Label>
      <ScrollView>
        <HStack role="group" aria-label={text}>
          {options.map(({ id: value, label, on, sets }) => (
            <Button
              key={value}
              testID={`paste-${id}-${value}`}
              {...(done && { role: 'checkbox', 'aria-checked': on })}
              style={done && styles.kind}
              label={label}
              glyph={on ? 'tickMark' : done && 'unticked'}
              look={on ? 'tinted' : 'raised'}
              grow
              pinned
              onPress={() => onAnswer(sets)}
            />
          ))}
        </HStack>
      </ScrollView>
      {done && (
        <Button
          testID={done.id}
          label={done.label}
          look={done.on ? 'primary' : 'plain'}
          pinned
          onPress={() => onAnswer(done.sets)}
        />
      )}
    </Plate>
  );
}

const useStyles = tokenStyles(({ space }) => ({
  kind: { justifyContent: 'flex-start', paddingHorizontal: space.m },
}));
