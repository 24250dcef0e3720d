import { expect } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';

/**
 * Taps PDF, and has Chromium print the HTML that the app sent to print. No page
 * may spill onto another.
 */
export async function printedPdf(app, path) {
  await app.tap('pdf');
  const html = await app.page.locator('#printed-report').getAttribute('srcdoc');
  const paper = await app.page.context().newPage();
  await paper.setContent(html);
  const bytes = await paper.pdf({ path, preferCSSPageSize: true });
  // The least room that the report's pages are planned for.
  await paper.addStyleTag({
    content: '@page { size: 490pt 655pt; margin: 0 }',
  });
  const tight = await paper.pdf({ preferCSSPageSize: true });
  const planned = await paper.locator('section').count();
  await paper.close();

  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const small = await getDocumentProxy(new Uint8Array(tight));
  expect([pdf.numPages, small.numPages]).toEqual([planned, planned]);
  const { text } = await extractText(pdf);
  return {
    pages: text.map((page) => page.replace(/\s+/g, ' ')),
    size: (await pdf.getPage(1)).view.slice(2),
  };
}
