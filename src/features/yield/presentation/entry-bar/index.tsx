import type { ReactNode } from 'react';

import { useEditorState } from '@/calculation/presentation/editor/editor';
import { VStack } from '@/core/components/layout';
import { useColumnStyle } from '@/core/components/page';
import { RevealScroll } from '@/core/components/reveal-scroll';
import { KEEPS_FOCUS } from '@/core/helpers/keeps-focus';
import { tokenStyles, useViewport } from '@/core/tokens';

import { kindOf } from '../../domain/bar';
import type { RowKind } from '../../domain/rows';
import { CheckFields } from '../../rows/check/presentation/bar';
import { DeductionFields } from '../../rows/deduction/presentation/bar';
import { SegmentFields } from '../../rows/segment/presentation/bar';
import { TicketFields } from '../../rows/ticket/presentation/bar';

const FIELDS = {
  segment: SegmentFields,
  ticket: TicketFields,
  deduction: DeductionFields,
  check: CheckFields,
};

/** Edits one row at a time, so that a key never re-renders a list. */
export function EntryBar(): ReactNode {
  const styles = useStyles();
  const column = useColumnStyle();
  const { largeText } = useViewport();
  const kind = useEditorState(({ bar }) => (bar ? kindOf(bar) : undefined));
  if (kind === undefined || largeText) return null;
  const Fields = FIELDS[kind];
  return (
    <RevealScroll
      testID="entry-bar"
      {...KEEPS_FOCUS}
      style={styles.bar}
      contentContainerStyle={[column, styles.content]}
    >
      <Fields />
    </RevealScroll>
  );
}

/** With large text there is no room to pin the bar, so it stands by its list. */
export function EntryBarInForm({
  kind,
}: {
  readonly kind: RowKind;
}): ReactNode {
  const { largeText } = useViewport();
  const open = useEditorState(({ bar }) => bar?.kind === kind);
  const Fields = FIELDS[kind];
  return (
    open &&
    largeText && (
      <VStack testID="entry-bar">
        <Fields />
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
