import type { Result } from 'neverthrow';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useFormValues } from '@/calculation/presentation/editor/form';
import type { Fault } from '@/core/faults';

import type { Day } from '../../domain/hand-over/job/day';
import { useYieldEditor } from '../use-yield';
import { type JobStore, keyOf } from './job-store';

/** Time for the first result to paint, or for the next letter of a name. */
const LOAD_DELAY_MS = 200;

/** Reads the saved days of the calculation's job. Undefined until they are in. */
export function useSavedDays(
  jobs: JobStore
): Result<readonly Day[], Fault> | undefined {
  const { form } = useYieldEditor();
  const key = useFormValues(form, keyOf);
  useEffect(() => {
    if (key === null) return;
    const timer = setTimeout(() => jobs.load(form.getValues()), LOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [form, jobs, key]);
  return useStore(jobs.store, (saved) => saved[key ?? '']);
}
