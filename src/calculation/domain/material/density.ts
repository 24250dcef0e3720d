import { dotted, present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import {
  COMPACTED_MAT_PCT,
  type MaterialParams,
  SOLID_MAT_PCT,
} from '@/roadway/materials';

import type { CommonValues } from '../common-fields';
import { format } from '../format';
import type { DensityReading, Reading } from '../outcome';

const { notes } = words;
const OFFERED = { full: SOLID_MAT_PCT, typical: COMPACTED_MAT_PCT } as const;

/** The edit that settles the density, whether it is typed or tapped. */
export function chosenDensity(keys: string): Partial<CommonValues> {
  return { density: keys, densityUnchosen: false };
}

export function densityText(percent: number): string {
  return format.input(percent, words.units.percent);
}

/** The result at both densities while nobody has chosen one, or else none. */
export function densityReadingsOf(
  { densityUnchosen }: CommonValues,
  params: MaterialParams | null,
  readingWith: (params: MaterialParams) => Reading | null
): DensityReading[] {
  if (!densityUnchosen || params?.method !== 'thicknessGmm') return [];
  return present(
    Object.entries(OFFERED).map(([key, densityPct]) => {
      const reading = readingWith({ ...params, densityPct });
      return reading && { key, densityPct, ...reading };
    })
  );
}

/** One reading as a line: "At 92.5 % density: 144.30 tons". */
export function readingLine(reading: DensityReading): string {
  return notes.readingAt(
    densityText(reading.densityPct),
    dotted([reading.figure, reading.detail])
  );
}

/** Both readings, to stand under a report's headline. */
export function readingLines(
  readings: readonly DensityReading[] = []
): string[] {
  return readings.length === 0
    ? []
    : [notes.noDensityChosen, ...readings.map(readingLine)];
}
