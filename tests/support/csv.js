/** RFC 4180, read without the library that wrote it. */
function readCsv(text, delimiter = ',') {
  const cell = new RegExp(
    `(?:"((?:[^"]|"")*)"|([^"${delimiter}\\r\\n]*))(${delimiter}|\\r?\\n|$)`,
    'y'
  );
  cell.lastIndex = text.startsWith('\ufeff') ? 1 : 0;
  const rows = [[]];
  for (;;) {
    const [, quoted, bare, end] = cell.exec(text);
    rows.at(-1).push(bare ?? quoted.replaceAll('""', '"'));
    if (end === '') return rows;
    if (end !== delimiter) rows.push([]);
  }
}

/** The one table of a file or a copy, each row by its headers. */
function readTable(text, delimiter) {
  const [header, ...body] = readCsv(text, delimiter);
  return body.map((row) => {
    if (row.length !== header.length) throw new Error(`Ragged row: ${row}`);
    return Object.fromEntries(header.map((name, at) => [name, row[at]]));
  });
}

const sumOf = (rows, column) =>
  rows.reduce((sum, row) => sum + Number(row[column]), 0);

module.exports = { readTable, sumOf };
