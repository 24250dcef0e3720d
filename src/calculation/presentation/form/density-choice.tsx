import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Label } from '@/core/components/label';
import { Tappable } from '@/core/components/tappable';
import { tokenStyles } from '@/core/tokens';
import { words } from '@/core/words';
import { inFull } from '@/roadway/rounding';

import { chosenDensity, densityText } from '../../domain/material/density';
import type { DensityReading } from '../../domain/outcome';
import { useEditor } from '../editor/editor';

/** The result at each density, side by side. A tap chooses one. */
export function DensityChoice({
  readings,
}: {
  readonly readings: readonly DensityReading[];
}): ReactNode {
  const styles = useStyles();
  const editor = useEditor();
  return (
    <View
      testID="density-choice"
      role="group"
      aria-label={words.notes.whichDensity}
      style={styles.pair}
    >
      {readings.map(({ key, densityPct, figure, detail }) => (
        <Tappable
          key={key}
          testID={`density-choice-${key}`}
          style={styles.reading}
          onPress={() =>
            editor.edit({ values: chosenDensity(inFull(densityPct)) })
          }
        >
          <Label size="pinnedCaption" tone="blue" strong>
            {words.notes.useDensity(densityText(densityPct))}
          </Label>
          <Label size="pinnedSmall" strong>
            {figure}
          </Label>
          {detail ? <Label size="pinnedCaption">{detail}</Label> : null}
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = tokenStyles(({ color, corner, size, space }) => ({
  pair: { flexDirection: 'row', gap: space.xs },
  reading: {
    flex: 1,
    minHeight: size.target,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: corner.button,
    borderWidth: 1,
    borderColor: color.blue,
    backgroundColor: color.blueTint,
  },
}));
