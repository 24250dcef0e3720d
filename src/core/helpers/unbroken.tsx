import type { ReactNode } from 'react';

import { FIGURE } from './figure-pattern';

/** Text for display, in which no line ends between a figure and its unit. */
export function unbroken(text: string): ReactNode {
  return text.replace(FIGURE, (figure) => figure.replace(' ', '\u00a0'));
}
