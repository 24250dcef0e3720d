import type { ResultAsync } from 'neverthrow';
import type { ReactNode } from 'react';

import type { Fault } from '@/core/faults';
import { requiredContext } from '@/core/helpers/required-context';

import type { Outcome } from '../../domain/outcome';
import type { Additions } from '../../domain/report/blocks';
import type { Identity } from '../editor/editor';

/** The parts of an editor's screen that its tool supplies. */
export interface Slots {
  /** The form. */
  readonly children: ReactNode;
  /** Pinned between the form and the results. */
  readonly entryBar?: ReactNode;
  /** More fields beside the title and notes. */
  readonly details?: ReactNode;
  /** More figures, under the calculation's own. */
  readonly results?: ReactNode;
  /** What other records add to a report, once they are read. */
  reportBlocks?(
    outcome: Outcome,
    identity: Identity
  ): ResultAsync<Additions, Fault>;
  /** More ways to hand over, among those that are gathered. */
  readonly actions?: ReactNode;
}

export const [SlotsContext, useSlots] = requiredContext<Slots>('the slots');
