import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { BROWSER_TEXT_SCALE } from './browser-text-scale';
import { type Palette, PALETTES } from './palettes';
import { SelectedText } from './selected-text';

export const SCALES = {
  space: { xs: 4, s: 8, m: 12, gutter: 14, l: 16, xl: 24, xxl: 44 },
  corner: { button: 8, field: 10, plate: 12, prompt: 18, sheet: 30, round: 99 },
  size: {
    target: 48,
    field: 54,
    key: 56,
    circle: 44,
    largeCircle: 52,
    prompt: 320,
    column: 400,
    page: 720,
    gripWidth: 36,
    gripHeight: 5,
  },
  glyph: { s: 20, m: 24, l: 28 },
  time: { fade: 200, debounce: 600, toast: 5000, briefToast: 2500 },
  fadedOpacity: 0.6,
  blur: 30,
} as const;

const WIDE_FROM = 900;
const SHORT_BELOW = 640;
const LARGE_TEXT_FROM = 1.3;

export type Tokens = typeof SCALES & {
  readonly scheme: keyof typeof PALETTES;
  readonly color: Palette;
};

const SCHEMES = {
  light: { ...SCALES, scheme: 'light', color: PALETTES.light },
  dark: { ...SCALES, scheme: 'dark', color: PALETTES.dark },
} as const satisfies Record<string, Tokens>;

const TokensContext = createContext<Tokens>(SCHEMES.light);

/** Follows the phone's light or dark setting. */
export function TokensProvider({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <TokensContext value={SCHEMES[scheme]}>
      <SelectedText color={PALETTES[scheme]} />
      {children}
    </TokensContext>
  );
}

export function useTokens(): Tokens {
  return use(TokensContext);
}

/** A hook for a style sheet that is built once for each colour scheme. */
export function tokenStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (tokens: Tokens) => Sheet
): () => Sheet {
  const sheets: Partial<Record<Tokens['scheme'], Sheet>> = {};
  return function useSheet() {
    const tokens = useTokens();
    return (sheets[tokens.scheme] ??= StyleSheet.create(build(tokens)));
  };
}

interface Viewport {
  readonly wide: boolean;
  readonly short: boolean;
  /** The user's text size, as a multiple of the usual one. */
  readonly textScale: number;
  readonly largeText: boolean;
  readonly height: number;
}

export function useViewport(): Viewport {
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = fontScale * BROWSER_TEXT_SCALE;
  const largeText = textScale >= LARGE_TEXT_FROM;
  return {
    wide: width >= WIDE_FROM,
    short: height < SHORT_BELOW || largeText,
    textScale,
    largeText,
    height,
  };
}
