import { type ReactNode, useMemo, useState } from 'react';

import { useEditorState } from '@/calculation/presentation/editor/editor';
import { Choice } from '@/calculation/presentation/form/choice';
import { FieldRow } from '@/calculation/presentation/form/field-row';
import { Button } from '@/core/components/button';
import { tokenStyles } from '@/core/tokens';
import { words } from '@/core/words';

import type { RowKind } from '../../domain/record/rows';
import { finishRow } from '../commands/rows';
import { useBar, useYieldEditor } from '../use-yield';
import { AcrossCheck, SideOfCheck } from './_across-check';
import { BarHead } from './_bar-head';
import { LastLoad } from './_last-load';
import type { BarLayout, Line } from './_layout';
import { AddMove, MOVE_BAR } from './_move-bar';
import { SEGMENT_BAR } from './_segment-bar';
import { TICKET_BAR } from './_ticket-bar';

const LAYOUTS: Record<RowKind, BarLayout> = {
  segment: SEGMENT_BAR,
  ticket: TICKET_BAR,
  deduction: {
    lead: (
      <>
        <Choice name="reason" />
        <SideOfCheck />
      </>
    ),
    lines: () => [['deduction-quantity', 'deduction-note']],
  },
  area: {
    lead: <SideOfCheck />,
    lines: () => [['area-label'], ['area-size', 'area-length', 'area-width']],
    extras: ['area-depth', 'area-rate'],
  },
  check: {
    actions: <AddMove />,
    lead: <LastLoad />,
    lines: () => [['check-station', 'check-total']],
    options: ({ form }) => ({
      'check-station': {
        label: words.checks.prompts[form.getValues().material][1],
      },
    }),
    extras: ['check-unlaid'],
  },
  move: MOVE_BAR,
  finish: { actions: <AddMove />, lines: () => [['run-end-station']] },
};

/** Whether the open row shows its optional fields: once they are asked for, filled in or in question. */
function useExtras(extras: Line): [shown: boolean, show: () => void] {
  const { barForm, pad, store } = useYieldEditor();
  const [shownIn, setShownIn] = useState<object | null>(null);
  const opening = useEditorState(
    ({ bar }) => (extras[0] && bar?.prefill) ?? null
  );
  const wanted = useEditorState(({ barValidation }) =>
    extras.some(
      (name) =>
        barForm.getValue(name) ||
        barValidation?.issues.some(({ field }) => field === name)
    )
  );
  if (wanted && shownIn !== opening) setShownIn(opening);
  function show(): void {
    const asked = store.getState().barValidation?.fields;
    setShownIn(opening);
    pad.focus(extras.find((name) => asked?.includes(name)) ?? '');
  }
  return [shownIn === opening, show];
}

/** One component for every kind, so that going from one to another keeps what they share. */
export function RowBar({ kind }: { readonly kind: RowKind }): ReactNode {
  const styles = useStyles();
  const editor = useYieldEditor();
  const layout = LAYOUTS[kind];
  const { offers, actions, lead, beside, extras, doneAt = 0 } = layout;
  const options = useMemo(() => layout.options?.(editor), [editor, layout]);
  // As text, the same lines are the same value, and a key renders none of them.
  const lines = useBar((...bar) => layout.lines(...bar).join(' ')).split(' ');
  const [extended, extend] = useExtras(extras ?? []);
  const more = extras && !extended && (
    <Button
      testID={`${kind}-more`}
      label={words.rows.more}
      glyph="more"
      round
      onPress={extend}
    />
  );
  const done = (
    <Button
      testID={`${kind === 'finish' ? 'run-end' : kind}-done`}
      label={words.rows.done}
      glyph="tickMark"
      look="primary"
      round
      style={styles.done}
      onPress={() => finishRow(editor)}
    />
  );
  return (
    <>
      {offers}
      <BarHead kind={kind}>{actions}</BarHead>
      {lead}
      {lines.map((names, index) => (
        <FieldRow
          key={index}
          names={names.split(',')}
          options={options}
          beside={index === 0 && (beside ?? more)}
          trailing={index === doneAt && done}
        />
      ))}
      {extras && extended && <FieldRow names={extras} />}
      <AcrossCheck kind={kind} />
    </>
  );
}

const useStyles = tokenStyles(({ corner }) => ({
  done: { borderRadius: corner.field },
}));
