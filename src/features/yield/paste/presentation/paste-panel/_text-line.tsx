import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Label } from '@/core/components/label';
import { tokenStyles } from '@/core/tokens';
import { words } from '@/core/words';

import type { Cell } from '../../domain/list';
import type { Item } from '../items';
import { NumberChip } from './_number-chip';

const MOST_CHARACTERS = 300;

function Words({ text }: { readonly text: string }): ReactNode {
  const styles = useStyles();
  const shown = text.replaceAll('\t', '  ').trim().slice(0, MOST_CHARACTERS);
  return shown ? (
    <Label size="small" tone="muted" style={styles.words}>
      {shown}
    </Label>
  ) : null;
}

interface TextLineProps extends Item {
  /** It stands among the rows of a table, and has numbers in doubt. */
  readonly odd: boolean;
  /** The id of the open question. */
  readonly asking: string | undefined;
  readonly onTap: (cell: Cell) => void;
}

/** A line as it was pasted, with each of its numbers to tap. */
export function TextLine({
  line,
  cells,
  from,
  to,
  odd,
  asking,
  onTap,
}: TextLineProps): ReactNode {
  const styles = useStyles();
  const ends = [from, ...cells.map(({ at, text }) => at + text.length)];
  return (
    <View testID={odd ? 'paste-unread' : 'paste-line'} style={styles.line}>
      {cells.map((cell, index) => (
        <Fragment key={index}>
          <Words text={line.text.slice(ends[index], cell.at)} />
          <NumberChip
            cell={cell}
            asked={!cell.role && cell.group === asking}
            onPress={() => onTap(cell)}
          />
        </Fragment>
      ))}
      <Words text={line.text.slice(ends.at(-1), to)} />
      {odd && (
        <Label size="small" tone="warning" style={styles.flag}>
          {words.paste.odd(line.number)}
        </Label>
      )}
    </View>
  );
}

const useStyles = tokenStyles(({ space }) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
  },
  words: { flexShrink: 1 },
  flag: { width: '100%' },
}));
