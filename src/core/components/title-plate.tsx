import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { tokenStyles } from '../tokens';
import { words } from '../words';
import { Button } from './button';
import { Label } from './label';

interface TitlePlateProps {
  readonly title: string;
  readonly onBack?: () => void;
  readonly backID?: string;
  /** A round action at the right. */
  readonly children?: ReactNode;
}

/** A screen's title on its plate, with the round back button inside. */
export function TitlePlate({
  title,
  onBack,
  backID = 'back',
  children,
}: TitlePlateProps): ReactNode {
  const styles = useStyles();
  // Screens lower in the stack stay mounted, and an id must be unique.
  const onTop = useIsFocused();
  return (
    <View style={styles.plate}>
      {onBack && (
        <Button
          testID={onTop ? backID : undefined}
          label={words.common.back}
          glyph="back"
          look="raised"
          round
          onPress={onBack}
        />
      )}
      <Label role="heading" size="title" strong style={styles.title}>
        {title}
      </Label>
      {children}
    </View>
  );
}

const useStyles = tokenStyles(({ color, corner, size, space }) => ({
  plate: {
    minHeight: size.target + 2 * space.m,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    padding: space.m,
    borderRadius: corner.plate,
    backgroundColor: color.plate,
  },
  title: { flex: 1, marginLeft: space.xs },
}));
