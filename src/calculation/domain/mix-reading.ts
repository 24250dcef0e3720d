import { words } from '@/core/words';
import { isSuspect, LIMITS } from '@/roadway/limits';
import { type Material, methodOf, type Mix } from '@/roadway/materials';

import type { Reader } from './reader';

/** A thin lift is normal for asphalt, and a slip for anything else. */
export function isSuspectDepth(depthIn: number, material: Material): boolean {
  return material !== 'asphalt' && isSuspect(depthIn, LIMITS.depth);
}

/** Null under the spread-rate method, which asks for no depth. */
export function readDepth(
  reader: Reader,
  name: 'depth' | 'segment-depth' = 'depth'
): number | null {
  const { typed } = reader.work;
  if (methodOf(typed) === 'spreadRate') return null;
  const depth = reader.number(name);
  if (depth !== null && isSuspectDepth(depth, typed.material)) {
    reader.warnOnLeaving(name, words.suspect.depth);
  }
  return depth;
}

export function readRate(
  reader: Reader,
  name: 'rate' | 'segment-rate'
): number | null {
  const rate = reader.number(name, { optional: name === 'segment-rate' });
  if (rate !== null && isSuspect(rate, LIMITS.rate)) {
    reader.warnOnLeaving(name, words.suspect.rate);
  }
  return rate;
}

function readLimerock(reader: Reader): Mix | null {
  const mddPcf = reader.number('mdd');
  const compactionPct = reader.number('compaction');
  const moisturePct = reader.number('moisture', { optional: true });
  if (moisturePct === null) {
    if (!reader.isBlank('moisture')) return null;
  } else if (isSuspect(moisturePct, LIMITS.moisture)) {
    reader.warnOnLeaving('moisture', words.suspect.moisture);
  }
  return mddPcf === null || compactionPct === null
    ? null
    : { method: 'limerock', mddPcf, compactionPct, moisturePct };
}

/** The material's method fields. Null until they are all valid. */
export function readMix(reader: Reader): Mix | null {
  const method = methodOf(reader.work.typed);
  switch (method) {
    case 'spreadRate': {
      const rateLbSy = readRate(reader, 'rate');
      return rateLbSy === null ? null : { method, rateLbSy };
    }
    case 'thicknessGmm': {
      const gmm = reader.number('gmm');
      const densityPct = reader.number('density');
      return gmm === null || densityPct === null
        ? null
        : { method, gmm, densityPct };
    }
    case 'limerock':
      return readLimerock(reader);
    default:
      return { method };
  }
}
