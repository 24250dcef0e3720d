// How format 2 worked out what was paved, from its segments, checks and the
// answers to where each run stopped. Only the conversion still reads it so.

export interface OldSegment {
  readonly id: string;
  readonly startStaFt: number;
  readonly endStaFt: number | null;
  readonly spreadRateLbSy: number | null;
  readonly label: string;
}

export interface OldCheck {
  readonly id: string;
  readonly order: number;
  readonly segmentId: string;
  readonly stationFt: number;
}

interface OldEnd {
  readonly id: string;
  readonly at: 'check' | 'planned' | 'station' | 'none';
  readonly stationFt: number | null;
}

export interface Run {
  readonly segment: OldSegment;
  readonly sign: number;
  readonly end: OldEnd | undefined;
  /** The checks that fitted it, in order. */
  readonly checks: OldCheck[];
  extent: 'whole' | 'stopped' | 'open' | 'unreached' | 'unknown';
  /** How far it counted. */
  endStaFt: number;
}

function checkedFt({ checks }: Run): number | null {
  return checks.at(-1)?.stationFt ?? null;
}

function along({ segment, sign }: Run, stationFt: number): number {
  return sign * (stationFt - segment.startStaFt);
}

function carriesOn(before: Run | undefined, run: Run | undefined): boolean {
  if (!before || !run || before.sign !== run.sign) return false;
  const { endStaFt, label } = before.segment;
  const { startStaFt } = run.segment;
  return endStaFt === null
    ? startStaFt === checkedFt(before) && label === run.segment.label
    : startStaFt === endStaFt;
}

function answeredFt(run: Run): number | null {
  const { end, segment } = run;
  if (!end) return null;
  const checked = checkedFt(run);
  const stationFt = {
    planned: segment.endStaFt,
    check: (end.stationFt ?? checked) === checked ? checked : null,
    station: end.stationFt,
    none: segment.startStaFt,
  }[end.at];
  const sound =
    stationFt !== null &&
    along(run, stationFt) >= along(run, checked ?? segment.startStaFt);
  return sound ? stationFt : null;
}

/** Whether a run goes straight on into road that is known to be paved. */
function leadsOn(runs: readonly Run[], index: number): boolean {
  const next = runs[index + 1];
  if (!next || !carriesOn(runs[index], next)) return false;
  const paved = next.checks.length > 0 || (next.end && next.end.at !== 'none');
  return paved || leadsOn(runs, index + 1);
}

function extentOf(
  runs: readonly Run[],
  run: Run,
  finished: boolean
): Run['extent'] {
  const index = runs.indexOf(run);
  const current = runs.findLastIndex(({ checks }) => checks.length > 0);
  const { startStaFt, endStaFt: planned } = run.segment;
  const [answer, checked] = [answeredFt(run), checkedFt(run)];
  if (answer === startStaFt) return 'unreached';
  if (answer !== null) return answer === planned ? 'whole' : 'stopped';
  if (run.end) return 'unknown';
  if (planned !== null && (leadsOn(runs, index) || checked === planned))
    return 'whole';

  const left = index < current || (finished && current >= 0);
  if (checked !== null)
    return planned === null ? 'open' : left ? 'unknown' : 'whole';

  const previous = runs[index - 1];
  const continues = carriesOn(previous, run);
  const gap =
    previous &&
    along(previous, previous.endStaFt) < along(previous, startStaFt);
  if (continues && gap) return 'unreached';
  if (finished && current < 0 && previous && previous.extent !== 'whole')
    return 'unknown';
  if (left) return continues || index < current ? 'unknown' : 'unreached';
  if (planned === null) return finished ? 'unknown' : 'open';
  return 'whole';
}

export function runsOf(
  segments: readonly OldSegment[],
  checks: readonly OldCheck[],
  ends: readonly OldEnd[],
  finished: boolean,
  firstSign: number
): Run[] {
  let sign = firstSign;
  const runs = segments.map((segment): Run => {
    const { id, startStaFt, endStaFt } = segment;
    const end = ends.find((one) => one.id === id);
    const toward =
      endStaFt ??
      checks.find((one) => one.segmentId === id && one.stationFt !== startStaFt)
        ?.stationFt ??
      end?.stationFt ??
      null;
    if (toward !== null) sign = toward < startStaFt ? -1 : 1;
    return {
      segment,
      sign,
      end,
      checks: [],
      extent: 'open',
      endStaFt: startStaFt,
    };
  });

  let current = 0;
  for (const check of checks) {
    const index = runs.findIndex(
      ({ segment }) => segment.id === check.segmentId
    );
    const run = runs[index];
    if (!run || index < current) continue;
    const { startStaFt, endStaFt } = run.segment;
    const feet = along(run, check.stationFt);
    const fits =
      feet >= along(run, checkedFt(run) ?? startStaFt) &&
      (endStaFt === null || feet <= along(run, endStaFt));
    if (!fits) continue;
    run.checks.push(check);
    current = index;
  }

  for (const run of runs) {
    const { startStaFt, endStaFt } = run.segment;
    run.extent = extentOf(runs, run, finished);
    run.endStaFt =
      (run.extent === 'whole' ? endStaFt : answeredFt(run)) ??
      checkedFt(run) ??
      startStaFt;
  }
  return runs;
}
