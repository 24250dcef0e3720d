import type { ReactNode } from 'react';

import { requiredContext } from '@/core/helpers/required-context';

/** The parts of an editor's screen that its tool supplies. */
export interface Slots {
  /** The form. */
  readonly children: ReactNode;
  /** Pinned between the form and the results. */
  readonly entryBar?: ReactNode;
  /** More fields beside the title and notes. */
  readonly details?: ReactNode;
  /** More buttons beside the reports. */
  readonly actions?: ReactNode;
}

export const [SlotsContext, useSlots] = requiredContext<Slots>('the slots');
