import memoizeOne from 'memoize-one';

import { mixNotes } from '@/calculation/domain/mix-notes';
import { isSuspectDepth } from '@/calculation/domain/mix-reading';
import type { Note } from '@/calculation/domain/outcome';
import type { Segment } from '@/calculation/domain/rows';
import { shown } from '@/calculation/domain/shown';
import type { Typed } from '@/calculation/domain/typed';
import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { isSuspect, LIMITS } from '@/roadway/limits';
import { methodOf, type Mix, type QuantityUnit } from '@/roadway/materials';
import { fixed } from '@/roadway/rounding';
import { highEnd, isBackward, lowEnd } from '@/roadway/sections';

import type { Analysis } from '../analysis';
import { type Comparison, yieldOf } from '../comparison';
import { type Tally, tallyOf, ticketWarning, usesTickets } from '../placed';
import { sinceLastAt, soFarAt } from '../running-checks';
import { type Piece, theoryOf } from '../section';
import { leadingCheck } from './headline';

const { notes, rows, choices } = words;

/** About what a hopper holds, or a chute: ticketed, but not on the road. */
const HELD_BACK = { tons: 8, cy: 1 } as const;
/** A stretch is short when what is held back moves its yield this much. */
const SHORT_FROM_POINTS = 4;

export function segmentWarning(segment: Segment, typed: Typed): string | null {
  if (methodOf(typed) === 'spreadRate') {
    const low = isSuspect(segment.spreadRateLbSy ?? 0, LIMITS.rate);
    return low ? words.suspect.rate : null;
  }
  const thin = isSuspectDepth(segment.depthIn ?? 0, typed.material);
  return thin ? words.suspect.depth : null;
}

/** Lanes overlap by design, so only like or missing labels are suspect. */
const overlapOf = memoizeOne((pieces: readonly Piece[]): string | null => {
  const spans = pieces.map(({ segment, name }) => ({
    name,
    label: segment.label.toLowerCase(),
    low: lowEnd(segment),
    high: highEnd(segment),
  }));
  for (const [index, one] of spans.entries()) {
    for (const other of spans.slice(index + 1)) {
      const shared =
        Math.min(one.high, other.high) - Math.max(one.low, other.low);
      const alike = one.label === other.label || !one.label || !other.label;
      if (shared > 0 && alike) {
        return notes.overlap(one.name, other.name, shown.feet(shared));
      }
    }
  }
  return null;
});

const countFlaggedTickets = memoizeOne(
  (tally: Tally, unit: QuantityUnit): number =>
    tally.tickets.filter((ticket) => ticketWarning(ticket, tally, unit)).length
);

function backwardNote({ pieces, work }: Analysis): string | null {
  const [first, ...others] = pieces.filter(({ segment }) =>
    isBackward(segment)
  );
  if (!first) return null;
  if (others.length > 0) return notes.backwardMany(others.length + 1);
  const constant = work.typed.section === 'constant';
  return notes.backward(constant ? words.yield.theSection : first.name);
}

function shortCheckNote(analysis: Analysis): string | null {
  const { unit, theory } = analysis;
  const check = leadingCheck(analysis);
  const theoretical = check && sinceLastAt(check, theory).theoretical;
  const points = theoretical ? (HELD_BACK[unit] / theoretical) * 100 : 0;
  const held = shown.input(HELD_BACK[unit], words.units[unit]);
  return points < SHORT_FROM_POINTS
    ? null
    : notes.shortCheck(held, fixed(points, 1));
}

function fitNotes(analysis: Analysis): Note[] {
  const { reader, mix, pieces, whole, unit } = analysis;
  const check = leadingCheck(analysis);
  const leadWith = (other: Mix | null, extraDepthIn = 0): Comparison => {
    const theory = theoryOf(pieces, other, extraDepthIn);
    return check
      ? soFarAt(check, theory)
      : { ...whole, theoretical: theory?.total ?? null };
  };
  const theoretical = words.yield.effect[check ? 'soFar' : 'whole'];

  return mixNotes(reader, mix, {
    resultWith(other) {
      const lead = leadWith(other);
      const percent = yieldOf(lead);
      return lead.theoretical === null
        ? null
        : words.yield.effect.is(
            theoretical,
            shown.quantity(lead.theoretical, unit),
            percent === null ? null : shown.percent(percent)
          );
    },
    changeWith(other, extraDepthIn) {
      const now = leadWith(mix).theoretical;
      const then = leadWith(other, extraDepthIn).theoretical;
      return now === null || then === null
        ? null
        : words.yield.effect.adds(
            theoretical,
            shown.quantity(then - now, unit)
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
export function hiddenRowNotes({ work, placed }: Analysis): Note[] {
  const { typed, rows: all } = work;
  const hidden = (count: number, noun: string, mode: string): string | false =>
    count > 0 && notes.notCounted(count, noun, mode);
  const total =
    typed.material === 'soil' ? choices.material.soil : choices.mode.total;
  return asNotes('warning', {
    'hidden-segments':
      typed.section === 'constant' &&
      hidden(all.segment.length, rows.noun.segment, choices.section.constant),
    'hidden-tickets': hidden(
      all.ticket.length - placed.tickets.length,
      rows.noun.ticket,
      total
    ),
    'hidden-deductions': hidden(
      all.deduction.length - placed.deductions.length,
      rows.linkedDeduction,
      total
    ),
  });
}

export function notesOf(analysis: Analysis): Note[] {
  const { work, pieces, checks, unit } = analysis;
  const { typed } = work;
  const tally = tallyOf(
    work.rows.ticket,
    work.rows.deduction,
    usesTickets(typed)
  );
  const flagged = (count: number, noun: string): string | false =>
    count > 0 && notes.flagged(count, noun);
  const flawed =
    pieces.length > 0 ? checks.filter(({ flaw }) => flaw).length : 0;

  return [
    ...hiddenRowNotes(analysis),
    ...fitNotes(analysis),
    ...asNotes('warning', {
      checks: flawed > 0 && words.checks.flawed(flawed),
      tickets: flagged(countFlaggedTickets(tally, unit), rows.noun.ticket),
      segments:
        typed.section === 'segments' &&
        flagged(
          pieces.filter(({ segment }) => segmentWarning(segment, typed)).length,
          rows.noun.segment
        ),
      overlap: overlapOf(pieces),
    }),
    ...asNotes('note', {
      'short-check': shortCheckNote(analysis),
      backward: backwardNote(analysis),
    }),
  ];
}
