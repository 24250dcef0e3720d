import type { Bar } from '@/calculation/domain/draft';
import type { FieldName } from '@/calculation/domain/fields';
import { readLoad } from '@/calculation/domain/load-size';
import { readDepth, readRate } from '@/calculation/domain/mix-reading';
import { problemsOf, type Reading } from '@/calculation/domain/outcome';
import { createReader, type Reader } from '@/calculation/domain/reader';
import type { Rows } from '@/calculation/domain/rows';
import { shown } from '@/calculation/domain/shown';
import type { Typed, Work } from '@/calculation/domain/typed';
import { words } from '@/core/words';
import { LIMITS } from '@/roadway/limits';
import { methodOf } from '@/roadway/materials';
import { parseNumber } from '@/roadway/numbers';
import { inFull } from '@/roadway/rounding';

import type { Analysis } from '../analysis';
import { numberKey, usesTickets } from '../placed';
import { isSound } from '../running-checks';
import {
  chooseSpot,
  isBehind,
  readStations,
  type Spot,
  spotsAt,
} from '../section';
import { leftOnTicket } from './prefill';
import { upsert } from './row-changes';

/** What only the moment of adding can give a row. */
export interface Stamp {
  readonly id: string;
  readonly order: number;
  readonly now: string;
}

type Apply = (stamp: Stamp) => {
  readonly rows: Partial<Rows>;
  readonly typed?: Partial<Typed>;
};

interface BarReading extends Reading {
  /** Null until the bar's fields make a valid row. */
  readonly apply: Apply | null;
}

type ReadRow = (reader: Reader, bar: Bar, analysis: Analysis) => Apply | null;

/** Optional fields: Next finishes the row without visiting them. */
const SKIPPED: readonly FieldName[] = ['segment-endWidth', 'segment-rate'];

function rowIn<Row extends { readonly id: string }>(
  rows: readonly Row[],
  { rowId }: Bar
): Row | undefined {
  return rows.find(({ id }) => id === rowId);
}

const readSegment: ReadRow = (reader, bar) => {
  const { typed, rows } = reader.work;
  const old = rowIn(rows.segment, bar);
  const stations = readStations(reader, 'segment-');
  const widthFt = reader.number('segment-width', {
    limit: reader.isBlank('segment-endWidth')
      ? LIMITS.width
      : LIMITS.taperWidth,
  });
  const byRate = methodOf(typed) === 'spreadRate';
  // The field that the method hides keeps the value it had.
  const depthIn = readDepth(reader, 'segment-depth') ?? old?.depthIn ?? null;
  const spreadRateLbSy = byRate
    ? readRate(reader, 'segment-rate')
    : (old?.spreadRateLbSy ?? null);
  const endWidthFt = reader.number('segment-endWidth', { optional: true });
  if (widthFt === 0 && endWidthFt === 0) {
    reader.rejectOnLeaving('segment-endWidth', words.misread.noWidth);
  }
  if (stations === null || widthFt === null) return null;

  return ({ id }) => ({
    rows: {
      segment: upsert(rows.segment, {
        id: old?.id ?? id,
        startStaFt: stations[0],
        endStaFt: stations[1],
        ...{ widthFt, endWidthFt, depthIn, spreadRateLbSy },
        label: typed['segment-label'].trim(),
      }),
    },
  });
};

const readTicket: ReadRow = (reader, bar, { placed, unit }) => {
  const { typed, rows } = reader.work;
  const old = rowIn(rows.ticket, bar);
  const ticketNo = typed['ticket-number'].trim();
  const key = numberKey(ticketNo);
  const own = old && numberKey(old.ticketNo) === key ? 1 : 0;
  if ((placed.timesUsed.get(key) ?? 0) > own) {
    reader.warn('ticket-number', words.suspect.repeated(ticketNo));
  }

  const quantity = readLoad(reader, 'ticket-quantity');
  if (quantity === null) return null;
  const deducted = placed.deductedFrom.get(old?.id ?? '') ?? 0;
  if (quantity < deducted) {
    const message = words.rows.belowDeducted(shown.entered(deducted, unit));
    reader.rejectOnLeaving('ticket-quantity', message);
  }

  const note = typed['ticket-note'].trim();
  return ({ id, order }) => ({
    rows: {
      ticket: upsert(rows.ticket, {
        id,
        order,
        ...old,
        ticketNo,
        quantity,
        note,
      }),
    },
  });
};

const readDeduction: ReadRow = (reader, bar, { unit }) => {
  const { typed, rows } = reader.work;
  const { ticketId, rowId } = bar;
  const quantity = reader.number('deduction-quantity');
  if (quantity === null) return null;
  const left = ticketId ? leftOnTicket(reader.work, ticketId, rowId) : Infinity;
  if (quantity > left) {
    const message = words.rows.leftOnTicket(shown.entered(left, unit));
    reader.reject('deduction-quantity', message);
  }
  return ({ id, order }) => ({
    rows: {
      deduction: upsert(rows.deduction, {
        ...{ id, order, ...rowIn(rows.deduction, bar), quantity, ticketId },
        reason: typed.reason,
        note: typed['deduction-note'].trim(),
      }),
    },
  });
};

/** Where the last sound check before the bar's own check stands. */
export function spotBefore({ checks, work }: Analysis, bar: Bar): Spot | null {
  const order = rowIn(work.rows.check, bar)?.order ?? Infinity;
  const earlier = checks
    .filter(isSound)
    .filter(({ check }) => check.order < order);
  return earlier.at(-1)?.spot ?? null;
}

const readCheck: ReadRow = (reader, bar, analysis) => {
  const { typed, rows } = reader.work;
  const old = rowIn(rows.check, bar);
  const stationFt = reader.station('check-station');
  const entered = usesTickets(typed) ? null : reader.number('check-total');
  if (stationFt === null) return null;

  const last = spotBefore(analysis, bar);
  const spots = spotsAt(analysis.pieces, stationFt);
  const spot = chooseSpot(spots, typed['check-segment'], last);
  if (spot === null) {
    reader.rejectOnLeaving('check-station', words.checks.nowhere);
    return null;
  }
  if (last && isBehind(spot, last)) {
    reader.warn(
      'check-station',
      words.checks.behind(shown.station(last.stationFt))
    );
  }

  // The total follows the running total up, and follows its correction.
  const total = parseNumber(typed.total).unwrapOr(0);
  const follows =
    entered !== null && (entered > total || old?.runningTotal === total);
  return ({ id, order, now }) => ({
    typed: {
      ...(follows && { total: inFull(entered) }),
      ...(!old && { finished: false }),
    },
    rows: {
      check: upsert(rows.check, {
        ...{ id, order, loggedAt: now, ...old, stationFt },
        segmentId: spot.piece.segment.id,
        runningTotal: entered ?? old?.runningTotal ?? null,
      }),
    },
  });
};

const READERS = {
  segment: readSegment,
  ticket: readTicket,
  deduction: readDeduction,
  check: readCheck,
};

/** Reads the entry bar of `work` against the analysis of its rows. */
export function readBar(work: Work, bar: Bar, analysis: Analysis): BarReading {
  const reader = createReader(work);
  const apply = READERS[bar.kind](reader, bar, analysis);
  const order = reader.order.filter(
    (name) =>
      !SKIPPED.includes(name) && !(name === 'check-total' && bar.opened[name])
  );
  return {
    order: bar.kind === 'ticket' ? ['ticket-number', ...order] : order,
    issues: reader.issues,
    apply: problemsOf(reader).length === 0 ? apply : null,
  };
}
