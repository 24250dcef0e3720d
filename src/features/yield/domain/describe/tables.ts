import type { Table } from '@/calculation/domain/outcome';
import type { RowKind } from '@/calculation/domain/rows';
import { shown } from '@/calculation/domain/shown';
import { timeOf } from '@/core/helpers/dates';
import { dotted } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { methodOf } from '@/roadway/materials';

import type { Analysis } from '../analysis';
import { sinceLastAt, soFarAt } from '../running-checks';
import {
  comparisonText,
  deductionTexts,
  segmentTexts,
  ticketTexts,
} from './row-texts';

const { columns: named, heading } = words.rows;

function table(kind: RowKind, columns: string[], rows: string[][]): Table {
  return {
    title: heading[kind],
    columns: [words.report.number, ...columns],
    rows: rows.map((cells, index) => [String(index + 1), ...cells]),
  };
}

export function tablesOf(analysis: Analysis): Table[] {
  const { work, pieces, placed, checks, theory } = analysis;
  const inSegments = work.typed.section === 'segments';
  const lift = methodOf(work.typed) === 'spreadRate' ? named.rate : named.depth;

  return [
    table(
      'segment',
      [
        named.label,
        named.stations,
        named.width,
        lift,
        named.area,
        named.theoretical,
        named.remark,
      ],
      (inSegments ? pieces : []).map((piece) => {
        const { stations, width, lift, area, quantity, warning } = segmentTexts(
          piece,
          analysis
        );
        return [
          piece.segment.label,
          stations,
          width,
          lift,
          area,
          quantity,
          warning,
        ];
      })
    ),
    table(
      'ticket',
      [named.ticket, named.quantity, named.note, named.remark],
      placed.tickets.map((ticket) => {
        const { quantity, notPlaced, warning } = ticketTexts(ticket, analysis);
        return [
          ticket.ticketNo,
          quantity,
          ticket.note,
          dotted([notPlaced, warning]),
        ];
      })
    ),
    table(
      'deduction',
      [named.reason, named.quantity, named.from, named.note],
      placed.deductions.map((deduction) => {
        const { reason, quantity, ticket } = deductionTexts(
          deduction,
          analysis
        );
        return [reason, quantity, ticket, deduction.note];
      })
    ),
    table(
      'check',
      [
        named.station,
        named.time,
        words.checks.soFar,
        words.checks.stretch,
        named.remark,
      ],
      checks.map((one) => {
        const station = shown.station(one.check.stationFt);
        const time = timeOf(one.check.loggedAt);
        return one.flaw === null
          ? [
              dotted([station, inSegments && one.spot.piece.name]),
              time,
              comparisonText(soFarAt(one, theory), analysis),
              comparisonText(sinceLastAt(one, theory), analysis),
              '',
            ]
          : [station, time, '', '', words.checks.flaws[one.flaw]];
      })
    ),
  ];
}
