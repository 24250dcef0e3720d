import { format } from '@/calculation/domain/format';
import type { Table } from '@/calculation/domain/outcome';
import { timeOf } from '@/core/helpers/dates';
import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';

import type { Analysis } from '../../analysis';
import { spreadOver, yieldOf } from '../../analysis/comparison';
import { soFarAt } from '../../analysis/tallies';
import { stretchRowsOf } from './stretch-rows';

const { columns, said, withUnit } = words.spreadsheet;
const { units } = words;

/** A figure without its unit, which heads its column. */
function bare(figure: string): string {
  return figure.split(' ')[0] ?? '';
}

/** The one table of a report that tells the road. */
export function stretchTable(analysis: Analysis): Table {
  const { unit, asphalt, marks, theory, path } = analysis;
  // With nothing in the log, the one row would only repeat the results.
  const traced = path.points.some(({ row }) => row.stationFt !== null);
  const rows = (traced ? stretchRowsOf(analysis) : []).map((row, index) => {
    const point = marks.find(({ tally }) => tally === row.tally)?.point;
    const check = point?.kind === 'check' ? point.row : null;
    const unlaid =
      check?.unlaid && words.checks.unlaid(format.entered(check.unlaid, unit));
    return {
      number: String(index + 1),
      road: present([row.parts.join('; '), unlaid || '']).join(', with '),
      time: check ? timeOf(check.loggedAt) : '',
      loads: row.loads > 0 ? String(row.loads) : '',
      area: format.squareYards(row.areaSf),
      net: format.quantity(row.net, unit),
      theoretical: format.quantity(row.theoretical, unit),
      spread: asphalt ? format.spread(spreadOver(row, row.net)) : '',
      percent: format.percent(yieldOf(row)),
      soFar:
        analysis.stage === 'whole'
          ? ''
          : format.percent(yieldOf(soFarAt(row.tally, theory))),
    };
  });
  return {
    leading: true,
    title: words.spreadsheet.stretches,
    columns: [
      words.report.number,
      columns.road,
      columns.time,
      columns.loads,
      withUnit(columns.area, units.sy),
      withUnit(columns.net, units[unit]),
      withUnit(columns.theoretical, units[unit]),
      withUnit(columns.actual, units.lbSy),
      columns.yield,
      words.checks.soFar,
    ],
    rows: rows.map((row) =>
      Object.values({
        ...row,
        area: bare(row.area),
        net: bare(row.net),
        theoretical: bare(row.theoretical),
        spread: bare(row.spread),
      })
    ),
    sentences: rows.map(said),
  };
}
