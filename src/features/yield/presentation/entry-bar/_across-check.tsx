import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/core/components/button';
import { HStack } from '@/core/components/layout';
import { Toggle } from '@/core/components/toggle';
import { words } from '@/core/words';
import { shortStation } from '@/roadway/stations';

import { checkToChoose } from '../../domain/kinds/side-of-check';
import { countBefore } from '../../domain/record/log';
import type { RowKind } from '../../domain/record/rows';
import { movableRow, moveAcross } from '../commands/rows';
import { useBar, useYieldEditor } from '../use-yield';

/** For a new row: the side of the last check that it counts on. */
export function SideOfCheck(): ReactNode {
  const editor = useYieldEditor();
  const check = useBar(checkToChoose);
  const before = useBar(
    (_analysis, _id, values) => values['row-side'] === 'before'
  );
  return (
    check && (
      <Toggle
        id="row-side"
        label={words.rows.side}
        values={['before', 'after']}
        labelOf={(side) => words.rows[side](shortStation(check.stationFt))}
        value={before ? 'before' : 'after'}
        onChange={(side) =>
          editor.edit({
            barValues: { 'row-side': side === 'before' ? side : '' },
          })
        }
      />
    )
  );
}

/** For a row in the log: a button for each check beside it. Neither ever changes sides. */
export function AcrossCheck({ kind }: { readonly kind: RowKind }): ReactNode {
  const editor = useYieldEditor();
  const row = useBar(({ inputs }, id) => movableRow(inputs.rows, kind, id));
  const checks = useBar(({ inputs }) => row && inputs.rows.check);
  if (!row || !checks?.[0]) return null;
  const next = countBefore(checks, row.order);
  return (
    <HStack>
      {(
        [
          ['before', next - 1],
          ['after', next],
        ] as const
      ).map(([side, index]) => {
        const check = checks[index];
        return (
          <View key={side} style={HALF}>
            {check && (
              <Button
                testID={`move-${side}-check`}
                label={words.rows[side](shortStation(check.stationFt))}
                pinned
                onPress={() => moveAcross(editor, kind, row.id, check.id)}
              />
            )}
          </View>
        );
      })}
    </HStack>
  );
}

const HALF = { flex: 1 };
