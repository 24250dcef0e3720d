import { dotted, present } from '@/core/helpers/lists';
import { words } from '@/core/words';

import type { Block, Report } from './report';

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
      return block.items.map(([number, ...cells]) => {
        const named = cells.map(
          (cell, index) =>
            cell && `${block.columns[index + 1]} ${dotted(cell.split('\n'))}`
        );
        return `${number}. ${dotted(named)}`;
      });
  }
}

/** The report's paragraphs, each of one or more lines. */
export function reportParts(report: Report): string[][] {
  return [
    [report.title, ...report.byline],
    [...report.headline],
    ...report.blocks.map((block) =>
      present([block.title.toUpperCase(), ...linesOf(block), block.footnote])
    ),
  ];
}

export function reportText(report: Report): string {
  return reportParts(report)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
