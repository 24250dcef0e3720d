import type { ReactNode } from 'react';

import { JobName } from './_job-name';
import { PavingDate } from './_paving-date';
import type { JobStore } from './job-store';
import { useSavedDays } from './use-saved-days';

/** The job and the date. The job's other days are read ahead of the results. */
export function JobFields({ jobs }: { readonly jobs: JobStore }): ReactNode {
  useSavedDays(jobs);
  return (
    <>
      <JobName />
      <PavingDate />
    </>
  );
}
