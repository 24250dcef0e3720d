import escapeHtml from 'escape-html';

import { dotted, present, total } from '@/core/helpers/lists';
import { words } from '@/core/words';

import type { Block, Cells } from './blocks';
import { type Flow, type Fragment, paginate } from './pages';
import { columnWidths, heightOf, PAPER } from './paper';
import type { Report } from './report';

const FONT = { h1: 16, h2: 11, lead: 13 };
const GAP = { p: 3, row: 3, h2: 12, box: 26, afterFigure: 8 };
const BOX_WIDTH = PAPER.width - 20;
const LINE_WIDTHS = [0.38 * PAPER.width, 0.62 * PAPER.width];
const FIGURE = /^([+-]?\d+\.\d+( [a-z/%]+)?|—|)$/;

const PAGE_STYLE = `@page { size: letter; margin: ${PAPER.margin}pt; }`;
const STYLE = `
body { margin: 0; font: ${PAPER.font}pt/${PAPER.lineHeight} Arial, Roboto, sans-serif; color: #000; -webkit-text-size-adjust: none; }
section + section { break-before: page; page-break-before: always; }
h1 { margin: 0; font-size: ${FONT.h1}pt; }
h2 { margin: 0; padding: ${GAP.h2 - 2}pt 0 2pt; font-size: ${FONT.h2}pt; }
h1, h2, p, th, td { white-space: pre-wrap; overflow-wrap: break-word; }
p { margin: 0 0 ${GAP.p}pt; min-height: 1em; }
table + p { margin: ${GAP.p}pt 0 0; }
.quiet p { color: #47474c; }
.headline { margin-top: 8pt; padding: 8pt 9pt 5pt; border: 1pt solid #000; border-radius: 6pt; }
.headline p:first-child { font-size: ${FONT.lead}pt; font-weight: bold; }
table { table-layout: fixed; border-collapse: collapse; }
th, td { padding: 1pt ${PAPER.cellGap / 2}pt; border-bottom: 0.5pt solid #bbb; text-align: left; vertical-align: top; }
th { border-bottom: 1pt solid #000; vertical-align: bottom; }
.figure { text-align: right; }
.figure + :not(.figure) { padding-left: ${PAPER.cellGap / 2 + GAP.afterFigure}pt; }
`;

/** Every piece of text reaches the page through here, escaped. */
function tag(name: string, text: string, attributes = ''): string {
  return `<${name}${attributes}>${escapeHtml(text)}</${name}>`;
}

function joined(fragments: readonly Fragment[]): Fragment {
  return {
    html: fragments.map(({ html }) => html).join(''),
    height: total(fragments.map(({ height }) => height)),
  };
}

function paragraph(text: string, width?: number, font?: number): Fragment {
  return { html: tag('p', text), height: heightOf(text, width, font) + GAP.p };
}

function sized(part: number, whole: number): string {
  return ` style="width:${((100 * part) / whole).toFixed(2)}%"`;
}

type Body = Pick<Flow, 'rows' | 'frameHeight'> & {
  readonly wrap: (rows: string) => string;
};

function prose(rows: readonly Fragment[]): Body {
  return { rows, frameHeight: 0, wrap: (html) => html };
}

/** With no column names, it is a list of labels and values. */
function table(columns: Cells, items: readonly Cells[]): Body {
  const headed = columns.length > 0;
  const widths = headed ? columnWidths(columns, items) : LINE_WIDTHS;
  const aligned = columns.map((_name, index) =>
    index > 0 && items.every((cells) => FIGURE.test(cells[index] ?? ''))
      ? ' class="figure"'
      : ''
  );
  const indents = (index: number): number =>
    aligned[index - 1] && !aligned[index] ? GAP.afterFigure : 0;
  const row = (name: string, cells: Cells): Fragment => ({
    html: `<tr>${cells.map((cell, index) => tag(name, cell, aligned[index])).join('')}</tr>`,
    height:
      GAP.row +
      Math.max(
        ...widths.map((width, index) =>
          heightOf(cells[index] ?? '', width - PAPER.cellGap - indents(index))
        )
      ),
  });
  const head = headed ? row('th', columns) : joined([]);
  const sizes = widths.map((width) => `<col${sized(width, total(widths))}>`);
  return {
    rows: items.map((cells) => row('td', cells)),
    frameHeight: head.height,
    wrap: (html) =>
      `<table${sized(total(widths), PAPER.width)}>${sizes.join('')}<thead>${head.html}</thead><tbody>${html}</tbody></table>`,
  };
}

function bodyOf(block: Block): Body {
  switch (block.kind) {
    case 'lines':
      return table(
        [],
        block.items.map(({ label, text }) => [label, text])
      );
    case 'steps':
      return prose(
        block.items.map(({ label, formula, numbers, result }) => {
          const middle = ` = ${formula}\n= ${numbers} = `;
          return {
            ...paragraph(label + middle + result),
            html: `<p>${tag('b', label)}${escapeHtml(middle)}${tag('b', result)}</p>`,
          };
        })
      );
    case 'paragraphs':
      return prose(block.items.map((text) => paragraph(text)));
    case 'table':
      return table(block.columns, block.items);
  }
}

function flowOf(block: Block): Flow {
  const { title, footnote } = block;
  const { rows, wrap, frameHeight } = bodyOf(block);
  const again = words.report.continued(title);
  return {
    rows,
    frame: (html, continued) =>
      tag('h2', continued ? again : title) + wrap(html),
    frameHeight: frameHeight + GAP.h2 + heightOf(again, undefined, FONT.h2),
    footnote: footnote ? paragraph(footnote) : joined([]),
  };
}

function firstPageTop({ title, subject, origin, headline }: Report): Fragment {
  const about = joined(
    present([dotted(subject)]).map((line) => paragraph(line))
  );
  const made = paragraph(dotted(origin));
  const box = joined(
    headline.map((line, index) =>
      paragraph(line, BOX_WIDTH, index === 0 ? FONT.lead : undefined)
    )
  );
  return {
    html: `${tag('h1', title)}${about.html}<div class="quiet">${made.html}</div><div class="headline">${box.html}</div>`,
    height:
      heightOf(title, undefined, FONT.h1) +
      joined([about, made, box]).height +
      GAP.box,
  };
}

/**
 * US Letter pages that need no font, image or script from elsewhere. The paper's
 * size and margins are set by one of the two: the HTML, or whatever prints it.
 */
export function reportHtml(
  report: Report,
  paperSetBy: 'html' | 'printer' = 'html'
): string {
  const opening = firstPageTop(report);
  const header = (page: number, count: number): Fragment =>
    paragraph(dotted([report.title, words.report.page(page, count)]));
  const pages = paginate(report.blocks().map(flowOf), {
    first: opening.height,
    later: header(999, 999).height,
  });
  return [
    '<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">',
    tag('title', report.fileName.replace(/\.pdf$/, '')),
    `<style>${paperSetBy === 'html' ? PAGE_STYLE : ''}${STYLE}</style></head><body>`,
    ...pages.map((page, index) => {
      const top =
        index === 0
          ? opening.html
          : `<div class="quiet">${header(index + 1, pages.length).html}</div>`;
      return `<section>${top}${page}</section>`;
    }),
    '</body></html>',
  ].join('\n');
}
