import escapeHtml from 'escape-html';

import type { Block, Report } from './report';

const STYLE = `
@page { size: letter; margin: 0.6in; }
body { margin: 0; font: 10pt/1.35 -apple-system, Roboto, Arial, sans-serif; color: #000; }
h1 { margin: 0 0 4pt; font-size: 18pt; }
h2 { margin: 14pt 0 4pt; font-size: 12pt; break-after: avoid; }
h1, p, td { white-space: pre-wrap; overflow-wrap: break-word; }
p { margin: 0 0 4pt; break-inside: avoid; }
header p { margin: 0; color: #47474c; }
.headline { margin-top: 10pt; padding: 8pt 10pt 4pt; border: 1pt solid #000; border-radius: 6pt; }
.headline p:first-child { font-size: 14pt; font-weight: bold; }
table { width: 100%; border-collapse: collapse; margin-bottom: 4pt; }
thead { display: table-header-group; }
tr { break-inside: avoid; page-break-inside: avoid; }
th, td { padding: 2pt 8pt 2pt 0; border-bottom: 0.5pt solid #bbb; text-align: left; vertical-align: top; }
td { max-width: 3in; }
thead th { border-bottom: 1pt solid #000; }
tbody th { width: 38%; font-weight: normal; }
`;

/** Every piece of text reaches the page through here, escaped. */
function tag(name: string, text: string): string {
  return `<${name}>${escapeHtml(text)}</${name}>`;
}

function each(name: string, texts: readonly string[]): string {
  return texts.map((text) => tag(name, text)).join('');
}

function bodyOf(block: Block): string {
  switch (block.kind) {
    case 'lines': {
      const rows = block.items.map(
        ({ label, text }) => `<tr>${tag('th', label)}${tag('td', text)}</tr>`
      );
      return `<table><tbody>${rows.join('')}</tbody></table>`;
    }
    case 'steps':
      return block.items
        .map(
          ({ label, formula, numbers, result }) =>
            `<p>${tag('b', label)}${escapeHtml(` = ${formula}\n= ${numbers} = `)}${tag('b', result)}</p>`
        )
        .join('');
    case 'paragraphs':
      return each('p', block.items);
    case 'table': {
      const head = `<thead><tr>${each('th', block.columns)}</tr></thead>`;
      const rows = block.items.map((row) => `<tr>${each('td', row)}</tr>`);
      return `<table>${head}<tbody>${rows.join('')}</tbody></table>`;
    }
  }
}

/** A US Letter page that needs no font, image or script from elsewhere. */
export function reportHtml(report: Report): string {
  const blocks = report.blocks.map(
    (block) =>
      tag('h2', block.title) +
      bodyOf(block) +
      (block.footnote ? tag('p', block.footnote) : '')
  );
  return [
    '<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">',
    tag('title', report.fileName.replace(/\.pdf$/, '')),
    `<style>${STYLE}</style></head><body>`,
    `<header>${tag('h1', report.title)}${each('p', report.byline)}</header>`,
    `<div class="headline">${each('p', report.headline)}</div>`,
    ...blocks,
    '</body></html>',
  ].join('\n');
}
