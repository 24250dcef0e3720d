import { readMix } from '@/calculation/domain/mix-reading';
import { createReader, type Reader } from '@/calculation/domain/reader';
import { shown } from '@/calculation/domain/shown';
import type { Work } from '@/calculation/domain/typed';
import { words } from '@/core/words';
import { type Mix, type QuantityUnit, unitOf } from '@/roadway/materials';

import type { Comparison } from './comparison';
import { type Placed, readPlaced, tallyOf, usesTickets } from './placed';
import {
  isSound,
  placeChecks,
  type PlacedCheck,
  type SoundCheck,
} from './running-checks';
import {
  areaOf,
  type Piece,
  readSection,
  type Theory,
  theoryOf,
} from './section';
import { readToFinish, type ToFinish } from './to-finish';

/** Every number in a Yield check, before rounding and wording. */
export interface Analysis {
  readonly work: Work;
  readonly reader: Reader;
  readonly unit: QuantityUnit;
  readonly asphalt: boolean;
  readonly mix: Mix | null;
  readonly pieces: readonly Piece[];
  readonly theory: Theory | null;
  readonly placed: Placed;
  readonly whole: Comparison;
  readonly checks: readonly PlacedCheck[];
  /** The last check, if it is sound. An earlier one never stands in for it. */
  readonly latest: SoundCheck | null;
  readonly toFinish: ToFinish | null;
}

function calculate(work: Work): Analysis {
  const { typed, rows } = work;
  const reader = createReader(work);
  const mix = readMix(reader);
  const pieces = readSection(reader);
  const theory = theoryOf(pieces, mix);
  const placed = readPlaced(reader);

  const byTicket = usesTickets(typed);
  const tally = tallyOf(rows.ticket, rows.deduction, byTicket);
  const total = byTicket || work.typing === 'total' ? null : placed.gross;
  const checks = placeChecks(rows.check, pieces, tally, total);
  const last = checks.at(-1);
  if (last?.flaw && pieces.length > 0 && !typed.finished) {
    reader.report({
      kind: 'invalid',
      label: words.checks.at(shown.station(last.check.stationFt)),
      message: words.checks.flaws[last.flaw],
      row: { kind: 'check', id: last.check.id },
    });
  }
  const latest = last && isSound(last) && !placed.overdrawn ? last : null;
  const { gross, net } = placed;

  return {
    ...{ work, reader, mix, pieces, theory, placed, checks, latest },
    unit: unitOf(typed.material),
    asphalt: typed.material === 'asphalt',
    whole: { areaSf: areaOf(pieces), theoretical: theory?.total ?? null, net },
    toFinish:
      typed.finishOpen && last
        ? readToFinish(reader, { pieces, theory, latest, gross, net })
        : null,
  };
}

const analyses = new WeakMap<Work, Analysis>();

/** Calculated once for each state of the work, however many parts ask. */
export function analyse(work: Work): Analysis {
  const analysis = analyses.get(work) ?? calculate(work);
  analyses.set(work, analysis);
  return analysis;
}
