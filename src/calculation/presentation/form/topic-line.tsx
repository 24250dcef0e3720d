import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Glyph } from '@/core/components/glyph';
import { Label } from '@/core/components/label';
import { Tappable } from '@/core/components/tappable';
import { tokenStyles } from '@/core/tokens';
import { words } from '@/core/words';

import type { Topic } from '../../domain/outcome';
import { useEditor } from '../editor/editor';

/** One line on what a method fits, and a tap to the rest. */
export function TopicLine({ topic }: { readonly topic: Topic }): ReactNode {
  const styles = useStyles();
  const { pad } = useEditor();
  return (
    <Tappable
      testID={`about-${topic}`}
      style={styles.line}
      onPress={() => {
        pad.close();
        router.navigate({ pathname: '/methods', params: { topic } });
      }}
    >
      <Label size="small" tone="muted" style={styles.text}>
        {words.topics[topic].line}
      </Label>
      <Glyph name="help" tone="blue" />
    </Tappable>
  );
}

const useStyles = tokenStyles(({ size, space }) => ({
  line: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.xs,
  },
  text: { flex: 1 },
}));
