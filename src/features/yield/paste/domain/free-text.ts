import { mostly, present, total } from '@/core/helpers/lists';
import { agree, fromScale } from '@/roadway/weights';

import { ticketKey } from '../../domain/record/ticket-numbers';
import { figuresIn } from './figures';
import type { Cell, Line } from './list';
import { DATE, TIME } from './times';
import { QUANTITY, says, saysOnly, unitIn, warns, wordsOf } from './vocabulary';

/** What a chat app puts first: `[1/6/27, 9:15 PM] Joe: `, or only `Joe: `. */
const CHAT = /^.{1,16}:\d\d.{0,8}?(?:\]| -) (?!ticket)([a-z+~][^:.]{0,40}): /i;
const NAME = /^((?:plant)?([a-z ]{0,20})): /i;
const NUMBERING = /^ *(\d{1,3})(?:\)|\. )(?= *\S)/;
/** A truck's or a load's number, where one figure follows it, with at most a ticket. */
const TRUCK =
  /\b(?:truck|trk)[ #]{0,3}(\d{1,4})(?=[ :,-]+(\D{0,9}\d{4,}[ :,-]+)?\d[\d.,]*( [13]\/[24])?\D*$)/i;
const LOAD = /\bload (?=\d\d?[ :-]+\d[\d.]*( [13]\/[24])?\D*$)/i;
/** `SP 12.5` is a word, as `SP-12.5` is. */
const MIX = /\b(sp|fc) (?=\d[\d.]* .*\d)/i;
const TICKET_LABEL =
  /(\b(ticket|tkt|tix|slip|receipt)\W{0,2}(no|num|number)?|#)[ .:#]{0,9}$/i;
const BETWEEN_LOADS = /^[\s,;+|]*(and )?$/i;

/** A line's numbers and its words, less its sender, date, time and numbering. */
function scan([number, text]: [number, string]) {
  const from = saysOnly(NAME.exec(text)?.[2] ?? '#', 'word') ? NAME : CHAT;
  const bare = [from, DATE, TIME, NUMBERING, TRUCK]
    .reduce(
      (rest, form) => rest.replace(form, (found) => ' '.repeat(found.length)),
      // Alone on its line, 22:15 may be a mistyped load.
      text.replace(/^(\d\d):(\d\d)$/, '$1?$2')
    )
    .replace(LOAD, '    #')
    .replace(MIX, '$1-');
  let end = 0;
  const figures = figuresIn(bare).map((one) => {
    const gap = bare.slice(end, one.at);
    end = one.at + one.text.length;
    const code = one.whole && !one.unit && !/[,(]|^\W|-$/.test(one.text);
    const labelled = code && TICKET_LABEL.test(gap) && !says(gap, 'other');
    const long = code && !labelled && /\d{3}/.test(one.text);
    const serial = long && saysOnly(gap, 'word', 'load');
    const label = labelled ? gap.replace(TICKET_LABEL, '') : gap;
    const [unit, weighed] = [one.unit ?? unitIn(gap), says(gap, ...QUANTITY)];
    return { ...one, unit, weighed, label, labelled, serial };
  });
  const said = [...figures.map(({ label }) => label), bare.slice(end)]
    .join(' ')
    .replace(/\b(at|and)\b|(?<=\bt)-?\d+/gi, '');
  const dash = /^\s*[-–] /.test(bare) && '-';
  const words = [dash, ...wordsOf(said), ...(said.match(/\d+/g) ?? [])];
  return { number, text, words, sender: from.exec(text)?.[1], figures };
}

/** Parts each line's ticket numbers from what may be its loads. */
function scanAll(texts: Map<number, string>) {
  const lines = [...texts].map(scan);
  const all = lines.flatMap(({ figures }) => figures);
  const serials = all.filter((one) => one.serial).map(({ value }) => value);
  // A scale goes by tens of pounds: such numbers may be the loads themselves.
  const scaled = serials.length + lines.length > 2 && fromScale(serials);
  const [first, ...rest] = lines.filter(({ figures }) => figures[0]);
  const sent = rest[0] ?? CHAT.test(first?.text ?? '');
  const alike = sent && rest.every(({ sender }) => sender === first?.sender);
  const shared = alike && first?.sender;
  return lines.map(({ sender, words, ...line }) => ({
    ...line,
    wording: present([sender !== shared && sender, ...words]).join(' '),
    tickets: line.figures.filter((one) =>
      one.serial ? !scaled : one.labelled
    ),
    loads: line.figures.filter((one) => (one.serial ? scaled : !one.labelled)),
  }));
}

type Scanned = ReturnType<typeof scanAll>[number];

/** Whether the numbers of a line, its words aside, can only be loads. */
function holdsLoads({ figures, tickets, loads, text }: Scanned): boolean {
  const [first, ...rest] = loads;
  if (!first || loads.some((one) => one.negative || !one.value)) return false;
  // `12 43245` may be a truck and its pounds, and `20,10` two numbers.
  const leads = figures[0] === first && first.whole;
  if (tickets[0]) return tickets.length === loads.length && !leads;
  if (/^\s*\d\d?,\d\d\s*$/.test(text)) return false;
  const half = total(loads.map(({ value }) => value)) / 2;
  if (rest[1] && half % 0.25 && loads.some(({ value }) => agree(value, half)))
    return false;
  return rest.every(({ label, value, whole }) => {
    const alike = whole === first.whole && (!whole || rest.length > 1);
    const parted =
      BETWEEN_LOADS.test(label) && (alike || /[,;+a]/i.test(label));
    return parted && value >= 100 === first.value >= 100;
  });
}

/** The label that all these lines share, if it leaves their loads in no doubt. */
function sharedLabel([first, ...rest]: Scanned[]): string | undefined {
  if (!first || rest.some(({ wording }) => wording !== first.wording)) return;
  const { wording, loads, text } = first;
  // `Truck 12` and `2 loads` are no loads.
  const counts = says(wording, 'other', 'total', 'load');
  if (warns(wording) || (counts && loads.every(({ whole }) => whole))) return;
  const heads = loads[1] && /[a-z]: /i.test(text);
  if (rest[0] || heads || saysOnly(wording, ...QUANTITY)) return wording;
}

/** Reads the lines that are no table's rows. Beside a table, none is plain. */
export function readText(texts: Map<number, string>, tabled: boolean): Line[] {
  const lines = scanAll(texts);
  const loaded = lines.filter(
    (one) => one.loads[0] && !/total/i.test(one.text)
  );
  const label = sharedLabel(loaded);
  // Two or three figures on most lines may be columns, such as a time and a load.
  const listed = /[,+a]/.test(loaded[0]?.text ?? '');
  const columns = [2, 3].some(
    (count) =>
      (loaded.length >= count || (!listed && count === 2)) &&
      mostly(loaded, ({ loads }) => loads.length === count)
  );
  let above = '';

  return lines.map((line): Line => {
    const { number, text, wording, figures, tickets, loads } = line;
    const shared = wording === '' || wording === label;
    const plain = shared && !tabled && !columns && holdsLoads(line);
    const shown = plain ? loads : figures.filter(({ labelled }) => !labelled);
    // A printed ticket has its number on a line above its weight.
    const heads = !loads[0] && tickets[0]?.labelled && !warns(wording);
    if (tickets[0]) above = heads ? tickets[0].text : '';
    // Among other words, a bare 310 may as well be degrees or an order.
    const named = tickets.filter(
      (one) => plain || one.labelled || ticketKey({ ticketNo: one.text })
    );
    const paired = named.length === loads.length;
    const cells = shown.map((one): Cell => {
      const ticket = named[paired ? loads.indexOf(one) : 0] ?? named[0];
      const ticketNo = ticket === one ? '' : (ticket?.text ?? above);
      const role = plain ? 'load' : 'off';
      return { ...one, id: `${number}.${one.at}`, ticketNo, role };
    });
    const form = plain ? 'plain' : shared && !cells[0] ? 'passed' : 'odd';
    const [truck, ticketed] = [TRUCK.exec(text)?.[1], says(text, 'ticket')];
    const nth = NUMBERING.exec(text)?.[1];
    const voids = !figures[0] && says(wording, 'void') ? above : '';
    return { number, text, wording, cells, form, truck, ticketed, nth, voids };
  });
}
