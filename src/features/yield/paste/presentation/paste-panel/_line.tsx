import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Label } from '@/core/components/label';
import { tokenStyles } from '@/core/tokens';
import { words } from '@/core/words';

import type { Cell, Line } from '../../domain/list';
import { isDoubted } from '../../domain/preview';
import { toggled } from '../taps';
import { Answer } from './_answer';

const { paste } = words;
const MOST_CHARACTERS = 300;
/** A line of hundreds of numbers is cut up, so that the list can recycle it. */
export const CELLS_PER_PART = 12;

interface LineViewProps {
  readonly line: Line;
  /** The first of the cells that this part shows. */
  readonly from: number;
}

function remarkOn({ doubt, repeat }: Cell): string | undefined {
  if (repeat) return paste.repeats[repeat.why](repeat.row);
  return doubt && paste.doubts[doubt];
}

/** A line as it was pasted, with each number that could count to tap. */
export function LineView({ line, from }: LineViewProps): ReactNode {
  const styles = useStyles();
  const { text, number, form } = line;
  const cells = line.cells.slice(from, from + CELLS_PER_PART);
  const endOf = (cell?: Cell) => (cell ? cell.at + cell.text.length : 0);
  const said = (start: number, end?: number) => {
    const part = text
      .slice(start, end)
      .replace(/\s+/g, ' ')
      .replace(/^[ ,;]+|[ ,;]+$/g, '');
    return part === '' ? null : (
      <Label
        size="small"
        strong={form === 'odd'}
        style={form === 'row' ? styles.fields : styles.words}
      >
        {part.slice(0, MOST_CHARACTERS)}
      </Label>
    );
  };
  const empty = form === 'row' && cells[0]?.value === 0 && !cells[0].repeat;
  const remark = empty
    ? paste.noQuantity(number)
    : cells.map(remarkOn).findLast(Boolean);
  const tone = isDoubted(line) ? 'warning' : 'muted';
  const last = from + CELLS_PER_PART >= line.cells.length;
  return (
    <View testID={empty ? 'paste-unread' : 'paste-line'} style={styles.line}>
      {form === 'row' && said(0)}
      {(empty ? [] : cells).map((cell, at) => {
        const count = line.cells[cell.times ?? -1]?.value;
        const label = count ? paste.times(count, cell.text) : cell.text;
        return (
          <Fragment key={cell.id}>
            {form !== 'row' && said(endOf(line.cells[from + at - 1]), cell.at)}
            <Answer
              id="paste-number"
              on={cell.ticked}
              label={`${cell.name ?? ''} ${label}`.trim().slice(0, 40)}
              glyph={cell.role === 'deduction' ? 'minus' : undefined}
              pinned={false}
              sets={toggled(cell)}
            />
          </Fragment>
        );
      })}
      {form !== 'row' && last && said(endOf(cells.at(-1)))}
      {remark && (
        <Label size="small" tone={tone} style={styles.remark}>
          {remark}
        </Label>
      )}
    </View>
  );
}

const useStyles = tokenStyles(({ color, space }) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
    rowGap: space.xs,
    paddingVertical: space.s,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: color.hairline,
  },
  fields: { flexGrow: 1, flexBasis: '40%' },
  words: { flexShrink: 1 },
  remark: { width: '100%' },
}));
