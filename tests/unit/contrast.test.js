import { PALETTES } from '@/core/tokens/palettes';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const level = parseInt(hex.slice(at, at + 2), 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [dark, light] = [luminance(one), luminance(other)].sort(
    (a, b) => a - b
  );
  return (light + 0.05) / (dark + 0.05);
}

const INKS = ['text', 'muted', 'green', 'blue', 'warning', 'error'];
const GROUNDS = [
  'background',
  'plate',
  'field',
  'sheet',
  'raised',
  'greenTint',
  'blueTint',
  'warningTint',
  'errorTint',
];
const PAIRS = [
  ...INKS.flatMap((ink) => GROUNDS.map((background) => [ink, background])),
  ['onBrand', 'brand'],
  ['text', 'hairline'],
  ['text', 'selection'],
];

test.each(Object.entries(PALETTES))(
  '%s text is 7:1 on every background',
  (_scheme, color) => {
    expect(
      PAIRS.filter(
        ([ink, background]) => contrast(color[ink], color[background]) < 7
      )
    ).toEqual([]);
    expect(contrast(color.outline, color.field)).toBeGreaterThan(3);
  }
);
