import { extractText, getDocumentProxy } from 'unpdf';

/** Taps PDF, and has Chromium print the HTML that the app sent to print. */
export async function printedPdf(app, path) {
  await app.tap('pdf');
  const html = await app.page.locator('#printed-report').getAttribute('srcdoc');
  const paper = await app.page.context().newPage();
  await paper.setContent(html);
  const bytes = await paper.pdf({ path, preferCSSPageSize: true });
  await paper.close();

  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const { text } = await extractText(pdf);
  return {
    pages: text.map((page) => page.replace(/\s+/g, ' ')),
    size: (await pdf.getPage(1)).view.slice(2),
  };
}
