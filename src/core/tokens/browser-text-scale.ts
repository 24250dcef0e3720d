/** Phones scale text themselves, so the type scale is left as it is. */
export const BROWSER_TEXT_SCALE: number = 1;
