import { words } from '@/core/words';
import { exactSum } from '@/roadway/rounding';

import type { Entry } from './entries';
import type { Context, Known } from './list';

const { paste } = words;

export interface Changes {
  /** Oldest first. */
  readonly added: readonly Entry[];
  /** Entries whose quantity replaces that of a `row`. */
  readonly changed: readonly (Entry & { readonly row: Known })[];
  readonly already: readonly Entry[];
  readonly net: number;
}

/** The same for one ticket, though a spreadsheet drops its leading zeros. */
export function ticketKey({ ticketNo }: Pick<Entry, 'ticketNo'>): string {
  return ticketNo.toUpperCase().replace(/^[\s#'0]+|\s/g, '');
}

/** Without repeated numbers, or exact weights that come again side by side. */
function withoutRepeats(all: Entry[]): Entry[] {
  const pairs = all.map((one, at) =>
    [one.quantity, all[at + 1]?.quantity].join()
  );
  const firsts = new Map(
    pairs.map((pair, at) => [pair, at] as const).reverse()
  );
  const again = (at: number) => (firsts.get(pairs[at] ?? '') ?? at) < at;
  const keyed = all.flatMap((one, at): [unknown, Entry][] => {
    if (ticketKey(one))
      return [[[ticketKey(one), Math.min(0, one.quantity)].join(), one]];
    const echo =
      again(at) || again(at - 1) || one.quantity === all[at - 1]?.quantity;
    return echo && one.quantity % 0.25 ? [] : [[one, one]];
  });
  return [...new Map(keyed).values()];
}

/** Leaves out what the list repeats and what the calculation already has. */
export function compare(all: Entry[], { ask, known }: Context): Changes {
  const once = withoutRepeats(all);
  const twice = all.length - once.length;
  const kept = twice > 0 && ask(paste.repeated(twice)) !== 'add' ? once : all;
  const left = new Map(kept.map((one) => [one, ticketKey(one)]));
  const free = new Map(known.map((row) => [row, ticketKey(row)]));
  const pair = (numbered: boolean, fits: (ratio: number) => boolean) =>
    [...left].flatMap(([one, key]) => {
      for (const [row, own] of free) {
        const named = numbered ? key && key === own : !key || !own;
        if (!named || !fits(one.quantity / row.quantity)) continue;
        if (free.delete(row) && left.delete(one)) return { ...one, one, row };
      }
      return [];
    });
  const same = pair(true, (ratio) => ratio === 1);
  const other = pair(true, (ratio) => ratio > 0);
  const alike = pair(false, (ratio) => ratio === 1);

  // Deductions that come with tickets already here are no coincidence.
  const credits = same.length > 0 && alike.every((one) => one.quantity < 0);
  const usual = credits ? 'skip' : undefined;
  const weights = other.length > 0 && ask(paste.changed(other));
  const again = alike.length > 0 && ask(paste.alike(alike.length), usual);
  const both = [weights === 'add' ? other : [], again === 'add' ? alike : []];
  for (const { one } of both.flat()) left.set(one, '');
  const added = kept.filter((one) => left.has(one));
  const changed = weights === 'replace' ? other : [];
  const gained = [...added, ...changed].map(({ quantity }) => quantity);
  const net = exactSum([...gained, ...changed.map(({ row }) => -row.quantity)]);
  const moved = new Set([...added, ...changed.map(({ one }) => one)]);
  const already = kept.filter((one) => one.quantity > 0 && !moved.has(one));
  return { added, changed, already, net };
}
