import { format } from '@/calculation/domain/format';
import { liftText } from '@/calculation/domain/material/lift';
import { dotted, present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { quantityPerSquareFoot, spreadOf } from '@/roadway/materials';
import { shortStation } from '@/roadway/stations';

import type { Analysis } from '../analysis';

/** The set-up in a few words: the run being paved, and what goes on it. */
export function setUpLine({
  inputs: { values },
  lastPaved,
  params,
  asphalt,
}: Analysis): string {
  const material = words.choices.material[values.material];
  if (!lastPaved) return material;
  const { label, startStaFt, widthFt } = lastPaved.run.segment;
  const endStaFt = values.finished
    ? lastPaved.run.endStaFt
    : lastPaved.run.segment.endStaFt;
  const each =
    asphalt && params
      ? quantityPerSquareFoot(params, lastPaved.run.segment)
      : null;
  const start = shortStation(startStaFt);
  return dotted([
    label ||
      (endStaFt === null
        ? words.rows.openFrom(start)
        : words.common.span(start, shortStation(endStaFt))),
    format.input(widthFt, words.units.ft),
    each === null
      ? present([
          liftText(lastPaved.run.segment, values),
          material.toLowerCase(),
        ]).join(' ')
      : format.spread(spreadOf(each, 1)),
  ]);
}
