import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/core/components/button';
import { useTokens } from '@/core/tokens';
import { words } from '@/core/words';

import { rowWithId } from '../../domain/record/rows';
import { moveSegment } from '../commands/section';
import { useBar, useYieldEditor } from '../use-yield';
import type { BarLayout } from './_layout';

const { rows } = words;

/** Each arrow keeps its place, so that one never turns into the other. */
function Arrows(): ReactNode {
  const editor = useYieldEditor();
  const width = useTokens().size.target;
  const index = useBar(({ plan }, id) => rowWithId(plan, id)?.index);
  const count = useBar(({ plan }) => plan.length);
  if (index === undefined || count < 2) return null;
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

export const SEGMENT_BAR: BarLayout = {
  actions: <Arrows />,
  lines: () => [
    ['segment-start', 'segment-end'],
    ['segment-label', 'segment-width', 'segment-depth'],
  ],
  doneAt: 1,
  options: () => ({ 'segment-end': { placeholder: words.fields.open } }),
  extras: ['segment-endWidth', 'segment-rate'],
};
