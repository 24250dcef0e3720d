import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/core/components/button';
import { HStack } from '@/core/components/layout';
import { words } from '@/core/words';
import { shortStation } from '@/roadway/stations';

import { countBefore, type LoggedKind } from '../../domain/record/log';
import { moveAcross } from '../commands/rows';
import { useAnalysis, useYieldEditor } from '../use-yield';
import { useRowId } from './_bar-parts';

/** For a row in the log: a button for each check beside it. Neither ever changes sides. */
export function AcrossCheck({
  kind,
}: {
  readonly kind: LoggedKind;
}): ReactNode {
  const editor = useYieldEditor();
  const id = useRowId();
  const rows = useAnalysis(({ inputs }) => inputs.rows);
  const row = rows[kind].find((one) => one.id === id);
  if (!row || rows.check.length === 0) return null;
  const next = countBefore(rows.check, row.order);
  return (
    <HStack>
      {(
        [
          ['before', next - 1],
          ['after', next],
        ] as const
      ).map(([side, index]) => {
        const check = rows.check[index];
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
