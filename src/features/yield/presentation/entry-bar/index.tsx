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
import type { RowKind } from '../../domain/record/rows';
import { AreaBar } from './_area-bar';
import { CheckBar, FinishBar } from './_check-bar';
import { DeductionBar } from './_deduction-bar';
import { HowMuchMore } from './_how-much-more';
import { MoveBar } from './_move-bar';
import { SegmentBar } from './_segment-bar';
import { TicketBar } from './_ticket-bar';

const BARS: Record<RowKind, ReactNode> = {
  segment: <SegmentBar />,
  ticket: <TicketBar />,
  deduction: <DeductionBar />,
  area: <AreaBar />,
  check: <CheckBar />,
  move: <MoveBar />,
  finish: <FinishBar />,
};

/** What the bar holds: "How much more", an open row, or nothing. */
function useContents(): ReactNode {
  const asking = useStore(useEditor().view.store, (view) => view.sideQuestion);
  const kind = useEditorState(({ bar }) => bar && kindOf(bar));
  return asking ? <HowMuchMore /> : kind && BARS[kind];
}

/** Edits one row at a time, so that a key never re-renders a list. */
export function EntryBar(): ReactNode {
  const styles = useStyles();
  const column = useColumnStyle();
  const { largeText } = useViewport();
  const contents = useContents();
  if (!contents || largeText) return null;
  return (
    <RevealScroll
      testID="entry-bar"
      {...KEEPS_FOCUS}
      style={styles.bar}
      contentContainerStyle={[column, styles.content]}
    >
      {contents}
    </RevealScroll>
  );
}

/** With large text there is no room to pin the bar, so it stands above the log. */
export function EntryBarInForm(): ReactNode {
  const { largeText } = useViewport();
  const contents = useContents();
  return (
    contents && largeText && <VStack testID="entry-bar">{contents}</VStack>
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
