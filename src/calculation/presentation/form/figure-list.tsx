import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Label, Span } from '@/core/components/label';
import { tokenStyles } from '@/core/tokens';

import type { Figure, FigureGroup } from '../../domain/outcome';

const FigureLine = memo(function FigureLine({
  prefix,
  id,
  leadsAs,
  label,
  text,
  remark,
}: Omit<Figure, 'key'> & {
  readonly prefix: string;
  readonly id: string;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Label size="row" style={styles.label}>
        {label}
      </Label>
      <Label testID={`${prefix}-${id}`} size="row" strong style={styles.figure}>
        {leadsAs ? <Span testID={`${prefix}-${leadsAs}`}>{text}</Span> : text}
      </Label>
      {remark ? (
        <Label size="small" tone="muted" style={styles.remark}>
          {remark}
        </Label>
      ) : null}
    </View>
  );
});

interface FigureListProps {
  readonly group: FigureGroup;
  /** Starts each figure's `testID`. */
  readonly prefix: string;
}

/** A titled plate of labelled figures. */
export function FigureList({ group, prefix }: FigureListProps): ReactNode {
  const styles = useStyles();
  return (
    <View testID={`${prefix}-group-${group.key}`} style={styles.plate}>
      <Label
        role="heading"
        aria-level={2}
        size="row"
        strong
        style={styles.title}
      >
        {group.title}
      </Label>
      {group.figures.map(({ key, ...figure }) => (
        <FigureLine key={key} prefix={prefix} id={key} {...figure} />
      ))}
      {group.footnote ? (
        <Label size="small" tone="muted" style={styles.line}>
          {group.footnote}
        </Label>
      ) : null}
    </View>
  );
}

const useStyles = tokenStyles(({ color, corner, space }) => ({
  plate: {
    paddingHorizontal: space.m,
    borderRadius: corner.plate,
    backgroundColor: color.plate,
  },
  title: { paddingVertical: space.m },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.m,
    paddingVertical: space.s,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: color.hairline,
  },
  label: { flexShrink: 1 },
  figure: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
  remark: { width: '100%' },
}));
