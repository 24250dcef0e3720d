import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Label } from '@/core/components/label';
import { HStack, Plate } from '@/core/components/layout';
import { tokenStyles } from '@/core/tokens';

import type { Choice } from '../../domain/list';
import { Answer } from './_answer';

/** A question with its answers: one of them, or several to tick. */
export function ChoicePlate({ id, text, options, done }: Choice): ReactNode {
  const { box, plate } = useStyles();
  const look = options.some(({ on }) => on) ? 'primary' : 'plain';
  return (
    <Plate testID="paste-question" style={plate}>
      <Label size="pinnedRow" strong>
        {text}
      </Label>
      <ScrollView persistentScrollbar>
        <HStack role="group" aria-label={text}>
          {options.map((one) => (
            <Answer
              key={one.id}
              {...one}
              id={`paste-${id}-${one.id}`}
              style={done && box}
              look="raised"
              grow
            />
          ))}
        </HStack>
      </ScrollView>
      {done && <Answer {...done} look={look} />}
    </Plate>
  );
}

const useStyles = tokenStyles(({ space }) => ({
  plate: { flexShrink: 1 },
  box: { justifyContent: 'flex-start', paddingHorizontal: space.m },
}));
