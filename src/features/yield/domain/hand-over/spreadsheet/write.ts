import Papa from 'papaparse';

import type { Line } from './sheet';

/** What a spreadsheet would run. A negative quantity is only a number. */
const FORMULA = /^(?!-\d+\.\d+$)(\s*[=+\-@＝＋－＠]|[\t\r])/;

function write(sheet: readonly Line[], delimiter: string): string {
  return Papa.unparse([...sheet], { delimiter, escapeFormulae: FORMULA });
}

/** Without its byte order mark, Excel would misread any accent in the file. */
export function asCsv(sheet: readonly Line[]): string {
  return Papa.BYTE_ORDER_MARK + write(sheet, ',');
}

/** A spreadsheet splits what is pasted at its tabs. */
export function asTabbed(sheet: readonly Line[]): string {
  return write(sheet, '\t');
}
