import { units } from '../words/common';

const UNITS = Object.values(units).filter((unit) => typeof unit === 'string');

/**
 * A figure with its unit, or a station, with any punctuation that touches it.
 * `split` puts these at the odd indexes.
 */
export const FIGURE = new RegExp(
  `(\\S*\\d(?: (?:${UNITS.join('|')})(?![a-z])|\\+\\d\\d)\\S*)`,
  'g'
);
