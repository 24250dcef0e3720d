import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import {
  useEditor,
  useEditorState,
} from '@/calculation/presentation/editor/editor';
import { VStack } from '@/core/components/layout';
import { useColumnStyle } from '@/core/components/page';
import { RevealScroll } from '@/core/components/reveal-scroll';
import { KEEPS_FOCUS } from '@/core/helpers/keeps-focus';
import { tokenStyles, useViewport } from '@/core/tokens';

import { kindOf } from '../../domain/kinds/bar';
import { HowMuchMore } from './_how-much-more';
import { RowBar } from './_row-bar';

function useAsking(): boolean {
  return useStore(useEditor().view.store, (view) => view.sideQuestion);
}

function useOpen(): boolean {
  const asking = useAsking();
  return useEditorState(({ bar }) => asking || bar !== null);
}

/** What the bar holds: "How much more", or the open row. */
function Contents(): ReactNode {
  const kind = useEditorState(({ bar }) => bar && kindOf(bar));
  return useAsking() ? <HowMuchMore /> : kind && <RowBar kind={kind} />;
}

/** Edits one row at a time, so that a key never re-renders a list. */
export function EntryBar(): ReactNode {
  const styles = useStyles();
  const column = useColumnStyle();
  const { largeText } = useViewport();
  if (!useOpen() || largeText) return null;
  return (
    <RevealScroll
      testID="entry-bar"
      {...KEEPS_FOCUS}
      style={styles.bar}
      contentContainerStyle={[column, styles.content]}
    >
      <Contents />
    </RevealScroll>
  );
}

/** With large text there is no room to pin the bar, so it stands above the log. */
export function EntryBarInForm(): ReactNode {
  const { largeText } = useViewport();
  return (
    useOpen() &&
    largeText && (
      <VStack testID="entry-bar">
        <Contents />
      </VStack>
    )
  );
}

const useStyles = tokenStyles(({ color, space }) => ({
  bar: {
    flexGrow: 0,
    borderTopWidth: 1,
    borderColor: color.outline,
    backgroundColor: color.background,
  },
  content: { gap: space.xs, paddingVertical: space.xs },
}));
