import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useEditorState } from '@/calculation/presentation/editor/editor';
import { FieldRow } from '@/calculation/presentation/form/field-row';
import { Button } from '@/core/components/button';
import { useTokens } from '@/core/tokens';
import { words } from '@/core/words';

import { lengthText } from '../../domain/kinds/segment';
import { moveSegment } from '../commands/section';
import { useAnalysis, useBarValues, useYieldEditor } from '../use-yield';
import { BarHead, DoneButton, MoreButton, useRowId } from './_bar-parts';

const { rows } = words;
const EXTRAS = ['segment-endWidth', 'segment-rate'];
const OPEN_END = { 'segment-end': { placeholder: words.fields.open } };

/** Each arrow keeps its place, so that one never turns into the other. */
function MoveButtons({ index }: { readonly index: number }): ReactNode {
  const editor = useYieldEditor();
  const width = useTokens().size.target;
  const count = useAnalysis(({ inputs }) => inputs.rows.segment.length);
  if (count < 2) return null;
  return (
    [
      ['up', index - 1, rows.moveUp],
      ['down', index + 1, rows.moveDown],
    ] as const
  ).map(([way, to, label]) => (
    <View key={way} style={{ width }}>
      {to >= 0 && to < count && (
        <Button
          testID={`segment-${way}`}
          label={label}
          glyph={way}
          round
          onPress={() => moveSegment(editor, index, to)}
        />
      )}
    </View>
  ));
}

function Head({ children }: { readonly children: ReactNode }): ReactNode {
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
      {children}
    </BarHead>
  );
}

export function SegmentBar(): ReactNode {
  const [asked, setAsked] = useState(false);
  const isNew = useRowId() === null;
  const more = useEditorState(
    ({ bar }) => asked || EXTRAS.some((name) => bar?.prefill[name])
  );
  const reveal = { testID: 'segment-more', onPress: () => setAsked(true) };
  return (
    <>
      <Head>{!more && isNew && <MoreButton {...reveal} />}</Head>
      <FieldRow names={['segment-start', 'segment-end']} options={OPEN_END} />
      <FieldRow
        names={['segment-label', 'segment-width', 'segment-depth']}
        trailing={<DoneButton testID="segment-done" />}
      />
      {more && <FieldRow names={EXTRAS} />}
      {/* An old segment's head is full, with its arrows and Remove. */}
      {!more && !isNew && <Button {...reveal} label={rows.more} pinned />}
    </>
  );
}
