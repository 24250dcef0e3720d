import { total } from '@/core/helpers/lists';

import { PAPER } from './paper';

/** Some HTML, and the height that it takes. */
export interface Fragment {
  readonly html: string;
  readonly height: number;
}

/** A block that a page may end within, between two rows. */
export interface Flow {
  readonly rows: readonly Fragment[];
  /** Puts the heading, and a table's header, around some of the rows. */
  readonly frame: (rows: string, continued: boolean) => string;
  readonly frameHeight: number;
  readonly footnote: Fragment;
}

/** A block starts on a page only if this many of its rows fit there. */
const LEAST_ROWS = 3;

/**
 * Each page's HTML. iOS does not repeat a table's header, so the pages are cut
 * here. `first` and `later` are the heights already taken at the top of a page.
 */
export function paginate(
  flows: readonly Flow[],
  taken: { readonly first: number; readonly later: number }
): string[] {
  const pages: string[] = [];
  let page = '';
  let room = PAPER.height - taken.first;

  function turn(): void {
    pages.push(page);
    page = '';
    room = PAPER.height - taken.later;
  }

  for (const { rows, frame, frameHeight, footnote } of flows) {
    const heights = rows.map(
      ({ height }, index) =>
        height + (index === rows.length - 1 ? footnote.height : 0)
    );
    if (frameHeight + total(heights.slice(0, LEAST_ROWS)) > room) turn();
    let body = '';
    let continued = false;
    room -= frameHeight;
    for (const [index, { html }] of rows.entries()) {
      const height = heights[index] ?? 0;
      if (body && height > room) {
        page += frame(body, continued);
        turn();
        [body, continued] = ['', true];
        room -= frameHeight;
      }
      body += html;
      room -= height;
    }
    page += frame(body, continued) + footnote.html;
  }
  return [...pages, page];
}
