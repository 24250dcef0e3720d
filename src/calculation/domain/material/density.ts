import { dotted, present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import {
  COMPACTED_MAT_PCT,
  methodOf,
  SOLID_MAT_PCT,
} from '@/roadway/materials';
import { inFull } from '@/roadway/rounding';

import type { CommonValues } from '../common-fields';
import { format } from '../format';
import type { Headline, Outcome, Reading } from '../outcome';
import type { Inputs, Tool } from '../tool';

/** The edit that chooses the density, whether it is typed or tapped. */
export function chosenDensity(keys: string): Partial<CommonValues> {
  return { density: keys, densityUnchosen: false };
}

export function densityText(percent: number): string {
  return format.input(percent, words.units.percent);
}

/** A density other than 100 was chosen by someone, even if it was carried over. */
export function isDensityUnchosen(values: CommonValues): boolean {
  return (
    values.densityUnchosen &&
    Number(values.density) === SOLID_MAT_PCT &&
    methodOf(values) === 'thicknessGmm'
  );
}

/** The same calculation for a rolled mat, while nobody has chosen a density. */
export function typicalOutcomeOf(tool: Tool, inputs: Inputs): Outcome | null {
  if (!isDensityUnchosen(inputs.values)) return null;
  const values = { ...inputs.values, density: inFull(COMPACTED_MAT_PCT) };
  return tool.evaluate({ ...inputs, values });
}

export function readingOf({ reading, figure, lead }: Headline): Reading {
  return reading ?? { lead, figure };
}

export function readingText({ lead, figure, detail }: Reading): string {
  return dotted([present([lead, figure]).join(' '), detail]);
}

/** False for a headline that density has no part in, such as an area. */
export function readsDifferently(one: Headline, other: Headline): boolean {
  return readingText(readingOf(one)) !== readingText(readingOf(other));
}
