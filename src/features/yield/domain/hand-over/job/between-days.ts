import { format } from '@/calculation/domain/format';
import { grouped, present } from '@/core/helpers/lists';
import { mapValues } from '@/core/helpers/records';
import { words } from '@/core/words';
import { shortStation } from '@/roadway/stations';

import { isPlausible, USUAL_LOAD, yieldOf } from '../../analysis/comparison';
import { type Day, shortName, type Span } from './day';
import { sharedBy } from './doubts';
import { mayBeOneLane } from './names';

/** A day that starts further past another's end than this, and than so many days' road, is on other road. */
const NEAR = { feet: 1000, days: 2 };
/** A day is set beside so many before it, and the latest few gaps are named. */
const RECENT_DAYS = 10;
const MOST_GAPS = 3;
/** A mix's Gmm moves its target by less than this share from day to day. */
const SAME_TARGET = 0.02;

/** Road that is left out where a day starts a lane a little past its end on a day before. */
function gapBefore(
  day: Day,
  start: Span,
  earlier: readonly Day[]
): string | null {
  const source = earlier.filter(
    ({ id }) => id === day.followsId && start === day.spans[0]
  );
  const all = (source[0] ? source : earlier).flatMap((one) =>
    one.spans.map((span) => ({ one, span }))
  );
  const last = all.findLast(({ span: { key } }) =>
    source[0] ? mayBeOneLane(key, start.key) : key === start.key
  );
  // A lane with no label may be any.
  const ends = all.filter(
    ({ span: { key } }) => key === start.key || !key || !start.key
  );
  // An unfinished day says for itself how far it counts.
  if (
    !last ||
    last.one.unfinished ||
    ends.some(({ span }) => span.toFt === start.fromFt)
  )
    return null;
  const { fromFt, toFt } = last.span;
  const sign = Math.sign(toFt - fromFt);
  const gapFt = (start.fromFt - toFt) * sign;
  const gap = { ...start, fromFt: toFt, toFt: start.fromFt };
  const onward =
    (start.toFt - start.fromFt) * sign > 0 &&
    !ends.some(({ span }) => sharedBy(span, gap) > 0);
  const dayFt = Math.max(
    ...[start, ...all.map(({ span }) => span)].map((span) =>
      sharedBy(span, span)
    )
  );
  return onward && gapFt > 0 && gapFt <= Math.max(NEAR.feet, NEAR.days * dayFt)
    ? words.job.gap(
        format.feet(gapFt),
        `${shortName(last.one)}, ${shortStation(toFt)}`,
        `${shortName(day)}, ${shortStation(start.fromFt)}`
      )
    : null;
}

/** With no label, a day that starts where another did is taken for another lane, and the reader is told. */
function alongside(day: Day, earlier: readonly Day[]): string | null {
  const [own] = day.spans;
  const other = earlier.findLast(
    ({ id, spans: [its] }) =>
      own &&
      its?.fromFt === own.fromFt &&
      !(own.key && its.key) &&
      sharedBy(own, its) > 0 &&
      !day.agreed.overlap.includes(`(${id} `)
  );
  return own && other
    ? words.job.alongside(shortName(day), shortStation(own.fromFt))
    : null;
}

/** A day that is too far from theory to pass unnamed in a total. */
function farOff(day: Day): string | null {
  return day.counted && !isPlausible(day.counted, USUAL_LOAD.cy)
    ? words.job.farOff(shortName(day), format.percent(yieldOf(day.counted)))
    : null;
}

/** A day that shares no target with the one before it. Next day copies a slip, and not its correction. */
function retargeted(day: Day, before: Day | undefined): string | null {
  const [own] = day.targets.values();
  const [other] = before?.targets.values() ?? [];
  if (!own || !other || own === other || day.basis !== before?.basis)
    return null;
  const shared = [...day.targets.keys()].some((one) =>
    [...before.targets.keys()].some(
      (each) => Math.abs(one / each - 1) < SAME_TARGET
    )
  );
  return shared
    ? null
    : words.job.retargeted(shortName(day), own, shortName(before), other);
}

/** Likewise, a day that still has the width which the one it went on from has been corrected from. */
function rewidened(day: Day, days: readonly Day[]): string | null {
  const source = day.followsId && days.find(({ id }) => id === day.followsId);
  if (!source || !source.endWidthFt || !day.takenWidthFt) return null;
  const feet = (widthFt: number): string =>
    format.input(widthFt, words.units.ft);
  return source.endWidthFt === day.takenWidthFt
    ? null
    : words.job.retargeted(
        shortName(day),
        feet(day.takenWidthFt),
        shortName(source),
        feet(source.endWidthFt)
      );
}

/** The latest few of what may be left out, or wrong, among a course's days. */
export function betweenDays(
  days: readonly Day[]
): Record<'gaps' | 'doubtful', string[]> {
  const counted = days.filter((day) => day.counted);
  const recentTo = (at: number): Day[] =>
    counted.slice(Math.max(0, at - RECENT_DAYS), at);
  const gaps = counted.flatMap((day, at) =>
    [...grouped(day.spans, ({ key }) => key).values()].map(
      ([start]) => start && gapBefore(day, start, recentTo(at))
    )
  );
  const doubtful = counted[1]
    ? counted.map(
        (day, at) =>
          farOff(day) ??
          alongside(day, recentTo(at)) ??
          retargeted(day, counted[at - 1]) ??
          rewidened(day, counted)
      )
    : [];
  const edited = days.map(
    (day) => day.edited && words.job.edited(shortName(day))
  );
  return mapValues({ gaps, doubtful: [...doubtful, ...edited] }, (all) =>
    present(all).slice(-MOST_GAPS)
  );
}
