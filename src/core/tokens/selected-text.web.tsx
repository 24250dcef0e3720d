import type { ReactNode } from 'react';

import type { Palette } from './palettes';

/** Left to itself, a browser selects in the colours of a light page. */
export function SelectedText({
  color,
}: {
  readonly color: Palette;
}): ReactNode {
  return (
    <style>{`::selection { color: ${color.text}; background: ${color.selection}; }`}</style>
  );
}
