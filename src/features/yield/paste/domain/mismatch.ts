import { dayOf, noonOn } from '@/core/helpers/dates';
import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';

import { ticketKey } from '../../domain/record/ticket-numbers';
import type { Cell, Context, Line } from './list';
import type { Entry, Repeat } from './repeats';
import type { List } from './split';
import { dateOtherThan } from './times';

const MIX_HEADING = /\b(mix|material|product)\b/i;
/** Such as `SP-12.5`. A course named `Surface` says nothing of its mix. */
const MIX_NAME = /\b[a-z]{1,3}[ -]?\d[\d.]*/i;

function bare(text: string): string {
  return text.replace(/[ -]/g, '').toLowerCase();
}

/** What to say of a list that is wholly of another date or mix than its record. */
export function mismatchOf(
  { table }: List,
  lines: readonly Line[],
  { pavingDate, course }: Context
): string {
  const kept = lines.filter(({ excluded }) => !excluded);
  const texts = kept.map(({ text }) => text);
  const date = dateOtherThan(pavingDate, texts);
  const column = table?.header?.fields.findIndex((name) =>
    MIX_HEADING.test(name)
  );
  const first = kept.find(({ form }) => form === 'row');
  const mix = table?.rows.find(({ number }) => number === first?.number)
    ?.fields[column ?? -1];
  const own = bare(MIX_NAME.exec(course)?.[0] ?? '');
  return present([
    date && words.paste.otherDate(date, dayOf(noonOn(pavingDate))),
    mix &&
      !bare(texts.join()).includes(own) &&
      words.paste.otherMix(mix, course),
  ]).join(' ');
}

/** Names the new tickets that are older than ones already entered, which may have been left out on purpose. */
export function olderText(
  lines: readonly Line[],
  added: readonly Entry[],
  repeats: ReadonlyMap<Entry, Repeat>
): string {
  const serialOf = (cell: Cell) => Number(ticketKey(cell)) || 0;
  const entered = [
    ...[...repeats].flatMap(([{ cell }, { row }]) => (row ? cell : [])),
    ...lines
      .flatMap(({ cells }) => cells)
      .filter(({ doubt }) => doubt === 'otherDay'),
  ];
  const newest = Math.max(...entered.map(serialOf));
  const older = added.flatMap(({ cell, quantity }) =>
    quantity > 0 && serialOf(cell) > 0 && serialOf(cell) < newest
      ? cell.ticketNo
      : []
  );
  return older[0] ? words.paste.older(older) : '';
}
