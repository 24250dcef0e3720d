import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import {
  COMPACTED_MAT_PCT,
  type MaterialParams,
  methodOf,
  SOLID_MAT_PCT,
} from '@/roadway/materials';
import { parseNumber } from '@/roadway/numbers';

import type { FieldParser } from '../field-parser';
import { mainIssuesOf, type Note } from '../outcome';
import { chosenDensity, densityText } from './density';

const { notes } = words;
const EIGHTH_INCH = 0.125;

/** A tool's own words for what other inputs would give. Null if unknown. */
interface Effects {
  /** What this tool's result cannot prove about concrete. */
  readonly concreteCaveat?: string;
  readonly resultWith: (params: MaterialParams) => string | null;
  readonly changeWith: (
    params: MaterialParams,
    extraDepthIn: number
  ) => string | null;
}

/** The assumption that a headline states: the density used, or dry tons. */
export function basisOf(params: MaterialParams | null): string | null {
  if (params?.method === 'thicknessGmm') {
    return notes.atDensity(densityText(params.densityPct));
  }
  return params?.method === 'limerock' && params.moisturePct === null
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
  parser: FieldParser,
  params: MaterialParams | null,
  effects: Effects
): Note | null {
  const { values } = parser;
  switch (methodOf(values)) {
    case 'thicknessGmm': {
      if (parseNumber(values.density).unwrapOr(null) !== SOLID_MAT_PCT)
        return null;
      const compacted = densityText(COMPACTED_MAT_PCT);
      const effect =
        params?.method === 'thicknessGmm' &&
        effects.resultWith({ ...params, densityPct: COMPACTED_MAT_PCT });
      return {
        ...note('density', [
          notes.noAirVoids,
          effect && notes.atCompacted(compacted, effect),
        ]),
        offer: {
          label: notes.useDensity(compacted),
          values: chosenDensity(String(COMPACTED_MAT_PCT)),
        },
      };
    }
    case 'limerock': {
      if (!parser.isBlank('moisture')) return null;
      const effect =
        params?.method === 'limerock' &&
        effects.changeWith({ ...params, moisturePct: 1 }, 0);
      return note('moisture', [notes.dry, effect && notes.eachPercent(effect)]);
    }
    case 'concrete': {
      const effect = params && effects.changeWith(params, EIGHTH_INCH);
      return note('concrete', [
        effects.concreteCaveat ?? null,
        notes.concrete,
        effect && notes.eighthInch(effect),
      ]);
    }
    case 'soil':
      return note('soil', [notes.soil]);
    default:
      return null;
  }
}

/** The fields' warnings, then the method-fit note that the inputs call for. */
export function materialNotes(
  parser: FieldParser,
  params: MaterialParams | null,
  effects: Effects
): Note[] {
  const warnings = mainIssuesOf(parser)
    .filter(({ kind }) => kind === 'warning')
    .map(({ label, message }): Note => {
      const text = words.common.named(label, message);
      return { key: label, kind: 'warning', text };
    });
  return present([...warnings, methodNote(parser, params, effects)]);
}
