import type { Bar } from '@/calculation/domain/draft';
import { createParser } from '@/calculation/domain/field-parser';
import { formValueOf } from '@/calculation/domain/form-values';
import { problemsOf, type Validation } from '@/calculation/domain/outcome';
import { mapValues } from '@/core/helpers/records';

import type { Analysis } from '../analysis';
import {
  BAR_FIELDS,
  type BarValues,
  isRowKind,
  type RowKind,
} from '../record/rows';
import { KINDS } from '.';
import type { Kind, RowTarget } from './kind';

export interface BarReading extends Validation {
  /** Null until the bar's fields make a valid row. */
  readonly propose: ReturnType<Kind['read']>;
}

export function kindOf({ kind }: Pick<Bar, 'kind'>): RowKind {
  if (!isRowKind(kind)) throw new Error(`No kind of row is named ${kind}`);
  return kind;
}

/** The bar as it opens on a row, and the values that its fields start with. */
export function openedBar(
  analysis: Analysis,
  target: RowTarget,
  under: Bar['under'] = null
): { readonly bar: Bar; readonly barValues: Partial<BarValues> } {
  const { kind, id = null, given } = target;
  const values = KINDS[kind].prefill(analysis, target);
  const prefill: Bar['prefill'] = mapValues(BAR_FIELDS, (field, name) =>
    String(formValueOf(field, values[name], analysis.inputs.stationStyle))
  );
  return {
    bar: { kind, rowId: id, prefill, submitted: false, under },
    barValues: { ...prefill, ...given },
  };
}

export function readBar(
  analysis: Analysis,
  bar: Bar,
  barValues: BarValues,
  typing: string | null
): BarReading {
  const { values, stationStyle } = analysis.inputs;
  const { read, skipped, interpret, again } = KINDS[kindOf(bar)];
  const parser = createParser(BAR_FIELDS, {
    values: {
      ...values,
      ...barValues,
      ...interpret?.(barValues, analysis, bar.prefill),
    },
    stationStyle,
    // Done has said that the text is complete.
    typing: bar.submitted ? null : typing,
  });

  const propose = read(parser, analysis, bar.rowId);
  return {
    fields: parser.fields,
    issues: parser.issues,
    skipped: skipped?.(barValues, bar.prefill),
    again: bar.rowId ? undefined : again?.(analysis),
    propose: problemsOf(parser).length === 0 ? propose : null,
  };
}
