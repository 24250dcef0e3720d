import { type ReactNode, useEffect, useState } from 'react';

import { liftText, ownRateOf } from '@/calculation/domain/material/lift';
import { problemsOf } from '@/calculation/domain/outcome';
import { useEditorState } from '@/calculation/presentation/editor/editor';
import { Choice } from '@/calculation/presentation/form/choice';
import { FieldRow } from '@/calculation/presentation/form/field-row';
import { HelpLine } from '@/calculation/presentation/form/help-line';
import { MaterialFields } from '@/calculation/presentation/form/material-fields';
import { Glyph } from '@/core/components/glyph';
import { Label } from '@/core/components/label';
import { Section } from '@/core/components/layout';
import { Tappable } from '@/core/components/tappable';
import { tokenStyles, useViewport } from '@/core/tokens';
import { words } from '@/core/words';

import { isBegun, segmentInHand } from '../../domain/analysis';
import { setUpLine } from '../../domain/wording/set-up-line';
import { watchSetUp } from '../commands/set-up';
import {
  useAnalysis,
  useDebouncedAnalysis,
  useHasLoads,
  useYieldEditor,
} from '../use-yield';
import { HiddenRows } from './_hidden-rows';
import { SectionPart } from './_section-part';

function SetUpLine({
  open,
  onPress,
}: {
  readonly open: boolean;
  readonly onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  const analysis = useDebouncedAnalysis();
  const text = open ? words.rows.foldSetUp : setUpLine(analysis);
  return (
    <Tappable
      testID={open ? 'fold-setup' : 'edit-setup'}
      aria-expanded={open}
      accessibilityHint={words.rows.editSetUp}
      style={styles.line}
      onPress={onPress}
    >
      <Label size="small" strong style={styles.text}>
        {text}
      </Label>
      <Glyph name={open ? 'expand' : 'collapse'} tone="muted" />
    </Tappable>
  );
}

/** The rate above is not the one going down, where the crew's segment has its own. */
function OwnRate(): ReactNode {
  const text = useAnalysis((analysis) => {
    const { values } = analysis.inputs;
    const segment = segmentInHand(analysis);
    return segment && isBegun(analysis) && ownRateOf(segment, values)
      ? words.rows.atOwnRate(segment.name, liftText(segment, values))
      : null;
  });
  return (
    text !== null && (
      <Label testID="own-rate" size="small" tone="blue" strong>
        {text}
      </Label>
    )
  );
}

/** The material and section. On a phone they fold to a line once loads are logged. */
export function SetUp(): ReactNode {
  const editor = useYieldEditor();
  const { pad } = editor;
  useEffect(() => watchSetUp(editor), [editor]);
  const { wide } = useViewport();
  const foldable = useHasLoads() && !wide;
  const [open, setOpen] = useState(false);
  const wanting = useEditorState(({ outcome }) =>
    problemsOf(outcome).some(
      ({ field, row }) => !row && field && field !== 'total'
    )
  );
  // It stays open afterwards, or it would fold under the finger that mends it.
  if (foldable && wanting && !open) setOpen(true);
  const shown = open || !foldable;
  const toggle = (): void => {
    pad.close();
    setOpen(!open);
  };

  return (
    <>
      {foldable && !wanting && <SetUpLine open={open} onPress={toggle} />}
      {shown && (
        <>
          <MaterialFields />
          <OwnRate />
          <SectionPart />
          <Section title={words.choices.mode.label}>
            <Choice name="mode" />
          </Section>
        </>
      )}
      <HiddenRows of="tickets" />
      <HiddenRows of="total" />
      <HiddenRows of="deductions" />
      <FieldRow names={['total']} />
      {!foldable && <HelpLine topic="yield" names={['total']} />}
    </>
  );
}

const useStyles = tokenStyles(({ color, corner, size, space }) => ({
  line: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    borderRadius: corner.plate,
    backgroundColor: color.field,
  },
  text: { flex: 1 },
}));
