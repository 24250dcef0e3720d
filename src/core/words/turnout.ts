export const turnout = {
  shape: 'Shape',
  areaSf: 'Area',
  areaSy: 'Area in square yards',
  opening: 'Opening width',
  quantity: 'Quantity',
  ofArea: 'of area',
  forArea: (area: string) => `for ${area}`,
  openingIs: (width: string) => `Opening ${width}`,
  longerThanL: (length: string) => `It cannot be more than L, ${length}.`,
  roadEdge: 'Roadway edge',
  dimension: (symbol: string, length: string) => `${symbol} ${length}`,
  symbols: { width: 'W', length: 'L', radius: 'R', offset: 'F', flare: 'Lf' },
  sketch: (geometry: string, dimensions: string) =>
    `Plan sketch, to scale. ${geometry}: ${dimensions}`,
  effect: {
    quantity: (quantity: string) => `it takes ${quantity}`,
    adds: (quantity: string) => `adds ${quantity}`,
  },
  math: {
    rect: { area: 'W × L', opening: 'W' },
    radius: { area: 'W × L + 2 × (R² − π × R² ÷ 4)', opening: 'W + 2 × R' },
    flare: { area: 'W × L + 2 × (F × Lf ÷ 2)', opening: 'W + 2 × F' },
  },
};
