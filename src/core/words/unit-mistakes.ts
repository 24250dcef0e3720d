export const unitMistakes = {
  pounds: (typed: string): string => `Is ${typed} pounds? It was read as tons.`,
  point: (read: string, meant: string): string =>
    `That was read as ${read}. Did you mean ${meant}?`,
  basis: (meant: string, read: string): string =>
    `Do the plans say ${meant}? It was read as ${read}.`,
  station: (typed: string, read: string, meant: string): string =>
    `${typed} was read as ${read}. Did you mean ${meant}?`,
  use: (mended: string): string => `Use ${mended}`,
  useBoth: 'Use both',
  mendAll: 'Mend them all',
  allMended: 'Every segment’s stations changed',
  changedTo: (mended: string): string => `Changed to ${mended}`,
};
