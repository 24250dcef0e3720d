import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { isWithin } from '@/roadway/limits';
import { type QuantityUnit, unitOf } from '@/roadway/materials';
import { parseNumber } from '@/roadway/numbers';
import { inFull } from '@/roadway/rounding';
import { LAST_STATION_FT, shortStation, stationKeys } from '@/roadway/stations';
import {
  poundsAsTons,
  stationsAsFeet,
  USUAL_RATES,
  withImpliedPoint,
} from '@/roadway/typos';

import type { CommonValues } from './common-fields';
import type { FieldParser, NameIn } from './field-parser';
import { format } from './format';
import { takesRate } from './material/lift';
import type { UnitMistake } from './outcome';

const { unitMistakes, units } = words;

/** A field of tons that holds pounds. */
export function poundsMistake(name: string, pounds: number): UnitMistake {
  const tons = poundsAsTons(pounds);
  const mended = format.entered(tons, 'tons');
  return {
    text: unitMistakes.pounds(inFull(pounds)),
    label: unitMistakes.use(mended),
    done: unitMistakes.changedTo(mended),
    values: { [name]: inFull(tons) },
  };
}

export function missingPoint(
  name: string,
  typed: number,
  meant: number,
  unit: QuantityUnit
): UnitMistake {
  const mended = format.entered(meant, unit);
  return {
    text: unitMistakes.point(format.input(typed, units[unit]), mended),
    label: unitMistakes.use(mended),
    done: unitMistakes.changedTo(mended),
    values: { [name]: inFull(meant, 2) },
  };
}

/** A field of four digits that would be a truckload with a point. */
export function pointMistake<Values extends CommonValues>(
  { values }: FieldParser<Values>,
  name: NameIn<Values>
): UnitMistake | null {
  const [keys, unit] = [String(values[name]), unitOf(values.material)];
  const meant = withImpliedPoint(keys, unit);
  return meant === keys
    ? null
    : missingPoint(name, Number(keys), Number(meant), unit);
}

/** A rate that is the usual one in another basis than it was given in. */
export function basisMistake(values: CommonValues): UnitMistake | null {
  if (!takesRate(values) || values.rateBasis === 'pcf') return null;
  const rate = parseNumber(values.rate).unwrapOr(0);
  const usual = USUAL_RATES.find((one) => isWithin(rate, one));
  if (!usual || usual.rateBasis === values.rateBasis) return null;
  const { rateBasis } = usual;
  const named = words.choices.rateBasis;
  const meant = format.input(rate, named[rateBasis]);
  return {
    text: unitMistakes.basis(meant, named[values.rateBasis]),
    label: unitMistakes.use(units.rate[rateBasis]),
    done: unitMistakes.changedTo(meant),
    values: { rateBasis },
  };
}

/** No mix weighs as much for each inch as mixes do for a cubic foot, whatever the result. */
export function perInchMistake({
  values,
  typing,
}: FieldParser): UnitMistake | null {
  return values.rateBasis === 'perInch' && typing !== 'rate'
    ? basisMistake(values)
    : null;
}

/**
 * Road with one end, or both, typed as `12` for 12+00.
 * `explains` is asked about each pair of stations that a mend would give. With no end
 * station, the start is never mended alone, and with no field, never.
 */
export function stationMistake<Values>(
  { values, typing, stationStyle }: FieldParser<Values>,
  [start, end]: readonly [NameIn<Values> | null, NameIn<Values>],
  [startFt, endFt]: readonly [number, number | null],
  explains: (fromFt: number, toFt: number) => boolean
): UnitMistake | null {
  // A plus was typed on purpose, and more digits may follow while typing.
  const bare = (name: NameIn<Values> | null): number =>
    !name || name === typing
      ? 0
      : parseNumber(String(values[name])).unwrapOr(0);
  if (start && typing === start) return null;

  const [fromFt, toFt] = [
    stationsAsFeet(bare(start)),
    stationsAsFeet(bare(end)),
  ];
  const mends = present([
    fromFt > 0 && toFt > 0 && { from: fromFt, to: toFt },
    toFt > 0 && { from: startFt, to: toFt },
    fromFt > 0 &&
      endFt !== null &&
      typing !== end && { from: fromFt, to: endFt },
  ]);
  const mend = mends.find(
    ({ from, to }) =>
      Math.max(from, to) <= LAST_STATION_FT && explains(from, to)
  );
  if (mend === undefined) return null;
  const { from, to } = mend;
  const both = from !== startFt && to === toFt;
  const typed = bare(to === toFt ? end : start);
  const meant = shortStation(stationsAsFeet(typed));
  const span = words.common.span(shortStation(from), shortStation(to));
  return {
    text: unitMistakes.station(
      inFull(typed),
      shortStation(typed),
      both ? span : meant
    ),
    label: both ? unitMistakes.useBoth : unitMistakes.use(meant),
    done: unitMistakes.changedTo(start ? span : meant),
    values: {
      ...(start &&
        from !== startFt && { [start]: stationKeys(from, stationStyle) }),
      ...(to === toFt && { [end]: stationKeys(to, stationStyle) }),
    },
  };
}
