import { format } from '@/calculation/domain/format';
import { present, total } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { shortStation } from '@/roadway/stations';

import type { Analysis } from '../../analysis';
import { type Stretch, stretchesOf } from '../../analysis/stretches';
import { laneName } from '../../wording/places';

/** A stretch, with its road in words. Its area and theoretical include its extra areas. */
export interface StretchRow extends Stretch {
  readonly lane: string;
  readonly lengthFt: number;
  /** Across several widths, their average. */
  readonly widthFt: number | null;
  /** Each piece of road and each extra area. */
  readonly parts: readonly string[];
}

function rowOf(stretch: Stretch, analysis: Analysis): StretchRow {
  const { pieces, areas } = stretch;
  const lengthFt = total(pieces.map((piece) => piece.lengthFt));
  const lanes = pieces.map(({ segment }) => laneName(segment, analysis));
  return {
    ...stretch,
    lane: [...new Set(lanes)].join(', '),
    lengthFt,
    widthFt: total(pieces.map((piece) => piece.areaSf)) / lengthFt || null,
    parts: [
      ...pieces.map(({ fromFt, toFt }, index) =>
        present([
          lanes[index],
          words.common.span(shortStation(fromFt), shortStation(toFt)),
        ]).join(' ')
      ),
      ...areas.map(
        ({ name, areaSf }) => `${name} (${format.squareYards(areaSf)})`
      ),
    ],
  };
}

/** What counts of a day, in rows that add up to it. */
export function stretchRowsOf(analysis: Analysis): StretchRow[] {
  return stretchesOf(analysis).map((stretch) => rowOf(stretch, analysis));
}
