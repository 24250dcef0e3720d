import type { StoredValues } from '@/calculation/domain/calculation';
import { field, stored } from '@/calculation/domain/fields';
import { sortableDateOf } from '@/core/helpers/dates';
import { words } from '@/core/words';
import { MOST_CHARACTERS } from '@/roadway/limits';

export const JOB_FIELDS = {
  job: stored('job', field.text(words.job.label, MOST_CHARACTERS.title)),
  pavingDate: stored('pavingDate', field.hidden()),
};

export function jobDefaults(createdAt: string): StoredValues {
  return { pavingDate: sortableDateOf(createdAt) };
}
