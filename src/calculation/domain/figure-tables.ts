import type { Figure, FigureGroup } from './outcome';

/** Runs of groups that are the columns of one table. Any other stands alone. */
export function tablesOf(groups: readonly FigureGroup[]): FigureGroup[][] {
  const tables: FigureGroup[][] = [];
  for (const group of groups) {
    const last = tables.at(-1);
    if (group.column && last?.[0]?.column?.table === group.column.table)
      last.push(group);
    else tables.push([group]);
  }
  return tables;
}

interface TableRow {
  readonly label: string;
  readonly cells: readonly (Figure | undefined)[];
}

/** A row for each label, in the order of the group that has the most. */
export function rowsOf(groups: readonly FigureGroup[]): TableRow[] {
  const longest = [...groups].sort(
    (a, b) => b.figures.length - a.figures.length
  );
  const labels = new Set(
    longest.flatMap(({ figures }) => figures.map(({ label }) => label))
  );
  return [...labels].map((label) => ({
    label,
    cells: groups.map(({ figures }) =>
      figures.find((figure) => figure.label === label)
    ),
  }));
}
