import type { FieldParser } from '@/calculation/domain/field-parser';
import { readLoad } from '@/calculation/domain/load-size';
import { words } from '@/core/words';
import { unitOf } from '@/roadway/materials';
import { exactProduct, fixed, shownSign } from '@/roadway/rounding';
import { LAST_STATION_FT } from '@/roadway/stations';

import type { YieldValues } from '../record/fields';
import type { Road } from '../road/ahead';
import { isOpenEnded, type Path } from '../road/path';
import {
  endOf,
  type Piece,
  pieceOf,
  placeAtArea,
  reaches,
} from '../road/pieces';
import {
  isPastEnd,
  laneEndOf,
  type Place,
  type Planned,
  widthAt,
} from '../road/plan';
import {
  type Comparison,
  isPlausible,
  missOf,
  USUAL_LOAD,
  yieldOf,
} from './comparison';
import type { Placed } from './placed';
import { between, type Mark, soFarAt, type Tally } from './tallies';
import { sumBetween, type Theory } from './theory';

/** A place ahead, with the theoretical quantity from the latest check to it. */
export interface Target extends Place {
  readonly theoretical: number;
}

/** The answers at one rate: the plan's, or the rate so far. */
export interface Order {
  readonly basis: 'atPlan' | 'atActual';
  /** From the latest check to the target. Null while there is no target. */
  readonly needed: number | null;
  /** Negative when more is coming than is needed. */
  readonly toOrder: number | null;
  /** Where what is placed and on the way ends. Null is beyond the road ahead. */
  readonly reach: Place | null;
}

export interface Forecast {
  readonly to: Target | null;
  /** Each place ahead that has the station asked for: one for each lane. */
  readonly targets: readonly Target[];
  /** Not on the road at the latest check, so it covers road ahead of it. */
  readonly sinceCheck: number;
  /**
   * The work from the latest check to a later move, where it misses theory by
   * half a load. Only the user knows which side of the move that is on, so there is no order.
   */
  readonly unsettled: Comparison | null;
  /** What the extra areas after the check take. */
  readonly onAreas: number;
  /** Where the loads so far should reach at the plan rate. */
  readonly shouldReach: Place | null;
  /** Where they would reach if the road went on, once they are beyond it. */
  readonly overrun: Place | null;
  readonly trucks: number | null;
  /** Null while it cannot be read. */
  readonly onTheWay: number | null;
  readonly loadSize: number | null;
  /** At the plan rate and, once there is a check, at the rate so far. */
  readonly orders: readonly Order[];
  /** The larger order: running short costs more than a little left over. */
  readonly leading: Order;
}

interface Standing {
  readonly path: Path;
  readonly road: Road;
  readonly theory: Theory | null;
  readonly placed: Placed;
  readonly latest: Tally | null;
  readonly lastMark: Mark | undefined;
}

type Parser = FieldParser<YieldValues>;

function readOnTheWay(
  parser: Parser,
  placed: Placed
): Pick<Forecast, 'trucks' | 'onTheWay' | 'loadSize'> {
  const trucks = parser.number('more-trucks', { optional: true });
  const quantity = parser.number('more-onTheWay', { optional: true });
  const typedSize = readLoad(parser, 'more-loadSize', { optional: true });
  const loadSize = parser.isBlank('more-loadSize')
    ? placed.totals.fullLoad
    : typedSize;
  const blank =
    parser.isBlank('more-trucks') && parser.isBlank('more-onTheWay');
  const inTrucks = trucks && loadSize && exactProduct(trucks, loadSize);
  return { trucks, loadSize, onTheWay: blank ? 0 : (inTrucks ?? quantity) };
}

/** Where a quantity ends, laid as planned from a piece's start. Null is beyond the road. */
function placeAfter(
  { pieces }: Road,
  { onRoad, perSquareFoot }: Theory,
  first: number,
  quantity: number
): Place | null {
  for (const [offset, piece] of pieces.slice(first).entries()) {
    const left = quantity - sumBetween(onRoad, first, first + offset);
    const areaSf = left / (perSquareFoot[piece.segment.index] ?? 0);
    // A float's last bits must not carry an exact fit past the end.
    if (areaSf <= piece.areaSf + 1e-6) return placeAtArea(piece, areaSf);
    if (
      offset + first === pieces.length - 1 &&
      shownSign(left - sumBetween(onRoad, first + offset)) === 0
    )
      return endOf(piece);
  }
  return null;
}

/** Where a quantity ends, laid on past the last piece at its end width. */
function placeBeyond(
  last: Piece,
  theory: Theory,
  quantity: number
): Place | null {
  const { segment, fromFt, toFt } = last;
  const perFoot =
    widthAt(segment, toFt) * (theory.perSquareFoot[segment.index] ?? 0);
  const stationFt = toFt + (Math.sign(toFt - fromFt) * quantity) / perFoot;
  return shownSign(quantity) > 0 &&
    stationFt >= 0 &&
    stationFt <= LAST_STATION_FT
    ? { segment, stationFt }
    : null;
}

/** Each place ahead that has a station. Where none does, the crew's lane may go on past its plan to it. */
function targetsAt(
  stationFt: number,
  path: Path,
  road: Road,
  theory: Theory,
  first: number
): Target[] {
  const targetIn = (
    segment: Planned,
    fromFt: number,
    pieces: number
  ): Target => ({
    segment,
    stationFt,
    theoretical:
      sumBetween(theory.onRoad, first, pieces) +
      pieceOf(segment, fromFt, stationFt).areaSf *
        (theory.perSquareFoot[segment.index] ?? 0),
  });
  const within = road.pieces.flatMap((piece, index) =>
    index >= path.pieces.length && reaches(piece, stationFt)
      ? targetIn(piece.segment, piece.fromFt, index)
      : []
  );
  const end =
    path.crew && !isOpenEnded(path.crew) && laneEndOf(path.crew.segment);
  if (within.length > 0 || !end || !isPastEnd({ ...end, stationFt }))
    return within;
  const own = road.pieces.findLastIndex(
    ({ segment }) => segment.lane === end.segment.lane
  );
  return [
    targetIn(end.segment, end.stationFt, Math.max(own + 1, path.pieces.length)),
  ];
}

function unsettledAt({
  lastMark,
  latest,
  theory,
  placed,
}: Standing): Comparison | null {
  const tally = lastMark?.point.kind === 'move' ? lastMark.tally : null;
  const load = placed.totals.usual;
  if (!tally?.net || !load || tally.loads === latest?.loads) return null;
  const work = between(latest, tally, theory);
  const inDoubt =
    (work.theoretical ?? 0) > 0 &&
    missOf(work) >= load / 2 &&
    isPlausible(work, load);
  return inDoubt ? work : null;
}

/** How far what is coming goes, and how much more it takes. */
export function readForecast(
  parser: Parser,
  standing: Standing
): Forecast | null {
  const { path, road, theory, placed, latest } = standing;
  const coming = readOnTheWay(parser, placed);
  const stationFt = parser.number('more-station', { optional: true });
  const unreadable =
    placed.net === null &&
    (placed.gross !== null ||
      latest?.net != null ||
      (!placed.totals.byTicket && !parser.isBlank('total')));
  const last = road.pieces.at(-1);
  if (!last || !theory || unreadable) return null;

  const first = latest?.pieces ?? 0;
  const end = road.endless
    ? null
    : { ...endOf(last), theoretical: sumBetween(theory.onRoad, first) };
  const targets =
    stationFt === null ? [] : targetsAt(stationFt, path, road, theory, first);
  // The paver passes it in the course of a shift, which is no error, and no reason to look in another lane.
  const passed = path.pieces.some(
    (piece) =>
      piece.segment.lane === path.crew?.segment.lane &&
      reaches(piece, stationFt ?? NaN)
  );
  if (stationFt !== null && targets.length === 0)
    parser.warnOnLeaving('more-station', words.more.notAhead);
  const chosen = targets.find(
    ({ segment }) => segment.id === parser.values['more-segment']
  );
  const unread = stationFt === null && !parser.isBlank('more-station');
  const to = unread ? null : (chosen ?? (passed ? end : (targets[0] ?? end)));

  const sinceCheck = Math.max(0, (placed.net ?? 0) - (latest?.net ?? 0));
  const onAreas = sumBetween(theory.onAreas, latest?.areas ?? 0);
  const unsettled = unsettledAt(standing);
  // Road that the crew has left is paved, even thinly. Loads that are far too few
  // for it have yet to get there, as with a bridge that is entered ahead of time.
  const behind = sumBetween(theory.onRoad, first, path.pieces.length);
  const load =
    placed.totals.usual ?? USUAL_LOAD[unitOf(parser.values.material)];
  const reachOf = (quantity: number): Place | null => {
    const net = Math.max(0, quantity - onAreas);
    const reached =
      net >= behind ||
      isPlausible({ areaSf: null, theoretical: behind, net }, load);
    return reached
      ? placeAfter(road, theory, path.pieces.length, Math.max(0, net - behind))
      : placeAfter(road, theory, first, net);
  };
  const supply = sinceCheck + (coming.onTheWay ?? 0);
  const orderAt = (basis: Order['basis'], ratio: number): Order => {
    const needed = to && (to.theoretical + onAreas) * ratio;
    return {
      basis,
      needed,
      toOrder:
        needed === null || coming.onTheWay === null ? null : needed - supply,
      reach: reachOf(supply / ratio),
    };
  };
  const percent = (latest && yieldOf(soFarAt(latest, theory))) ?? 0;
  const atPlan = orderAt('atPlan', 1);
  const atActual = percent > 0 ? orderAt('atActual', percent / 100) : null;
  return {
    ...coming,
    to,
    targets,
    sinceCheck,
    unsettled,
    onAreas,
    shouldReach: reachOf(sinceCheck),
    overrun: placeBeyond(
      last,
      theory,
      sinceCheck - onAreas - sumBetween(theory.onRoad, first)
    ),
    orders: atActual ? [atPlan, atActual] : [atPlan],
    leading: atActual && Number(fixed(percent, 6)) > 100 ? atActual : atPlan,
  };
}
