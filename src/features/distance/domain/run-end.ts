import { format } from '@/calculation/domain/format';
import { words } from '@/core/words';
import { shownSign } from '@/roadway/rounding';
import { LAST_STATION_FT } from '@/roadway/stations';

const text = words.distance;

/** How far a run passes 0+00 or the last station. Null where it does not. */
export function overrunOf(stationFt: number): string | null {
  if (shownSign(stationFt) < 0) return text.pastZero(format.feet(-stationFt));
  const beyondFt = stationFt - LAST_STATION_FT;
  return shownSign(beyondFt) > 0 ? text.pastLast(format.feet(beyondFt)) : null;
}

/** Where a run ends, if there is such a station. */
export function endStationOf(endFt: number | null): number | null {
  return endFt === null || overrunOf(endFt) !== null ? null : endFt;
}

/** A station, or how far past the ends of the stationing it would be. */
export function endText(stationFt: number): string {
  return overrunOf(stationFt) ?? format.station(stationFt);
}
