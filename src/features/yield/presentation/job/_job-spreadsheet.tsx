import type { ReactNode } from 'react';

import { HStack } from '@/core/components/layout';
import { words } from '@/core/words';

import { dayLinesOf } from '../../domain/hand-over/spreadsheet/sheet';
import { SpreadsheetButtons } from './_spreadsheet-buttons';
import type { JobStore } from './job-store';

/** Hands every day of the job to a spreadsheet. */
export function JobSpreadsheet({
  jobs,
}: {
  readonly jobs: JobStore;
}): ReactNode {
  return (
    <HStack>
      <SpreadsheetButtons
        ids={{ copy: 'copy-job-table', file: 'share-job-csv' }}
        labels={words.spreadsheet.job}
        readOthers={({ inputs }) => jobs.read(inputs.values, dayLinesOf)}
        nameOf={({ inputs }) => words.spreadsheet.jobFile(inputs.values.job)}
        pinned
      />
    </HStack>
  );
}
