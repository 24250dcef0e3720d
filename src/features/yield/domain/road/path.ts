import { resumable } from '@/core/helpers/resumable';
import type { Sign } from '@/roadway/sections';

import type { Check } from '../record/check';
import type { Finish } from '../record/finish';
import { byOrder, countBefore, firstChange } from '../record/log';
import { type Move, THE_START } from '../record/move';
import { rowWithId, type YieldRows } from '../record/rows';
import { type Piece, pieceOf } from './pieces';
import {
  holds,
  isPastEnd,
  laneEndOf,
  nextOf,
  type Place,
  type Plan,
  plannedWithId,
  startOf,
  widthAt,
} from './plan';

/** Why a row cannot stand where it does. A `lost` row only follows one that cannot. */
export type Misfit =
  'behind' | 'pastEnd' | 'outside' | 'noSegment' | 'unconfirmed' | 'lost';

/** Where the crew is. On an open segment it has no direction until it has gone some way. */
export interface Crew extends Place {
  readonly sign: Sign | null;
}

/** A row that traces the crew's path. */
export type Waypoint = { readonly order: number } & (
  | { readonly kind: 'check'; readonly row: Check }
  | { readonly kind: 'move'; readonly row: Move }
  | { readonly kind: 'finish'; readonly row: Finish }
);

/** A waypoint, with where it found the crew and where it took them. */
export type Point = Waypoint & {
  readonly misfit: Misfit | null;
  readonly from: Crew | null;
  /** Its own station. Null where that does not fit. */
  readonly at: Crew | null;
  /** Where the crew goes on from. */
  readonly onward: Crew | null;
  /** How many of the path's pieces lead up to it. */
  readonly pieces: number;
};

/** What the log says was paved. */
export interface Path {
  readonly points: readonly Point[];
  readonly pieces: readonly Piece[];
  /** Null where there is no plan, or a move leads nowhere. */
  readonly crew: Crew | null;
}

/** The road along the crew's lane to a station. */
function travel(
  crew: Crew,
  stationFt: number,
  mayPass: boolean
): { readonly pieces: Piece[]; readonly at: Crew } | Misfit {
  if (stationFt === crew.stationFt) return { pieces: [], at: crew };
  const sign = stationFt < crew.stationFt ? -1 : 1;
  if (sign !== (crew.sign ?? sign)) return 'behind';

  const pieces: Piece[] = [];
  let { segment, stationFt: fromFt } = crew;
  while (segment.endStaFt !== null && isPastEnd({ segment, stationFt })) {
    const { endStaFt } = segment;
    if ((endStaFt - fromFt) * sign > 0) {
      pieces.push(pieceOf(segment, fromFt, endStaFt));
      fromFt = endStaFt;
    }
    const next = nextOf(segment);
    if (next) segment = next;
    else if (mayPass && widthAt(segment, endStaFt) > 0) break;
    else return 'pastEnd';
  }
  pieces.push(pieceOf(segment, fromFt, stationFt));
  return { pieces, at: { segment, stationFt, sign } };
}

/** A row's station. Null where what it follows is no longer there to follow. */
function stationOf(
  { kind, row }: Waypoint,
  crew: Crew,
  last: Point | undefined
): number | null {
  if (row.standing === 'unconfirmed') return null;
  if (kind === 'check') return row.stationFt;
  const { followsId, stationFt } = row;
  if (followsId === null) return stationFt ?? (last ? null : crew.stationFt);
  if (row.standing === 'atEnd')
    return rowWithId(crew.segment.lane, followsId)?.endStaFt ?? null;
  return followsId === (last?.row.id ?? THE_START) ? crew.stationFt : null;
}

/** The crew as it enters a segment. An open one goes the way that it was last travelled. */
function crewAt({ segment, stationFt }: Place, before: readonly Point[]): Crew {
  const sign =
    segment.endStaFt === null
      ? before.findLast(({ at }) => at?.segment === segment)?.at?.sign
      : segment.sign;
  return { segment, stationFt, sign: sign ?? null };
}

/** Where a move goes on from: anywhere in its segment's lane, unless the crew has turned back along that. */
function entryOf(
  move: Move,
  plan: Plan,
  before: readonly Point[]
): Place | Misfit {
  const named = plannedWithId(plan).get(move.segmentId);
  if (!named) return 'noSegment';
  const stationFt = move.startFt ?? named.startStaFt;
  const turned = crewAt(startOf(named), before).sign === -named.sign;
  const segment =
    turned || holds(named, stationFt)
      ? named
      : named.lane.find((one) => holds(one, stationFt));
  if (segment) return { segment, stationFt };
  if (named.endStaFt === null) return { segment: named, stationFt };
  const last = laneEndOf(named)?.segment;
  const beyond = last && { segment: last, stationFt };
  return beyond && isPastEnd(beyond) && move.standing === 'pastPlan'
    ? beyond
    : 'outside';
}

type Traced = Pick<YieldRows, 'check' | 'move' | 'finish'> & {
  readonly plan: Plan;
};

function waypointsFrom(order: number, rows: Traced): Waypoint[] {
  return [
    ...rows.check
      .slice(countBefore(rows.check, order))
      .map((row) => ({ kind: 'check', row, order: row.order }) as const),
    ...rows.move
      .slice(countBefore(rows.move, order))
      .map((row) => ({ kind: 'move', row, order: row.order }) as const),
    ...rows.finish.map(
      (row) => ({ kind: 'finish', row, order: Infinity }) as const
    ),
  ].sort(byOrder);
}

/** The path up to the first changed row is kept from the last call. */
const traced = resumable<Traced, Path>((rows, last) => {
  const { plan, check, move } = rows;
  const old = last?.plan === plan ? last : undefined;
  const changed = old
    ? Math.min(firstChange(old.check, check), firstChange(old.move, move))
    : -Infinity;
  const kept = old?.result ?? { points: [], pieces: [] };
  const points = kept.points.slice(0, countBefore(kept.points, changed));
  const resumed = points.at(-1);
  const pieces = kept.pieces.slice(0, resumed?.pieces ?? 0);
  const start = plan[0] ? crewAt(startOf(plan[0]), []) : null;
  let crew = resumed ? resumed.onward : start;

  for (const waypoint of waypointsFrom(changed, rows)) {
    const from: Crew | null = crew;
    const stationFt = from && stationOf(waypoint, from, points.at(-1));
    const went =
      from === null
        ? 'lost'
        : stationFt === null
          ? 'unconfirmed'
          : travel(from, stationFt, waypoint.row.standing === 'pastPlan');
    const stuck = typeof went === 'string';
    const point = Object.assign(waypoint, {
      misfit: stuck ? went : null,
      from,
      at: stuck ? null : went.at,
      onward: stuck ? from : went.at,
      pieces: stuck ? pieces.length : pieces.push(...went.pieces),
    });
    points.push(point);
    if (point.kind === 'move' && start) {
      const entry = entryOf(point.row, plan, points);
      point.onward = typeof entry === 'string' ? null : crewAt(entry, points);
      if (typeof entry === 'string') point.misfit ??= entry;
    }
    crew = point.onward;
  }
  return { points, pieces, crew };
});

/** Follows the log from the first segment's start. A row that does not fit is passed over. */
export function trace(plan: Plan, { check, move, finish }: YieldRows): Path {
  return traced({ plan, check, move, finish });
}

/** The way that the crew is going, or is shown to be until the log says. */
export function headingOf({ sign, segment }: Crew): Sign {
  return sign ?? segment.sign;
}

/** Whether the crew's lane has no planned end ahead. */
export function isOpenEnded(crew: Crew): boolean {
  return laneEndOf(crew.segment) === null || isPastEnd(crew);
}
