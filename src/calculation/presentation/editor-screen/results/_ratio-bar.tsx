import type { ReactNode } from 'react';
import { View } from 'react-native';

import { tokenStyles } from '@/core/tokens';
import { words } from '@/core/words';

import { format } from '../../../domain/format';

/** The track ends at this multiple of theoretical, or at what was placed. */
const TRACK_ENDS_AT = 1.25;

/** Placed as a bar, and theoretical as a mark across it. */
export function RatioBar({ ratio }: { readonly ratio: number }): ReactNode {
  const styles = useStyles();
  const perUnit = 100 / Math.max(TRACK_ENDS_AT, ratio);
  return (
    <View
      testID="ratio-bar"
      role="img"
      aria-label={words.yield.placedBar(format.percent(ratio * 100))}
      style={styles.track}
    >
      <View style={[styles.placed, { width: `${ratio * perUnit}%` }]} />
      <View style={[styles.mark, { left: `${perUnit}%` }]} />
    </View>
  );
}

const useStyles = tokenStyles(({ color, corner, space }) => ({
  track: {
    height: space.s,
    marginVertical: space.s,
    borderRadius: corner.round,
    backgroundColor: color.hairline,
  },
  placed: {
    height: space.s,
    borderRadius: corner.round,
    backgroundColor: color.data,
  },
  mark: {
    position: 'absolute',
    top: -space.xs,
    bottom: -space.xs,
    width: 2,
    marginLeft: -1,
    backgroundColor: color.text,
  },
}));
