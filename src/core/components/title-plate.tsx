import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { tokenStyles } from '../tokens';
import { words } from '../words';
import { Button } from './button';
import { Label } from './label';

interface TitlePlateProps {
  readonly title: string;
  /** Stands under the title, which is then set smaller. */
  readonly subtitle?: string;
  readonly onBack?: () => void;
  readonly backID?: string;
  /** A round action at the right. */
  readonly children?: ReactNode;
}

/** A screen's title on its plate, with the round back button inside. */
export function TitlePlate({
  title,
  subtitle,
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
      <View style={styles.title}>
        <Label role="heading" size={subtitle ? 'heading' : 'title'} strong>
          {title}
        </Label>
        {subtitle ? (
          <Label size="small" strong>
            {subtitle}
          </Label>
        ) : null}
      </View>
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
