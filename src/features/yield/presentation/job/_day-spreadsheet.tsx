import { okAsync } from 'neverthrow';
import type { ReactNode } from 'react';

import { titleOf } from '@/calculation/domain/calculation';
import { dotted } from '@/core/helpers/lists';
import { words } from '@/core/words';

import { useYieldEditor } from '../use-yield';
import { SpreadsheetButtons } from './_spreadsheet-buttons';

/** Hands the open calculation to a spreadsheet. */
export function DaySpreadsheet(): ReactNode {
  const editor = useYieldEditor();
  const { createdAt } = editor.store.getState().identity;
  return (
    <SpreadsheetButtons
      ids={{ copy: 'copy-table', file: 'share-csv' }}
      labels={words.spreadsheet.day}
      readOthers={() => okAsync([])}
      nameOf={({ inputs: { values } }) =>
        dotted([values.job, titleOf(editor.tool, values, createdAt)])
      }
    />
  );
}
