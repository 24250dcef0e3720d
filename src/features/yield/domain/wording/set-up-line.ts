import { format } from '@/calculation/domain/format';
import { liftText } from '@/calculation/domain/material/lift';
import { dotted, present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { spreadOf } from '@/roadway/materials';
import { shortStation } from '@/roadway/stations';

import { type Analysis, segmentInHand } from '../analysis';

/** Characters of a label, which leave the line room for the width and rate. */
const MOST_SHOWN = 18;

/** The set-up in a few words: the segment being paved, and what goes on it. */
export function setUpLine(analysis: Analysis): string {
  const {
    inputs: { values },
    plan,
    path,
    theory,
    asphalt,
  } = analysis;
  const material = words.choices.material[values.material];
  const segment = segmentInHand(analysis);
  if (!segment) return material;
  const { label, startStaFt, widthFt, index } = segment;
  const last = path.points.findLast(({ row }) => row.stationFt !== null);
  const reached = path.pieces
    .filter((piece) => piece.segment === segment)
    .map(({ toFt }) => toFt)
    .sort((a, b) => Math.abs(a - startStaFt) - Math.abs(b - startStaFt));
  const endStaFt =
    (last?.kind === 'finish' ? reached.at(-1) : null) ?? segment.endStaFt;
  const each = asphalt ? theory?.perSquareFoot[index] : undefined;
  const start = shortStation(startStaFt);
  return dotted([
    (label.length > MOST_SHOWN ? `${label.slice(0, MOST_SHOWN)}…` : label) ||
      (endStaFt === null
        ? words.rows.openFrom(start)
        : words.common.span(start, shortStation(endStaFt))),
    format.input(widthFt, words.units.ft),
    each === undefined
      ? present([liftText(segment, values), material.toLowerCase()]).join(' ')
      : format.spread(spreadOf(each, 1)),
    plan.length > 1 && words.rows.oneOf(index + 1, plan.length),
  ]);
}
