import * as z from 'zod/mini';

import { quantityField } from '@/calculation/domain/common-fields';
import { field } from '@/calculation/domain/fields';
import { words } from '@/core/words';
import { MOST_CHARACTERS } from '@/roadway/limits';

import { aboveZero, entered, logged } from './columns';

const { fields: labels } = words;

const schema = z.object({
  ...logged,
  entered,
  ticketNo: z.string(),
  quantity: aboveZero,
  note: z.string(),
  source: z.enum(['typed', 'pasted']),
});
export type Ticket = Readonly<z.infer<typeof schema>>;

export const TICKETS = {
  table: 'Ticket',
  schema,
  most: 500,
  quantityAt: 'quantity',
};

export const TICKET_FIELDS = {
  'ticket-number': field.text(
    labels.ticketNumber,
    MOST_CHARACTERS.ticketNumber,
    'digits'
  ),
  'ticket-quantity': quantityField(labels.quantity),
  'ticket-note': field.text(labels.note, MOST_CHARACTERS.rowNote),
};
