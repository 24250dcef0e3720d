import { total } from '@/core/helpers/lists';
import { shownSign } from '@/roadway/rounding';

import type { PlacedArea } from '../rows/area/domain/layout';
import type { Ticket } from '../rows/ticket/domain/schema';
import type { Analysis } from './analysis';
import type { Comparison } from './comparison';
import { quantityOf, quantityOnAreas } from './plan';
import {
  between,
  isSound,
  type Progress,
  sinceLastAt,
  soFarAt,
  type SoundCheck,
} from './running-checks';
import { type Position, positionIn, type Run } from './runs';

/** The part of a stretch that lies in one run. */
export interface StretchPart {
  readonly from: Position;
  readonly to: Position;
  readonly lengthFt: number;
  readonly areaSf: number;
}

/** A part of the work with its own comparison, extra areas included. */
export interface Stretch extends Comparison {
  /**
   * The check that ends it. With none it follows the last check, and mid-shift
   * its road is then only planned.
   */
  readonly check: SoundCheck | null;
  readonly parts: readonly StretchPart[];
  readonly areas: readonly PlacedArea[];
  readonly tickets: readonly Ticket[];
}

function partsBetween(
  runs: readonly Run[],
  start?: Position,
  end?: Position
): StretchPart[] {
  return runs
    .slice(start?.run.index, end && end.run.index + 1)
    .map((run) => {
      const from =
        run === start?.run ? start : positionIn(run, run.segment.startStaFt);
      const to = run === end?.run ? end : positionIn(run, run.endStaFt);
      return {
        from,
        to,
        lengthFt: to.progressFt - from.progressFt,
        areaSf: to.areaSf - from.areaSf,
      };
    })
    .filter(({ lengthFt }) => lengthFt > 0);
}

/**
 * The work in parts that add up to the whole: one up to each check, and what
 * follows the last. With no checks and several parts there is one for each run
 * and one for the extra areas, and none has a net, since nothing divides it.
 */
export function stretchesOf({
  runs,
  areas,
  checks,
  plan,
  placed,
  whole,
}: Analysis): Stretch[] {
  const contents = (from: Progress | null, to?: Progress) => ({
    parts: partsBetween(runs, from?.position, to?.position),
    areas: areas.slice(from?.areas, to?.areas),
    tickets: placed.totals.tickets.slice(from?.loads, to?.loads),
  });
  const sound = checks.filter(isSound);
  const last = sound.at(-1) ?? null;
  const rest = {
    ...between(last && soFarAt(last, plan), whole),
    ...contents(last),
    check: null,
  };

  if (last === null && rest.parts.length > 1) {
    const unmeasured = {
      net: null,
      check: null,
      parts: [],
      areas: [],
      tickets: [],
    };
    const each = rest.parts.map((part) => ({
      ...unmeasured,
      parts: [part],
      areaSf: part.areaSf,
      theoretical: plan && quantityOf(plan, part.from.run),
    }));
    const extra = {
      ...unmeasured,
      areas,
      areaSf: total(areas.map(({ areaSf }) => areaSf)),
      theoretical: plan && quantityOnAreas(plan),
    };
    return areas.length > 0 ? [...each, extra] : each;
  }
  const anyRest =
    rest.parts.length + rest.areas.length > 0 || shownSign(rest.net ?? 0) !== 0;
  return [
    ...sound.map((check) => ({
      ...sinceLastAt(check, plan),
      ...contents(check.previous, check),
      check,
    })),
    ...(anyRest ? [rest] : []),
  ];
}
