import { format } from '@/calculation/domain/format';
import { words } from '@/core/words';
import { inFull } from '@/roadway/rounding';
import { stationKeys } from '@/roadway/stations';

import { type Analysis, isFinished } from '../analysis';
import { NEW_SEGMENT } from '../record/move';
import type { Segment } from '../record/segment';
import type { Proposal, RowQuestion } from './kind';
import { MOVE } from './move';

const text = words.road.since;
const { units } = words;

const MEASURES = [
  { key: 'widthFt', field: 'move-width', unit: units.ft },
  { key: 'depthIn', field: 'move-depth', unit: units.in },
  { key: 'spreadRateLbSy', field: 'move-rate', unit: units.lbSy },
] as const;

type Mat = Pick<Segment, (typeof MEASURES)[number]['key']>;

/** What goes down in a segment, with the record's rate where it has none of its own. */
export function matOf(segment: Segment, { params }: Analysis): Mat {
  const common = params?.method === 'spreadRate' ? params.rateLbSy : null;
  return { ...segment, spreadRateLbSy: segment.spreadRateLbSy ?? common };
}

/**
 * Mid-shift, a new width, depth or rate under the crew may mend a slip or be for
 * the road to come. Null where the log has no road that it would change.
 * With no `correcting`, the change is made already, and stands unless it is for later.
 */
export function sinceWhen(
  before: Analysis,
  now: Mat,
  correcting?: Proposal
): RowQuestion | null {
  const { crew, pieces } = before.path;
  const paved = pieces.some(({ segment }) => segment === crew?.segment);
  if (!crew || !paved || isFinished(before)) return null;
  const old = matOf(crew.segment, before);
  const changed = MEASURES.filter(
    ({ key }) => old[key] && now[key] && old[key] !== now[key]
  );
  if (!changed[0]) return null;
  const said = (mat: Mat): string =>
    changed
      .map(({ key, unit }) => format.input(mat[key] ?? 0, unit))
      .join(' and ');
  const given = Object.fromEntries(
    changed.map(({ key, field }) => [field, inFull(now[key] ?? 0)])
  );
  // A change of width or rate goes on from where it left off.
  const left = MOVE.prefill(before, { kind: 'move' })['move-left'];
  const start =
    typeof left === 'number'
      ? stationKeys(left, before.inputs.stationStyle)
      : '';
  return {
    title: text.title(said(now)),
    message: text.message(said(old)),
    answers: [
      ...(correcting
        ? [{ id: 'since-start', label: text.always, change: correcting }]
        : []),
      {
        id: 'since-station',
        label: text.later,
        change: { rows: {} },
        opens: {
          kind: 'move',
          given: { 'move-segment': NEW_SEGMENT, 'move-start': start, ...given },
        },
      },
    ],
    cancel: correcting ? words.common.cancel : text.always,
  };
}
