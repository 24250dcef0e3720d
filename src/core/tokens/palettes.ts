const LIGHT = {
  background: '#FFFFFF',
  plate: '#EBEBEB',
  field: '#F3F2F8',
  sheet: '#F7F7F9',
  raised: '#FFFFFF',
  frost: 'rgba(247, 247, 249, 0.96)',
  scrim: 'rgba(0, 0, 0, 0.4)',
  hairline: '#D1D1D6',
  outline: '#6E6E73',
  selection: '#A8CBFF',

  text: '#000000',
  muted: '#47474C',
  onBrand: '#000000',
  green: '#0C5222',
  blue: '#0042A0',
  warning: '#693E00',
  error: '#941209',

  brand: '#53C46C',
  greenTint: '#D7F1DC',
  blueTint: '#DFEAFC',
  warningTint: '#FCEBC8',
  errorTint: '#FDE7E5',
  data: '#3D86EE',
};

export type Palette = Readonly<typeof LIGHT>;

const DARK: Palette = {
  background: '#000000',
  plate: '#1F1F21',
  field: '#161618',
  sheet: '#111113',
  raised: '#333336',
  frost: 'rgba(17, 17, 19, 0.96)',
  scrim: 'rgba(0, 0, 0, 0.7)',
  hairline: '#3A3A3C',
  outline: '#8E8E93',
  selection: '#1D4E94',

  text: '#FFFFFF',
  muted: '#C7C7CC',
  onBrand: '#000000',
  green: '#9BE6AC',
  blue: '#A8CBFF',
  warning: '#FFD596',
  error: '#FFB8B0',

  brand: '#53C46C',
  greenTint: '#143A1D',
  blueTint: '#12284A',
  warningTint: '#3A2A0A',
  errorTint: '#421512',
  data: '#5C9DF7',
};

export const PALETTES = { light: LIGHT, dark: DARK } as const;
