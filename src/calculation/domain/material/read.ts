import { words } from '@/core/words';
import { isSuspect, LIMITS } from '@/roadway/limits';
import { isByRate, type MaterialParams, methodOf } from '@/roadway/materials';

import type { CommonValues } from '../common-fields';
import type { FieldParser, NameIn, ParseOptions } from '../field-parser';
import { depthWarning, needsDepth, rateWarning } from './lift';

/** Null for a rate in lb/sy, which asks for no depth. */
export function readDepth<Values extends CommonValues>(
  parser: FieldParser<Values>,
  name: NameIn<Values>,
  options?: ParseOptions
): number | null {
  const { values } = parser;
  if (!needsDepth(values)) return null;
  const depth = parser.number(name, options);
  const warning = depthWarning(depth ?? 0, values);
  if (warning) parser.warnOnLeaving(name, warning);
  return depth;
}

/** A rate in lb/sy for a whole lift. */
export function readRate<Values extends CommonValues>(
  parser: FieldParser<Values>,
  name: NameIn<Values>,
  options?: ParseOptions
): number | null {
  const rate = parser.number(name, options);
  const warning = rateWarning(rate ?? 0);
  if (warning) parser.warnOnLeaving(name, warning);
  return rate;
}

function readLimerock(parser: FieldParser): MaterialParams | null {
  const mddPcf = parser.number('mdd');
  const compactionPct = parser.number('compaction');
  const moisturePct = parser.number('moisture', { optional: true });
  if (moisturePct === null) {
    if (!parser.isBlank('moisture')) return null;
  } else if (isSuspect(moisturePct, LIMITS.moisture)) {
    parser.warnOnLeaving('moisture', words.suspect.moisture);
  }
  return mddPcf === null || compactionPct === null
    ? null
    : { method: 'limerock', mddPcf, compactionPct, moisturePct };
}

/** The material's method fields. Null until they are all valid. */
export function readMaterial(parser: FieldParser): MaterialParams | null {
  if (parser.value('material') === 'asphalt') parser.value('method');
  const method = methodOf(parser.values);
  if (isByRate(method)) parser.value('rateBasis');
  switch (method) {
    case 'spreadRate': {
      const rateLbSy = readRate(parser, 'rate');
      return rateLbSy === null ? null : { method, rateLbSy };
    }
    case 'ratePerInch': {
      const lbSyPerInch = parser.number('rate', { limit: LIMITS.ratePerInch });
      return lbSyPerInch === null ? null : { method, lbSyPerInch };
    }
    case 'unitWeight': {
      const pcf = parser.number('rate', { limit: LIMITS.unitWeight });
      return pcf === null ? null : { method, pcf };
    }
    case 'thicknessGmm': {
      const gmm = parser.number('gmm');
      const densityPct = parser.number('density');
      return gmm === null || densityPct === null
        ? null
        : { method, gmm, densityPct };
    }
    case 'limerock':
      return readLimerock(parser);
    default:
      return { method };
  }
}
