import type { Summary } from '@/calculation/domain/calculation';
import { basisOf } from '@/calculation/domain/material/notes';
import { problemsOf } from '@/calculation/domain/outcome';
import { words } from '@/core/words';

import { type Analysis, countedOf } from '../../analysis';
import { pavingDateOf } from './filing';

/** A comparison in which everything is known, so that it can be added. */
export interface Quantities {
  readonly areaSf: number;
  readonly theoretical: number;
  readonly net: number;
}

export type DayIdentity = Pick<Summary, 'id' | 'createdAt'>;

/** What a job needs to know of one of its calculations. */
export interface Day extends DayIdentity {
  /** Blank where the record is too damaged to tell, so that it comes first. */
  readonly date: string;
  readonly title: string;
  /** Null where there is nothing to count yet, or there is a problem. */
  readonly counted: Quantities | null;
  /** Mid-shift: the station that it counts to, and the net entered since. */
  readonly unfinished: {
    readonly stationFt: number | null;
    readonly leftOut: number;
  } | null;
  /** Why it cannot be added. There is no total that would leave it out. */
  readonly problem: string | null;
  /** Such as "at 92.5 % density". */
  readonly basis: string | null;
}

function quantitiesOf(analysis: Analysis): Quantities | null {
  const counted = countedOf(analysis);
  if (counted === null) return null;
  const { areaSf, theoretical, net } = counted;
  return areaSf === null || theoretical === null || net === null
    ? null
    : { areaSf, theoretical, net };
}

/** Nothing is placed or, mid-shift, no check says how far it went. */
function isWaiting({ parser, placed, stage, inputs }: Analysis): boolean {
  const checks = inputs.rows.check;
  if (stage !== 'whole' && checks.length === 0) return true;
  return placed.totals.byTicket
    ? placed.gross === null
    : parser.isBlank('total') && checks.length === 0;
}

/** A blank field is no problem until there is material that it keeps out. */
function problemOf(analysis: Analysis): string | null {
  const [first] = problemsOf(analysis.parser);
  if (!first) return analysis.stage === 'unsaid' ? words.job.unsaid : null;
  const named = words.common.named(first.label, first.message);
  if (first.kind === 'invalid') return named;
  if (isWaiting(analysis) || quantitiesOf(analysis)) return null;
  return first.filled ? named : words.editor.enter(first.label);
}

export function dayOf(analysis: Analysis, { id, createdAt }: DayIdentity): Day {
  const { inputs, params, placed, stage } = analysis;
  const problem = problemOf(analysis);
  const counted = problem === null ? quantitiesOf(analysis) : null;
  return {
    id,
    createdAt,
    counted,
    problem,
    date: pavingDateOf(inputs.values, createdAt),
    title: inputs.values.title.trim(),
    unfinished:
      stage === 'paving'
        ? {
            stationFt: counted && (inputs.rows.check.at(-1)?.stationFt ?? null),
            leftOut: Math.max(0, (placed.net ?? 0) - (counted?.net ?? 0)),
          }
        : null,
    basis: basisOf(params),
  };
}

export function damagedDay(id: string, summary: Summary | null): Day {
  return {
    id,
    counted: null,
    unfinished: null,
    basis: null,
    createdAt: summary?.createdAt ?? '',
    date: summary ? pavingDateOf(summary.inputs, summary.createdAt) : '',
    title: summary?.title.trim() ?? '',
    problem: words.job.damaged,
  };
}

/** Paving order: by date, and then by which was made first. */
export function byDate(one: Day, other: Day): number {
  const [a = '', b = ''] = [one, other].map(
    ({ date, createdAt, id }) => `${date} ${createdAt} ${id}`
  );
  return Number(a > b) - Number(a < b);
}
