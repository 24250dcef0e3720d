import type { ReactNode } from 'react';

import {
  useEditor,
  useEditorState,
} from '@/calculation/presentation/editor/editor';
import { FieldRow } from '@/calculation/presentation/form/field-row';
import { useWithDepth } from '@/calculation/presentation/form/material-fields';
import { Button } from '@/core/components/button';
import { words } from '@/core/words';

import { runText } from '../../domain/describe/row-texts';
import { moved } from '../../domain/entry/row-changes';
import { BarHead, DoneButton, useRowId } from './_bar-parts';

const { rows } = words;
const OPTIONAL = { placeholder: words.common.optional };

function MoveButtons({ index }: { readonly index: number }): ReactNode {
  const editor = useEditor();
  const segments = useEditorState(({ work }) => work.rows.segment);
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
  const id = useRowId();
  const index = useEditorState(({ work }) =>
    work.rows.segment.findIndex((one) => one.id === id)
  );
  const length = useEditorState(({ typed, work }) =>
    runText(typed['segment-start'], typed['segment-end'], work.stationStyle)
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
  const editor = useEditor();
  const bar = useEditorState((state) => state.bar);
  const size = useWithDepth(['segment-width'], 'segment-depth');
  const byRate = size.length === 1;
  if (bar === null) return null;

  return (
    <>
      <Head />
      <FieldRow
        names={['segment-start', 'segment-end']}
        trailing={
          !bar.more && (
            <Button
              testID="segment-more"
              label={rows.more}
              glyph="more"
              round
              onPress={() => editor.edit({ bar: { ...bar, more: true } })}
            />
          )
        }
      />
      <FieldRow names={size} trailing={<DoneButton kind="segment" />} />
      {bar.more && (
        <FieldRow
          names={[
            'segment-label',
            'segment-endWidth',
            ...(byRate ? (['segment-rate'] as const) : []),
          ]}
          options={
            byRate
              ? undefined
              : { 'segment-label': OPTIONAL, 'segment-endWidth': OPTIONAL }
          }
        />
      )}
    </>
  );
}
