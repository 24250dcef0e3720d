/** Shows the keys pressed as something else, such as digits with a plus. */
export interface Mask {
  show(keys: string): string;
  /** The keys that pasted text stands for. */
  adopt(pasted: string): string;
}

interface Change {
  readonly keys: string;
  /** The input's whole text after the change. */
  readonly text: string;
  /** The old text was selected, so the change replaced it. */
  readonly replacing: boolean;
}

/** Recovers the keys from a change to the text that the mask showed. */
export function keysAfter(mask: Mask, change: Change): string {
  const { keys, replacing, text } = change;
  const shown = mask.show(keys);
  if (!replacing && keys !== '') {
    if (text.startsWith(shown)) return keys + text.slice(shown.length);
    if (text === shown.slice(0, -1)) return keys.slice(0, -1);
    if (Math.abs(text.length - shown.length) <= 1) return text;
  }
  return text.length > 1 ? mask.adopt(text) : text;
}
