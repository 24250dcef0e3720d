import { words } from '@/core/words';
import { shortStation } from '@/roadway/stations';

import type { Analysis } from '../../analysis';
import { rowWithId, type YieldRows } from '../../record/rows';
import { laneEndOf, type Planned, segmentOf } from '../../road/plan';
import { laneName } from '../../wording/places';
import { mapChanges, type Proposal } from '../kind';

/** The rows with a lane planned from its other end. Moves into it keep their stations. */
export function turnedRound(rows: YieldRows, { lane }: Planned): YieldRows {
  const segment = rows.segment.map((row) => {
    const at = lane.findIndex(({ id }) => id === row.id);
    const one = at < 0 ? undefined : lane.at(-1 - at);
    if (!one) return row;
    return {
      ...segmentOf(one),
      label: lane[0]?.label ?? '',
      startStaFt: one.endStaFt ?? one.startStaFt,
      endStaFt: one.startStaFt,
      widthFt: one.endWidthFt ?? one.widthFt,
      endWidthFt: one.endWidthFt === null ? null : one.widthFt,
    };
  });
  const move = rows.move.map((row) => {
    const named = row.startFt === null && rowWithId(lane, row.segmentId);
    return named ? { ...row, startFt: named.startStaFt } : row;
  });
  return { ...rows, segment, move };
}

/** The same proposal, with the lane turned round whichever way it is answered. */
export function withLaneTurned(
  proposal: Proposal,
  segment: Planned,
  rows: YieldRows
): Proposal {
  return mapChanges(proposal, (change) => ({
    ...change,
    rows: turnedRound({ ...rows, ...change.rows }, segment),
  }));
}

/** The answer that turns a lane round. A lane that the crew started in, or that has road behind it, has none. */
export function turnAnswer(
  segment: Planned,
  analysis: Analysis,
  piecesBefore: number | undefined
): { readonly id: string; readonly label: string } | null {
  const { plan, path } = analysis;
  const { lane } = segment;
  const begun = path.pieces
    .slice(0, piecesBefore)
    .some((piece) => piece.segment.lane === lane);
  if (begun || lane === plan[0]?.lane || !laneEndOf(segment)) return null;
  return {
    id: 'lane-turned',
    label: words.gate.otherWay(
      laneName(segment, analysis),
      shortStation(lane[0]?.startStaFt ?? 0)
    ),
  };
}
