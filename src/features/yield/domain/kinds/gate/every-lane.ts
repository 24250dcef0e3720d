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

function isUnanswered({ move }: Gap): boolean {
  return move.skips === null;
}

/** A gap that is still open in its own lane, where another lane's road goes over it. */
function isInDoubt(gap: Gap, { road }: Analysis): boolean {
  const over = road.pieces.filter((piece) => overlaps(piece, gap));
  const { lane } = gap.left.segment;
  return over.length > 0 && over.every(({ segment }) => segment.lane !== lane);
}

function asked(before: Analysis, change: RowChange): Proposal {
  const { inputs, path } = before;
  const { move = inputs.rows.move } = change.rows;
  if (move === inputs.rows.move && !gapsIn(path.points).some(isUnanswered))
    return change;
  const after = analysisAfter(before, change);
  const gap = gapsIn(after.path.points).find(
    (one) => isUnanswered(one) && isInDoubt(one, after)
  );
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
