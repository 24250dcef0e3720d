import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Label } from '@/core/components/label';
import { HStack, Plate } from '@/core/components/layout';
import { tokenStyles } from '@/core/tokens';

import type { Choice } from '../../domain/list';
import { Answer } from './_answer';

/** More answers than this, one to a line, would not fit a small phone. */
const MOST_IN_A_COLUMN = 6;

/** A question with its answers: one of them, or several to tick. */
export function ChoicePlate({ id, text, options, done }: Choice): ReactNode {
  const styles = useStyles();
  const dense = options.length > MOST_IN_A_COLUMN;
  const look = options.some(({ on }) => on) ? 'primary' : 'plain';
  return (
    <Plate testID="paste-question" style={styles.plate}>
      <Label size="pinnedRow" strong>
        {text}
      </Label>
      <ScrollView persistentScrollbar>
        <HStack role="group" aria-label={text} style={dense && styles.close}>
          {options.map((one) => (
            <Answer
              key={one.id}
              {...one}
              id={`paste-${id}-${one.id}`}
              style={done && [styles.box, !dense && styles.roomy]}
              dense={dense}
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
  close: { gap: space.xs },
  box: { justifyContent: 'flex-start' },
  roomy: { paddingHorizontal: space.m },
}));
