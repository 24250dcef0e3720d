import type { ReactNode } from 'react';

import { FIGURE } from './figure-pattern';

// Moves to the next line whole, and breaks only if no line could hold it.
const WHOLE = { display: 'inline-block', maxWidth: '100%' };

/** A browser's text can be selected and searched, so its spaces stay plain. */
export function unbroken(text: string): ReactNode {
  const parts = text.split(FIGURE);
  if (parts.length === 1) return text;
  return parts.map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <span key={index} style={WHOLE}>
        {part}
      </span>
    )
  );
}
