import type { ReactNode } from 'react';
import { View } from 'react-native';

import { tokenStyles } from '../tokens';
import { Label } from './label';
import { Row, type RowProps } from './row';

const DASHES = [0, 1, 2];

interface TimelineRowProps extends RowProps {
  /** What lies between this circle and the next one down. */
  readonly between: string | null;
}

/** A row whose circle is joined to the next by dashes and a caption. */
export function TimelineRow({ between, ...row }: TimelineRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <Row {...row} undivided />
      {between !== null && (
        <View style={styles.link}>
          <View style={styles.dashes}>
            {DASHES.map((dash) => (
              <View key={dash} style={styles.dash} />
            ))}
          </View>
          <Label size="small" tone="muted" style={styles.caption}>
            {between}
          </Label>
        </View>
      )}
    </View>
  );
}

const useStyles = tokenStyles(({ color, corner, size, space }) => ({
  link: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  dashes: {
    width: size.circle,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: space.xs,
  },
  dash: {
    flexGrow: 1,
    width: space.xs,
    minHeight: space.s,
    borderRadius: corner.round,
    backgroundColor: color.hairline,
  },
  caption: { flex: 1 },
}));
