import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/core/components/button';
import { HStack } from '@/core/components/layout';
import { words } from '@/core/words';
import { shortStation } from '@/roadway/stations';

import { countBefore, type LoggedKind, movedInLog } from '../../domain/log';
import { changeRows, mayMoveOn } from '../bar-commands';
import { useAnalysis, useYieldEditor, type YieldEditor } from '../use-yield';
import { useRowId } from './bar-parts';

/** Moves a row to the other side of a check. */
export function moveAcross(
  editor: YieldEditor,
  kind: LoggedKind,
  id: string,
  checkId: string
): void {
  if (!mayMoveOn(editor)) return;
  const { rows } = editor.store.getState();
  const from = rows[kind].find((row) => row.id === id);
  const past = rows.check.find((row) => row.id === checkId);
  if (!from || !past) return;
  const side = words.rows[from.order > past.order ? 'before' : 'after'](
    shortStation(past.stationFt)
  );
  changeRows(
    editor,
    { rows: movedInLog(rows, from.order, past.order) },
    words.rows.moved(words.rows.name[kind]),
    side
  );
}

/** For a row in the log: a button for each check beside it. Neither ever changes sides. */
export function MoveAcross({ kind }: { readonly kind: LoggedKind }): ReactNode {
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
