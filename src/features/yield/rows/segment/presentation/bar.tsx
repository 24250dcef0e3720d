import { type ReactNode, useState } from 'react';

import { useEditorState } from '@/calculation/presentation/editor/editor';
import { FieldRow } from '@/calculation/presentation/form/field-row';
import { Button } from '@/core/components/button';
import { words } from '@/core/words';

import { moved } from '../../../domain/row-changes';
import {
  BarHead,
  DoneButton,
  useRowId,
} from '../../../presentation/entry-bar/bar-parts';
import {
  useAnalysis,
  useBarValues,
  useYieldEditor,
} from '../../../presentation/use-yield';
import { lengthText } from '../domain/texts';

const { rows } = words;
const EXTRAS = ['segment-label', 'segment-endWidth', 'segment-rate'];

function MoveButtons({ index }: { readonly index: number }): ReactNode {
  const editor = useYieldEditor();
  const segments = useAnalysis(({ inputs }) => inputs.rows.segment);
  return (
    [
      ['up', index - 1, rows.moveUp],
      ['down', index + 1, rows.moveDown],
    ] as const
  ).map(
    ([way, to, label]) =>
      segments[to] && (
        <Button
          key={way}
          testID={`segment-${way}`}
          label={label}
          glyph={way}
          round
          onPress={() =>
            editor.edit({ rows: { segment: moved(segments, index, to) } })
          }
        />
      )
  );
}

function Head(): ReactNode {
  const { stationStyle } = useYieldEditor();
  const id = useRowId();
  const index = useAnalysis(({ inputs }) =>
    inputs.rows.segment.findIndex((one) => one.id === id)
  );
  const length = useBarValues((values) =>
    lengthText(values['segment-start'], values['segment-end'], stationStyle)
  );
  return (
    <BarHead
      kind="segment"
      title={id ? rows.numbered(rows.name.segment, index + 1) : undefined}
      detail={length ?? undefined}
    >
      {id && <MoveButtons index={index} />}
    </BarHead>
  );
}

export function SegmentFields(): ReactNode {
  const [asked, setAsked] = useState(false);
  const more = useEditorState(
    ({ bar }) => asked || EXTRAS.some((name) => bar?.prefill[name])
  );
  return (
    <>
      <Head />
      <FieldRow
        names={['segment-start', 'segment-end']}
        trailing={
          !more && (
            <Button
              testID="segment-more"
              label={rows.more}
              glyph="more"
              round
              onPress={() => setAsked(true)}
            />
          )
        }
      />
      <FieldRow
        names={['segment-width', 'segment-depth']}
        trailing={<DoneButton kind="segment" />}
      />
      {more && <FieldRow names={EXTRAS} />}
    </>
  );
}
