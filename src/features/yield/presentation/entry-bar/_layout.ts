import type { ReactNode } from 'react';

import type { FieldOptions } from '@/calculation/presentation/form/form-field';

import type { OfBar } from '../../domain/kinds/kind';
import type { BarValues } from '../../domain/record/rows';
import type { YieldEditor } from '../use-yield';

export type Line = readonly (keyof BarValues)[];

/** What one kind of row puts in the bar, from the top down. */
export interface BarLayout {
  readonly offers?: ReactNode;
  /** In the head, before Remove and Close. */
  readonly actions?: ReactNode;
  readonly lead?: ReactNode;
  readonly lines: OfBar<readonly Line[]>;
  /** The line that Done ends, if not the first. */
  readonly doneAt?: number;
  readonly options?: (editor: YieldEditor) => Record<string, FieldOptions>;
  /** On the first line, after its fields. */
  readonly beside?: ReactNode;
  /** Optional fields, which wait behind a button. */
  readonly extras?: Line;
}
