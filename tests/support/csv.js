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

/** The app's two tables, each row by its headers. */
function readTables(text, delimiter) {
  const rows = readCsv(text, delimiter);
  const gap = rows.findIndex((row) => row.length === 1);
  const named = ([header, ...body]) =>
    body.map((row) => {
      if (row.length !== header.length) throw new Error(`Ragged row: ${row}`);
      return Object.fromEntries(header.map((name, at) => [name, row[at]]));
    });
  return {
    stretches: named(rows.slice(0, gap)),
    loads: named(rows.slice(gap + 1)),
  };
}

const sumOf = (rows, column) =>
  rows.reduce((sum, row) => sum + Number(row[column]), 0);

module.exports = { readTables, sumOf };
