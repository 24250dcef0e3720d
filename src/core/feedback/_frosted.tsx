import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { tokenStyles, useTokens } from '../tokens';

/** A frosted card whose fill holds its contrast where there is no blur. */
export function Frosted({ children, style, ...rest }: ViewProps): ReactNode {
  const { blur, scheme } = useTokens();
  const styles = useStyles();
  return (
    <BlurView intensity={blur} tint={scheme} style={styles.blur}>
      <View {...rest} style={[styles.fill, style]}>
        {children}
      </View>
    </BlurView>
  );
}

const useStyles = tokenStyles(({ color, corner }) => ({
  blur: {
    flexShrink: 1,
    borderRadius: corner.prompt,
    borderWidth: 1,
    borderColor: color.hairline,
    overflow: 'hidden',
  },
  fill: { flexShrink: 1, backgroundColor: color.frost },
}));
