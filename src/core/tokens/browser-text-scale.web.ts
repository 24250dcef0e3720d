/** The browser's font-size setting, which pixel sizes would otherwise ignore. */
export const BROWSER_TEXT_SCALE: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
