export const turnout = {
  shape: 'Shape',
  areaSf: 'Area',
  opening: 'Opening width',
  quantity: 'Quantity',
  ofArea: 'of area',
  forArea: (area: string): string => `for ${area}`,
  openingIs: (width: string): string => `Opening ${width}`,
  deep: (depth: string): string => `${depth} deep`,
  longerThanL: (length: string): string =>
    `It cannot be more than L, ${length}.`,
  shorterThan: (symbol: string, length: string): string =>
    `It cannot be less than ${symbol}, ${length}.`,
  roadEdge: 'Roadway edge',
  dimension: (symbol: string, length: string): string => `${symbol} ${length}`,
  symbols: { width: 'W', length: 'L', radius: 'R', offset: 'F', flare: 'Lf' },
  sketch: (geometry: string, dimensions: string): string =>
    `Plan sketch, to scale. ${geometry}: ${dimensions}`,
  effect: {
    quantity: (quantity: string): string => `it takes ${quantity}`,
    adds: (quantity: string): string => `adds ${quantity}`,
  },
};
