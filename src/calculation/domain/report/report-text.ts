import { dotted, present } from '@/core/helpers/lists';
import { words } from '@/core/words';

import type { Block } from './blocks';
import type { Report } from './report';

const WITH_UNIT = /^(.+) \((.+)\)$/;

/** A header's unit follows the figure: "Net (tons)" gives "Net 21.62 tons". */
function cellText(header: string, cell: string): string {
  const [, name = header, unit] = WITH_UNIT.exec(header) ?? [];
  return present([name, dotted(cell.split('\n')), unit]).join(' ');
}

// Messages use a proportional font, so nothing is lined up with spaces.
function linesOf(block: Block): readonly string[] {
  switch (block.kind) {
    case 'lines':
      return block.items.map(({ label, text }) =>
        words.common.named(label, text)
      );
    case 'steps':
      return block.items.map(
        ({ label, formula, numbers, result }) =>
          `${label} = ${formula}\n= ${numbers} = ${result}`
      );
    case 'paragraphs':
      return block.items;
    case 'table':
      return block.items.map(([first = '', ...cells]) => {
        const named = cells.map(
          (cell, index) =>
            cell && cellText(block.columns[index + 1] ?? '', cell)
        );
        return block.columns[0] === words.report.number
          ? `${first}. ${dotted(named)}`
          : words.common.named(first, dotted(named));
      });
  }
}

/** The report's paragraphs, each of one or more lines. */
export function reportParts(
  report: Report,
  blocks = report.blocks()
): string[][] {
  return [
    [report.title, ...report.headline],
    ...blocks
      .flatMap((block) => block.asText ?? [block])
      .map((block) => [
        block.title.toUpperCase(),
        ...linesOf(block),
        ...present([block.footnote]),
      ]),
    [words.report.about.toUpperCase(), ...report.subject, ...report.origin],
  ];
}

export function reportText(report: Report): string {
  return reportParts(report)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
