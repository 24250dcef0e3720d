import { Result } from 'neverthrow';

import type { Deduction, Ticket } from '@/calculation/domain/rows';
import { shown } from '@/calculation/domain/shown';
import { dotted, present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { methodOf } from '@/roadway/materials';
import { inFull } from '@/roadway/rounding';
import { distanceBetween } from '@/roadway/sections';
import { parseStation, type StationStyle } from '@/roadway/stations';

import type { Analysis } from '../analysis';
import {
  type Comparison,
  differenceOf,
  spreadOver,
  yieldOf,
} from '../comparison';
import { ticketWarning } from '../placed';
import { type Piece, quantityOf } from '../section';
import { segmentWarning } from './notes';

// The lists on screen and the tables in a report are written from these.

const { units, common } = words;

type Texts<Name extends string> = Readonly<Record<Name, string>>;

export function segmentTexts(
  piece: Piece,
  { work, theory, unit }: Analysis
): Texts<'stations' | 'width' | 'lift' | 'area' | 'quantity' | 'warning'> {
  const { segment } = piece;
  const { widthFt, endWidthFt, depthIn, spreadRateLbSy } = segment;
  const byRate = methodOf(work.typed) === 'spreadRate';
  const lift = byRate ? spreadRateLbSy : depthIn;
  return {
    stations: common.span(
      shown.station(segment.startStaFt),
      shown.station(segment.endStaFt)
    ),
    width:
      endWidthFt === null
        ? shown.input(widthFt, units.ft)
        : common.span(inFull(widthFt), shown.input(endWidthFt, units.ft)),
    lift:
      lift === null ? '' : shown.input(lift, byRate ? units.lbSy : units.in),
    area: shown.squareYards(piece.areaSf),
    quantity: theory ? shown.quantity(quantityOf(theory, piece), unit) : '',
    warning: segmentWarning(segment, work.typed) ?? '',
  };
}

export function ticketTexts(
  ticket: Ticket,
  { placed, unit }: Analysis
): Texts<'name' | 'quantity' | 'notPlaced' | 'warning'> {
  const deducted = placed.deductedFrom.get(ticket.id);
  return {
    name: placed.nameOf.get(ticket.id) ?? '',
    quantity: shown.entered(ticket.quantity, unit),
    notPlaced: deducted
      ? words.rows.notPlacedAmount(shown.entered(deducted, unit))
      : '',
    warning: ticketWarning(ticket, placed, unit) ?? '',
  };
}

export function deductionTexts(
  deduction: Deduction,
  { placed, unit }: Analysis
): Texts<'reason' | 'quantity' | 'ticket'> {
  return {
    reason: words.choices.reason[deduction.reason],
    quantity: shown.entered(deduction.quantity, unit),
    ticket: placed.nameOf.get(deduction.ticketId ?? '') ?? '',
  };
}

/** Yield, difference, net against theoretical, and spread, in short lines. */
export function comparisonText(
  comparison: Comparison,
  { unit, asphalt }: Analysis
): string {
  const { net, theoretical } = comparison;
  return present([
    dotted([
      shown.percent(yieldOf(comparison)),
      shown.difference(differenceOf(comparison), unit),
    ]),
    words.checks.comparison(shown.amount(net), shown.amount(theoretical)),
    asphalt && words.checks.spread(shown.spread(spreadOver(comparison, net))),
  ]).join('\n');
}

/** The length between two typed stations, so that a slipped digit shows. */
export function runText(
  startKeys: string,
  endKeys: string,
  style: StationStyle
): string | null {
  return Result.combine([
    parseStation(startKeys, style),
    parseStation(endKeys, style),
  ])
    .map(([start, end]) =>
      dotted([
        words.yield.length(shown.feet(distanceBetween(start, end))),
        end < start && words.yield.backward,
      ])
    )
    .unwrapOr(null);
}
