import { dayOf, noonOn } from '@/core/helpers/dates';
import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { agree } from '@/roadway/weights';

import { numberKey, ticketKey } from '../../domain/record/ticket-numbers';
import { namedBy } from './doubts';
import type { Cell, Context, Known, Line } from './list';
import { cellsOf } from './list';
import type { List, Table } from './split';
import { dateIn, isOfDay } from './times';
import { says } from './vocabulary';

const { paste } = words;
const MIX_HEADING = /\b(mix|material|product)\b/i;
/** Such as `SP-12.5`. A course named `Surface` says nothing of its mix. */
const MIX = /\b[a-z]{1,3}[ -]?\d[\d.]*/i;

const bare = (text = ''): string => text.replace(/[ -]/g, '').toLowerCase();
const keyOf = ({ ticketNo }: Cell): string | [] => numberKey(ticketNo) || [];
const serialOf = (cell: Cell): number => Number(ticketKey(cell)) || 0;

/** What to say of a list of another date or mix than its record. */
function mismatchOf(lines: Line[], record: Context, table?: Table): string[] {
  const texts = lines.map(({ text }) => text);
  const dated = texts.some((text) => isOfDay(text, record.pavingDate));
  const date = !dated && texts.map(dateIn).find(Boolean);
  const at = table?.header?.fields.findIndex((one) => MIX_HEADING.test(one));
  const first = lines.find(({ form }) => form === 'row')?.number;
  const mix = table?.rows.find((row) => row.number === first)?.fields[at ?? -1];
  const own = bare(texts.join()).includes(bare(MIX.exec(record.course)?.[0]));
  return present([
    date && paste.otherDate(date, dayOf(noonOn(record.pavingDate))),
    !own && mix && paste.otherMix(mix, record.course),
  ]);
}

/** Why the list may not belong here. An older ticket may have been left out on purpose. */
export function cautionOf(
  all: Line[],
  known: Known[],
  record: Context,
  list: List
): string {
  const lines = all.filter(({ excluded }) => !excluded);
  const cells = cellsOf(all).filter((one) => one.value && serialOf(one));
  const isEntered = (one: Cell) => one.repeat?.row ?? one.doubt === 'otherDay';
  const newest = Math.max(...cells.filter(isEntered).map(serialOf));
  const loads = cells.filter(({ role, repeat }) => role === 'load' && !repeat);
  const older = loads.filter((one) => serialOf(one) < newest);
  const late = older[0] && paste.older(older.map(({ ticketNo }) => ticketNo));
  const typed = known.filter((one) => one.quantity > 0 && !one.ticketNo).length;
  const apart =
    typed > 0 && loads[0] && !cellsOf(all).some(({ repeat }) => repeat?.row);
  return present([
    ...mismatchOf(lines, record, list.table),
    late,
    apart && paste.unnumbered(typed),
  ]).join(' ');
}

/** Rows of the calculation that the list leaves out or remarks on, or that a table lacks. */
export function droppedBy(lines: Line[], known: Known[], list: List): Known[] {
  const cells = cellsOf(lines);
  const counting = cells.filter(({ role }) => role !== 'off');
  const counted = new Set(counting.flatMap(keyOf));
  // Words that a ticked line has too take nothing back.
  const ticked = lines.filter((line) => line.cells.some((one) => one.ticked));
  const harmless = new Set(ticked.map(({ wording }) => wording));
  const remarks = lines.filter(
    ({ form, wording }) => form !== 'odd' || !harmless.has(wording)
  );
  const named = new Set([
    ...cellsOf(remarks).flatMap(keyOf),
    ...remarks.flatMap(namedBy),
  ]);
  for (const { value } of counting) named.delete(value);
  const repeats = cells.filter(
    (one) => !one.anyway || one.repeat?.why !== 'alike'
  );
  const matched = new Set(present(repeats.map(({ repeat }) => repeat?.row)));
  const numbers = matched.size > 0 ? [...counted].map(Number) : [];
  const [least, most] = [Math.min(...numbers), Math.max(...numbers)];
  const tickets = known.filter(({ quantity }) => quantity > 0).length;
  // A number can show that a ticket is from before the list, and a message may match one by chance.
  const isWhole = (numbered: boolean): boolean =>
    counting.length >= tickets &&
    matched.size > (numbered || !list.table ? tickets / 2 : 0);
  const deducts = list.table?.header?.fields.some(
    (name) => says(name, 'minus') && !says(name, 'other', 'word')
  );
  const unmatched = known.filter((one) => !matched.has(one) && one.net !== 0);
  const gone = unmatched.filter(({ ticketNo, quantity }) => {
    const key = numberKey(ticketNo);
    const lacked =
      isWhole(key !== '') || (list.table && +key > least && +key < most);
    const remarked = named.has(key) || (quantity % 1 && named.has(quantity));
    return quantity > 0 && !counted.has(key) && (remarked || lacked);
  });
  // A deduction here may already take off what the list now does.
  const lowered = [
    ...gone.map(({ quantity }) => -quantity),
    ...repeats.flatMap(({ repeat, ticked, value }) =>
      ticked && repeat?.row ? value - repeat.row.quantity : []
    ),
  ];
  const undone = unmatched.filter(
    ({ ticketNo, quantity }) =>
      quantity < 0 &&
      ((deducts && counted.has(numberKey(ticketNo))) ||
        lowered.some((by) => agree(by, quantity)))
  );
  return [...gone, ...undone];
}
