import type { Table } from '@/calculation/domain/outcome';
import { words } from '@/core/words';

import type { Analysis } from '../../analysis';
import { hundredths, stretchColumns } from './columns';
import { stretchRowsOf } from './stretch-rows';

/** A report's stretches. A page has no room for their lengths and widths. */
export function stretchTable(analysis: Analysis): Table {
  const columns = stretchColumns(analysis, hundredths).filter(
    ({ key }) => key !== 'length' && key !== 'width'
  );
  const rows = stretchRowsOf(analysis);
  const shared = rows.some(
    ({ number }, index) => number === rows[index + 1]?.number
  );
  // One piece of road with no checks would only repeat the results.
  const plain = rows.length === 1 && analysis.inputs.rows.check.length === 0;
  return {
    leading: true,
    title: words.spreadsheet.stretches,
    columns: [words.report.number, ...columns.map(({ header }) => header)],
    rows: (plain ? [] : rows).map((row) => [
      String(row.number ?? ''),
      ...columns.map(({ cell }) => cell(row)),
    ]),
    footnote: shared ? words.spreadsheet.sharedFootnote : undefined,
  };
}
