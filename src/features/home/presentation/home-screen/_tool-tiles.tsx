import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '@/calculation/presentation/services';
import { Button } from '@/core/components/button';
import { Glyph } from '@/core/components/glyph';
import { GlyphCircle } from '@/core/components/glyph-circle';
import { Label } from '@/core/components/label';
import { Tappable } from '@/core/components/tappable';
import { TitlePlate } from '@/core/components/title-plate';
import { tokenStyles } from '@/core/tokens';
import { words } from '@/core/words';

export const HomeTitle = memo(function HomeTitle(): ReactNode {
  return (
    <TitlePlate title={words.home.title}>
      <Button
        testID="open-settings"
        label={words.settings.title}
        glyph="settings"
        look="raised"
        round
        onPress={() => router.navigate('/settings')}
      />
    </TitlePlate>
  );
});

export const ToolTiles = memo(function ToolTiles(): ReactNode {
  const styles = useStyles();
  return useServices().tools.map(({ id: tool }) => (
    <Tappable
      key={tool}
      testID={`new-${tool}`}
      style={styles.tile}
      onPress={() => router.navigate(`/${tool}`)}
    >
      <GlyphCircle mark={tool} tint="brand" large />
      <View style={styles.text}>
        <Label size="heading" strong>
          {words.common.tools[tool]}
        </Label>
        <Label size="small" tone="muted">
          {words.home.blurbs[tool]}
        </Label>
      </View>
      <Glyph name="onward" tone="muted" />
    </Tappable>
  ));
});

const useStyles = tokenStyles(({ color, corner, space }) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.m,
    borderRadius: corner.plate,
    backgroundColor: color.field,
  },
  text: { flex: 1 },
}));
