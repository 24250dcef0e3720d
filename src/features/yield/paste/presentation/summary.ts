import { dotted } from '@/core/helpers/lists';
import { words } from '@/core/words';

import type { Changes } from '../domain/preview';

const { paste } = words;

/** `3 tickets · 1 deduction`. Empty where the list changes nothing. */
export function summaryOf({ added, changed }: Changes): string {
  const tickets = added.filter(({ quantity }) => quantity > 0).length;
  const deductions = added.length - tickets;
  return dotted([
    tickets > 0 && paste.tickets(tickets),
    deductions > 0 && paste.deductions(deductions),
    changed.length > 0 && paste.weights(changed.length),
  ]);
}
