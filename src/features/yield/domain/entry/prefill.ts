import Big from 'big.js';

import type { Bar } from '@/calculation/domain/draft';
import { BAR_FIELDS, type FieldName } from '@/calculation/domain/fields';
import type { RowKind } from '@/calculation/domain/rows';
import { keysFor, type Typed, type Work } from '@/calculation/domain/typed';
import { keysOf, recordOf } from '@/core/helpers/records';
import { methodOf } from '@/roadway/materials';
import { parseNumber } from '@/roadway/numbers';
import { exactSum } from '@/roadway/rounding';

/** Which row the bar opens on: a new one, unless it has an id. */
export interface Opened {
  readonly kind: RowKind;
  readonly id?: string | null;
  readonly ticketId?: string | null;
}

type Values = Partial<Record<FieldName, string | number | null>>;

export const BLANK_BAR = {
  ...recordOf(BAR_FIELDS, () => ''),
  reason: 'returned',
  'check-segment': '',
} as const;

/** Adds one to the last digits, keeping letters and leading zeros. */
export function nextTicketNumber(ticketNo: string): string {
  return /\d/.test(ticketNo)
    ? ticketNo.replace(/\d+(?=\D*$)/, (digits) =>
        new Big(digits).plus(1).toFixed().padStart(digits.length, '0')
      )
    : '';
}

/** What a ticket has left, apart from one deduction's own share. */
export function leftOnTicket(
  { rows }: Work,
  ticketId: string,
  exceptId: string | null
): number {
  return exactSum([
    rows.ticket.find(({ id }) => id === ticketId)?.quantity ?? 0,
    ...rows.deduction
      .filter((one) => one.ticketId === ticketId && one.id !== exceptId)
      .map(({ quantity }) => -quantity),
  ]);
}

function segmentValues({ rows }: Work, id: Opened['id']): Values {
  const row = rows.segment.find((one) => one.id === id);
  const like = row ?? rows.segment.at(-1);
  if (!like) return {};
  const lift = {
    'segment-depth': like.depthIn,
    'segment-rate': like.spreadRateLbSy,
  };
  return row
    ? {
        ...lift,
        'segment-start': row.startStaFt,
        'segment-end': row.endStaFt,
        'segment-width': row.widthFt,
        'segment-endWidth': row.endWidthFt,
        'segment-label': row.label,
      }
    : {
        ...lift,
        'segment-start': like.endStaFt,
        'segment-width': like.endWidthFt || like.widthFt,
      };
}

function ticketValues({ rows }: Work, id: Opened['id']): Values {
  const row = rows.ticket.find((one) => one.id === id);
  return row
    ? {
        'ticket-number': row.ticketNo,
        'ticket-quantity': row.quantity,
        'ticket-note': row.note,
      }
    : { 'ticket-number': nextTicketNumber(rows.ticket.at(-1)?.ticketNo ?? '') };
}

/** The total, unless it has not grown since the last check took it. */
function freshTotal({ rows, typed }: Work): number | null {
  const total = parseNumber(typed.total).unwrapOr(0);
  return total > (rows.check.at(-1)?.runningTotal ?? 0) ? total : null;
}

function prefill(work: Work, { kind, id, ticketId }: Opened): Partial<Typed> {
  const keys = (values: Values): Partial<Typed> =>
    recordOf(keysOf(values), (name) =>
      keysFor(name, values[name] ?? null, work.stationStyle)
    );
  switch (kind) {
    case 'segment':
      return keys(segmentValues(work, id));
    case 'ticket':
      return keys(ticketValues(work, id));
    case 'deduction': {
      const row = work.rows.deduction.find((one) => one.id === id);
      const left = ticketId ? leftOnTicket(work, ticketId, null) : 0;
      return {
        ...keys({
          'deduction-quantity': row?.quantity ?? (left || null),
          'deduction-note': row?.note,
        }),
        reason: row?.reason ?? BLANK_BAR.reason,
      };
    }
    case 'check': {
      const row = work.rows.check.find((one) => one.id === id);
      return {
        ...keys({
          'check-station': row?.stationFt,
          'check-total': row ? row.runningTotal : freshTotal(work),
        }),
        'check-segment': row?.segmentId ?? '',
      };
    }
  }
}

/** The bar as it opens on a row, and the values that its fields start with. */
export function openedBar(
  work: Work,
  opened: Opened
): { readonly bar: Bar; readonly typed: Partial<Typed> } {
  const typed = { ...BLANK_BAR, ...prefill(work, opened) };
  const linked = work.rows.deduction.find(({ id }) => id === opened.id);
  const byRate = methodOf(work.typed) === 'spreadRate';
  return {
    typed,
    bar: {
      kind: opened.kind,
      rowId: opened.id ?? null,
      ticketId: opened.ticketId ?? linked?.ticketId ?? null,
      // A tap on "Not placed" is the user's own entry, not the app's guess.
      opened: { ...work.typed, ...(opened.ticketId ? BLANK_BAR : typed) },
      more: Boolean(
        typed['segment-label'] ||
        typed['segment-endWidth'] ||
        (byRate && typed['segment-rate'])
      ),
      insisted: false,
    },
  };
}
