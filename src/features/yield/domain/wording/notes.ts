import memoizeOne from 'memoize-one';

import { format } from '@/calculation/domain/format';
import { liftWarning } from '@/calculation/domain/material/lift';
import { materialNotes } from '@/calculation/domain/material/notes';
import type { Note } from '@/calculation/domain/outcome';
import { present, total } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { type MaterialParams, type QuantityUnit } from '@/roadway/materials';
import { parseNumber } from '@/roadway/numbers';
import { fixed } from '@/roadway/rounding';

import { type Analysis, wholeOf } from '../analysis';
import { type Comparison, yieldOf } from '../analysis/comparison';
import type { LoadTotals } from '../analysis/placed';
import { soFarAt, stretchTo } from '../analysis/tallies';
import { theoryOf } from '../analysis/theory';
import { joined, type Piece } from '../road/pieces';
import { ticketWarning } from './ticket-warning';

const { notes, rows, choices } = words;

/** About what a hopper holds, or a chute: ticketed, but not on the road. */
const HELD_BACK = { tons: 8, cy: 1 } as const;
/** A stretch is short when what is held back moves its yield this much. */
const SHORT_FROM_POINTS = 10;

/** Lanes overlap by design, so only like or missing labels are suspect. */
const overlapOf = memoizeOne((pieces: readonly Piece[]): string | null => {
  const spans = joined(pieces).map(({ segment, fromFt, toFt }) => ({
    name: segment.name,
    label: segment.lane[0]?.label.toLowerCase(),
    low: Math.min(fromFt, toFt),
    high: Math.max(fromFt, toFt),
  }));
  const overlaps = spans.flatMap((one, index) =>
    spans.slice(index + 1).flatMap((other) => {
      const feet =
        Math.min(one.high, other.high) - Math.max(one.low, other.low);
      const alike = one.label === other.label || !one.label || !other.label;
      return feet > 0 && alike
        ? { one: one.name, other: other.name, feet }
        : [];
    })
  );
  const [first] = overlaps;
  if (!first) return null;
  const names = [first.one, first.other].sort().join();
  const shared = format.feet(
    total(
      overlaps.flatMap(({ one, other, feet }) =>
        [one, other].sort().join() === names ? feet : []
      )
    )
  );
  return first.one === first.other
    ? notes.pavedTwice(shared)
    : notes.overlap(first.one, first.other, shared);
});

const countFlaggedTickets = memoizeOne(
  (totals: LoadTotals, unit: QuantityUnit): number =>
    totals.tickets.filter((ticket) => ticketWarning(ticket, totals, unit))
      .length
);

function backwardNote({ plan, inputs }: Analysis): string | null {
  const [first, ...others] = plan.filter(
    ({ endStaFt, sign }) => endStaFt !== null && sign < 0
  );
  if (!first) return null;
  if (others.length > 0) return notes.backwardMany(others.length + 1);
  const constant = inputs.values.section === 'constant';
  return notes.backward(constant ? words.yield.theSection : first.name);
}

function shortCheckNote(analysis: Analysis): string | null {
  const { unit, theory, latest, stage, inputs } = analysis;
  if (!latest || stage === 'whole' || inputs.rows.check.at(-1)?.unlaid)
    return null;
  const { theoretical } = stretchTo(latest, theory);
  const points = theoretical ? (HELD_BACK[unit] / theoretical) * 100 : 0;
  const held = format.input(HELD_BACK[unit], words.units[unit]);
  return points < SHORT_FROM_POINTS
    ? null
    : notes.shortCheck(held, fixed(points, 1));
}

/** The notes about the material, with their effect on this result. */
export function fitNotes(analysis: Analysis): Note[] {
  const { parser, params, whole, unit, stage, latest } = analysis;
  const check = stage === 'whole' ? null : latest;
  const leadWith = (
    other: MaterialParams | null,
    extraDepthIn = 0
  ): Comparison => {
    const theory = analysis.theory && theoryOf(analysis, other, extraDepthIn);
    if (check) return soFarAt(check, theory);
    const all = wholeOf({ ...analysis, theory });
    return whole && stage === 'whole' ? all : { ...all, net: null };
  };
  const theoretical = words.yield.effect[check ? 'soFar' : 'whole'];

  return materialNotes(parser, params, {
    concreteCaveat: notes.concreteYield,
    resultWith(other) {
      const lead = leadWith(other);
      const percent = yieldOf(lead);
      return lead.theoretical === null
        ? null
        : words.yield.effect.is(
            theoretical,
            format.quantity(lead.theoretical, unit),
            percent === null ? null : format.percent(percent)
          );
    },
    changeWith(other, extraDepthIn) {
      const now = leadWith(params).theoretical;
      const then = leadWith(other, extraDepthIn).theoretical;
      return now === null || then === null
        ? null
        : words.yield.effect.adds(
            theoretical,
            format.quantity(then - now, unit)
          );
    },
  });
}

function asNotes(
  kind: Note['kind'],
  texts: Record<string, string | false | null>
): Note[] {
  return present(
    Object.entries(texts).map(([key, text]) => text && { key, kind, text })
  );
}

/** Rows that a toggle hides. They are kept, but count for nothing. */
export function hiddenRowNotes({ inputs, placed, unit }: Analysis): Note[] {
  const { values, rows: all } = inputs;
  const hidden = (count: number, noun: string, mode: string): string | false =>
    count > 0 && notes.notCounted(count, noun, mode);
  const total =
    values.material === 'soil' ? choices.material.soil : choices.mode.total;
  return asNotes('warning', {
    'hidden-segments':
      values.section === 'constant' &&
      hidden(all.segment.length, rows.noun.segment, choices.section.constant),
    'hidden-tickets': hidden(
      all.ticket.length - placed.totals.tickets.length,
      rows.noun.ticket,
      total
    ),
    'hidden-total':
      placed.totals.byTicket &&
      all.ticket.length === 0 &&
      parseNumber(values.total)
        .map((typed) => notes.totalNotCounted(format.entered(typed, unit)))
        .unwrapOr(false),
    'hidden-deductions': hidden(
      all.deduction.length - placed.totals.deductions.length,
      rows.linkedDeduction,
      total
    ),
  });
}

/** The road that counts or, before the first check, that is planned to. */
function roadInView({ road, path, whole }: Analysis): readonly Piece[] {
  return whole && whole.pieces > path.pieces.length ? road.pieces : path.pieces;
}

export function notesOf(analysis: Analysis): Note[] {
  const { inputs, plan, unit, whole, stage } = analysis;
  const { values } = inputs;
  const { totals } = analysis.placed;
  const flagged = (count: number, noun: string): string | false =>
    count > 0 && notes.flagged(count, noun);
  const pieces = roadInView(analysis);
  const paved = new Set(pieces.map(({ segment }) => segment)).size;
  const unreached = whole && stage === 'whole' ? plan.length - paved : 0;

  return [
    ...hiddenRowNotes(analysis),
    ...fitNotes(analysis),
    ...asNotes('warning', {
      tickets: flagged(countFlaggedTickets(totals, unit), rows.noun.ticket),
      segments:
        values.section === 'segments' &&
        flagged(
          plan.filter((segment) => liftWarning(segment, values)).length,
          rows.noun.segment
        ),
      unreached: unreached > 0 && notes.unreached(unreached),
      overlap: overlapOf(pieces),
    }),
    ...asNotes('note', {
      'short-check': shortCheckNote(analysis),
      backward: backwardNote(analysis),
    }),
  ];
}
