import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlyphCircle } from '@/core/components/glyph-circle';
import { Label } from '@/core/components/label';
import { HStack } from '@/core/components/layout';
import { Tappable } from '@/core/components/tappable';
import { dotted } from '@/core/helpers/lists';
import { tokenStyles } from '@/core/tokens';
import { words } from '@/core/words';

import { type Cell, counts, type Line } from '../../domain/list';
import { NumberChip } from './_number-chip';

const { paste } = words;
const MOST_CHARACTERS = 300;

const CIRCLES = {
  load: { mark: 'tickMark', tint: 'green' },
  deduction: { mark: 'minus', tint: 'blue' },
  doubt: { mark: 'help', tint: 'warning' },
  off: { mark: 'close', tint: 'grey' },
} as const;

/** The positions of the chosen columns among a row's fields. */
export interface Columns {
  readonly ticket: number;
  readonly quantity: number;
}

interface FieldsProps {
  readonly fields: readonly string[];
  readonly columns: Columns;
  readonly off?: boolean;
  readonly already?: boolean;
  readonly heading?: boolean;
}

/** The ticket and the quantity side by side, over the other fields. */
function Fields({
  fields,
  columns,
  off,
  already,
  heading,
}: FieldsProps): ReactNode {
  const styles = useStyles();
  const { ticket, quantity } = columns;
  const rest = dotted([
    already && paste.alreadyHere,
    ...fields.filter((_one, at) => at !== ticket && at !== quantity),
  ]).slice(0, MOST_CHARACTERS);
  const numbered = Boolean(fields[ticket]);
  const size = heading ? 'small' : 'row';
  const tone = off || already || heading ? 'muted' : 'text';
  return (
    <View style={styles.fill}>
      <View style={styles.pair}>
        <Label
          size={numbered ? size : 'small'}
          tone={numbered ? tone : 'muted'}
          strong={heading}
          style={styles.fill}
        >
          {numbered ? fields[ticket]?.slice(0, MOST_CHARACTERS) : rest}
        </Label>
        <Label
          size={size}
          tone={tone}
          strong
          style={[styles.quantity, off && styles.struck]}
        >
          {fields[quantity]}
        </Label>
      </View>
      {numbered && rest ? (
        <Label size="small" tone="muted">
          {rest}
        </Label>
      ) : null}
    </View>
  );
}

export function TableHeader(props: FieldsProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.header, styles.divided]}>
      <Fields {...props} heading />
    </View>
  );
}

interface TableRowProps {
  readonly line: Line;
  readonly columns: Columns;
  /** The open question may yet count it. */
  readonly waiting: boolean;
  /** The calculation has its ticket. */
  readonly already: boolean;
  readonly onTap: (cell: Cell) => void;
}

/** A row to tick or untick, over what its waste columns take off it. */
export function TableRow({
  line,
  columns,
  waiting,
  already,
  onTap,
}: TableRowProps): ReactNode {
  const styles = useStyles();
  const [cell, ...wastes] = line.cells;
  const doubted = cell?.role === null || (waiting && cell?.role === 'other');
  const role = doubted ? 'doubt' : cell?.role;
  const look =
    role === 'load' || role === 'deduction' || role === 'doubt' ? role : 'off';
  const chosen = !Number.isNaN(columns.quantity);
  const unread = chosen && !cell;
  return (
    <View testID={unread ? 'paste-unread' : undefined} style={styles.divided}>
      <Tappable
        testID="paste-row"
        role="checkbox"
        aria-checked={counts(cell)}
        disabled={!cell}
        style={styles.row}
        onPress={() => cell && onTap(cell)}
      >
        <GlyphCircle
          {...CIRCLES[chosen ? look : 'doubt']}
          {...(already && { tint: 'grey' })}
        />
        <Fields
          fields={line.row?.fields ?? []}
          columns={columns}
          off={chosen && look === 'off'}
          already={already}
        />
      </Tappable>
      {unread && (
        <Label size="small" tone="warning" style={styles.below}>
          {paste.noQuantity(line.number)}
        </Label>
      )}
      {counts(cell) && wastes.length > 0 && (
        <HStack style={styles.below}>
          {wastes.map((waste) => (
            <NumberChip
              key={waste.group}
              cell={waste}
              name={waste.group}
              onPress={() => onTap(waste)}
            />
          ))}
        </HStack>
      )}
    </View>
  );
}

const useStyles = tokenStyles(({ color, size, space }) => ({
  row: {
    minHeight: size.key,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.xs,
  },
  header: {
    flexDirection: 'row',
    paddingLeft: size.circle + space.m,
    paddingVertical: space.xs,
  },
  divided: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: color.hairline,
  },
  below: { marginLeft: size.circle + space.m, marginBottom: space.s },
  pair: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  fill: { flex: 1 },
  quantity: { maxWidth: '60%', textAlign: 'right' },
  struck: { textDecorationLine: 'line-through' },
}));
