import { mostly, present, total } from '@/core/helpers/lists';
import { agree, fromScale } from '@/roadway/weights';

import { figuresIn } from './figures';
import type { Cell, Line } from './list';
import { DATE, TIME } from './times';
import { QUANTITY, says, saysOnly, unitIn, wordsOf } from './vocabulary';

/** What a chat app puts first: `[1/6/27, 9:15 PM] Joe: `. */
const SENDER =
  /^.{1,16}:\d\d.{0,8}?(?:\]| -) (?!ticket)([a-z+~][^:.]{0,40}): /i;
const NUMBERING = /^ *\d{1,3}(?:\)|\. )(?= *\S)/;
/** A truck's or a load's number, where one figure follows it, with at most a ticket. */
const TRUCK =
  /\b(?:truck|trk)[ #]{0,3}(\d{1,4})(?=[ :,-]+(\D{0,9}\d{4,}[ :,-]+)?\d[\d.]*\D*$)/i;
const LOAD = /\bload (?=\d\d?[ :-]+\d[\d.]*\D*$)/i;
/** `SP 12.5` is a word, as `SP-12.5` is. */
const MIX = /\b(sp|fc) (?=\d[\d.]* .*\d)/i;
const TICKET_LABEL =
  /(\b(ticket|tkt|tix|slip|receipt)\W{0,2}(no|num|number)?|#)[ .:#]{0,9}$/i;
const BETWEEN_LOADS = /^[\s,;+|]*(and )?$/i;

/** A line's numbers and its words, less its sender, date, time and numbering. */
function scan(text: string, number: number) {
  const bare = [SENDER, DATE, TIME, NUMBERING, TRUCK]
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
    const whole = one.whole && !one.unit && !/[,(]|^\W|-$/.test(one.text);
    const labelled = whole && TICKET_LABEL.test(gap) && !says(gap, 'other');
    const serial =
      whole &&
      !labelled &&
      /\d{3}/.test(one.text) &&
      saysOnly(gap, 'word', 'load');
    const label = labelled ? gap.replace(TICKET_LABEL, '') : gap;
    const [unit, weighed] = [one.unit ?? unitIn(gap), says(gap, ...QUANTITY)];
    return {
      ...one,
      unit,
      weighed,
      label,
      labelled,
      serial,
    };
  });
  const said = [...figures.map(({ label }) => label), bare.slice(end)]
    .join(' ')
    .replace(/\b(at|and)\b|(?<=\bt)-?\d+/gi, '');
  const wording = present([
    /^\s*[-–] /.test(bare) && '-',
    ...wordsOf(said),
    ...(said.match(/\d+/g) ?? []),
  ]).join(' ');
  const sender = SENDER.exec(text)?.[1];
  return { number, text, said, wording, sender, figures };
}

/** Parts each line's ticket numbers from what may be its loads. A sender of every number is no word. */
function scanAll(texts: Map<number, string>) {
  const numbered = [...texts.values()].filter((text) => /\d/.test(text));
  const name = /^[a-z ]{1,20}: /i.exec(numbered[0] ?? '')?.[0] ?? '';
  const sent =
    saysOnly(name.replace(/plant/i, ''), 'word') &&
    numbered.length > 1 &&
    numbered.every((text) => text.startsWith(name));
  const lines = [...texts].map(([number, text]) => ({
    ...scan(sent ? text.replace(name, ' '.repeat(name.length)) : text, number),
    text,
  }));
  const serials = lines.flatMap(({ figures }) =>
    figures.filter((one) => one.serial)
  );
  // A scale goes by tens of pounds: such numbers may be the loads themselves.
  const scaled =
    (serials.length > 1 || lines.length > 1) &&
    fromScale(serials.map(({ value }) => value));
  const senders = new Set(
    lines.filter(({ figures }) => figures[0]).map(({ sender }) => sender)
  );
  return lines.map((line) => {
    const shared = senders.size === 1 && senders.has(line.sender);
    const wording = present([!shared && line.sender, line.wording]).join(' ');
    const tickets = line.figures.filter(
      (one) => one.labelled || (one.serial && !scaled)
    );
    const loads = line.figures.filter(
      (one) => !one.labelled && (!one.serial || scaled)
    );
    return { ...line, wording, tickets, loads };
  });
}

type Scanned = ReturnType<typeof scanAll>[number];

/** Whether the numbers of a line, its words aside, can only be loads. */
function holdsLoads({ figures, tickets, loads, text }: Scanned): boolean {
  const [first, ...rest] = loads;
  if (!first || loads.some((one) => one.negative || !one.value)) return false;
  // `12 43245` may be a truck and its pounds, and `20,10` two numbers.
  if (tickets.length > 0)
    return (
      tickets.length === loads.length && !(figures[0] === first && first.whole)
    );
  if (/^\s*\d\d?,\d\d\s*$/.test(text)) return false;
  const sum = total(loads.map(({ value }) => value));
  const summed =
    rest.length > 1 &&
    loads.some(({ value }) => agree(value * 2, sum) && value % 0.25);
  const large = (one: typeof first) => one.value >= 100;
  return (
    !summed &&
    rest.every(
      (one) =>
        BETWEEN_LOADS.test(one.label) &&
        large(one) === large(first) &&
        (/[,;+a]/i.test(one.label) ||
          (one.whole === first.whole && (!one.whole || rest.length > 1)))
    )
  );
}

/** The label that all these lines share, if it leaves their loads in no doubt. */
function sharedLabel([first, ...rest]: Scanned[]): string | undefined {
  if (!first || rest.some(({ wording }) => wording !== first.wording)) return;
  const { wording, said, loads, text } = first;
  // `Truck 12` and `2 loads` are no loads.
  const counts =
    loads.every(({ whole }) => whole) && says(said, 'other', 'total', 'load');
  const warned = counts || says(said, 'void', 'minus', 'gross', 'tare');
  const heads = /[a-z]: /i.test(text) && loads.length > 1;
  if (!warned && (rest.length > 0 || heads || saysOnly(said, ...QUANTITY)))
    return wording;
}

/** Reads the lines that are no table's rows. Beside a table, none is plain. */
export function readText(texts: Map<number, string>, tabled: boolean): Line[] {
  const lines = scanAll(texts);
  const loaded = lines.filter(({ loads }) => loads.length > 0);
  const bearing = loaded.filter(({ said }) => !/total/i.test(said));
  const label = sharedLabel(bearing);
  // Two or three figures on most lines may be columns, such as a time and a load.
  const each = (count: number) =>
    (bearing.length >= count ||
      (!/[,+a]/.test(bearing[0]?.text ?? '') && count === 2)) &&
    mostly(bearing, (one) => one.loads.length === count);
  const unclear = tabled || each(2) || each(3);
  let above = '';

  return lines.map((line): Line => {
    const { number, text, wording, figures, tickets, loads } = line;
    const shared = wording === '' || wording === label;
    const plain = shared && !unclear && holdsLoads(line);
    const empty = figures.every(({ labelled }) => labelled);
    if (loads.length === 0 && tickets[0]?.labelled && !says(wording, 'void'))
      above = tickets[0].text;
    else if (tickets.length > 0) above = '';
    const shown = plain ? loads : figures.filter(({ labelled }) => !labelled);
    const own = new Map(loads.map((one, at) => [one, tickets[at]]));
    const cells = shown.map((one): Cell => {
      const ticket =
        (tickets.length === loads.length && own.get(one)) || tickets[0];
      const ticketNo = ticket === one ? '' : (ticket?.text ?? above);
      const role = plain ? 'load' : 'off';
      return { ...one, id: `${number}.${one.at}`, ticketNo, role };
    });
    const form = plain ? 'plain' : shared && empty ? 'passed' : 'odd';
    const truck = Number(TRUCK.exec(text)?.[1]);
    return {
      number,
      text,
      wording,
      cells,
      form,
      truck,
      ticketed: says(text, 'ticket'),
    };
  });
}
