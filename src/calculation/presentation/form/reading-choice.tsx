import type { ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';

import { Label } from '@/core/components/label';
import { Tappable } from '@/core/components/tappable';
import { tokenStyles } from '@/core/tokens';
import { BROWSER_TEXT_SCALE } from '@/core/tokens/browser-text-scale';

import type { Reading } from '../../domain/outcome';

const TEXT_SCALE = Math.min(
  1.5,
  BROWSER_TEXT_SCALE * PixelRatio.getFontScale()
);

export interface ReadingOption {
  readonly id: string;
  readonly heading: string;
  readonly reading: Reading;
  readonly onPress: () => void;
}

interface ReadingChoiceProps {
  readonly testID: string;
  readonly options: readonly ReadingOption[];
}

/** The result under each of two assumptions, side by side. A tap chooses one. */
export function ReadingChoice({
  testID,
  options,
}: ReadingChoiceProps): ReactNode {
  const styles = useStyles();
  return (
    <View testID={testID} style={styles.pair}>
      {options.map(({ id, heading, reading, onPress }) => (
        <Tappable key={id} testID={id} style={styles.reading} onPress={onPress}>
          <Label size="pinnedCaption" tone="blue" strong centered>
            {heading}
          </Label>
          {reading.lead ? (
            <Label size="pinnedCaption" centered>
              {reading.lead}
            </Label>
          ) : null}
          <Label size="pinnedSmall" strong centered>
            {reading.figure}
          </Label>
          {reading.detail ? (
            <Label size="pinnedCaption" centered>
              {reading.detail}
            </Label>
          ) : null}
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = tokenStyles(({ color, corner, size, space }) => ({
  // Where a long station has no room beside the other, each takes a line.
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    marginTop: space.xs,
  },
  reading: {
    flexGrow: 1,
    flexBasis: size.target * 2 * TEXT_SCALE,
    minHeight: size.target,
    paddingHorizontal: space.xs,
    paddingVertical: space.xs / 2,
    justifyContent: 'center',
    borderRadius: corner.button,
    borderWidth: 1,
    borderColor: color.blue,
    backgroundColor: color.blueTint,
  },
}));
