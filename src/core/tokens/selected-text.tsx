import type { Palette } from './palettes';

/** A phone tints a selection, and leaves the text its own colour. */
export function SelectedText(_props: { readonly color: Palette }): null {
  return null;
}
