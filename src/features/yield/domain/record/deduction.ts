import * as z from 'zod/mini';

import { quantityField } from '@/calculation/domain/common-fields';
import { field } from '@/calculation/domain/fields';
import { words } from '@/core/words';
import { MOST_CHARACTERS } from '@/roadway/limits';

import { aboveZero, logged } from './columns';

const { fields: labels } = words;
const REASONS = ['returned', 'unused', 'diverted'] as const;

const schema = z.object({
  ...logged,
  reason: z.enum(REASONS),
  quantity: aboveZero,
  ticketId: z.nullable(z.string()),
  note: z.string(),
});
export type Deduction = Readonly<z.infer<typeof schema>>;

export const DEDUCTIONS = {
  table: 'Deduction',
  schema,
  most: 500,
  quantityAt: 'quantity',
};

export const DEDUCTION_FIELDS = {
  reason: field.choice(words.choices.reason, REASONS),
  'deduction-quantity': quantityField(labels.quantity),
  'deduction-note': field.text(labels.note, MOST_CHARACTERS.rowNote),
  /** The ticket that a "not placed" deduction belongs to. */
  'deduction-ticket': field.hidden(),
};
