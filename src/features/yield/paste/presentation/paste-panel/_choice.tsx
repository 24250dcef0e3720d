import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Label } from '@/core/components/label';
import { HStack, Plate } from '@/core/components/layout';
import { tokenStyles, useViewport } from '@/core/tokens';

import type { Choice } from '../../domain/list';
import { Answer } from './_answer';

const SHARE_OF_SCREEN = 0.75;

/** A question with its answers: one of them, or several to tick. */
export function ChoicePlate({ id, text, options, done }: Choice): ReactNode {
  const { box } = useStyles();
  const maxHeight = useViewport().height * SHARE_OF_SCREEN;
  const look = options.some(({ on }) => on) ? 'primary' : 'plain';
  return (
    <Plate testID="paste-question" style={{ maxHeight }}>
      <Label size="pinnedRow" strong>
        {text}
      </Label>
      <ScrollView>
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
  box: { justifyContent: 'flex-start', paddingHorizontal: space.m },
}));
