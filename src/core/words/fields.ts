export const fields = {
  title: 'Title',
  notes: 'Notes',
  rate: 'Spread rate',
  gmm: 'Gmm',
  density: 'Density',
  mdd: 'Proctor MDD',
  compaction: 'Compaction',
  moisture: 'Moisture',
  start: 'Start station',
  end: 'End station',
  width: 'Width',
  throatWidth: 'Throat width W',
  depth: 'Depth',
  total: 'Total quantity',
  available: 'Available quantity',
  loadCount: 'Number of loads',
  loadSize: 'Load size',
  target: 'Target station',
  length: 'Length L',
  radius: 'Radius R',
  flareOffset: 'Flare offset F',
  flareLength: 'Flare length Lf',
  upTo: 'Up to station',
  trucks: 'Trucks on the way',
  onTheWay: 'Or quantity',
  area: 'Area',
  areaLength: 'Or length',
  ownDepth: 'Own depth',
  endedAt: 'Ended at station',
  leftAt: 'Left off at',
  wentOnFrom: 'From station',
  oldLabel: 'Old lane’s label',
  newLabel: 'New lane’s label',
  unlaid: 'Not yet laid',
  open: 'May be blank',
  endWidth: 'End width',
  ownRate: 'Own rate',
  newWidth: 'New width',
  newDepth: 'New depth',
  newRate: 'New rate',
  changedAt: 'Changed at',
  changedUpTo: 'Up to station',
  label: 'Label',
  lane: 'Lane',
  ticketNumber: 'Ticket no.',
  quantity: 'Quantity',
  quantityIn: (unit: string): string => `Qty, ${unit}`,
  note: 'Note',
  checkStation: 'Station',
  runningTotal: 'Running total',
};

export const choices = {
  material: {
    label: 'Material',
    asphalt: 'Asphalt',
    concrete: 'Concrete',
    limerock: 'Limerock',
    soil: 'Soil',
  },
  method: {
    label: 'Method',
    spreadRate: 'Spread rate',
    thicknessGmm: 'Thickness and Gmm',
  },
  rateBasis: {
    label: 'Rate is in',
    perSy: 'lb/sy',
    perInch: 'lb/sy per inch',
    pcf: 'pcf',
  },
  section: { label: 'Section', constant: 'Constant', segments: 'Segments' },
  mode: { label: 'Placed', total: 'Total', tickets: 'Tickets' },
  direction: { label: 'Direction', up: 'Up-station', down: 'Down-station' },
  availableAs: { label: 'Available as', quantity: 'Quantity', loads: 'Loads' },
  geometry: {
    label: 'Geometry',
    radius: 'Radius returns',
    flare: 'Straight flares',
    rect: 'Rectangular',
  },
  reason: {
    label: 'Reason',
    returned: 'Returned',
    unused: 'Unused',
    diverted: 'Diverted',
  },
};

export const misread = {
  blank: 'Enter a value.',
  unfinished: 'Finish the number.',
  negative: 'It cannot be negative.',
  exponent: 'Write the number out in full, with no “e”.',
  fraction: 'Use a decimal, such as 1.5, not a fraction.',
  comma: 'Use a point for decimals. A comma only groups thousands.',
  points: 'Use one decimal point at most.',
  spaces: 'Take out the space between the digits.',
  characters: 'Use digits only, with no letters or symbols.',
  digits: 'That is too many digits. Use 15 at most.',
  pluses: 'A station has only one plus.',
  needsPlus: 'Type the plus, as in 12+50.',
  lastStation: 'Stations end at 99999+99.99.',
  feet: (forms: readonly string[]): string =>
    forms.length === 0
      ? 'Put a whole station number before the plus, as in 12+50.'
      : `Put two digits after the plus, as in ${forms.join(' or ')}.`,
  between: (min: string, max: string): string =>
    `Must be from ${min} to ${max}.`,
  aboveZero: (max: string): string =>
    `Must be above 0 and no more than ${max}.`,
  zeroLength: 'It is the same as the start, so the length is zero.',
  noWidth: 'A taper needs a width above 0 at one end.',
};

export const suspect = {
  depth: 'Under 1 in. Did you type feet? Depth is in inches.',
  wide: '100 ft or more. A missing point, or inches? Width is in feet.',
  thick: 'Thicker than a lift of asphalt. Is it typed right?',
  moisture: 'Under 1 %. For 11 % type 11, not 0.11.',
  rate: 'Under 30 lb/sy. Is this per square foot? The rate is per square yard.',
  ownRate:
    'An own rate is lb/sy for the whole lift. Depth does not multiply it.',
  heavy: {
    tons: (full: string): string =>
      `Over ${full}. A missing point, pounds, or a running total?`,
    cy: (full: string): string =>
      `Over ${full}. A missing point, or a running total?`,
  },
  light: 'Far lighter than the other tickets. A misplaced point?',
  repeated: (number: string): string =>
    `Ticket ${number} is entered more than once. All of them count.`,
};
