import {
  createParser,
  type FieldParser,
} from '@/calculation/domain/field-parser';
import { readLoad } from '@/calculation/domain/load-size';
import { readDepth, readMaterial } from '@/calculation/domain/material/read';
import type { Inputs } from '@/calculation/domain/tool';
import { words } from '@/core/words';
import { LIMITS } from '@/roadway/limits';
import {
  type MaterialParams,
  quantityPerSquareFoot,
  type QuantityUnit,
  unitOf,
} from '@/roadway/materials';
import { exactProduct } from '@/roadway/rounding';
import {
  distanceBetween,
  type Sign,
  signOf,
  stationAlong,
} from '@/roadway/sections';

import { DISTANCE_FIELDS, type DistanceValues } from './fields';
import type { DistanceTypes } from './tool';

type Maybe = number | null;

interface Given {
  readonly params: MaterialParams | null;
  readonly available: Maybe;
  readonly loadCount: Maybe;
  readonly loadSize: Maybe;
  readonly startFt: Maybe;
  readonly widthFt: Maybe;
  readonly depthIn: Maybe;
  readonly targetFt: Maybe;
  readonly sign: Sign;
}

interface Figures {
  /** Tons or cubic yards for each foot of road. */
  readonly perFoot: Maybe;
  readonly lengthFt: Maybe;
  readonly areaSf: Maybe;
  /** It may lie before 0+00, or after the last station. */
  readonly endFt: Maybe;
  readonly targetLengthFt: Maybe;
  readonly needed: Maybe;
  /** Needed less available: negative is left over. */
  readonly short: Maybe;
}

/** Every number in a Distance estimate. Null is not known yet. */
export interface Estimate extends Given, Figures {
  readonly parser: FieldParser<DistanceValues>;
  readonly unit: QuantityUnit;
}

/** Applies a formula once both of its inputs are known. */
function both(
  a: Maybe,
  b: Maybe,
  formula: (a: number, b: number) => number
): Maybe {
  return a === null || b === null ? null : formula(a, b);
}

function readTarget(
  parser: FieldParser<DistanceValues>,
  startFt: Maybe,
  sign: number
): Maybe {
  const targetFt = parser.number('target', { optional: true });
  if (targetFt === null || startFt === null || (targetFt - startFt) * sign > 0)
    return targetFt;
  parser.rejectOnLeaving(
    'target',
    targetFt === startFt
      ? words.misread.zeroLength
      : words.distance.targetBehind[parser.values.direction]
  );
  return null;
}

function readGiven(parser: FieldParser<DistanceValues>): Given {
  const byLoads = parser.value('availableAs') === 'loads';
  const sign = signOf(parser.value('direction'));
  // A target is a question in itself, so it needs no available quantity.
  const optional = !parser.isBlank('target');

  const params = readMaterial(parser);
  const loadCount = byLoads ? parser.number('loadCount', { optional }) : null;
  let loadSize = byLoads
    ? readLoad(parser, 'loadSize', {
        optional: optional && parser.isBlank('loadCount'),
      })
    : null;
  let available = byLoads
    ? both(loadCount, loadSize, exactProduct)
    : parser.number('available', { optional });
  if (available !== null && available > LIMITS.quantity.max) {
    parser.reject('loadCount', words.distance.tooMuch);
    available = null;
  }
  const startFt = parser.number('start');
  const widthFt = parser.number('width');
  const depthIn = readDepth(parser, 'depth');
  if (!byLoads) loadSize = readLoad(parser, 'loadSize', { optional: true });
  const targetFt = readTarget(parser, startFt, sign);

  return {
    params,
    available,
    loadCount,
    loadSize,
    startFt,
    widthFt,
    depthIn,
    targetFt,
    sign,
  };
}

export function figuresFor(given: Given): Figures {
  const { params, available, startFt, widthFt, targetFt, sign } = given;
  const perSquareFoot = params && quantityPerSquareFoot(params, given);
  const perFoot = both(perSquareFoot, widthFt, (each, width) => each * width);
  const lengthFt = both(available, perFoot, (all, each) => all / each);
  const targetLengthFt = both(startFt, targetFt, distanceBetween);
  const needed = both(targetLengthFt, perFoot, (length, each) => length * each);
  const short = both(needed, available, (need, have) => need - have);
  return {
    perFoot,
    lengthFt,
    targetLengthFt,
    needed,
    short,
    areaSf: both(available, perSquareFoot, (all, each) => all / each),
    endFt: both(startFt, lengthFt, (start, length) =>
      stationAlong(start, sign, length)
    ),
  };
}

export function estimateOf(inputs: Inputs<DistanceTypes>): Estimate {
  const parser = createParser(DISTANCE_FIELDS, inputs);
  const given = readGiven(parser);
  return {
    ...given,
    ...figuresFor(given),
    parser,
    unit: unitOf(inputs.values.material),
  };
}
