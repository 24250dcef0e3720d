import type { TextStyle } from 'react-native';

import { BROWSER_TEXT_SCALE } from './browser-text-scale';

export const FACES = { regular: 'Inter-Regular', strong: 'Inter-SemiBold' };

/** Figures are set strong, with digits of one width so that they hold still. */
export const STRONG: TextStyle = {
  fontFamily: FACES.strong,
  fontVariant: ['tabular-nums'],
};

interface TypeStep {
  readonly style: TextStyle;
  /** How far the user's text size may enlarge this step. */
  readonly maxScale: number;
}

function step(size: number, line: number, maxScale = 2): TypeStep {
  const scale = Math.min(BROWSER_TEXT_SCALE, maxScale);
  return {
    maxScale,
    style: {
      fontFamily: FACES.regular,
      fontSize: size * scale,
      lineHeight: line * scale,
    },
  };
}

export const TYPE_SCALE = {
  display: step(34, 41, 1.1),
  title: step(28, 34, 1.25),
  heading: step(22, 28, 1.5),
  body: step(18, 23),
  row: step(17, 22),
  small: step(15, 20),
  caption: step(13, 18),
  // Pinned parts grow less, so that they leave room for the form.
  key: step(28, 34, 1.15),
  pinnedHeading: step(22, 28, 1.15),
  pinnedRow: step(17, 22, 1.2),
  pinnedSmall: step(15, 20, 1.2),
  pinnedCaption: step(13, 18, 1.2),
} as const;

export type TypeSize = keyof typeof TYPE_SCALE;
