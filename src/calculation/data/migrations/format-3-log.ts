import * as z from 'zod/mini';

import { type Run, runsOf } from './format-3-runs';

const CONSTANT = '00000000-0000-0000-0000-000000000000';
/** Each old place in the log is multiplied by this, to leave room for moves. */
export const ROOM = 256;

const maybeNumber = z.nullable(z.number());
const logged = z.looseObject({ id: z.string(), order: z.number() });

export const oldRowsSchema = z.object({
  segment: z.array(
    z.looseObject({
      id: z.string(),
      startStaFt: z.number(),
      endStaFt: maybeNumber,
      spreadRateLbSy: maybeNumber,
      label: z.string(),
    })
  ),
  ticket: z.array(logged),
  deduction: z.array(logged),
  // A draft from format 1 has no list of extra areas.
  area: z._default(
    z.array(
      z.extend(logged, { depthIn: maybeNumber, spreadRateLbSy: maybeNumber })
    ),
    []
  ),
  check: z.array(
    z.extend(logged, { segmentId: z.string(), stationFt: z.number() })
  ),
  runEnd: z.array(
    z.object({
      id: z.string(),
      at: z.enum(['check', 'planned', 'station', 'none']),
      stationFt: maybeNumber,
    })
  ),
});
type OldRows = z.infer<typeof oldRowsSchema>;

/** What a record or a draft says beside its rows. */
export interface Shift {
  readonly constant: boolean;
  /** The Constant stations. Null while there is no start. */
  readonly stations: { startStaFt: number; endStaFt: number | null } | null;
  readonly down: boolean;
  readonly finished: boolean;
  /** Not marked finished, yet it gave a yield that would now be asked about. */
  readonly final: boolean;
  readonly byDepth: boolean;
}

type Cells = Readonly<Record<string, unknown>> & { readonly id: string };

/** Where the crew left a run, as a move or the finish says it. */
function stopOf(run: Run | undefined, runs: readonly Run[]) {
  if (!run)
    return {
      stationFt: runs[0]?.segment.startStaFt ?? 0,
      standing: 'inPlan',
      followsId: 'start',
    };
  const { segment, sign, extent, endStaFt, checks } = run;
  const past = (endStaFt - (segment.endStaFt ?? endStaFt)) * sign > 0;
  // Past its end, the new rules would read on in a segment that starts there.
  const taken = runs.some(
    (other) =>
      other.sign === sign && other.segment.startStaFt === segment.endStaFt
  );
  const unsure = extent === 'unknown' || (past && taken);
  const check = checks.at(-1);
  const atCheck = check?.stationFt === endStaFt;
  if (extent === 'whole' && !atCheck)
    return { stationFt: endStaFt, standing: 'atEnd', followsId: segment.id };
  return {
    stationFt: endStaFt,
    standing: unsure ? 'unconfirmed' : past ? 'pastPlan' : 'inPlan',
    followsId: atCheck ? check.id : null,
  };
}

/** The runs that the crew is known to have been on, in order. */
function visited(runs: readonly Run[], finished: boolean): Run[] {
  const paved = runs.filter(
    ({ extent, checks }) => extent !== 'unreached' || checks.length > 0
  );
  if (finished) return paved;
  const known = runs.findLastIndex(
    ({ checks, end }) => end || checks.length > 0
  );
  const through = paved.filter((run) => runs.indexOf(run) <= known);
  const next =
    known < 0 || runs[known]?.end ? paved[through.length] : undefined;
  return next ? [...through, next] : through;
}

function goesStraightOn(before: Run, run: Run, runs: readonly Run[]): boolean {
  const { label, startStaFt } = run.segment;
  return (
    runs[runs.indexOf(before) + 1] === run &&
    before.extent === 'whole' &&
    before.sign === run.sign &&
    before.endStaFt === startStaFt &&
    (label === '' || label === before.segment.label) &&
    // With nothing logged in it, only a move says that the crew got there.
    (run.checks.length > 0 || run.end !== undefined)
  );
}

/** Format 2's rows as a log that traces the same road. */
export function asLog(rows: OldRows, shift: Shift): Record<string, Cells[]> {
  const { constant, stations, down } = shift;
  const segments = !constant
    ? rows.segment
    : stations
      ? [{ id: CONSTANT, ...stations, spreadRateLbSy: null, label: '' }]
      : [];
  const runs = runsOf(
    segments,
    rows.check,
    rows.runEnd,
    shift.finished,
    down ? -1 : 1
  );
  const runOf = (id: string | undefined): Run | undefined =>
    runs.find(({ checks }) => checks.some((check) => check.id === id));
  const asPlanned =
    rows.check.length === 0 && runs.every(({ extent }) => extent === 'whole');
  const finished = shift.finished || (shift.final && rows.check.length === 0);
  const path = asPlanned ? [] : visited(runs, finished);

  const { ticket, deduction, area, check } = rows;
  const newest = Math.max(
    0,
    ...[...ticket, ...deduction, ...area, ...check].map(({ order }) => order)
  );
  const move = path.flatMap((run, index) => {
    const before = path[index - 1];
    if (before ? goesStraightOn(before, run, runs) : run === runs[0]) return [];
    const next = path.slice(index).flatMap(({ checks }) => checks)[0];
    return {
      id: `after ${before?.segment.id ?? 'start'}`,
      order: ((next?.order ?? newest + 1) - 1) * ROOM + index + 1,
      ...stopOf(before, runs),
      segmentId: run.segment.id,
      startFt: null,
      causeId: null,
      skips: null,
    };
  });
  const stop = asPlanned
    ? { stationFt: null, standing: 'inPlan', followsId: null }
    : stopOf(path.at(-1), runs);
  const awaited = path.at(-1)?.extent === 'unknown';
  const spaced = <Row extends { order: number }>(row: Row): Row => ({
    ...row,
    order: row.order * ROOM,
  });

  return {
    segment: rows.segment.map((one) => {
      const run = runs.find(({ segment }) => segment === one);
      return { ...one, direction: (run?.sign ?? 1) < 0 ? 'down' : 'up' };
    }),
    ticket: ticket.map(spaced).map((one) => ({ ...one, entered: one.order })),
    deduction: deduction.map(spaced),
    // An area was laid like the run whose check counted it, own rate and all.
    area: area.map((one) => {
      const counting = check.find(({ order }) => order > one.order);
      const like = (runOf((counting ?? check.at(-1))?.id) ?? runs[0])?.segment;
      const rate = shift.byDepth && one.depthIn ? null : like?.spreadRateLbSy;
      return {
        ...spaced(one),
        spreadRateLbSy: one.spreadRateLbSy ?? rate ?? null,
        segmentId: like?.id ?? null,
      };
    }),
    check: check.map(spaced).map(({ segmentId: _segmentId, ...one }) => ({
      ...one,
      entered: one.order,
      standing: runOf(one.id) || runs.length === 0 ? 'inPlan' : 'unconfirmed',
      unlaid: null,
      totalBefore: null,
    })),
    move,
    finish: finished || awaited ? [{ id: 'finish', ...stop }] : [],
  };
}
