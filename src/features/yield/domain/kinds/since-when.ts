import { format } from '@/calculation/domain/format';
import { words } from '@/core/words';
import { inFull } from '@/roadway/rounding';
import { shortStation, stationKeys } from '@/roadway/stations';

import { type Analysis, isBegun, isFinished, segmentInHand } from '../analysis';
import { CHANGED } from '../record/move';
import type { Segment } from '../record/segment';
import type { Proposal, RowQuestion } from './kind';
import type { Mat } from './mat-change';
import { MOVE } from './move';

const text = words.road.since;
const { units } = words;

const MEASURES = [
  { key: 'widthFt', field: 'change-width', unit: units.ft },
  { key: 'depthIn', field: 'change-depth', unit: units.in },
  { key: 'spreadRateLbSy', field: 'change-rate', unit: units.lbSy },
] as const;

function commonRateOf({ params }: Analysis): number | null {
  return params?.method === 'spreadRate' ? params.rateLbSy : null;
}

/**
 * Mid-shift, a new width, depth or rate under the crew may mend a slip or be for
 * the road to come. Null where the log has no road that it would change.
 */
export function sinceWhen(
  before: Analysis,
  segment: Segment,
  after: Analysis,
  correcting: Proposal
): RowQuestion | null {
  const { crew, pieces } = before.path;
  const laying = [segmentInHand(before), crew?.segment].find(
    (one) => one?.id === segment.id
  );
  const [was, is] = [commonRateOf(before), commonRateOf(after)];
  // The record's rate is also that of road which the crew has left.
  const common = was !== is && pieces.length > 0 && !isFinished(before);
  const begun =
    isBegun(before) &&
    (laying === crew?.segment || (before.forecast?.sinceCheck ?? 0) > 0);
  if (!laying || !(common || begun)) return null;
  const matOf = (one: Segment, rate: number | null): Mat => ({
    ...one,
    spreadRateLbSy: common ? rate : (one.spreadRateLbSy ?? rate),
  });
  const [old, now] = [matOf(laying, was), matOf(segment, is)];
  const later = !common && laying.index > 0;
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
  const leftFt = MOVE.prefill(before, { kind: 'move' })['move-left'];
  const from =
    typeof leftFt === 'number'
      ? stationKeys(leftFt, before.inputs.stationStyle)
      : '';
  return {
    title: text.title(
      said(now),
      later ? shortStation(segment.startStaFt) : undefined
    ),
    message: text.message(said(old)),
    answers: [
      { id: 'since-start', label: text.always, change: correcting },
      {
        id: 'since-station',
        label: text.later,
        change: { rows: {} },
        opens: {
          kind: 'move',
          given: { 'move-segment': CHANGED, 'change-from': from, ...given },
        },
      },
    ],
    cancel: words.common.keep(said(old)),
  };
}
