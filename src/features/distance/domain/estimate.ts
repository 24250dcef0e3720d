import { readLoad } from '@/calculation/domain/load-size';
import { readDepth, readMix } from '@/calculation/domain/mix-reading';
import { createReader, type Reader } from '@/calculation/domain/reader';
import type { Work } from '@/calculation/domain/typed';
import { words } from '@/core/words';
import { LIMITS } from '@/roadway/limits';
import {
  type Mix,
  quantityPerSquareFoot,
  type QuantityUnit,
  unitOf,
} from '@/roadway/materials';
import { exactProduct, loadsToCarry, loadsToOrder } from '@/roadway/rounding';
import { distanceBetween } from '@/roadway/sections';

type Maybe = number | null;

interface Given {
  readonly mix: Mix | null;
  readonly available: Maybe;
  readonly loadCount: Maybe;
  readonly loadSize: Maybe;
  readonly startFt: Maybe;
  readonly widthFt: Maybe;
  readonly depthIn: Maybe;
  readonly targetFt: Maybe;
  /** 1 up-station, −1 down-station. */
  readonly sign: 1 | -1;
}

interface Figures {
  /** Tons or cubic yards for each foot of road. */
  readonly perFoot: Maybe;
  readonly lengthFt: Maybe;
  readonly areaSf: Maybe;
  /** Negative where a down-station run goes past 0+00. */
  readonly endFt: Maybe;
  readonly loadsAvailable: Maybe;
  readonly targetLengthFt: Maybe;
  readonly needed: Maybe;
  readonly loadsNeeded: Maybe;
  /** Needed less available: negative is left over. */
  readonly short: Maybe;
  readonly moreLoads: Maybe;
}

/** Every number in a Distance estimate. Null is not known yet. */
export interface Estimate extends Given, Figures {
  readonly reader: Reader;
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

function readTarget(reader: Reader, startFt: Maybe, sign: number): Maybe {
  const targetFt = reader.station('target', { optional: true });
  if (targetFt === null || startFt === null || (targetFt - startFt) * sign > 0)
    return targetFt;
  reader.rejectOnLeaving(
    'target',
    targetFt === startFt
      ? words.misread.zeroLength
      : words.distance.targetBehind[reader.work.typed.direction]
  );
  return null;
}

function readGiven(reader: Reader): Given {
  const { typed } = reader.work;
  const byLoads = typed.availableAs === 'loads';
  const sign = typed.direction === 'up' ? 1 : -1;
  // A target is a question in itself, so it needs no available quantity.
  const optional = !reader.isBlank('target');

  const mix = readMix(reader);
  const loadCount = byLoads ? reader.number('loadCount', { optional }) : null;
  let loadSize = byLoads
    ? readLoad(reader, 'loadSize', {
        optional: optional && reader.isBlank('loadCount'),
      })
    : null;
  let available = byLoads
    ? both(loadCount, loadSize, exactProduct)
    : reader.number('available', { optional });
  if (available !== null && available > LIMITS.quantity.max) {
    reader.reject('loadCount', words.distance.tooMuch);
    available = null;
  }
  const startFt = reader.station('start');
  const widthFt = reader.number('width');
  const depthIn = readDepth(reader);
  if (!byLoads) loadSize = readLoad(reader, 'loadSize', { optional: true });
  const targetFt = readTarget(reader, startFt, sign);

  return {
    mix,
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
  const { mix, available, loadSize, startFt, widthFt, targetFt, sign } = given;
  const perSquareFoot = mix && quantityPerSquareFoot(mix, given);
  const perFoot = both(perSquareFoot, widthFt, (each, width) => each * width);
  const lengthFt = both(available, perFoot, (all, each) => all / each);
  const targetLengthFt = both(startFt, targetFt, distanceBetween);
  const needed = both(targetLengthFt, perFoot, (length, each) => length * each);
  const short = both(needed, available, (need, have) => need - have);
  return {
    ...{ perFoot, lengthFt, targetLengthFt, needed, short },
    areaSf: both(available, perSquareFoot, (all, each) => all / each),
    endFt: both(startFt, lengthFt, (start, length) => start + sign * length),
    loadsAvailable: both(available, loadSize, loadsToCarry),
    loadsNeeded: both(needed, loadSize, loadsToOrder),
    moreLoads: both(short, loadSize, loadsToOrder),
  };
}

export function estimateOf(work: Work): Estimate {
  const reader = createReader(work);
  const given = readGiven(reader);
  return {
    ...given,
    ...figuresFor(given),
    reader,
    unit: unitOf(work.typed.material),
  };
}
