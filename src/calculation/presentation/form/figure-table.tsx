import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Label, Span } from '@/core/components/label';
import { present } from '@/core/helpers/lists';
import { tokenStyles, useTokens } from '@/core/tokens';
import { words } from '@/core/words';

import { rowsOf } from '../../domain/figure-tables';
import type { FigureGroup } from '../../domain/outcome';

const WITH_UNIT = /^([+-]?[\d.]+) (\S+)$/;

/** The room that a digit takes, and the longest word of a label. */
const DIGIT_WIDTH = 9.5;
const LABEL_WIDTH = 76;

const Cell = memo(function Cell({
  prefix,
  id,
  leadsAs,
  text,
  minWidth,
}: {
  readonly prefix: string;
  readonly id?: string;
  readonly leadsAs?: string;
  readonly minWidth: number;
  readonly text: string;
}): ReactNode {
  return (
    <Label
      testID={id && `${prefix}-${id}`}
      size="pinnedSmall"
      strong
      tone={leadsAs ? 'blue' : 'text'}
      style={[useStyles().cell, { minWidth }]}
    >
      {leadsAs ? <Span testID={`${prefix}-${leadsAs}`}>{text}</Span> : text}
    </Label>
  );
});

interface FigureTableProps {
  readonly groups: readonly FigureGroup[];
  /** Starts each figure's `testID`. */
  readonly prefix: string;
  /** For a pinned part of the screen: no plate, and close lines. */
  readonly dense?: boolean;
}

/** Like groups of figures side by side. With three or more, units go with the labels. */
export function FigureTable({
  groups,
  prefix,
  dense,
}: FigureTableProps): ReactNode {
  const styles = useStyles();
  const narrow = groups.length > 2;
  const { size, space } = useTokens();
  const room =
    Math.min(useWindowDimensions().width, size.column) -
    2 * (space.gutter + space.s);
  const texts = groups.flatMap(({ figures }) =>
    figures.map(({ text }) => text.replace(WITH_UNIT, '$1'))
  );
  const minWidth = narrow
    ? DIGIT_WIDTH * Math.max(...texts.map(({ length }) => length))
    : 0;
  // Totals can run to millions, and then each label takes a line of its own.
  const stacked = LABEL_WIDTH + groups.length * (minWidth + space.xs) > room;
  const row = [
    styles.row,
    dense ? styles.spaced : styles.roomy,
    stacked && styles.stacked,
  ];
  const labelStyle = stacked
    ? styles.labelAbove
    : [narrow ? styles.label : styles.evenLabel, dense && styles.shortLabel];
  const footnotes = new Set(present(groups.map(({ footnote }) => footnote)));
  const remark = groups[0]?.figures.find((figure) => figure.remark)?.remark;
  return (
    <View style={!dense && styles.plate}>
      <View style={[row, styles.head]}>
        <Label size="pinnedCaption" strong style={labelStyle}>
          {narrow || dense ? '' : groups[0]?.column?.table}
        </Label>
        {groups.map(({ key, column }) => (
          <Label
            key={key}
            size="pinnedCaption"
            tone={dense ? 'blue' : 'muted'}
            strong={dense}
            style={[styles.cell, { minWidth: stacked ? 0 : minWidth }]}
          >
            {column?.heading}
          </Label>
        ))}
      </View>
      {rowsOf(groups).map(({ label, cells }) => {
        const unit =
          narrow &&
          cells
            .map((cell) => WITH_UNIT.exec(cell?.text ?? '')?.[2])
            .find(Boolean);
        return (
          <View key={label} style={row}>
            <Label size="pinnedCaption" style={labelStyle}>
              {present([label, unit]).join(', ')}
            </Label>
            {cells.map((cell, index) => (
              <Cell
                key={index}
                prefix={prefix}
                leadsAs={cell?.leadsAs}
                minWidth={stacked ? 0 : minWidth}
                id={cell?.key}
                text={
                  (unit ? cell?.text.replace(WITH_UNIT, '$1') : cell?.text) ??
                  ''
                }
              />
            ))}
          </View>
        );
      })}
      {present([
        !dense &&
          remark &&
          words.common.named(groups[0]?.column?.heading ?? '', remark),
        ...footnotes,
      ]).map((text) => (
        <Label key={text} size="caption" tone="muted" style={styles.footnote}>
          {text}
        </Label>
      ))}
    </View>
  );
}

const useStyles = tokenStyles(({ color, corner, space }) => ({
  plate: {
    paddingHorizontal: space.s,
    borderRadius: corner.plate,
    backgroundColor: color.plate,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: color.hairline,
  },
  roomy: { minHeight: space.xl + space.m, paddingVertical: space.xs / 2 },
  spaced: { gap: space.m },
  head: { borderTopWidth: 0 },
  label: { flex: 1.5 },
  // A figure beside its unit needs a third of a phone.
  evenLabel: { flex: 1 },
  stacked: { flexWrap: 'wrap', rowGap: 0, paddingVertical: space.xs },
  labelAbove: { width: '100%' },
  shortLabel: { flex: 0.35 },
  cell: { flex: 1, textAlign: 'right' },
  footnote: { paddingBottom: space.s },
}));
