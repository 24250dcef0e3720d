import { words } from '@/core/words';
import { shortStation } from '@/roadway/stations';

import type { Analysis } from '../../analysis';
import type { Finish } from '../../record/finish';
import { rowWithId } from '../../record/rows';
import type { Segment } from '../../record/segment';
import { isPastEnd } from '../../road/plan';
import type { Proposal } from '../kind';

const text = words.gate.lengthened;

/** A longer segment may mend its end or add road to come. Where the log stops at that end, only the user knows. */
export function withNewEnd(
  { plan, inputs: { rows } }: Analysis,
  segments: readonly Segment[],
  id: string | null
): Proposal {
  const change = { rows: { segment: segments } };
  const old = rowWithId(plan, id);
  const endFt = rowWithId(segments, id)?.endStaFt ?? null;
  const stopsThere = ({ standing, followsId }: Finish): boolean =>
    standing === 'atEnd' && followsId === id;
  if (old?.endStaFt == null || ![...rows.move, ...rows.finish].some(stopsThere))
    return change;

  const { endStaFt: stationFt } = old;
  const stayed = <Row extends Finish>(row: Row): Row =>
    stopsThere(row)
      ? { ...row, stationFt, standing: 'inPlan', followsId: null }
      : row;
  const kept = {
    rows: {
      segment: segments,
      move: rows.move.map(stayed),
      finish: rows.finish.map(stayed),
    },
  };
  if (endFt === null) return kept;
  if (!isPastEnd({ segment: old, stationFt: endFt })) return change;
  return {
    title: text.title(old.name),
    message: text.message,
    answers: [
      {
        id: 'end-stays',
        label: text.at(shortStation(stationFt)),
        change: kept,
      },
      { id: 'end-follows', label: text.at(shortStation(endFt)), change },
    ],
    cancel: words.common.cancel,
  };
}
