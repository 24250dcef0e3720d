import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { tokenStyles } from '../tokens';
import { Label } from './label';

/** Children side by side, wrapping when they do not fit. */
export function HStack({ style, ...rest }: ViewProps): ReactNode {
  return <View {...rest} style={[useStyles().hStack, style]} />;
}

/** Children one under another. */
export function VStack({ style, ...rest }: ViewProps): ReactNode {
  return <View {...rest} style={[useStyles().vStack, style]} />;
}

/** A grey plate that groups its children. */
export function Plate({ style, ...rest }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...rest} style={[styles.vStack, styles.plate, style]} />;
}

interface SectionProps extends ViewProps {
  readonly title: string;
  /** A figure or count at the heading's right. */
  readonly aside?: string | null;
}

/** A headed part of a page. */
export function Section({
  title,
  aside,
  children,
  ...rest
}: SectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...rest} style={[styles.vStack, styles.section]}>
      <View style={styles.heading}>
        <Label
          role="heading"
          aria-level={2}
          size="heading"
          strong
          style={styles.part}
        >
          {title}
        </Label>
        {aside ? (
          <Label size="small" tone="muted" style={styles.part}>
            {aside}
          </Label>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const useStyles = tokenStyles(({ color, corner, space }) => ({
  hStack: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  vStack: { gap: space.s },
  plate: {
    padding: space.m,
    borderRadius: corner.plate,
    backgroundColor: color.field,
  },
  section: { marginTop: space.m },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.m,
  },
  part: { flexShrink: 1 },
}));
