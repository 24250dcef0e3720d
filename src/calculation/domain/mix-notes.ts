import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { COMPACTED_MAT_PCT, methodOf, type Mix } from '@/roadway/materials';
import { parseNumber } from '@/roadway/numbers';

import type { Note } from './outcome';
import type { Reader } from './reader';
import { shown } from './shown';

const { notes } = words;
const EIGHTH_INCH = 0.125;

/** A tool's own words for what other inputs would give. Null if unknown. */
interface Effects {
  readonly resultWith: (mix: Mix) => string | null;
  readonly changeWith: (mix: Mix, extraDepthIn: number) => string | null;
}

function percent(value: number): string {
  return shown.input(value, words.units.percent);
}

/** The assumption that a headline states: the density used, or dry tons. */
export function basisOf(mix: Mix | null): string | null {
  if (mix?.method === 'thicknessGmm') {
    return notes.atDensity(percent(mix.densityPct));
  }
  return mix?.method === 'limerock' && mix.moisturePct === null
    ? notes.dryTons
    : null;
}

function note(
  key: string,
  sentences: readonly (string | null | false)[]
): Note {
  return { key, kind: 'note', text: present(sentences).join(' ') };
}

function methodNote(
  reader: Reader,
  mix: Mix | null,
  effects: Effects
): Note | null {
  const { typed, tool } = reader.work;
  switch (methodOf(typed)) {
    case 'thicknessGmm': {
      if (parseNumber(typed.density).unwrapOr(null) !== 100) return null;
      const compacted = percent(COMPACTED_MAT_PCT);
      const effect =
        mix?.method === 'thicknessGmm' &&
        effects.resultWith({ ...mix, densityPct: COMPACTED_MAT_PCT });
      return {
        ...note('density', [
          notes.noAirVoids,
          effect && notes.atCompacted(compacted, effect),
        ]),
        offer: {
          label: notes.useDensity(compacted),
          typed: { density: String(COMPACTED_MAT_PCT) },
        },
      };
    }
    case 'limerock': {
      if (!reader.isBlank('moisture')) return null;
      const effect =
        mix?.method === 'limerock' &&
        effects.changeWith({ ...mix, moisturePct: 1 }, 0);
      return note('moisture', [notes.dry, effect && notes.eachPercent(effect)]);
    }
    case 'concrete': {
      const effect = mix && effects.changeWith(mix, EIGHTH_INCH);
      return note('concrete', [
        tool === 'yield' && notes.concreteYield,
        notes.concrete,
        effect && notes.eighthInch(effect),
      ]);
    }
    case 'soil':
      return note('soil', [notes.soil]);
    case 'spreadRate':
      return null;
  }
}

/** The fields' warnings, then the method-fit note that the inputs call for. */
export function mixNotes(
  reader: Reader,
  mix: Mix | null,
  effects: Effects
): Note[] {
  const warnings = reader.issues
    .filter(({ kind }) => kind === 'warning')
    .map(({ label, message }): Note => {
      const text = words.common.named(label, message);
      return { key: label, kind: 'warning', text };
    });
  return present([...warnings, methodNote(reader, mix, effects)]);
}
