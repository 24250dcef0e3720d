import { grouped, present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { shortStation } from '@/roadway/stations';

import type { Analysis } from '../../analysis';
import type { Move } from '../../record/move';
import { withSkip } from '../../record/skips';
import { gapsIn, isOwn, isSkippedIn, type SkippedRoad } from '../../road/gaps';
import { overlaps } from '../../road/pieces';
import type { Planned } from '../../road/plan';
import { laneName } from '../../wording/places';
import {
  mapChanges,
  type Proposal,
  type RowAnswer,
  type RowChange,
} from '../kind';
import { analysisAfter } from './trial';

const text = words.gate.sharedGaps;
const ROAD_KINDS = ['segment', 'check', 'move', 'finish'] as const;

/** A segment whose road, paved or ahead, goes over another lane's gap. */
interface Crossing {
  readonly gap: SkippedRoad;
  readonly segment: Planned;
}

/** Those that nothing has settled: no answer, no skip of that lane's own, and no return to fill the gap. */
function crossingsIn({ path, road }: Analysis): Crossing[] {
  const gaps = gapsIn(path.points);
  const isFilled = (gap: SkippedRoad): boolean =>
    path.pieces.some(
      (piece) => isOwn(gap, piece.segment.lane) && overlaps(piece, gap)
    );
  return [...grouped(road.pieces, ({ segment }) => segment.lane)].flatMap(
    ([lane, pieces]) => {
      const others = gaps.filter((gap) => !isOwn(gap, lane));
      return others.flatMap((gap) => {
        const over = pieces.find((piece) => overlaps(piece, gap));
        const settles = (one: SkippedRoad): boolean =>
          overlaps(one, gap) &&
          (isOwn(one, lane) || isSkippedIn(one, lane) !== undefined);
        return over && !gaps.some(settles) && !isFilled(gap)
          ? { gap, segment: over.segment }
          : [];
      });
    }
  );
}

function answered(
  moves: readonly Move[],
  crossings: readonly Crossing[],
  skipped: boolean
): Move[] {
  return moves.map((move) =>
    crossings
      .filter(({ gap }) => gap.move.id === move.id)
      .reduce(
        (row, { segment }) => ({
          ...row,
          skips: withSkip(row.skips, segment.id, skipped),
        }),
        move
      )
  );
}

/** Asks about some crossings together, and then about the rest one by one. */
function question(
  [now = [], ...later]: readonly (readonly Crossing[])[],
  change: RowChange,
  after: Analysis
): Proposal {
  if (now.length === 0) return change;
  const { move = after.inputs.rows.move } = change.rows;
  const named = (nameOf: (one: Crossing) => string): string[] => [
    ...new Set(now.map(nameOf)),
  ];
  // Every way of answering a long row of questions would be too many to work out.
  const answer = (skipped: boolean): RowAnswer => ({
    id: skipped ? 'skipped-too' : 'paved-there',
    label: skipped ? text.skipped : text.paved,
    get change() {
      const rows = { ...change.rows, move: answered(move, now, skipped) };
      return question(later, { ...change, rows }, after);
    },
  });
  return {
    title: text.title(
      named(({ gap }) =>
        words.common.span(shortStation(gap.fromFt), shortStation(gap.toFt))
      ),
      named(({ segment }) => laneName(segment, after))
    ),
    message: text.message(named(({ gap }) => laneName(gap.sides[0], after))),
    answers: present([
      answer(true),
      answer(false),
      now.length > 1 && {
        id: 'skipped-some',
        label: text.some,
        change: question(
          now.map((one) => [one]),
          change,
          after
        ),
      },
    ]),
    cancel: words.common.cancel,
  };
}

/** A bridge stops every lane, and a side street may stop only one. Each lane is asked about once. */
export function askingAboutGaps(
  before: Analysis,
  proposal: Proposal
): Proposal {
  const { rows } = before.inputs;
  return mapChanges(proposal, (change) => {
    const sameRoad = ROAD_KINDS.every(
      (kind) => (change.rows[kind] ?? rows[kind]) === rows[kind]
    );
    if (sameRoad || (change.rows.move ?? rows.move).length === 0) return change;
    const after = analysisAfter(before, change);
    return question([crossingsIn(after)], change, after);
  });
}
