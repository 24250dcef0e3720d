import type { YieldRows } from './rows';

type Loads = Pick<YieldRows, 'ticket' | 'deduction'>;

/** A truck that was rejected whole stays so when its ticket is corrected. */
export function keepingRejections(old: Loads, now: Loads): Loads {
  const quantities = (loads: Loads): Map<string | null, number> =>
    new Map(loads.ticket.map(({ id, quantity }) => [id, quantity]));
  if (now.deduction.length === 0) return now;
  const [before, after] = [quantities(old), quantities(now)];
  const deduction = now.deduction.map((one) => {
    const quantity = after.get(one.ticketId) ?? one.quantity;
    const whole = one.quantity === before.get(one.ticketId);
    return whole && quantity !== one.quantity ? { ...one, quantity } : one;
  });
  const same = deduction.every((one, at) => one === now.deduction[at]);
  return same ? now : { ...now, deduction };
}
