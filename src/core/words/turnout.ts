export const turnout = {
  shape: 'Shape',
  areaSf: 'Area',
  opening: 'Opening width',
  quantity: 'Quantity',
  ofArea: 'of area',
  forArea: (area: string) => `for ${area}`,
  openingIs: (width: string) => `Opening ${width}`,
  longerThanL: (length: string) => `It cannot be more than L, ${length}.`,
  roadEdge: 'The long line is the roadway edge',
  eachSide: (dimensions: string) => `${dimensions}, each side`,
  dimension: (symbol: string, length: string) => `${symbol} ${length}`,
  symbols: { width: 'W', length: 'L', radius: 'R', offset: 'F', flare: 'Lf' },
  sketch: (geometry: string, dimensions: string) =>
    `Plan sketch, to scale. ${geometry}: ${dimensions}`,
  effect: {
    quantity: (quantity: string) => `it takes ${quantity}`,
    adds: (quantity: string) => `adds ${quantity}`,
  },
};
