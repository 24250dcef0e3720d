import memoizeOne from 'memoize-one';

import type { Sign } from '@/roadway/sections';

import type { Check } from '../record/check';
import type { Finish } from '../record/finish';
import { type Move, THE_START } from '../record/move';
import { rowWithId } from '../record/rows';
import { type Piece, pieceOf } from './pieces';
import {
  holds,
  isPastEnd,
  laneEndOf,
  nextOf,
  type Place,
  type Plan,
  type Planned,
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

/** Where a move goes on from: anywhere in its segment's lane, unless the crew has turned back along that. */
function entryOf(
  move: Move,
  named: Planned | undefined,
  travelled: ReadonlyMap<Planned, Sign | null>
): Place | Misfit {
  if (!named) return 'noSegment';
  const stationFt = move.startFt ?? named.startStaFt;
  const turned = travelled.get(named) === -named.sign;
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

/** Follows the log from the first segment's start. A row that does not fit is passed over. */
export const trace = memoizeOne(
  (
    plan: Plan,
    checks: readonly Check[],
    moves: readonly Move[],
    finishes: readonly Finish[]
  ): Path => {
    const waypoints = [
      ...checks.map(
        (row) => ({ kind: 'check', row, order: row.order }) as const
      ),
      ...moves.map((row) => ({ kind: 'move', row, order: row.order }) as const),
      ...finishes.map(
        (row) => ({ kind: 'finish', row, order: Infinity }) as const
      ),
    ].sort((one, other) => one.order - other.order);
    const byId = new Map(plan.map((segment) => [segment.id, segment]));
    const travelled = new Map<Planned, Sign | null>();
    const crewAt = ({ segment, stationFt }: Place): Crew => ({
      segment,
      stationFt,
      sign:
        segment.endStaFt === null
          ? (travelled.get(segment) ?? null)
          : segment.sign,
    });

    const points: Point[] = [];
    const pieces: Piece[] = [];
    const [first] = plan;
    let crew = first
      ? crewAt({ segment: first, stationFt: first.startStaFt })
      : null;

    for (const waypoint of waypoints) {
      const from: Crew | null = crew;
      const stationFt = from && stationOf(waypoint, from, points.at(-1));
      const went =
        from === null
          ? 'lost'
          : stationFt === null
            ? 'unconfirmed'
            : travel(from, stationFt, waypoint.row.standing === 'pastPlan');
      let misfit = typeof went === 'string' ? went : null;
      const at = typeof went === 'string' ? null : went.at;
      if (typeof went !== 'string') {
        for (const piece of went.pieces) pieces.push(piece);
        travelled.set(went.at.segment, went.at.sign);
        crew = went.at;
      }
      if (waypoint.kind === 'move') {
        const entry = entryOf(
          waypoint.row,
          byId.get(waypoint.row.segmentId),
          travelled
        );
        crew = typeof entry === 'string' ? null : crewAt(entry);
        if (typeof entry === 'string' && first) misfit ??= entry;
      }
      points.push(
        Object.assign(waypoint, {
          misfit,
          from,
          at,
          onward: crew,
          pieces: pieces.length,
        })
      );
    }
    return { points, pieces, crew };
  }
);

/** The way that the crew is going, or is shown to be until the log says. */
export function headingOf({ sign, segment }: Crew): Sign {
  return sign ?? segment.sign;
}

/** Whether the crew's lane has no planned end ahead. */
export function isOpenEnded(crew: Crew): boolean {
  return laneEndOf(crew.segment) === null || isPastEnd(crew);
}
