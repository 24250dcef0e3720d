import memoizeOne from 'memoize-one';

import { format } from '@/calculation/domain/format';
import { liftWarning } from '@/calculation/domain/material/lift';
import { materialNotes } from '@/calculation/domain/material/notes';
import type { Note } from '@/calculation/domain/outcome';
import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { type MaterialParams, type QuantityUnit } from '@/roadway/materials';
import { fixed } from '@/roadway/rounding';
import { highEnd, lowEnd } from '@/roadway/sections';

import { ticketWarning } from '../../rows/ticket/domain/quantity';
import type { Analysis } from '../analysis';
import { type Comparison, yieldOf } from '../comparison';
import { type LoadTotals } from '../placed';
import { planOf, wholeQuantity } from '../plan';
import { sinceLastAt, soFarAt } from '../running-checks';
import type { Run } from '../runs';
import { leadingCheck } from './headline';

const { notes, rows, choices } = words;

/** About what a hopper holds, or a chute: ticketed, but not on the road. */
const HELD_BACK = { tons: 8, cy: 1 } as const;
/** A stretch is short when what is held back moves its yield this much. */
const SHORT_FROM_POINTS = 4;

/** Lanes overlap by design, so only like or missing labels are suspect. */
const overlapOf = memoizeOne((runs: readonly Run[]): string | null => {
  const spans = runs.map(
    ({ segment: { label, startStaFt }, name, endStaFt }) => ({
      name,
      label: label.toLowerCase(),
      low: lowEnd({ startStaFt, endStaFt }),
      high: highEnd({ startStaFt, endStaFt }),
    })
  );
  for (const [index, one] of spans.entries()) {
    for (const other of spans.slice(index + 1)) {
      const shared =
        Math.min(one.high, other.high) - Math.max(one.low, other.low);
      const alike = one.label === other.label || !one.label || !other.label;
      if (shared > 0 && alike) {
        return notes.overlap(one.name, other.name, format.feet(shared));
      }
    }
  }
  return null;
});

const countFlaggedTickets = memoizeOne(
  (totals: LoadTotals, unit: QuantityUnit): number =>
    totals.tickets.filter((ticket) => ticketWarning(ticket, totals, unit))
      .length
);

function backwardNote({ runs, inputs }: Analysis): string | null {
  const [first, ...others] = runs.filter(
    ({ segment }) =>
      segment.endStaFt !== null && segment.endStaFt < segment.startStaFt
  );
  if (!first) return null;
  if (others.length > 0) return notes.backwardMany(others.length + 1);
  const constant = inputs.values.section === 'constant';
  return notes.backward(constant ? words.yield.theSection : first.name);
}

function shortCheckNote(analysis: Analysis): string | null {
  const { unit, plan } = analysis;
  const check = leadingCheck(analysis);
  const theoretical = check && sinceLastAt(check, plan).theoretical;
  const points = theoretical ? (HELD_BACK[unit] / theoretical) * 100 : 0;
  const held = format.input(HELD_BACK[unit], words.units[unit]);
  return points < SHORT_FROM_POINTS
    ? null
    : notes.shortCheck(held, fixed(points, 1));
}

/** The notes about the material, with their effect on this result. */
export function fitNotes(analysis: Analysis): Note[] {
  const { parser, params, whole, unit } = analysis;
  const check = leadingCheck(analysis);
  const leadWith = (
    other: MaterialParams | null,
    extraDepthIn = 0
  ): Comparison => {
    const plan = analysis.plan && planOf(analysis, other, extraDepthIn);
    return check
      ? soFarAt(check, plan)
      : {
          ...whole,
          theoretical: whole.theoretical && plan && wholeQuantity(plan),
          net: analysis.unfinished ? null : whole.net,
        };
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
export function hiddenRowNotes({ inputs, placed }: Analysis): Note[] {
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
    'hidden-deductions': hidden(
      all.deduction.length - placed.totals.deductions.length,
      rows.linkedDeduction,
      total
    ),
  });
}

export function notesOf(analysis: Analysis): Note[] {
  const { inputs, runs, checks, unit } = analysis;
  const { values } = inputs;
  const { totals } = analysis.placed;
  const flagged = (count: number, noun: string): string | false =>
    count > 0 && notes.flagged(count, noun);
  const unreached = runs.filter(({ extent }) => extent === 'unreached').length;
  const flawed = runs.length > 0 ? checks.filter(({ flaw }) => flaw).length : 0;

  return [
    ...hiddenRowNotes(analysis),
    ...fitNotes(analysis),
    ...asNotes('warning', {
      checks: flawed > 0 && words.checks.flawed(flawed),
      tickets: flagged(countFlaggedTickets(totals, unit), rows.noun.ticket),
      segments:
        values.section === 'segments' &&
        flagged(
          runs.filter(({ segment }) => liftWarning(segment, values)).length,
          rows.noun.segment
        ),
      unreached: unreached > 0 && words.runEnd.unreachedNote(unreached),
      overlap: overlapOf(runs),
    }),
    ...asNotes('note', {
      'short-check': shortCheckNote(analysis),
      backward: backwardNote(analysis),
    }),
  ];
}
