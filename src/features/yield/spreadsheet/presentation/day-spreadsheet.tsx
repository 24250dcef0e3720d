import { okAsync } from 'neverthrow';
import type { ReactNode } from 'react';

import { titleOf } from '@/calculation/domain/calculation';
import { dotted } from '@/core/helpers/lists';
import { words } from '@/core/words';

import { useYieldEditor } from '../../presentation/use-yield';
import { SpreadsheetButtons } from './_buttons';

/** Hands the open calculation to a spreadsheet. */
export function DaySpreadsheet(): ReactNode {
  const { createdAt } = useYieldEditor().store.getState().identity;
  return (
    <SpreadsheetButtons
      ids={{ copy: 'copy-table', file: 'share-csv' }}
      labels={words.spreadsheet.day}
      readOthers={() => okAsync([])}
      nameOf={({ inputs: { values } }) =>
        dotted([values.job, titleOf({ ...values, tool: 'yield', createdAt })])
      }
    />
  );
}
