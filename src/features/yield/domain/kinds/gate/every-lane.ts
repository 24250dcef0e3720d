import { grouped } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { shortStation } from '@/roadway/stations';

import type { Analysis } from '../../analysis';
import { SKIPS } from '../../record/move';
import { upsert } from '../../record/rows';
import { type Gap, gapsIn } from '../../road/gaps';
import { overlaps } from '../../road/pieces';
import { laneName } from '../../wording/places';
import { mapChanges, type Proposal, type RowChange } from '../kind';
import { analysisAfter } from './trial';

const text = words.gate.everyLane;
const ROAD_KINDS = ['segment', 'check', 'move', 'finish'] as const;

/** The first gap, not yet asked about or filled in, that another lane's road goes over. */
function gapInDoubt({ path, road }: Analysis): Gap | undefined {
  const lanes = [...grouped(road.pieces, ({ segment }) => segment.lane)];
  const isCovered = (gap: Gap, own: boolean): boolean =>
    lanes.some(
      ([lane, pieces]) =>
        (lane === gap.left.segment.lane) === own &&
        pieces.some((piece) => overlaps(piece, gap))
    );
  return gapsIn(path.points).find(
    (gap) =>
      gap.move.skips === null && isCovered(gap, false) && !isCovered(gap, true)
  );
}

function asked(before: Analysis, change: RowChange): Proposal {
  const { rows } = before.inputs;
  const { move = rows.move } = change.rows;
  const sameRoad = ROAD_KINDS.every(
    (kind) => (change.rows[kind] ?? rows[kind]) === rows[kind]
  );
  if (sameRoad || move.length === 0) return change;
  const after = analysisAfter(before, change);
  const gap = gapInDoubt(after);
  if (!gap) return change;
  const lane = laneName(gap.left.segment, after);
  return {
    title: text.title(shortStation(gap.fromFt), shortStation(gap.toFt)),
    message: text.message(lane),
    answers: SKIPS.map((skips) => ({
      id: `skips-${skips}`,
      label: text[skips],
      change: asked(before, {
        ...change,
        rows: { ...change.rows, move: upsert(move, { ...gap.move, skips }) },
      }),
    })),
    cancel: words.common.cancel,
  };
}

/** A bridge stops every lane, and a side street may stop only one. Each skip is asked about once. */
export function askingEveryLane(
  analysis: Analysis,
  proposal: Proposal
): Proposal {
  return mapChanges(proposal, (change) => asked(analysis, change));
}
