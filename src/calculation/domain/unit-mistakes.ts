import { words } from '@/core/words';
import { isWithin } from '@/roadway/limits';
import { methodOf } from '@/roadway/materials';
import { parseNumber } from '@/roadway/numbers';
import { inFull } from '@/roadway/rounding';
import { LAST_STATION_FT, shortStation } from '@/roadway/stations';
import { poundsAsTons, stationsAsFeet, USUAL_RATES } from '@/roadway/typos';

import type { CommonValues } from './common-fields';
import type { FieldParser, NameIn } from './field-parser';
import { format } from './format';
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

/** A whole lift's rate that is a usual rate per inch, or unit weight. */
export function basisMistake(values: CommonValues): UnitMistake | null {
  if (methodOf(values) !== 'spreadRate') return null;
  const rate = parseNumber(values.rate).unwrapOr(0);
  const usual = USUAL_RATES.find((one) => isWithin(rate, one));
  if (!usual) return null;
  const { rateBasis } = usual;
  const basis = words.choices.rateBasis[rateBasis];
  return {
    text: unitMistakes.basis(format.input(rate, basis)),
    label: unitMistakes.use(units.rate[rateBasis]),
    done: unitMistakes.changedTo(format.input(rate, basis)),
    values: { rateBasis },
  };
}

/**
 * A run whose end, or both of whose ends, were typed as `12` for 12+00.
 * `explains` is asked about the run that the mend would give.
 */
export function stationMistake<Values>(
  { values, typing }: FieldParser<Values>,
  [start, end]: readonly [NameIn<Values>, NameIn<Values>],
  startFt: number,
  explains: (fromFt: number, toFt: number) => boolean
): UnitMistake | null {
  // A plus was typed on purpose, and more digits may follow while typing.
  const bare = (name: NameIn<Values>): number =>
    name === typing ? 0 : parseNumber(String(values[name])).unwrapOr(0);
  if (bare(end) === 0 || typing === start) return null;

  const toFt = stationsAsFeet(bare(end));
  const fromFt = [stationsAsFeet(bare(start)) || startFt, startFt].find(
    (feet) =>
      toFt <= LAST_STATION_FT && feet <= LAST_STATION_FT && explains(feet, toFt)
  );
  if (fromFt === undefined) return null;
  const meant = shortStation(toFt);
  const run = words.common.span(shortStation(fromFt), meant);
  return {
    text: unitMistakes.station(
      inFull(bare(end)),
      shortStation(bare(end)),
      fromFt === startFt ? meant : run
    ),
    label: fromFt === startFt ? unitMistakes.use(meant) : unitMistakes.useBoth,
    done: unitMistakes.changedTo(run),
    values: {
      ...(fromFt !== startFt && { [start]: inFull(fromFt) }),
      [end]: inFull(toFt),
    },
  };
}
