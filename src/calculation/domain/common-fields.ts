import { words } from '@/core/words';
import { LIMITS, MOST_CHARACTERS } from '@/roadway/limits';
import { ASPHALT_METHODS, MATERIALS, RATE_BASES } from '@/roadway/materials';

import { field, stored, type ValuesOf } from './fields';

const { choices, fields: labels } = words;

export const WIDTH: ReturnType<typeof field.number> = {
  ...field.number(labels.width, LIMITS.width, 'ft'),
  suspect: { from: 100, message: words.suspect.wide },
};
export const DEPTH = field.number(labels.depth, LIMITS.depth, 'in');
/** A part's own rate is for its whole lift, whatever the common rate's basis. */
export const OWN_RATE = field.number(labels.ownRate, LIMITS.rate, 'lbSy');
export const START = field.station(labels.start);
export const DIRECTION = field.choice(choices.direction, ['up', 'down']);

/** A number of tons or cubic yards, whichever the material is sold by. */
export function quantityField(label: string): typeof WIDTH {
  return field.number(label, LIMITS.quantity, 'quantity');
}

/** The fields that every tool has: its title, notes and material. */
export const COMMON_FIELDS = {
  title: stored('title', field.text(labels.title, MOST_CHARACTERS.title)),
  notes: stored(
    'notes',
    field.text(labels.notes, MOST_CHARACTERS.notes, 'multiline')
  ),
  material: stored('material', field.choice(choices.material, MATERIALS)),
  method: stored(
    'materialParams.asphaltMethod',
    field.choice(choices.method, ASPHALT_METHODS)
  ),
  rate: stored(
    'materialParams.spreadRateLbSy',
    field.number(labels.rate, LIMITS.rate, 'rate')
  ),
  rateBasis: stored(
    'materialParams.rateBasis',
    field.choice(choices.rateBasis, RATE_BASES)
  ),
  gmm: stored('materialParams.gmm', field.number(labels.gmm, LIMITS.gmm, null)),
  density: stored(
    'materialParams.densityPct',
    field.number(labels.density, LIMITS.density, 'percent')
  ),
  densityUnchosen: stored('materialParams.densityUnchosen', field.flag()),
  mdd: stored(
    'materialParams.limerockMddPcf',
    field.number(labels.mdd, LIMITS.mdd, 'pcf')
  ),
  compaction: stored(
    'materialParams.compactionPct',
    field.number(labels.compaction, LIMITS.compaction, 'percent')
  ),
  moisture: stored(
    'materialParams.moisturePct',
    field.number(labels.moisture, LIMITS.moisture, 'percent')
  ),
};

export type CommonValues = ValuesOf<typeof COMMON_FIELDS>;

/** The material and its method's fields, to start another calculation from. */
export function materialValuesOf(values: CommonValues): Partial<CommonValues> {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name]) => name in COMMON_FIELDS && name !== 'title' && name !== 'notes'
    )
  );
}
